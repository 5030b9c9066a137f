import type { AxiosAdapter } from 'axios';
import type { Billing } from './billing';
import type { NativeComponents } from './nativeComponents';
import type { Push } from './push';
import type { Unsubscribe } from './unsubscribe';

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
}

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** The system's in-app browser. */
export interface AuthBrowser {
  /** Where the server redirects at the end of every OAuth flow, including those in `OAuthView`. */
  returnUrl: string;
  /** Resolves to `returnUrl` with its query string, or to null when the user closes the browser. */
  authorize(authorizationUrl: string): Promise<string | null>;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

interface Haptics {
  playSuccess(): void;
}

export interface Connectivity {
  /** Calls `listener` with the current value and after every change. */
  subscribe(listener: (hasNetwork: boolean) => void): Unsubscribe;
}

export interface Device {
  getAppVersion(): string;
  /** An IANA name. */
  getTimeZone(): string;
  /** A BCP 47 tag. */
  getLocale(): string;
  uses24HourClock(): boolean;
}

type ThemePreference = 'light' | 'dark' | 'system';

export interface Appearance {
  /** Applies the theme to system-drawn views such as the keyboard and the pickers. */
  setTheme(theme: ThemePreference): void;
}

/** The part of `WebSocket` that live updates use. */
export interface LiveSocket {
  addEventListener(type: 'open', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data?: unknown }) => void): void;
  addEventListener(type: 'close', listener: (event: { code?: number }) => void): void;
  send(data: string): void;
  close(): void;
}

/** Everything that an entry point hands to the app. */
export interface Services {
  /** Without a trailing slash. */
  apiUrl: string;
  /** Defaults to axios's own adapter. */
  httpAdapter?: AxiosAdapter;
  createSocket(url: string): LiveSocket;
  appearance: Appearance;
  authBrowser: AuthBrowser;
  billing: Billing;
  components: NativeComponents;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  device: Device;
  haptics: Haptics;
  links: Links;
  push: Push;
  tokenStorage: TokenStorage;
}
