import {
  buildEventFormOps,
  computeEventTiming,
  convertEventToFormValues,
  createId,
  findPlanEvent,
  getTripPlan,
  type FormChanges,
} from '../src/index.ts';
import { buildTripState, commitOps, type EventInput, type TripInput } from './build-trip.ts';

/** Returns the form of `event`, which is added to `trip` after its other events. */
export function openEventForm(event: EventInput = {}, trip: TripInput = {}) {
  const eventId = createId();
  const events = [...(trip.events ?? []), { id: eventId, ...event }];
  const state = buildTripState({ ...trip, events });
  const plan = getTripPlan(state);
  const context = { state, eventId, decimalSeparator: '.' as const };
  const values = convertEventToFormValues(context, findPlanEvent(plan, eventId)!);

  function buildOps(changes: FormChanges, currentState = state) {
    return buildEventFormOps({ ...context, state: currentState }, values, {
      ...values,
      ...changes,
    });
  }

  /** Returns the event after `changes` are saved on `currentState`. */
  function saveChanges(changes: FormChanges, currentState = state) {
    const nextState = commitOps(currentState, buildOps(changes, currentState)).state;
    return findPlanEvent(getTripPlan(nextState), eventId);
  }

  const timing = computeEventTiming(context, values);
  return { ...context, plan, values, timing, buildOps, saveChanges };
}
