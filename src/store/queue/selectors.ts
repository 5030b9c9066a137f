import { createSelector } from '@reduxjs/toolkit';
import { selectIsOffline } from '../connectivitySlice';
import { selectCurrentUser } from '../currentUser';
import type { RootState } from '../store';
import type { QueuedAction } from './types';

/** The signed-in user's actions, oldest first. */
export const selectQueuedActions = createSelector(
  [(state: RootState) => state.queue.actions, (state: RootState) => selectCurrentUser(state)?.id],
  (actions, userId) => actions.filter(action => action.userId === userId),
);

export function selectNextAction(state: RootState): QueuedAction | undefined {
  return selectQueuedActions(state).find(action => action.status === 'pending');
}

/** True while pending actions wait for the network or a retry, and so show as "Queued". */
export function selectIsQueueBlocked(state: RootState): boolean {
  return selectIsOffline(state) || Boolean(selectNextAction(state)?.attempts);
}
