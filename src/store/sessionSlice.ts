import { createAction, createSlice } from '@reduxjs/toolkit';

/** "expired" is the server's decision, so unsent work should wait for the next sign-in. */
export type SessionEndReason = 'expired' | 'signedOut';

interface SessionState {
  status: 'restoring' | 'signedIn' | 'signedOut';
  /** Keeps Connect Accounts open after the first account, until the user continues. */
  isOnboarding: boolean;
}

const initialState: SessionState = { status: 'restoring', isOnboarding: false };

/** The server refused the session token. */
export const sessionRejected = createAction('session/rejected');
export const sessionEnded = createAction<SessionEndReason>('session/ended');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state) {
      state.status = 'signedIn';
    },
    onboardingStarted(state) {
      state.isOnboarding = true;
    },
    onboardingCompleted(state) {
      state.isOnboarding = false;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => ({ status: 'signedOut', isOnboarding: false }));
  },
  selectors: {
    selectSessionStatus: state => state.status,
    selectIsOnboarding: state => state.isOnboarding,
  },
});

export const { sessionStarted, onboardingStarted, onboardingCompleted } = sessionSlice.actions;
export const { selectSessionStatus, selectIsOnboarding } = sessionSlice.selectors;
