import type { TripState } from '../change-sets/index.ts';
import { convertToWallClock, countDaysBetween, type WallClock } from '../time/index.ts';
import { isJourney } from '../travel/index.ts';
import {
  buildTripPlan,
  isTimedEvent,
  listPlanEvents,
  type PlanDay,
  type PlanEvent,
  type TimedPlanEvent,
  type TripPlan,
} from './trip-plan.ts';

const planByState = new WeakMap<TripState, TripPlan>();

/** Returns the plan of `state`, built once per state. `previousPlan` is as in `buildTripPlan`. */
export function getTripPlan(state: TripState, previousPlan?: TripPlan): TripPlan {
  const plan = planByState.get(state) ?? buildTripPlan(state, previousPlan);
  planByState.set(state, plan);
  return plan;
}

export function getPlanDay(plan: TripPlan, dayId: string): PlanDay {
  const day = plan.days.find(({ id }) => id === dayId);
  if (!day) {
    throw new RangeError(`plan has no day with id ${dayId}`);
  }
  return day;
}

/** A visit is time spent at one place: any event but a journey or a stay. */
export function isVisit(event: PlanEvent): boolean {
  return event.type !== 'lodging' && !isJourney(event);
}

/** A booked event or a journey never moves to make room: a train leaves on time, booked or not. */
export function hasFixedTime(event: PlanEvent): boolean {
  return event.booking !== null || isJourney(event);
}

/** A blocking event occupies the traveller's time: it is timed, and is not a stay. */
export function isBlockingEvent(event: PlanEvent): event is TimedPlanEvent {
  return event.type !== 'lodging' && isTimedEvent(event);
}

/** Returns the blocking events of all days in the order of their instants. */
export function listBlockingEvents(plan: TripPlan): TimedPlanEvent[] {
  return listPlanEvents(plan)
    .filter(isBlockingEvent)
    .sort(
      (first, second) =>
        first.startInstant - second.startInstant || first.endInstant - second.endInstant,
    );
}

export interface EventEnd extends WallClock {
  /** Days from the event's date to `date`; negative after crossing the date line eastwards. */
  dayOffset: number;
}

/** Returns when `event` ends, on the wall clock of the zone where it ends. */
export function getEventEnd(event: TimedPlanEvent): EventEnd {
  const { date, time } = convertToWallClock(event.endInstant, event.endZone);
  return { date, time, dayOffset: date === event.date ? 0 : countDaysBetween(event.date, date) };
}
