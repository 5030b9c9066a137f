import type { PurgePreviewResponse } from '../api/generated';
import { i18n } from '../i18n';

const COUNT_FIELDS = [
  'messageCount',
  'draftCount',
  'eventCount',
  'briefCount',
  'memoryItemCount',
  'styleSampleCount',
] as const;

/** "12 emails, 1 draft", or an empty string when the purge deletes nothing. */
export function formatPurgedRecords(purge: PurgePreviewResponse): string {
  return COUNT_FIELDS.filter(field => purge[field] > 0)
    .map(field => i18n.t(`team.records.${field}`, { count: purge[field] }))
    .join(', ');
}
