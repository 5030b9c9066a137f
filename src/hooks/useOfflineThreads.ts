import { useEffect } from 'react';
import { useListInboxPagesInfiniteQuery } from '../api/inbox';
import { selectIsOffline } from '../store/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { cacheThreads } from '../store/offlineThreads';

/** Keeps the threads of Home's first page available offline. */
export function useOfflineThreads(): void {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const { rows } = useListInboxPagesInfiniteQuery(
    {},
    { selectFromResult: ({ data }) => ({ rows: data?.pages[0]?.items }) },
  );

  useEffect(() => {
    if (rows && !isOffline) {
      dispatch(cacheThreads(rows));
    }
  }, [dispatch, isOffline, rows]);
}
