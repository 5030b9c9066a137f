import { useEffect, useEffectEvent } from 'react';
import { useGetThreadQuery, type ThreadResponse } from '../api/generated';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectInboxRow } from '../store/offlineThreads';
import { selectIsQueueBlocked } from '../store/queue/selectors';
import { enqueueAction } from '../store/queue/thunks';
import { TRANSITION_DURATION_MS } from '../theme';
import { getReplyState, type ReplyState } from '../utils/replyState';
import { buildThreadView, type ThreadView } from '../utils/threadView';
import { useUnconfirmedActions } from './useUnconfirmedActions';

export interface OpenThreadView extends ThreadView<ThreadResponse> {
  reply: ReplyState;
}

/** Loads a thread with the user's unconfirmed changes, and marks its messages as read. */
export function useThread(threadId: string) {
  const dispatch = useAppDispatch();
  const query = useGetThreadQuery({ threadId });
  const actions = useUnconfirmedActions(query);
  const thread = query.currentData;
  const isQueueBlocked = useAppSelector(selectIsQueueBlocked);
  const isLoading = !thread && !query.error;
  const previewRow = useAppSelector(state =>
    isLoading ? selectInboxRow(state, threadId) : undefined,
  );

  const markAsRead = useEffectEvent((lastSeenMessageId: string) => {
    const messageIds = thread?.messages.filter(({ isRead }) => !isRead).map(({ id }) => id) ?? [];
    if (messageIds.length > 0 && !thread?.isReadOnly) {
      const payload = { threadId, lastSeenMessageId, messageIds };
      dispatch(enqueueAction({ type: 'markThreadRead', payload }));
    }
  });

  const latestMessageId = thread?.latestMessageId;
  useEffect(() => {
    if (!latestMessageId) {
      return;
    }
    // A queued action renders Home again, which would delay the thread's first frames.
    const timer = setTimeout(() => markAsRead(latestMessageId), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [latestMessageId]);

  if (!thread) {
    return { query, previewRow };
  }
  const view = buildThreadView(thread, actions);
  const reply = getReplyState(view.thread, view.replyAction, isQueueBlocked);
  return { query, view: { ...view, reply } };
}
