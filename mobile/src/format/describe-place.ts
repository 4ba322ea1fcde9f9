import {
  computeRouteDistanceM,
  computeStraightDistanceM,
  findNearestStay,
  findNearestStop,
  getOpeningHours,
  getPlaceCategory,
  getWeekday,
  isSameRegion,
  isVisitable,
  SEASON_TAGS,
  type Coordinates,
  type LocalDate,
  type PlaceCategory,
  type PlaceInput,
  type PlanDay,
  type TripPlan,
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

/** "7.4 km", from the nearest stay. Returns undefined unless both locations are exact. */
export function describeStayDistance(
  place: PlaceInput,
  plan: TripPlan,
  { formatDistance }: Formatters,
): string | undefined {
  const stay = findNearestStay(plan, place);
  const distanceM = stay && !place.isApproximate ? computeRouteDistanceM(stay, place) : 0;
  return distanceM > 0 ? formatDistance(distanceM) : undefined;
}

/** Returns undefined unless the place has a figure of its own. */
export function describeVisitLength(
  place: PlaceInput,
  { formatDuration }: Formatters,
): string | undefined {
  return place.visitMinutes && isVisitable(place) ? formatDuration(place.visitMinutes) : undefined;
}

export function describePlannedDays(dayIndexes: ReadonlySet<number>): string {
  const dayNumbers = Array.from(dayIndexes, (dayIndex) => dayIndex + 1);
  return `Planned for ${dayNumbers.length === 1 ? 'Day' : 'Days'} ${dayNumbers.join(', ')}`;
}

const CATEGORY_LABELS: Partial<Record<PlaceCategory, string>> = {
  cafe: 'Café',
  lodging: 'Stay',
  other: '',
};

export function getCategoryLabel(place: PlaceInput): string {
  const category = getPlaceCategory(place);
  return CATEGORY_LABELS[category] ?? capitalizeText(category);
}

export const BOOK_AHEAD_LABEL = 'Book ahead';
const PRICE_LABELS = ['Free', 'Inexpensive', 'Mid-priced', 'Expensive', 'A splurge'];
const TAG_LABELS = new Map<string, string>([
  ['book_ahead', BOOK_AHEAD_LABEL],
  ['morning', 'Best in the morning'],
  ['sunset', 'Best at sunset'],
  ['evening', 'Best in the evening'],
  ['local', 'Local food'],
  ...SEASON_TAGS.map((season) => [season, `Best in ${season}`] as const),
]);

export function getPriceLabel({ priceLevel = null }: PlaceInput): string | undefined {
  return priceLevel === null ? undefined : PRICE_LABELS[priceLevel];
}

/** For a row without room for the link that a credited description must come with. */
export function getUncreditedDescription(place: PlaceInput): string | undefined {
  return place.descriptionCredit ? undefined : (place.description ?? undefined);
}

/** "Free", "Book ahead", "Best at sunset". */
export function listPlaceLabels(place: PlaceInput): string[] {
  const { isApproximate, tags = [] } = place;
  const priceLabel = getPriceLabel(place);
  return [
    ...(isApproximate ? ['Approximate location'] : []),
    ...(priceLabel ? [priceLabel] : []),
    ...tags.map((tag) => TAG_LABELS.get(tag) ?? capitalizeText(tag.replace(/_/g, ' '))),
  ];
}
