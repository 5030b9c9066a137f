import type { DraftResponse, ProposalResponse, ThreadRow } from '../api/generated';
import type { DraftApproval } from '../store/queue/draftActions';

/** The proposal that the reply announces. An unsent reply predates any pending proposal. */
export function getReplyProposal(thread: ThreadRow): ProposalResponse | null {
  return thread.suggestedAction === 'resolve_send' ? null : thread.proposal;
}

/** The approval of `draft` exactly as it is shown with `thread`. */
export function buildApproval(thread: ThreadRow, draft: DraftResponse): DraftApproval {
  return {
    draftId: draft.id,
    threadId: thread.threadId,
    body: draft.body,
    to: draft.to,
    cc: draft.cc,
    lastSeenMessageId: thread.latestMessageId,
  };
}

/** The server sends an unedited draft in `auto_send` mode without the Undo delay. */
export function isAutoSendReply(thread: ThreadRow, reply: DraftApproval): boolean {
  return thread.approvalMode === 'auto_send' && reply.body === thread.draft?.body;
}
