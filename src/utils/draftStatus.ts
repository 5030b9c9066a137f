import { getErrorMessage } from '../api/errors';
import type { DraftResponse } from '../api/generated';
import { i18n } from '../i18n';
import type { ActionMetadata } from '../store/queue/types';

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
