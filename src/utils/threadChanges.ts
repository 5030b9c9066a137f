import type { ThreadRow } from '../api/generated';
import type { QueuedAction } from '../store/queue/types';
import type { ReplyAction } from './replyState';

/** What the user did to a thread that the server's copy does not show yet. */
export interface ThreadChanges {
  isDismissed?: boolean;
  isRead?: boolean;
  isProposalDeclined?: boolean;
  replyAction?: ReplyAction;
}

function getActionChanges(thread: ThreadRow, action: QueuedAction): ThreadChanges | false {
  switch (action.type) {
    case 'archiveThread':
    case 'snoozeThread':
      return action.payload.lastSeenMessageId === thread.latestMessageId && { isDismissed: true };
    case 'markThreadRead':
      return action.payload.lastSeenMessageId === thread.latestMessageId && { isRead: true };
    case 'declineProposal':
      return action.payload.proposalId === thread.proposal?.id && { isProposalDeclined: true };
    case 'saveDraft':
    case 'sendDraft':
    case 'discardDraft':
    case 'acceptProposal':
      return action.payload.threadId === thread.threadId && { replyAction: action };
    default:
      return false;
  }
}

export function getThreadChanges(thread: ThreadRow, actions: QueuedAction[]): ThreadChanges {
  const changes: ThreadChanges = {};
  for (const action of actions) {
    Object.assign(changes, getActionChanges(thread, action));
  }
  return changes;
}
