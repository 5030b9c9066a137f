import type {
  DraftResponse,
  FollowUpResponse,
  PageReviewCard,
  ProposalResponse,
  ReviewCard,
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
  defineRoute<void>('POST /follow-ups/drafts', () => undefined),
  defineRoute<DraftResponse[]>('GET /drafts', ({ records }) => {
    const replies = records.threads.flatMap(({ draft }) => draft ?? []);
    return [...records.drafts, ...replies.filter(({ status }) => status !== 'proposed')];
  }),
];
