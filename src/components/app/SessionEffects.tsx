import { useBriefAlert } from '../../hooks/useBriefAlert';
import { useCrashReportUser } from '../../hooks/useCrashReportUser';
import { useLiveUpdates } from '../../hooks/useLiveUpdates';
import { useStoreTransactions } from '../../hooks/useStoreTransactions';
import TimeZoneOffer from '../settings/TimeZoneOffer';

/** Runs the effects that last as long as a user is signed in. */
export default function SessionEffects() {
  useBriefAlert();
  useCrashReportUser();
  useLiveUpdates();
  useStoreTransactions();

  return <TimeZoneOffer />;
}
