import type {
  BriefResponse,
  MemoryItemResponse,
  SenderRuleResponse,
} from '../../../../src/api/generated';
import type { Route } from '../../route';
import { agentRoutes, buildAgents, type Agents } from './agents';
import { briefRoutes, buildBrief } from './brief';
import { insightsRoutes, type ActionCounts } from './insights';
import { buildFact, buildMemoryItem, memoryRoutes } from './memory';

export interface AssistantRecords {
  agents: Agents;
  brief: BriefResponse;
  memoryItems: MemoryItemResponse[];
  senderRules: SenderRuleResponse[];
  /** The current week first. */
  weeklyActionCounts: ActionCounts[];
}

export function createAssistantRecords(): AssistantRecords {
  return {
    agents: buildAgents(),
    brief: buildBrief(),
    memoryItems: [buildMemoryItem(), buildFact()],
    senderRules: [],
    weeklyActionCounts: [
      { triage: 212, draft: 25, schedule: 5, brief: 2 },
      { triage: 184, draft: 17, schedule: 4, brief: 4 },
      { triage: 58, draft: 5, brief: 1 },
      { triage: 166, draft: 15, schedule: 3, brief: 5 },
    ],
  };
}

export const assistantRoutes: Route[] = [
  ...agentRoutes,
  ...briefRoutes,
  ...insightsRoutes,
  ...memoryRoutes,
];
