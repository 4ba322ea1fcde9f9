import { shiftTime, type Coordinates, type StartLimits, type TravelMode } from '@daybyday/core';
import { rankByValue, scoreCandidate, type Candidate } from '../planning/candidate.ts';
import type { DayPlanner } from '../planning/day-planner.ts';
import type { GuideStop } from '../planning/guide-stop.ts';
import { findMealEvent, servesMeal } from '../planning/meals.ts';
import { computeNearestMinutes, type Area } from './area.ts';

export type DraftedMeal = 'lunch' | 'dinner';

const MEAL_RULES = {
  lunch: { usualTime: '12:30', durationMin: 60, maxTravelMinutes: 25, pointsPerMinute: 4 },
  dinner: { usualTime: '19:00', durationMin: 75, maxTravelMinutes: 40, pointsPerMinute: 1.5 },
};
/** A reservation also covers the way to a restaurant, which is chosen after the sights. */
const DETOUR_MINUTES = 15;
const LATEST_CHILDREN_DINNER_TIME = '19:30';
/** A draft does not spend on a tasting menu while another restaurant is left. */
const SPLURGE_PENALTY = 80;
/** For a sandwich counter as dinner, and for a vegan place when nobody asked for one. */
const MISMATCH_PENALTY = 30;
const MIN_DINNER_MINUTES = 45;

function getMealWindow(
  meal: DraftedMeal,
  { destination, preferences }: Area,
  extraMinutes: number,
): StartLimits {
  const localTime = destination?.[`${meal}Time`] ?? MEAL_RULES[meal].usualTime;
  const isTooLate = preferences.hasChildren && localTime > LATEST_CHILDREN_DINNER_TIME;
  const time = isTooLate ? shiftTime(localTime, -60) : localTime;
  return {
    earliestStart: shiftTime(time, meal === 'lunch' ? -30 : -extraMinutes),
    latestStart: shiftTime(time, 75 + extraMinutes),
  };
}

/** Keeps time for the meals that the day lacks, so that sights cannot crowd them out. */
export function reserveMeals(planner: DayPlanner, area: Area, meals: readonly DraftedMeal[]): void {
  const timezone = (area.destination?.place ?? area.candidates.at(0))?.timezone;
  const isMissing = (meal: DraftedMeal): boolean =>
    !findMealEvent(planner.day, meal) && !planner.stops.some((stop) => stop.meal === meal);
  for (const meal of meals.filter(isMissing)) {
    const durationMin = MEAL_RULES[meal].durationMin + DETOUR_MINUTES;
    const stop = { id: meal, meal, durationMin, timezone, place: null, region: area.center };
    planner.addFirstFitting(
      [0, 60].map((extraMinutes) => ({ ...stop, ...getMealWindow(meal, area, extraMinutes) })),
    );
  }
}

/** Lunch is next to the stops around it. Dinner is near an evening stop, the hotel or a last stop in town. */
function listMealPoints(planner: DayPlanner, { center }: Area, meal: DraftedMeal): Coordinates[] {
  const reservation = planner.scheduledStops.find(({ stop }) => stop.meal === meal);
  const { previous, next } = planner.findNeighbors(reservation?.startTime ?? '');
  const points = [previous, next].flatMap((point) => (point?.isVisit ? point : []));
  if (meal === 'lunch') {
    return points.length > 0 ? points : [center];
  }
  const isInTown = (point: Coordinates): boolean =>
    computeNearestMinutes(point, [center], planner.plan.travelMode) <=
    MEAL_RULES.lunch.maxTravelMinutes;
  return next?.isVisit ? [next] : [...points.filter(isInTown), center];
}

function rankRestaurants(
  area: Area,
  meal: DraftedMeal,
  points: Coordinates[],
  travelMode: TravelMode,
): Candidate[] {
  const { maxTravelMinutes, pointsPerMinute } = MEAL_RULES[meal];
  const getMinutes = (place: Candidate): number => computeNearestMinutes(place, points, travelMode);
  return rankByValue(
    area.candidates.filter(
      (place) => servesMeal(place, meal, area.preferences) && getMinutes(place) <= maxTravelMinutes,
    ),
    (place) =>
      scoreCandidate(place, area.preferences) -
      getMinutes(place) * pointsPerMinute -
      (place.priceLevel === 4 ? SPLURGE_PENALTY : 0) -
      (meal === 'dinner' && place.visitMinutes < MIN_DINNER_MINUTES ? MISMATCH_PENALTY : 0) -
      (place.tags.includes('vegan') && !area.preferences.diet ? MISMATCH_PENALTY : 0),
  );
}

function chooseRestaurant(
  planner: DayPlanner,
  area: Area,
  meal: DraftedMeal,
  reservation: GuideStop,
): void {
  const { durationMin } = MEAL_RULES[meal];
  const points = listMealPoints(planner, area, meal);
  const options = rankRestaurants(area, meal, points, planner.plan.travelMode)
    .filter((place) => !planner.listPlaces().includes(place))
    .map((place) => ({
      ...reservation,
      place,
      durationMin:
        meal === 'lunch' ? Math.min(place.visitMinutes, durationMin) : place.visitMinutes,
    }));
  if (!planner.addFirstFitting(options)) {
    planner.tryStops([{ ...reservation, durationMin }]);
  }
}

/** Gives each reserved meal a restaurant near the route. A meal with none stays without a place. */
export function chooseRestaurants(planner: DayPlanner, area: Area): void {
  for (const stop of planner.stops) {
    if (stop.meal === 'lunch' || stop.meal === 'dinner') {
      chooseRestaurant(planner, area, stop.meal, stop);
    }
  }
}
