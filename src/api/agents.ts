import { api, type AgentsResponse, type UpdateAgentsRequest } from './generated';
import { undoOnFailure } from './optimisticUpdates';

export type AgentKey = keyof UpdateAgentsRequest;
export type AgentConfig<Key extends AgentKey> = AgentsResponse[Key]['config'];

export const AGENT_KEYS: AgentKey[] = [
  'triage',
  'drafting',
  'scheduler',
  'followUp',
  'focusProtector',
];

export const { useUpdateAgentsMutation } = api.enhanceEndpoints({
  endpoints: {
    updateAgents: {
      onQueryStarted({ updateAgentsRequest }, { dispatch, queryFulfilled }) {
        const update = api.util.updateQueryData('listAgents', undefined, agents => {
          AGENT_KEYS.forEach(key => Object.assign(agents[key], updateAgentsRequest[key]));
        });
        const applyUpdate = () => undoOnFailure(queryFulfilled, [dispatch(update)]);

        applyUpdate();
        // The response to a refetch that is already pending overwrites the update.
        dispatch(api.util.getRunningQueryThunk('listAgents', undefined))?.then(applyUpdate);
      },
    },
  },
});
