import { useMemo } from 'react';
import { useListSavedDraftsQuery } from '../api/generated';
import { useAppSelector } from '../store/hooks';
import { selectIsQueueBlocked } from '../store/queue/selectors';
import { buildSavedDrafts } from '../utils/savedDrafts';
import { useUnconfirmedActions } from './useUnconfirmedActions';

export function useSavedDrafts() {
  // `useOfflineSubscriptions` keeps this query up to date.
  const query = useListSavedDraftsQuery(undefined, { refetchOnMountOrArgChange: false });
  const actions = useUnconfirmedActions(query);
  const isQueueBlocked = useAppSelector(selectIsQueueBlocked);
  const drafts = useMemo(
    () => buildSavedDrafts(query.data ?? [], actions, isQueueBlocked),
    [query.data, actions, isQueueBlocked],
  );

  return { query, drafts };
}
