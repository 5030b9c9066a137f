import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { appStateChanged, networkChanged } from '../store/connectivitySlice';
import { useAppDispatch } from '../store/hooks';

export function useConnectivityEvents(): void {
  const dispatch = useAppDispatch();
  const { connectivity } = useServices();

  useEffect(
    () => connectivity.subscribe(hasNetwork => dispatch(networkChanged({ hasNetwork }))),
    [connectivity, dispatch],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      dispatch(appStateChanged({ isInForeground: appState !== 'background' })),
    );
    return () => subscription.remove();
  }, [dispatch]);
}
