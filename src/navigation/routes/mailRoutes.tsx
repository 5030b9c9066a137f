import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ThreadResponse } from '../../api/generated';
import HomeScreen, { type HomeDestination } from '../../screens/HomeScreen';
import ReviewScreen from '../../screens/ReviewScreen';
import SearchScreen from '../../screens/SearchScreen';
import SnoozedScreen from '../../screens/SnoozedScreen';
import ThreadScreen from '../../screens/ThreadScreen';
import { removeSubjectPrefixes } from '../../utils/subject';
import { MODAL_OPTIONS, Stack } from '../stack';
import type { RouteProps, TabRouteProps } from '../types';

export type MailTabParamList = {
  Home: undefined;
};

export type MailParamList = {
  Thread: { threadId: string; isEditing?: boolean };
  Snoozed: undefined;
  Review: undefined;
  Search: undefined;
};

export function HomeRoute({ navigation }: TabRouteProps<'Home'>) {
  const handleOpen = useCallback(
    (destination: HomeDestination) => navigation.navigate(destination),
    [navigation],
  );
  const handleOpenThread = useCallback(
    (params: MailParamList['Thread']) => navigation.navigate('Thread', params),
    [navigation],
  );

  return (
    <HomeScreen
      onOpen={handleOpen}
      onOpenProposal={(date, proposalId) => navigation.navigate('Day', { date, proposalId })}
      onOpenThread={handleOpenThread}
    />
  );
}

function ThreadRoute({ navigation, route }: RouteProps<'Thread'>) {
  const { threadId, isEditing } = route.params;

  function handleSent() {
    const previousRoute = navigation.getState().routes.at(-2)?.name;
    if (previousRoute === 'Review' || previousRoute === 'SavedDrafts') {
      navigation.goBack();
    } else {
      navigation.popTo('Tabs', { screen: 'Home' });
    }
  }

  function handleFindTime({ accountId, subject, replyDefaults }: ThreadResponse) {
    const attendees = replyDefaults?.replyOptions.reply.to;
    navigation.navigate('FindTime', {
      accountId,
      attendees,
      title: removeSubjectPrefixes(subject),
    });
  }

  function handleForward({ latestMessageId }: ThreadResponse) {
    navigation.navigate('Compose', { forward: { threadId, messageId: latestMessageId } });
  }

  return (
    <ThreadScreen
      key={threadId}
      threadId={threadId}
      isEditing={isEditing}
      onBack={navigation.goBack}
      onSent={handleSent}
      onFindTime={handleFindTime}
      onForward={handleForward}
      onOpenPerson={address => navigation.push('Person', { address })}
    />
  );
}

function SnoozedRoute({ navigation }: RouteProps<'Snoozed'>) {
  return (
    <SnoozedScreen
      onBack={navigation.goBack}
      onOpenThread={threadId => navigation.navigate('Thread', { threadId })}
    />
  );
}

function ReviewRoute({ navigation }: RouteProps<'Review'>) {
  const isFocused = useIsFocused();

  return (
    <ReviewScreen
      isFocused={isFocused}
      onClose={navigation.goBack}
      onEditReply={threadId => navigation.navigate('Thread', { threadId, isEditing: true })}
    />
  );
}

function SearchRoute({ navigation }: RouteProps<'Search'>) {
  return (
    <SearchScreen
      onBack={navigation.goBack}
      onOpenThread={threadId => navigation.navigate('Thread', { threadId })}
      onOpenPerson={address => navigation.navigate('Person', { address })}
    />
  );
}

export const mailRoutes = (
  <>
    <Stack.Screen name="Thread" component={ThreadRoute} />
    <Stack.Screen name="Snoozed" component={SnoozedRoute} />
    <Stack.Screen name="Review" component={ReviewRoute} options={MODAL_OPTIONS} />
    <Stack.Screen name="Search" component={SearchRoute} />
  </>
);
