import { dequal } from 'dequal';
import { findTrip, listLiveRecords, type TripState } from '../change-sets/trip-state.ts';
import type { Booking, Day, Place, RecordByEntity, Trip, TripEvent } from '../schemas/index.ts';
import {
  convertToInstant,
  getTotalMinutes,
  MS_PER_MINUTE,
  type Instant,
  type LocalDate,
} from '../time/index.ts';
import { listDayDestinations } from './day-destinations.ts';
import { deriveDayLocations, type DayLocations } from './day-locations.ts';
import { isRental } from './rentals.ts';

interface EventRelations {
  /** The date of the event's day, which is its departure date. */
  date: LocalDate;
  place: Place | null;
  endPlace: Place | null;
  booking: Booking | null;
  /** `startTimezone`, else the trip's zone. */
  startZone: string;
}

/** A live event with its related records and its instants. The instants are null if untimed. */
export interface PlanEvent extends TripEvent, EventRelations {
  /** `endTimezone`, else the end place's zone, else `startZone`. */
  endZone: string;
  startInstant: Instant | null;
  endInstant: Instant | null;
  /** A hire car's stored end place. Its `endPlace` is `place`, since a pick-up goes nowhere. */
  returnPlace: Place | null;
  /** Set only by `findReturnEvent`. */
  isReturn?: boolean;
}

export type TimedPlanEvent = PlanEvent & {
  startTime: string;
  startInstant: Instant;
  endInstant: Instant;
};

export interface PlanDay extends Day {
  /** Where the route plans the night. The last day has no night, and repeats the day before. */
  destination: Place | null;
  events: readonly PlanEvent[];
}

/** The read model of a trip: its live days in order, each with its live events in order. */
export interface TripPlan extends Trip {
  days: readonly PlanDay[];
  /** Per day index. */
  dayLocations: readonly DayLocations[];
  issueDismissals: readonly RecordByEntity['issueDismissal'][];
}

const PLAN_ENTITIES = ['trip', 'day', 'event', 'place', 'booking', 'issueDismissal'] as const;
type PlanState = Pick<TripState, (typeof PLAN_ENTITIES)[number]>;

export function isTimedEvent(event: PlanEvent): event is TimedPlanEvent {
  return event.startInstant !== null;
}

function createPlanEvent(event: TripEvent, relations: EventRelations): PlanEvent {
  const { date, place, endPlace, booking, startZone } = relations;
  const startInstant =
    event.startTime === null ? null : convertToInstant(date, event.startTime, startZone);
  const isPickUp = isRental({ type: event.type, booking });
  // With the spread first, V8 gives each event a hidden class of its own, which slows every read.
  return {
    date,
    place,
    endPlace: isPickUp ? place : endPlace,
    returnPlace: isPickUp ? endPlace : null,
    booking,
    startZone,
    endZone: isPickUp ? startZone : (event.endTimezone ?? endPlace?.timezone ?? startZone),
    startInstant,
    endInstant:
      startInstant === null ? null : startInstant + getTotalMinutes(event) * MS_PER_MINUTE,
    ...event,
  };
}

const planEventCache = new WeakMap<TripEvent, PlanEvent>();

function getPlanEvent(event: TripEvent, relations: EventRelations): PlanEvent {
  const cachedEvent = planEventCache.get(event);
  if (
    cachedEvent?.date === relations.date &&
    cachedEvent.place === relations.place &&
    cachedEvent.endPlace === relations.endPlace &&
    cachedEvent.booking === relations.booking &&
    cachedEvent.startZone === relations.startZone
  ) {
    return cachedEvent;
  }
  const planEvent = createPlanEvent(event, relations);
  planEventCache.set(event, planEvent);
  return planEvent;
}

/**
 * Orders by `sortOrder`, then sorts the timed events chronologically within the indexes that they
 * hold. So concurrent additions never show out of time order, and untimed events keep their index.
 */
