import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AssistantParamList, AssistantTabParamList } from './routes/assistantRoutes';
import type { ComposeParamList } from './routes/composeRoutes';
import type { DayParamList, DayTabParamList } from './routes/dayRoutes';
import type { MailParamList, MailTabParamList } from './routes/mailRoutes';
import type { OnboardingParamList } from './routes/onboardingRoutes';
import type { SettingsParamList } from './routes/settingsRoutes';

export type TabParamList = MailTabParamList & DayTabParamList & AssistantTabParamList;

export type RootParamList = OnboardingParamList &
  SettingsParamList &
  MailParamList &
  DayParamList &
  AssistantParamList &
  ComposeParamList & { Tabs: NavigatorScreenParams<TabParamList> | undefined };

export type RouteProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type TabRouteProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RouteProps<'Tabs'>
>;
