import { shiftTime, type StartLimits } from '@daybyday/core';
import { getLaterTime } from '../planning/compare-times.ts';
import type { DayPlanner } from '../planning/day-planner.ts';
import { findMealEvent } from '../planning/meals.ts';
import type { Area } from './area.ts';
import type { DayConditions } from './day-conditions.ts';

export type DraftedMeal = 'lunch' | 'dinner';

export const MEAL_MINUTES: Record<DraftedMeal, number> = { lunch: 60, dinner: 75 };
const USUAL_MEAL_TIMES: Record<DraftedMeal, string> = { lunch: '12:30', dinner: '19:00' };
/** A reservation also covers the way to a restaurant, which is chosen after the sights. */
const DETOUR_MINUTES = 15;
/** For a day that has no time for more. */
const QUICK_MEAL_MINUTES = 40;
const LATEST_CHILDREN_DINNER_TIME = '19:30';
/** Lunch may start this late after a long visit, however early the locals eat. */
const LATE_LUNCH_TIME = '15:00';

/** Returns when a meal usually starts, then the wider window for a day that cannot keep to it. */
export function listMealWindows(
  meal: DraftedMeal,
  { destination, preferences }: DayConditions,
): Required<StartLimits>[] {
  const localTime = destination?.[`${meal}Time`] ?? USUAL_MEAL_TIMES[meal];
  const isTooLate = preferences.hasChildren && localTime > LATEST_CHILDREN_DINNER_TIME;
  const time = isTooLate ? shiftTime(localTime, -60) : localTime;
  const isLunch = meal === 'lunch';
  return [
    { earliestStart: shiftTime(time, isLunch ? -30 : 0), latestStart: shiftTime(time, 75) },
    {
      earliestStart: shiftTime(time, isLunch ? -30 : -60),
      latestStart: getLaterTime(shiftTime(time, 135), LATE_LUNCH_TIME),
    },
  ];
}

/** As `listMealWindows`, but the latest start leaves time to reach a restaurant. */
export function listReservationWindows(meal: DraftedMeal, area: Area): Required<StartLimits>[] {
  const [usualWindow, { earliestStart, latestStart }] = listMealWindows(meal, area);
  return [usualWindow, { earliestStart, latestStart: shiftTime(latestStart, -DETOUR_MINUTES) }];
}

/** Keeps time for the meals that the day lacks, so that sights cannot crowd them out. */
export function reserveMeals(planner: DayPlanner, area: Area, meals: readonly DraftedMeal[]): void {
  const timezone = (area.destination?.place ?? area.candidates.at(0))?.timezone;
  const isMissing = (meal: DraftedMeal): boolean =>
    !findMealEvent(planner.day, meal) && !planner.stops.some((stop) => stop.meal === meal);
  for (const meal of meals.filter(isMissing)) {
    const stop = { id: meal, meal, timezone, place: null, region: area.center };
    planner.addFirstFitting(
      [MEAL_MINUTES[meal] + DETOUR_MINUTES, QUICK_MEAL_MINUTES].flatMap((durationMin) =>
        listReservationWindows(meal, area).map((window) => ({ ...stop, ...window, durationMin })),
      ),
    );
  }
}
