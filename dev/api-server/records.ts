import {
  assistantRoutes,
  createAssistantRecords,
  type AssistantRecords,
} from './features/assistant';
import { createCustomerRecords, customerRoutes, type CustomerRecords } from './features/customer';
import { createDayRecords, dayRoutes, type DayRecords } from './features/day';
import { createMailRecords, mailRoutes, type MailRecords } from './features/mail';
import { createReviewRecords, reviewRoutes, type ReviewRecords } from './features/review';
import { searchRoutes } from './features/search';
import type { Route } from './route';

export type Records = AssistantRecords & CustomerRecords & DayRecords & MailRecords & ReviewRecords;

export function createRecords(): Records {
  return {
    ...createAssistantRecords(),
    ...createCustomerRecords(),
    ...createDayRecords(),
    ...createMailRecords(),
    ...createReviewRecords(),
  };
}

export const ROUTES: Route[] = [
  ...assistantRoutes,
  ...customerRoutes,
  ...dayRoutes,
  ...mailRoutes,
  ...reviewRoutes,
  ...searchRoutes,
];
