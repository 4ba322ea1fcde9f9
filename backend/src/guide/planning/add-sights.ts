import {
  getWeekday,
  isBlockingEvent,
  isLongJourney,
  isVisit,
  MEAL_WINDOWS,
  type Coordinates,
  type Pace,
  type PlanDay,
  type PlanEvent,
} from '@daybyday/core';
import { DAY_TRIP_RADIUS_KM, isOutOfTown, type Area } from './area.ts';
import {
  computeNearestKm,
  computeRepeatPenalty,
  findKeyword,
  isSight,
  rankNearby,
  type Candidate,
} from './candidate.ts';
import type { DayPlanner } from './day-planner.ts';
import { createVisitStop } from './guide-stop.ts';

interface SightBudget {
  count: number;
  minutes: number;
}

/** These leave room within the pace limit for two meals and for something found on the way. */
const SIGHT_BUDGETS: Record<Pace, SightBudget> = {
  relaxed: { count: 4, minutes: 210 },
  normal: { count: 6, minutes: 345 },
  packed: { count: 7, minutes: 480 },
};
const MAX_SIGHT_DISTANCE_KM = 12;
/** The more days remain, the better a distant sight can wait for a day in its own district. */
const POINTS_PER_KM_TO_NEXT_SIGHT = { lastDay: 10, perLaterDay: 4, max: 22 };
const ADJACENCY_BONUS = { maxKm: 0.6, points: 12 };
/** Leftover minutes stay free rather than go to a place that ranks lower than this. */
const SHORTLIST_LENGTH = 6;
/** A day trip is made once, so it may be somewhat longer than a day in town. */
const DAY_TRIP_EXTRA_MINUTES = 60;
/** The distance penalty for the main sight of a free day, low so that `score` exceeds it. */
const POINTS_PER_KM_TO_MAIN_SIGHT = 0.7;
const DAY_TRIP_PENALTY = 60;
const MIN_DAYS_FOR_DAY_TRIP = 3;

export function listSightEvents(day: PlanDay): PlanEvent[] {
  return day.events.filter((event) => isVisit(event) && event.type !== 'meal');
}

/** Returns where the day's events put the traveller: at sights, and between two local journeys. */
function listFixedPoints(day: PlanDay): Coordinates[] {
  const localJourneys = day.events.filter(
    (event) => event.type === 'transport' && !isLongJourney(event),
  );
  return [
    ...listSightEvents(day).flatMap((event) => event.place ?? []),
    ...localJourneys.slice(0, -1).flatMap((localJourney) => localJourney.endPlace ?? []),
  ];
}

/** Returns this day's part of the sights, so that a long stay does not end in empty days. */
function computeSightShare({ candidates, remainingDayCount }: Area): number {
  return Math.ceil(candidates.filter(isSight).length / remainingDayCount);
}

export function hasTooFewSights(area: Area, pace: Pace): boolean {
  return computeSightShare(area) <= SIGHT_BUDGETS[pace].count / 2;
}

function computeBudget(planner: DayPlanner, area: Area): SightBudget {
  const { count, minutes } = SIGHT_BUDGETS[planner.plan.pace];
  const visits = [...listSightEvents(planner.day), ...planner.stops.filter(({ meal }) => !meal)];
  return {
    count: Math.min(count - visits.length, computeSightShare(area)),
    minutes: visits.reduce((remaining, { durationMin }) => remaining - durationMin, minutes),
  };
}

/** A day trip needs a free day. It comes after a first day in town, and rarely goes anywhere twice. */
function rankMainSights({ plan, day }: DayPlanner, area: Area, sights: Candidate[]): Candidate[] {
  const isFreeDay = !day.events.some(
    (event) =>
      isLongJourney(event) ||
      (isBlockingEvent(event) && event.startTime < MEAL_WINDOWS.dinner.earliestStart),
  );
  const visitedPoints = plan.days
    .flatMap(listFixedPoints)
    .filter((point) => isOutOfTown(point, area));
  const isTooEarlyForDayTrip = day.index === 0 || plan.days.length < MIN_DAYS_FOR_DAY_TRIP;
  const hasDayTripPenalty = (place: Candidate): boolean =>
    isOutOfTown(place, area) &&
    (computeNearestKm(place, visitedPoints) < MAX_SIGHT_DISTANCE_KM ||
      (isTooEarlyForDayTrip && !findKeyword(place, area.preferences.keywords)));
  const pointsPerKm = isFreeDay ? POINTS_PER_KM_TO_MAIN_SIGHT : POINTS_PER_KM_TO_NEXT_SIGHT.lastDay;
  return rankNearby(
    sights,
    area.preferences,
    { points: [area.center], maxKm: DAY_TRIP_RADIUS_KM, pointsPerKm },
    (place) => (hasDayTripPenalty(place) ? DAY_TRIP_PENALTY : 0),
  );
}

/** A day stays on one side of the city's edge, and avoids a run of one kind of place. */
function rankNextSights(
  planner: DayPlanner,
  area: Area,
  sights: Candidate[],
  points: Coordinates[],
): Candidate[] {
  const chosenPlaces = planner.listPlaces();
  const isDayTrip = isOutOfTown(points[0], area);
  const { lastDay, perLaterDay, max } = POINTS_PER_KM_TO_NEXT_SIGHT;
  const pointsPerKm = Math.min(lastDay + perLaterDay * (area.remainingDayCount - 1), max);
  return rankNearby(
    sights.filter((place) => !chosenPlaces.includes(place)),
    area.preferences,
    { points, maxKm: MAX_SIGHT_DISTANCE_KM, pointsPerKm },
    (place) =>
      (isOutOfTown(place, area) === isDayTrip ? 0 : DAY_TRIP_PENALTY) +
      (isDayTrip || computeNearestKm(place, points) <= ADJACENCY_BONUS.maxKm
        ? 0
        : ADJACENCY_BONUS.points) +
      computeRepeatPenalty(place, chosenPlaces),
  ).slice(0, SHORTLIST_LENGTH);
}

/**
 * Adds the best sight that is left, then the best ones near it. A day that already has sights grows
 * around those. Returns the places that were added, in the order of their choice.
 */
export function addSights(planner: DayPlanner, area: Area): Candidate[] {
  const { date } = planner.day;
  const budget = computeBudget(planner, area);
  const openSights = area.candidates.filter(
    (place) => isSight(place) && place.openingHours?.[getWeekday(date)] !== 'closed',
  );
  const addedPlaces: Candidate[] = [];
  while (addedPlaces.length < budget.count && budget.minutes > 0) {
    const points = [...listFixedPoints(planner.day), ...addedPlaces];
    const options =
      points.length === 0
        ? rankMainSights(planner, area, openSights)
        : rankNextSights(planner, area, openSights, points).filter(
            (place) =>
              place.visitMinutes <=
              budget.minutes + (isOutOfTown(place, area) ? DAY_TRIP_EXTRA_MINUTES : 0),
          );
    const stop = planner.addFirstFitting(options.map((place) => createVisitStop(place, date)));
    if (!stop?.place) {
      break;
    }
    addedPlaces.push(stop.place);
    budget.minutes -= stop.durationMin;
  }
  return addedPlaces;
}
