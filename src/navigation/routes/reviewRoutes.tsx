import { useIsFocused } from '@react-navigation/native';
import type { ComposeParams } from '../../hooks/useComposeSource';
import ComposeScreen from '../../screens/ComposeScreen';
import ReviewScreen from '../../screens/ReviewScreen';
import SavedDraftsScreen from '../../screens/SavedDraftsScreen';
import SearchScreen from '../../screens/SearchScreen';
import { MODAL_OPTIONS, Stack } from '../stack';
import type { RouteProps } from '../types';

export type ReviewParamList = {
  Review: undefined;
  Search: undefined;
  Compose: ComposeParams | undefined;
  SavedDrafts: undefined;
};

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

function ComposeRoute({ navigation, route: { params = {} } }: RouteProps<'Compose'>) {
  return (
    <ComposeScreen
      params={params}
      onClose={navigation.goBack}
      onOpenDrafts={() => navigation.popTo('SavedDrafts')}
      onReopen={draftId => navigation.push('Compose', { ...params, draftId })}
    />
  );
}

function SavedDraftsRoute({ navigation }: RouteProps<'SavedDrafts'>) {
  return (
    <SavedDraftsScreen
      onBack={navigation.goBack}
      onCompose={draftId => navigation.navigate('Compose', { draftId })}
      onOpenThread={threadId => navigation.navigate('Thread', { threadId })}
    />
  );
}

export const reviewRoutes = (
  <>
    <Stack.Screen name="Review" component={ReviewRoute} options={MODAL_OPTIONS} />
    <Stack.Screen name="Search" component={SearchRoute} />
    <Stack.Screen name="Compose" component={ComposeRoute} options={MODAL_OPTIONS} />
    <Stack.Screen name="SavedDrafts" component={SavedDraftsRoute} />
  </>
);
