import { useMemo } from 'react';
import { getErrorMessage, isTierLimitError } from '../api/errors';
import { useAppDispatch } from '../store/hooks';
import { showToast, type ToastOptions } from '../store/toastSlice';

export function useToast() {
  const dispatch = useAppDispatch();

  return useMemo(
    () => ({
      showToast: (options: ToastOptions): void => dispatch(showToast(options)),
      /** Stays silent for a tier limit, which opens the Paywall. */
      showError: (error: unknown): void => {
        if (!isTierLimitError(error)) {
          dispatch(showToast({ message: getErrorMessage(error), icon: 'error' }));
        }
      },
    }),
    [dispatch],
  );
}
