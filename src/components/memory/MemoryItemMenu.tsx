import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemoryItemResponse } from '../../api/generated';
import { ActionMenu, type MenuAction } from '../ui';
import DeleteMemoryItemDialog from './DeleteMemoryItemDialog';
import EditMemoryItemSheet from './EditMemoryItemSheet';

interface Props {
  item: MemoryItemResponse;
  /** Omitted where the item's source is already on screen. */
  onOpenThread?: (threadId: string) => void;
  /** Renders the control that opens the menu. */
  children: (openMenu: () => void) => ReactNode;
}

export default function MemoryItemMenu({ item, onOpenThread, children }: Props) {
  const { t } = useTranslation();
  const [overlay, setOverlay] = useState<'menu' | 'edit' | 'delete' | null>(null);
  const handleClose = () => setOverlay(null);

  const actions: MenuAction[] = [
    { icon: Pencil, label: t('common.edit'), onPress: () => setOverlay('edit') },
    {
      icon: Trash,
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => setOverlay('delete'),
    },
  ];
  if (onOpenThread) {
    actions.unshift({
      icon: Mail,
      label: t('memory.item.openSource'),
      onPress: () => onOpenThread(item.threadId),
    });
  }

  return (
    <>
      {children(() => setOverlay('menu'))}
      {overlay === 'menu' && (
        <ActionMenu title={item.content} actions={actions} onClose={handleClose} />
      )}
      {overlay === 'edit' && <EditMemoryItemSheet item={item} onClose={handleClose} />}
      {overlay === 'delete' && <DeleteMemoryItemDialog item={item} onClose={handleClose} />}
    </>
  );
}
