import type {
  SearchResponse,
  SearchResult,
  TextSegment,
  ThreadRow,
} from '../../../src/api/generated';
import { defineRoute, type Route } from '../route';

function buildSegments(text: string, query: string): TextSegment[] {
  const words = text.match(/\w+|\W+/g) ?? [];
  return words.map(word => ({ text: word, isMatch: word.toLowerCase().startsWith(query) }));
}

function buildSearchResult(thread: ThreadRow, query: string): SearchResult {
  return {
    ...thread,
    correspondentSegments: buildSegments(thread.correspondent.name, query),
    subjectSegments: buildSegments(thread.subject, query),
    excerptSegments: buildSegments(thread.snippet, query),
  };
}

function hasMatch(...segmentLists: TextSegment[][]): boolean {
  return segmentLists.flat().some(({ isMatch }) => isMatch);
}

export const searchRoutes: Route[] = [
  defineRoute<SearchResponse>('GET /search', ({ records, query: { q } }) => {
    const results = q
      ? records.threads.map(thread => buildSearchResult(thread, q.toLowerCase()))
      : [];
    return {
      items: results.filter(result =>
        hasMatch(result.correspondentSegments, result.subjectSegments, result.excerptSegments),
      ),
      people: results
        .filter(result => hasMatch(result.correspondentSegments))
        .map(result => result.correspondent),
      nextCursor: null,
      searchableSince: records.me.createdAt,
    };
  }),
];
