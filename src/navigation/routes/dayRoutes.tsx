import { EmptySheet, EmptyTabScreen } from '../EmptyScreen';
import { SHEET_OPTIONS, Stack } from '../stack';
import type { TabRouteProps } from '../types';

export type DayTabParamList = {
  Day: { date?: string; eventId?: string } | undefined;
};

export type DayParamList = {
  FindTime:
    | { attendees?: { name: string; address: string }[]; title?: string; threadId?: string }
    | undefined;
};

export function DayRoute({ navigation }: TabRouteProps<'Day'>) {
  return <EmptyTabScreen title="Today" onOpenSettings={() => navigation.navigate('Settings')} />;
}

export const dayRoutes = (
  <Stack.Screen name="FindTime" component={EmptySheet} options={SHEET_OPTIONS} />
);
