import { getErrorMessage } from '../api/errors';
import type { DraftResponse, DraftStatus } from '../api/generated';
import { i18n } from '../i18n';
import type { ActionMetadata } from '../store/queue/types';

const CLOSED_DRAFT_CODES = ['draft_already_sent', 'draft_discarded', 'draft_not_found'];

/** A draft's status after the queued actions. */
export type DisplayedStatus = DraftStatus | 'none' | 'queued';

/** Why the server did not send `draft`; null unless it is held, failed or unknown. */
export function getUnsentReason({ status, holdReason, failureReason }: DraftResponse) {
  switch (status) {
    case 'held':
      return i18n.t(`thread.unsentReasons.${holdReason ?? 'thread_changed'}`);
    case 'failed':
      return i18n.t(`thread.unsentReasons.${failureReason ?? 'provider_unavailable'}`);
    case 'unknown':
      return i18n.t('thread.unsentReasons.unknown');
    default:
      return null;
  }
}

export function getActionFailureReason({ errorCode, attempts }: ActionMetadata): string {
  return errorCode
    ? getErrorMessage({ status: null, code: errorCode })
    : i18n.t('queue.attemptsExhausted', { count: attempts });
}

/** Whether the server refused `action` because its draft was sent, discarded or deleted. */
export function isDraftClosed(action: ActionMetadata | undefined): boolean {
  return CLOSED_DRAFT_CODES.includes(action?.errorCode ?? '');
}

export function isUnsentStatus(status: DisplayedStatus): status is 'failed' | 'held' | 'unknown' {
  return status === 'failed' || requiresSendAnyway(status);
}

/** The server refuses to send such a draft unless the request has `sendAnyway`. */
export function requiresSendAnyway(status: DisplayedStatus | undefined): boolean {
  return status === 'held' || status === 'unknown';
}
