import type { TripPlan } from '../plan/index.ts';
import { memoizeByIdentity } from '../memoize-by-identity.ts';
import { findBookingMismatches } from './find-booking-mismatches.ts';
import { findClosedPlaces } from './find-closed-places.ts';
import { findDanglingFlights } from './find-dangling-flights.ts';
import { findNightsWithoutLodging } from './find-nights-without-lodging.ts';
import { findOverlaps } from './find-overlaps.ts';
import { findOverloadedDays } from './find-overloaded-days.ts';
import { findTravelGaps } from './find-travel-gaps.ts';
import { listIssueDegrees, listIssuesExceeding } from './issue-keys.ts';
import type { TripIssue } from './trip-issue.ts';

/** Further issues of one kind on one day show as these are fixed or dismissed. */
const MAX_ISSUES_PER_KIND_AND_DAY = 20;

interface CheckResult {
  openIssues: readonly TripIssue[];
  dismissedIssues: readonly TripIssue[];
}

function findIssues(plan: TripPlan): TripIssue[] {
  const warnings = [
    ...findBookingMismatches(plan),
    ...findOverlaps(plan),
    ...findTravelGaps(plan),
    ...findClosedPlaces(plan),
    ...findOverloadedDays(plan),
  ].sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
  return [...findNightsWithoutLodging(plan), ...warnings, ...findDanglingFlights(plan)];
}

function limitIssues(issues: readonly TripIssue[]): TripIssue[] {
  const countByGroup = new Map<string, number>();
  return issues.filter(({ kind, dayId }) => {
    const issueCount = (countByGroup.get(kind + dayId) ?? 0) + 1;
    countByGroup.set(kind + dayId, issueCount);
    return issueCount <= MAX_ISSUES_PER_KIND_AND_DAY;
  });
}

const getCheckResult = memoizeByIdentity((plan: TripPlan): CheckResult => {
  const issues = findIssues(plan);
  const openIssues = new Set(listIssuesExceeding(plan.issueDismissals, issues));
  return {
    openIssues: limitIssues([...openIssues]),
    dismissedIssues: issues.filter((issue) => !openIssues.has(issue)),
  };
});

/** Returns the issues that are not dismissed: errors, warnings, then notes, each in day order. */
export function checkTrip(plan: TripPlan): readonly TripIssue[] {
  return getCheckResult(plan).openIssues;
}

/** Returns the issues that the plan still has, and that a dismissal hides from `checkTrip`. */
export function listDismissedIssues(plan: TripPlan): readonly TripIssue[] {
  return getCheckResult(plan).dismissedIssues;
}

/** Counts errors and warnings only, so that the flight home does not keep the badge lit. */
export function countBadgeIssues(issues: readonly TripIssue[]): number {
  return issues.filter((issue) => issue.severity !== 'info').length;
}

/** Returns the issues of `nextIssues` that `previousIssues` lacks, or has to a lesser degree. */
export function listNewOrWorseIssues(
  previousIssues: readonly TripIssue[],
  nextIssues: readonly TripIssue[],
): TripIssue[] {
  return listIssuesExceeding(previousIssues.flatMap(listIssueDegrees), nextIssues);
}
