import { addListener, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';
import type { AppThunk } from './store';

const DEFAULT_DURATION_MS = 4_000;
export const FAILURE_TOAST_DURATION_MS = 8_000;

export type ToastIcon = 'success' | 'error' | 'send' | 'archive' | 'snooze' | 'queued';

export interface ToastOptions {
  message: string;
  icon?: ToastIcon;
  durationMs?: number;
  action?: { label: string; onPress: () => void };
}

interface Toast {
  message: string;
  icon: ToastIcon;
  durationMs: number;
  actionLabel?: string;
}

interface ToastState {
  current: Toast | null;
  openSheetCount: number;
}

const initialState: ToastState = { current: null, openSheetCount: 0 };

function clearToast(state: ToastState) {
  state.current = null;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown(state, { payload }: PayloadAction<Toast>) {
      state.current = payload;
    },
    toastDismissed: clearToast,
    toastActionPressed: clearToast,
    sheetOpened(state) {
      state.openSheetCount += 1;
    },
    sheetClosed(state) {
      state.openSheetCount -= 1;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, clearToast);
  },
  selectors: {
    selectToast: state => state.current,
    selectIsSheetOpen: state => state.openSheetCount > 0,
  },
});

export const { toastShown, toastDismissed, toastActionPressed, sheetOpened, sheetClosed } =
  toastSlice.actions;
export const { selectToast, selectIsSheetOpen } = toastSlice.selectors;

/** Replaces the current toast. A listener holds the callback, so the state stays serialisable. */
export function showToast({
  message,
  icon = 'success',
  durationMs = DEFAULT_DURATION_MS,
  action,
}: ToastOptions): AppThunk {
  return dispatch => {
    dispatch(toastShown({ message, icon, durationMs, actionLabel: action?.label }));
    dispatch(
      addListener({
        matcher: isAnyOf(toastActionPressed, toastDismissed, toastShown),
        effect: (nextAction, listener) => {
          listener.unsubscribe();
          if (toastActionPressed.match(nextAction)) {
            action?.onPress();
          }
        },
      }),
    );
  };
}
