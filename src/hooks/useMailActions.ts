import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ThreadRow } from '../api/generated';
import { useServices } from '../services/ServicesContext';
import { selectIsOffline } from '../store/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { DraftApproval, DraftContent } from '../store/queue/draftActions';
import {
  enqueueAction,
  enqueueActionWithUndo,
  removeFailedDraftActions,
  type UndoOptions,
} from '../store/queue/thunks';
import { showToast } from '../store/toastSlice';
import { getFirstName } from '../utils/participant';
import { useDateFormat } from './useDateFormat';

interface SendOptions extends UndoOptions {
  isAutoSend?: boolean;
}

/** Queues the user's decisions about mail and confirms each with a toast. */
export function useMailActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { formatDateTime } = useDateFormat();
  const isOffline = useAppSelector(selectIsOffline);

  return useMemo(() => {
    function archiveThread(thread: ThreadRow, { onUndone }: UndoOptions = {}): void {
      const { threadId, messageIds, latestMessageId: lastSeenMessageId } = thread;
      dispatch(
        enqueueActionWithUndo(
          { type: 'archiveThread', payload: { threadId, lastSeenMessageId, messageIds } },
          { message: t('queue.archived'), icon: 'archive', onUndone },
        ),
      );
    }

    function moveToInbox({ threadId, messageIds }: ThreadRow): void {
      dispatch(enqueueAction({ type: 'moveToInbox', payload: { threadId, messageIds } }));
      dispatch(showToast({ message: t('queue.movedToInbox') }));
    }

    function snoozeThread(thread: ThreadRow, until: string, { onUndone }: UndoOptions = {}): void {
      const { threadId, latestMessageId: lastSeenMessageId } = thread;
      const message = t('queue.snoozed', { time: formatDateTime(until) });
      dispatch(
        enqueueActionWithUndo(
          { type: 'snoozeThread', payload: { threadId, lastSeenMessageId, until } },
          { message, icon: 'snooze', onUndone },
        ),
      );
    }

    function unsnoozeThread({ threadId }: ThreadRow): void {
      dispatch(enqueueAction({ type: 'unsnoozeThread', payload: { threadId } }));
      dispatch(showToast({ message: t('queue.movedToInbox') }));
    }

    function discardDraft(content: DraftContent): void {
      const { draftId, threadId } = content;
      dispatch(enqueueAction({ type: 'discardDraft', payload: { draftId, threadId } }));
      dispatch(removeFailedDraftActions(content));
    }

    function sendDraft(approval: DraftApproval, { isAutoSend, onUndone }: SendOptions = {}): void {
      const action = { type: 'sendDraft', payload: approval } as const;
      const name = getFirstName([...approval.to, ...approval.cc][0]);
      const message = t(isOffline ? 'queue.sendQueued' : 'queue.sending', { name });
      const icon = isOffline ? 'queued' : 'send';
      haptics.playSuccess();
      if (isAutoSend && !isOffline) {
        dispatch(enqueueAction(action));
        dispatch(showToast({ message, icon }));
      } else {
        dispatch(enqueueActionWithUndo(action, { message, icon, onUndone }));
      }
    }

    return {
      archiveThread,
      moveToInbox,
      snoozeThread,
      unsnoozeThread,
      discardDraft,
      sendDraft,
    };
  }, [dispatch, formatDateTime, haptics, isOffline, t]);
}
