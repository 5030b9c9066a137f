import { fireEvent, screen } from '@testing-library/react-native';
import { buildSubscription } from '../../dev/api-server/features/customer';
import { advanceTime, renderApp } from '../support/renderApp';

const url = 'dayfold://agents';

it('shows a status line for each agent', async () => {
  await renderApp({ url, styleSamples: [] });

  expect(screen.getByText('212 emails ranked this week')).toBeVisible();
  expect(screen.getByText('Still learning your voice · Auto-send off')).toBeVisible();
  expect(screen.getByText('30-minute meetings · 15-minute buffer')).toBeVisible();
  expect(screen.getByText('1 open · 1 late')).toBeVisible();
  expect(screen.getByText('Mornings · 6 hours a week')).toBeVisible();
});

it('moves a switch before the server answers', async () => {
  const { server } = await renderApp({ url });
  server.setFaults(['slow']);

  fireEvent(screen.getByRole('switch', { name: 'Triage' }), 'valueChange', false);
  await advanceTime();

  expect(screen.getByRole('switch', { name: 'Triage' })).not.toBeChecked();
});

it('restores the switch and shows the error when saving fails', async () => {
  const { server } = await renderApp({ url });
  server.setFaults(['unreachable']);

  fireEvent(screen.getByRole('switch', { name: 'Triage' }), 'valueChange', false);

  expect(await screen.findByText(/^Dayfold can’t be reached/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Triage' })).toBeChecked();
});

it('opens the Paywall from the switch of a locked agent', async () => {
  await renderApp({ url, subscription: buildSubscription('starter') });

  fireEvent(screen.getByRole('switch', { name: 'Scheduler' }), 'valueChange', true);

  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeVisible();
});
