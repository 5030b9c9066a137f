import { useEffect } from 'react';
import { addTagTypes, api } from '../api/generated';
import { subscribeToLiveUpdates } from '../api/liveUpdates';
import { useServices } from '../services/ServicesContext';
import { selectCanSync } from '../store/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { sessionRejected } from '../store/sessionSlice';
import { refetchActiveQueries } from '../store/syncListeners';

export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const services = useServices();
  const canSync = useAppSelector(selectCanSync);

  useEffect(() => {
    if (!canSync) {
      return;
    }
    return subscribeToLiveUpdates(services, {
      onChange: topics =>
        dispatch(api.util.invalidateTags(addTagTypes.filter(tag => topics.includes(tag)))),
      onReady: () => dispatch(refetchActiveQueries()),
      onUnauthorized: () => dispatch(sessionRejected()),
    });
  }, [canSync, dispatch, services]);
}
