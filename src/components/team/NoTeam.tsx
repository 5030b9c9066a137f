import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetSubscriptionQuery } from '../../api/generated';
import { useUpgrade } from '../../hooks/useUpgrade';
import { useCurrentUser } from '../../store/currentUser';
import { EmptyState } from '../ui';
import TeamNameSheet from './TeamNameSheet';

interface Props {
  onOpenPaywall: () => void;
}

export default function NoTeam({ onOpenPaywall }: Props) {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const isLocked = useGetSubscriptionQuery().data?.limits.hasTeams === false;
  const { waitForUpgrade } = useUpgrade();
  const [isCreating, setIsCreating] = useState(false);

  async function handleUpgrade(): Promise<void> {
    onOpenPaywall();
    setIsCreating(await waitForUpgrade('tier_limit_teams'));
  }

  return (
    <>
      <EmptyState
        icon={Users}
        title={t('team.empty.title')}
        message={t('team.empty.message', { email })}
        action={{
          label: t('team.empty.create'),
          onPress: isLocked ? handleUpgrade : () => setIsCreating(true),
        }}
      />
      {isCreating && <TeamNameSheet onClose={() => setIsCreating(false)} />}
    </>
  );
}
