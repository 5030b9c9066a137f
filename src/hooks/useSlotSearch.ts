import { useCallback, useEffect, useMemo, useState } from 'react';
import {
  useFindTimesMutation,
  useGetSubscriptionQuery,
  type FindTimesRequest,
} from '../api/generated';
import { useDateFormat } from './useDateFormat';
import { useProposalActions } from './useProposalActions';

interface Options {
  /** Must be memoised: each new object starts a search. Null starts none. */
  criteria: Omit<FindTimesRequest, 'date'> | null;
  /** Without a date the search covers the coming week. */
  initialDate?: string;
  onBook: (date: string, proposalId: string) => void;
}

export type SlotSearch = ReturnType<typeof useSlotSearch>;

export function useSlotSearch({ criteria, initialDate, onBook }: Options) {
  const { getLocalDate } = useDateFormat();
  const { acceptProposal } = useProposalActions();
  const tier = useGetSubscriptionQuery().data?.tier;
  const [findTimes, mutation] = useFindTimesMutation();
  const [date, setDate] = useState(initialDate ?? null);
  // Every search creates new IDs, so the selection is kept by start time.
  const [selectedStart, selectStart] = useState<string>();
  const request = useMemo(() => criteria && { ...criteria, date }, [criteria, date]);

  const runSearch = useCallback(() => {
    if (request) {
      findTimes({ findTimesRequest: request });
    }
  }, [findTimes, request]);

  // A purchase on the Paywall changes `tier`, which repeats the refused search.
  useEffect(runSearch, [runSearch, tier]);

  // While a search runs, the previous slots no longer match the form.
  const result = mutation.isSuccess && request ? mutation.data : undefined;
  const selectedSlot =
    result?.items.find(slot => slot.newStart === selectedStart) ?? result?.items[0];

  function bookSlot(title?: string): void {
    if (selectedSlot) {
      acceptProposal(selectedSlot, { title });
      onBook(getLocalDate(selectedSlot.newStart), selectedSlot.id);
    }
  }

  const { error } = mutation;
  return { date, result, error, selectedSlot, setDate, selectStart, runSearch, bookSlot };
}
