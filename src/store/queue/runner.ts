import { getErrorMessage, isApiError, type ApiError } from '../../api/errors';
import { selectHasNetwork, selectIsInForeground } from '../connectivitySlice';
import { selectSessionStatus } from '../sessionSlice';
import type { AppThunk, RootState, StartListening } from '../store';
import { FAILURE_TOAST_DURATION_MS, showToast } from '../toastSlice';
import { getActionHandler } from './handlers';
import { actionCompleted, actionRemoved, actionUpdated } from './queueSlice';
import { selectNextAction } from './selectors';
import type { QueuedAction } from './types';

const MAX_ATTEMPTS = 5;
const INITIAL_BACKOFF_MS = 2_000;
const MAX_DELAY_MS = 30_000;

function selectRunnableAction(state: RootState): QueuedAction | undefined {
  const canRun = selectSessionStatus(state) === 'signedIn' && selectHasNetwork(state);
  return canRun ? selectNextAction(state) : undefined;
}

/** Sends the signed-in user's pending actions one at a time, in order. */
export function addQueueRunner(startListening: StartListening): void {
  let isRunning = false;
  startListening({
    predicate: (_action, state) => !isRunning && selectRunnableAction(state) !== undefined,
    effect: async (_action, { condition, dispatch, getState, pause }) => {
      isRunning = true;
      let action = selectRunnableAction(getState());
      while (action) {
        const awaitedAction = action;
        // The upper bound keeps the queue running after the device's clock is set back.
        const delayMs = Math.min(action.runAt - Date.now(), MAX_DELAY_MS);
        const hasChanged =
          delayMs > 0 &&
          (await condition(() => selectRunnableAction(getState()) !== awaitedAction, delayMs));
        if (!hasChanged) {
          await pause(dispatch(runAction(action)));
        }
        action = selectRunnableAction(getState());
      }
      isRunning = false;
    },
  });
}

function runAction(action: QueuedAction): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    dispatch(actionUpdated({ id: action.id, wasTransmitted: true }));
    try {
      await dispatch(getActionHandler(action.type).sendRequest(action.payload, action));
      dispatch(completeAction(action));
    } catch (error) {
      // No attempt is used if the device went offline, the session ended or the user undid it.
      if (selectRunnableAction(getState())?.id !== action.id) {
        return;
      }
      if (isApiError(error)) {
        dispatch(handleApiError(action, error));
      } else {
        services.crashReporter.reportError(error);
        dispatch(failAction(action, error, 'internal_error'));
      }
    }
  };
}

function completeAction({ id }: QueuedAction) {
  return actionCompleted({ id, completedAt: Date.now() });
}

function isTransientError({ status }: ApiError): boolean {
  return status === null || status === 429 || status >= 500;
}

function handleApiError(action: QueuedAction, error: ApiError): AppThunk {
  return dispatch => {
    const attempts = action.attempts + 1;
    if (getActionHandler(action.type).ignoredErrorCodes?.includes(error.code)) {
      dispatch(completeAction(action));
    } else if (!isTransientError(error)) {
      dispatch(failAction(action, error, error.code));
    } else if (attempts < MAX_ATTEMPTS) {
      const runAt = Date.now() + INITIAL_BACKOFF_MS * 2 ** action.attempts;
      dispatch(actionUpdated({ id: action.id, attempts, runAt }));
    } else {
      dispatch(failAction(action, error, null));
    }
  };
}

function failAction(action: QueuedAction, error: unknown, errorCode: string | null): AppThunk {
  return dispatch => {
    const { id, type, payload, attempts } = action;
    const handler = getActionHandler(type);
    dispatch(
      handler.isKeptOnFailure
        ? actionUpdated({ id, status: 'failed', attempts: attempts + 1, errorCode })
        : actionRemoved(id),
    );
    if (handler.getFailureMessage) {
      dispatch(notifyFailure(id, handler.getFailureMessage(payload), getErrorMessage(error)));
    }
  };
}

function notifyFailure(id: string, title: string, body: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const message = `${title} ${body}`;
    dispatch(showToast({ message, icon: 'error', durationMs: FAILURE_TOAST_DURATION_MS }));
    if (!selectIsInForeground(getState())) {
      services.push
        .scheduleLocal(new Date(), { id, title, body, url: 'dayfold://' })
        .catch(services.crashReporter.reportError);
    }
  };
}
