import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PushPermission } from '../services/push';

interface NotificationState {
  /** Null until the system has reported it. */
  permission: PushPermission | null;
}

const initialState: NotificationState = { permission: null };

export const notificationSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionReported(state, { payload }: PayloadAction<PushPermission>) {
      state.permission = payload;
    },
  },
  selectors: {
    selectNotificationPermission: state => state.permission,
  },
});

export const { permissionReported } = notificationSlice.actions;
export const { selectNotificationPermission } = notificationSlice.selectors;
