import type { ArchiveLowPriorityRequest, ThreadRow } from '../api/generated';
import type { QueuedAction } from '../store/queue/types';
import type { ReplyAction } from './replyState';

/** A thread after the actions that the server's copy does not show yet. */
export interface ThreadView<Thread extends ThreadRow = ThreadRow> {
  thread: Thread;
  /** Archived or snoozed. */
  isDismissed: boolean;
  replyAction?: ReplyAction;
}

// An unedited draft announces the proposal, so it must not be sent without it.
function removeProposal<Thread extends ThreadRow>(thread: Thread): Thread {
  const draft = thread.draft?.status === 'proposed' ? null : thread.draft;
  return { ...thread, draft, proposal: null };
}

function isArchivedAsLowPriority(thread: ThreadRow, request: ArchiveLowPriorityRequest): boolean {
  return (
    thread.priority === 'low' &&
    !thread.isReadOnly &&
    thread.accountId === (request.accountId ?? thread.accountId) &&
    Date.parse(thread.receivedAt) <= Date.parse(request.receivedUntil)
  );
}

function applyAction<Thread extends ThreadRow>(
  view: ThreadView<Thread>,
  action: QueuedAction,
): ThreadView<Thread> {
  const { thread } = view;
  switch (action.type) {
    case 'archiveThread':
    case 'snoozeThread':
      return action.payload.lastSeenMessageId === thread.latestMessageId
        ? { ...view, isDismissed: true }
        : view;
    case 'unsnoozeThread':
      return action.payload.threadId === thread.threadId ? { ...view, isDismissed: false } : view;
    case 'archiveLowPriority':
      return isArchivedAsLowPriority(thread, action.payload)
        ? { ...view, isDismissed: true }
        : view;
    case 'markThreadRead':
      return action.payload.lastSeenMessageId === thread.latestMessageId
        ? { ...view, thread: { ...thread, isRead: true } }
        : view;
    case 'declineProposal':
      return action.payload.proposalId === thread.proposal?.id
        ? { ...view, thread: removeProposal(thread) }
        : view;
    case 'saveDraft':
    case 'sendDraft':
    case 'discardDraft':
    case 'acceptProposal':
      return action.payload.threadId === thread.threadId ? { ...view, replyAction: action } : view;
    default:
      return view;
  }
}

export function buildThreadView<Thread extends ThreadRow>(
  thread: Thread,
  actions: QueuedAction[],
): ThreadView<Thread> {
  return actions.reduce(applyAction<Thread>, { thread, isDismissed: false });
}
