import type {
  ArchiveLowPriorityResponse,
  AttachmentLinkResponse,
  InboxSummary,
  MessageIdsRequest,
  PageThreadResponse,
  PageThreadRow,
  SnoozeRequest,
  ThreadResponse,
} from '../../../../src/api/generated';
import type { Fault } from '../../faults';
import type { Records } from '../../records';
import { defineRoute, HttpError, type Endpoint, type Route, type RouteContext } from '../../route';
import { PERSONAL_ACCOUNT_ID } from '../customer';

export function findThread(records: Records, threadId: string): ThreadResponse {
  const thread = records.threads.find(candidate => candidate.threadId === threadId);
  if (!thread) {
    throw new HttpError(404, 'thread_not_found');
  }
  return thread;
}

function applyFaults(thread: ThreadResponse, faults: Fault[]): ThreadResponse {
  const isExpired = faults.includes('expiredAccount') && thread.accountId === PERSONAL_ACCOUNT_ID;
  const aiFailureFields: Partial<ThreadResponse> = {
    priority: 'normal',
    priorityScore: null,
    reason: null,
    rankingStatus: 'not_ranked',
    suggestedAction: 'archive',
    approvalMode: null,
    draft: thread.draft && { ...thread.draft, status: 'unavailable', body: '', approvalMode: null },
  };
  return {
    ...thread,
    ...(isExpired && { isReadOnly: true }),
    ...(faults.includes('aiFailure') && aiFailureFields),
  };
}

function listHomeThreads({ records, query, faults }: RouteContext): ThreadResponse[] {
  return records.threads
    .filter(({ isOnHome, accountId }) => isOnHome && accountId === (query.accountId ?? accountId))
    .map(thread => applyFaults(thread, faults));
}

function defineUpdateRoute(endpoint: Endpoint, fields: Partial<ThreadResponse>): Route {
  return defineRoute<void, MessageIdsRequest>(endpoint, ({ records, body }) =>
    records.threads
      .filter(thread => body.messageIds.includes(thread.latestMessageId))
      .forEach(thread => Object.assign(thread, fields)),
  );
}

export const threadRoutes: Route[] = [
  defineRoute<PageThreadRow>('GET /messages', context => {
    const threads = listHomeThreads(context);
    const start = Number(context.query.cursor ?? 0);
    const end = start + Number(context.query.limit);
    return { items: threads.slice(start, end), nextCursor: end < threads.length ? `${end}` : null };
  }),
  defineRoute<InboxSummary>('GET /messages/summary', context => {
    const threads = listHomeThreads(context);
    const highPriorityThreads = threads.filter(thread => thread.priority === 'high');
    const lowPriorityThreads = threads.filter(thread => thread.priority === 'low');
    return {
      needsYouCount: threads.filter(thread => thread.needsYou).length,
      olderHighPriorityCount: highPriorityThreads.filter(thread => thread.isOlder).length,
      lowPriorityCount: lowPriorityThreads.length,
      latestLowPriorityAt: lowPriorityThreads[0]?.receivedAt ?? null,
      snoozedCount: context.records.threads.filter(thread => thread.snoozedUntil).length,
      conflictProposals: [],
      failedProposals: context.records.proposals.filter(({ status }) => status === 'failed'),
    };
  }),
  defineUpdateRoute('POST /messages/archive', { isOnHome: false }),
  defineUpdateRoute('POST /messages/unarchive', { isOnHome: true }),
  defineUpdateRoute('POST /messages/read-state', { isRead: true }),
  defineRoute<ArchiveLowPriorityResponse>('POST /messages/archive-low-priority', ({ records }) => {
    const threads = records.threads.filter(thread => thread.isOnHome && thread.priority === 'low');
    threads.forEach(thread => Object.assign(thread, { isOnHome: false }));
    return {
      threadCount: threads.length,
      messageIds: threads.flatMap(thread => thread.messageIds),
    };
  }),
  defineRoute<AttachmentLinkResponse>(
    'POST /messages/{messageId}/attachments/{index}/link',
    ({ params }) => ({
      url: `https://api.dayfold.test/attachments/${params.messageId}/${params.index}`,
      expiresAt: new Date().toISOString(),
    }),
  ),
  defineRoute<void>('POST /sync', () => undefined),
  defineRoute<PageThreadResponse>('GET /threads/offline', context => ({
    items: listHomeThreads(context),
    nextCursor: null,
  })),
  defineRoute<PageThreadRow>('GET /threads/snoozed', ({ records }) => ({
    items: records.threads.filter(thread => thread.snoozedUntil),
    nextCursor: null,
  })),
  defineRoute<ThreadResponse>('GET /threads/{threadId}', ({ records, params, faults }) =>
    applyFaults(findThread(records, params.threadId), faults),
  ),
  defineRoute<void, SnoozeRequest>('PUT /threads/{threadId}/snooze', context => {
    const thread = findThread(context.records, context.params.threadId);
    Object.assign(thread, { isOnHome: false, snoozedUntil: context.body.until });
  }),
  defineRoute<void>('DELETE /threads/{threadId}/snooze', ({ records, params }) => {
    Object.assign(findThread(records, params.threadId), { isOnHome: true, snoozedUntil: null });
  }),
];
