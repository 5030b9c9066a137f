import { useState } from 'react';
import { getContentKey, getPrimaryAction, type PendingCard } from '../utils/reviewCards';

/** A `resolved` card was decided outside Review, such as in the editor or on another device. */
export type Outcome =
  'approved' | 'snoozed' | 'archived' | 'declined' | 'dismissed' | 'skipped' | 'resolved';
export type OutdatedReason = 'changed' | 'resolved';
export type ReviewDeckState = ReturnType<typeof useReviewDeck>;

interface Options {
  /** False while the cards may not yet reflect a queued action, such as an Undo. */
  isSettled: boolean;
  isFocused: boolean;
}

function getOutdatedReason(card: PendingCard, liveCard?: PendingCard): OutdatedReason | undefined {
  if (!liveCard) {
    return 'resolved';
  }
  return getContentKey(card) === getContentKey(liveCard) ? undefined : 'changed';
}

/**
 * One pass over the cards that were pending at its start. The card on screen is a snapshot, so a
 * live update never changes what the next tap approves.
 */
export function useReviewDeck(liveCards: PendingCard[], { isSettled, isFocused }: Options) {
  const [cardIds, setCardIds] = useState<string[]>([]);
  const [outcomes, setOutcomes] = useState<Record<string, Outcome | undefined>>({});
  const [snapshot, setSnapshot] = useState<PendingCard>();
  const [editedCardId, setEditedCardId] = useState<string>();

  const liveCardsById = new Map(liveCards.map(liveCard => [liveCard.id, liveCard]));
  const [nextCard] = cardIds.filter(id => !outcomes[id]).flatMap(id => liveCardsById.get(id) ?? []);
  // A card that was sent from the editor comes back when that send is undone.
  const isEditedCardRestored =
    nextCard && nextCard.id === editedCardId && snapshot?.id !== editedCardId;
  const card: PendingCard | undefined = isEditedCardRestored ? nextCard : (snapshot ?? nextCard);

  function startPass(): void {
    setCardIds([...liveCardsById.keys()]);
    setOutcomes({});
  }

  /** Returns the function that brings the card back. */
  function recordOutcome(decidedCard: PendingCard, outcome: Outcome): () => void {
    setOutcomes(previous => ({ ...previous, [decidedCard.id]: outcome }));
    setSnapshot(undefined);
    return () => {
      setOutcomes(previous => ({ ...previous, [decidedCard.id]: undefined }));
      setCardIds(ids => (ids.includes(decidedCard.id) ? ids : [decidedCard.id, ...ids]));
      setSnapshot(decidedCard);
      setEditedCardId(undefined);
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
    setEditedCardId(isFocused ? editedCardId : snapshot?.id);
  }

  return {
    card,
    outdatedReason: card && isSettled ? getOutdatedReason(card, liveCard) : undefined,
    position: card ? cardIds.indexOf(card.id) + 1 : cardIds.length,
    cardCount: cardIds.length,
    outcomes: cardIds.map(id => outcomes[id] ?? 'resolved'),
    refreshCard: () => setSnapshot(undefined),
    recordOutcome,
    startPass,
  };
}
