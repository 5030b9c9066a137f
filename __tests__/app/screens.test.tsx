import { fireEvent, screen } from '@testing-library/react-native';
import { buildThread, buildThreadWithDraft } from '../../dev/api-server/features/mail/builders';
import { getButton } from '../support/queries';
import { advanceTime, renderApp } from '../support/renderApp';

function buildThreads() {
  const snoozedUntil = '2027-01-13T09:00:00Z';
  return [
    buildThreadWithDraft(),
    buildThread({ threadId: 'later', isOnHome: false, snoozedUntil }),
  ];
}

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

it.each([
  ['', 'Inbox'],
  ['threads/renewal', 'Contract renewal: sign-off today?'],
  ['review', 'Contract renewal: sign-off today?'],
  ['drafts', 'Drafts'],
  ['day', 'Today'],
  ['brief', 'Good morning'],
  ['insights', 'Insights'],
  ['people/priya@acme.example', 'Priya Nair'],
  ['agents', 'Agents'],
  ['settings', 'Settings'],
  ['accounts', 'Accounts'],
  ['team', 'Team'],
])('renders dayfold://%s with the heading "%s"', async (path, heading) => {
  await renderApp({ url: `dayfold://${path}`, threads: buildThreads() });

  expect(getHeading(heading)).toBeOnTheScreen();
});

it.each([
  ['New message', '', /^Compose/],
  ['Search all your accounts', '', /^Search/],
  ['Snoozed', '', /^Snoozed/],
  ['Find a time', 'day', /^Find a time/],
  ['Drafting', 'agents', /^Drafting/],
  ['Writing samples', 'settings', /^Writing samples/],
  ['Working hours', 'settings', /^Working hours/],
  ['Time zone', 'settings', /^Time zone/],
  ['Holidays', 'settings', /^Holidays/],
  ['Subscription', 'settings', /^Subscription/],
  ['Privacy', 'settings', /^Privacy/],
  ['Licences', 'settings', /^Licences/],
])('renders "%s" when opened from dayfold://%s', async (heading, path, buttonName) => {
  const { user } = await renderApp({ url: `dayfold://${path}`, threads: buildThreads() });

  await user.press(getButton(buttonName));
  await advanceTime();

  expect(getHeading(heading)).toBeOnTheScreen();
});

it('renders the Paywall at a tier limit', async () => {
  const { user, server } = await renderApp({ accounts: [] });
  server.failRoute('POST /accounts/authorizations', 403, 'tier_limit_accounts');

  await user.press(getButton('Connect Gmail'));
  await advanceTime();

  expect(getHeading('Bring every inbox along')).toBeOnTheScreen();
});

it('renders code entry after Welcome', async () => {
  const { user } = await renderApp({ isSignedIn: false });
  fireEvent.changeText(screen.getByLabelText('Email address'), 'alex@northwind.example');

  await user.press(getButton('Email me a code'));
  await advanceTime();

  expect(getHeading('Check your email')).toBeOnTheScreen();
});

it('renders email verification when a sign-in provider does not vouch for the address', async () => {
  const { user, server, services } = await renderApp({ isSignedIn: false });
  jest.spyOn(services.authBrowser, 'authorize').mockResolvedValue('dayfold://oauth?code=1');
  server.overrideRoute('POST /auth/social/verify', () => ({
    session: null,
    emailVerification: { linkToken: 'link-token', email: null },
  }));

  await user.press(getButton('Continue with Microsoft'));
  await advanceTime();

  expect(getHeading('Confirm your email')).toBeOnTheScreen();
});
