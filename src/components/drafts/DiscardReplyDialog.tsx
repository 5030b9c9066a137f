import { useTranslation } from 'react-i18next';
import { useMailActions } from '../../hooks/useMailActions';
import type { DraftContent } from '../../store/queue/draftActions';
import { ConfirmDialog } from '../ui';

interface Props {
  content: DraftContent;
  onClose: () => void;
}

export default function DiscardReplyDialog({ content, onClose }: Props) {
  const { t } = useTranslation();
  const { discardDraft } = useMailActions();

  function handleConfirm() {
    onClose();
    discardDraft(content);
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t('thread.discard.title')}
      message={t('thread.discard.message')}
      confirmLabel={t('thread.discard.confirm')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
