import { createDateFormat } from '../../src/utils/dateFormat';
import {
  getInitialMinute,
  layOutItems,
  listHourMarks,
  listNonWorkingRanges,
} from '../../src/utils/timelineLayout';

const DAY = { start: '2027-01-12T00:00:00Z', end: '2027-01-13T00:00:00Z' };
const SHORT_LONDON_DAY = { start: '2027-03-28T00:00:00Z', end: '2027-03-28T23:00:00Z' };
const LONG_LONDON_DAY = { start: '2027-10-30T23:00:00Z', end: '2027-11-01T00:00:00Z' };

const { formatTime } = createDateFormat({
  timeZone: 'Europe/London',
  locale: 'en-GB',
  uses24HourClock: true,
});

function buildPeriod(times: string) {
  const [start, end] = times.split('-').map(time => `2027-01-12T${time}:00Z`);
  return { start, end };
}

function listColumns(...times: string[]) {
  return layOutItems(DAY, times.map(buildPeriod)).map(
    ({ columnIndex, columnSpan, columnCount }) => ({
      index: columnIndex,
      span: columnSpan,
      count: columnCount,
    }),
  );
}

describe('columns', () => {
  it('gives consecutive events the full width', () => {
    expect(listColumns('10:00-11:00', '11:00-12:00')).toEqual([
      { index: 0, span: 1, count: 1 },
      { index: 0, span: 1, count: 1 },
    ]);
  });

  it('places overlapping events side by side and reuses a column that has ended', () => {
    expect(listColumns('14:00-15:00', '14:30-15:30', '15:00-16:00')).toEqual([
      { index: 0, span: 1, count: 2 },
      { index: 1, span: 1, count: 2 },
      { index: 0, span: 1, count: 2 },
    ]);
  });

  it('widens an event over the free columns beside it', () => {
    const columns = listColumns('09:00-12:00', '09:00-10:00', '09:30-10:00', '10:30-11:30');

    expect(columns[3]).toEqual({ index: 1, span: 2, count: 3 });
  });

  it('separates short events whose drawn blocks would overlap', () => {
    expect(listColumns('10:00-10:05', '10:10-10:15')).toEqual([
      { index: 0, span: 1, count: 2 },
      { index: 1, span: 1, count: 2 },
    ]);
  });
});

describe('vertical position', () => {
  it.each([
    ['without a duration', '2027-01-12T10:00:00Z', '2027-01-12T10:00:00Z', [600, 624]],
    ['just before midnight', '2027-01-12T23:55:00Z', '2027-01-13T00:00:00Z', [1416, 1440]],
    ['from the previous day', '2027-01-11T22:00:00Z', '2027-01-12T06:30:00Z', [0, 390]],
    ['into the next day', '2027-01-12T22:00:00Z', '2027-01-13T06:30:00Z', [1320, 1440]],
  ])('keeps an event %s readable and inside the day', (_name, start, end, expected) => {
    const [{ startMinute, endMinute }] = layOutItems(DAY, [{ start, end }]);

    expect([startMinute, endMinute]).toEqual(expected);
  });

  it.each([
    [23, SHORT_LONDON_DAY, '2027-03-28T09:00:00+01:00', 480],
    [25, LONG_LONDON_DAY, '2027-10-31T09:00:00Z', 600],
  ])('places 09:00 by elapsed time on a %i-hour day', (_hourCount, day, start, expected) => {
    const [{ startMinute }] = layOutItems(day, [{ start, end: day.end }]);

    expect(startMinute).toBe(expected);
  });
});

describe('grid', () => {
  it.each([
    [23, SHORT_LONDON_DAY, ['00:00', '02:00', '03:00']],
    [25, LONG_LONDON_DAY, ['00:00', '01:00', '01:00']],
  ])('marks every hour of a %i-hour day', (hourCount, day, expectedFirstLabels) => {
    const labels = listHourMarks(day).map(({ timestamp }) => formatTime(timestamp));

    expect(labels).toHaveLength(hourCount);
    expect(labels.slice(0, 3)).toEqual(expectedFirstLabels);
  });

  it('shades the time around the working hours', () => {
    expect(listNonWorkingRanges({ ...DAY, workingHours: buildPeriod('09:00-17:00') })).toEqual([
      { startMinute: 0, endMinute: 540 },
      { startMinute: 1020, endMinute: 1440 },
    ]);
  });

  it('shades all of a day off', () => {
    expect(listNonWorkingRanges({ ...DAY, workingHours: null })).toEqual([
      { startMinute: 0, endMinute: 1440 },
    ]);
  });
});

describe('initial scroll position', () => {
  const options = {
    items: [],
    now: new Date('2027-01-08T12:00:00Z'),
    defaultStart: new Date('2027-01-12T09:00:00Z'),
  };

  it.each([
    ['the hour before now on today', { now: new Date('2027-01-12T15:10:00Z') }, 840],
    ['the start of work on another day', { items: [buildPeriod('10:00-11:00')] }, 540],
    ['two hours before a late first event', { items: [buildPeriod('19:00-20:00')] }, 1020],
    ['an event that precedes work', { items: [buildPeriod('07:30-08:00')] }, 420],
    ['the hour before the selected proposal', { targetStart: '2027-01-12T16:00:00Z' }, 900],
  ])('is %s', (_name, overrides, expected) => {
    expect(getInitialMinute(DAY, { ...options, ...overrides })).toBe(expected);
  });
});
