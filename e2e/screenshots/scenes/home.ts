import type { InboxSummary, PageThreadRow, ThreadRow } from '../../../src/api/generated';
import { patchResponse } from '../routes';
import type { Scenes } from '../scene';
import { disconnectNetwork, fillField } from '../steps';
import { patchDraft, patchLastAccount, UNSENT_STATUSES } from './responses';

const LONG_OR_FOREIGN_NAME = /Maximiliana|Katrin|田中|陈伟|ليلى/;

const snoozedSummary = patchResponse<InboxSummary>(() => ({ snoozedCount: 3 }));

function patchRows(getRows: (rows: ThreadRow[]) => ThreadRow[]) {
  return patchResponse<PageThreadRow>(({ items }) => ({ items: getRows(items), nextCursor: null }));
}

export const homeScenes: Scenes = {
  home: {},
  'home-empty': { user: 'free' },
  'home-older': { steps: [/older emails? (is|are) high priority/] },
  'home-undo': { steps: [page => page.getByText('Approve draft').first().click()] },
  'home-queued': {
    steps: [disconnectNetwork, page => page.getByText('Approve draft').first().click()],
  },
  'home-unsent': {
    routes: {
      '/messages': patchRows(rows => {
        const draftRows = rows.filter(row => row.draft);
        return UNSENT_STATUSES.map((status, index) => patchDraft(draftRows[index], { status }));
      }),
    },
  },
  'home-not-ranked': {
    routes: {
      '/messages': patchRows(rows =>
        rows
          .filter(row => !row.draft)
          .map(row => ({ ...row, rankingStatus: 'not_ranked', reason: null })),
      ),
    },
  },
  'home-expired': {
    routes: {
      '/accounts': patchLastAccount({ status: 'expired', isWritable: false }),
      '/messages': patchRows(rows => rows.map(row => ({ ...row, isReadOnly: true }))),
    },
  },
  'home-importing': {
    routes: {
      '/accounts': patchLastAccount({ importProgress: { importedCount: 310, totalCount: 500 } }),
    },
  },
  'home-long-content': {
    routes: {
      '/messages': patchRows(rows =>
        rows.filter(row => LONG_OR_FOREIGN_NAME.test(row.correspondent.name)),
      ),
    },
  },
  'home-reply-preview': {
    routes: { '/messages': patchRows(rows => rows.filter(row => row.approvalMode === 'preview')) },
    steps: ['Approve draft'],
  },
  snoozed: {
    routes: {
      '/messages/summary': snoozedSummary,
      '/threads/snoozed': async route => {
        const url = new URL('/messages?limit=3', route.request().url()).href;
        const inbox: PageThreadRow = await (await route.fetch({ url })).json();
        const items = inbox.items.map(row => ({ ...row, snoozedUntil: '2027-01-18T09:00:00Z' }));
        await route.fulfill({ json: { items, nextCursor: null } });
      },
    },
    steps: [/Snoozed/],
  },
  'snoozed-empty': { routes: { '/messages/summary': snoozedSummary }, steps: [/Snoozed/] },
  search: { steps: ['Search'] },
  'search-results': { steps: ['Search', fillField('Search mail', 'pri')] },
  'search-empty': { steps: ['Search', fillField('Search mail', 'zeppelin')] },
};
