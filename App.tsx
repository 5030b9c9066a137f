import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppEffects from './src/components/app/AppEffects';
import CrashRecovery from './src/components/app/CrashRecovery';
import { ErrorBoundary } from './src/components/ui';
import { i18n } from './src/i18n';
import RootNavigator from './src/navigation/RootNavigator';
import { ServicesContext } from './src/services/ServicesContext';
import type { Services } from './src/services/types';
import StoreProvider from './src/store/StoreProvider';
import UserThemeProvider from './src/theme/UserThemeProvider';

interface Props {
  services: Services;
}

export default function App({ services }: Props) {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <StoreProvider>
          <AppEffects />
          <UserThemeProvider>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <KeyboardProvider>
                  <ErrorBoundary renderFallback={retry => <CrashRecovery onRetry={retry} />}>
                    <RootNavigator />
                  </ErrorBoundary>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </UserThemeProvider>
        </StoreProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
