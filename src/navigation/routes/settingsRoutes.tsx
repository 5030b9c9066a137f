import AccountsScreen from '../../screens/AccountsScreen';
import HolidayRegionScreen from '../../screens/HolidayRegionScreen';
import LicensesScreen from '../../screens/LicensesScreen';
import PaywallScreen from '../../screens/PaywallScreen';
import PrivacyScreen from '../../screens/PrivacyScreen';
import SettingsScreen from '../../screens/SettingsScreen';
import SubscriptionScreen from '../../screens/SubscriptionScreen';
import TeamScreen from '../../screens/TeamScreen';
import TimeZoneScreen from '../../screens/TimeZoneScreen';
import WorkingHoursScreen from '../../screens/WorkingHoursScreen';
import WritingSamplesScreen from '../../screens/WritingSamplesScreen';
import { MODAL_OPTIONS, Stack } from '../stack';
import type { RouteProps } from '../types';

export type SettingsParamList = {
  Settings: undefined;
  Accounts: undefined;
  WritingSamples: undefined;
  WorkingHours: undefined;
  TimeZone: undefined;
  HolidayRegion: undefined;
  Subscription: undefined;
  /** `reason` is the `tier_limit_…` error code that opened it. */
  Paywall: { reason?: string } | undefined;
  Team: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

function SettingsRoute({ navigation }: RouteProps<'Settings'>) {
  return <SettingsScreen onOpen={name => navigation.navigate(name)} onBack={navigation.goBack} />;
}

function AccountsRoute({ navigation }: RouteProps<'Accounts'>) {
  return (
    <AccountsScreen
      onOpenPaywall={() => navigation.navigate('Paywall', { reason: 'tier_limit_accounts' })}
      onBack={navigation.goBack}
    />
  );
}

function WritingSamplesRoute({ navigation }: RouteProps<'WritingSamples'>) {
  return <WritingSamplesScreen onBack={navigation.goBack} />;
}

function WorkingHoursRoute({ navigation }: RouteProps<'WorkingHours'>) {
  return <WorkingHoursScreen onBack={navigation.goBack} />;
}

function TimeZoneRoute({ navigation }: RouteProps<'TimeZone'>) {
  return <TimeZoneScreen onBack={navigation.goBack} />;
}

function HolidayRegionRoute({ navigation }: RouteProps<'HolidayRegion'>) {
  return <HolidayRegionScreen onBack={navigation.goBack} />;
}

function SubscriptionRoute({ navigation }: RouteProps<'Subscription'>) {
  return (
    <SubscriptionScreen
      onOpenPaywall={() => navigation.navigate('Paywall')}
      onBack={navigation.goBack}
    />
  );
}

function PaywallRoute({ navigation, route }: RouteProps<'Paywall'>) {
  function handleClose() {
    // A purchase can finish after the Paywall has closed.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return <PaywallScreen reason={route.params?.reason} onClose={handleClose} />;
}

function TeamRoute({ navigation }: RouteProps<'Team'>) {
  return (
    <TeamScreen
      onOpenPaywall={() => navigation.navigate('Paywall', { reason: 'tier_limit_teams' })}
      onBack={navigation.goBack}
    />
  );
}

function PrivacyRoute({ navigation }: RouteProps<'Privacy'>) {
  return (
    <PrivacyScreen onOpenTeam={() => navigation.navigate('Team')} onBack={navigation.goBack} />
  );
}

function LicensesRoute({ navigation }: RouteProps<'Licenses'>) {
  return <LicensesScreen onBack={navigation.goBack} />;
}

export const settingsRoutes = (
  <>
    <Stack.Screen name="Settings" component={SettingsRoute} />
    <Stack.Screen name="Accounts" component={AccountsRoute} />
    <Stack.Screen name="WritingSamples" component={WritingSamplesRoute} />
    <Stack.Screen name="WorkingHours" component={WorkingHoursRoute} />
    <Stack.Screen name="TimeZone" component={TimeZoneRoute} />
    <Stack.Screen name="HolidayRegion" component={HolidayRegionRoute} />
    <Stack.Screen name="Subscription" component={SubscriptionRoute} />
    <Stack.Screen name="Paywall" component={PaywallRoute} options={MODAL_OPTIONS} />
    <Stack.Screen name="Team" component={TeamRoute} />
    <Stack.Screen name="Privacy" component={PrivacyRoute} />
    <Stack.Screen name="Licenses" component={LicensesRoute} />
  </>
);
