import {
  computeRouteDistanceM,
  computeStraightDistanceM,
  findNearestStop,
  getOpeningHours,
  getWeekday,
  isSameRegion,
  SEASON_TAGS,
  type Coordinates,
  type LocalDate,
  type Place,
  type PlaceInput,
  type PlanDay,
} from '@daybyday/core';
import { capitalizeText, describeDayHours, type Formatters } from '.';

/** Returns undefined if the hours on `date` are unknown. */
export function describePlaceHours(
  place: PlaceInput,
  date: LocalDate,
  formatters: Formatters,
): string | undefined {
  const dayHours = getOpeningHours(place, date)?.[getWeekday(date)];
  return dayHours && describeDayHours(dayHours, place, formatters);
}

/** "590 m from Cathedral". Returns undefined unless both locations are exact. */
export function describeNearestStop(
  place: PlaceInput,
  day: PlanDay,
  { formatDistance }: Formatters,
): string | undefined {
  const stop = findNearestStop(day, place);
  if (!stop || stop.isApproximate || place.isApproximate) {
    return undefined;
  }
  const distanceM = computeRouteDistanceM(stop, place);
  return distanceM === 0
    ? 'Already a stop that day'
    : `${formatDistance(distanceM)} from ${stop.name}`;
}

/** "270 km away" for a place outside the region of `center`, since an address may name no town. */
export function describeDistantPlace(
  place: Coordinates,
  center: Coordinates | null,
  { formatDistance }: Formatters,
): string | undefined {
  return center && !isSameRegion(center, place)
    ? `${formatDistance(computeStraightDistanceM(center, place))} away`
    : undefined;
}

const PRICE_LABELS = ['Free', 'Inexpensive', 'Mid-priced', 'Expensive', 'A splurge'];
const TAG_LABELS = new Map<string, string>([
  ['morning', 'Best in the morning'],
  ['sunset', 'Best at sunset'],
  ['evening', 'Best in the evening'],
  ['local', 'Local food'],
  ...SEASON_TAGS.map((season) => [season, `Best in ${season}`] as const),
]);

/** "Free", "Book ahead", "Best at sunset". */
export function listPlaceLabels({ isApproximate, priceLevel, tags }: Place): string[] {
  return [
    ...(isApproximate ? ['Approximate location'] : []),
    ...(priceLevel === null ? [] : [PRICE_LABELS[priceLevel]]),
    ...tags.map((tag) => TAG_LABELS.get(tag) ?? capitalizeText(tag.replace(/_/g, ' '))),
  ];
}
