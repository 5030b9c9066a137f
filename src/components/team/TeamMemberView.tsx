import { useTranslation } from 'react-i18next';
import type { TeamResponse } from '../../api/generated';
import { Text } from '../ui';
import PolicySummary from './PolicySummary';
import TeamActions from './TeamActions';
import TeamSummaryCard from './TeamSummaryCard';

interface Props {
  team: TeamResponse;
}

export default function TeamMemberView({ team }: Props) {
  const { t } = useTranslation();

  return (
    <>
      <TeamSummaryCard label={t('team.yourTeam')}>
        <Text variant="title">{t('team.memberCount', { count: team.memberCount })}</Text>
      </TeamSummaryCard>
      <PolicySummary policies={team.policies} footnote={t('team.policies.memberFootnote')} />
      <TeamActions team={team} />
    </>
  );
}
