import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { advanceTime, renderApp } from '../support/renderApp';

async function openCodeEntry() {
  const app = await renderApp({ isSignedIn: false });
  fireEvent.changeText(screen.getByLabelText('Email address'), ' Alex@Northwind.example ');
  await app.user.press(screen.getByRole('button', { name: 'Email me a code' }));
  await screen.findByText('Check your email');
  return app;
}

async function enterCode(code: string) {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), code);
  await advanceTime();
}

it('requests no code for an invalid address', async () => {
  const { user, server } = await renderApp({ isSignedIn: false });

  fireEvent.changeText(screen.getByLabelText('Email address'), 'alex@');
  await user.press(screen.getByRole('button', { name: 'Email me a code' }));

  expect(await screen.findByText('Enter an email address like name@example.com.')).toBeVisible();
  expect(server.getRequests('POST /auth/code')).toEqual([]);
});

it('normalises the address and a pasted code', async () => {
  const { server } = await openCodeEntry();

  await enterCode(' 123 456\n');

  expect(server.getRequests('POST /auth/verify')[0].body).toEqual({
    email: 'alex@northwind.example',
    code: '123456',
    timezone: 'Europe/London',
  });
});

it('clears an incorrect code and says so', async () => {
  await openCodeEntry();

  await enterCode('000000');

  expect(screen.getByText('That code isn’t right. Check it and try again.')).toBeVisible();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

it('announces an incorrect code to screen readers', async () => {
  await openCodeEntry();

  await enterCode('000000');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'That code isn’t right. Check it and try again.',
  );
});

it('retries the same code after a network error', async () => {
  const { user, server, services } = await openCodeEntry();
  server.setFaults(['unreachable']);
  await enterCode('123456');
  server.setFaults([]);

  await user.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime();

  expect(await services.tokenStorage.getToken()).toBe('session-token');
});

it('starts with a countdown to resending', async () => {
  await openCodeEntry();

  expect(screen.getByText('Resend in 0:30')).toBeVisible();
});

it('sends a new code after the countdown', async () => {
  const { user, server } = await openCodeEntry();

  await advanceTime(30_000);
  await user.press(screen.getByRole('button', { name: 'Send a new code' }));
  await advanceTime();

  expect(server.getRequests('POST /auth/code')).toHaveLength(2);
});

it('explains a denied social sign-in', async () => {
  const { user, server, services } = await renderApp({ isSignedIn: false });
  services.authBrowser.authorize.mockResolvedValue('dayfold://oauth?code=abc');
  server.failRoute('POST /auth/social/verify', 422, 'sign_in_denied');

  await user.press(screen.getByRole('button', { name: 'Continue with Google' }));

  expect(await screen.findByText(/^You didn’t allow the sign-in/)).toBeVisible();
});

it('shows only the configured social providers', async () => {
  await renderApp({
    isSignedIn: false,
    beforeLaunch: ({ server }) => server.overrideRoute('GET /auth/providers', () => ['google']),
  });

  expect(screen.getByText(/^Continue with/)).toHaveTextContent('Continue with Google');
});
