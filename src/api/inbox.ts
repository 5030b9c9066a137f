import { api, type PageThreadResponse, type PageThreadRow } from './generated';

const FIRST_PAGE_SIZE = 50;
// A refetch requests every loaded page in sequence, so later pages are larger.
const LATER_PAGE_SIZE = 200;

export const inboxApi = api.injectEndpoints({
  endpoints: build => ({
    listInboxPages: build.infiniteQuery<PageThreadRow, { accountId?: string }, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/messages',
        params: { ...queryArg, cursor, limit: cursor ? LATER_PAGE_SIZE : FIRST_PAGE_SIZE },
      }),
      providesTags: ['inbox'],
    }),
    // Not a query, because its threads are cached individually under `getThread`.
    downloadOfflineThreads: build.mutation<PageThreadResponse, void>({
      query: () => ({ url: '/threads/offline' }),
    }),
  }),
});

export const { useListInboxPagesInfiniteQuery } = inboxApi;
