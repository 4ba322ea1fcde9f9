import {
  buildTripPlan,
  type EditResult,
  type Op,
  type PlanDay,
  type TripState,
} from '../src/index.ts';
import { commitOps } from './build-trip.ts';

/** Returns the ops of `result`, and throws if the edit was refused. */
export function getOps(result: EditResult): Op[] {
  if (result.status === 'refused') {
    throw new Error(`Expected the edit to be accepted, received reason ${result.error.code}`);
  }
  return result.ops;
}

/** Returns the ops of `result`, or none if the edit was refused. */
export function listAcceptedOps(result: EditResult): Op[] {
  return result.status === 'ok' ? result.ops : [];
}

export function buildPlanAfter(state: TripState, ops: Op[]) {
  return buildTripPlan(commitOps(state, ops).state);
}

/** Returns `"10:00 Castle"` for each timed event, and the title alone for each untimed one. */
export function summarizeDay(day: PlanDay): string[] {
  return day.events.map(({ startTime, title }) => (startTime ? `${startTime} ${title}` : title));
}
