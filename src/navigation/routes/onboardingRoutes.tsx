import type { EmailVerificationResponse } from '../../api/generated';
import type { SentCode } from '../../components/onboarding/EmailForm';
import CodeEntryScreen from '../../screens/CodeEntryScreen';
import ConnectAccountsScreen from '../../screens/ConnectAccountsScreen';
import VerifyEmailScreen from '../../screens/VerifyEmailScreen';
import WelcomeScreen from '../../screens/WelcomeScreen';
import { Stack } from '../stack';
import type { RouteProps } from '../types';

export type OnboardingParamList = {
  Welcome: undefined;
  VerifyEmail: EmailVerificationResponse;
  CodeEntry: SentCode & { linkToken?: string };
  ConnectAccounts: undefined;
};

function WelcomeRoute({ navigation }: RouteProps<'Welcome'>) {
  return (
    <WelcomeScreen
      onCodeSent={sentCode => navigation.navigate('CodeEntry', sentCode)}
      onVerifyEmail={verification => navigation.navigate('VerifyEmail', verification)}
    />
  );
}

function VerifyEmailRoute({ navigation, route }: RouteProps<'VerifyEmail'>) {
  const { email, linkToken } = route.params;
  return (
    <VerifyEmailScreen
      suggestedEmail={email ?? undefined}
      onCodeSent={sentCode => navigation.navigate('CodeEntry', { ...sentCode, linkToken })}
      onBack={navigation.goBack}
    />
  );
}

function CodeEntryRoute({ navigation, route }: RouteProps<'CodeEntry'>) {
  return <CodeEntryScreen {...route.params} onBack={navigation.goBack} />;
}

function ConnectAccountsRoute({ navigation }: RouteProps<'ConnectAccounts'>) {
  return <ConnectAccountsScreen onOpenSettings={() => navigation.navigate('Settings')} />;
}

export const signInRoutes = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeRoute} />
    <Stack.Screen name="VerifyEmail" component={VerifyEmailRoute} />
    <Stack.Screen name="CodeEntry" component={CodeEntryRoute} />
  </>
);

export const onboardingRoutes = (
  <Stack.Screen name="ConnectAccounts" component={ConnectAccountsRoute} />
);
