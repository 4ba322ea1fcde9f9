import {
  computeStraightDistanceM,
  INTERESTS,
  type Coordinates,
  type DayLimits,
  type GazetteerPlace,
  type Interest,
  type PlaceCategory,
  type PlaceTag,
  type Trip,
} from '@daybyday/core';
import { normalizeName } from '../../places/names/normalize-name.ts';

/** A place that the guide may propose. One of the user's own has the id of its trip record. */
export interface Candidate extends GazetteerPlace {
  /** Saved in the trip, or named by the traveller as a must-see. */
  isSaved: boolean;
  /** How many members want to go to a saved place, and what they noted on it. */
  voteCount?: number;
  note?: string;
  /** What the model's ranking adds to the score, and its reason. */
  pickPoints?: number;
  pickReason?: string;
  /** Set on a restaurant at which a draft has already planned meals. */
  earlierVisitCount?: number;
}

/** What a model read in the traveller's words. */
export interface Preferences extends DayLimits {
  interests?: Interest[];
  /** Words from the name or the address of places to favour, such as "sintra" or "castle". */
  keywords?: string[];
  excludedKeywords?: string[];
  excludedCategories?: PlaceCategory[];
  excludedTags?: PlaceTag[];
  diet?: 'vegetarian' | 'vegan';
  hasChildren?: boolean;
  hasLimitedMobility?: boolean;
  shouldIncludeSunset?: boolean;
}

/** A place beyond this distance from the centre is out of town. */
export const CITY_RADIUS_KM = 15;
export const SIGHT_CATEGORIES: PlaceCategory[] = [
  'sight',
  'museum',
  'park',
  'viewpoint',
  'beach',
  'market',
  'shop',
  'entertainment',
];
export const MUST_SEE_POPULARITY = 90;

/** Added to a place's popularity, which runs from 0 to 100. A saved place outranks any sight. */
const POINTS = {
  saved: 180,
  vote: 60,
  note: 20,
  keyword: 40,
  mustSee: 25,
  interest: 14,
  forChildren: -40,
};
/** Per earlier stop of the same category on the day. */
const REPEAT_PENALTIES: Partial<Record<PlaceCategory, number>> = { sight: 5, viewpoint: 18 };
const DEFAULT_REPEAT_PENALTY = 25;
const MAX_CHILDREN_HIKE_MINUTES = 150;
const MAX_COUNTED_INTERESTS = 2;
const METERS_PER_KILOMETER = 1_000;

export function addTripInterests(trip: Trip, preferences: Preferences): Preferences {
  const names = [...trip.interests, ...(preferences.interests ?? [])].map(normalizeName);
  return { ...preferences, interests: INTERESTS.filter((interest) => names.includes(interest)) };
}

/** Returns the first of `keywords` with which a word of the place's name, district or tags starts. */
export function findKeyword(place: GazetteerPlace, keywords: string[] = []): string | undefined {
  if (keywords.length === 0) {
    return undefined;
  }
  const { name, district, address, tags } = place;
  // A word may start after an apostrophe, as in "l'Orangerie".
  const texts = [name, name.replace(/['’]/g, ' '), district ?? address, ...tags];
  const words = ` ${normalizeName(texts.join(' '))}`;
  return keywords.find((keyword) => keyword.trim() && words.includes(` ${normalizeName(keyword)}`));
}

function listSharedInterests(place: Candidate, { interests = [] }: Preferences): Interest[] {
  return place.interests.filter((interest) => interests.includes(interest));
}

export function isExcluded(place: Candidate, preferences: Preferences): boolean {
  const {
    excludedCategories = [],
    excludedTags = [],
    hasChildren,
    hasLimitedMobility,
  } = preferences;
  const { category, tags, interests } = place;
  // A square or a beach that also has nightlife is fine for children.
  const isNightSpot =
    interests[0] === 'nightlife' || (interests.includes('nightlife') && tags.includes('indoor'));
  const isForAdults = category === 'bar' || (isNightSpot && !interests.includes('kids'));
  const reasons = [
    excludedCategories.includes(category),
    tags.some((tag) => excludedTags.includes(tag)),
    findKeyword(place, preferences.excludedKeywords),
    hasChildren &&
      (isForAdults ||
        (tags.includes('strenuous') && place.visitMinutes > MAX_CHILDREN_HIKE_MINUTES)),
    hasLimitedMobility && tags.includes('strenuous'),
  ];
  return !place.isSaved && reasons.some(Boolean);
}

/** A theatre or a stadium is worth going to only for a show, which the gazetteer cannot know. */
function isShowVenue({ category, interests, tags, openingHours }: GazetteerPlace): boolean {
  const isTheatre = tags.includes('indoor') && interests.includes('art');
  return (
    category === 'entertainment' &&
    !openingHours &&
    (interests.length === 0 || tags.includes('evening') || isTheatre)
  );
}

/** A station with an interest, such as Grand Central, is a sight too. */
export function isSight(place: Candidate): boolean {
  if (place.category === 'station') {
    return place.interests.length > 0;
  }
  return place.isSaved
    ? [...SIGHT_CATEGORIES, 'other'].includes(place.category)
    : SIGHT_CATEGORIES.includes(place.category) && !isShowVenue(place);
}

export function scoreCandidate(place: Candidate, preferences: Preferences): number {
  const interestCount = listSharedInterests(place, preferences).length;
  const isForChildren = place.interests[0] === 'kids' && interestCount === 0;
  return (
    place.popularity +
    (place.pickPoints ?? 0) +
    Math.min(interestCount, MAX_COUNTED_INTERESTS) * POINTS.interest +
    (place.isSaved ? POINTS.saved : 0) +
    (place.voteCount ?? 0) * POINTS.vote +
    (place.note ? POINTS.note : 0) +
    (findKeyword(place, preferences.keywords) ? POINTS.keyword : 0) +
    (place.popularity >= MUST_SEE_POPULARITY ? POINTS.mustSee : 0) +
    (isForChildren ? POINTS.forChildren / place.interests.length : 0)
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
