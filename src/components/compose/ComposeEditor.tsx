import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MessageResponse } from '../../api/generated';
import { useComposeEditor } from '../../hooks/useComposeEditor';
import { useSavedDraftActions } from '../../hooks/useSavedDraftActions';
import { useToast } from '../../hooks/useToast';
import type { DraftContent } from '../../store/queue/draftActions';
import type { SavedDraft } from '../../utils/savedDrafts';
import { Banner, OfflineBanner, Screen, StackHeader, TextButton, UnsavedChangesGuard } from '../ui';
import BodyField from './BodyField';
import ComposeToolbar from './ComposeToolbar';
import ForwardedMessage from './ForwardedMessage';
import HeaderFields from './HeaderFields';

interface Props {
  initialContent: DraftContent;
  savedDraft?: SavedDraft;
  original?: MessageResponse;
  /** The sender of a forward, which the user cannot change. */
  fixedFromAddress?: string;
  onClose: () => void;
  onOpenDrafts: () => void;
  onReopen: (draftId: string) => void;
}

export default function ComposeEditor({
  initialContent,
  savedDraft,
  original,
  fixedFromAddress,
  onClose,
  onOpenDrafts,
  onReopen,
}: Props) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { sendDraft, discardDraft } = useSavedDraftActions();
  const isForward = (initialContent.origin ?? savedDraft?.serverDraft)?.kind === 'forward';
  const editor = useComposeEditor(initialContent, isForward);
  const hasUnsavedRecipient = Boolean(editor.toInput.text.trim() || editor.ccInput.text.trim());

  // Closing in an effect lets `UnsavedChangesGuard` release the screen first.
  const [isFinished, setIsFinished] = useState(false);
  const closeScreen = useEffectEvent(onClose);
  useEffect(() => {
    if (isFinished) {
      closeScreen();
    }
  }, [isFinished]);

  function handleSend(content: DraftContent): void {
    sendDraft(content, savedDraft, onReopen);
    setIsFinished(true);
  }

  function handleDiscard(): void {
    if (savedDraft) {
      discardDraft(editor.content);
    }
    setIsFinished(true);
  }

  function handleClose(): void {
    if (savedDraft && editor.content !== initialContent && !hasUnsavedRecipient) {
      showToast({ message: t('compose.saved') });
    }
    onClose();
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t(isForward ? 'compose.titles.forward' : 'compose.titles.new')}
          onClose={handleClose}
          actions={
            <TextButton
              label={t('compose.drafts.title')}
              variant="body"
              color="labelSecondary"
              onPress={onOpenDrafts}
            />
          }
        />
      }
      footer={
        <ComposeToolbar
          editor={editor}
          savedDraft={savedDraft}
          isDisabled={isFinished || editor.isWriting}
          onSend={handleSend}
          onDiscard={handleDiscard}
        />
      }
    >
      <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedRecipient && !isFinished} />
      <OfflineBanner message={t('compose.offline')} />
      {savedDraft?.sendStatus && savedDraft.unsentReason ? (
        <Banner
          message={`${t(`compose.drafts.statuses.${savedDraft.sendStatus}`)}. ${savedDraft.unsentReason}`}
        />
      ) : null}
      <HeaderFields editor={editor} fixedFromAddress={fixedFromAddress} />
      <BodyField editor={editor} isForward={isForward} />
      {isForward && <ForwardedMessage original={original} serverDraft={savedDraft?.serverDraft} />}
    </Screen>
  );
}
