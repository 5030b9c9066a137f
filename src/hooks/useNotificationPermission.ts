import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { permissionReported, selectNotificationPermission } from '../store/notificationSlice';
import { useToast } from './useToast';

export function useNotificationPermission() {
  const { links, push } = useServices();
  const { showError } = useToast();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectNotificationPermission);

  /** The system shows no second prompt after a denial, so that case opens its settings. */
  function requestPermission(): void {
    if (permission === 'denied') {
      links.openSystemSettings().catch(showError);
    } else {
      push.register().then(answer => dispatch(permissionReported(answer)), showError);
    }
  }

  return { permission, requestPermission };
}
