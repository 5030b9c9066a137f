import type { DraftResponse, ReviewCard } from '../api/generated';
import type { QueuedAction } from '../store/queue/types';
import { hasPlaceholder } from './placeholders';

export type PrimaryAction = 'approve' | 'completeReply' | 'writeNudge';

/** The card's draft, unless it has no text yet. */
export function getReply({ thread }: ReviewCard): DraftResponse | null {
  return thread?.draft?.body.trim() ? thread.draft : null;
}

export function getPrimaryAction(card: ReviewCard): PrimaryAction {
  const reply = getReply(card);
  if (reply) {
    return hasPlaceholder(reply.body) || reply.to.length === 0 ? 'completeReply' : 'approve';
  }
  return card.proposal ? 'approve' : 'writeNudge';
}

/** Changes exactly when an approval would answer, send or book something different. */
export function getContentKey(card: ReviewCard): string {
  const { id, thread, proposal } = card;
  const { body, to = [], cc = [] } = getReply(card) ?? {};
  const addresses = [...to, ...cc].map(({ address }) => address);
  return JSON.stringify([
    id,
    thread?.latestMessageId,
    thread?.draft?.id,
    body,
    addresses,
    proposal?.id,
    proposal?.newStart,
  ]);
}

function isDecidedBy({ thread, proposal, followUp }: ReviewCard, action: QueuedAction): boolean {
  switch (action.type) {
    case 'sendDraft':
    case 'archiveThread':
    case 'snoozeThread':
      return thread !== null && action.payload.lastSeenMessageId === thread.latestMessageId;
    case 'acceptProposal':
    case 'declineProposal':
      return action.payload.proposalId === proposal?.id;
    case 'setFollowUpStatus':
      return action.payload.itemId === followUp?.id && action.payload.status === 'done';
    default:
      return false;
  }
}

function applyDraftEdit(card: ReviewCard, action: QueuedAction): ReviewCard {
  const { thread } = card;
  if (!thread?.draft || action.subjectId !== thread.draft.id) {
    return card;
  }
  if (action.type === 'saveDraft') {
    const { body, to, cc } = action.payload;
    // An edit ends auto-send.
    return {
      ...card,
      thread: { ...thread, approvalMode: 'preview', draft: { ...thread.draft, body, to, cc } },
    };
  }
  return action.type === 'discardDraft' ? { ...card, thread: { ...thread, draft: null } } : card;
}

/** The cards that still need a decision after `actions`, with the user's latest edits. */
export function getPendingCards(cards: ReviewCard[], actions: QueuedAction[]): ReviewCard[] {
  return cards
    .filter(card => !actions.some(action => isDecidedBy(card, action)))
    .map(card => actions.reduce(applyDraftEdit, card))
    .filter(card => card.kind !== 'draft' || getReply(card));
}
