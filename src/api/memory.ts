import { api, type MemoryItemResponse } from './generated';
import { undoOnFailure } from './optimisticUpdates';

const { selectCachedArgsForQuery, updateQueryData } = api.util;
const { getPerson, getThread } = api.endpoints;

/** A change of status shows at once in every cached response that lists the item. */
export const { useUpdateMemoryItemMutation } = api.enhanceEndpoints({
  endpoints: {
    updateMemoryItem: {
      onQueryStarted({ itemId, updateMemoryItemRequest }, { dispatch, getState, queryFulfilled }) {
        const { status } = updateMemoryItemRequest;
        if (!status) {
          return;
        }
        const state = getState();
        const isItem = (item: MemoryItemResponse) => item.id === itemId;
        const applyStatus = (items: MemoryItemResponse[]) =>
          items.map(item => (isItem(item) ? { ...item, status } : item));

        const briefUpdate = updateQueryData('getBrief', undefined, brief => {
          brief.waiting = brief.waiting.filter(item => !isItem(item) || status === 'open');
        });
        const listUpdate = updateQueryData('listOpenCommitments', undefined, applyStatus);
        const personUpdates = selectCachedArgsForQuery(state, 'getPerson')
          .filter(args => getPerson.select(args)(state).data?.commitments.some(isItem))
          .map(args =>
            updateQueryData('getPerson', args, person => {
              person.commitments = applyStatus(person.commitments);
            }),
          );
        const threadUpdates = selectCachedArgsForQuery(state, 'getThread')
          .filter(args => getThread.select(args)(state).data?.memory.commitments.some(isItem))
          .map(args =>
            updateQueryData('getThread', args, ({ memory }) => {
              memory.commitments = applyStatus(memory.commitments);
            }),
          );
        const updates = [briefUpdate, listUpdate, ...personUpdates, ...threadUpdates];
        undoOnFailure(
          queryFulfilled,
          updates.map(update => dispatch(update)),
        );
      },
    },
  },
});
