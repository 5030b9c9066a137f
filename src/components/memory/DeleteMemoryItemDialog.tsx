import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import { useDeleteMemoryItemMutation, type MemoryItemResponse } from '../../api/generated';
import { ConfirmDialog } from '../ui';

interface Props {
  item: MemoryItemResponse;
  onClose: () => void;
}

export default function DeleteMemoryItemDialog({ item, onClose }: Props) {
  const { t } = useTranslation();
  const [deleteMemoryItem, { isLoading, error }] = useDeleteMemoryItemMutation();

  async function handleConfirm() {
    const result = await deleteMemoryItem({ itemId: item.id });
    if (!result.error) {
      onClose();
    }
  }

  return (
    <ConfirmDialog
      title={t('memory.item.deleteTitle')}
      message={t('memory.item.deleteMessage', { content: item.content })}
      confirmLabel={t('common.delete')}
      isDestructive
      isBusy={isLoading}
      error={error && getErrorMessage(error)}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
