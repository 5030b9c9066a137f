import { api } from './generated';
import { undoOnFailure } from './optimisticUpdates';

export const { useUpdateTeamPoliciesMutation } = api.enhanceEndpoints({
  endpoints: {
    updateTeamPolicies: {
      onQueryStarted({ updatePoliciesRequest }, { dispatch, queryFulfilled }) {
        const update = api.util.updateQueryData('getTeamMembership', undefined, membership => {
          Object.assign(membership.policies, updatePoliciesRequest);
        });
        undoOnFailure(queryFulfilled, [dispatch(update)]);
      },
    },
  },
});
