import type { Meal, PlanDay, PlanEvent } from '@daybyday/core';
import type { Candidate, Preferences } from './candidate.ts';

/** An existing meal that starts in one of these periods counts as that meal. */
const MEAL_PERIODS: Record<Meal, { from: string; until: string }> = {
  breakfast: { from: '05:00', until: '11:00' },
  lunch: { from: '11:00', until: '15:30' },
  dinner: { from: '17:30', until: '24:00' },
};
/** A longer meal, such as a tasting menu, is for the evening. */
const MAX_DAYTIME_MEAL_MINUTES = 90;

export function findMealEvent(day: PlanDay, meal: Meal): PlanEvent | undefined {
  const { from, until } = MEAL_PERIODS[meal];
  return day.events.find(
    ({ type, title, startTime }) =>
      title.toLowerCase().startsWith(meal) ||
      (type === 'meal' && startTime !== null && from <= startTime && startTime < until),
  );
}

export function suitsDiet({ tags, isSaved }: Candidate, { diet }: Preferences): boolean {
  return !diet || tags.includes(diet) || tags.includes('vegan') || isSaved;
}

export function servesMeal(place: Candidate, meal: Meal, preferences: Preferences): boolean {
  const { category, tags, visitMinutes } = place;
  if (!suitsDiet(place, preferences)) {
    return false;
  }
  if (meal === 'breakfast') {
    return category === 'cafe' || (category === 'restaurant' && tags.includes('morning'));
  }
  const isForEvenings = tags.includes('evening') || visitMinutes > MAX_DAYTIME_MEAL_MINUTES;
  return (
    category === 'restaurant' && (meal === 'dinner' ? !tags.includes('morning') : !isForEvenings)
  );
}
