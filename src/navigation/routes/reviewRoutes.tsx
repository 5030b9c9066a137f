import EmptyScreen from '../EmptyScreen';
import { MODAL_OPTIONS, Stack } from '../stack';

export type ReviewParamList = {
  Review: undefined;
  Search: undefined;
  Compose:
    | { draftId?: string; to?: { name: string; address: string }[]; forwardMessageId?: string }
    | undefined;
  SavedDrafts: undefined;
};

export const reviewRoutes = (
  <>
    <Stack.Screen name="Review" component={EmptyScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="Search" component={EmptyScreen} />
    <Stack.Screen name="Compose" component={EmptyScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="SavedDrafts" component={EmptyScreen} />
  </>
);
