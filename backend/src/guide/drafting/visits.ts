import {
  computeNearestKm,
  isSight,
  MUST_SEE_POPULARITY,
  rankByValue,
  scoreCandidate,
  type Candidate,
} from '../planning/candidate.ts';
import { isEveningPlace } from '../planning/visit-times.ts';
import { groupItems, type TravelMode } from '@daybyday/core';
import type { Area } from './area.ts';

/** Each further place of a group adds this to the score of its best one. */
const POINTS_PER_GROUP_MEMBER = 3;
/** The catalogue gives at least this to the places for which people come to a destination. */
const MAJOR_SIGHT_POPULARITY = 75;
/** A place this near the day's sights is in their district, whatever that is called. */
const DISTRICT_RADIUS_KM: Record<TravelMode, number> = { transit: 0.6, car: 3 };
const SHORTENED_VISIT_SHARE = 0.75;
const MIN_SHORTENED_MINUTES = 90;

/** One sight, or the sights of one group in their visiting order. It is planned on one day. */
export interface Visit {
  places: Candidate[];
  score: number;
  minutes: number;
}

export function isMajorSight({ isSaved, popularity, pickPoints }: Candidate): boolean {
  return isSaved || Boolean(pickPoints) || popularity >= MAJOR_SIGHT_POPULARITY;
}

export function isMustSee({ isSaved, popularity }: Candidate): boolean {
  return isSaved || popularity >= MUST_SEE_POPULARITY;
}

export function isSpa({ tags }: Candidate): boolean {
  return tags.includes('spa');
}

function isDaytimeSight(place: Candidate): boolean {
  return isSight(place) && !isEveningPlace(place);
}

/** The places of one visit share their key. */
export function getVisitKey(place: Candidate): string {
  return place.placeGroupId && isDaytimeSight(place) ? place.placeGroupId : place.id;
}

/** Filters `places` without splitting a group: one place that fails excludes the others. */
export function filterWholeVisits(
  places: Candidate[],
  predicate: (place: Candidate) => boolean,
): Candidate[] {
  const excludedKeys = new Set(places.filter((place) => !predicate(place)).map(getVisitKey));
  return places.filter((place) => !excludedKeys.has(getVisitKey(place)));
}

/** Returns the area's daytime visits, the best first. */
export function listVisits({
  candidates,
  preferences,
}: Pick<Area, 'candidates' | 'preferences'>): Visit[] {
  const placesByKey = groupItems(candidates.filter(isDaytimeSight), getVisitKey);
  const visits = Array.from(placesByKey.values(), (places) => ({
    places: rankByValue(places, (place) => -(place.placeGroupIndex ?? 0)),
    score:
      Math.max(...places.map((place) => scoreCandidate(place, preferences))) +
      (places.length - 1) * POINTS_PER_GROUP_MEMBER,
    minutes: sumVisitMinutes(places),
  }));
  return rankByValue(visits, ({ score }) => score);
}

/** Returns the place for which a group is visited. */
export function findMainPlace({ places }: Visit): Candidate {
  return (
    places.find(({ isSaved }) => isSaved) ?? rankByValue(places, ({ popularity }) => popularity)[0]
  );
}

/**
 * Returns what to see of a visit for which the day is too short, the fullest first: a group's main
 * place alone, then that place in less time. A tour or a show cannot be shortened.
 */
export function listShorterVisits(visit: Visit): Visit[] {
  const { places, score } = visit;
  const place = findMainPlace(visit);
  const minutes = Math.round((place.visitMinutes * SHORTENED_VISIT_SHARE) / 5) * 5;
  const canBeShortened = place.category !== 'entertainment' && minutes >= MIN_SHORTENED_MINUTES;
  return [
    ...(places.length > 1 ? [{ places: [place], score, minutes: place.visitMinutes }] : []),
    ...(canBeShortened ? [{ places: [{ ...place, visitMinutes: minutes }], score, minutes }] : []),
  ];
}

export function sumVisitMinutes(places: readonly Candidate[]): number {
  return places.reduce((minutes, place) => minutes + place.visitMinutes, 0);
}

export function isInDistricts(
  place: Candidate,
  sights: Candidate[],
  travelMode: TravelMode,
): boolean {
  return (
    sights.some(({ district }) => district !== null && district === place.district) ||
    computeNearestKm(place, sights) <= DISTRICT_RADIUS_KM[travelMode] * (place.district ? 1 : 3)
  );
}
