import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { api } from '../api/generated';
import { connectivitySlice } from './connectivitySlice';
import { deviceSlice } from './deviceSlice';
import { notificationSlice } from './notificationSlice';
import { offlineCacheTransform } from './offlineCache';
import { queueSlice } from './queue/queueSlice';
import { sessionSlice } from './sessionSlice';
import { toastSlice } from './toastSlice';

// Serialising the cache blocks taps. The store also flushes it when the app leaves the foreground.
const CACHE_WRITE_INTERVAL_MS = 10_000;

// By default, a read that takes over five seconds counts as empty and is then overwritten.
const STORAGE_CONFIG = { storage: AsyncStorage, timeout: 0 };

export function createRootReducer() {
  return combineReducers({
    api: persistReducer<ReturnType<typeof api.reducer>>(
      {
        ...STORAGE_CONFIG,
        key: 'cache',
        whitelist: ['queries'],
        transforms: [offlineCacheTransform],
        throttle: CACHE_WRITE_INTERVAL_MS,
      },
      api.reducer,
    ),
    connectivity: connectivitySlice.reducer,
    device: persistReducer({ ...STORAGE_CONFIG, key: 'device' }, deviceSlice.reducer),
    notifications: notificationSlice.reducer,
    queue: persistReducer({ ...STORAGE_CONFIG, key: 'queue' }, queueSlice.reducer),
    session: sessionSlice.reducer,
    toast: toastSlice.reducer,
  });
}
