import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useOfflineSubscriptions } from '../hooks/useOfflineSubscriptions';
import { BriefRoute, InsightsRoute } from './routes/assistantRoutes';
import { DayRoute } from './routes/dayRoutes';
import { HomeRoute } from './routes/mailRoutes';
import TabBar from './TabBar';
import type { TabParamList } from './types';
import { useNotificationLinks } from './useNotificationLinks';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export default function TabNavigator() {
  useNotificationLinks();
  useOfflineSubscriptions();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen name="Home" component={HomeRoute} />
      <Tab.Screen name="Day" component={DayRoute} />
      <Tab.Screen name="Brief" component={BriefRoute} />
      <Tab.Screen name="Insights" component={InsightsRoute} />
    </Tab.Navigator>
  );
}
