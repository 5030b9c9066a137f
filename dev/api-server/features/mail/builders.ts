import { millisecondsInMinute } from 'date-fns/constants';
import type {
  Attachment,
  DraftResponse,
  MessageResponse,
  ThreadResponse,
} from '../../../../src/api/generated';
import { WORK_ACCOUNT_ID } from '../customer';

const SUBJECT = 'Contract renewal: sign-off today?';
const TEXT = 'Hi Alex, legal agreed to the 30-day notice period. Could you sign today?';

export const ALEX = { name: 'Alex Morgan', address: 'alex@northwind.example' };
export const PRIYA = { name: 'Priya Nair', address: 'priya@acme.example' };

export function getPastTime(minuteCount: number): string {
  return new Date(Date.now() - minuteCount * millisecondsInMinute).toISOString();
}

export function buildMessage(overrides: Partial<MessageResponse> = {}): MessageResponse {
  return {
    id: 'message-renewal',
    from: PRIYA.address,
    fromName: PRIYA.name,
    to: [ALEX],
    cc: [],
    subject: SUBJECT,
    snippet: overrides.text ?? TEXT,
    receivedAt: getPastTime(29),
    isOutgoing: false,
    isRead: false,
    state: 'new',
    category: 'personal',
    text: TEXT,
    quotedText: '',
    html: null,
    hasRemoteImages: false,
    attachments: [],
    notice: null,
    ...overrides,
  };
}

export function buildAttachment(filename: string): Attachment {
  return { index: 1, filename, contentType: 'application/pdf', sizeBytes: 2_048, isInline: false };
}

export function buildDraft(overrides: Partial<DraftResponse> = {}): DraftResponse {
  return {
    id: 'draft-renewal',
    kind: 'reply',
    status: 'proposed',
    accountId: WORK_ACCOUNT_ID,
    threadId: 'renewal',
    sourceMessageId: 'message-renewal',
    fromAddress: ALEX.address,
    to: [PRIYA],
    cc: [],
    replyOptions: null,
    subject: `Re: ${SUBJECT}`,
    body: 'Hi Priya,\n\nThanks for sorting that. I’ll sign it today.\n\nAlex',
    forwardedText: null,
    attachments: [],
    tone: 'personal',
    confidence: 90,
    modelVersion: 'fixed',
    holdReason: null,
    failureReason: null,
    canUndo: false,
    sendAt: null,
    sentAt: null,
    createdAt: getPastTime(28),
    updatedAt: getPastTime(28),
    placeholders: [],
    approvalMode: 'one_tap',
    ...overrides,
  };
}

/** A thread with one message, whose ID is `message-<threadId>`. */
export function buildThread(overrides: Partial<ThreadResponse> = {}): ThreadResponse {
  const { threadId = 'renewal', correspondent = PRIYA, subject = SUBJECT } = overrides;
  const { snippet = TEXT, receivedAt = getPastTime(29), isRead = false } = overrides;
  const id = `message-${threadId}`;
  const sharedFields = { id, from: correspondent.address, subject, receivedAt, isRead };
  return {
    ...sharedFields,
    accountId: WORK_ACCOUNT_ID,
    threadId,
    providerMessageId: id,
    to: [ALEX.address],
    correspondent,
    snippet,
    state: 'new',
    isOutgoing: false,
    hasAttachments: false,
    priority: 'high',
    priorityScore: 88,
    reason: 'Due today',
    rankingStatus: 'ranked',
    needsYou: (overrides.priority ?? 'high') === 'high' && !overrides.isOlder,
    isOlder: false,
    isReadOnly: false,
    isOnHome: true,
    snoozedUntil: null,
    wokenAt: null,
    messageCount: 1,
    messageIds: [id],
    latestMessageId: id,
    suggestedAction: 'archive',
    approvalMode: null,
    draft: null,
    proposal: null,
    messages: [buildMessage({ ...sharedFields, fromName: correspondent.name, text: snippet })],
    memory: { person: correspondent, summary: null, facts: [], commitments: [] },
    replyDefaults: {
      sourceMessageId: id,
      fromAddress: ALEX.address,
      subject: `Re: ${subject}`,
      replyOptions: { reply: { to: [correspondent], cc: [] }, replyAll: null },
    },
    ...overrides,
  };
}

/** The draft's ID is `draft-<threadId>`. */
export function buildReplyDraft(
  thread: ThreadResponse,
  overrides: Partial<DraftResponse> = {},
): DraftResponse {
  const { threadId, accountId, correspondent, latestMessageId: sourceMessageId } = thread;
  const id = `draft-${threadId}`;
  return buildDraft({
    id,
    threadId,
    accountId,
    sourceMessageId,
    to: [correspondent],
    ...overrides,
  });
}

export function buildThreadWithDraft(
  overrides: Partial<ThreadResponse> = {},
  draftOverrides: Partial<DraftResponse> = {},
): ThreadResponse {
  const draft = buildReplyDraft(buildThread(overrides), draftOverrides);
  const { approvalMode } = draft;
  return buildThread({ draft, approvalMode, suggestedAction: 'approve_draft', ...overrides });
}
