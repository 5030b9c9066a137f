import { buildBrief, buildMatter } from '../../dev/api-server/features/assistant/brief';
import type { BriefResponse } from '../../src/api/generated';
import { getSummarySegments } from '../../src/utils/briefSummary';
import { createDateFormat } from '../../src/utils/dateFormat';

/** Puts the emphasized segments between asterisks. */
function formatSummary(overrides: Partial<BriefResponse>, uses24HourClock = true) {
  const dateFormat = createDateFormat({ timeZone: 'UTC', locale: 'en-GB', uses24HourClock });
  return getSummarySegments(buildBrief(overrides), dateFormat)
    .map(({ text, isEmphasized }) => (isEmphasized ? `*${text}*` : text))
    .join('');
}

it('emphasizes the time range in the summary', () => {
  expect(formatSummary({ summary: 'Free from 11:00 to 13:00.' })).toBe(
    'Free from *11:00 to 13:00*.',
  );
});

it('formats the times for a 12-hour clock', () => {
  expect(formatSummary({ summary: 'Free after 13:00.' }, false)).toBe('Free after *1:00 PM*.');
});

it('builds a summary from the counts when the AI has written none', () => {
  expect(formatSummary({ summary: null })).toBe(
    '1 email matters today. You’re free from *11:00 to 13:00*.',
  );
});

it('replaces an outdated summary with the current counts', () => {
  const overrides = { isOutdated: true, freeTime: null, matters: [buildMatter({ isDone: true })] };

  expect(formatSummary(overrides)).toBe('No email needs you right now.');
});
