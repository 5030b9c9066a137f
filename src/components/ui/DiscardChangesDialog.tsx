import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog';

interface Props {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export default function DiscardChangesDialog({ onDiscard, onKeepEditing }: Props) {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.discardChanges.keepEditing')}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
