import { useTranslation } from 'react-i18next';
import type { Policies, TeamResponse } from '../../api/generated';
import { DeferredRows, ListCard, Section } from '../ui';
import InviteButton from './InviteButton';
import MemberRow from './MemberRow';
import PolicyEditor from './PolicyEditor';
import SentInvitationRow from './SentInvitationRow';
import TeamActions from './TeamActions';
import TeamSummaryCard from './TeamSummaryCard';
import TeamTimeSaved from './TeamTimeSaved';

interface Props {
  team: TeamResponse;
  policies: Policies;
}

export default function TeamAdminView({ team, policies }: Props) {
  const { t } = useTranslation();

  return (
    <>
      <TeamSummaryCard label={t('team.timeSaved')}>
        <TeamTimeSaved />
      </TeamSummaryCard>
      <Section title={t('team.members.title')}>
        <ListCard>
          <DeferredRows>
            {team.members.map(member => (
              <MemberRow key={member.id} member={member} viewerRole={team.role} />
            ))}
          </DeferredRows>
          {team.invitations.map(invitation => (
            <SentInvitationRow key={invitation.id} invitation={invitation} />
          ))}
          {team.memberCount === 1 && team.invitations.length === 0 && (
            <InviteButton variant="row" />
          )}
        </ListCard>
      </Section>
      <PolicyEditor policies={policies} />
      <TeamActions team={team} />
    </>
  );
}
