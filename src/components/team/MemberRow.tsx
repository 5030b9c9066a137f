import Crown from 'lucide-react-native/icons/crown';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Shield from 'lucide-react-native/icons/shield';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useChangeTeamMemberRoleMutation,
  useRemoveTeamMemberMutation,
  useTransferTeamOwnershipMutation,
  type Role,
  type TeamMemberResponse,
} from '../../api/generated';
import { useToast } from '../../hooks/useToast';
import {
  ActionMenu,
  AsyncConfirmDialog,
  Avatar,
  Chip,
  IconButton,
  ListRow,
  type MenuAction,
} from '../ui';

interface Props {
  member: TeamMemberResponse;
  viewerRole: Role;
}

export default function MemberRow({ member, viewerRole }: Props) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const [changeRole] = useChangeTeamMemberRoleMutation();
  const [transferOwnership] = useTransferTeamOwnershipMutation();
  const [removeMember] = useRemoveTeamMemberMutation();
  const [overlay, setOverlay] = useState<'menu' | 'transfer' | 'remove' | null>(null);
  const { id: memberId, role } = member;
  const name = member.name || member.email;
  const isAdmin = role === 'admin';
  const isManageable = role === 'member' || (isAdmin && viewerRole === 'owner');

  function closeOverlay() {
    setOverlay(null);
  }

  function toggleAdminRole() {
    changeRole({ memberId, updateMemberRequest: { role: isAdmin ? 'member' : 'admin' } })
      .unwrap()
      .catch(showError);
  }

  const ownerActions: MenuAction[] = [
    {
      icon: isAdmin ? ShieldOff : Shield,
      label: t(isAdmin ? 'team.members.makeMember' : 'team.members.makeAdmin'),
      onPress: toggleAdminRole,
    },
    { icon: Crown, label: t('team.members.makeOwner'), onPress: () => setOverlay('transfer') },
  ];
  const removeAction: MenuAction = {
    icon: UserMinus,
    label: t('team.members.remove'),
    isDestructive: true,
    onPress: () => setOverlay('remove'),
  };

  return (
    <>
      <ListRow
        title={name}
        detail={member.name ? member.email : undefined}
        leading={<Avatar name={name} size={36} />}
        trailing={
          <>
            {role === 'owner' && <Chip label={t('team.roles.owner')} tone="primary" />}
            {isAdmin && <Chip label={t('team.roles.admin')} tone="info" />}
            {isManageable && (
              <IconButton
                icon={Ellipsis}
                variant="plain"
                label={t('team.members.options', { name })}
                onPress={() => setOverlay('menu')}
              />
            )}
          </>
        }
      />
      {overlay === 'menu' && (
        <ActionMenu
          title={name}
          actions={viewerRole === 'owner' ? [...ownerActions, removeAction] : [removeAction]}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'transfer' && (
        <AsyncConfirmDialog
          title={t('team.members.transferTitle', { name })}
          message={t('team.members.transferMessage')}
          confirmLabel={t('team.members.makeOwner')}
          onConfirm={() => transferOwnership({ memberId }).unwrap()}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'remove' && (
        <AsyncConfirmDialog
          title={t('team.members.removeTitle', { name })}
          message={t('team.members.removeMessage')}
          confirmLabel={t('team.members.remove')}
          isDestructive
          onConfirm={() => removeMember({ memberId }).unwrap()}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
