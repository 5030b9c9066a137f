import EmptyScreen from '../EmptyScreen';
import { Stack } from '../stack';

export type OnboardingParamList = {
  Welcome: undefined;
  CodeEntry: { email: string };
  ConnectAccounts: undefined;
};

export const signInRoutes = (
  <>
    <Stack.Screen name="Welcome" component={EmptyScreen} />
    <Stack.Screen name="CodeEntry" component={EmptyScreen} />
  </>
);

export const onboardingRoutes = <Stack.Screen name="ConnectAccounts" component={EmptyScreen} />;
