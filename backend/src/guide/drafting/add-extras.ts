import {
  computeNearestKm,
  isSight,
  rankNearby,
  scoreCandidate,
  type Candidate,
} from '../planning/candidate.ts';
import type { DayPlanner } from '../planning/day-planner.ts';
import { createVisitStop, listSunsetStops, type GuideStop } from '../planning/guide-stop.ts';
import { isEveningPlace } from '../planning/visit-times.ts';
import type { Area } from './area.ts';
import { getPossibleLimits } from './day-conditions.ts';
import { listMealWindows } from './reserve-meals.ts';
import { isMajorSight, isMustSee, listVisits } from './visits.ts';

const SUNSET_PROXIMITY = { maxKm: 6, pointsPerKm: 5 };
/** A viewpoint this close to one of the day's stops shows the same view again. */
const SAME_VIEW_KM = 0.2;
const CAFE_PROXIMITY = { maxKm: 0.6, pointsPerKm: 30 };
const EVENING_PROXIMITY = { maxKm: 3, pointsPerKm: 8 };
const MIN_EVENING_SIGHT_POPULARITY = 70;
const EVENING_HIGHLIGHT_PROXIMITY = { maxKm: 15, pointsPerKm: 1 };
/** An evening highlight ranks with the best this many daytime visits for each remaining day. */
const HIGHLIGHTS_PER_DAY = 3;

export function addSunset(planner: DayPlanner, { candidates, center, preferences }: Area): void {
  const chosenPlaces = planner.listPlaces();
  const options = rankNearby(
    candidates.filter((place) => computeNearestKm(place, chosenPlaces) > SAME_VIEW_KM),
    preferences,
    { ...SUNSET_PROXIMITY, points: [center, ...chosenPlaces] },
  );
  planner.addFirstFitting(options.flatMap((place) => listSunsetStops(place, planner.day.date)));
}

/** Adds an afternoon break beside `sights`, for those who like food or if the café is famous. */
export function addCafe(planner: DayPlanner, area: Area, sights: Candidate[]): void {
  const { candidates, preferences } = area;
  const hasFoodInterest = preferences.interests?.includes('food');
  const cafes = candidates.filter(
    (place) => place.category === 'cafe' && (hasFoodInterest || isMustSee(place)),
  );
  const options = rankNearby(cafes, preferences, { ...CAFE_PROXIMITY, points: sights });
  planner.addFirstFitting(options.map((place) => createVisitStop(place, planner.day.date)));
}

function createEveningStop(place: Candidate, area: Area): GuideStop & { place: Candidate } {
  return {
    id: place.id,
    place,
    durationMin: place.visitMinutes,
    ...getPossibleLimits(place, area),
  };
}

/** An opera or a club is only for those who share one of its interests. */
function isEveningSight(place: Candidate, { preferences }: Area): boolean {
  const isShow = place.category === 'entertainment' && place.tags.includes('indoor');
  const isOfInterest = place.interests.some((interest) =>
    preferences.interests?.includes(interest),
  );
  return (
    isSight(place) &&
    isEveningPlace(place) &&
    (!isShow || isOfInterest || place.isSaved || Boolean(place.pickPoints))
  );
}

/** Returns the evening sights that are worth more than the day's lesser visits, the best first. */
export function listEveningHighlights(area: Area): (GuideStop & { place: Candidate })[] {
  const { candidates, center, preferences, remainingDayCount } = area;
  const minScore = listVisits(area).at(remainingDayCount * HIGHLIGHTS_PER_DAY - 1)?.score ?? 0;
  const places = candidates.filter(
    (place) =>
      isMajorSight(place) &&
      isEveningSight(place, area) &&
      scoreCandidate(place, preferences) >= minScore,
  );
  return rankNearby(places, preferences, { ...EVENING_HIGHLIGHT_PROXIMITY, points: [center] }).map(
    (place) => createEveningStop(place, area),
  );
}

/** Adds the first of `highlights` that fits, after an early dinner if it must. */
export function addEveningHighlight(
  planner: DayPlanner,
  area: Area,
  highlights: GuideStop[],
): boolean {
  const [, { earliestStart }] = listMealWindows('dinner', area);
  const earlyDinners = planner.stops
    .filter(({ meal }) => meal === 'dinner')
    .map((stop) => ({ ...stop, earliestStart }));
  return highlights.some(
    (stop) => planner.tryStops([stop]) || planner.tryStops([stop, ...earlyDinners]),
  );
}

/** Adds one thing after dark: a night market or a lit-up district, or a bar for those who like them. */
export function addEveningStop(planner: DayPlanner, area: Area): void {
  const { candidates, center, preferences } = area;
  const hasNightlifeInterest = preferences.interests?.includes('nightlife');
  const places = candidates.filter((place) =>
    place.category === 'bar'
      ? hasNightlifeInterest || place.isSaved
      : isEveningSight(place, area) &&
        (place.isSaved || place.popularity >= MIN_EVENING_SIGHT_POPULARITY),
  );
  const options = rankNearby(places, preferences, {
    ...EVENING_PROXIMITY,
    points: [center, ...planner.listSights().slice(-1)],
  });
  planner.addFirstFitting(options.map((place) => createEveningStop(place, area)));
}
