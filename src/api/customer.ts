import type { Product } from '../services/billing';
import type { ThunkExtra } from '../store/store';
import type { ApiError } from './errors';
import { api } from './generated';

const STORE_UNREACHABLE_ERROR: ApiError = { status: 503, code: 'store_unreachable' };

const customerApi = api
  .enhanceEndpoints({
    endpoints: {
      updateMe: {
        onQueryStarted({ updateUserRequest }, { dispatch, queryFulfilled }) {
          const patch = dispatch(
            api.util.updateQueryData('getMe', undefined, user => {
              Object.assign(user, updateUserRequest);
            }),
          );
          queryFulfilled.catch(patch.undo);
        },
      },
      updateTeamPolicies: {
        onQueryStarted({ updatePoliciesRequest }, { dispatch, queryFulfilled }) {
          const patch = dispatch(
            api.util.updateQueryData('getTeamMembership', undefined, membership => {
              Object.assign(membership.policies, updatePoliciesRequest);
            }),
          );
          queryFulfilled.catch(patch.undo);
        },
      },
      // The tier decides which accounts are paused and which agents are locked.
      submitReceipt: { invalidatesTags: ['subscription', 'accounts', 'agents'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listProducts: build.query<Product[], void>({
        async queryFn(_argument, { extra }) {
          const { billing } = (extra as ThunkExtra).services;
          const products = await billing.getProducts().catch(() => []);
          return products.length > 0 ? { data: products } : { error: STORE_UNREACHABLE_ERROR };
        },
      }),
    }),
  });

export const {
  useListProductsQuery,
  useSubmitReceiptMutation,
  useUpdateMeMutation,
  useUpdateTeamPoliciesMutation,
} = customerApi;
