import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from '../sessionSlice';
import type { ActionMetadata, QueuedAction } from './types';

const COMPLETED_ACTION_LIFETIME_MS = 15 * 60_000;

export interface QueueState {
  /** Oldest first. */
  actions: QueuedAction[];
}

const initialState: QueueState = { actions: [] };

function isSuperseded(action: QueuedAction, newAction: QueuedAction): boolean {
  if (action.completedAt !== null) {
    return newAction.createdAt - action.completedAt > COMPLETED_ACTION_LIFETIME_MS;
  }
  const isSameSubject =
    action.userId === newAction.userId && action.subjectId === newAction.subjectId;
  return isSameSubject && (action.status === 'failed' || action.type === newAction.type);
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    actionAdded(state, { payload: newAction }: PayloadAction<QueuedAction>) {
      state.actions = state.actions.filter(action => !isSuperseded(action, newAction));
      // Actions run in order, so an earlier one's debounce must not delay the new one.
      for (const action of state.actions) {
        if (!action.wasTransmitted) {
          action.runAt = Math.min(action.runAt, newAction.runAt);
        }
      }
      state.actions.push(newAction);
    },
    actionUpdated(state, { payload }: PayloadAction<Partial<ActionMetadata> & { id: string }>) {
      const action = state.actions.find(({ id }) => id === payload.id);
      if (action) {
        Object.assign(action, payload);
      }
    },
    actionRemoved(state, { payload: actionId }: PayloadAction<string>) {
      state.actions = state.actions.filter(({ id }) => id !== actionId);
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, (state, { payload: reason }) =>
      reason === 'signedOut' ? initialState : state,
    );
  },
});

export const { actionAdded, actionUpdated, actionRemoved } = queueSlice.actions;
