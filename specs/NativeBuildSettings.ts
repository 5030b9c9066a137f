import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** The build's `DAYFOLD_API_URL`, without a trailing slash. */
  getApiUrl(): string;
  /** False in a build without `DAYFOLD_BUGSNAG_API_KEY`. */
  isCrashReportingEnabled(): boolean;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBuildSettings');
