import { Appearance, Linking, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { Services } from '../types';
import { authBrowser } from './authBrowser';
import { createBilling } from './billing';
import DateTimeDialog from './components/DateTimeDialog';
import DateTimeSheet from './components/DateTimeSheet';
import HtmlMessageView from './components/HtmlMessageView';
import OAuthView from './components/OAuthView';
import { createConnectivity } from './connectivity';
import { startCrashReporter } from './crashReporter';
import { device } from './device';
import { createPush } from './push';
import { APP_STORE, PLAY_STORE } from './stores';
import { tokenStorage } from './tokenStorage';

export function createNativeServices(apiUrl: string): Services {
  const crashReporter = startCrashReporter();
  const isIos = Platform.OS === 'ios';

  return {
    apiUrl,
    createSocket: url => new WebSocket(url),
    appearance: {
      setTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    },
    authBrowser,
    billing: createBilling(isIos ? APP_STORE : PLAY_STORE, crashReporter),
    components: {
      DateTimePicker: isIos ? DateTimeSheet : DateTimeDialog,
      HtmlMessageView,
      OAuthView,
    },
    connectivity: createConnectivity(apiUrl),
    crashReporter,
    device,
    haptics: { playSuccess: () => trigger('notificationSuccess') },
    links: {
      openUrl: url => Linking.openURL(url),
      openSystemSettings: () => Linking.openSettings(),
    },
    push: createPush(),
    tokenStorage,
  };
}
