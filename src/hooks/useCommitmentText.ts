import { daysInWeek } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import type { MemoryItemResponse } from '../api/generated';
import { getFirstName } from '../utils/participant';
import { useDateFormat } from './useDateFormat';

export function isOverdue({ dueAt, status }: MemoryItemResponse): boolean {
  return status === 'open' && dueAt !== null && Date.parse(dueAt) < Date.now();
}

export function useCommitmentText() {
  const { t } = useTranslation();
  const { getDayOffset, formatRelativeDay, formatPattern, formatDayMonth } = useDateFormat();

  /** For the middle of a sentence: "yesterday", "Friday" within a week, otherwise "3 Nov". */
  function formatDay(value: string): string {
    const dayCount = Math.abs(getDayOffset(value));
    if (dayCount <= 1) {
      return formatRelativeDay(value).toLowerCase();
    }
    return dayCount < daysInWeek ? formatPattern(value, 'EEEE') : formatDayMonth(value);
  }

  /** "due Friday", "was due yesterday" or "no due date" */
  function getDueText({ dueAt }: MemoryItemResponse): string {
    if (dueAt === null) {
      return t('memory.due.none');
    }
    const isPast = Date.parse(dueAt) < Date.now();
    return t(isPast ? 'memory.due.past' : 'memory.due.future', { day: formatDay(dueAt) });
  }

  /** "You owe Priya · due Friday" or "Marta · was due yesterday" */
  function describeCommitment(commitment: MemoryItemResponse): string {
    const name = getFirstName(commitment.person);
    const owner = commitment.direction === 'owed_by_user' ? t('memory.owedByUser', { name }) : name;
    return `${owner} · ${getDueText(commitment)}`;
  }

  /** "Due Friday", "Late" or "2 days late" */
  function getDueLabel(dueAt: string): string {
    if (Date.parse(dueAt) >= Date.now()) {
      return t('memory.due.label', { day: formatDay(dueAt) });
    }
    return t('memory.due.late', { count: Math.abs(getDayOffset(dueAt)) });
  }

  return { getDueText, describeCommitment, getDueLabel };
}
