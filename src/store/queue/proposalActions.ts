import {
  api,
  type AcceptProposalResponse,
  type ProposalReply,
  type ProposalResponse,
} from '../../api/generated';
import { i18n } from '../../i18n';
import type { AppThunk } from '../store';
import { FAILURE_TOAST_DURATION_MS, showToast } from '../toastSlice';
import type { ActionHandlers } from './types';

export interface ProposalActionPayloads {
  acceptProposal: {
    proposalId: string;
    threadId: string | null;
    title?: string;
    reply?: ProposalReply;
    /** A slot from Find a time, which the server lists only after this action has arrived. */
    searchResult?: ProposalResponse;
  };
  undoAccept: { proposalId: string };
  declineProposal: { proposalId: string };
  restoreProposal: { proposalId: string };
}

/** The server answers 200 when the calendar has changed, so the queue sees no failure. */
function announceRefusal({ failureReason, nextProposal }: AcceptProposalResponse): AppThunk {
  return dispatch => {
    if (failureReason) {
      const message = nextProposal
        ? i18n.t('day.proposal.nextSlotOffered')
        : i18n.t(`day.proposal.failures.${failureReason}`);
      dispatch(showToast({ message, icon: 'error', durationMs: FAILURE_TOAST_DURATION_MS }));
    }
  };
}

export const proposalActionHandlers: ActionHandlers<ProposalActionPayloads> = {
  acceptProposal: {
    // Editing or discarding the reply then removes a failed acceptance.
    getSubjectId: ({ proposalId, reply }) => reply?.draftId ?? proposalId,
    sendRequest: (payload, metadata) => async dispatch => {
      const { proposalId, title, reply } = payload;
      const approvedAt = new Date(metadata.createdAt).toISOString();
      const request = { title, reply: reply && { ...reply, approvedAt } };
      const response = await dispatch(
        api.endpoints.acceptProposal.initiate(
          { 'Idempotency-Key': metadata.id, proposalId, request },
          { track: false },
        ),
      ).unwrap();
      dispatch(announceRefusal(response));
    },
    getFailureMessage: () => i18n.t('queue.failures.accept'),
    getUndoAction: ({ proposalId }) => ({ type: 'undoAccept', payload: { proposalId } }),
    isKeptOnFailure: true,
  },
  undoAccept: {
    getSubjectId: ({ proposalId }) => proposalId,
    sendRequest: payload => dispatch =>
      dispatch(api.endpoints.undoAccept.initiate(payload, { track: false })).unwrap(),
    getFailureMessage: () => i18n.t('queue.failures.undo'),
  },
  declineProposal: {
    getSubjectId: ({ proposalId }) => proposalId,
    sendRequest: payload => dispatch =>
      dispatch(api.endpoints.declineProposal.initiate(payload, { track: false })).unwrap(),
    getFailureMessage: () => i18n.t('day.proposal.declineFailed'),
    getUndoAction: payload => ({ type: 'restoreProposal', payload }),
    ignoredErrorCodes: ['proposal_not_found'],
  },
  restoreProposal: {
    getSubjectId: ({ proposalId }) => proposalId,
    sendRequest: payload => dispatch =>
      dispatch(api.endpoints.restoreProposal.initiate(payload, { track: false })).unwrap(),
    getFailureMessage: () => i18n.t('queue.failures.undo'),
  },
};
