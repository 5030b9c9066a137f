import { minutesInDay } from 'date-fns/constants';
import type {
  CommitmentSummaryResponse,
  CreateSenderRuleRequest,
  MemoryItemResponse,
  PageThreadRow,
  PersonResponse,
  SenderRuleResponse,
  UpdateMemoryItemRequest,
} from '../../../../src/api/generated';
import type { Records } from '../../records';
import { defineRoute, findRecord, HttpError, type Route } from '../../route';
import { getPastTime, PRIYA } from '../mail/builders';

/** By default, a commitment of the user's that was due yesterday. */
export function buildMemoryItem(overrides: Partial<MemoryItemResponse> = {}): MemoryItemResponse {
  return {
    id: 'commitment-price-list',
    kind: 'commitment',
    subject: PRIYA.address,
    content: 'Send the price list',
    person: PRIYA,
    direction: 'owed_by_user',
    dueAt: getPastTime(minutesInDay),
    status: 'open',
    threadId: 'renewal',
    sourceMessageId: 'message-renewal',
    sourceSubject: 'Contract renewal',
    sourceAt: getPastTime(4 * minutesInDay),
    ...overrides,
  };
}

export function buildFact(): MemoryItemResponse {
  return buildMemoryItem({
    id: 'fact-role',
    kind: 'person',
    content: 'Head of procurement at Acme',
    direction: null,
    dueAt: null,
  });
}

function listOpenCommitments({ memoryItems }: Records): MemoryItemResponse[] {
  return memoryItems.filter(({ kind, status }) => kind === 'commitment' && status === 'open');
}

export function listOverdueCommitments(records: Records): MemoryItemResponse[] {
  return listOpenCommitments(records).filter(
    ({ dueAt }) => dueAt && Date.parse(dueAt) < Date.now(),
  );
}

export const memoryRoutes: Route[] = [
  defineRoute<PersonResponse>('GET /people/{address}', ({ records, params: { address } }) => {
    const items = records.memoryItems.filter(({ person }) => person.address === address);
    const rules = records.senderRules.filter(({ pattern }) => address.endsWith(pattern));
    const thread = records.threads.find(({ correspondent }) => correspondent.address === address);
    return {
      name: thread?.correspondent.name ?? '',
      address,
      priorityRule: rules.find(({ kind }) => kind !== 'private') ?? null,
      privateRule: rules.find(({ kind }) => kind === 'private') ?? null,
      facts: items.filter(({ kind }) => kind === 'person'),
      commitments: items.filter(({ kind }) => kind === 'commitment'),
      followUpIds: listOverdueCommitments(records)
        .filter(({ direction }) => direction === 'owed_to_user')
        .map(({ id }) => id),
    };
  }),
  defineRoute<PageThreadRow>('GET /people/{address}/threads', ({ records, params }) => ({
    items: records.threads.filter(({ correspondent }) => correspondent.address === params.address),
    nextCursor: null,
  })),
  defineRoute<MemoryItemResponse[]>('GET /commitments', ({ records }) =>
    listOpenCommitments(records),
  ),
  defineRoute<CommitmentSummaryResponse>('GET /commitments/summary', ({ records }) => ({
    openCount: listOpenCommitments(records).length,
    overdueCount: listOverdueCommitments(records).length,
  })),
  defineRoute<MemoryItemResponse, UpdateMemoryItemRequest>(
    'PATCH /memory/{id}',
    ({ records, params, body }) => Object.assign(findRecord(records.memoryItems, params.id), body),
  ),
  defineRoute<void>('DELETE /memory/{id}', ({ records, params }) => {
    records.memoryItems = records.memoryItems.filter(({ id }) => id !== params.id);
  }),
  defineRoute<SenderRuleResponse[]>('GET /sender-rules', ({ records }) => records.senderRules),
  defineRoute<SenderRuleResponse, CreateSenderRuleRequest>(
    'POST /sender-rules',
    ({ records, body: { pattern, kind } }) => {
      if (!pattern.includes('.')) {
        throw new HttpError(422, 'invalid_sender_pattern');
      }
      // High and low share an ID, so one replaces the other.
      const rule = {
        id: `${kind === 'private' ? 'private' : 'priority'}-${pattern}`,
        pattern,
        kind,
      };
      records.senderRules = [...records.senderRules.filter(({ id }) => id !== rule.id), rule];
      return rule;
    },
  ),
  defineRoute<void>('DELETE /sender-rules/{id}', ({ records, params }) => {
    records.senderRules = records.senderRules.filter(({ id }) => id !== params.id);
  }),
];
