import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../support/renderApp';

it('opens Gmail’s consent page in the system browser, not in a WebView', async () => {
  const { user, services } = await renderApp({ accounts: [] });

  await user.press(screen.getByRole('button', { name: 'Connect Gmail' }));
  await advanceTime();

  expect(services.authBrowser.authorize).toHaveBeenCalledWith('dayfold://oauth?code=gmail');
  expect(screen.queryByTestId('oauth-view')).toBeNull();
});

it('connects Outlook through the WebView', async () => {
  const { user } = await renderApp({ accounts: [] });
  await user.press(screen.getByRole('button', { name: 'Connect Outlook' }));

  fireEvent(await screen.findByTestId('oauth-view'), 'return', 'dayfold://oauth?code=outlook#');

  expect(await screen.findByText('alex.morgan@outlook.example')).toBeVisible();
});

it.each([
  ['missing_scopes', /^Dayfold needs both your mail and your calendar/],
  ['admin_approval_required', /^Your organisation’s administrator has to approve Dayfold/],
])('explains %s and offers a retry', async (code, expectedMessage) => {
  const { user, server, services } = await renderApp({ accounts: [] });
  services.authBrowser.authorize.mockResolvedValue('dayfold://oauth?code=gmail');
  server.failRoute('POST /accounts', 422, code);

  await user.press(screen.getByRole('button', { name: 'Connect Gmail' }));

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});

it('names the AI service under Details', async () => {
  const { user } = await renderApp({ accounts: [] });

  await user.press(screen.getByRole('button', { name: 'Details' }));

  expect(await screen.findByText('Example AI')).toBeOnTheScreen();
});
