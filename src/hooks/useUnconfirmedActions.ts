import { useMemo, useState } from 'react';
import { REQUEST_TIMEOUT_MS } from '../api/httpClient';
import { useAppSelector } from '../store/hooks';
import { selectQueuedActions } from '../store/queue/selectors';
import type { QueuedAction } from '../store/queue/types';
import type { RootState } from '../store/store';

interface QueryTimes {
  isFetching: boolean;
  isError: boolean;
  startedTimeStamp?: number;
  fulfilledTimeStamp?: number;
}

/**
 * The queued actions that the data of `query` may not reflect, oldest first: pending and failed
 * ones, and those that completed after the data was requested. Screens apply them to that data.
 */
export function useUnconfirmedActions(
  query: QueryTimes,
  selectActions: (state: RootState) => QueuedAction[] = selectQueuedActions,
): QueuedAction[] {
  const { isFetching, isError, startedTimeStamp = 0, fulfilledTimeStamp = 0 } = query;
  const actions = useAppSelector(selectActions);

  // A refetch overwrites `startedTimeStamp` while the previous data is still shown.
  const [lastStartTime, setLastStartTime] = useState(fulfilledTimeStamp - REQUEST_TIMEOUT_MS);
  if (!isFetching && !isError && startedTimeStamp !== lastStartTime) {
    setLastStartTime(startedTimeStamp);
  }
  // After a change of argument, `lastStartTime` still belongs to the previous cache entry.
  const requestedAt = Math.min(lastStartTime, fulfilledTimeStamp);

  return useMemo(
    () => actions.filter(({ completedAt }) => completedAt === null || completedAt > requestedAt),
    [actions, requestedAt],
  );
}
