import type { Route } from '../route';

export interface DayRecords {}

export function createDayRecords(): DayRecords {
  return {};
}

export const dayRoutes: Route[] = [];
