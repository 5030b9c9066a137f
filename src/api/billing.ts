import type { Product } from '../services/billing';
import type { ThunkExtra } from '../store/store';
import type { ApiError } from './errors';
import { api } from './generated';

const STORE_UNREACHABLE_ERROR: ApiError = { status: 503, code: 'store_unreachable' };

export const { useSubmitReceiptMutation } = api.enhanceEndpoints({
  endpoints: {
    // The tier decides which accounts are paused and which agents are locked.
    submitReceipt: { invalidatesTags: ['subscription', 'accounts', 'agents'] },
  },
});

export const { useListProductsQuery } = api.injectEndpoints({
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
