import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import type { DayResponse, TimeRangeResponse } from '../api/generated';

/** Shorter items are drawn at this length, so that their title fits. */
const MIN_DRAWN_MINUTES = 24;
const SCROLL_LEAD_MINUTES = 30;
const MAX_EMPTY_LEAD_MINUTES = 120;

/** Minutes elapsed since the day began. After a clock change they differ from the wall clock. */
interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

interface ItemRange<Item> extends MinuteRange {
  item: Item;
}

export interface ItemLayout<Item> extends ItemRange<Item> {
  columnIndex: number;
  columnSpan: number;
  columnCount: number;
}

export function getElapsedMinutes(day: TimeRangeResponse, instant: string | Date): number {
  return (new Date(instant).getTime() - Date.parse(day.start)) / millisecondsInMinute;
}

export function getDayMinutes(day: TimeRangeResponse): number {
  return getElapsedMinutes(day, day.end);
}

export function containsInstant(day: TimeRangeResponse, instant: string | Date): boolean {
  const minute = getElapsedMinutes(day, instant);
  return minute >= 0 && minute < getDayMinutes(day);
}

export function coversDay(day: TimeRangeResponse, { start, end }: TimeRangeResponse): boolean {
  return getElapsedMinutes(day, start) <= 0 && getElapsedMinutes(day, end) >= getDayMinutes(day);
}

export function listHourMarks(day: TimeRangeResponse): { minute: number; timestamp: number }[] {
  const hourCount = Math.ceil(getDayMinutes(day) / minutesInHour);
  return Array.from({ length: hourCount }, (_value, index) => {
    const minute = index * minutesInHour;
    return { minute, timestamp: Date.parse(day.start) + minute * millisecondsInMinute };
  });
}

export function listNonWorkingRanges(
  day: Pick<DayResponse, 'start' | 'end' | 'workingHours'>,
): MinuteRange[] {
  if (!day.workingHours) {
    return [{ startMinute: 0, endMinute: getDayMinutes(day) }];
  }
  return [
    { startMinute: 0, endMinute: getElapsedMinutes(day, day.workingHours.start) },
    { startMinute: getElapsedMinutes(day, day.workingHours.end), endMinute: getDayMinutes(day) },
  ];
}

interface InitialMinuteOptions {
  items: TimeRangeResponse[];
  now: Date;
  defaultStart: Date;
  targetStart?: string | null;
}

/** `defaultStart`, moved as far as needed to bring the day's first item into view. */
function getOpeningMinute(
  day: TimeRangeResponse,
  { items, defaultStart }: InitialMinuteOptions,
): number {
  const defaultMinute = getElapsedMinutes(day, defaultStart);
  const startMinutes = items
    .map(item => getElapsedMinutes(day, item.start))
    .filter(minute => minute >= 0);
  const firstMinute = startMinutes.length > 0 ? Math.min(...startMinutes) : defaultMinute;
  return Math.min(firstMinute, Math.max(defaultMinute, firstMinute - MAX_EMPTY_LEAD_MINUTES));
}

/** The full hour at which the timeline opens. `targetStart` takes precedence, then `now`. */
export function getInitialMinute(day: TimeRangeResponse, options: InitialMinuteOptions): number {
  const anchor = options.targetStart ?? (containsInstant(day, options.now) ? options.now : null);
  const minute = anchor
    ? Math.max(0, getElapsedMinutes(day, anchor) - SCROLL_LEAD_MINUTES)
    : getOpeningMinute(day, options);
  return Math.floor(minute / minutesInHour) * minutesInHour;
}

function getDrawnRange(day: TimeRangeResponse, { start, end }: TimeRangeResponse): MinuteRange {
  const dayMinutes = getDayMinutes(day);
  const latestStartMinute = dayMinutes - MIN_DRAWN_MINUTES;
  const startMinute = Math.min(Math.max(getElapsedMinutes(day, start), 0), latestStartMinute);
  const endMinute = Math.min(getElapsedMinutes(day, end), dayMinutes);
  return { startMinute, endMinute: Math.max(endMinute, startMinute + MIN_DRAWN_MINUTES) };
}

function hasOverlap(ranges: MinuteRange[], { startMinute, endMinute }: MinuteRange): boolean {
  return ranges.some(range => range.startMinute < endMinute && startMinute < range.endMinute);
}

function groupOverlappingRanges<Item>(sortedRanges: ItemRange<Item>[]): ItemRange<Item>[][] {
  const groups: ItemRange<Item>[][] = [];
  for (const range of sortedRanges) {
    const lastGroup = groups.at(-1);
    if (lastGroup && hasOverlap(lastGroup, range)) {
      lastGroup.push(range);
    } else {
      groups.push([range]);
    }
  }
  return groups;
}

/** Puts each range in the first free column and widens it over the free columns that follow. */
function assignColumns<Item>(group: ItemRange<Item>[]): ItemLayout<Item>[] {
  const columns: ItemRange<Item>[][] = [];
  for (const range of group) {
    const freeColumn = columns.find(column => !hasOverlap(column, range));
    if (freeColumn) {
      freeColumn.push(range);
    } else {
      columns.push([range]);
    }
  }
  return group.map(range => {
    const columnIndex = columns.findIndex(column => column.includes(range));
    const occupiedIndex = columns.findIndex(
      (column, index) => index > columnIndex && hasOverlap(column, range),
    );
    const columnCount = columns.length;
    const columnSpan = (occupiedIndex === -1 ? columnCount : occupiedIndex) - columnIndex;
    return { ...range, columnIndex, columnSpan, columnCount };
  });
}

/** Clips `items` to `day` and places overlapping ones side by side. Returns them by start. */
export function layOutItems<Item extends TimeRangeResponse>(
  day: TimeRangeResponse,
  items: Item[],
): ItemLayout<Item>[] {
  const sortedRanges = items
    .map(item => ({ item, ...getDrawnRange(day, item) }))
    .sort((a, b) => a.startMinute - b.startMinute || b.endMinute - a.endMinute);
  return groupOverlappingRanges(sortedRanges).flatMap(assignColumns);
}
