import { useEffect } from 'react';
import { useGetMeQuery, useListAccountsQuery } from '../api/generated';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { onboardingStarted, selectIsOnboarding, selectSessionStatus } from '../store/sessionSlice';

type SessionStage = 'loading' | 'signedOut' | 'onboarding' | 'main';

/** Decides which routes exist. `error` is the reason why the loading stage has not ended. */
export function useSessionStage(): { stage: SessionStage; error?: unknown } {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSessionStatus);
  const isOnboarding = useAppSelector(selectIsOnboarding);
  const user = useGetMeQuery(undefined, { skip: status !== 'signedIn' });
  const accounts = useListAccountsQuery(undefined, { skip: status !== 'signedIn' });
  const hasNoAccount = accounts.currentData?.items.length === 0;

  useEffect(() => {
    if (hasNoAccount) {
      dispatch(onboardingStarted());
    }
  }, [dispatch, hasNoAccount]);

  if (status === 'signedOut') {
    return { stage: 'signedOut' };
  }
  if (!user.currentData || !accounts.currentData) {
    return { stage: 'loading', error: user.error ?? accounts.error };
  }
  return { stage: hasNoAccount || isOnboarding ? 'onboarding' : 'main' };
}
