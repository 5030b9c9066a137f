import {
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import { persistStore } from 'redux-persist';
import { api } from '../api/generated';
import { createHttpClient } from '../api/httpClient';
import type { Services } from '../services/types';
import { appStateChanged } from './connectivitySlice';
import { offlineCacheMiddleware } from './offlineCache';
import { addQueueRunner } from './queue/runner';
import { createRootReducer } from './rootReducer';
import { addSyncListeners } from './syncListeners';

export interface ThunkExtra {
  services: Services;
  httpClient: AxiosInstance;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ReturnType<typeof createStore>['store']['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
type ListenerDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type StartListening = TypedStartListening<RootState, ListenerDispatch, ThunkExtra>;

export function createStore(services: Services) {
  const extra: ThunkExtra = { services, httpClient: createHttpClient(services) };
  const listeners = createListenerMiddleware<RootState, ListenerDispatch, ThunkExtra>({
    extra,
    onError: error => services.crashReporter.reportError(error),
  });
  const store = configureStore({
    reducer: createRootReducer(),
    middleware: getDefaultMiddleware =>
      // Both development checks traverse the whole mail cache on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(offlineCacheMiddleware, api.middleware),
  });
  const persistor = persistStore(store);

  addSyncListeners(listeners.startListening);
  addQueueRunner(listeners.startListening);
  listeners.startListening({
    matcher: isAnyOf(appStateChanged, api.util.resetApiState),
    effect: () => persistor.flush(),
  });

  return { store, persistor };
}
