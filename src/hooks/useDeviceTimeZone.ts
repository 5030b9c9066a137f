import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/ServicesContext';
import type { Unsubscribe } from '../services/unsubscribe';

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Reads the device's time zone again whenever the app returns to the foreground. */
export function useDeviceTimeZone(): string {
  return useSyncExternalStore(subscribeToAppState, useServices().device.getTimeZone);
}
