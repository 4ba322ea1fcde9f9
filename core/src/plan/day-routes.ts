import type { Coordinates, Place } from '../schemas/index.ts';
import { isJourney, isSameRegion } from '../travel/index.ts';
import { listDestinations } from './day-locations.ts';
import { buildDayTimelines, type TimelineEntry } from './day-timeline.ts';
import { isRental } from './rentals.ts';
import { listPlanEvents, type PlanDay, type PlanEvent, type TripPlan } from './trip-plan.ts';

export interface RoutePoint {
  entry: TimelineEntry;
  place: Place;
  /** The trip only passes through here: the airport at home, a connection, or a meal at either. */
  isDistant: boolean;
}

export interface DayRoute {
  day: PlanDay;
  points: RoutePoint[];
}

function listEntryPlaces({ kind, event }: TimelineEntry): Place[] {
  if (kind === 'on_board') {
    return [];
  }
  const startPlace = kind === 'arrival' ? null : event.place;
  const endPlace = isJourney(event) && !isRental(event) ? event.endPlace : null;
  return [startPlace, endPlace].filter((place) => place !== null);
}

function isStayOrActivity(event: PlanEvent): boolean {
  return !isJourney(event) && event.type !== 'meal';
}

/** Returns the destinations, and one location in each other region with a stay or an activity. */
function listVisitedRegions(plan: TripPlan): Coordinates[] {
  const regions = listDestinations(plan, plan.days);
  for (const { place } of listPlanEvents(plan).filter(isStayOrActivity)) {
    if (place && !regions.some((region) => isSameRegion(region, place))) {
      regions.push(place);
    }
  }
  return regions;
}

/** Returns, per day, its places in the order of its timeline. */
export function buildDayRoutes(plan: TripPlan): DayRoute[] {
  const regions = listVisitedRegions(plan);
  return buildDayTimelines(plan).map(({ day, entries }) => ({
    day,
    points: entries.flatMap((entry) =>
      listEntryPlaces(entry).map((place) => ({
        entry,
        place,
        isDistant:
          !isStayOrActivity(entry.event) && !regions.some((region) => isSameRegion(region, place)),
      })),
    ),
  }));
}
