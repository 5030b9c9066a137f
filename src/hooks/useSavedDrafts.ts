import { useMemo } from 'react';
import { useListSavedDraftsQuery } from '../api/generated';
import { buildSavedDrafts } from '../utils/savedDrafts';
import { useUnconfirmedActions } from './useUnconfirmedActions';

export function useSavedDrafts() {
  // `useOfflineSubscriptions` keeps this query up to date.
  const query = useListSavedDraftsQuery(undefined, { refetchOnMountOrArgChange: false });
  const actions = useUnconfirmedActions(query);
  const drafts = useMemo(() => buildSavedDrafts(query.data ?? [], actions), [query.data, actions]);

  return { query, drafts };
}
