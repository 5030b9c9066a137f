import type { ComposeParams } from '../../hooks/useComposeSource';
import ComposeScreen from '../../screens/ComposeScreen';
import SavedDraftsScreen from '../../screens/SavedDraftsScreen';
import { MODAL_OPTIONS, Stack } from '../stack';
import type { RouteProps } from '../types';

export type ComposeParamList = {
  Compose: ComposeParams | undefined;
  SavedDrafts: undefined;
};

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

export const composeRoutes = (
  <>
    <Stack.Screen name="Compose" component={ComposeRoute} options={MODAL_OPTIONS} />
    <Stack.Screen name="SavedDrafts" component={SavedDraftsRoute} />
  </>
);
