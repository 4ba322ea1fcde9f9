import { shiftTime, type LocalTime, type PlaceTag, type ScheduledStop } from '@daybyday/core';
import { rankByValue, scoreCandidate, type Candidate } from '../planning/candidate.ts';
import type { DayPlanner } from '../planning/day-planner.ts';
import type { GuideStop } from '../planning/guide-stop.ts';
import { servesMeal, suitsDiet } from '../planning/meals.ts';
import type { Area } from './area.ts';
import { measureDinnerTravel, measureLunchDetour } from './meal-travel.ts';
import { listMealWindows, MEAL_MINUTES, type DraftedMeal } from './reserve-meals.ts';

/** A lunch's minutes are its detour from the route, and a dinner's are the way to it. */
const TRAVEL_RULES = {
  lunch: { nearMinutes: 35, maxMinutes: 35, pointsPerMinute: 3 },
  dinner: { nearMinutes: 25, maxMinutes: 40, pointsPerMinute: 1.5 },
};
const MAX_LUNCH_DETOUR_MINUTES = 30;
const MAX_START_DELAY_MINUTES = 60;
const MAX_ATTEMPTS_PER_TIER = 5;
/** A draft does not spend on a tasting menu while another restaurant is left. */
const SPLURGE_PENALTY = 80;
/** For a sandwich counter as dinner, and for a vegan place when nobody asked for one. */
const MISMATCH_PENALTY = 30;
const PENALTY_PER_EARLIER_VISIT = 30;
const MIN_DINNER_MINUTES = 45;
/** A longer dinner is a set menu or a show, and cannot be shortened. */
const MAX_FLEXIBLE_DINNER_MINUTES = 105;
const MIN_CAFE_LUNCH_MINUTES = 30;
const DESSERT_TAGS: PlaceTag[] = ['sweets', 'tea'];

function servesLightLunch(place: Candidate, { preferences }: Area): boolean {
  const { category, tags, visitMinutes } = place;
  return (
    category === 'cafe' &&
    visitMinutes >= MIN_CAFE_LUNCH_MINUTES &&
    !tags.some((tag) => DESSERT_TAGS.includes(tag)) &&
    suitsDiet(place, preferences)
  );
}

function scoreRestaurant(place: Candidate, { preferences }: Area, meal: DraftedMeal): number {
  return (
    scoreCandidate(place, preferences) -
    (place.earlierVisitCount ?? 0) * PENALTY_PER_EARLIER_VISIT -
    (place.priceLevel === 4 ? SPLURGE_PENALTY : 0) -
    (meal === 'dinner' && place.visitMinutes < MIN_DINNER_MINUTES ? MISMATCH_PENALTY : 0) -
    (place.tags.includes('vegan') && !preferences.diet ? MISMATCH_PENALTY : 0)
  );
}

/**
 * Returns where to eat, in tiers with the best first: new restaurants nearby, cafés for lunch, the
 * restaurants of earlier days, and those farther away.
 */
function listRestaurantTiers(
  planner: DayPlanner,
  area: Area,
  meal: DraftedMeal,
  time: LocalTime,
): Candidate[][] {
  const { nearMinutes, maxMinutes, pointsPerMinute } = TRAVEL_RULES[meal];
  const getMinutes = (meal === 'lunch' ? measureLunchDetour : measureDinnerTravel)(
    planner,
    area,
    time,
  );
  const chosenIds = [
    ...planner.listPlaces().map(({ id }) => id),
    ...planner.day.events.map(({ place }) => place?.providerPlaceId ?? place?.id),
  ];
  const options = rankByValue(
    [...area.candidates, ...area.visitedRestaurants]
      .filter(
        (place) =>
          !chosenIds.includes(place.id) &&
          (servesMeal(place, meal, area.preferences) ||
            (meal === 'lunch' && servesLightLunch(place, area))),
      )
      .map((place) => ({ place, minutes: getMinutes(place) }))
      .filter(({ minutes }) => minutes <= maxMinutes),
    ({ place, minutes }) => scoreRestaurant(place, area, meal) - minutes * pointsPerMinute,
  );
  const getTierIndex = ({ place, minutes }: (typeof options)[number]): number =>
    [true, place.category === 'cafe', place.earlierVisitCount, minutes > nearMinutes].findLastIndex(
      Boolean,
    );
  return [0, 1, 2, 3].map((tierIndex) =>
    options
      .filter((option) => getTierIndex(option) === tierIndex)
      .slice(0, MAX_ATTEMPTS_PER_TIER)
      .map(({ place }) => place),
  );
}

function getMealMinutes(place: Candidate, meal: DraftedMeal, reservedMinutes: number): number {
  if (meal === 'lunch') {
    return Math.min(place.visitMinutes, MEAL_MINUTES.lunch, reservedMinutes);
  }
  return place.visitMinutes > MAX_FLEXIBLE_DINNER_MINUTES
    ? place.visitMinutes
    : Math.min(place.visitMinutes, reservedMinutes);
}

function chooseRestaurant(
  planner: DayPlanner,
  area: Area,
  meal: DraftedMeal,
  { stop: reservation, startTime }: ScheduledStop<GuideStop>,
): void {
  const maxDetourMinutes = meal === 'lunch' ? MAX_LUNCH_DETOUR_MINUTES : undefined;
  // A restaurant is no reason to leave the morning empty.
  const latestFirstStart = shiftTime(planner.scheduledStops[0].startTime, MAX_START_DELAY_MINUTES);
  const options = listRestaurantTiers(planner, area, meal, startTime).flatMap((places) =>
    listMealWindows(meal, area).flatMap((window) =>
      places.map((place) => {
        const durationMin = getMealMinutes(place, meal, reservation.durationMin);
        return { ...reservation, ...window, place, durationMin };
      }),
    ),
  );
  const wasChosen = options.some((stop) =>
    planner.tryStops([stop], { maxDetourMinutes, latestFirstStart, mayLoop: meal === 'dinner' }),
  );
  if (!wasChosen) {
    const durationMin = Math.min(MEAL_MINUTES[meal], reservation.durationMin);
    planner.tryStops([{ ...reservation, durationMin }]);
  }
}

/** Gives each reserved meal a restaurant near the route. A meal with none stays without a place. */
export function chooseRestaurants(planner: DayPlanner, area: Area): void {
  for (const meal of ['lunch', 'dinner'] as const) {
    const reservation = planner.scheduledStops.find(({ stop }) => stop.meal === meal);
    if (reservation) {
      chooseRestaurant(planner, area, meal, reservation);
    }
  }
}
