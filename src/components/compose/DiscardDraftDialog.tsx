import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../ui';

interface Props {
  onDiscard: () => void;
  onCancel: () => void;
}

export default function DiscardDraftDialog({ onDiscard, onCancel }: Props) {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      title={t('compose.discard.title')}
      message={t('compose.discard.message')}
      confirmLabel={t('common.discard')}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
