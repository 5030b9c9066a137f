import type { CrashReporter } from '../../src/services/types';

export const consoleCrashReporter: CrashReporter = {
  setUserId: () => undefined,
  reportError: error => console.error(error),
};
