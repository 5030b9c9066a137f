import { useTranslation } from 'react-i18next';
import { useSignOutMutation } from '../../api/generated';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectQueuedActions } from '../../store/queue/selectors';
import { endSession } from '../../store/sessionThunks';
import { AsyncConfirmDialog } from '../ui';

interface Props {
  onClose: () => void;
}

export default function SignOutDialog({ onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [revokeSession] = useSignOutMutation();
  const queuedActions = useAppSelector(selectQueuedActions);
  const unsentCount = queuedActions.filter(action => action.status !== 'completed').length;

  async function handleConfirm() {
    // A failed request is not unwrapped, so signing out also works offline.
    await revokeSession();
    await dispatch(endSession('signedOut'));
  }

  return (
    <AsyncConfirmDialog
      title={t('settings.signOut.confirmTitle')}
      message={
        unsentCount > 0
          ? t('settings.signOut.unsent', { count: unsentCount })
          : t('settings.signOut.message')
      }
      confirmLabel={t(unsentCount > 0 ? 'settings.signOut.discard' : 'settings.signOut.title')}
      isDestructive={unsentCount > 0}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
