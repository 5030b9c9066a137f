import { useCallback, useRef, useState } from 'react';
import type { ThreadRow } from '../api/generated';
import { useAppDispatch } from '../store/hooks';
import type { DraftApproval } from '../store/queue/draftActions';
import { actionRemoved } from '../store/queue/queueSlice';
import { retryAction } from '../store/queue/thunks';
import { DOUBLE_TAP_INTERVAL_MS } from '../theme';
import type { ReplyState } from '../utils/replyState';
import { SENDING_COMMANDS, type RowCommandHandler } from '../utils/rowCommands';
import { useApproveThread } from './useApproveThread';
import { useMailActions } from './useMailActions';

export type OpenThread = (params: { threadId: string; isEditing?: boolean }) => void;

/** Holds the row as it was when tapped, so that a refetch cannot change what is approved. */
export type RowOverlay =
  | { type: 'snooze'; thread: ThreadRow }
  | { type: 'preview' | 'discard'; thread: ThreadRow; content: DraftApproval };

export function useRowCommands(onOpenThread: OpenThread) {
  const dispatch = useAppDispatch();
  const approveThread = useApproveThread();
  const { archiveThread } = useMailActions();
  const [overlay, setOverlay] = useState<RowOverlay | null>(null);
  const lastTap = useRef({ threadId: '', timestamp: 0 });

  const approveRow = useCallback(
    (thread: ThreadRow, { status, content, approvalMode }: ReplyState) => {
      if (approvalMode === 'edit' || status === 'generating') {
        onOpenThread({ threadId: thread.threadId, isEditing: approvalMode === 'edit' });
      } else if (!content || !approvalMode) {
        approveThread(thread);
      } else if (approvalMode === 'preview') {
        setOverlay({ type: 'preview', thread, content });
      } else {
        approveThread(thread, content);
      }
    },
    [approveThread, onOpenThread],
  );

  const runCommand: RowCommandHandler = useCallback(
    (command, thread, reply) => {
      // A decided row collapses, which moves the next row's button under the second tap.
      const isDoubleTap =
        lastTap.current.threadId !== thread.threadId &&
        Date.now() - lastTap.current.timestamp < DOUBLE_TAP_INTERVAL_MS;
      if (isDoubleTap && SENDING_COMMANDS.includes(command)) {
        return;
      }
      lastTap.current = { threadId: thread.threadId, timestamp: Date.now() };

      const { content, submissionId } = reply;
      switch (command) {
        case 'open':
        case 'review':
          return onOpenThread({ threadId: thread.threadId });
        case 'approve':
        case 'reschedule':
        case 'book':
          return approveRow(thread, reply);
        case 'archive':
          return archiveThread(thread);
        case 'snooze':
          return setOverlay({ type: 'snooze', thread });
        case 'sendAnyway':
          return content && approveThread(thread, { ...content, sendAnyway: true });
        case 'retry':
          return submissionId
            ? dispatch(retryAction(submissionId))
            : content && approveThread(thread, content);
        case 'discard':
          return content
            ? setOverlay({ type: 'discard', thread, content })
            : submissionId && dispatch(actionRemoved(submissionId));
      }
    },
    [approveRow, approveThread, archiveThread, dispatch, onOpenThread],
  );

  return { overlay, runCommand, closeOverlay: () => setOverlay(null) };
}
