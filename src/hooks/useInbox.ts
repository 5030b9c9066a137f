import { useMemo, useState } from 'react';
import { useGetInboxSummaryQuery, useRequestSyncMutation } from '../api/generated';
import { useListInboxPagesInfiniteQuery } from '../api/inbox';
import { useAppSelector } from '../store/hooks';
import { selectIsQueueBlocked } from '../store/queue/selectors';
import { getInboxCounts } from '../utils/inboxCounts';
import { listInboxThreads } from '../utils/inboxItems';
import { useAccounts } from './useAccounts';
import { useDebouncedValue } from './useDebouncedValue';
import { useInboxRows } from './useInboxRows';
import { useToast } from './useToast';
import { useUnconfirmedActions } from './useUnconfirmedActions';

interface AccountFilter {
  accountId?: string;
  selectedAt: number;
}

export type Inbox = ReturnType<typeof useInbox>;

export function useInbox() {
  const { showError } = useToast();
  const [selectedFilter, setFilter] = useState<AccountFilter>({ selectedAt: 0 });
  // The pill responds at once, and the rows follow.
  const filter = useDebouncedValue(selectedFilter, 0);
  const accounts = useAccounts();
  const findAccountId = (candidate: AccountFilter) =>
    accounts.find(({ id }) => id === candidate.accountId)?.id;
  const accountId = findAccountId(filter);

  const unfilteredQuery = useListInboxPagesInfiniteQuery({});
  const query = useListInboxPagesInfiniteQuery({ accountId });
  const summaryQuery = useGetInboxSummaryQuery({ accountId });
  const [requestSync] = useRequestSyncMutation();

  // Filtering the unified list answers at once, and offline, until the account's own list loads.
  const isLoaded = (query.fulfilledTimeStamp ?? 0) >= filter.selectedAt;
  const source = isLoaded ? query : unfilteredQuery;
  const hasMoreThreads = source.hasNextPage;
  const actions = useUnconfirmedActions(source);
  const rows = useInboxRows(source.currentData?.pages, actions);
  const isQueueBlocked = useAppSelector(selectIsQueueBlocked);
  const threads = useMemo(
    () => rows && listInboxThreads(rows, { accountId, actions, isQueueBlocked }),
    [accountId, actions, isQueueBlocked, rows],
  );
  const summary = summaryQuery.data;
  const summaryActions = useUnconfirmedActions(summaryQuery);
  const counts =
    summary &&
    rows &&
    threads &&
    getInboxCounts(summary, { rows, threads, hasMoreThreads, actions: summaryActions });

  return {
    accountId,
    selectedAccountId: findAccountId(selectedFilter),
    threads,
    counts,
    hasMoreThreads,
    isImporting: accounts.some(account => account.isWritable && account.importProgress !== null),
    query,
    summaryQuery,
    selectAccount(id: string | undefined): void {
      if (id !== selectedFilter.accountId) {
        setFilter({ accountId: id, selectedAt: Date.now() });
      }
    },
    refreshInbox: () => requestSync().unwrap().catch(showError),
  };
}
