import type { Push, PushPayload, PushPermission, Recurrence } from '../../src/services/push';
import { createEmitter } from './emitter';

interface ScheduledNotification {
  at: Date;
  payload: PushPayload;
  recurrence?: Recurrence;
}

export interface FakePush extends Push {
  permission: PushPermission;
  /** What the user answers to the system prompt. */
  promptAnswer: PushPermission;
  initialMessage: PushPayload | null;
  scheduledNotifications: ScheduledNotification[];
  tapNotification(payload: PushPayload): void;
}

export function createFakePush(): FakePush {
  const taps = createEmitter<PushPayload>();

  const push: FakePush = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    initialMessage: null,
    scheduledNotifications: [],
    tapNotification: taps.emit,
    onMessage: taps.subscribe,
    getPermission: async () => push.permission,
    getInitialMessage: async () => push.initialMessage,
    async register() {
      if (push.permission === 'undetermined') {
        push.permission = push.promptAnswer;
      }
      return push.permission;
    },
    async scheduleLocal(at, payload, recurrence) {
      const others = push.scheduledNotifications.filter(other => other.payload.id !== payload.id);
      push.scheduledNotifications = [...others, { at, payload, recurrence }];
    },
    async cancelAll() {
      push.scheduledNotifications = [];
    },
  };
  return push;
}
