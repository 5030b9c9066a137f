import notifee, {
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
  type TimestampTrigger,
} from 'react-native-notify-kit';
import { createPush } from '../../../src/services/native/push';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.useFakeTimers({ now: new Date('2027-01-12T09:41:00Z') });

const BRIEF = { id: 'brief', title: 'Your brief', body: 'It is ready.', url: 'dayfold://brief' };
const TOMORROW_MORNING = new Date('2027-01-13T07:00:00Z');
const DAILY_IN_LONDON = { frequency: 'daily', timeZone: 'Europe/London' } as const;

const library = jest.mocked(notifee);
const triggerTimesById = new Map<string | undefined, string>();

beforeEach(() => {
  jest.clearAllMocks();
  triggerTimesById.clear();
  library.createTriggerNotification.mockImplementation(async ({ id = '' }, trigger) => {
    triggerTimesById.set(id, new Date((trigger as TimestampTrigger).timestamp).toISOString());
    return id;
  });
  library.cancelTriggerNotifications.mockImplementation(async ids =>
    ids?.forEach(id => triggerTimesById.delete(id)),
  );
  library.cancelAllNotifications.mockImplementation(async () => triggerTimesById.clear());
});

function listTriggerTimes() {
  return [...triggerTimesById.values()];
}

async function displayBriefNotification() {
  await createPush().scheduleLocal(new Date(), BRIEF);
  return library.displayNotification.mock.calls[0][0];
}

describe('scheduling', () => {
  it.each([
    ['Europe/London', '2027-03-27T07:00:00.000Z', '2027-03-28T06:00:00.000Z'],
    ['Europe/London', '2027-10-30T06:00:00.000Z', '2027-10-31T07:00:00.000Z'],
    ['Pacific/Auckland', '2027-04-02T18:00:00.000Z', '2027-04-03T19:00:00.000Z'],
  ])('keeps 07:00 in %s across the clock change after %s', async (timeZone, first, second) => {
    await createPush().scheduleLocal(new Date(first), BRIEF, { frequency: 'daily', timeZone });

    expect(listTriggerTimes().slice(0, 2)).toEqual([first, second]);
  });

  it('schedules a daily notification for 30 days', async () => {
    await createPush().scheduleLocal(TOMORROW_MORNING, BRIEF, DAILY_IN_LONDON);

    expect(listTriggerTimes()).toHaveLength(30);
  });

  it('skips an occurrence that has passed', async () => {
    await createPush().scheduleLocal(new Date('2027-01-12T07:00:00Z'), BRIEF, DAILY_IN_LONDON);

    expect(listTriggerTimes()[0]).toBe('2027-01-13T07:00:00.000Z');
  });

  it('replaces every occurrence that has the same ID', async () => {
    const push = createPush();
    await push.scheduleLocal(TOMORROW_MORNING, BRIEF, DAILY_IN_LONDON);

    await push.scheduleLocal(new Date('2027-01-13T08:00:00Z'), BRIEF);

    expect(listTriggerTimes()).toEqual(['2027-01-13T08:00:00.000Z']);
  });

  it('keeps a notification that has another ID', async () => {
    const push = createPush();
    await push.scheduleLocal(TOMORROW_MORNING, BRIEF);

    await push.scheduleLocal(new Date(), { ...BRIEF, id: 'failed-send' });

    expect(listTriggerTimes()).toEqual(['2027-01-13T07:00:00.000Z']);
  });

  it('displays a notification that is due at once', async () => {
    const notification = await displayBriefNotification();

    expect(notification).toMatchObject({ title: 'Your brief', body: 'It is ready.' });
  });

  it('leaves no trigger when cancelled during scheduling', async () => {
    const push = createPush();

    await Promise.all([
      push.scheduleLocal(TOMORROW_MORNING, BRIEF, DAILY_IN_LONDON),
      push.cancelAll(),
    ]);

    expect(listTriggerTimes()).toEqual([]);
  });

  it('schedules again after a failure', async () => {
    const push = createPush();
    library.createChannel.mockRejectedValueOnce(new Error('unavailable'));
    await Promise.allSettled([push.scheduleLocal(TOMORROW_MORNING, BRIEF)]);

    await push.scheduleLocal(TOMORROW_MORNING, BRIEF);

    expect(listTriggerTimes()).toEqual(['2027-01-13T07:00:00.000Z']);
  });
});

describe('taps', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'reports the payload of a tap from %s',
    async source => {
      const notification = await displayBriefNotification();
      const listener = jest.fn();
      createPush().onMessage(listener);

      library[source].mock.lastCall?.[0]({ type: EventType.PRESS, detail: { notification } });

      expect(listener.mock.calls).toEqual([[BRIEF]]);
    },
  );

  it('does not report a delivery as a tap', async () => {
    const notification = await displayBriefNotification();
    const listener = jest.fn();
    createPush().onMessage(listener);
    const [emitEvent] = library.onForegroundEvent.mock.lastCall!;

    emitEvent({ type: EventType.DELIVERED, detail: { notification } });

    expect(listener).not.toHaveBeenCalled();
  });

  it('returns the payload whose tap launched the app', async () => {
    const notification = await displayBriefNotification();
    const pressAction = { id: 'default' };
    library.getInitialNotification.mockResolvedValue({ notification, pressAction });

    expect(await createPush().getInitialMessage()).toEqual(BRIEF);
  });
});

it.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
] as const)('reads the authorization status %s as %s', async (status, expected) => {
  const settings = { authorizationStatus: AuthorizationStatus[status] } as NotificationSettings;
  library.getNotificationSettings.mockResolvedValue(settings);

  expect(await createPush().getPermission()).toBe(expected);
});
