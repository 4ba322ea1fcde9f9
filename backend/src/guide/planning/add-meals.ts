import type { Meal, PlanDay, PlanEvent } from '@daybyday/core';
import { isOutOfTown, type Area } from './area.ts';
import { rankNearby, type Candidate, type Proximity } from './candidate.ts';
import type { DayPlanner } from './day-planner.ts';
import type { GuideStop } from './guide-stop.ts';

/** A meal starts after `latestStart` only if the day's events leave no earlier time. */
const DRAFTED_MEALS = [
  { meal: 'lunch', durationMin: 60, latestStart: '13:40' },
  { meal: 'dinner', durationMin: 75, latestStart: '20:45' },
] as const;
/** An existing meal that starts in one of these periods counts as that meal. */
const MEAL_PERIODS: Record<Meal, { from: string; until: string }> = {
  breakfast: { from: '05:00', until: '11:00' },
  lunch: { from: '11:00', until: '15:30' },
  dinner: { from: '17:30', until: '24:00' },
};
/** A longer meal, such as a tasting menu, is for the evening. */
const MAX_DAYTIME_MEAL_MINUTES = 90;
const LUNCH_PROXIMITY = { maxKm: 1.8, pointsPerKm: 80 };
const DINNER_PROXIMITY = { maxKm: 6, pointsPerKm: 8 };

export function findMealEvent(day: PlanDay, meal: Meal): PlanEvent | undefined {
  const { from, until } = MEAL_PERIODS[meal];
  return day.events.find(
    ({ type, title, startTime }) =>
      title.toLowerCase().startsWith(meal) ||
      (type === 'meal' && startTime !== null && from <= startTime && startTime < until),
  );
}

export function servesMeal(place: Candidate, meal: Meal): boolean {
  const isForEvenings =
    place.interests.includes('nightlife') || place.visitMinutes > MAX_DAYTIME_MEAL_MINUTES;
  return (
    place.category === (meal === 'breakfast' ? 'cafe' : 'restaurant') &&
    (meal === 'dinner' || !isForEvenings)
  );
}

export function createMealStop(place: Candidate, meal: Meal): GuideStop {
  return { id: meal, meal, place, durationMin: place.visitMinutes };
}

/** Keeps time for the meals that the day lacks, so that sights cannot crowd them out. */
export function reserveMeals(planner: DayPlanner, { center, candidates }: Area): void {
  const timezone = candidates.at(0)?.timezone;
  for (const { meal, durationMin, latestStart } of DRAFTED_MEALS) {
    if (!findMealEvent(planner.day, meal) && !planner.stops.some((stop) => stop.meal === meal)) {
      const stop = { id: meal, meal, durationMin, timezone, place: null, region: center };
      planner.addFirstFitting([{ ...stop, latestStart }, stop]);
    }
  }
}

/** Lunch is next to the stops around it. Dinner is in town, also after a day trip. */
function getMealProximity(planner: DayPlanner, area: Area, meal: Meal): Proximity {
  const reservation = planner.scheduledStops.find(({ stop }) => stop.meal === meal);
  const { previous, next } = planner.findNeighbors(reservation?.startTime ?? '');
  const points = [previous, next].flatMap((point) => (point?.isVisit ? point : []));
  if (meal === 'lunch') {
    return { ...LUNCH_PROXIMITY, points: points.length > 0 ? points : [area.center] };
  }
  const townPoints = points.filter((point) => !isOutOfTown(point, area));
  return { ...DINNER_PROXIMITY, points: [...townPoints, area.center] };
}

/** Gives each reserved meal a restaurant near the route. A meal with none stays without a place. */
export function chooseRestaurants(planner: DayPlanner, area: Area): void {
  for (const { meal, region, latestStart } of planner.stops) {
    if (meal && region === area.center) {
      const restaurants = area.candidates.filter(
        (place) => servesMeal(place, meal) && !planner.listPlaces().includes(place),
      );
      const proximity = getMealProximity(planner, area, meal);
      const options = rankNearby(restaurants, area.preferences, proximity);
      planner.addFirstFitting(
        options.map((place) => ({ ...createMealStop(place, meal), latestStart })),
      );
    }
  }
}
