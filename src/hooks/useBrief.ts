import { useEffect, useState } from 'react';
import {
  useGenerateBriefMutation,
  useGetBriefQuery,
  useRecordBriefOpenedMutation,
} from '../api/generated';
import { selectIsInForeground, selectIsOffline } from '../store/connectivitySlice';
import { useAppSelector } from '../store/hooks';
import { useDateFormat } from './useDateFormat';
import { useNow } from './useNow';
import { useToast } from './useToast';

// Promises fall due and events end without any change that the server could announce.
const POLLING_INTERVAL_MS = 60_000;

/** Reports a brief once it has been on screen. One that was read offline is reported on reconnect. */
function useOpenedReport(visibleBriefId: string | null): void {
  const isOffline = useAppSelector(selectIsOffline);
  const [recordBriefOpened] = useRecordBriefOpenedMutation();
  const [seenBriefId, setSeenBriefId] = useState<string | null>(null);

  if (visibleBriefId && visibleBriefId !== seenBriefId) {
    setSeenBriefId(visibleBriefId);
  }

  useEffect(() => {
    if (seenBriefId && !isOffline) {
      recordBriefOpened({ briefId: seenBriefId });
    }
  }, [isOffline, recordBriefOpened, seenBriefId]);
}

export function useBrief(isFocused: boolean) {
  const { getLocalDate } = useDateFormat();
  const { showError } = useToast();
  const now = useNow();
  const isVisible = useAppSelector(selectIsInForeground) && isFocused;
  const query = useGetBriefQuery(undefined, {
    pollingInterval: isVisible ? POLLING_INTERVAL_MS : 0,
  });
  const [requestGeneration, { isLoading: isGenerating }] = useGenerateBriefMutation();
  const { currentData: brief, refetch } = query;
  const isCurrent = brief !== undefined && brief.date >= getLocalDate(now);

  useOpenedReport(isVisible && isCurrent ? brief.id : null);

  useEffect(() => {
    if (isFocused) {
      refetch();
    }
  }, [isFocused, refetch]);

  function generateBrief(): void {
    requestGeneration().unwrap().catch(showError);
  }

  return { query, now, isGenerating, generateBrief };
}
