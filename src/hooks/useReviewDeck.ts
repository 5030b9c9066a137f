import { useState } from 'react';
import type { ReviewCard } from '../api/generated';
import { getContentKey, getPrimaryAction } from '../utils/reviewCards';

export type Outcome = 'approved' | 'snoozed' | 'archived' | 'declined' | 'dismissed' | 'skipped';
export type OutdatedReason = 'changed' | 'resolved';
export type ReviewDeckState = ReturnType<typeof useReviewDeck>;

interface Options {
  /** False while the cards may not yet reflect a queued action, such as an Undo. */
  isSettled: boolean;
  isFocused: boolean;
}

function getOutdatedReason(card: ReviewCard, liveCard?: ReviewCard): OutdatedReason | undefined {
  if (!liveCard) {
    return 'resolved';
  }
  return getContentKey(card) === getContentKey(liveCard) ? undefined : 'changed';
}

/**
 * One pass over the cards that were pending at its start. The card on screen is a snapshot, so a
 * live update never changes what the next tap approves.
 */
export function useReviewDeck(liveCards: ReviewCard[], { isSettled, isFocused }: Options) {
  const [cardIds, setCardIds] = useState<string[]>([]);
  const [outcomes, setOutcomes] = useState<Record<string, Outcome | undefined>>({});
  const [snapshot, setSnapshot] = useState<ReviewCard>();

  const liveCardsById = new Map(liveCards.map(liveCard => [liveCard.id, liveCard]));
  const [nextCard] = cardIds.filter(id => !outcomes[id]).flatMap(id => liveCardsById.get(id) ?? []);
  const card: ReviewCard | undefined = snapshot ?? nextCard;

  function startPass(): void {
    setCardIds([...liveCardsById.keys()]);
    setOutcomes({});
  }

  /** Returns the function that brings the card back. */
  function recordOutcome(decidedCard: ReviewCard, outcome: Outcome): () => void {
    setOutcomes(previous => ({ ...previous, [decidedCard.id]: outcome }));
    setSnapshot(undefined);
    return () => {
      setOutcomes(previous => ({ ...previous, [decidedCard.id]: undefined }));
      setCardIds(ids => (ids.includes(decidedCard.id) ? ids : [decidedCard.id, ...ids]));
      setSnapshot(decidedCard);
    };
  }

  if (cardIds.length === 0 && liveCards.length > 0) {
    startPass();
  }

  // The user expects the changes that they make in the editor, and the nudge that they ask for.
  const liveCard = card && liveCardsById.get(card.id);
  const isAwaitingNudge = card && getPrimaryAction(card) === 'writeNudge';
  const focusedSnapshot = isAwaitingNudge ? (liveCard ?? card) : card;
  const expectedSnapshot = isFocused ? focusedSnapshot : undefined;
  if (snapshot !== expectedSnapshot) {
    setSnapshot(expectedSnapshot);
  }

  return {
    card,
    outdatedReason: card && isSettled ? getOutdatedReason(card, liveCard) : undefined,
    position: card ? cardIds.indexOf(card.id) + 1 : cardIds.length,
    cardCount: cardIds.length,
    outcomes: cardIds.flatMap(id => outcomes[id] ?? []),
    refreshCard: () => setSnapshot(undefined),
    recordOutcome,
    startPass,
  };
}
