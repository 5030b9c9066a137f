import { useTranslation } from 'react-i18next';
import { useInviteTeamMemberMutation } from '../api/generated';
import { useToast } from './useToast';

/** Inviting an address again resends its invitation. */
export function useSendInvitation(): (email: string) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [inviteMember] = useInviteTeamMemberMutation();

  return async email => {
    await inviteMember({ inviteRequest: { email } }).unwrap();
    showToast({ message: t('team.invite.sent', { email }), icon: 'send' });
  };
}
