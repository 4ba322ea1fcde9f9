import type { Pace } from '@daybyday/core';
import type { Candidate } from '../planning/candidate.ts';
import type { Area } from './area.ts';
import { isSpa, listVisits, sumVisitMinutes } from './visits.ts';

export interface SightBudget {
  minutes: number;
  /** The main visit may exceed `minutes`, up to this. */
  maxMinutes?: number;
  count: number;
}

/** A day may exceed its budget by this for an essential visit. */
export const ESSENTIAL_EXTRA_MINUTES = 60;
const BUDGET_BY_PACE: Record<Pace, SightBudget> = {
  relaxed: { minutes: 270, count: 4 },
  normal: { minutes: 400, count: 6 },
  packed: { minutes: 520, count: 7 },
};
const SLOW_TRAVELLER_FACTOR = 0.8;
const MIN_DAY_MINUTES = 180;
/** A shorter stop counts as a fraction of one. */
const FULL_STOP_MINUTES = 45;
/** Of all of a day's hikes and climbs together, if it has more than one. */
const MAX_STRENUOUS_MINUTES = 300;

/** With few sights left, each remaining day gets a share of them. */
export function getSightBudget(area: Area, pace: Pace): SightBudget {
  const { hasChildren, hasLimitedMobility } = area.preferences;
  const factor = hasChildren || hasLimitedMobility ? SLOW_TRAVELLER_FACTOR : 1;
  const { minutes, count } = BUDGET_BY_PACE[pace];
  const places = listVisits(area).flatMap((visit) => visit.places);
  const sharedMinutes = Math.max(MIN_DAY_MINUTES, sumVisitMinutes(places) / area.remainingDayCount);
  return { minutes: Math.min(minutes * factor, sharedMinutes), count: Math.floor(count * factor) };
}

export function isRepetitive(places: Candidate[]): boolean {
  const hikes = places.filter(({ tags }) => tags.includes('strenuous'));
  return (
    places.filter(isSpa).length > 1 ||
    (hikes.length > 1 && sumVisitMinutes(hikes) > MAX_STRENUOUS_MINUTES)
  );
}

export function isWithinBudget(
  places: Candidate[],
  { minutes, maxMinutes = Infinity, count }: SightBudget,
  extraMinutes: number,
): boolean {
  const stopCount = places.reduce(
    (total, place) => total + Math.min(1, place.visitMinutes / FULL_STOP_MINUTES),
    0,
  );
  return (
    stopCount <= count &&
    sumVisitMinutes(places) <= Math.min(minutes + extraMinutes, maxMinutes) &&
    !isRepetitive(places)
  );
}
