import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { api, useGetDayQuery, useRequestSyncMutation } from '../api/generated';
import { useAppSelector } from '../store/hooks';
import { selectProposalActions } from '../store/queue/selectors';
import { shiftDate } from '../utils/calendarDates';
import { listDayProposals } from '../utils/proposalViews';
import { useProposalViews } from './useProposalViews';

const PREFETCH_MAX_AGE_SECONDS = 60;

export function useDay(date: string) {
  const query = useGetDayQuery({ date });
  const [requestSync] = useRequestSyncMutation();
  const prefetchDay = api.usePrefetch('getDay', { ifOlderThan: PREFETCH_MAX_AGE_SECONDS });
  const actions = useAppSelector(selectProposalActions);
  const { currentData: day, fulfilledTimeStamp = 0 } = query;
  const proposals = day ? listDayProposals(day, actions, fulfilledTimeStamp) : [];
  const proposalViews = useProposalViews(proposals, query);

  useEffect(() => {
    prefetchDay({ date: shiftDate(date, 1) });
    prefetchDay({ date: shiftDate(date, -1) });
  }, [date, prefetchDay]);

  const refreshDay = useLatestCallback(() => Promise.all([requestSync(), query.refetch()]));

  return { query, proposalViews, refreshDay };
}
