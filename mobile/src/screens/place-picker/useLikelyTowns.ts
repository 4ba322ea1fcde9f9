import {
  computeStraightDistanceM,
  findTripTown,
  listTripTowns,
  mentionsTown,
  type Coordinates,
  type Town,
  type TripPlan,
} from '@daybyday/core';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';

/** Further away, a town in a name is only a name, as in "Hotel Bristol". */
const MAX_NAMED_TOWN_DISTANCE_M = 1_000_000;

/** Returns the town that `text` names, then the trip's town around `center`, where there are any. */
export function useLikelyTowns(plan: TripPlan, center: Coordinates | null, text: string): Town[] {
  const [, ...laterParts] = text.trim().split(text.includes(',') ? ',' : ' ');
  const lastPart = laterParts.at(-1)?.replace(/\S*\d\S*/g, '') ?? '';
  const { places } = usePlaceSearch({ query: lastPart, category: 'city', near: center });
  const cities = places.filter(
    (city) => !center || computeStraightDistanceM(center, city) <= MAX_NAMED_TOWN_DISTANCE_M,
  );
  const tripTowns = listTripTowns(plan);
  const namedTown = [...tripTowns, ...cities].find((town) => mentionsTown(text, town));
  const dayTown = findTripTown(plan, center);
  return [namedTown, dayTown?.name === namedTown?.name ? null : dayTown].flatMap(
    (town) => town ?? [],
  );
}
