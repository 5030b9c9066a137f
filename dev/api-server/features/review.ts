import type { Route } from '../route';

export interface ReviewRecords {}

export function createReviewRecords(): ReviewRecords {
  return {};
}

export const reviewRoutes: Route[] = [];
