import type { Closure } from '../opening-hours/index.ts';
import type { PlanEvent, TimedPlanEvent } from '../plan/index.ts';
import type { Pace } from '../schemas/index.ts';
import type { LocalDate } from '../time/index.ts';

export type IssueSeverity = 'info' | 'warn' | 'error';

interface IssueBase {
  /** Derived from the kind and the records involved, so it is the same in every check. */
  id: string;
  severity: IssueSeverity;
  dayId: string;
  date: LocalDate;
  eventIds: string[];
  /** By how much the rule is broken; it grows as the issue gets worse. 0 if it has no degree. */
  excessMinutes: number;
}

export interface NoLodgingIssue extends IssueBase {
  kind: 'no_lodging';
  /** The stay of the night before. */
  previousStay: PlanEvent | null;
}

export interface OverloadedDayIssue extends IssueBase {
  kind: 'overloaded_day';
  plannedMinutes: number;
  pace: Pace;
}

export interface OverlapIssue extends IssueBase {
  kind: 'overlap';
  firstEvent: TimedPlanEvent;
  secondEvent: TimedPlanEvent;
}

export interface TravelGapIssue extends IssueBase {
  kind: 'travel_gap';
  firstEvent: TimedPlanEvent;
  secondEvent: TimedPlanEvent;
  gapMinutes: number;
  travelMinutes: number;
}

export interface ClosedPlaceIssue extends IssueBase {
  kind: 'closed_place';
  event: PlanEvent;
  placeName: string;
  closure: Closure;
}

export interface DanglingFlightIssue extends IssueBase {
  kind: 'dangling_flight';
  event: PlanEvent;
}

export type TripIssue =
  | NoLodgingIssue
  | OverloadedDayIssue
  | OverlapIssue
  | TravelGapIssue
  | ClosedPlaceIssue
  | DanglingFlightIssue;

export type IssueKind = TripIssue['kind'];
