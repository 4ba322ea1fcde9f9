import type { TripPlan } from '../plan/index.ts';
import { memoizeByIdentity } from '../plan/memoize-by-identity.ts';
import { findClosedPlaces } from './find-closed-places.ts';
import { findDanglingFlights } from './find-dangling-flights.ts';
import { findNightsWithoutLodging } from './find-nights-without-lodging.ts';
import { findOverlaps } from './find-overlaps.ts';
import { findOverloadedDays } from './find-overloaded-days.ts';
import { findTravelGaps } from './find-travel-gaps.ts';
import type { TripIssue } from './trip-issue.ts';

function findIssues(plan: TripPlan): TripIssue[] {
  const warnings = [
    ...findOverlaps(plan),
    ...findTravelGaps(plan),
    ...findClosedPlaces(plan),
    ...findOverloadedDays(plan),
  ].sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
  return [...findNightsWithoutLodging(plan), ...warnings, ...findDanglingFlights(plan)];
}

/** Returns the plan's issues: errors, then warnings, then notes, each in the order of the days. */
export const checkTrip: (plan: TripPlan) => readonly TripIssue[] = memoizeByIdentity(findIssues);

/** Counts errors and warnings only, so that the flight home does not keep the badge lit. */
export function countBadgeIssues(issues: readonly TripIssue[]): number {
  return issues.filter((issue) => issue.severity !== 'info').length;
}

/** Returns the issues of `nextIssues` that `previousIssues` lacks, or has to a lesser degree. */
export function listNewOrWorseIssues(
  previousIssues: readonly TripIssue[],
  nextIssues: readonly TripIssue[],
): TripIssue[] {
  const excessMinutesById = new Map(previousIssues.map((issue) => [issue.id, issue.excessMinutes]));
  return nextIssues.filter(
    (issue) => issue.excessMinutes > (excessMinutesById.get(issue.id) ?? -1),
  );
}
