import { useTranslation } from 'react-i18next';
import type { FollowUpResponse, ProposalResponse, ThreadRow } from '../api/generated';
import { useAppDispatch } from '../store/hooks';
import { enqueueActionWithUndo } from '../store/queue/thunks';
import { type PendingCard } from '../utils/reviewCards';
import { useApproveThread } from './useApproveThread';
import { useMailActions } from './useMailActions';
import { useProposalActions } from './useProposalActions';
import type { Outcome, ReviewDeckState } from './useReviewDeck';

/** Each decision queues its action and advances the deck. Its Undo brings `card` back. */
export function useReviewDecisions(card: PendingCard, onDecide: ReviewDeckState['recordOutcome']) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const approveThread = useApproveThread();
  const { archiveThread, snoozeThread } = useMailActions();
  const { acceptProposal, declineProposal } = useProposalActions();

  function advanceDeck(outcome: Outcome) {
    return { onUndone: onDecide(card, outcome) };
  }

  function approveCard(): void {
    if (card.thread && card.reply) {
      approveThread(card.thread, card.reply, advanceDeck('approved'));
    } else if (card.proposal) {
      acceptProposal(card.proposal, advanceDeck('approved'));
    }
  }

  function dismissFollowUp({ id }: FollowUpResponse): void {
    dispatch(
      enqueueActionWithUndo(
        { type: 'setFollowUpStatus', payload: { itemId: id, status: 'done' } },
        { message: t('review.followUp.dismissed'), icon: 'success', ...advanceDeck('dismissed') },
      ),
    );
  }

  return {
    approveCard,
    dismissFollowUp,
    archiveThread: (thread: ThreadRow) => archiveThread(thread, advanceDeck('archived')),
    snoozeThread: (thread: ThreadRow, until: string) =>
      snoozeThread(thread, until, advanceDeck('snoozed')),
    declineProposal: (proposal: ProposalResponse) =>
      declineProposal(proposal, advanceDeck('declined')),
  };
}
