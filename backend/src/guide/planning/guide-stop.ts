import { shiftTime, type LocalDate, type LocalTime, type Stop } from '@daybyday/core';
import type { Candidate } from './candidate.ts';
import { findSolarTime, getVisitLimits } from './visit-times.ts';

const SUNSET_VISIT = { durationMin: 40, earliestOffsetMin: -35, latestOffsetMin: -15 };

export interface GuideStop extends Stop {
  place: Candidate | null;
  /** Set on a stop that is timed for the sunset. */
  sunsetTime?: LocalTime;
}

export function createVisitStop(place: Candidate, date: LocalDate): GuideStop {
  return { id: place.id, place, durationMin: place.visitMinutes, ...getVisitLimits(place, date) };
}

/** Returns no stop unless `place` has a view and the sun sets on `date`. */
export function listSunsetStops(place: Candidate, date: LocalDate): GuideStop[] {
  const hasView =
    place.category === 'viewpoint' || place.category === 'beach' || place.tags.includes('sunset');
  const sunsetTime = hasView && findSolarTime(place, date, 'sunset');
  if (!sunsetTime) {
    return [];
  }
  const { durationMin, earliestOffsetMin, latestOffsetMin } = SUNSET_VISIT;
  const earliestStart = shiftTime(sunsetTime, earliestOffsetMin);
  const latestStart = shiftTime(sunsetTime, latestOffsetMin);
  return [{ id: place.id, place, durationMin, sunsetTime, earliestStart, latestStart }];
}
