import { useMemo } from 'react';
import { useListReviewCardsQuery } from '../api/generated';
import { getPendingCards } from '../utils/reviewCards';
import { useUnconfirmedActions } from './useUnconfirmedActions';

export function useReviewCards() {
  // `useOfflineSubscriptions` keeps this query up to date.
  const query = useListReviewCardsQuery(undefined, { refetchOnMountOrArgChange: false });
  const actions = useUnconfirmedActions(query);
  const cards = useMemo(
    () => query.data && getPendingCards(query.data.items, actions),
    [query.data, actions],
  );

  return { query, cards, isSettled: actions.every(action => action.status === 'failed') };
}
