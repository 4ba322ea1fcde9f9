import {
  isLongJourney,
  isSameRegion,
  listNightStays,
  listPlanEvents,
  type Coordinates,
  type PlanDay,
  type PlanEvent,
  type TripPlan,
} from '@daybyday/core';

/** Where the traveller spends a day, or the part of it on one side of a long journey. */
export interface DayBase extends Coordinates {
  /** An airport or a station stands in for its city while the trip has no lodging there. */
  isTerminal: boolean;
}

function createBase({ lat, lng }: Coordinates, isTerminal = false): DayBase {
  return { lat, lng, isTerminal };
}

function isInRegion(point: Coordinates | null | undefined, region: Coordinates | null): boolean {
  return Boolean(point && region && isSameRegion(point, region));
}

/** The first long journey comes from home if it starts far from the destination, before any stay. */
function findJourneyFromHome(plan: TripPlan, destination: Coordinates | null): PlanEvent | null {
  const events = listPlanEvents(plan);
  const journey = events.find(isLongJourney);
  if (!journey || events.some(({ type, date }) => type === 'lodging' && date < journey.date)) {
    return null;
  }
  const isInbound = journey.place
    ? !isInRegion(journey.place, destination)
    : journey.date === plan.startDate || isInRegion(journey.endPlace, destination);
  return isInbound ? journey : null;
}

/** The last long journey leads home if no stay follows, and it is late or reverses the first. */
function findJourneyToHome(plan: TripPlan, destination: Coordinates | null): PlanEvent | null {
  const events = listPlanEvents(plan);
  const journey = events.findLast(isLongJourney);
  const inboundJourney = findJourneyFromHome(plan, destination);
  if (
    !journey ||
    journey === inboundJourney ||
    isInRegion(journey.endPlace, destination) ||
    events.some(({ type, date }) => type === 'lodging' && date >= journey.date)
  ) {
    return null;
  }
  const isOnLastTwoDays = plan.days.slice(-2).some(({ id }) => id === journey.dayId);
  return isOnLastTwoDays || isInRegion(inboundJourney?.place, journey.endPlace) ? journey : null;
}

function findArrivalBase(journeys: PlanEvent[], destination: Coordinates | null): DayBase | null {
  const terminal = journeys.at(-1)?.endPlace;
  if (!terminal) {
    return null;
  }
  return destination && isSameRegion(terminal, destination)
    ? createBase(destination)
    : createBase(terminal, true);
}

function listBasesOfDay(day: PlanDay, morning: DayBase | null, night: DayBase | null): DayBase[] {
  const journey = day.events.find(isLongJourney);
  const startsInOtherRegion =
    journey && !isInRegion(morning, night) && isInRegion(journey.place ?? morning, morning);
  return (startsInOtherRegion ? [morning, night] : [night]).filter((base) => base !== null);
}

/**
 * Follows the lodging and the journeys from city to city. Returns, per day index, no base before the
 * journey from home and after the one back, and two on a day that a journey splits between cities.
 */
export function listDayBases(plan: TripPlan, destination: Coordinates | null): DayBase[][] {
  const inboundJourney = findJourneyFromHome(plan, destination);
  const homeJourney = findJourneyToHome(plan, destination);
  const firstDate = inboundJourney?.date ?? plan.startDate;
  const lastDate = homeJourney?.date ?? plan.endDate;
  const stays = listNightStays(plan);
  let nightBase = destination && createBase(destination);
  return plan.days.map((day) => {
    const morningBase = day.date === inboundJourney?.date ? null : nightBase;
    const journeys = day.events.filter((event) => isLongJourney(event) && event !== homeJourney);
    const lodging = stays[day.index]?.place;
    nightBase = lodging
      ? createBase(lodging)
      : (findArrivalBase(journeys, destination) ?? nightBase);
    const isOutsideTravelDates = day.date < firstDate || day.date > lastDate;
    return isOutsideTravelDates ? [] : listBasesOfDay(day, morningBase, nightBase);
  });
}
