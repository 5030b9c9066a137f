import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { Push, PushPayload, PushPermission } from '../push';
import { scheduleNotification } from './notificationSchedule';

function readPermission({ authorizationStatus }: NotificationSettings): PushPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

function readPayload({ title = '', body = '', data = {} }: Notification): PushPayload {
  return { id: String(data.id), title, body, url: String(data.url) };
}

/** Call before the app registers its root component, as `onBackgroundEvent` requires. */
export function createPush(): Push {
  const tapListeners = new Set<(payload: PushPayload) => void>();
  let lastOperation = Promise.resolve();

  async function handleEvent({ type, detail: { notification } }: Event): Promise<void> {
    if (type === EventType.PRESS && notification) {
      tapListeners.forEach(listener => listener(readPayload(notification)));
    }
  }

  // Scheduling takes many native calls, which must not continue after a later cancellation.
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    register: async () => readPermission(await notifee.requestPermission()),
    getPermission: async () => readPermission(await notifee.getNotificationSettings()),
    onMessage(listener) {
      tapListeners.add(listener);
      return () => {
        tapListeners.delete(listener);
      };
    },
    async getInitialMessage() {
      const initial = await notifee.getInitialNotification();
      return initial ? readPayload(initial.notification) : null;
    },
    scheduleLocal: (at, payload, recurrence) =>
      enqueueOperation(() => scheduleNotification(at, payload, recurrence)),
    cancelAll: () => enqueueOperation(() => notifee.cancelAllNotifications()),
  };
}
