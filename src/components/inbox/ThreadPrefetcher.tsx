import { useEffect } from 'react';
import type { ThreadRow } from '../../api/generated';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { cacheThreads, selectIsThreadCached } from '../../store/offlineThreads';

// A row that scrolls past within this delay makes no request.
const PREFETCH_DELAY_MS = 500;

interface Props {
  row: ThreadRow;
}

/** Caches the thread of a rendered row. As a hook, it would render the row on each cache change. */
export default function ThreadPrefetcher({ row }: Props) {
  const dispatch = useAppDispatch();
  const shouldPrefetch = useAppSelector(
    state => !selectIsOffline(state) && !selectIsThreadCached(state, row),
  );

  useEffect(() => {
    if (!shouldPrefetch) {
      return;
    }
    const timer = setTimeout(() => dispatch(cacheThreads([row])), PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, row, shouldPrefetch]);

  return null;
}
