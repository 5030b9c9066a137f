import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../store/hooks';
import type { DraftContent } from '../store/queue/draftActions';
import {
  enqueueAction,
  removeFailedDraftActions,
  retryAction,
  undoAction,
} from '../store/queue/thunks';
import { requiresSendAnyway } from '../utils/draftStatus';
import type { SavedDraft } from '../utils/savedDrafts';
import { useMailActions } from './useMailActions';
import { useToast } from './useToast';

/** Queues the actions on a new message or a forward. */
export function useSavedDraftActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const mailActions = useMailActions();

  function saveDraft(content: DraftContent): void {
    dispatch(enqueueAction({ type: 'saveDraft', payload: content }));
  }

  function sendDraft(
    content: DraftContent,
    savedDraft?: SavedDraft,
    onUndone?: (draftId: string) => void,
  ): void {
    const sentContent = { ...content, draftId: savedDraft?.replacementId ?? content.draftId };
    const sendAnyway = requiresSendAnyway(savedDraft?.sendStatus);
    // The undone action may have held the only copy of the text.
    const handleUndone = () => {
      saveDraft(sentContent);
      onUndone?.(sentContent.draftId);
    };
    mailActions.sendDraft({ ...sentContent, sendAnyway }, { onUndone: handleUndone });
    dispatch(removeFailedDraftActions(content));
  }

  function retrySend(draft: SavedDraft): void {
    if (draft.sendActionId && !draft.replacementId) {
      dispatch(retryAction(draft.sendActionId));
    } else {
      sendDraft(draft.content, draft);
    }
  }

  function cancelSend(content: DraftContent, sendActionId: string): void {
    dispatch(undoAction(sendActionId));
    saveDraft(content);
  }

  function discardDraft(content: DraftContent): void {
    mailActions.discardDraft(content);
    showToast({ message: t('compose.discard.done') });
  }

  return { saveDraft, sendDraft, retrySend, cancelSend, discardDraft };
}
