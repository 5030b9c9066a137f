import type {
  DraftResponse,
  Participant,
  RecipientInput,
  SaveDraftRequest,
  ThreadResponse,
} from '../../../../src/api/generated';
import type { Fault } from '../../faults';
import type { Records } from '../../records';
import { defineRoute, HttpError, type Route, type RouteContext } from '../../route';
import { buildDraft, buildReplyDraft } from './builders';
import { findThread } from './threadRoutes';

const GENERATED_BODY = 'Thanks for your message. I’ll come back to you today.';
const REGENERATED_BODY = 'Thanks, will do.';

function findDraft({ records, params }: RouteContext): DraftResponse | undefined {
  const replies = records.threads.flatMap(thread => thread.draft ?? []);
  return [...replies, ...records.drafts].find(draft => draft.id === params.draftId);
}

function getDraft(context: RouteContext): DraftResponse {
  const draft = findDraft(context);
  if (!draft) {
    throw new HttpError(404, 'draft_not_found');
  }
  return draft;
}

function updateThread(records: Records, draft: DraftResponse, fields: Partial<ThreadResponse>) {
  if (draft.threadId) {
    Object.assign(findThread(records, draft.threadId), fields);
  }
}

function createDraft({ records, params, body }: RouteContext<SaveDraftRequest>): DraftResponse {
  const { origin } = body;
  const fields = { id: params.draftId, kind: origin?.kind ?? 'new', tone: null };
  const thread = records.threads.find(
    ({ latestMessageId }) => origin?.kind === 'reply' && origin.sourceMessageId === latestMessageId,
  );
  if (thread) {
    thread.draft = buildReplyDraft(thread, fields);
    return thread.draft;
  }
  const draft = buildDraft({ ...fields, threadId: null, sourceMessageId: null, ...origin });
  records.drafts.push(draft);
  return draft;
}

function buildParticipants(recipients: RecipientInput[]): Participant[] {
  return recipients.map(({ name = '', address }) => ({ name, address }));
}

function saveDraft(context: RouteContext<SaveDraftRequest>): DraftResponse {
  const draft = findDraft(context) ?? createDraft(context);
  return Object.assign(draft, {
    status: 'edited',
    subject: context.body.subject ?? draft.subject,
    body: context.body.body,
    to: buildParticipants(context.body.to),
    cc: buildParticipants(context.body.cc),
  });
}

function requireAiService(faults: Fault[]): void {
  if (faults.includes('aiFailure')) {
    throw new HttpError(503, 'draft_unavailable');
  }
}

export const draftRoutes: Route[] = [
  defineRoute<DraftResponse>('POST /threads/{threadId}/draft', ({ records, params, faults }) => {
    requireAiService(faults);
    const thread = findThread(records, params.threadId);
    const draft = buildReplyDraft(thread, { body: GENERATED_BODY });
    Object.assign(thread, { draft, approvalMode: 'one_tap', suggestedAction: 'approve_draft' });
    return draft;
  }),
  defineRoute<DraftResponse>('POST /drafts/{draftId}/regenerate', context => {
    requireAiService(context.faults);
    const fields = { status: 'proposed', tone: 'personal', body: REGENERATED_BODY };
    return Object.assign(getDraft(context), fields);
  }),
  defineRoute('GET /drafts/{draftId}', getDraft),
  defineRoute('PUT /drafts/{draftId}', saveDraft),
  defineRoute<void>('DELETE /drafts/{draftId}', context => {
    const { records } = context;
    const draft = getDraft(context);
    records.drafts = records.drafts.filter(candidate => candidate !== draft);
    updateThread(records, draft, { draft: null, approvalMode: null, suggestedAction: 'archive' });
  }),
  defineRoute<DraftResponse, SaveDraftRequest>('POST /drafts/{draftId}/approve', context => {
    const draft = saveDraft(context);
    updateThread(context.records, draft, { isOnHome: false });
    return Object.assign(draft, { status: 'approved', canUndo: true });
  }),
  defineRoute<DraftResponse>('POST /drafts/{draftId}/undo', context => {
    const draft = getDraft(context);
    updateThread(context.records, draft, { isOnHome: true });
    return Object.assign(draft, { status: 'edited', canUndo: false });
  }),
];
