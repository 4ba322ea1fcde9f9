import type { Coordinates, Trip } from '../schemas/index.ts';
import { convertTimeToMinutes } from '../time/index.ts';
import { isJourney, isSameRegion } from '../travel/index.ts';
import {
  findJourneyFromHome,
  findJourneyToHome,
  isInRegion,
  isLongJourney,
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
   * The night's stay, else where a long journey other than the one home arrives, else `start`, else
   * the trip's destination.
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

export function getDestinationCoordinates(trip: Trip): Coordinates | null {
  const { destinationLat: lat, destinationLng: lng } = trip;
  return lat === null || lng === null ? null : { lat, lng };
}

function createLocation({ lat, lng }: Coordinates, isTerminal = false): DayLocation {
  return { lat, lng, isTerminal };
}

function findArrivalLocation(
  journeys: PlanEvent[],
  destination: Coordinates | null,
): DayLocation | null {
  const terminal = journeys.at(-1)?.endPlace;
  if (!terminal) {
    return null;
  }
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
  const place = day.events
    .filter((event) => event.place && event.type !== 'lodging' && !isJourney(event))
    .sort((first, second) => second.durationMin - first.durationMin)
    .at(0)?.place;
  return place ? { lat: place.lat, lng: place.lng } : undefined;
}

function isLateJourney({ startTime, durationMin }: PlanEvent): boolean {
  return (
    startTime !== null && convertTimeToMinutes(startTime) + durationMin / 2 >= MID_AFTERNOON_MINUTE
  );
}

/** Follows the stays and the long journeys from region to region. Returns an entry per day index. */
export function deriveDayLocations(
  days: readonly PlanDay[],
  destination: Coordinates | null,
): DayLocations[] {
  const inboundJourney = findJourneyFromHome(days, destination);
  const homeJourney = findJourneyToHome(days, destination, inboundJourney);
  const stays = listNightStays({ days });
  let end = destination && createLocation(destination);
  return days.map((day) => {
    const start = day.date === inboundJourney?.date ? null : end;
    const journeys = day.events.filter((event) => isLongJourney(event) && event !== homeJourney);
    const lodging = stays[day.index]?.place;
    end = lodging ? createLocation(lodging) : (findArrivalLocation(journeys, destination) ?? end);

    const isAtHome =
      day.date < (inboundJourney?.date ?? day.date) || day.date > (homeJourney?.date ?? day.date);
    const regions = isAtHome ? [] : listRegions(journeys.at(0), start, end);
    const mainRegion = regions.length > 1 && isLateJourney(journeys[0]) ? start : end;
    return { start, end, regions, main: findLongestVisitPlace(day) ?? mainRegion };
  });
}
