import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { advanceTime, renderApp } from '../support/renderApp';

const BRIEF_NOTIFICATION = { id: 'brief', title: 'Brief', body: '', url: 'dayfold://brief' };

it('has no tabs for a user without a mail account', async () => {
  await renderApp({ accounts: [] });

  expect(screen.getByRole('heading', { name: /^Connect/ })).toBeVisible();
  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
});

it('returns to sign-in when the server refuses the session', async () => {
  const { server } = await renderApp();
  server.setFaults(['unauthorized']);

  server.publishChange('me');

  expect(await screen.findByText('You’ve been signed out. Please sign in again.')).toBeVisible();
  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
});

it('covers the tabs with the Paywall when a request hits a tier limit', async () => {
  const { server } = await renderApp();
  server.failRoute('GET /accounts', 403, 'tier_limit_accounts');

  server.publishChange('accounts');
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Bring every inbox along' })).toBeVisible();
});

it('opens the tab that a deep link names', async () => {
  await renderApp({ url: 'dayfold://insights' });

  expect(screen.getByRole('tab', { name: 'Insights' })).toBeSelected();
});

it('waits for a launch link that the system reports late', async () => {
  await renderApp({
    beforeLaunch: () =>
      jest
        .mocked(Linking.getInitialURL)
        .mockReturnValue(
          new Promise(resolve => setTimeout(() => resolve('dayfold://insights'), 1_000)),
        ),
  });

  await advanceTime(1_000);

  expect(screen.getByRole('tab', { name: 'Insights' })).toBeSelected();
});

it('opens the link of a tapped notification from any screen', async () => {
  const { user, services } = await renderApp();
  await user.press(screen.getByRole('button', { name: 'Settings' }));

  act(() => services.push.tapNotification(BRIEF_NOTIFICATION));

  expect(await screen.findByRole('tab', { name: 'Brief' })).toBeSelected();
});

it('opens the link of the notification that launched the app', async () => {
  await renderApp({
    beforeLaunch: ({ services }) => {
      services.push.initialMessage = BRIEF_NOTIFICATION;
    },
  });

  expect(screen.getByRole('tab', { name: 'Brief' })).toBeSelected();
});

it('retries a first launch that could not reach the server', async () => {
  const { user, server } = await renderApp({
    beforeLaunch: context => context.server.setFaults(['unreachable']),
  });
  server.setFaults([]);

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
