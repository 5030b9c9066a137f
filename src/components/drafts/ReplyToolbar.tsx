import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { RegenerateDraftRequest, ThreadResponse } from '../../api/generated';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useMailActions } from '../../hooks/useMailActions';
import type { ReplyEditor } from '../../hooks/useReplyEditor';
import type { DraftContent } from '../../store/queue/draftActions';
import { spacing } from '../../theme';
import { hasPlaceholder } from '../../utils/placeholders';
import { getSendLabel } from '../../utils/threadText';
import { Button, ConfirmDialog, Row } from '../ui';
import DiscardReplyDialog from './DiscardReplyDialog';
import EditorAction from './EditorAction';
import RegenerateSheet from './RegenerateSheet';

interface Props {
  thread: ThreadResponse;
  editor: ReplyEditor;
  content: DraftContent;
  isEditing: boolean;
  onEditingChange: (isEditing: boolean) => void;
  onSent: () => void;
}

export default function ReplyToolbar({
  thread,
  editor,
  content,
  isEditing,
  onEditingChange,
  onSent,
}: Props) {
  const { t } = useTranslation();
  const { discardDraft } = useMailActions();
  const isNarrow = useIsNarrowWindow();
  const [overlay, setOverlay] = useState<'discard' | 'regenerate' | 'resend' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const { isGenerating, reply } = editor;
  const isBlank = content.body.trim() === '';

  function handleDiscard() {
    onEditingChange(false);
    if (isBlank || reply.status === 'proposed') {
      discardDraft(content);
    } else {
      setOverlay('discard');
    }
  }

  function handleRegenerate(request: RegenerateDraftRequest) {
    onEditingChange(false);
    editor.regenerateReply(content, request);
  }

  function handleConfirmedSend() {
    closeOverlay();
    editor.sendReply(content);
    onSent();
  }

  function handleSend() {
    if (hasPlaceholder(content.body)) {
      onEditingChange(true);
    } else if (reply.status === 'unknown') {
      setOverlay('resend');
    } else {
      handleConfirmedSend();
    }
  }

  return (
    <Container $justify="flex-end" $wrap>
      <Actions $isNarrow={isNarrow}>
        <EditorAction
          icon={Trash}
          label={t('common.discard')}
          isDisabled={isGenerating}
          onPress={handleDiscard}
        />
        <EditorAction
          icon={RefreshCw}
          label={t('thread.editor.regenerate')}
          isDisabled={isGenerating || isBlank || reply.status === 'unknown'}
          onPress={() => setOverlay('regenerate')}
        />
        <EditorAction
          icon={isEditing ? Check : Pencil}
          label={t(isEditing ? 'common.done' : 'common.edit')}
          isDisabled={isGenerating}
          onPress={() => onEditingChange(!isEditing)}
        />
      </Actions>
      <Button
        icon={thread.proposal ? undefined : ArrowUp}
        label={getSendLabel(thread, reply.status)}
        isDisabled={isGenerating || isBlank || (isEditing && hasPlaceholder(content.body))}
        onPress={handleSend}
      />
      {overlay === 'discard' && <DiscardReplyDialog content={content} onClose={closeOverlay} />}
      {overlay === 'regenerate' && (
        <RegenerateSheet
          // Sending would still accept the proposal, which has its own Decline button.
          presets={thread.proposal ? ['shorter', 'friendlier'] : undefined}
          initialInstruction={editor.failedInstruction}
          onRegenerate={handleRegenerate}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'resend' && (
        <ConfirmDialog
          title={t('thread.resend.title')}
          message={t('thread.resend.message')}
          confirmLabel={t('inbox.actions.sendAnyway')}
          onConfirm={handleConfirmedSend}
          onCancel={closeOverlay}
        />
      )}
    </Container>
  );
}

const Container = styled(Row)`
  padding: 0 ${spacing.md}px 10px;
`;

const Actions = styled(Row)<{ $isNarrow: boolean }>`
  flex-grow: 1;
  gap: ${({ $isNarrow }) => ($isNarrow ? 0 : spacing.md)}px;
  margin-left: ${({ $isNarrow }) => ($isNarrow ? -spacing.sm : 0)}px;
`;
