import { useCrashReportUser } from '../../hooks/useCrashReportUser';
import { useLiveUpdates } from '../../hooks/useLiveUpdates';

/** Runs the effects that last as long as a user is signed in. */
export default function SessionEffects() {
  useCrashReportUser();
  useLiveUpdates();

  return null;
}
