import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import type { PushPermission } from '../../src/services/push';
import { advanceTime, renderApp } from '../support/renderApp';

function openBrief(permission: PushPermission) {
  return renderApp({
    url: 'dayfold://brief',
    beforeLaunch: ({ services }) => Object.assign(services.push, { permission }),
  });
}

async function setAppState(status: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(status)));
  await advanceTime();
}

it('does not ask for permission until the user turns the alert on', async () => {
  const { services } = await openBrief('undetermined');

  expect(services.push.permission).toBe('undetermined');
});

it('schedules a daily alert without mail content once the user allows it', async () => {
  const { services, user } = await openBrief('undetermined');

  await user.press(screen.getByRole('button', { name: 'Turn on' }));

  expect(services.push.scheduledNotifications).toEqual([
    {
      at: new Date('2027-01-13T07:00:00Z'),
      recurrence: { frequency: 'daily', timeZone: 'Europe/London' },
      payload: {
        id: 'daily-brief',
        title: 'Your daily brief is ready',
        body: 'See what matters, what’s waiting and what comes next.',
        url: 'dayfold://brief',
      },
    },
  ]);
});

it.each([
  [{ briefHour: 18 }, '2027-01-12T18:00:00Z'],
  [{ timezone: 'America/New_York' }, '2027-01-12T12:00:00Z'],
])('moves the alert after the change %j', async (change, expected) => {
  const { server, services } = await openBrief('granted');

  Object.assign(server.records.me, change);
  server.publishChange('me');
  await advanceTime();

  expect(services.push.scheduledNotifications.map(({ at }) => at)).toEqual([new Date(expected)]);
});

it('offers the system settings after a denial', async () => {
  const { services, user } = await openBrief('undetermined');
  services.push.promptAnswer = 'denied';
  await user.press(screen.getByRole('button', { name: 'Turn on' }));

  await user.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('schedules the alert when the user returns from allowing it in the system settings', async () => {
  const { services } = await openBrief('denied');
  await setAppState('background');
  services.push.permission = 'granted';

  await setAppState('active');

  expect(services.push.scheduledNotifications).toHaveLength(1);
});
