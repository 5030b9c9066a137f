import { api } from './generated';
import { undoOnFailure } from './optimisticUpdates';

export const { useUpdateMeMutation } = api.enhanceEndpoints({
  endpoints: {
    updateMe: {
      onQueryStarted({ updateUserRequest }, { dispatch, queryFulfilled }) {
        const update = api.util.updateQueryData('getMe', undefined, user => {
          Object.assign(user, updateUserRequest);
        });
        undoOnFailure(queryFulfilled, [dispatch(update)]);
      },
    },
  },
});
