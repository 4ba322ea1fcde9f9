import { listCoveredNightOffsets, listNightStays, type TripPlan } from '../plan/index.ts';
import type { NoLodgingIssue } from './trip-issue.ts';

/** Finds each night, apart from the last date's, that no stay or overnight journey covers. */
export function findNightsWithoutLodging(plan: TripPlan): NoLodgingIssue[] {
  const coveredDayIndexes = new Set(
    plan.days.flatMap((day) =>
      day.events.flatMap(listCoveredNightOffsets).map((nightOffset) => day.index + nightOffset),
    ),
  );
  const stays = listNightStays(plan);
  return plan.days
    .slice(0, -1)
    .filter((day) => !coveredDayIndexes.has(day.index))
    .map((day) => ({
      id: `no_lodging:${day.id}`,
      kind: 'no_lodging',
      severity: 'error',
      dayId: day.id,
      date: day.date,
      eventIds: [],
      excessMinutes: 0,
      previousStay: stays[day.index - 1] ?? null,
    }));
}
