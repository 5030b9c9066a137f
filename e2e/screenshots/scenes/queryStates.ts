import { failRequest, suspendRequest } from '../routes';
import type { Scene, Scenes } from '../scene';
import { disconnectNetwork, fillField } from '../steps';
import { PERSON_PATH } from './assistant';

/** Each screen with the API path of its main query. */
const SCREENS: Record<string, Scene & { apiPath: string }> = {
  home: { apiPath: '/messages' },
  thread: { apiPath: '/threads/*', threadWith: 'Priya' },
  search: { apiPath: '/search', steps: ['Search', fillField('Search mail', 'price')] },
  drafts: { apiPath: '/drafts', path: '/drafts' },
  review: { apiPath: '/review', path: '/review' },
  day: { apiPath: '/day', path: '/day' },
  'find-time': { apiPath: '/proposals', path: '/day', steps: ['Find a time'] },
  brief: { apiPath: '/brief', path: '/brief' },
  insights: { apiPath: '/insights', path: '/insights' },
  person: { apiPath: '/people/*', path: PERSON_PATH },
  agents: { apiPath: '/agents', path: '/agents' },
  team: { apiPath: '/team', path: '/team' },
  samples: { apiPath: '/style', path: '/settings', steps: [/^Writing samples/] },
  subscription: { apiPath: '/subscription', path: '/settings', steps: [/^Subscription/] },
};

export const queryStateScenes: Scenes = Object.fromEntries(
  Object.entries(SCREENS).flatMap(([name, { apiPath, ...scene }]): [string, Scene][] => [
    [`${name}-loading`, { ...scene, routes: { [apiPath]: suspendRequest } }],
    [`${name}-error`, { ...scene, routes: { [apiPath]: failRequest() } }],
    [`${name}-offline`, { ...scene, steps: [...(scene.steps ?? []), disconnectNetwork] }],
  ]),
);
