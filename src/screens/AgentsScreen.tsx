import { useTranslation } from 'react-i18next';
import { AGENT_KEYS, type AgentKey } from '../api/agents';
import { useListAgentsQuery } from '../api/generated';
import AgentCard from '../components/agents/AgentCard';
import { QueryView, Screen, SkeletonRows, StackHeader } from '../components/ui';
import { useAgentStatus } from '../hooks/useAgentStatus';

const SKELETON = AGENT_KEYS.map(agentKey => <SkeletonRows key={agentKey} rowCount={2} />);

interface Props {
  onBack: () => void;
  onOpenAgent: (agentKey: AgentKey) => void;
  onOpenPaywall: () => void;
}

export default function AgentsScreen({ onBack, onOpenAgent, onOpenPaywall }: Props) {
  const { t } = useTranslation();
  const query = useListAgentsQuery();
  const { getStatus } = useAgentStatus();

  return (
    <Screen header={<StackHeader title={t('agents.title')} onBack={onBack} />}>
      <QueryView query={query} skeleton={SKELETON}>
        {agents =>
          AGENT_KEYS.map(agentKey => (
            <AgentCard
              key={agentKey}
              agentKey={agentKey}
              agent={agents[agentKey]}
              status={getStatus(agents, agentKey)}
              onOpenSettings={() => onOpenAgent(agentKey)}
              onOpenPaywall={onOpenPaywall}
            />
          ))
        }
      </QueryView>
    </Screen>
  );
}
