import { fireEvent, screen } from '@testing-library/react-native';
import { buildAccount } from '../../dev/api-server/features/customer';
import { advanceTime, renderApp } from '../support/renderApp';

const url = 'dayfold://accounts';

it('shows the progress of the first import', async () => {
  const importProgress = { importedCount: 310, totalCount: 500 };

  await renderApp({ url, accounts: [buildAccount({ importProgress })] });

  expect(screen.getByText('310 of 500 sorted. Your newest mail is ready.')).toBeVisible();
});

it('reconnects an expired account by its ID', async () => {
  const { user, server } = await renderApp({
    url,
    accounts: [buildAccount({ status: 'expired' })],
  });

  await user.press(screen.getByText('Reconnect'));
  await advanceTime();

  expect(server.getRequests('POST /accounts/authorizations')[0].body).toMatchObject({
    accountId: 'account-work',
  });
});

it('activates an account that a downgrade paused', async () => {
  const { user } = await renderApp({
    url,
    accounts: [buildAccount({ pauseReason: 'tier_limit' })],
  });

  await user.press(screen.getByText('Use this account instead'));

  expect(await screen.findByText('Work is now your active account')).toBeOnTheScreen();
});

it('keeps the typed name when renaming fails', async () => {
  const { user, server } = await renderApp({ url });
  server.failRoute('PATCH /accounts/{id}', 503, 'unavailable');
  await user.press(screen.getByLabelText('Rename Work'));

  fireEvent.changeText(screen.getByLabelText('Account name'), 'Office');
  await user.press(screen.getByText('Save'));

  expect(await screen.findByText(/^Dayfold is unavailable/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Account name')).toHaveDisplayValue('Office');
});

it('returns to Connect Accounts when the last account is disconnected', async () => {
  const { user } = await renderApp({ url, accounts: [buildAccount()] });

  await user.press(screen.getByLabelText('Disconnect Work'));
  await user.press(screen.getByLabelText('Disconnect'));

  expect(await screen.findByText('Connect your mail')).toBeVisible();
});
