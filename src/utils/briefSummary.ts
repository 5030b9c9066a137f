import type { BriefResponse } from '../api/generated';
import { i18n } from '../i18n';
import type { DateFormat } from './dateFormat';

const CLOCK_TIME = /\b(?:[01]\d|2[0-3]):[0-5]\d\b/g;
const TIME_RANGE = new RegExp(`(${CLOCK_TIME.source}(?:(?: to | and |[–-])${CLOCK_TIME.source})?)`);

interface SummarySegment {
  text: string;
  isEmphasized: boolean;
}

function buildFallbackSummary(
  { matters, waiting, freeTime }: BriefResponse,
  { formatPattern }: DateFormat,
): string {
  const openMatterCount = matters.filter(matter => !matter.isDone).length;
  const workload = i18n.t('brief.summary.waiting', {
    matters: i18n.t('brief.summary.matters', { count: openMatterCount }),
    count: waiting.length,
  });
  if (!freeTime) {
    return workload;
  }
  return i18n.t('brief.summary.freeTime', {
    workload,
    start: formatPattern(freeTime.start, 'HH:mm'),
    end: formatPattern(freeTime.end, 'HH:mm'),
  });
}

/**
 * Splits the summary around its times, which are emphasized and follow the device's clock. When
 * the AI's summary is missing or no longer matches the sections, it is built from the counts.
 */
export function getSummarySegments(brief: BriefResponse, dateFormat: DateFormat): SummarySegment[] {
  const summary =
    brief.summary && !brief.isOutdated ? brief.summary : buildFallbackSummary(brief, dateFormat);
  // `split` puts the captured ranges at the odd indexes.
  return summary.split(TIME_RANGE).map((text, index) => ({
    text: text.replace(CLOCK_TIME, dateFormat.formatClockTime),
    isEmphasized: index % 2 === 1,
  }));
}
