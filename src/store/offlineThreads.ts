import { api, type ThreadRow } from '../api/generated';
import { inboxApi } from '../api/inbox';
import type { AppThunk, RootState } from './store';

const MAX_INDIVIDUAL_REQUESTS = 5;

function selectThreadQuery(state: RootState, threadId: string) {
  return api.endpoints.getThread.select({ threadId })(state);
}

function getThreadVersion({ latestMessageId, draft, proposal, isReadOnly }: ThreadRow): string {
  return [latestMessageId, draft?.status, draft?.updatedAt, proposal?.id, isReadOnly].join();
}

export function selectIsThreadCached(state: RootState, row: ThreadRow): boolean {
  const { data } = selectThreadQuery(state, row.threadId);
  return data !== undefined && getThreadVersion(data) === getThreadVersion(row);
}

/** The thread's row in the unified list or in an account's own list. */
export function selectInboxRow(state: RootState, threadId: string): ThreadRow | undefined {
  return inboxApi.util
    .selectCachedArgsForQuery(state, 'listInboxPages')
    .flatMap(args => inboxApi.endpoints.listInboxPages.select(args)(state).data?.pages ?? [])
    .flatMap(page => page.items)
    .find(row => row.threadId === threadId);
}

/** Never replaces an entry, which may be newer than this response. */
function downloadMissingThreads(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { data } = await dispatch(
      inboxApi.endpoints.downloadOfflineThreads.initiate(undefined, { track: false }),
    );
    const entries = (data?.items ?? [])
      .filter(({ threadId }) => selectThreadQuery(getState(), threadId).data === undefined)
      .map(value => ({
        endpointName: 'getThread' as const,
        arg: { threadId: value.threadId },
        value,
      }));
    dispatch(api.util.upsertQueryEntries(entries));
  };
}

/** Caches the threads of `rows`, so that they open without a network. */
export function cacheThreads(rows: ThreadRow[]): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const uncachedRows = rows.filter(row => !selectIsThreadCached(state, row));
    const outdatedRows = uncachedRows.filter(row => selectThreadQuery(state, row.threadId).data);
    const needsDownload = uncachedRows.length - outdatedRows.length > MAX_INDIVIDUAL_REQUESTS;

    if (needsDownload) {
      dispatch(downloadMissingThreads());
    }
    for (const { threadId } of needsDownload ? outdatedRows : uncachedRows) {
      dispatch(api.util.prefetch('getThread', { threadId }, { force: true }));
    }
  };
}
