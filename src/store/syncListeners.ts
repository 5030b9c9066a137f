import { addTagTypes, api } from '../api/generated';
import { i18n } from '../i18n';
import { requestSettled, selectCanSync } from './connectivitySlice';
import { sessionRejected } from './sessionSlice';
import { endSession } from './sessionThunks';
import type { StartListening } from './store';
import { showToast } from './toastSlice';

const UNANSWERED_RETRY_DELAY_MS = 10_000;

export function refetchActiveQueries() {
  return api.util.invalidateTags([...addTagTypes]);
}

export function addSyncListeners(startListening: StartListening): void {
  startListening({
    actionCreator: sessionRejected,
    effect: async (_action, { dispatch }) => {
      await dispatch(endSession('expired'));
      dispatch(showToast({ message: i18n.t('errors.unauthorized'), icon: 'error' }));
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectCanSync(state) && !selectCanSync(previousState),
    effect: (_action, { dispatch }) => {
      dispatch(refetchActiveQueries());
    },
  });

  startListening({
    predicate: action => requestSettled.match(action) && !action.payload.wasAnswered,
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      await delay(UNANSWERED_RETRY_DELAY_MS);
      if (selectCanSync(getState())) {
        dispatch(refetchActiveQueries());
      }
    },
  });
}
