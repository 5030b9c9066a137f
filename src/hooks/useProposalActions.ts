import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProposalReply, ProposalResponse } from '../api/generated';
import { useServices } from '../services/ServicesContext';
import { selectIsOffline } from '../store/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { actionRemoved } from '../store/queue/queueSlice';
import { selectQueuedActions } from '../store/queue/selectors';
import { enqueueAction, enqueueActionWithUndo, type UndoOptions } from '../store/queue/thunks';
import type { AppThunk } from '../store/store';
import { findLastProposalAction } from '../utils/proposalViews';
import { useProposalText } from './useProposalText';

interface AcceptOptions extends UndoOptions {
  /** Renames a new event. */
  title?: string;
  /** Sent after the calendar write, and not at all if that fails. */
  reply?: ProposalReply;
}

// The subject of an acceptance with a reply is the draft, so the queue would keep it.
function removeFailedAcceptance(proposalId: string): AppThunk {
  return (dispatch, getState) => {
    const action = findLastProposalAction(selectQueuedActions(getState()), proposalId);
    if (action?.status === 'failed') {
      dispatch(actionRemoved(action.id));
    }
  };
}

/** Queues the user's decisions about proposals and confirms each with a toast. */
export function useProposalActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { getTimeRange } = useProposalText();
  const isOffline = useAppSelector(selectIsOffline);

  return useMemo(() => {
    function acceptProposal(
      proposal: ProposalResponse,
      { title, reply, onUndone }: AcceptOptions = {},
    ): string {
      const { id: proposalId, threadId, type, origin } = proposal;
      const searchResult =
        origin === 'search' ? { ...proposal, title: title || proposal.title } : undefined;
      const message = isOffline
        ? t('day.proposal.queued')
        : t(`day.proposal.confirmations.${type}`, { time: getTimeRange(proposal) });
      haptics.playSuccess();
      dispatch(removeFailedAcceptance(proposalId));
      return dispatch(
        enqueueActionWithUndo(
          { type: 'acceptProposal', payload: { proposalId, threadId, title, reply, searchResult } },
          { message, icon: isOffline ? 'queued' : 'success', onUndone },
        ),
      );
    }

    function declineProposal(proposal: ProposalResponse, { onUndone }: UndoOptions = {}): string {
      const action = { type: 'declineProposal', payload: { proposalId: proposal.id } } as const;
      const toast = { message: t('day.proposal.declined'), icon: 'success', onUndone } as const;
      dispatch(removeFailedAcceptance(proposal.id));
      return dispatch(
        proposal.canAccept ? enqueueActionWithUndo(action, toast) : enqueueAction(action),
      );
    }

    return { acceptProposal, declineProposal };
  }, [dispatch, getTimeRange, haptics, isOffline, t]);
}
