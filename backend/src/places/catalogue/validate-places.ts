import { computeStraightDistanceM, CUISINE_TAGS, type PlaceCategory } from '@daybyday/core';
import { CATEGORY_TRAITS, haveCommonFamily } from '../storage/category-traits.ts';
import { evaluateOpeningHours } from '../hours/evaluate-opening-hours.ts';
import { listNameKeys } from '../names/name-keys.ts';
import { isSettlement, type DestinationRow } from './catalogue-rows.ts';
import type { Catalogue, CataloguePlace } from './read-catalogue.ts';

const MAX_SETTLEMENT_RADIUS_KM = 80;
const MAX_AREA_RADIUS_KM = 150;
const MIN_VISIT_MINUTES = 10;
/** Any date serves to check the syntax of hours. */
const HOURS_SAMPLE_DATE = '2027-06-07';
const NON_VISIT_CATEGORIES: PlaceCategory[] = ['station', 'lodging'];

function* validateDistance(place: CataloguePlace, destination: DestinationRow): Generator<string> {
  const distanceKm = Math.round(computeStraightDistanceM(place, destination) / 1_000);
  const maxDistanceKm = isSettlement(destination) ? MAX_SETTLEMENT_RADIUS_KM : MAX_AREA_RADIUS_KM;
  if (distanceKm > maxDistanceKm) {
    yield `is ${distanceKm} km from ${destination.name}; the maximum is ${maxDistanceKm} km`;
  }
}

function* validateVisit({ category, tags, visit_minutes }: CataloguePlace): Generator<string> {
  if (visit_minutes < MIN_VISIT_MINUTES) {
    yield `visit_minutes must be at least ${MIN_VISIT_MINUTES}`;
  }
  if (tags.includes('indoor') === tags.includes('outdoor')) {
    yield 'tags must have exactly one of indoor and outdoor';
  }
  if (category === 'restaurant' && !CUISINE_TAGS.some((tag) => tags.includes(tag))) {
    yield 'tags must have a cuisine';
  }
  if (tags.includes('vegan') && !tags.includes('vegetarian')) {
    yield 'tags must have vegetarian beside vegan';
  }
}

function* validatePlace(place: CataloguePlace, destination?: DestinationRow): Generator<string> {
  if (!destination) {
    yield `no destination has the slug ${place.destinationSlug}`;
    return;
  }
  yield* validateDistance(place, destination);
  const hours = place.opening_hours;
  if (hours && !evaluateOpeningHours(hours, HOURS_SAMPLE_DATE, destination.country)) {
    yield `opening_hours cannot be evaluated: ${hours}`;
  }
  if (!NON_VISIT_CATEGORIES.includes(place.category)) {
    yield* validateVisit(place);
  }
}

function isDuplicate(first: CataloguePlace, second: CataloguePlace): boolean {
  return (
    haveCommonFamily(first.category, second.category) &&
    computeStraightDistanceM(first, second) <= CATEGORY_TRAITS[first.category].duplicateRadiusM
  );
}

function* findDuplicates(places: CataloguePlace[]): Generator<string> {
  const placesById = new Map<string, CataloguePlace>();
  const placesByNameKey = new Map<string, CataloguePlace[]>();
  for (const place of places) {
    const nameKeys = listNameKeys([place.name, ...place.alternate_names], place.category);
    const homonyms = nameKeys.flatMap((nameKey) => placesByNameKey.get(nameKey) ?? []);
    const original =
      placesById.get(place.id) ?? homonyms.find((homonym) => isDuplicate(place, homonym));
    if (original) {
      yield `${place.location}: ${place.name} shares a name with ${original.id}`;
    }
    placesById.set(place.id, place);
    for (const nameKey of nameKeys) {
      placesByNameKey.set(nameKey, [...(placesByNameKey.get(nameKey) ?? []), place]);
    }
  }
}

export function* validatePlaces({ places, destinations }: Catalogue): Generator<string> {
  const destinationsBySlug = new Map(destinations.map((row) => [row.slug, row]));
  for (const place of places) {
    for (const message of validatePlace(place, destinationsBySlug.get(place.destinationSlug))) {
      yield `${place.location}: ${place.name}: ${message}`;
    }
  }
  yield* findDuplicates(places);
}
