import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';
import { useCurrentUser } from '../store/currentUser';

export function useCrashReportUser(): void {
  const { crashReporter } = useServices();
  const userId = useCurrentUser().id;

  useEffect(() => {
    crashReporter.setUserId(userId);
    return () => crashReporter.setUserId(null);
  }, [crashReporter, userId]);
}
