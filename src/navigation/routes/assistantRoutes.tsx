import { useIsFocused } from '@react-navigation/native';
import type { AgentKey } from '../../api/agents';
import AgentSettingsScreen from '../../screens/AgentSettingsScreen';
import AgentsScreen from '../../screens/AgentsScreen';
import BriefScreen from '../../screens/BriefScreen';
import InsightsScreen from '../../screens/InsightsScreen';
import PersonScreen from '../../screens/PersonScreen';
import { Stack } from '../stack';
import type { RouteProps, TabRouteProps } from '../types';

const LOCKED_AGENT_PAYWALL_PARAMS = { reason: 'tier_limit_scheduling' };

export type AssistantTabParamList = {
  Brief: undefined;
  Insights: undefined;
};

export type AssistantParamList = {
  Agents: undefined;
  AgentSettings: { agentKey: AgentKey };
  Person: { address: string };
};

export function BriefRoute({ navigation }: TabRouteProps<'Brief'>) {
  const isFocused = useIsFocused();

  return (
    <BriefScreen
      isFocused={isFocused}
      onOpenEvent={(date, eventId) => navigation.navigate('Day', { date, eventId })}
      onOpenProposal={(date, proposalId) => navigation.navigate('Day', { date, proposalId })}
      onOpenReview={() => navigation.navigate('Review')}
      onOpenSettings={() => navigation.navigate('Settings')}
      onOpenThread={threadId => navigation.navigate('Thread', { threadId })}
    />
  );
}

export function InsightsRoute({ navigation }: TabRouteProps<'Insights'>) {
  return (
    <InsightsScreen
      onOpenInbox={() => navigation.navigate('Home')}
      onOpenSettings={() => navigation.navigate('Settings')}
    />
  );
}

function AgentsRoute({ navigation }: RouteProps<'Agents'>) {
  return (
    <AgentsScreen
      onBack={navigation.goBack}
      onOpenAgent={agentKey => navigation.navigate('AgentSettings', { agentKey })}
      onOpenPaywall={() => navigation.navigate('Paywall', LOCKED_AGENT_PAYWALL_PARAMS)}
    />
  );
}

function AgentSettingsRoute({ navigation, route }: RouteProps<'AgentSettings'>) {
  return (
    <AgentSettingsScreen
      agentKey={route.params.agentKey}
      onBack={navigation.goBack}
      onOpenPaywall={() => navigation.navigate('Paywall', LOCKED_AGENT_PAYWALL_PARAMS)}
      onOpenThread={threadId => navigation.navigate('Thread', { threadId })}
      onOpenWritingSamples={() => navigation.navigate('WritingSamples')}
    />
  );
}

function PersonRoute({ navigation, route }: RouteProps<'Person'>) {
  return (
    <PersonScreen
      address={route.params.address}
      onBack={navigation.goBack}
      onFindTime={person => navigation.navigate('FindTime', { attendees: [person] })}
      onOpenProposal={(date, proposalId) =>
        navigation.popTo('Tabs', { screen: 'Day', params: { date, proposalId } })
      }
      onOpenThread={threadId => navigation.navigate('Thread', { threadId })}
      onWrite={person => navigation.navigate('Compose', { to: [person] })}
    />
  );
}

export const assistantRoutes = (
  <>
    <Stack.Screen name="Agents" component={AgentsRoute} />
    <Stack.Screen name="AgentSettings" component={AgentSettingsRoute} />
    <Stack.Screen name="Person" component={PersonRoute} />
  </>
);
