import type { DraftResponse, ThreadRow } from '../api/generated';
import type { DraftApproval } from '../store/queue/draftActions';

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
