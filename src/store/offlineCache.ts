import { weakMapMemoize, type Middleware } from '@reduxjs/toolkit';
import { QueryStatus, type InfiniteData } from '@reduxjs/toolkit/query';
import { createTransform } from 'redux-persist';
import { api } from '../api/generated';

const MAX_ENTRIES_PER_ENDPOINT = 60;
// Android cannot read a stored value of more than 2 MB.
const MAX_BYTE_COUNT = 1_800_000;

interface CacheEntry {
  endpointName?: string;
  data?: unknown;
  fulfilledTimeStamp?: number;
}

type CacheEntries = Record<string, CacheEntry | undefined>;

const byteCounts = new WeakMap<CacheEntry, number>();

function isInfiniteData(data: unknown): data is InfiniteData<unknown, unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function keepFirstPage(data: unknown): unknown {
  return isInfiniteData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

function buildStoredEntry(entry: CacheEntry) {
  return {
    ...entry,
    data: keepFirstPage(entry.data),
    status: QueryStatus.fulfilled,
    error: undefined,
  };
}

/** redux-persist encodes a value as JSON twice, and SQLite stores the result as UTF-8. */
function measureStoredValue(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(JSON.stringify(value))).length;
}

// Every request replaces its cache entry, but unchanged `data` keeps its identity.
const measureStoredData = weakMapMemoize((data: unknown) =>
  measureStoredValue(keepFirstPage(data)),
);

function measureStoredEntry(key: string, entry: CacheEntry): number {
  const metadata = { [key]: buildStoredEntry({ ...entry, data: null }) };
  return measureStoredValue(metadata) + measureStoredData(entry.data);
}

function getByteCount(key: string, entry: CacheEntry): number {
  const byteCount = byteCounts.get(entry) ?? measureStoredEntry(key, entry);
  byteCounts.set(entry, byteCount);
  return byteCount;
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
  let remainingByteCount = MAX_BYTE_COUNT;
  for (const { key, entry, rank } of rankEntries(entries)) {
    if (rank < MAX_ENTRIES_PER_ENDPOINT && getByteCount(key, entry) <= remainingByteCount) {
      retainedEntries.set(key, entry);
      remainingByteCount -= getByteCount(key, entry);
    }
  }
  return retainedEntries;
}

export const offlineCacheTransform = createTransform((entries: CacheEntries) =>
  Object.fromEntries(
    [...getRetainedEntries(entries)].map(([key, entry]) => [key, buildStoredEntry(entry)]),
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
