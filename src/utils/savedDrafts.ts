import type { DraftResponse, DraftStatus } from '../api/generated';
import type { DraftContent } from '../store/queue/draftActions';
import type { QueuedAction } from '../store/queue/types';
import { getActionFailureReason, getUnsentReason, isDraftClosed } from './draftStatus';

export type SendStatus = 'queued' | 'sending' | 'failed' | 'held' | 'unknown';

const SEND_STATUSES: Partial<Record<DraftStatus, SendStatus>> = {
  approved: 'sending',
  sending: 'sending',
  failed: 'failed',
  held: 'held',
  unknown: 'unknown',
};

export interface SavedDraft {
  content: DraftContent;
  /** Epoch milliseconds. */
  updatedAt: number;
  /** Undefined while the draft exists only on this device. */
  serverDraft?: DraftResponse;
  /** Undefined until the user sends the draft. */
  sendStatus?: SendStatus;
  unsentReason?: string | null;
  /** The queued action that sends the draft. */
  sendActionId?: string;
  /** The ID to send the content under, once the server no longer accepts the draft's own. */
  replacementId?: string;
}

function isEmptyContent({ to, cc, subject, body }: DraftContent): boolean {
  return to.length + cc.length === 0 && !subject?.trim() && !body.trim();
}

function getDraftOrigin({
  kind,
  accountId,
  sourceMessageId,
}: DraftResponse): DraftContent['origin'] {
  if (kind === 'new') {
    return { kind, accountId };
  }
  return kind === 'forward' && sourceMessageId ? { kind, sourceMessageId } : undefined;
}

function convertServerDraft(serverDraft: DraftResponse): SavedDraft {
  const { id, threadId, to, cc, subject, body } = serverDraft;
  const origin = getDraftOrigin(serverDraft);
  return {
    content: { draftId: id, threadId, to, cc, subject, body, origin },
    updatedAt: Date.parse(serverDraft.updatedAt),
    serverDraft,
    sendStatus: SEND_STATUSES[serverDraft.status],
    unsentReason: getUnsentReason(serverDraft),
  };
}

function applyEdit(
  draft: SavedDraft | undefined,
  action: QueuedAction<'saveDraft' | 'sendDraft'>,
): SavedDraft {
  const edit = {
    content: { ...draft?.content, ...action.payload },
    updatedAt: action.createdAt,
    // Unlike a new UUID, the action's ID is the same for both taps of a double tap.
    replacementId: isDraftClosed(action) ? action.id : undefined,
  };
  // An edit does not remove the warning that the message may have been delivered.
  return draft?.sendStatus === 'unknown'
    ? { ...draft, ...edit }
    : { serverDraft: draft?.serverDraft, ...edit };
}

function applySend(draft: SavedDraft, action: QueuedAction): SavedDraft | undefined {
  switch (action.status) {
    case 'pending':
      return { ...draft, sendStatus: 'queued', unsentReason: null, sendActionId: action.id };
    case 'failed':
      return {
        ...draft,
        sendStatus: 'failed',
        unsentReason: getActionFailureReason(action),
        sendActionId: action.id,
      };
    case 'completed':
      return draft.serverDraft && { ...draft, sendStatus: 'sending', unsentReason: null };
  }
}

function applyAction(draft: SavedDraft | undefined, action: QueuedAction): SavedDraft | undefined {
  switch (action.type) {
    case 'saveDraft':
      return applyEdit(draft, action);
    case 'sendDraft':
      return applySend(applyEdit(draft, action), action);
    case 'acceptProposal':
      return draft && applySend(draft, action);
    case 'discardDraft':
      return undefined;
    default:
      return draft;
  }
}

/** The server's drafts with the queued `actions` applied, latest edit first. */
export function buildSavedDrafts(
  serverDrafts: DraftResponse[],
  actions: QueuedAction[],
  isQueueBlocked: boolean,
): SavedDraft[] {
  const draftsById = new Map<string, SavedDraft | undefined>(
    serverDrafts.map(serverDraft => [serverDraft.id, convertServerDraft(serverDraft)]),
  );
  for (const action of actions) {
    draftsById.set(action.subjectId, applyAction(draftsById.get(action.subjectId), action));
  }
  return [...draftsById.values()]
    .filter(draft => draft !== undefined)
    .filter(draft => draft.sendStatus || !isEmptyContent(draft.content))
    .map<SavedDraft>(draft =>
      draft.sendStatus === 'queued' && !isQueueBlocked
        ? { ...draft, sendStatus: 'sending' }
        : draft,
    )
    .sort((a, b) => b.updatedAt - a.updatedAt);
}
