import { useBriefAlert } from '../../hooks/useBriefAlert';
import { useCrashReportUser } from '../../hooks/useCrashReportUser';
import { useLiveUpdates } from '../../hooks/useLiveUpdates';

/** Runs the effects that last as long as a user is signed in. */
export default function SessionEffects() {
  useBriefAlert();
  useCrashReportUser();
  useLiveUpdates();

  return null;
}
