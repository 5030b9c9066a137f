import type { ApprovalMode, ThreadRow } from '../api/generated';
import type { DraftApproval } from '../store/queue/draftActions';
import type { QueuedAction } from '../store/queue/types';
import { buildApproval } from './draftApproval';
import { getActionFailureReason, getUnsentReason, type DisplayedStatus } from './draftStatus';

export type ReplyAction = QueuedAction<
  'saveDraft' | 'sendDraft' | 'discardDraft' | 'acceptProposal'
>;

type Submission = QueuedAction<'sendDraft' | 'acceptProposal'>;

/** A thread's draft after the changes that the server has not confirmed yet. */
export interface ReplyState {
  status: DisplayedStatus;
  content: DraftApproval | null;
  approvalMode: ApprovalMode | null;
  /** Set when `status` is held, failed or unknown. */
  unsentReason: string | null;
  /** The queued action that sends the reply. */
  submissionId: string | null;
}

const NO_REPLY: ReplyState = {
  status: 'none',
  content: null,
  approvalMode: null,
  unsentReason: null,
  submissionId: null,
};

function getServerReplyState(thread: ThreadRow): ReplyState {
  const { draft, approvalMode } = thread;
  if (!draft) {
    return NO_REPLY;
  }
  return {
    status: draft.status === 'approved' ? 'sending' : draft.status,
    content: buildApproval(thread, draft),
    approvalMode,
    unsentReason: getUnsentReason(draft),
    submissionId: null,
  };
}

function getSubmittedContent({ type, payload }: Submission): DraftApproval | null {
  if (type === 'sendDraft') {
    return payload;
  }
  const { reply, threadId } = payload;
  if (!reply) {
    return null;
  }
  const [to, cc] = [reply.to, reply.cc].map(recipients =>
    recipients.map(({ name = '', address }) => ({ name, address })),
  );
  return { draftId: reply.draftId, threadId, body: reply.body, to, cc, origin: reply.origin };
}

function getSubmissionState(action: Submission, isQueueBlocked: boolean): ReplyState {
  const state = { ...NO_REPLY, content: getSubmittedContent(action), submissionId: action.id };
  if (action.status === 'failed') {
    return { ...state, status: 'failed', unsentReason: getActionFailureReason(action) };
  }
  return { ...state, status: action.status === 'pending' && isQueueBlocked ? 'queued' : 'sending' };
}

/** `action` is the thread's latest unconfirmed action on its reply. */
export function getReplyState(
  thread: ThreadRow,
  action: ReplyAction | undefined,
  isQueueBlocked: boolean,
): ReplyState {
  const serverState = getServerReplyState(thread);
  if (!action) {
    return serverState;
  }
  switch (action.type) {
    case 'discardDraft':
      return action.payload.draftId === thread.draft?.id ? NO_REPLY : serverState;
    case 'saveDraft':
      // An edit does not remove the warning that the reply may have been delivered.
      return serverState.status === 'unknown'
        ? { ...serverState, content: action.payload }
        : { ...NO_REPLY, status: 'edited', content: action.payload, approvalMode: 'edit' };
    default:
      return getSubmissionState(action, isQueueBlocked);
  }
}
