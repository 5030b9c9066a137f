import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { tierLimitReached } from '../api/baseApi';
import LaunchView from '../components/app/LaunchView';
import SessionEffects from '../components/app/SessionEffects';
import { useAppDispatch } from '../store/hooks';
import { linking } from './linking';
import { assistantRoutes } from './routes/assistantRoutes';
import { composeRoutes } from './routes/composeRoutes';
import { dayRoutes } from './routes/dayRoutes';
import { mailRoutes } from './routes/mailRoutes';
import { onboardingRoutes, signInRoutes } from './routes/onboardingRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { Stack } from './stack';
import TabNavigator from './TabNavigator';
import type { RootParamList } from './types';
import { useNavigationTheme } from './useNavigationTheme';
import { useSessionStage } from './useSessionStage';

export default function RootNavigator() {
  const dispatch = useAppDispatch();
  const navigationRef = useNavigationContainerRef<RootParamList>();
  const theme = useNavigationTheme();
  const { stage, error } = useSessionStage();

  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: tierLimitReached,
          effect: ({ payload }) => navigationRef.navigate('Paywall', { reason: payload }),
        }),
      ),
    [dispatch, navigationRef],
  );

  if (stage === 'loading') {
    return <LaunchView error={error} />;
  }
  return (
    <NavigationContainer ref={navigationRef} linking={linking} theme={theme}>
      {stage !== 'signedOut' && <SessionEffects />}
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {stage === 'signedOut' && signInRoutes}
        {stage === 'onboarding' && onboardingRoutes}
        {stage === 'main' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {mailRoutes}
            {dayRoutes}
            {assistantRoutes}
            {composeRoutes}
          </>
        )}
        {/* Settings and the Paywall also serve a user who has no account yet. */}
        {stage !== 'signedOut' && <Stack.Group navigationKey={stage}>{settingsRoutes}</Stack.Group>}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
