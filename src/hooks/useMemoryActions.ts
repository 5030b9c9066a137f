import { useTranslation } from 'react-i18next';
import { useUpdateMemoryItemMutation } from '../api/memory';
import { useToast } from './useToast';

export function useMemoryActions() {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const [updateMemoryItem] = useUpdateMemoryItemMutation();

  function saveStatus(itemId: string, isDone: boolean): void {
    updateMemoryItem({ itemId, updateMemoryItemRequest: { status: isDone ? 'done' : 'open' } })
      .unwrap()
      .catch(showError);
  }

  function setItemDone(itemId: string, isDone: boolean): void {
    saveStatus(itemId, isDone);
    showToast({
      message: t(isDone ? 'memory.markedDone' : 'memory.reopened'),
      action: { label: t('common.undo'), onPress: () => saveStatus(itemId, !isDone) },
    });
  }

  return { setItemDone };
}
