import { api } from './generated';
import { undoOnFailure } from './optimisticUpdates';

const { selectCachedArgsForQuery, updateQueryData } = api.util;

/** The ID of a rule in the cache until the server has stored it. */
export const PENDING_RULE_ID = 'pending';

export const { useCreateSenderRuleMutation, useDeleteSenderRuleMutation } = api.enhanceEndpoints({
  endpoints: {
    createSenderRule: {
      onQueryStarted({ createSenderRuleRequest: { pattern, kind } }, { dispatch, queryFulfilled }) {
        const personUpdate = updateQueryData('getPerson', { address: pattern }, person => {
          const field = kind === 'private' ? 'privateRule' : 'priorityRule';
          person[field] = { id: PENDING_RULE_ID, pattern, kind };
        });
        undoOnFailure(queryFulfilled, [dispatch(personUpdate)]);
      },
    },
    deleteSenderRule: {
      onQueryStarted({ ruleId }, { dispatch, getState, queryFulfilled }) {
        const listUpdate = updateQueryData('listSenderRules', undefined, rules =>
          rules.filter(rule => rule.id !== ruleId),
        );
        const personUpdates = selectCachedArgsForQuery(getState(), 'getPerson').map(args =>
          updateQueryData('getPerson', args, person => {
            if (person.priorityRule?.id === ruleId) {
              person.priorityRule = null;
            }
            if (person.privateRule?.id === ruleId) {
              person.privateRule = null;
            }
          }),
        );
        undoOnFailure(
          queryFulfilled,
          [listUpdate, ...personUpdates].map(update => dispatch(update)),
        );
      },
    },
  },
});
