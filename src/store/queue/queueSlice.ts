import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from '../sessionSlice';
import type { ActionMetadata, QueuedAction } from './types';

const COMPLETED_ACTION_LIFETIME_MS = 15 * 60_000;

interface QueueState {
  /** Oldest first. */
  actions: QueuedAction[];
}

type Completion = Pick<ActionMetadata, 'id' | 'completedAt'>;

const initialState: QueueState = { actions: [] };

function hasSameSubject(action: ActionMetadata, other: ActionMetadata): boolean {
  return action.userId === other.userId && action.subjectId === other.subjectId;
}

function isSuperseded(action: QueuedAction, newAction: QueuedAction): boolean {
  const isRepeated = action.type === newAction.type && hasSameSubject(action, newAction);
  if (action.completedAt === null) {
    return isRepeated || (action.status === 'failed' && hasSameSubject(action, newAction));
  }
  // Each autosave holds the whole text, so keeping them all would exceed Android's storage limit.
  const isOutdatedSave = isRepeated && action.type === 'saveDraft';
  return isOutdatedSave || newAction.createdAt - action.completedAt > COMPLETED_ACTION_LIFETIME_MS;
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
    actionCompleted(state, { payload }: PayloadAction<Completion>) {
      const index = state.actions.findIndex(({ id }) => id === payload.id);
      if (index === -1) {
        return;
      }
      const action = Object.assign(state.actions[index], payload, { status: 'completed' });
      state.actions = state.actions.filter(
        other => other.status !== 'failed' || !hasSameSubject(other, action),
      );
    },
    actionRemoved(state, { payload: actionId }: PayloadAction<string>) {
      state.actions = state.actions.filter(({ id }) => id !== actionId);
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, (state, { payload: reason }) => ({
      actions:
        reason === 'expired' ? state.actions.filter(({ status }) => status !== 'completed') : [],
    }));
  },
});

export const { actionAdded, actionUpdated, actionCompleted, actionRemoved } = queueSlice.actions;
