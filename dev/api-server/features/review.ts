import type {
  DraftResponse,
  FollowUpResponse,
  PageReviewCard,
  ProposalResponse,
  ReviewCard,
  SearchResponse,
  SearchResult,
  TextSegment,
  ThreadRow,
} from '../../../src/api/generated';
import { defineRoute, type Route } from '../route';

export interface ReviewRecords {
  followUps: FollowUpResponse[];
}

export function createReviewRecords(): ReviewRecords {
  return { followUps: [] };
}

function buildThreadCard(thread: ThreadRow, followUps: FollowUpResponse[]): ReviewCard {
  const { threadId: id, accountId, proposal, snippet: requestText } = thread;
  const followUp = followUps.find(({ threadId }) => threadId === id) ?? null;
  const mailKind = followUp ? 'follow_up' : 'draft';
  const kind = proposal ? 'proposal' : mailKind;
  return { id, kind, accountId, thread, requestText, proposal, followUp };
}

function buildProposalCard(proposal: ProposalResponse): ReviewCard {
  const { id, accountId } = proposal;
  return {
    id,
    kind: 'proposal',
    accountId,
    thread: null,
    requestText: '',
    proposal,
    followUp: null,
  };
}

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

export const reviewRoutes: Route[] = [
  defineRoute<PageReviewCard>('GET /review', ({ records: { threads, proposals, followUps } }) => {
    const threadCards = threads
      .map(thread => buildThreadCard(thread, followUps))
      .filter(
        ({ thread, followUp }) =>
          followUp || (thread?.isOnHome && (thread.draft || thread.proposal)),
      );
    const proposalCards = proposals
      .filter(({ canAccept, threadId }) => canAccept && !threadId)
      .map(buildProposalCard);
    return { items: [...threadCards, ...proposalCards], nextCursor: null };
  }),
  defineRoute<DraftResponse[]>('GET /drafts', ({ records }) => {
    const replies = records.threads.flatMap(({ draft }) => draft ?? []);
    return [...records.drafts, ...replies.filter(({ status }) => status !== 'proposed')];
  }),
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
