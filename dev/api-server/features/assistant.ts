import type { Route } from '../route';

export interface AssistantRecords {}

export function createAssistantRecords(): AssistantRecords {
  return {};
}

export const assistantRoutes: Route[] = [];
