import { useTranslation } from 'react-i18next';
import { useDeleteAccountMutation } from '../../api/generated';
import { useToast } from '../../hooks/useToast';
import { useCurrentUser } from '../../store/currentUser';
import { useAppDispatch } from '../../store/hooks';
import { endSession } from '../../store/sessionThunks';
import { AsyncConfirmDialog, ConfirmDialog } from '../ui';

interface Props {
  onOpenTeam: () => void;
  onClose: () => void;
}

export default function DeleteAccountDialog({ onOpenTeam, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { role } = useCurrentUser();
  const { showToast } = useToast();
  const [deleteAccount] = useDeleteAccountMutation();

  function handleOpenTeam() {
    onClose();
    onOpenTeam();
  }

  async function handleDelete() {
    await deleteAccount().unwrap();
    await dispatch(endSession('signedOut'));
    showToast({ message: t('settings.deleteAccount.deleted') });
  }

  if (role === 'owner') {
    return (
      <ConfirmDialog
        title={t('settings.deleteAccount.ownerTitle')}
        message={t('settings.deleteAccount.ownerMessage')}
        confirmLabel={t('settings.deleteAccount.openTeam')}
        onConfirm={handleOpenTeam}
        onCancel={onClose}
      />
    );
  }
  return (
    <AsyncConfirmDialog
      title={t('settings.deleteAccount.confirmTitle')}
      message={t('settings.deleteAccount.message')}
      confirmLabel={t('settings.deleteAccount.confirm')}
      isDestructive
      onConfirm={handleDelete}
      onClose={onClose}
    />
  );
}
