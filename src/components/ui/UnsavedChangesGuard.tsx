import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import DiscardChangesDialog from './DiscardChangesDialog';

interface Props {
  hasUnsavedChanges: boolean;
}

/** Asks before the back button, the back gesture or Android Back leaves the screen. */
export default function UnsavedChangesGuard({ hasUnsavedChanges }: Props) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) {
    return null;
  }
  return (
    <DiscardChangesDialog
      onDiscard={() => navigation.dispatch(blockedAction)}
      onKeepEditing={() => setBlockedAction(null)}
    />
  );
}
