import type { NoSlotResponse, ProposalResponse } from '../api/generated';
import { NO_BREAK_SPACE } from '../constants/characters';
import { i18n } from '../i18n';
import type { DateFormat } from './dateFormat';
import { getEventTitle } from './eventText';

const MAX_WEEKDAY_OFFSET = 6;

export function createProposalText(dateFormat: DateFormat) {
  const { formatPattern, formatRelativeDay, formatTime, formatTimeRange, getDayOffset } =
    dateFormat;

  /** "Today", "Wed" within the coming week, otherwise "Wed 20 Jan". */
  function getDayName(instant: string): string {
    const dayOffset = getDayOffset(instant);
    const isInComingWeek = dayOffset > 0 && dayOffset <= MAX_WEEKDAY_OFFSET;
    return isInComingWeek ? formatPattern(instant, 'EEE') : formatRelativeDay(instant);
  }

  /** "Today 14:00" or "Wed 10:30" */
  function getStartTime(instant: string): string {
    return `${getDayName(instant)} ${formatTime(instant)}`;
  }

  /** "11:15–12:45" today, otherwise "Wed 10:30–11:30". */
  function getTimeRange({ newStart, newEnd }: ProposalResponse): string {
    const timeRange = formatTimeRange(newStart, newEnd);
    return getDayOffset(newStart) === 0
      ? timeRange
      : `${getDayName(newStart)}${NO_BREAK_SPACE}${timeRange}`;
  }

  function getTitle(proposal: ProposalResponse): string {
    return i18n.t(`day.proposal.titles.${proposal.type}`, {
      title: getEventTitle(proposal),
      time: getTimeRange(proposal),
    });
  }

  function getRationale(proposal: ProposalResponse): string {
    if (proposal.takenStart) {
      return i18n.t('day.proposal.replacesTakenSlot', { time: getStartTime(proposal.takenStart) });
    }
    if (proposal.conflictingEventTitle) {
      return i18n.t('day.proposal.overlaps', { title: proposal.conflictingEventTitle });
    }
    if (proposal.rationale === 'longest_free_stretch' && getDayOffset(proposal.newStart) === 0) {
      return i18n.t('day.proposal.rationales.longest_free_stretch_today');
    }
    return i18n.t(`day.proposal.rationales.${proposal.rationale}`);
  }

  function getFailure({ failureReason }: ProposalResponse): string | null {
    return failureReason && i18n.t(`day.proposal.failures.${failureReason}`);
  }

  function getNoSlotMessage({ reason, date, name }: NoSlotResponse): string {
    return i18n.t(`day.noSlot.${reason}`, {
      day: formatRelativeDay(date),
      name: name || i18n.t('day.noSlot.untitledEvent'),
    });
  }

  return { getStartTime, getTimeRange, getTitle, getRationale, getFailure, getNoSlotMessage };
}
