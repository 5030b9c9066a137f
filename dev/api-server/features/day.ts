import { millisecondsInDay } from 'date-fns/constants';
import type {
  AcceptProposalResponse,
  DayResponse,
  DraftResponse,
  EventResponse,
  FindTimesRequest,
  FindTimesResponse,
  ParsedRecipientsResponse,
  ParseRecipientsRequest,
  Participant,
  ProposalResponse,
} from '../../../src/api/generated';
import { defineRoute, findRecord, type Route, type RouteContext } from '../route';
import { PERSONAL_ACCOUNT_ID, WORK_ACCOUNT_ID } from './customer';
import { ALEX, buildDraft, PRIYA } from './mail/builders';

const UNDO_DELAY_MS = 5_000;
const JONAS = { name: 'Jonas Weber', address: 'jonas@northwind.example' };

export interface DayRecords {
  events: EventResponse[];
  proposals: ProposalResponse[];
  /** The answer to every slot search. */
  slots: ProposalResponse[];
  /** Holiday names by date. */
  holidays: Record<string, string>;
  contacts: Participant[];
}

function getDate(dayOffset = 0): string {
  return new Date(Date.now() + dayOffset * millisecondsInDay).toISOString().slice(0, 10);
}

function getInstant(clockTime: string, dayOffset = 0): string {
  return `${getDate(dayOffset)}T${clockTime}:00Z`;
}

export function buildEvent(overrides: Partial<EventResponse> = {}): EventResponse {
  return {
    id: 'event-planning',
    accountId: WORK_ACCOUNT_ID,
    providerEventId: 'provider-event',
    title: 'Q1 planning',
    location: '',
    start: getInstant('10:00'),
    end: getInstant('11:00'),
    isAllDay: false,
    isBusy: true,
    kind: 'meeting',
    attendees: [
      { ...ALEX, response: 'accepted', isOrganizer: true, isSelf: true },
      { ...JONAS, response: 'accepted', isOrganizer: false, isSelf: false },
    ],
    joinUrl: 'https://meet.example/planning',
    rescheduleMode: 'move',
    ...overrides,
  };
}

export function buildProposal(overrides: Partial<ProposalResponse> = {}): ProposalResponse {
  return {
    id: 'proposal-focus',
    type: 'protect',
    origin: 'focus_goal',
    status: 'pending',
    canAccept: true,
    accountId: WORK_ACCOUNT_ID,
    title: 'Focus time',
    attendees: [],
    newStart: getInstant('11:15'),
    newEnd: getInstant('12:45'),
    rationale: 'longest_free_stretch',
    areAttendeesFree: false,
    eventId: null,
    previousStart: null,
    previousEnd: null,
    conflictingEventTitle: null,
    threadId: null,
    dueAt: null,
    takenStart: null,
    applyAt: null,
    failureReason: null,
    ...overrides,
  };
}

export function createDayRecords(): DayRecords {
  const lunch = buildEvent({
    id: 'event-lunch',
    accountId: PERSONAL_ACCOUNT_ID,
    title: 'Lunch with Sam',
    start: getInstant('13:00'),
    end: getInstant('13:30'),
    kind: 'personal',
    attendees: [],
    joinUrl: null,
  });
  const slots = (['keeps_morning_free', 'lightest_day'] as const).map((rationale, index) =>
    buildProposal({
      id: `slot-${index + 1}`,
      origin: 'search',
      rationale,
      newStart: getInstant('14:00', index + 1),
      newEnd: getInstant('14:30', index + 1),
    }),
  );
  return {
    events: [buildEvent(), lunch],
    proposals: [buildProposal()],
    slots,
    holidays: {},
    contacts: [PRIYA, JONAS],
  };
}

function getDay({ records, query }: RouteContext): DayResponse {
  const date = query.date ?? getDate();
  const events = records.events.filter(event => event.start.startsWith(date));
  const proposals = records.proposals.filter(proposal => proposal.status !== 'declined');
  const { timezone, workStart, workEnd } = records.me;
  return {
    date,
    timezone,
    start: `${date}T00:00:00Z`,
    end: new Date(Date.parse(date) + millisecondsInDay).toISOString(),
    workingHours: { start: `${date}T${workStart}:00Z`, end: `${date}T${workEnd}:00Z` },
    holiday: records.holidays[date] ?? null,
    isSynced: true,
    events: events.filter(event => !event.isAllDay),
    allDayEvents: events.filter(event => event.isAllDay),
    proposals: proposals.filter(proposal => proposal.newStart.startsWith(date)),
    proposalDates: proposals.map(proposal => proposal.newStart.slice(0, 10)),
  };
}

function updateProposal(
  { records, params }: RouteContext,
  changes: Partial<ProposalResponse>,
): ProposalResponse {
  const proposal = findRecord([...records.proposals, ...records.slots], params.id);
  records.proposals = [...new Set([...records.proposals, proposal])];
  return Object.assign(proposal, changes);
}

export const dayRoutes: Route[] = [
  defineRoute<DayResponse>('GET /day', getDay),
  defineRoute<FindTimesResponse, FindTimesRequest>('POST /proposals', ({ records, body }) => ({
    items: records.slots.map(slot => Object.assign(slot, body)),
    nextCursor: null,
    noSlot: null,
  })),
  defineRoute<AcceptProposalResponse>('POST /proposals/{id}/accept', context => ({
    ...updateProposal(context, {
      status: 'accepted',
      canAccept: false,
      failureReason: null,
      applyAt: new Date(Date.now() + UNDO_DELAY_MS).toISOString(),
    }),
    nextProposal: null,
  })),
  defineRoute<ProposalResponse>('POST /proposals/{id}/undo', context =>
    updateProposal(context, { status: 'pending', canAccept: true, applyAt: null }),
  ),
  defineRoute<ProposalResponse>('POST /proposals/{id}/decline', context =>
    updateProposal(context, { status: 'declined', canAccept: false }),
  ),
  defineRoute<ProposalResponse>('POST /proposals/{id}/restore', context =>
    updateProposal(context, { status: 'pending', canAccept: true }),
  ),
  defineRoute<FindTimesResponse>('POST /commitments/{id}/block-time', ({ records }) => {
    const proposal = buildProposal({ id: 'proposal-commitment', rationale: 'before_due_date' });
    records.proposals = [proposal, ...records.proposals.filter(({ id }) => id !== proposal.id)];
    return { items: [proposal], nextCursor: null, noSlot: null };
  }),
  defineRoute<DraftResponse>('POST /events/{id}/reschedule-request', ({ records, params }) => {
    const { title } = findRecord(records.events, params.id);
    const draft = buildDraft({
      id: `draft-${params.id}`,
      kind: 'new',
      threadId: null,
      sourceMessageId: null,
      to: [JONAS],
      subject: title,
      body: `Could we move ${title}?`,
    });
    records.drafts.push(draft);
    return draft;
  }),
  defineRoute<Participant[]>('GET /recipients/suggestions', ({ records, query: { q = '' } }) =>
    records.contacts.filter(({ address }) => address.startsWith(q.toLowerCase())),
  ),
  defineRoute<ParsedRecipientsResponse, ParseRecipientsRequest>(
    'POST /recipients/parse',
    ({ body }) => {
      const entries = body.text.split(/\s*[,;]\s*/).filter(Boolean);
      const addresses = entries.filter(entry => /@.+\./.test(entry));
      return {
        recipients: addresses.map(address => ({ name: '', address })),
        invalidEntries: entries.filter(entry => !addresses.includes(entry)),
      };
    },
  ),
];
