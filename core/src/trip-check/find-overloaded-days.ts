import { computeDayLimitMinutes, computePlannedMinutes, type TripPlan } from '../plan/index.ts';
import type { OverloadedDayIssue } from './trip-issue.ts';

export function findOverloadedDays({ days, pace }: TripPlan): OverloadedDayIssue[] {
  return days
    .map((day) => ({
      day,
      plannedMinutes: computePlannedMinutes(day),
      limitMinutes: computeDayLimitMinutes(day, pace),
    }))
    .filter(({ plannedMinutes, limitMinutes }) => plannedMinutes > limitMinutes)
    .map(({ day, plannedMinutes, limitMinutes }) => ({
      id: `overloaded_day:${day.id}`,
      kind: 'overloaded_day',
      severity: 'warn',
      dayId: day.id,
      date: day.date,
      eventIds: day.events.filter((event) => event.type !== 'lodging').map((event) => event.id),
      excessMinutes: plannedMinutes - limitMinutes,
      plannedMinutes,
      pace,
    }));
}
