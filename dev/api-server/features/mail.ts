import type { Route } from '../route';

export interface MailRecords {}

export function createMailRecords(): MailRecords {
  return {};
}

export const mailRoutes: Route[] = [];
