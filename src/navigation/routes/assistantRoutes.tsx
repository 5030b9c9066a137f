import EmptyScreen, { EmptyTabScreen } from '../EmptyScreen';
import { Stack } from '../stack';
import type { TabRouteProps } from '../types';

export type AssistantTabParamList = {
  Brief: undefined;
  Insights: undefined;
};

export type AssistantParamList = {
  Agents: undefined;
  AgentSettings: { agentKey: string };
  Person: { address: string };
};

export function BriefRoute({ navigation }: TabRouteProps<'Brief'>) {
  return <EmptyTabScreen title="Brief" onOpenSettings={() => navigation.navigate('Settings')} />;
}

export function InsightsRoute({ navigation }: TabRouteProps<'Insights'>) {
  return <EmptyTabScreen title="Insights" onOpenSettings={() => navigation.navigate('Settings')} />;
}

export const assistantRoutes = (
  <>
    <Stack.Screen name="Agents" component={EmptyScreen} />
    <Stack.Screen name="AgentSettings" component={EmptyScreen} />
    <Stack.Screen name="Person" component={EmptyScreen} />
  </>
);
