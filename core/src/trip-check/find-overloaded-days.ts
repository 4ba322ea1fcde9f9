import { computePlannedMinutes, PACE_LIMIT_MINUTES, type TripPlan } from '../plan/index.ts';
import type { OverloadedDayIssue } from './trip-issue.ts';

export function findOverloadedDays({ days, pace }: TripPlan): OverloadedDayIssue[] {
  return days
    .map((day) => ({ day, plannedMinutes: computePlannedMinutes(day) }))
    .filter(({ plannedMinutes }) => plannedMinutes > PACE_LIMIT_MINUTES[pace])
    .map(({ day, plannedMinutes }) => ({
      id: `overloaded_day:${day.id}`,
      kind: 'overloaded_day',
      severity: 'warn',
      dayId: day.id,
      date: day.date,
      eventIds: day.events.filter((event) => event.type !== 'lodging').map((event) => event.id),
      excessMinutes: plannedMinutes - PACE_LIMIT_MINUTES[pace],
      plannedMinutes,
      pace,
    }));
}
