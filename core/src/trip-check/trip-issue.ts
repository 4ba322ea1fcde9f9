import type { Closure } from '../opening-hours/index.ts';
import type { PlanDay, PlanEvent, TimedPlanEvent } from '../plan/index.ts';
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
  /** The consecutive days whose nights have no stay. `dayId` is the first. */
  nights: PlanDay[];
  /** The stay of the night before, if it is at the same destination. */
  previousStay: PlanEvent | null;
}

export interface OverloadedDayIssue extends IssueBase {
  kind: 'overloaded_day';
  plannedMinutes: number;
  pace: Pace;
}

/** On a day with very many overlaps, one issue holds all their `eventIds` and the first pair. */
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
  /** The least time at the airport, if `secondEvent` is a flight that needs it. */
  boardingMinutes: number;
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

export interface BookingMismatchIssue extends IssueBase {
  kind: 'booking_mismatch';
  event: PlanEvent;
  /** Whether `plannedDate` is the event's date, its check-out date or the trip's last date. */
  reason: 'other_date' | 'other_check_out' | 'ends_after_trip';
  bookedDate: LocalDate;
  plannedDate: LocalDate;
}

export type TripIssue =
  | BookingMismatchIssue
  | NoLodgingIssue
  | OverloadedDayIssue
  | OverlapIssue
  | TravelGapIssue
  | ClosedPlaceIssue
  | DanglingFlightIssue;

export type IssueKind = TripIssue['kind'];
