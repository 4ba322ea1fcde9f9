import type { Coordinates, Trip } from '../schemas/index.ts';
import { convertTimeToMinutes, convertToWallClock, type LocalDate } from '../time/index.ts';
import { findNearestLocation, isJourney, isSameRegion } from '../travel/index.ts';
import {
  findJourneyFromHome,
  findJourneyToHome,
  isInRegion,
  listLongJourneys,
} from './long-journeys.ts';
import { listNightStays } from './night-stays.ts';
import type { PlanDay, PlanEvent } from './trip-plan.ts';

/** A journey that is half over before this minute leaves most of the day at its end. */
const MID_AFTERNOON_MINUTE = 14 * 60;

export interface DayLocation extends Coordinates {
  /** An airport or a station stands in for its city while the trip has no lodging there. */
  isTerminal: boolean;
}

/** Where the traveller is on one day. A location is null if the trip has no coordinates yet. */
export interface DayLocations {
  /** The previous day's `end`; null on the day of the journey from home. */
  start: DayLocation | null;
  /**
   * The night's stay, else the day's destination, else where a long journey other than the one home
   * arrives, else `start`, else the trip's destination.
   */
  end: DayLocation | null;
  /**
   * Where visits can be planned: nowhere before the journey from home or after the one back, and in
   * two regions on a day that a journey splits.
   */
  regions: DayLocation[];
  /** Where most of the day is spent, for its weather and its searches. */
  main: Coordinates | null;
}

export function getDestinationCoordinates(
  trip: Pick<Trip, 'destinationLat' | 'destinationLng'>,
): Coordinates | null {
  const { destinationLat: lat, destinationLng: lng } = trip;
  return lat === null || lng === null ? null : { lat, lng };
}

/** Returns the places of the route in order, or the trip's destination if it has no route. */
export function listDestinations(trip: Trip, days: readonly PlanDay[]): Coordinates[] {
  const routePlaces = new Set(days.flatMap(({ destination }) => destination ?? []));
  const locations = routePlaces.size > 0 ? [...routePlaces] : [getDestinationCoordinates(trip)];
  return locations.filter((location) => location !== null);
}

function createLocation({ lat, lng }: Coordinates, isTerminal = false): DayLocation {
  return { lat, lng, isTerminal };
}

function findArrivalLocation(
  journeys: PlanEvent[],
  destinations: Coordinates[],
): DayLocation | null {
  const terminal = journeys.at(-1)?.endPlace;
  if (!terminal) {
    return null;
  }
  const destination = findNearestLocation(terminal, destinations);
  return destination && isSameRegion(terminal, destination)
    ? createLocation(destination)
    : createLocation(terminal, true);
}

function listRegions(
  journey: PlanEvent | undefined,
  start: DayLocation | null,
  end: DayLocation | null,
): DayLocation[] {
  const startsInOtherRegion =
    journey && !isInRegion(start, end) && isInRegion(journey.place ?? start, start);
  return (startsInOtherRegion ? [start, end] : [end]).filter((location) => location !== null);
}

function findLongestVisitPlace(day: PlanDay): Coordinates | undefined {
  let longestVisit: PlanEvent | undefined;
  for (const event of day.events) {
    const isLonger = event.durationMin > (longestVisit?.durationMin ?? -1);
    if (isLonger && event.place && event.type !== 'lodging' && !isJourney(event)) {
      longestVisit = event;
    }
  }
  const place = longestVisit?.place;
  return place ? { lat: place.lat, lng: place.lng } : undefined;
}

function isLateJourney({ startTime, durationMin }: PlanEvent): boolean {
  return (
    startTime !== null && convertTimeToMinutes(startTime) + durationMin / 2 >= MID_AFTERNOON_MINUTE
  );
}

/** An overnight journey already ends its first day at its end; a longer one, only its last day. */
function getChangeDate({ date, extraDayCount, endInstant, endZone }: PlanEvent): LocalDate {
  return extraDayCount > 0 && endInstant !== null
    ? convertToWallClock(endInstant, endZone).date
    : date;
}

/** Follows the stays and the long journeys from region to region. Returns an entry per day index. */
export function deriveDayLocations(trip: Trip, days: readonly PlanDay[]): DayLocations[] {
  const destinations = listDestinations(trip, days);
  const inboundJourney = findJourneyFromHome(days, destinations);
  const homeJourney = findJourneyToHome(days, destinations, inboundJourney);
  const stays = listNightStays({ days });
  const longJourneys = listLongJourneys(days).filter((journey) => journey !== homeJourney);
  let end = destinations.length > 0 ? createLocation(destinations[0]) : null;
  return days.map((day) => {
    const start = day.date === inboundJourney?.date ? null : end;
    const journeys = longJourneys.filter((journey) => getChangeDate(journey) === day.date);
    const nightPlace = stays[day.index]?.place ?? (day === days.at(-1) ? null : day.destination);
    end = nightPlace
      ? createLocation(nightPlace)
      : (findArrivalLocation(journeys, destinations) ?? end);

    const isAtHome =
      day.date < (inboundJourney?.date ?? day.date) || day.date > (homeJourney?.date ?? day.date);
    const regions = isAtHome ? [] : listRegions(journeys.at(0), start, end);
    const mainRegion = regions.length > 1 && isLateJourney(journeys[0]) ? start : end;
    return { start, end, regions, main: findLongestVisitPlace(day) ?? mainRegion };
  });
}
