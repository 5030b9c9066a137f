import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import notifee, { TriggerType, type Notification } from 'react-native-notify-kit';
import { i18n } from '../../i18n';
import { lightColors } from '../../theme/colors';
import type { PushPayload, Recurrence } from '../push';

const CHANNEL_ID = 'alerts';

// A repeating trigger follows the device's time zone, not the user's, so each day gets its own
// trigger. iOS keeps at most 64 of them.
const SCHEDULED_DAY_COUNT = 30;

function buildNotification(payload: PushPayload, id: string): Notification {
  return {
    id,
    title: payload.title,
    body: payload.body,
    data: { id: payload.id, url: payload.url },
    android: { channelId: CHANNEL_ID, smallIcon: 'ic_notification', color: lightColors.primary },
    ios: { sound: 'default' },
  };
}

export async function scheduleNotification(
  at: Date,
  payload: PushPayload,
  recurrence?: Recurrence,
): Promise<void> {
  const ids = Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) => `${payload.id}:${index}`);
  await notifee.cancelTriggerNotifications(ids);
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('common.notificationChannel'),
    sound: 'default',
  });

  if (!recurrence && at.getTime() <= Date.now()) {
    await notifee.displayNotification(buildNotification(payload, ids[0]));
    return;
  }

  const timestamps = recurrence
    ? ids.map((_, index) => addDays(at, index, { in: tz(recurrence.timeZone) }).getTime())
    : [at.getTime()];
  for (const [index, timestamp] of timestamps.entries()) {
    if (timestamp > Date.now()) {
      await notifee.createTriggerNotification(buildNotification(payload, ids[index]), {
        type: TriggerType.TIMESTAMP,
        timestamp,
      });
    }
  }
}
