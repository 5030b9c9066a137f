import { api, type ArchiveLowPriorityRequest } from '../../api/generated';
import { i18n } from '../../i18n';
import type { ActionHandlers } from './types';

/** A thread as the user saw it. Mail after `lastSeenMessageId` is not affected. */
interface SeenThread {
  threadId: string;
  lastSeenMessageId: string;
}

export interface ThreadActionPayloads {
  archiveThread: SeenThread & { messageIds: string[] };
  archiveLowPriority: ArchiveLowPriorityRequest;
  unarchiveMessages: { messageIds: string[] };
  moveToInbox: { threadId: string; messageIds: string[] };
  snoozeThread: SeenThread & { until: string };
  unsnoozeThread: { threadId: string };
  markThreadRead: SeenThread & { messageIds: string[] };
}

export const threadActionHandlers: ActionHandlers<ThreadActionPayloads> = {
  archiveThread: {
    getSubjectId: ({ threadId }) => threadId,
    sendRequest: (payload, metadata) => dispatch =>
      dispatch(
        api.endpoints.archiveMessages.initiate(
          { 'Idempotency-Key': metadata.id, messageIdsRequest: { messageIds: payload.messageIds } },
          { track: false },
        ),
      ).unwrap(),
    getFailureMessage: () => i18n.t('queue.failures.archive'),
    getUndoAction: ({ messageIds }) => ({ type: 'unarchiveMessages', payload: { messageIds } }),
    ignoredErrorCodes: ['message_not_found'],
  },
  archiveLowPriority: {
    getSubjectId: ({ accountId }) => accountId ?? 'inbox',
    sendRequest: archiveLowPriorityRequest => dispatch =>
      dispatch(
        api.endpoints.archiveLowPriority.initiate({ archiveLowPriorityRequest }, { track: false }),
      ).unwrap(),
    getFailureMessage: () => i18n.t('queue.failures.archive'),
  },
  unarchiveMessages: {
    getSubjectId: ({ messageIds }) => messageIds[0],
    sendRequest: (payload, metadata) => dispatch =>
      dispatch(
        api.endpoints.unarchiveMessages.initiate(
          { 'Idempotency-Key': metadata.id, messageIdsRequest: payload },
          { track: false },
        ),
      ).unwrap(),
    getFailureMessage: () => i18n.t('queue.failures.moveToInbox'),
    ignoredErrorCodes: ['message_not_found'],
  },
  moveToInbox: {
    getSubjectId: ({ threadId }) => threadId,
    sendRequest: (payload, metadata) => async dispatch => {
      const { threadId, messageIds } = payload;
      await dispatch(threadActionHandlers.unarchiveMessages.sendRequest({ messageIds }, metadata));
      // Unarchiving restores the snooze that archiving ended, which only Undo needs.
      await dispatch(threadActionHandlers.unsnoozeThread.sendRequest({ threadId }, metadata));
    },
    getFailureMessage: () => i18n.t('queue.failures.moveToInbox'),
    ignoredErrorCodes: ['message_not_found'],
  },
  snoozeThread: {
    getSubjectId: ({ threadId }) => threadId,
    sendRequest: (payload, metadata) => dispatch => {
      const { threadId, ...snoozeRequest } = payload;
      return dispatch(
        api.endpoints.snoozeThread.initiate(
          { 'Idempotency-Key': metadata.id, threadId, snoozeRequest },
          { track: false },
        ),
      ).unwrap();
    },
    getFailureMessage: () => i18n.t('queue.failures.snooze'),
    getUndoAction: ({ threadId }) => ({ type: 'unsnoozeThread', payload: { threadId } }),
    ignoredErrorCodes: ['thread_not_found'],
  },
  unsnoozeThread: {
    getSubjectId: ({ threadId }) => threadId,
    sendRequest: payload => dispatch =>
      dispatch(api.endpoints.unsnoozeThread.initiate(payload, { track: false })).unwrap(),
    getFailureMessage: () => i18n.t('queue.failures.moveToInbox'),
    ignoredErrorCodes: ['thread_not_found'],
  },
  markThreadRead: {
    getSubjectId: ({ threadId }) => threadId,
    sendRequest: payload => dispatch =>
      dispatch(
        api.endpoints.setReadState.initiate(
          { readStateRequest: { messageIds: payload.messageIds, isRead: true } },
          { track: false },
        ),
      ).unwrap(),
  },
};
