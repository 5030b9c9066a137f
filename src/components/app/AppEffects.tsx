import { useEffect } from 'react';
import { useConnectivityEvents } from '../../hooks/useConnectivityEvents';
import { useToastLifetime } from '../../hooks/useToastLifetime';
import { useAppDispatch } from '../../store/hooks';
import { restoreSession } from '../../store/sessionThunks';

/** Runs the effects that last as long as the app. */
export default function AppEffects() {
  const dispatch = useAppDispatch();

  useConnectivityEvents();
  useToastLifetime();
  useEffect(() => {
    dispatch(restoreSession());
  }, [dispatch]);

  return null;
}
