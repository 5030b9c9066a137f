import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_INSTRUCTION_LENGTH } from '../../constants/drafts';
import type { ComposeEditorState } from '../../hooks/useComposeEditor';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { DraftContent } from '../../store/queue/draftActions';
import type { SavedDraft } from '../../utils/savedDrafts';
import { buildTextSchema } from '../../utils/textSchema';
import { Button, ConfirmDialog, IconButton, Row, TextFormSheet } from '../ui';
import DiscardDraftDialog from './DiscardDraftDialog';

const instructionSchema = buildTextSchema({ maxLength: MAX_INSTRUCTION_LENGTH });

interface Props {
  editor: ComposeEditorState;
  savedDraft?: SavedDraft;
  isDisabled: boolean;
  onSend: (content: DraftContent) => void;
  onDiscard: () => void;
}

export default function ComposeToolbar({
  editor,
  savedDraft,
  isDisabled,
  onSend,
  onDiscard,
}: Props) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const [overlay, setOverlay] = useState<'assistant' | 'discard' | 'resend' | null>(null);
  const [isValidating, setIsValidating] = useState(false);
  const closeOverlay = () => setOverlay(null);
  const isOverride = savedDraft?.sendStatus === 'held' || Boolean(savedDraft?.replacementId);

  async function handleSend(): Promise<void> {
    closeOverlay();
    setIsValidating(true);
    const content = await editor.validateContent();
    setIsValidating(false);
    if (content) {
      onSend(content);
    }
  }

  function handleDiscard(): void {
    closeOverlay();
    onDiscard();
  }

  return (
    <Row $gap="sm" $wrap>
      <IconButton
        icon={Trash}
        label={t('common.discard')}
        isDisabled={isDisabled}
        onPress={savedDraft ? () => setOverlay('discard') : handleDiscard}
      />
      <Button
        icon={isNarrow ? undefined : Sparkles}
        label={t('compose.assistant.title')}
        variant="card"
        isDisabled={isDisabled}
        onPress={() => setOverlay('assistant')}
      />
      <Button
        icon={isNarrow ? undefined : ArrowUp}
        label={t(isOverride ? 'compose.sendAnyway' : 'compose.send')}
        fillsRow
        isBusy={isValidating}
        isDisabled={isDisabled}
        onPress={savedDraft?.sendStatus === 'unknown' ? () => setOverlay('resend') : handleSend}
      />
      {overlay === 'assistant' && (
        <TextFormSheet
          title={t('compose.assistant.title')}
          label={t('compose.assistant.label')}
          placeholder={t('compose.assistant.example')}
          submitLabel={t('compose.assistant.submit')}
          enterKeyHint="go"
          schema={instructionSchema}
          onSubmit={editor.generateBody}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'discard' && (
        <DiscardDraftDialog onDiscard={handleDiscard} onCancel={closeOverlay} />
      )}
      {overlay === 'resend' && (
        <ConfirmDialog
          title={t('compose.resend.title')}
          message={t('compose.resend.message')}
          confirmLabel={t('compose.sendAnyway')}
          onConfirm={handleSend}
          onCancel={closeOverlay}
        />
      )}
    </Row>
  );
}
