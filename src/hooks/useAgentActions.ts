import { useUpdateAgentsMutation, type AgentConfig, type AgentKey } from '../api/agents';
import { useToast } from './useToast';

export function useAgentActions<Key extends AgentKey>(agentKey: Key) {
  const { showError } = useToast();
  const [updateAgents] = useUpdateAgentsMutation();

  function updateAgent(update: { enabled?: boolean; config?: AgentConfig<Key> }): Promise<unknown> {
    return updateAgents({ updateAgentsRequest: { [agentKey]: update } }).unwrap();
  }

  return {
    setEnabled: (enabled: boolean) => updateAgent({ enabled }).catch(showError),
    saveConfig: (config: AgentConfig<Key>) => updateAgent({ config }).catch(showError),
    /** Rejects on failure, for a form that shows the error itself. */
    submitConfig: (config: AgentConfig<Key>) => updateAgent({ config }),
  };
}
