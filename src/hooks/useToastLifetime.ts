import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectToast, toastDismissed } from '../store/toastSlice';

/** Announces each toast once and dismisses it on time, whichever screen or sheet shows it. */
export function useToastLifetime(): void {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dispatch(toastDismissed()), toast.durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);
}
