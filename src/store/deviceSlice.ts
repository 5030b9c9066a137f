import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

interface DeviceState {
  /** The device's time zone at sign-in, or when the user last answered the offer to follow it. */
  acknowledgedTimeZone: string | null;
}

const initialState: DeviceState = { acknowledgedTimeZone: null };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    timeZoneAcknowledged(state, { payload }: PayloadAction<string>) {
      state.acknowledgedTimeZone = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectAcknowledgedTimeZone: state => state.acknowledgedTimeZone,
  },
});

export const { timeZoneAcknowledged } = deviceSlice.actions;
export const { selectAcknowledgedTimeZone } = deviceSlice.selectors;
