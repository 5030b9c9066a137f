import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../store/hooks';
import type { DraftContent } from '../store/queue/draftActions';
import { enqueueAction, retryAction, undoAction } from '../store/queue/thunks';
import { requiresSendAnyway } from '../utils/draftStatus';
import type { SavedDraft, SendStatus } from '../utils/savedDrafts';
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

  function sendDraft(content: DraftContent, sendStatus?: SendStatus, onUndone?: () => void): void {
    const sendAnyway = requiresSendAnyway(sendStatus);
    // The undone action may have held the only copy of the text.
    const handleUndone = () => {
      saveDraft(content);
      onUndone?.();
    };
    mailActions.sendDraft({ ...content, sendAnyway }, { onUndone: handleUndone });
  }

  function retrySend({ content, sendStatus, sendActionId }: SavedDraft): void {
    if (sendActionId) {
      dispatch(retryAction(sendActionId));
    } else {
      sendDraft(content, sendStatus);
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
