import { version } from '../../package.json';
import type { Connectivity, Device, Services } from '../../src/services/types';
import { consoleCrashReporter } from '../fakes/crashReporter';
import { authBrowser } from './authBrowser';
import DateTimePicker from './components/DateTimePicker';
import HtmlMessageView from './components/HtmlMessageView';
import OAuthView from './components/OAuthView';
import { TOKEN_STORAGE_KEY } from './fakes';

const connectivity: Connectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: subscription.signal });
    window.addEventListener('offline', () => listener(false), { signal: subscription.signal });
    // navigator.onLine is false on a host that has only a loopback interface.
    listener(true);
    return () => subscription.abort();
  },
};

const { hour12 } = Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions();

const device: Device = {
  getAppVersion: () => version,
  getLocale: () => navigator.language,
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  uses24HourClock: () => !hour12,
};

export const browserServices: Omit<Services, 'billing' | 'push'> = {
  apiUrl: import.meta.env.API_URL,
  createSocket: url => new WebSocket(url),
  appearance: {
    setTheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
  },
  authBrowser,
  components: { DateTimePicker, HtmlMessageView, OAuthView },
  connectivity,
  crashReporter: consoleCrashReporter,
  device,
  haptics: { playSuccess: () => undefined },
  links: {
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
    openSystemSettings: async () => console.info('A phone opens its system settings here.'),
  },
  tokenStorage: {
    getToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
    setToken: async token => localStorage.setItem(TOKEN_STORAGE_KEY, token),
    clearToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
  },
};
