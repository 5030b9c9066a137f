import { useListSnoozedThreadsQuery, type ThreadRow } from '../api/generated';
import { inboxApi } from '../api/inbox';
import type { QueuedAction } from '../store/queue/types';
import { listPageRows } from '../utils/inboxRows';
import { useUnconfirmedActions } from './useUnconfirmedActions';

function applySnoozeAction(row: ThreadRow, { type, payload }: QueuedAction): ThreadRow {
  switch (type) {
    case 'snoozeThread':
      return payload.threadId === row.threadId ? { ...row, snoozedUntil: payload.until } : row;
    case 'unsnoozeThread':
    case 'archiveThread':
      return payload.threadId === row.threadId ? { ...row, snoozedUntil: null } : row;
    default:
      return row;
  }
}

/** The server's snoozed threads, and those of Home's that a queued action snoozes. */
export function useSnoozedThreads() {
  const query = useListSnoozedThreadsQuery();
  const { data: inbox } = inboxApi.endpoints.listInboxPages.useInfiniteQueryState({});
  const actions = useUnconfirmedActions(query);
  const pages = [...(inbox?.pages ?? []), ...(query.currentData ? [query.currentData] : [])];
  const threads = listPageRows(pages)
    .map(row => actions.reduce(applySnoozeAction, row))
    .filter(row => row.snoozedUntil);

  // Queued snoozes are shown offline, even if the server's list was never loaded.
  const currentData = query.currentData || threads.length > 0 ? threads : undefined;
  return { ...query, currentData };
}
