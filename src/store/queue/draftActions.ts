import { api, type Participant, type SaveDraftRequest } from '../../api/generated';
import { i18n } from '../../i18n';
import { showToast } from '../toastSlice';
import type { ActionHandlers } from './types';

const AUTOSAVE_DEBOUNCE_MS = 1_000;

export interface DraftContent extends SaveDraftRequest {
  draftId: string;
  /** Null for a new message or a forward. */
  threadId: string | null;
  to: Participant[];
  cc: Participant[];
}

export interface DraftApproval extends DraftContent {
  lastSeenMessageId?: string;
  sendAnyway?: boolean;
}

type DraftReference = Pick<DraftContent, 'draftId' | 'threadId'>;

export interface DraftActionPayloads {
  saveDraft: DraftContent;
  sendDraft: DraftApproval;
  undoSend: DraftReference;
  discardDraft: DraftReference;
}

function buildSaveRequest({ body, to, cc, subject, origin }: DraftContent): SaveDraftRequest {
  return { body, to, cc, subject, origin };
}

export const draftActionHandlers: ActionHandlers<DraftActionPayloads> = {
  saveDraft: {
    getSubjectId: ({ draftId }) => draftId,
    sendRequest: payload => dispatch =>
      dispatch(
        api.endpoints.saveDraft.initiate(
          { draftId: payload.draftId, saveDraftRequest: buildSaveRequest(payload) },
          { track: false },
        ),
      ).unwrap(),
    getFailureMessage: () => i18n.t('queue.failures.save'),
    isKeptOnFailure: true,
    debounceMs: AUTOSAVE_DEBOUNCE_MS,
  },
  sendDraft: {
    getSubjectId: ({ draftId }) => draftId,
    sendRequest: (payload, metadata) => dispatch => {
      const approveDraftRequest = {
        ...buildSaveRequest(payload),
        lastSeenMessageId: payload.lastSeenMessageId,
        sendAnyway: payload.sendAnyway,
        approvedAt: new Date(metadata.createdAt).toISOString(),
      };
      return dispatch(
        api.endpoints.approveDraft.initiate(
          { 'Idempotency-Key': metadata.id, draftId: payload.draftId, approveDraftRequest },
          { track: false },
        ),
      ).unwrap();
    },
    getFailureMessage: () => i18n.t('queue.failures.send'),
    getUndoAction: ({ draftId, threadId }) => ({
      type: 'undoSend',
      payload: { draftId, threadId },
    }),
    isKeptOnFailure: true,
  },
  undoSend: {
    getSubjectId: ({ draftId }) => draftId,
    sendRequest: payload => async dispatch => {
      await dispatch(
        api.endpoints.undoSend.initiate({ draftId: payload.draftId }, { track: false }),
      ).unwrap();
      dispatch(showToast({ message: i18n.t('queue.sendUndone') }));
    },
    getFailureMessage: () => i18n.t('queue.failures.undo'),
    ignoredErrorCodes: ['draft_not_found'],
  },
  discardDraft: {
    getSubjectId: ({ draftId }) => draftId,
    sendRequest: payload => dispatch =>
      dispatch(
        api.endpoints.discardDraft.initiate({ draftId: payload.draftId }, { track: false }),
      ).unwrap(),
    getFailureMessage: () => i18n.t('queue.failures.discard'),
    ignoredErrorCodes: ['draft_not_found'],
  },
};
