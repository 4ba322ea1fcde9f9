import type { Coordinates, TravelMode } from '../schemas/index.ts';
import type { Instant } from '../time/index.ts';
import { estimateTravelMinutes } from '../travel/index.ts';
import {
  computeStartTimes,
  type GetTravelMinutes,
  type ScheduleItem,
} from './compute-start-times.ts';
import type { DayContext } from './day-context.ts';

/** Measures and times the orders that a search tries for one day. */
export interface RouteEvaluator {
  /** From the morning's lodging or arrival to the night's lodging. */
  computeTravelMinutes: (order: readonly ScheduleItem[]) => number;
  /** Returns null if the order cannot be timed. */
  computeStarts: (order: readonly ScheduleItem[]) => Instant[] | null;
}

/** Returns `estimateTravelMinutes` with a cache, since a search asks for each pair many times. */
function createTravelCache(travelMode: TravelMode): GetTravelMinutes {
  const minutesByOrigin = new Map<Coordinates | null, Map<Coordinates | null, number>>();
  return (origin, destination, legOverrides) => {
    if (legOverrides?.length) {
      return estimateTravelMinutes(origin, destination, travelMode, legOverrides);
    }
    let minutesByDestination = minutesByOrigin.get(origin);
    if (!minutesByDestination) {
      minutesByDestination = new Map();
      minutesByOrigin.set(origin, minutesByDestination);
    }
    let minutes = minutesByDestination.get(destination);
    if (minutes === undefined) {
      minutes = estimateTravelMinutes(origin, destination, travelMode);
      minutesByDestination.set(destination, minutes);
    }
    return minutes;
  };
}

/** The traveller is at the morning's lodging at `readyInstant`, wherever an earlier event ended. */
export function createRouteEvaluator(
  context: DayContext,
  readyInstant: Instant = -Infinity,
): RouteEvaluator {
  const { day, fixedEvents, longJourneys, morningLodging, nightLodging } = context;
  const getTravelMinutes = createTravelCache(context.travelMode);
  const ignoredEventIds = new Set(
    fixedEvents
      .filter((event) => event.dayId !== day.id || event.endInstant <= readyInstant)
      .map((event) => event.id),
  );
  const overnightJourney = longJourneys.find(
    (journey) => journey.date < day.date && journey.endInstant > readyInstant,
  );
  const origin = overnightJourney ? overnightJourney.endPlace : morningLodging;
  return {
    computeTravelMinutes(order) {
      let location: Coordinates | null = origin;
      let minutes = 0;
      for (const { id, startLocation, endLocation, legOverrides } of order) {
        if (!ignoredEventIds.has(id)) {
          minutes += getTravelMinutes(location, startLocation, legOverrides);
          location = endLocation === 'previous' ? location : endLocation;
        }
      }
      return minutes + getTravelMinutes(location, nightLodging);
    },
    computeStarts(order) {
      const result = computeStartTimes(order, getTravelMinutes);
      return result.status === 'scheduled' ? result.starts : null;
    },
  };
}
