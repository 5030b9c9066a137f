import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import type { AgentKey } from '../api/agents';
import { useListAgentsQuery, type AgentsResponse } from '../api/generated';
import AgentSwitchRow from '../components/agents/AgentSwitchRow';
import DraftingSettings from '../components/agents/DraftingSettings';
import FocusSettings from '../components/agents/FocusSettings';
import FollowUpSettings from '../components/agents/FollowUpSettings';
import SchedulerSettings from '../components/agents/SchedulerSettings';
import TriageSettings from '../components/agents/TriageSettings';
import { Banner, Card, QueryView, Screen, StackHeader } from '../components/ui';

interface Props {
  agentKey: AgentKey;
  onBack: () => void;
  onOpenPaywall: () => void;
  onOpenThread: (threadId: string) => void;
  onOpenWritingSamples: () => void;
}

export default function AgentSettingsScreen({
  agentKey,
  onBack,
  onOpenPaywall,
  onOpenThread,
  onOpenWritingSamples,
}: Props) {
  const { t } = useTranslation();
  const query = useListAgentsQuery();

  function renderSettings(agents: AgentsResponse) {
    if (agents[agentKey].isLocked) {
      const action = { label: t('agents.seePlans'), onPress: onOpenPaywall };
      return <Banner icon={Lock} tone="primary" message={t('agents.locked')} action={action} />;
    }
    switch (agentKey) {
      case 'triage':
        return <TriageSettings config={agents.triage.config} />;
      case 'drafting':
        return (
          <DraftingSettings
            config={agents.drafting.config}
            isAutoSendAllowed={agents.isAutoSendAllowed}
            onOpenWritingSamples={onOpenWritingSamples}
          />
        );
      case 'scheduler':
        return <SchedulerSettings config={agents.scheduler.config} />;
      case 'followUp':
        return <FollowUpSettings config={agents.followUp.config} onOpenThread={onOpenThread} />;
      case 'focusProtector':
        return <FocusSettings config={agents.focusProtector.config} />;
    }
  }

  return (
    <Screen header={<StackHeader title={t(`agents.${agentKey}.name`)} onBack={onBack} />}>
      <QueryView query={query}>
        {agents => (
          <>
            <Card>
              <AgentSwitchRow
                agentKey={agentKey}
                agent={agents[agentKey]}
                onOpenPaywall={onOpenPaywall}
              />
            </Card>
            {renderSettings(agents)}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
