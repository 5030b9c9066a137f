import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRevokeTeamInvitationMutation, type SentInvitationResponse } from '../../api/generated';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useSendInvitation } from '../../hooks/useSendInvitation';
import { useToast } from '../../hooks/useToast';
import { ActionMenu, Chip, ListRow } from '../ui';

interface Props {
  invitation: SentInvitationResponse;
}

export default function SentInvitationRow({ invitation: { id, email, invitedAt } }: Props) {
  const { t } = useTranslation();
  const { getDayOffset, formatDayMonth } = useDateFormat();
  const { showToast, showError } = useToast();
  const sendInvitation = useSendInvitation();
  const [revokeInvitation] = useRevokeTeamInvitationMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function describeAge(): string {
    switch (getDayOffset(invitedAt)) {
      case 0:
        return t('team.invite.invitedToday');
      case -1:
        return t('team.invite.invitedYesterday');
      default:
        return t('team.invite.invitedOn', { date: formatDayMonth(invitedAt) });
    }
  }

  function handleRevoke() {
    revokeInvitation({ invitationId: id })
      .unwrap()
      .then(() => showToast({ message: t('team.invite.revoked') }), showError);
  }

  return (
    <>
      <ListRow
        icon={Mail}
        tone="neutral"
        title={email}
        detail={describeAge()}
        indicator={<Chip label={t('team.invite.pending')} tone="warning" />}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionMenu
          title={email}
          actions={[
            {
              icon: Send,
              label: t('team.invite.resend'),
              onPress: () => sendInvitation(email).catch(showError),
            },
            {
              icon: MailX,
              label: t('team.invite.revoke'),
              isDestructive: true,
              onPress: handleRevoke,
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
