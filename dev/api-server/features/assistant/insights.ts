import { format } from 'date-fns/format';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { subWeeks } from 'date-fns/subWeeks';
import type { ActionType, InsightsResponse, WeekTotal } from '../../../../src/api/generated';
import { defineRoute, type Route } from '../../route';

const WEEK_COUNT = 8;
const RATES = [
  { actionType: 'triage', minutesPerAction: 0.5 },
  { actionType: 'draft', minutesPerAction: 4 },
  { actionType: 'schedule', minutesPerAction: 6 },
  { actionType: 'brief', minutesPerAction: 5 },
] as const;

export type ActionCounts = Partial<Record<ActionType, number>>;

function buildWeekTotal(ageInWeeks: number, counts: ActionCounts = {}): WeekTotal {
  const breakdown = RATES.map(rate => {
    const actionCount = counts[rate.actionType] ?? 0;
    return { ...rate, actionCount, minutes: actionCount * rate.minutesPerAction };
  });
  return {
    weekStart: format(subWeeks(startOfISOWeek(Date.now()), ageInWeeks), 'yyyy-MM-dd'),
    minutes: breakdown.reduce((sum, total) => sum + total.minutes, 0),
    breakdown,
  };
}

export const insightsRoutes: Route[] = [
  defineRoute<InsightsResponse>('GET /insights', ({ records }) => {
    const newestFirst = Array.from({ length: WEEK_COUNT }, (_value, ageInWeeks) =>
      buildWeekTotal(ageInWeeks, records.weeklyActionCounts[ageInWeeks]),
    );
    return { weeks: [...newestFirst].reverse(), currentWeekMinutes: newestFirst[0].minutes };
  }),
];
