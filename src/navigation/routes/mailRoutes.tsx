import EmptyScreen, { EmptyTabScreen } from '../EmptyScreen';
import { Stack } from '../stack';
import type { TabRouteProps } from '../types';

export type MailTabParamList = {
  Home: undefined;
};

export type MailParamList = {
  Thread: { threadId: string; isEditing?: boolean };
  Snoozed: undefined;
};

export function HomeRoute({ navigation }: TabRouteProps<'Home'>) {
  return <EmptyTabScreen title="Inbox" onOpenSettings={() => navigation.navigate('Settings')} />;
}

export const mailRoutes = (
  <>
    <Stack.Screen name="Thread" component={EmptyScreen} />
    <Stack.Screen name="Snoozed" component={EmptyScreen} />
  </>
);
