import {
  computePlannedMinutes,
  getEventEnd,
  isLongJourney,
  isVisit,
  listBlockingEvents,
  listNightStays,
  PACE_LIMIT_MINUTES,
  type PlanDay,
  type PlanEvent,
  type TimedPlanEvent,
  type TripPlan,
} from '../plan/index.ts';
import { memoizeByIdentity } from '../memoize-by-identity.ts';
import type { Coordinates, TravelMode } from '../schemas/index.ts';
import type { Stop } from './stop.ts';

/** What the plan already holds around one day, without the events that the stops replace. */
export interface DayContext {
  day: PlanDay;
  dayCount: number;
  travelMode: TravelMode;
  /** Planned minutes left before the day is overloaded, or more so than it was. */
  freeMinutes: number;
  /** The blocking events of all days, in time order. */
  fixedEvents: TimedPlanEvent[];
  /** The journeys between regions that depart or arrive on this day. */
  longJourneys: TimedPlanEvent[];
  morningLodging: Coordinates | null;
  nightLodging: Coordinates | null;
  /** These stand in for the place and the zone of a stop that has none. */
  defaultLocation: Coordinates | null;
  defaultTimezone: string;
}

const getBlockingEvents = memoizeByIdentity(listBlockingEvents);

export function createDayContext(
  plan: TripPlan,
  dayIndex: number,
  stops: readonly Stop[],
): DayContext {
  if (!plan.days[dayIndex]) {
    throw new RangeError(
      `dayIndex must be between 0 and ${plan.days.length - 1}, received ${dayIndex}`,
    );
  }
  const stopIds = new Set(stops.map((stop) => stop.id));
  const isFixed = ({ id }: PlanEvent): boolean => !stopIds.has(id);
  const day = { ...plan.days[dayIndex], events: plan.days[dayIndex].events.filter(isFixed) };
  const fixedEvents = getBlockingEvents(plan).filter(isFixed);
  const limitMinutes = Math.max(
    PACE_LIMIT_MINUTES[plan.pace],
    computePlannedMinutes(plan.days[dayIndex]),
  );
  const stays = listNightStays(plan);
  const stopPlace = stops.find((stop) => stop.place)?.place;
  const localEvent =
    day.events.find((event) => isVisit(event) && event.place) ??
    stays[dayIndex] ??
    stays[dayIndex - 1];
  return {
    day,
    dayCount: plan.days.length,
    travelMode: plan.travelMode,
    freeMinutes: limitMinutes - computePlannedMinutes(day),
    fixedEvents,
    longJourneys: fixedEvents
      .filter(isLongJourney)
      .filter((journey) => journey.date === day.date || getEventEnd(journey).date === day.date),
    morningLodging: stays[dayIndex - 1]?.place ?? null,
    nightLodging: stays[dayIndex]?.place ?? null,
    defaultLocation: stopPlace ?? plan.dayLocations[dayIndex].main,
    defaultTimezone:
      stopPlace?.timezone ?? localEvent?.startZone ?? day.destination?.timezone ?? plan.timezone,
  };
}
