import { answerConsent } from '../../support/app';
import { failRequest } from '../routes';
import type { Scene, Scenes } from '../scene';
import { fillField } from '../steps';

const CODE_STEPS = [fillField('Email address', 'alex@northwind.example'), 'Email me a code'];
const CODE_ROUTES: Scene['routes'] = {
  '/auth/code': route => route.fulfill({ json: { lifetimeMinutes: 10 } }),
  '/auth/verify': failRequest(422, 'incorrect_code'),
};

export const onboardingScenes: Scenes = {
  welcome: { user: null },
  'welcome-invalid': { user: null, steps: [fillField('Email address', 'alex'), 'Email me a code'] },
  code: {
    user: null,
    routes: CODE_ROUTES,
    steps: [...CODE_STEPS, fillField('Six-digit code', '481')],
  },
  'code-incorrect': {
    user: null,
    routes: CODE_ROUTES,
    steps: [...CODE_STEPS, fillField('Six-digit code', '481516')],
  },
  'confirm-email': {
    user: null,
    steps: ['Continue with Microsoft', page => answerConsent(page, 'kim@contoso.example')],
  },
  connect: { user: 'unconnected' },
  'connect-details': { user: 'unconnected', steps: ['Details'] },
};
