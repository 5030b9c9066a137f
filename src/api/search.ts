import { api, type SearchResponse } from './generated';

export const { useSearchMailPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    searchMailPages: build.infiniteQuery<SearchResponse, string, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      query: ({ queryArg, pageParam }) => ({
        url: '/search',
        params: { q: queryArg, cursor: pageParam },
      }),
      providesTags: ['search'],
    }),
  }),
});
