import { addListener } from '@reduxjs/toolkit';
import type { ApiError } from '../../api/errors';
import type { AppThunk } from '../store';
import { actionUpdated } from './queueSlice';
import { selectIsQueueBlocked, selectQueuedActions } from './selectors';

/** Resolves once the server has the draft's queued edits. Rejects with an `ApiError` otherwise. */
export function flushDraft(draftId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const findUnfinishedAction = () =>
      selectQueuedActions(getState()).find(
        ({ subjectId, status }) => subjectId === draftId && status !== 'completed',
      );
    const isSettled = () =>
      findUnfinishedAction()?.status !== 'pending' || selectIsQueueBlocked(getState());

    const debouncedAction = findUnfinishedAction();
    if (debouncedAction && !debouncedAction.wasTransmitted) {
      dispatch(actionUpdated({ id: debouncedAction.id, runAt: Date.now() }));
    }

    if (!isSettled()) {
      await new Promise<void>(resolve => {
        dispatch(
          addListener({
            predicate: isSettled,
            effect: (_action, listener) => {
              listener.unsubscribe();
              resolve();
            },
          }),
        );
      });
    }

    const unfinishedAction = findUnfinishedAction();
    if (unfinishedAction) {
      const error: ApiError = { status: null, code: unfinishedAction.errorCode ?? 'network_error' };
      throw error;
    }
  };
}
