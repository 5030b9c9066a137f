import EmptyScreen from '../EmptyScreen';
import { MODAL_OPTIONS, Stack } from '../stack';

export type CustomerParamList = {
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
};

export const customerRoutes = (
  <>
    <Stack.Screen name="Settings" component={EmptyScreen} />
    <Stack.Screen name="Accounts" component={EmptyScreen} />
    <Stack.Screen name="WritingSamples" component={EmptyScreen} />
    <Stack.Screen name="WorkingHours" component={EmptyScreen} />
    <Stack.Screen name="TimeZone" component={EmptyScreen} />
    <Stack.Screen name="HolidayRegion" component={EmptyScreen} />
    <Stack.Screen name="Subscription" component={EmptyScreen} />
    <Stack.Screen name="Paywall" component={EmptyScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="Team" component={EmptyScreen} />
  </>
);
