import {
  findJourneyFromHome,
  findJourneyToHome,
  getEventEnd,
  isLongJourney,
  isTimedEvent,
  listDestinations,
  listNightStays,
  listPlanEvents,
  type DayLocation,
  type LocalDate,
  type Place,
  type PlanEvent,
  type TripPlan,
} from '@daybyday/core';

export interface HomeJourneys {
  inbound: PlanEvent | null;
  outbound: PlanEvent | null;
}

/** The consecutive nights that no stay or journey decides. */
export interface OpenNights {
  nightCount: number;
  /** The stay or terminal that the traveller comes from, and the one that they must reach. */
  entry: DayLocation | null;
  exit: DayLocation | null;
  /** The location of each booked night. */
  earlierStays: DayLocation[];
  laterStays: DayLocation[];
  /** Those at home or on the way. */
  nightCountBeforeArrival: number;
}

/** A trip's only journey comes from home if it is in the first half, and else leads there. */
export function findHomeJourneys(plan: TripPlan): HomeJourneys {
  const { days } = plan;
  const destinations = listDestinations(plan, days);
  const inbound = findJourneyFromHome(days.slice(0, Math.ceil(days.length / 2)), destinations);
  return { inbound, outbound: findJourneyToHome(days, destinations, inbound) };
}

/** Returns the date on which the journey from home ends, else the trip's first. */
export function getArrivalDate(plan: TripPlan): LocalDate {
  const { inbound } = findHomeJourneys(plan);
  return inbound && isTimedEvent(inbound)
    ? getEventEnd(inbound).date
    : (inbound?.date ?? plan.startDate);
}

function createLocation(place: Place | null | undefined, isTerminal: boolean): DayLocation | null {
  return place ? { lat: place.lat, lng: place.lng, isTerminal } : null;
}

/** Returns null if there is none, or if stays or journeys in mid-trip make a route of their own. */
export function findOpenNights(plan: TripPlan): OpenNights | null {
  const { inbound, outbound } = findHomeJourneys(plan);
  const stays = listNightStays(plan).map((stay) => createLocation(stay?.place, false));
  const firstDate = getArrivalDate(plan);
  const indexes = plan.days
    .filter(({ date }) => firstDate <= date && date < (outbound?.date ?? plan.endDate))
    .map(({ index }) => index)
    .filter((index) => !stays[index]);
  const isConsecutive = indexes.at(-1) === indexes[0] + indexes.length - 1;
  const hasOtherJourney = listPlanEvents(plan).some(
    (event) => isLongJourney(event) && event !== inbound && event !== outbound,
  );
  if (!isConsecutive || hasOtherJourney) {
    return null;
  }
  const earlierStays = stays.slice(0, indexes[0]).filter((stay) => stay !== null);
  const laterStays = stays.slice(indexes[0], -1).filter((stay) => stay !== null);
  return {
    nightCount: indexes.length,
    entry: earlierStays.at(-1) ?? createLocation(inbound?.endPlace, true),
    exit: laterStays.at(0) ?? createLocation(outbound?.place, true),
    earlierStays,
    laterStays,
    nightCountBeforeArrival: indexes[0] - earlierStays.length,
  };
}
