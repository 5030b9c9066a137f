import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { RootParamList } from './types';

export const LINK_PREFIX = 'dayfold://';

export const linking: LinkingOptions<RootParamList> = {
  prefixes: [LINK_PREFIX],
  // The default drops the link after 150 ms, which a cold start can exceed.
  getInitialURL: () => Linking.getInitialURL(),
  // The auth browser consumes OAuth returns.
  filter: url => !url.startsWith(`${LINK_PREFIX}oauth`),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Day: 'day', Brief: 'brief', Insights: 'insights' } },
      Thread: 'threads/:threadId',
      Review: 'review',
      SavedDrafts: 'drafts',
      Person: 'people/:address',
      Agents: 'agents',
      Settings: 'settings',
      Accounts: 'accounts',
      Team: 'team',
    },
  },
};
