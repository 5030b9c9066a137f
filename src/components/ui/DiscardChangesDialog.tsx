import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog';
import type { OverlayOptions } from './Overlay';

interface Props extends OverlayOptions {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export default function DiscardChangesDialog({
  sharesParentModal,
  onDiscard,
  onKeepEditing,
}: Props) {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.discardChanges.keepEditing')}
      isDestructive
      sharesParentModal={sharesParentModal}
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
