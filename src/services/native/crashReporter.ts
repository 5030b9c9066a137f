import Bugsnag, { type Event } from '@bugsnag/react-native';
import NativeBuildSettings from '../../../specs/NativeBuildSettings';
import type { CrashReporter } from '../types';

const REDACTED_MESSAGE = '[REDACTED]';

/** An error's message can quote mail. Its class and stack trace are enough to locate the fault. */
function redactMessages(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = REDACTED_MESSAGE;
  }
}

/** The API key, breadcrumb types and redacted keys can be set only in native code. */
export function startCrashReporter(): CrashReporter {
  if (!NativeBuildSettings.isCrashReportingEnabled()) {
    return { setUserId: () => undefined, reportError: () => undefined };
  }

  Bugsnag.start({ onError: redactMessages });
  return {
    setUserId: userId => Bugsnag.setUser(userId ?? undefined),
    // Bugsnag would attach a value that is not an Error to the report.
    reportError: error =>
      Bugsnag.notify(error instanceof Error ? error : new Error(REDACTED_MESSAGE)),
  };
}
