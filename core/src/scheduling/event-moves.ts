import { previewOps, type TripState } from '../change-sets/index.ts';
import { EventBatch } from '../events/event-batch.ts';
import { getTripPlan, type PlanEvent } from '../plan/index.ts';
import type { Op } from '../schemas/index.ts';
import type { LocalDate, LocalTime } from '../time/index.ts';
import { checkTrip, listNewOrWorseIssues } from '../trip-check/index.ts';

export interface EventPosition {
  dayId: string;
  date: LocalDate;
  startTime: LocalTime | null;
}

/** One row of the before and after list that the user sees ahead of a change. */
export interface EventMove {
  event: PlanEvent;
  before: EventPosition;
  after: EventPosition;
}

export function createMove(event: PlanEvent, changes: Partial<EventPosition>): EventMove {
  const before = { dayId: event.dayId, date: event.date, startTime: event.startTime };
  return { event, before, after: { ...before, ...changes } };
}

/** Returns the ops of `moves`, or null if they add or worsen an issue or leave `fixedIssueId`. */
export function buildVerifiedMoveOps(
  state: TripState,
  moves: readonly EventMove[],
  fixedIssueId?: string,
): Op[] | null {
  const batch = new EventBatch(state);
  // The last event moves first, so that events that shift together never pass each other.
  for (const { event, after } of [...moves].reverse()) {
    batch.updateEvent(event.id, { dayId: after.dayId, startTime: after.startTime });
  }
  const ops = batch.buildOps();
  const plan = getTripPlan(state);
  const issues = checkTrip(getTripPlan(previewOps(state, plan, ops)));
  const isVerified =
    listNewOrWorseIssues(checkTrip(plan), issues).length === 0 &&
    !issues.some(({ id }) => id === fixedIssueId);
  return isVerified ? ops : null;
}