function sortEvents(events: PlanEvent[]): PlanEvent[] {
  events.sort(
    (first, second) => first.sortOrder - second.sortOrder || (first.id < second.id ? -1 : 1),
  );
  const timedEvents = events
    .filter(isTimedEvent)
    .sort((first, second) => first.startInstant - second.startInstant);
  let timedIndex = 0;
  return events.map((event) => (isTimedEvent(event) ? timedEvents[timedIndex++] : event));
}

function groupEventsByDayId(state: PlanState, trip: Trip): Map<string, PlanEvent[]> {
  const bookingByEventId = new Map(
    listLiveRecords(state.booking).map((booking) => [booking.eventId, booking]),
  );
  const findPlace = (placeId: string | null): Place | null =>
    state.place.get(placeId ?? '') ?? null;
  const eventsByDayId = new Map<string, PlanEvent[]>(
    Array.from(state.day.keys(), (dayId) => [dayId, []]),
  );
  state.event.forEach((event) => {
    const day = state.day.get(event.dayId);
    if (day && !event.isDeleted) {
      eventsByDayId.get(day.id)?.push(
        getPlanEvent(event, {
          date: day.date,
          place: findPlace(event.placeId),
          endPlace: findPlace(event.endPlaceId),
          booking: bookingByEventId.get(event.id) ?? null,
          startZone: event.startTimezone ?? trip.timezone,
        }),
      );
    }
  });
  return eventsByDayId;
}

function isSameDay(previousDay: PlanDay, day: PlanDay): boolean {
  return (
    previousDay.id === day.id &&
    previousDay.revisionId === day.revisionId &&
    previousDay.date === day.date &&
    previousDay.note === day.note &&
    previousDay.destination === day.destination &&
    previousDay.events.length === day.events.length &&
    day.events.every((event, index) => event === previousDay.events[index])
  );
}

function isSamePlan(previousPlan: TripPlan, plan: TripPlan): boolean {
  return (
    plan.days.every((day) => day === previousPlan.days[day.index]) && dequal(plan, previousPlan)
  );
}

function createTripPlan(state: PlanState, previousPlan?: TripPlan): TripPlan {
  const trip = findTrip(state);
  if (!trip) {
    throw new RangeError('state must contain a live trip record');
  }
  const eventsByDayId = groupEventsByDayId(state, trip);
  const days = listDayDestinations(state).map(({ day, destination }) => {
    const planDay = { ...day, destination, events: sortEvents(eventsByDayId.get(day.id) ?? []) };
    const previousDay = previousPlan?.days[day.index];
    return previousDay && isSameDay(previousDay, planDay) ? previousDay : planDay;
  });
  const dayLocations = deriveDayLocations(trip, days);
  const plan = {
    ...trip,
    days,
    dayLocations,
    issueDismissals: listLiveRecords(state.issueDismissal),
  };
  return previousPlan && isSamePlan(previousPlan, plan) ? previousPlan : plan;
}

const stateByPlan = new WeakMap<TripPlan, PlanState>();

/**
 * Builds the plan of the trip in `state`. Events that did not change keep their identity, and so
 * do the days of `previousPlan`, which lets the screens re-render only the days that an edit touches.
 * After an edit outside the plan, such as to the packing list, it returns `previousPlan` itself.
 */
export function buildTripPlan(state: TripState, previousPlan?: TripPlan): TripPlan {
  const previousState = previousPlan && stateByPlan.get(previousPlan);
  const isUnchanged = PLAN_ENTITIES.every((entity) => state[entity] === previousState?.[entity]);
  const plan = previousPlan && isUnchanged ? previousPlan : createTripPlan(state, previousPlan);
  stateByPlan.set(plan, state);
  return plan;
}

export function listPlanEvents(plan: TripPlan): PlanEvent[] {
  return plan.days.flatMap((day) => day.events);
}

export function findPlanEvent(plan: TripPlan, eventId: string): PlanEvent | undefined {
  return listPlanEvents(plan).find((event) => event.id === eventId);
}
