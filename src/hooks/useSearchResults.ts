import { useSearchMailPagesInfiniteQuery } from '../api/search';
import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_DELAY_MS = 150;

export function useSearchResults(text: string) {
  const query = useSearchMailPagesInfiniteQuery(useDebouncedValue(text, DEBOUNCE_DELAY_MS));
  // `data` holds the previous text's results until the next arrive, so the list never flickers.
  const pages = query.isError ? query.currentData?.pages : query.data?.pages;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return {
    query,
    firstPage: pages?.[0],
    results: pages?.flatMap(page => page.items) ?? [],
    loadNextPage,
  };
}
