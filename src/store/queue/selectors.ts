import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectIsOffline } from '../connectivitySlice';
import { selectCurrentUser } from '../currentUser';
import type { RootState } from '../store';
import type { QueuedAction } from './types';

/** The signed-in user's actions, oldest first. */
export const selectQueuedActions = createSelector(
  [(state: RootState) => state.queue.actions, (state: RootState) => selectCurrentUser(state)?.id],
  (actions, userId) => actions.filter(action => action.userId === userId),
);

/** Keeps its identity while only other actions change. */
export const selectProposalActions = createSelector(
  [selectQueuedActions],
  actions => actions.filter(({ payload }) => 'proposalId' in payload),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export function selectNextAction(state: RootState): QueuedAction | undefined {
  return selectQueuedActions(state).find(action => action.status === 'pending');
}

/** True while pending actions wait for the network or a retry, and so show as "Queued". */
export function selectIsQueueBlocked(state: RootState): boolean {
  return selectIsOffline(state) || Boolean(selectNextAction(state)?.attempts);
}
