import { shiftTime, type LocalDate, type LocalTime, type Stop } from '@daybyday/core';
import type { Candidate } from './candidate.ts';
import { findSolarTime, getVisitLimits } from './visit-times.ts';

/** The offsets are those of the visit's end from the sunset. */
const SUNSET_VISIT = { durationMin: 40, earliestOffsetMin: 5, latestOffsetMin: 25 };
/** A longer visit, other than to a beach, is a ride or a climb and cannot be cut short. */
const MAX_FLEXIBLE_VISIT_MINUTES = 75;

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
  const isFlexible = place.category === 'beach' || place.visitMinutes <= MAX_FLEXIBLE_VISIT_MINUTES;
  const durationMin = isFlexible ? SUNSET_VISIT.durationMin : place.visitMinutes;
  const earliestStart = shiftTime(sunsetTime, SUNSET_VISIT.earliestOffsetMin - durationMin);
  const latestStart = shiftTime(sunsetTime, SUNSET_VISIT.latestOffsetMin - durationMin);
  return [{ id: place.id, place, durationMin, sunsetTime, earliestStart, latestStart }];
}
