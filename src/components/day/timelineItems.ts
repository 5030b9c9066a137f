import type { DayResponse, EventResponse, TimeRangeResponse } from '../../api/generated';
import type { ProposalView } from '../../utils/proposalViews';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme';
import type { DateFormat } from '../../utils/dateFormat';
import { getEventTitle } from '../../utils/eventText';
import { containsInstant, coversDay } from '../../utils/timelineLayout';
import { EVENT_STYLES } from './eventStyles';
import type { Frame } from './timelineGeometry';

export interface TimelineItem extends TimeRangeResponse {
  id: string;
  title: string;
  detail: string;
  tone: Tone;
  isProposal: boolean;
  isFilled: boolean;
}

export interface TimelineBlock {
  item: TimelineItem;
  frame: Frame;
}

function describeEventTime(day: DayResponse, event: EventResponse, dateFormat: DateFormat): string {
  if (Date.parse(event.start) < Date.parse(day.start)) {
    return i18n.t('day.timeline.until', { time: dateFormat.formatTime(event.end) });
  }
  if (Date.parse(event.end) > Date.parse(day.end)) {
    return i18n.t('day.timeline.from', { time: dateFormat.formatTime(event.start) });
  }
  return dateFormat.formatTimeRange(event.start, event.end);
}

function buildEventItem(
  day: DayResponse,
  event: EventResponse,
  dateFormat: DateFormat,
): TimelineItem {
  const count = event.attendees.length;
  const note = count > 1 ? i18n.t('day.timeline.people', { count }) : event.location;
  return {
    id: event.id,
    start: event.start,
    end: event.end,
    title: getEventTitle(event),
    detail: [describeEventTime(day, event, dateFormat), note].filter(Boolean).join(' · '),
    tone: EVENT_STYLES[event.kind].tone,
    isProposal: false,
    isFilled: true,
  };
}

function buildProposalItem(
  { proposal, state }: ProposalView,
  dateFormat: DateFormat,
): TimelineItem {
  const timeRange = dateFormat.formatTimeRange(proposal.newStart, proposal.newEnd);
  return {
    id: proposal.id,
    start: proposal.newStart,
    end: proposal.newEnd,
    title: getEventTitle(proposal),
    detail: `${timeRange} · ${i18n.t(`day.proposal.states.${state}`)}`,
    tone: state === 'queued' ? 'warning' : 'primary',
    isProposal: true,
    isFilled: state !== 'pending',
  };
}

export function buildEventItems(day: DayResponse, dateFormat: DateFormat): TimelineItem[] {
  return day.events
    .filter(event => !coversDay(day, event))
    .map(event => buildEventItem(day, event, dateFormat));
}

export function buildProposalItems(
  day: DayResponse,
  proposalViews: ProposalView[],
  dateFormat: DateFormat,
): TimelineItem[] {
  return proposalViews
    .filter(({ proposal, state }) => state !== 'failed' && containsInstant(day, proposal.newStart))
    .map(view => buildProposalItem(view, dateFormat));
}
