import { api } from '../api/generated';
import { shiftDate } from '../utils/calendarDates';
import { useDateFormat } from './useDateFormat';
import { useNow } from './useNow';

/** Keeps Day, Review and Drafts cached and current, so that they open at once and offline. */
export function useOfflineSubscriptions(): void {
  const today = useDateFormat().getLocalDate(useNow());

  api.endpoints.getDay.useQuerySubscription({ date: today });
  api.endpoints.getDay.useQuerySubscription({ date: shiftDate(today, 1) });
  api.endpoints.listReviewCards.useQuerySubscription();
  api.endpoints.listSavedDrafts.useQuerySubscription();
}
