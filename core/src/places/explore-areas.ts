import type { PlanDay, TripPlan } from '../plan/index.ts';
import type { Coordinates, GazetteerPlace, TownPlaces } from '../schemas/index.ts';
import type { LocalDate } from '../time/index.ts';
import { isSameRegion } from '../travel/index.ts';
import { listTripTowns } from './towns.ts';

/** A destination of a trip, or a day trip from one. */
export interface ExploreArea extends Coordinates {
  id: string;
  name: string;
  /** The destination that a day trip starts from; null for a destination. */
  baseName: string | null;
  /** The days at the destination, or at the one that a day trip starts from. */
  days: PlanDay[];
  /** Undefined until the destination has been downloaded. */
  places: GazetteerPlace[] | undefined;
}

function getAreaId({ lat, lng }: Coordinates): string {
  return `${lat},${lng}`;
}

/** Returns each destination of `plan` once, in the order of the route and without places. */
export function listDestinationAreas(plan: TripPlan): ExploreArea[] {
  const townById = new Map(listTripTowns(plan).map((town) => [getAreaId(town), town]));
  return Array.from(townById, ([id, { name, lat, lng }]) => {
    const days = plan.days.filter(({ destination }) =>
      destination ? getAreaId(destination) === id : townById.size === 1,
    );
    return { id, name, lat, lng, baseName: null, days, places: undefined };
  });
}

/** Returns each destination, followed by those of its day trips that are not yet in the list. */
export function listExploreAreas(
  plan: TripPlan,
  townPlacesByAreaId: ReadonlyMap<string, TownPlaces> | undefined,
): ExploreArea[] {
  const destinations = listDestinationAreas(plan);
  const areas: ExploreArea[] = [];
  for (const destination of destinations) {
    const { id, name: baseName, days } = destination;
    const townPlaces = townPlacesByAreaId?.get(id);
    areas.push({ ...destination, places: townPlaces?.places });
    for (const dayTrip of townPlaces?.dayTrips ?? []) {
      const isListed = [...destinations, ...areas].some(
        (area) => area.name === dayTrip.name && isSameRegion(area, dayTrip),
      );
      if (!isListed) {
        areas.push({ ...dayTrip, id: `${id}/${getAreaId(dayTrip)}`, baseName, days });
      }
    }
  }
  return areas;
}

/** Returns the destination at which `date` is spent, else the first. */
export function findCurrentArea(areas: ExploreArea[], date: LocalDate): ExploreArea | undefined {
  return areas.find(({ days }) => days.some((day) => day.date === date)) ?? areas.at(0);
}

/** Returns each place of `areas` once. */
export function listAreaPlaces(areas: ExploreArea[]): GazetteerPlace[] {
  const places = areas.flatMap((area) => area.places ?? []);
  return Array.from(new Map(places.map((place) => [place.id, place])).values());
}
