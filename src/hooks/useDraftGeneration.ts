import { useState } from 'react';
import { isApiError } from '../api/errors';
import {
  api,
  useGenerateReplyMutation,
  useRegenerateDraftMutation,
  type DraftResponse,
  type RegenerateDraftRequest,
} from '../api/generated';
import { useAppDispatch } from '../store/hooks';
import { flushDraft } from '../store/queue/flushDraft';
import { actionRemoved } from '../store/queue/queueSlice';
import { selectQueuedActions } from '../store/queue/selectors';
import type { AppThunk } from '../store/store';
import { useToast } from './useToast';
import { useUpgrade } from './useUpgrade';

/** Shows `draft` without waiting for a refetch. It replaces the edits that the server has saved. */
function showGeneratedDraft(threadId: string, draft: DraftResponse): AppThunk {
  return (dispatch, getState) => {
    dispatch(api.util.updateQueryData('getThread', { threadId }, thread => ({ ...thread, draft })));
    selectQueuedActions(getState())
      .filter(({ subjectId, status }) => subjectId === draft.id && status === 'completed')
      .forEach(({ id }) => dispatch(actionRemoved(id)));
  };
}

export function useDraftGeneration(threadId: string) {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const { retryAfterUpgrade } = useUpgrade();
  const [requestReply, { error: replyError }] = useGenerateReplyMutation();
  const [requestRegeneration] = useRegenerateDraftMutation();
  const [isGenerating, setIsGenerating] = useState(false);

  /** Waits for the queued changes to `draftId`. Resolves to whether a draft was written. */
  async function runGeneration(
    draftId: string,
    requestDraft: () => Promise<DraftResponse>,
  ): Promise<boolean> {
    setIsGenerating(true);
    try {
      await dispatch(flushDraft(draftId));
      dispatch(showGeneratedDraft(threadId, await retryAfterUpgrade(requestDraft)));
      return true;
    } catch (error) {
      showError(error);
      return false;
    } finally {
      setIsGenerating(false);
    }
  }

  return {
    isGenerating,
    isUnavailable: isApiError(replyError) && replyError.code === 'draft_unavailable',
    generateDraft: (previousDraftId: string) =>
      runGeneration(previousDraftId, () =>
        requestReply({ threadId, generateReplyRequest: {} }).unwrap(),
      ),
    regenerateDraft: (draftId: string, regenerateDraftRequest: RegenerateDraftRequest) =>
      runGeneration(draftId, () =>
        requestRegeneration({ draftId, regenerateDraftRequest }).unwrap(),
      ),
  };
}
