import { minutesInDay } from 'date-fns/constants';
import type { DraftResponse, ThreadResponse } from '../../../../src/api/generated';
import type { Route } from '../../route';
import { PERSONAL_ACCOUNT_ID } from '../customer';
import { buildThread, buildThreadWithDraft, getPastTime } from './builders';
import { draftRoutes } from './draftRoutes';
import { threadRoutes } from './threadRoutes';

export interface MailRecords {
  threads: ThreadResponse[];
  /** New messages and forwards. A reply is its thread's `draft`. */
  drafts: DraftResponse[];
}

export function createMailRecords(): MailRecords {
  const threads = [
    buildThreadWithDraft(),
    buildThread({
      threadId: 'term-dates',
      accountId: PERSONAL_ACCOUNT_ID,
      correspondent: { name: 'Hillside School', address: 'office@hillside.example' },
      subject: 'Spring term dates and trips',
      snippet: 'Term ends on 26 March. The museum trip is on 9 February.',
      receivedAt: getPastTime(minutesInDay),
      priority: 'normal',
      reason: 'No reply needed',
    }),
    buildThread({
      threadId: 'receipt',
      accountId: PERSONAL_ACCOUNT_ID,
      correspondent: { name: 'Rail Express', address: 'tickets@rail.example' },
      subject: 'Your receipt for London to Leeds',
      snippet: 'Thank you for travelling with us.',
      receivedAt: getPastTime(3 * minutesInDay),
      priority: 'low',
      reason: 'Receipt',
      isOlder: true,
      isRead: true,
    }),
  ];
  return { threads, drafts: [] };
}

export const mailRoutes: Route[] = [...threadRoutes, ...draftRoutes];
