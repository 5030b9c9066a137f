import type { ReviewCard } from '../api/generated';
import type { DraftApproval } from '../store/queue/draftActions';
import type { QueuedAction } from '../store/queue/types';
import { hasPlaceholder } from './placeholders';
import { getReplyState } from './replyState';
import { buildThreadView } from './threadView';

export interface PendingCard extends ReviewCard {
  /** What Approve sends, with the user's latest edits; null while there is no text. */
  reply: DraftApproval | null;
}

type PrimaryAction = 'approve' | 'completeReply' | 'writeNudge';

export function getPrimaryAction({ reply, proposal }: PendingCard): PrimaryAction {
  if (reply) {
    return hasPlaceholder(reply.body) || reply.to.length === 0 ? 'completeReply' : 'approve';
  }
  return proposal ? 'approve' : 'writeNudge';
}

/** Changes exactly when an approval would answer, send or book something different. */
export function getContentKey({ id, thread, proposal, reply }: PendingCard): string {
  return JSON.stringify([
    id,
    thread?.latestMessageId,
    reply && [reply.draftId, reply.body, [...reply.to, ...reply.cc].map(({ address }) => address)],
    proposal && [proposal.id, proposal.newStart],
  ]);
}

function isDecidedBy({ proposal, followUp }: ReviewCard, action: QueuedAction): boolean {
  switch (action.type) {
    case 'acceptProposal':
    case 'declineProposal':
      return action.payload.proposalId === proposal?.id;
    case 'setFollowUpStatus':
      return action.payload.itemId === followUp?.id && action.payload.status === 'done';
    default:
      return false;
  }
}

function applyThreadActions(card: ReviewCard, actions: QueuedAction[]): PendingCard | null {
  if (!card.thread) {
    return { ...card, reply: null };
  }
  const { isDismissed, replyAction } = buildThreadView(card.thread, actions);
  const { content, submissionId } = getReplyState(card.thread, replyAction, false);
  const lastSeenMessageId = card.thread.latestMessageId;
  const reply = content?.body.trim() ? { ...content, lastSeenMessageId } : null;
  const isDiscarded = card.kind === 'draft' && !reply;
  return isDismissed || isDiscarded || submissionId ? null : { ...card, reply };
}

/** The cards that still need a decision after the queued `actions`. */
export function getPendingCards(cards: ReviewCard[], actions: QueuedAction[]): PendingCard[] {
  return cards
    .filter(card => !actions.some(action => isDecidedBy(card, action)))
    .flatMap(card => applyThreadActions(card, actions) ?? []);
}
