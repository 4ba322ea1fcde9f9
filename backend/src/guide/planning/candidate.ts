import {
  computeStraightDistanceM,
  INTERESTS,
  type Coordinates,
  type DayLimits,
  type GazetteerPlace,
  type Interest,
  type PlaceCategory,
  type Trip,
} from '@daybyday/core';
import { normalizeName } from '../../places/names/normalize-name.ts';

/** A place that the guide may propose. One of the user's own has the id of its trip record. */
export interface Candidate extends GazetteerPlace {
  isSaved: boolean;
}

/** What a model read in the traveller's words. */
export interface Preferences extends DayLimits {
  interests?: Interest[];
  /** Words from the name or the address of places to favour, such as "sintra" or "castle". */
  keywords?: string[];
  excludedKeywords?: string[];
  excludedCategories?: PlaceCategory[];
  shouldIncludeSunset?: boolean;
}

export const MUST_SEE_POPULARITY = 90;

/** Added to a place's popularity, which runs from 0 to 100. A saved place outranks any sight. */
const POINTS = { saved: 180, keyword: 40, mustSee: 25, interest: 14, forChildrenOnly: -40 };
/** Per earlier stop of the same category on the day. */
const REPEAT_PENALTIES: Partial<Record<PlaceCategory, number>> = { sight: 5, viewpoint: 18 };
const DEFAULT_REPEAT_PENALTY = 25;
const MAX_COUNTED_INTERESTS = 2;
const METERS_PER_KILOMETER = 1_000;

export function addTripInterests(trip: Trip, preferences: Preferences): Preferences {
  const names = [...trip.interests, ...(preferences.interests ?? [])].map(normalizeName);
  return { ...preferences, interests: INTERESTS.filter((interest) => names.includes(interest)) };
}

/** Returns the first of `keywords` with which a word of the place's name or address starts. */
export function findKeyword(place: Candidate, keywords: string[] = []): string | undefined {
  return keywords.find((keyword) =>
    ` ${normalizeName(`${place.name} ${place.address}`)}`.includes(` ${normalizeName(keyword)}`),
  );
}

export function listSharedInterests(place: Candidate, { interests = [] }: Preferences): Interest[] {
  return place.interests.filter((interest) => interests.includes(interest));
}

export function isExcluded(place: Candidate, preferences: Preferences): boolean {
  const { excludedCategories = [], excludedKeywords } = preferences;
  return (
    !place.isSaved &&
    (excludedCategories.includes(place.category) || Boolean(findKeyword(place, excludedKeywords)))
  );
}

/** A theatre or a concert hall is worth going to only for a show, which the gazetteer cannot know. */
export function isShowVenue({ category, interests }: GazetteerPlace): boolean {
  return (
    category === 'entertainment' &&
    (interests.length === 0 || interests.includes('nightlife') || interests.includes('art'))
  );
}

export function isSight(place: Candidate): boolean {
  const isForFoodOrDrink = ['restaurant', 'cafe', 'bar'].includes(place.category);
  return !isForFoodOrDrink && (place.isSaved || !isShowVenue(place));
}

function scoreCandidate(place: Candidate, preferences: Preferences): number {
  const interestCount = listSharedInterests(place, preferences).length;
  const isForChildrenOnly = place.interests[0] === 'kids' && interestCount === 0;
  return (
    place.popularity +
    Math.min(interestCount, MAX_COUNTED_INTERESTS) * POINTS.interest +
    (place.isSaved ? POINTS.saved : 0) +
    (findKeyword(place, preferences.keywords) ? POINTS.keyword : 0) +
    (place.popularity >= MUST_SEE_POPULARITY ? POINTS.mustSee : 0) +
    (isForChildrenOnly ? POINTS.forChildrenOnly : 0)
  );
}

export function computeRepeatPenalty(place: Candidate, chosenPlaces: readonly Candidate[]): number {
  const repeatCount = chosenPlaces.filter(({ category }) => category === place.category).length;
  return repeatCount * (REPEAT_PENALTIES[place.category] ?? DEFAULT_REPEAT_PENALTY);
}

/** Returns the straight distance to the nearest of `points`; Infinity if there is none. */
export function computeNearestKm(place: Coordinates, points: readonly Coordinates[]): number {
  const distancesM = points.map((point) => computeStraightDistanceM(place, point));
  return Math.min(...distancesM) / METERS_PER_KILOMETER;
}

/** Returns `items` with the highest value first. */
export function rankByValue<Item>(
  items: readonly Item[],
  computeValue: (item: Item) => number,
): Item[] {
  return items
    .map((item) => ({ item, value: computeValue(item) }))
    .sort((first, second) => second.value - first.value)
    .map(({ item }) => item);
}

export interface Proximity {
  points: readonly Coordinates[];
  maxKm: number;
  /** What a kilometre from the nearest point takes off a place's score. */
  pointsPerKm: number;
}

/** Returns the candidates within reach, the best trade of score against distance first. */
export function rankNearby(
  candidates: readonly Candidate[],
  preferences: Preferences,
  { points, maxKm, pointsPerKm }: Proximity,
  computePenalty: (place: Candidate) => number = () => 0,
): Candidate[] {
  return rankByValue(
    candidates.filter((place) => computeNearestKm(place, points) <= maxKm),
    (place) =>
      scoreCandidate(place, preferences) -
      computeNearestKm(place, points) * pointsPerKm -
      computePenalty(place),
  );
}
