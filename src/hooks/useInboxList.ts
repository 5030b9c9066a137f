import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { TRANSITION_DURATION_MS } from '../theme';
import { buildInboxItems, type InboxItem } from '../utils/inboxItems';
import { useDebouncedValue } from './useDebouncedValue';
import type { Inbox } from './useInbox';

export type InboxListState = ReturnType<typeof useInboxList>;

function useInboxItems({ accountId, threads }: Inbox): InboxItem[] {
  const current = useMemo(() => ({ accountId, threads: threads ?? [] }), [accountId, threads]);
  const previous = useDebouncedValue(current, TRANSITION_DURATION_MS);
  const previousThreads = (previous.accountId === accountId ? previous : current).threads;

  return useMemo(
    () => buildInboxItems(current.threads, previousThreads),
    [current, previousThreads],
  );
}

/** The items, paging and scrolling of Home's list. */
export function useInboxList(inbox: Inbox) {
  const { hasNextPage, isFetching, isError, fetchNextPage } = inbox.query;
  const listRef = useRef<FlashListRef<InboxItem>>(null);
  const items = useInboxItems(inbox);
  const olderIndex = items.findIndex(item => item.type === 'olderDivider');
  // RTK Query ignores `fetchNextPage` during a refetch, so the request waits here.
  const [target, setTarget] = useState<'nextPage' | 'olderDivider' | null>(null);

  useEffect(() => {
    if (target === 'olderDivider' && olderIndex !== -1) {
      listRef.current?.scrollToIndex({ index: olderIndex, animated: true });
      setTarget(null);
    } else if (target && !isFetching) {
      const canLoadMore = hasNextPage && !isError;
      if (canLoadMore) {
        fetchNextPage();
      }
      if (!canLoadMore || target === 'nextPage') {
        setTarget(null);
      }
    }
  }, [fetchNextPage, hasNextPage, isError, isFetching, olderIndex, target]);

  return {
    listRef,
    items,
    loadNextPage: () => setTarget(currentTarget => currentTarget ?? 'nextPage'),
    scrollToOlder: () => setTarget('olderDivider'),
  };
}
