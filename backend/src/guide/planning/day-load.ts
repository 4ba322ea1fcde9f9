import {
  buildDayTimelines,
  checkTrip,
  describeIssue,
  isVisit,
  PACE_LIMIT_MINUTES,
  type TripPlan,
} from '@daybyday/core';

/** Shares of the pace limit up to which a day counts as each level. */
const LOAD_LEVELS = [
  { level: 'empty', maxShare: 0 },
  { level: 'light', maxShare: 0.5 },
  { level: 'comfortable', maxShare: 0.9 },
  { level: 'full', maxShare: 1 },
] as const;

export interface DayLoad {
  level: (typeof LOAD_LEVELS)[number]['level'] | 'overloaded';
  stopCount: number;
  plannedMinutes: number;
  limitMinutes: number;
  travelMinutes: number;
  /** The day's collisions and closed places, in the user's words. */
  timingProblems: string[];
}

export function assessDayLoad(plan: TripPlan, dayIndex: number): DayLoad {
  const { day, entries, plannedMinutes } = buildDayTimelines(plan)[dayIndex];
  const limitMinutes = PACE_LIMIT_MINUTES[plan.pace];
  const share = plannedMinutes / limitMinutes;
  return {
    level: LOAD_LEVELS.find(({ maxShare }) => share <= maxShare)?.level ?? 'overloaded',
    stopCount: day.events.filter(isVisit).length,
    plannedMinutes,
    limitMinutes,
    travelMinutes: entries.reduce((minutes, { travel }) => minutes + (travel?.minutes ?? 0), 0),
    timingProblems: checkTrip(plan)
      .filter(({ dayId }) => dayId === day.id)
      .filter(({ severity, kind }) => severity === 'warn' && kind !== 'overloaded_day')
      .map((issue) => describeIssue(issue).message),
  };
}
