import { useUpdateAgentsMutation, type AgentConfig, type AgentKey } from '../api/agents';
import { useToast } from './useToast';

/** Each action shows its own failure and resolves to whether the change was saved. */
export function useAgentActions<Key extends AgentKey>(agentKey: Key) {
  const { showError } = useToast();
  const [updateAgents] = useUpdateAgentsMutation();

  async function updateAgent(update: {
    enabled?: boolean;
    config?: AgentConfig<Key>;
  }): Promise<boolean> {
    const { error } = await updateAgents({ updateAgentsRequest: { [agentKey]: update } });
    if (error) {
      showError(error);
    }
    return !error;
  }

  return {
    setEnabled: (enabled: boolean) => updateAgent({ enabled }),
    saveConfig: (config: AgentConfig<Key>) => updateAgent({ config }),
  };
}
