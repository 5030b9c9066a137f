import type { Middleware } from '@reduxjs/toolkit';
import { QueryStatus, type InfiniteData } from '@reduxjs/toolkit/query';
import { createTransform } from 'redux-persist';
import { api } from '../api/generated';

const MAX_ENTRIES_PER_ENDPOINT = 60;
// Android cannot read a stored value of more than 2 MB.
const MAX_CHARACTER_COUNT = 1_500_000;

interface CacheEntry {
  endpointName?: string;
  data?: unknown;
  fulfilledTimeStamp?: number;
}

type CacheEntries = Record<string, CacheEntry | undefined>;

const characterCounts = new WeakMap<CacheEntry, number>();

function isInfiniteData(data: unknown): data is InfiniteData<unknown, unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function keepFirstPage(data: unknown): unknown {
  return isInfiniteData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

function getCharacterCount(entry: CacheEntry): number {
  const count = characterCounts.get(entry) ?? JSON.stringify(keepFirstPage(entry.data)).length;
  characterCounts.set(entry, count);
  return count;
}

/** Orders each endpoint's newest entry first, so that many threads never displace the profile. */
function rankEntries(entries: CacheEntries) {
  const entryCounts = new Map<string | undefined, number>();
  return Object.entries(entries)
    .flatMap(([key, entry]) => (entry?.data === undefined ? [] : [{ key, entry }]))
    .sort((a, b) => (b.entry.fulfilledTimeStamp ?? 0) - (a.entry.fulfilledTimeStamp ?? 0))
    .map(({ key, entry }) => {
      const rank = entryCounts.get(entry.endpointName) ?? 0;
      entryCounts.set(entry.endpointName, rank + 1);
      return { key, entry, rank };
    })
    .sort((a, b) => a.rank - b.rank);
}

/** The bounded set of query results that stays available offline, by cache key. */
export function getRetainedEntries(entries: CacheEntries): Map<string, CacheEntry> {
  const retainedEntries = new Map<string, CacheEntry>();
  let remainingCharacterCount = MAX_CHARACTER_COUNT;
  for (const { key, entry, rank } of rankEntries(entries)) {
    if (rank < MAX_ENTRIES_PER_ENDPOINT && getCharacterCount(entry) <= remainingCharacterCount) {
      retainedEntries.set(key, entry);
      remainingCharacterCount -= getCharacterCount(entry);
    }
  }
  return retainedEntries;
}

export const offlineCacheTransform = createTransform((entries: CacheEntries) =>
  Object.fromEntries(
    [...getRetainedEntries(entries)].map(([key, entry]) => [
      key,
      {
        ...entry,
        data: keepFirstPage(entry.data),
        status: QueryStatus.fulfilled,
        error: undefined,
      },
    ]),
  ),
);

/**
 * RTK Query removes an unsubscribed entry when it is invalidated or unused, and has no option to
 * keep it. This middleware drops the removal of retained entries; they are refetched on next use.
 */
export const offlineCacheMiddleware: Middleware<object, { api: { queries: CacheEntries } }> =
  store => next => action => {
    const isRetained =
      api.internalActions.removeQueryResult.match(action) &&
      getRetainedEntries(store.getState().api.queries).has(action.payload.queryCacheKey);
    return isRetained ? action : next(action);
  };
