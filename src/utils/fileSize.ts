import { i18n } from '../i18n';

const BYTES_PER_KILOBYTE = 1_000;
const KILOBYTES_PER_MEGABYTE = 1_000;

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.max(1, Math.round(sizeBytes / BYTES_PER_KILOBYTE));
  return kilobytes < KILOBYTES_PER_MEGABYTE
    ? i18n.t('thread.kilobytes', { size: kilobytes })
    : i18n.t('thread.megabytes', { size: (kilobytes / KILOBYTES_PER_MEGABYTE).toFixed(1) });
}
