import type { BriefResponse, MatterItem } from '../../../../src/api/generated';
import { defineRoute, type Route, type RouteContext } from '../../route';
import { buildEvent } from '../day';
import { PRIYA } from '../mail/builders';
import { listOverdueCommitments } from './memory';

export function buildMatter(overrides: Partial<MatterItem> = {}): MatterItem {
  return {
    threadId: 'renewal',
    title: 'Sign the Acme renewal',
    subject: 'Contract renewal: sign-off today?',
    sender: PRIYA,
    priority: 'high',
    reason: 'Due today',
    action: 'approve_draft',
    isDone: false,
    ...overrides,
  };
}

/** The routes fill `waiting` from the memory items. */
export function buildBrief(overrides: Partial<BriefResponse> = {}): BriefResponse {
  const [date] = new Date().toISOString().split('T');
  return {
    status: 'ready',
    id: 'brief-today',
    date,
    scheduledAt: `${date}T07:00:00Z`,
    generatedAt: `${date}T07:00:00Z`,
    summary: 'One reply matters today and one promise is late. You’re free from 11:00 to 13:00.',
    isOutdated: false,
    freeTime: { start: `${date}T11:00:00Z`, end: `${date}T13:00:00Z` },
    matters: [buildMatter()],
    waiting: [],
    next: [{ kind: 'event', event: buildEvent() }],
    ...overrides,
  };
}

function getBrief({ records, faults }: RouteContext): BriefResponse {
  return {
    ...records.brief,
    summary: faults.includes('aiFailure') ? null : records.brief.summary,
    waiting: listOverdueCommitments(records).map(item => ({
      ...item,
      action: item.direction === 'owed_to_user' ? 'follow_up' : 'complete',
    })),
  };
}

export const briefRoutes: Route[] = [
  defineRoute<BriefResponse>('GET /brief', getBrief),
  defineRoute<BriefResponse>('POST /brief', context => {
    context.records.brief = buildBrief({ generatedAt: new Date().toISOString() });
    return getBrief(context);
  }),
  defineRoute<void>('POST /brief/{id}/opened', () => undefined),
];
