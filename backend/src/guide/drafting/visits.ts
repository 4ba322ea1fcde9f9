import { isSight, rankByValue, scoreCandidate, type Candidate } from '../planning/candidate.ts';
import { isEveningPlace } from '../planning/visit-times.ts';
import type { Area } from './area.ts';

/** Each further place of a group adds this to the score of its best one. */
const POINTS_PER_GROUP_MEMBER = 3;

/** One sight, or the sights of one group in their visiting order. It is planned whole or not at all. */
export interface Visit {
  places: Candidate[];
  score: number;
  minutes: number;
}

/** Returns the area's daytime visits, the best first. */
export function listVisits({ candidates, preferences }: Area): Visit[] {
  const placesByKey = new Map<string, Candidate[]>();
  for (const place of candidates.filter((place) => isSight(place) && !isEveningPlace(place))) {
    const key = place.placeGroupId ?? place.id;
    placesByKey.set(key, [...(placesByKey.get(key) ?? []), place]);
  }
  const visits = Array.from(placesByKey.values(), (places) => ({
    places: rankByValue(places, (place) => -(place.placeGroupIndex ?? 0)),
    score:
      Math.max(...places.map((place) => scoreCandidate(place, preferences))) +
      (places.length - 1) * POINTS_PER_GROUP_MEMBER,
    minutes: sumVisitMinutes(places),
  }));
  return rankByValue(visits, ({ score }) => score);
}

export function sumVisitMinutes(places: readonly Candidate[]): number {
  return places.reduce((minutes, place) => minutes + place.visitMinutes, 0);
}
