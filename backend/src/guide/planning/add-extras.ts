import { shiftTime, type LocalDate } from '@daybyday/core';
import type { Area } from './area.ts';
import { computeNearestKm, MUST_SEE_POPULARITY, rankNearby, type Candidate } from './candidate.ts';
import type { DayPlanner } from './day-planner.ts';
import { createVisitStop, findSunsetTime, type GuideStop } from './guide-stop.ts';

const SUNSET_VISIT = { durationMin: 40, earliestOffsetMin: -35, latestOffsetMin: -15 };
const SUNSET_PROXIMITY = { maxKm: 6, pointsPerKm: 5 };
/** A viewpoint this close to one of the day's stops shows the same view again. */
const SAME_VIEW_KM = 0.2;
const CAFE_PROXIMITY = { maxKm: 0.8, pointsPerKm: 30 };
const BAR_PROXIMITY = { maxKm: 3, pointsPerKm: 15 };

/** Returns no stop unless `place` has a view and the sun sets on `date`. */
export function listSunsetStops(place: Candidate, date: LocalDate): GuideStop[] {
  const hasView = place.category === 'viewpoint' || place.category === 'beach';
  const sunsetTime = hasView && findSunsetTime(place, date);
  if (!sunsetTime) {
    return [];
  }
  const { durationMin, earliestOffsetMin, latestOffsetMin } = SUNSET_VISIT;
  const earliestStart = shiftTime(sunsetTime, earliestOffsetMin);
  const latestStart = shiftTime(sunsetTime, latestOffsetMin);
  return [{ id: place.id, place, durationMin, sunsetTime, earliestStart, latestStart }];
}

export function addSunset(planner: DayPlanner, { candidates, center, preferences }: Area): void {
  const chosenPlaces = planner.listPlaces();
  const options = rankNearby(
    candidates.filter((place) => computeNearestKm(place, chosenPlaces) > SAME_VIEW_KM),
    preferences,
    { ...SUNSET_PROXIMITY, points: [center, ...chosenPlaces] },
  );
  planner.addFirstFitting(options.flatMap((place) => listSunsetStops(place, planner.day.date)));
}

/** Adds an afternoon break beside `sights`, for those who like food or if the café is a must. */
export function addCafe(planner: DayPlanner, area: Area, sights: Candidate[]): void {
  const { candidates, preferences } = area;
  const hasFoodInterest = preferences.interests?.includes('food');
  const cafes = candidates.filter(
    ({ category, isSaved, popularity }) =>
      category === 'cafe' && (hasFoodInterest || isSaved || popularity >= MUST_SEE_POPULARITY),
  );
  const options = rankNearby(cafes, preferences, { ...CAFE_PROXIMITY, points: sights });
  planner.addFirstFitting(options.map((place) => createVisitStop(place, planner.day.date)));
}

/** Adds a drink near dinner, for those who like nightlife or have saved the bar. */
export function addBar(planner: DayPlanner, { candidates, center, preferences }: Area): void {
  const { interests = [] } = preferences;
  const hasNightlifeInterest = interests.includes('nightlife') && !interests.includes('kids');
  const bars = candidates.filter(
    ({ category, isSaved }) => category === 'bar' && (hasNightlifeInterest || isSaved),
  );
  const dinnerPlace = planner.stops.find(({ meal }) => meal === 'dinner')?.place;
  const options = rankNearby(bars, preferences, {
    ...BAR_PROXIMITY,
    points: [dinnerPlace ?? center],
  });
  planner.addFirstFitting(options.map((place) => createVisitStop(place, planner.day.date)));
}
