import { useTranslation } from 'react-i18next';
import { useDeleteMemoryItemMutation, type MemoryItemResponse } from '../../api/generated';
import { AsyncConfirmDialog } from '../ui';

interface Props {
  item: MemoryItemResponse;
  onClose: () => void;
}

export default function DeleteMemoryItemDialog({ item, onClose }: Props) {
  const { t } = useTranslation();
  const [deleteMemoryItem] = useDeleteMemoryItemMutation();

  return (
    <AsyncConfirmDialog
      title={t('memory.item.deleteTitle')}
      message={t('memory.item.deleteMessage', { content: item.content })}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={() => deleteMemoryItem({ itemId: item.id }).unwrap()}
      onClose={onClose}
    />
  );
}
