import type { AgentKey } from '../../../../src/api/agents';
import type { AgentsResponse, UpdateAgentsRequest } from '../../../../src/api/generated';
import type { Records } from '../../records';
import { defineRoute, type Route } from '../../route';

export type Agents = Pick<AgentsResponse, AgentKey>;

function buildAgent<Config>(config: Config) {
  return { enabled: true, isLocked: false, config };
}

export function buildAgents(): Agents {
  return {
    triage: buildAgent({ priorities: '' }),
    drafting: buildAgent({
      length: 'usual',
      signature: '',
      autoSend: false,
      autoSendThreshold: 90,
    }),
    scheduler: buildAgent({ durationMinutes: 30, bufferMinutes: 15, noticeHours: 2 }),
    followUp: buildAgent({ daysBeforeFollowUp: 3 }),
    focusProtector: buildAgent({
      focusStart: '09:00',
      focusEnd: '13:00',
      blockMinutes: 90,
      weeklyGoalHours: 6,
    }),
  };
}

function listAgents({ agents, subscription, team }: Records): AgentsResponse {
  const tierFields = subscription.limits.hasScheduling ? {} : { enabled: false, isLocked: true };
  return {
    ...agents,
    scheduler: { ...agents.scheduler, ...tierFields },
    focusProtector: { ...agents.focusProtector, ...tierFields },
    isAutoSendAllowed: team?.policies.autoSendAllowed ?? true,
  };
}

export const agentRoutes: Route[] = [
  defineRoute<AgentsResponse>('GET /agents', ({ records }) => listAgents(records)),
  defineRoute<AgentsResponse, UpdateAgentsRequest>('PATCH /agents', ({ records, body }) => {
    Object.entries(body).forEach(([key, update]) =>
      Object.assign(records.agents[key as AgentKey], update),
    );
    return listAgents(records);
  }),
];
