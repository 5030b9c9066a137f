import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { hasNetwork: true, wasLastRequestAnswered: true, isInForeground: true },
  reducers: {
    networkChanged(state, { payload }: PayloadAction<{ hasNetwork: boolean }>) {
      state.hasNetwork = payload.hasNetwork;
    },
    requestSettled(state, { payload }: PayloadAction<{ wasAnswered: boolean }>) {
      state.wasLastRequestAnswered = payload.wasAnswered;
    },
    appStateChanged(state, { payload }: PayloadAction<{ isInForeground: boolean }>) {
      state.isInForeground = payload.isInForeground;
    },
  },
  selectors: {
    selectHasNetwork: state => state.hasNetwork,
    selectIsInForeground: state => state.isInForeground,
    selectIsOffline: state => !state.hasNetwork || !state.wasLastRequestAnswered,
    selectCanSync: state => state.hasNetwork && state.isInForeground,
  },
});

export const { networkChanged, requestSettled, appStateChanged } = connectivitySlice.actions;
export const { selectHasNetwork, selectIsInForeground, selectIsOffline, selectCanSync } =
  connectivitySlice.selectors;
