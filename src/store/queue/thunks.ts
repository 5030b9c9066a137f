import { v4 as createUuid } from 'uuid';
import { i18n } from '../../i18n';
import { selectCurrentUser } from '../currentUser';
import type { AppThunk } from '../store';
import { showToast, type ToastIcon } from '../toastSlice';
import type { DraftContent } from './draftActions';
import { getActionHandler } from './handlers';
import { actionAdded, actionRemoved, actionUpdated } from './queueSlice';
import { selectQueuedActions } from './selectors';
import type { NewAction, QueuedAction } from './types';

// The server delays a send or a booking by the same time.
export const UNDO_DURATION_MS = 5_000;

export interface UndoOptions {
  onUndone?: () => void;
}

interface UndoToast extends UndoOptions {
  message: string;
  icon: ToastIcon;
}

function isPendingDuplicate(action: QueuedAction, newAction: NewAction): boolean {
  return (
    action.status === 'pending' &&
    action.type === newAction.type &&
    JSON.stringify(action.payload) === JSON.stringify(newAction.payload)
  );
}

/** Returns the action's ID. A double tap returns the ID of the first tap's action. */
export function enqueueAction(newAction: NewAction): AppThunk<string> {
  return (dispatch, getState) => {
    const user = selectCurrentUser(getState());
    if (!user) {
      throw new Error(`Action ${newAction.type} requires a signed-in user`);
    }
    const lastAction = selectQueuedActions(getState()).at(-1);
    if (lastAction && isPendingDuplicate(lastAction, newAction)) {
      return lastAction.id;
    }

    const handler = getActionHandler(newAction.type);
    const id = createUuid();
    const now = Date.now();
    dispatch(
      actionAdded({
        ...newAction,
        id,
        userId: user.id,
        subjectId: handler.getSubjectId(newAction.payload),
        status: 'pending',
        attempts: 0,
        wasTransmitted: false,
        errorCode: null,
        createdAt: now,
        runAt: now + (handler.debounceMs ?? 0),
        completedAt: null,
      }),
    );
    return id;
  };
}

export function enqueueActionWithUndo(
  newAction: NewAction,
  { message, icon, onUndone }: UndoToast,
): AppThunk<string> {
  return dispatch => {
    const actionId = dispatch(enqueueAction(newAction));
    const handleUndo = () => {
      dispatch(undoAction(actionId));
      onUndone?.();
    };
    const action = { label: i18n.t('common.undo'), onPress: handleUndo };
    dispatch(showToast({ message, icon, durationMs: UNDO_DURATION_MS, action }));
    return actionId;
  };
}

/** Removes the action, and reverses it on the server if its request may have arrived. */
export function undoAction(actionId: string): AppThunk {
  return (dispatch, getState) => {
    const action = selectQueuedActions(getState()).find(({ id }) => id === actionId);
    dispatch(actionRemoved(actionId));
    const inverseAction =
      action?.wasTransmitted && getActionHandler(action.type).getUndoAction?.(action.payload);
    if (inverseAction) {
      dispatch(enqueueAction(inverseAction));
    }
  };
}

/** Keeps the idempotency key, because an attempt that timed out may have been committed. */
export function retryAction(actionId: string) {
  const now = Date.now();
  return actionUpdated({
    id: actionId,
    status: 'pending',
    attempts: 0,
    errorCode: null,
    createdAt: now,
    runAt: now,
  });
}

/** Call before an action that can be undone replaces the failed save, which holds the only copy. */
export function retryFailedSave(draftId: string): AppThunk {
  return (dispatch, getState) => {
    const failedSave = selectQueuedActions(getState()).find(
      ({ type, subjectId, status }) =>
        type === 'saveDraft' && subjectId === draftId && status === 'failed',
    );
    if (failedSave) {
      dispatch(retryAction(failedSave.id));
    }
  };
}

/** Text that continues under a new draft ID does not supersede its earlier actions. */
export function removeFailedDraftActions({ draftId, threadId }: DraftContent): AppThunk {
  function isDraftAction({ subjectId, payload }: QueuedAction): boolean {
    return threadId
      ? 'threadId' in payload && payload.threadId === threadId
      : subjectId === draftId;
  }

  return (dispatch, getState) => {
    selectQueuedActions(getState())
      .filter(action => action.status === 'failed' && isDraftAction(action))
      .forEach(({ id }) => dispatch(actionRemoved(id)));
  };
}
