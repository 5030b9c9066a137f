import { fireEvent, screen } from '@testing-library/react-native';
import { buildUser } from '../../dev/api-server/features/customer';
import { advanceTime, renderApp } from '../support/renderApp';

async function restartInNewYork() {
  const app = await renderApp();
  app.services.device.getTimeZone.mockReturnValue('America/New_York');
  await app.restartApp();
  return app;
}

it('saves a time zone that was found by its country', async () => {
  const { user, server } = await renderApp({ url: 'dayfold://settings' });

  await user.press(screen.getByText('Time zone'));
  fireEvent.changeText(screen.getByLabelText('Search for a city or country'), 'india');
  await user.press(await screen.findByRole('radio'));
  await advanceTime();

  expect(server.records.me.timezone).toBe('Asia/Kolkata');
});

it('follows a changed device time zone when the user accepts', async () => {
  const { user, server } = await restartInNewYork();

  await user.press(screen.getByText('Use New York time'));
  await advanceTime();

  expect(server.records.me.timezone).toBe('America/New_York');
});

it('does not repeat a declined offer', async () => {
  const { user, restartApp } = await restartInNewYork();

  await user.press(screen.getByText('Keep London time'));
  await restartApp();

  expect(screen.queryByText('Switch to New York time?')).toBeNull();
});

it('makes no offer when the time zones differ but the device’s has not changed', async () => {
  await renderApp({ me: buildUser({ timezone: 'Asia/Kolkata' }) });

  expect(screen.queryByText('Switch to London time?')).toBeNull();
});
