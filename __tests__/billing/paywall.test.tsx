import { act, screen } from '@testing-library/react-native';
import { buildSubscription } from '../../dev/api-server/features/customer';
import { advanceTime, renderApp } from '../support/renderApp';

const STARTER_TRANSACTION = { store: 'fake', receipt: 'fake:starter:month:account-token' };

async function openPaywall() {
  const app = await renderApp({ url: 'dayfold://team', subscription: buildSubscription('none') });
  await app.user.press(screen.getByText('Create a team'));
  await advanceTime();

  async function pressSubscribe() {
    await app.user.press(screen.getByText(/^Subscribe for/));
    await advanceTime();
  }

  return { ...app, pressSubscribe };
}

it('verifies and finishes the purchase of the selected product', async () => {
  const { user, services, pressSubscribe } = await openPaywall();

  await user.press(screen.getByText('Monthly'));
  await user.press(screen.getByText('Starter'));
  await pressSubscribe();

  expect(services.billing.finishedTransactions).toEqual([STARTER_TRANSACTION]);
});

it('takes no payment from a user whom another store already bills', async () => {
  const { server, services, pressSubscribe } = await openPaywall();
  server.records.subscription = { ...buildSubscription('starter'), store: 'google' };

  await pressSubscribe();

  expect(services.billing.entitlement).toBeNull();
});

it('stays open without a notice when the user cancels', async () => {
  const { services, pressSubscribe } = await openPaywall();
  services.billing.outcome = 'cancelled';

  await pressSubscribe();

  expect(screen.getByText('Bring your team along')).toBeVisible();
  expect(screen.queryByRole('alert')).toBeNull();
});

it.each([
  ['pending', /^Your payment is waiting for approval/],
  ['failed', /^The purchase didn’t go through/],
] as const)('explains a %s purchase', async (outcome, expectedMessage) => {
  const { services, pressSubscribe } = await openPaywall();
  services.billing.outcome = outcome;

  await pressSubscribe();

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

it('continues to the team form when a pending purchase completes', async () => {
  const { services, pressSubscribe } = await openPaywall();
  services.billing.outcome = 'pending';
  await pressSubscribe();

  act(() => services.billing.completePendingPurchase());

  expect(await screen.findByLabelText('Team name')).toBeOnTheScreen();
});

it('leaves a transaction unfinished when the server cannot verify it', async () => {
  const { server, services, pressSubscribe } = await openPaywall();
  server.failRoute('POST /subscription/receipts', 503, 'store_unavailable');

  await pressSubscribe();

  expect(screen.getByText(/^Your purchase is safe/)).toBeVisible();
  expect(services.billing.finishedTransactions).toEqual([]);
});

it('restores a purchase', async () => {
  const { user, services } = await openPaywall();
  services.billing.entitlement = STARTER_TRANSACTION;

  await user.press(screen.getByText('Restore purchases'));

  expect(await screen.findByText('You’re on Starter')).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  const { user } = await openPaywall();

  await user.press(screen.getByText('Restore purchases'));

  expect(await screen.findByText('The store has no active subscription to restore.')).toBeVisible();
});

it('submits an entitlement that the server does not know at launch', async () => {
  const { server } = await renderApp({
    subscription: buildSubscription('none'),
    beforeLaunch: ({ services }) => {
      services.billing.entitlement = STARTER_TRANSACTION;
    },
  });

  expect(server.records.subscription.tier).toBe('starter');
});

it('shows the free tier’s draft usage under Subscription', async () => {
  const { user } = await renderApp({
    url: 'dayfold://settings',
    subscription: buildSubscription('none'),
  });

  await user.press(screen.getByText('Subscription'));

  expect(await screen.findByText('12 of 20')).toBeVisible();
});
