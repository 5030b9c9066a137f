import { useTranslation } from 'react-i18next';
import { useGetTeamMembershipQuery } from '../api/generated';
import InviteButton from '../components/team/InviteButton';
import NoTeam from '../components/team/NoTeam';
import ReceivedInvitation from '../components/team/ReceivedInvitation';
import TeamAdminView from '../components/team/TeamAdminView';
import TeamMemberView from '../components/team/TeamMemberView';
import { QueryView, Screen, StackHeader } from '../components/ui';

interface Props {
  onOpenPaywall: () => void;
  onBack: () => void;
}

export default function TeamScreen({ onOpenPaywall, onBack }: Props) {
  const { t } = useTranslation();
  const query = useGetTeamMembershipQuery();
  const team = query.currentData?.team;
  const isAdmin = team?.role === 'owner' || team?.role === 'admin';

  return (
    <Screen
      header={
        <StackHeader
          title={team?.name ?? t('team.title')}
          onBack={onBack}
          actions={isAdmin && <InviteButton variant="icon" />}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {({ policies, receivedInvitations }) => (
          <>
            {receivedInvitations.map(invitation => (
              <ReceivedInvitation key={invitation.id} invitation={invitation} />
            ))}
            {team && isAdmin && <TeamAdminView team={team} policies={policies} />}
            {team && !isAdmin && <TeamMemberView team={team} />}
            {!team && receivedInvitations.length === 0 && <NoTeam onOpenPaywall={onOpenPaywall} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
