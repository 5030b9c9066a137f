import type { Unsubscribe } from './unsubscribe';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushPayload {
  /** Scheduling a payload replaces the pending notification with the same `id`. */
  id: string;
  title: string;
  body: string;
  /** The `dayfold://` link that a tap opens. */
  url: string;
}

/** Repeats at the same wall-clock time in `timeZone` (IANA), across daylight-saving changes. */
export interface Recurrence {
  frequency: 'daily';
  timeZone: string;
}

export interface Push {
  /** Shows the system prompt when the permission is undetermined. */
  register(): Promise<PushPermission>;
  getPermission(): Promise<PushPermission>;
  /** Reports notifications that the user taps while the app is running or in the background. */
  onMessage(listener: (payload: PushPayload) => void): Unsubscribe;
  /** The notification whose tap launched the app. */
  getInitialMessage(): Promise<PushPayload | null>;
  /** Without `recurrence`, an `at` that is not in the future shows the notification at once. */
  scheduleLocal(at: Date, payload: PushPayload, recurrence?: Recurrence): Promise<void>;
  cancelAll(): Promise<void>;
}
