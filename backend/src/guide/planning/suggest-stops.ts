import {
  computePlannedMinutes,
  PACE_LIMIT_MINUTES,
  type Coordinates,
  type Interest,
  type Meal,
  type PlaceCategory,
  type PlanDay,
  type StartLimits,
} from '@daybyday/core';
import { listSunsetStops } from './add-extras.ts';
import { createMealStop, findMealEvent, servesMeal } from './add-meals.ts';
import { listSightEvents } from './add-sights.ts';
import { CITY_RADIUS_KM } from './area.ts';
import {
  addTripInterests,
  computeRepeatPenalty,
  isExcluded,
  isSight,
  rankNearby,
  type Candidate,
  type Preferences,
  type Proximity,
} from './candidate.ts';
import { DayPlanner } from './day-planner.ts';
import { createVisitStop, shiftTime, type GuideStop } from './guide-stop.ts';
import { listPlannedStops, type PlannedStop } from './planned-stop.ts';
import { rankDays } from './rank-days.ts';
import type { TripGazetteer } from './trip-gazetteer.ts';

const SUGGESTION_COUNT = 3;
const ALTERNATIVE_COUNT = 2;
const MAX_ATTEMPTS_PER_CHOICE = 80;
const NAMED_POINT_REACH = { maxKm: 4, pointsPerKm: 60 };
const PLANNED_DAY_REACH = { maxKm: CITY_RADIUS_KM, pointsPerKm: 10 };
const EMPTY_DAY_REACH = { maxKm: CITY_RADIUS_KM, pointsPerKm: 0.5 };
/** On a day that the traveller did not name, more added travel than this is out of the way. */
const MAX_DETOUR_MINUTES = 90;
/** For a visit so long that it would leave no room for the other suggestions. */
const LONG_VISIT_PENALTY = 60;
/** The visits that go with a meal start at most this long before it. */
const MEAL_LEAD_MINUTES = 120;

export interface SuggestionRequest extends StartLimits {
  /** By default the days that suit `near` best, or the lightest ones. */
  dayIndex?: number;
  /** By default each day's own sights. */
  near?: Coordinates;
  /** A day has one such meal, so one suggestion is for it and the others are visits close by. */
  meal?: Meal;
  categories?: PlaceCategory[];
  interest?: Interest;
  count?: number;
  excludedPlaceIds?: string[];
  preferences?: Preferences;
}

export interface Suggestions {
  /** All of them can be approved together. */
  stops: PlannedStop[];
  /** The next best places, for which there is no card. */
  alternatives: Candidate[];
}

/** A request for one day, with its defaults filled in. */
interface Search extends SuggestionRequest {
  count: number;
  preferences: Preferences;
  proximity: Proximity;
  candidates: Candidate[];
}

function getProximity(gazetteer: TripGazetteer, day: PlanDay, near?: Coordinates): Proximity {
  if (near) {
    return { ...NAMED_POINT_REACH, points: [near] };
  }
  const points = listSightEvents(day).flatMap((event) => event.place ?? []);
  const location = gazetteer.findLocation(day.index);
  return points.length > 0 || !location
    ? { ...PLANNED_DAY_REACH, points }
    : { ...EMPTY_DAY_REACH, points: [location] };
}

function isRequested(
  place: Candidate,
  { meal, categories, interest, preferences }: Search,
): boolean {
  if (meal) {
    return servesMeal(place, meal);
  }
  const isSuitableBar = place.category === 'bar' && !preferences.interests?.includes('kids');
  const hasCategory =
    categories?.includes(place.category) ??
    (isSight(place) || place.category === 'cafe' || isSuitableBar);
  return hasCategory && (!interest || place.interests.includes(interest));
}

function rankOptions(planner: DayPlanner, search: Search): Candidate[] {
  const chosenPlaces = planner.listPlaces();
  const freeMinutes = PACE_LIMIT_MINUTES[planner.plan.pace] - computePlannedMinutes(planner.day);
  return rankNearby(
    search.candidates.filter(
      (place) => isRequested(place, search) && !chosenPlaces.includes(place),
    ),
    search.preferences,
    search.proximity,
    (place) =>
      computeRepeatPenalty(place, chosenPlaces) +
      (place.visitMinutes > freeMinutes / search.count ? LONG_VISIT_PENALTY : 0),
  );
}

/** Narrows the stop's own limits to those of the request. A café is good at any time asked for. */
function applyLimits(
  stop: GuideStop,
  { earliestStart, latestStart, categories }: Search,
): GuideStop {
  const ownLimits: StartLimits =
    categories?.join() === 'cafe' ? { latestStart: stop.latestStart } : stop;
  return {
    ...stop,
    earliestStart: [ownLimits.earliestStart, earliestStart].filter(Boolean).sort().at(-1),
    latestStart: [ownLimits.latestStart, latestStart].filter(Boolean).sort().at(0),
  };
}

function addVisits(planner: DayPlanner, search: Search): void {
  while (planner.stops.length < search.count) {
    const options = rankOptions(planner, search)
      .map((place) => applyLimits(createVisitStop(place, planner.day.date), search))
      .filter(({ earliestStart = '', latestStart = '24:00' }) => earliestStart <= latestStart);
    if (!planner.addFirstFitting(options)) {
      return;
    }
  }
}

/** The suggestion takes over the meal that the day has, and its length, unless that is booked. */
function addMeal(planner: DayPlanner, search: Search, meal: Meal): void {
  const event = findMealEvent(planner.day, meal);
  const replacement = event && { id: event.id, durationMin: event.durationMin };
  const options = rankOptions(planner, search).map((place) => ({
    ...createMealStop(place, meal),
    ...replacement,
  }));
  const restaurant = !event?.booking && planner.addFirstFitting(options)?.place;
  if (restaurant) {
    const { count, preferences, candidates } = search;
    const earliestStart = shiftTime(planner.scheduledStops[0].startTime, -MEAL_LEAD_MINUTES);
    const proximity = { ...NAMED_POINT_REACH, points: [restaurant] };
    addVisits(planner, { count, preferences, candidates, earliestStart, proximity });
  }
}

function suggestOnDay(gazetteer: TripGazetteer, day: PlanDay, search: Search): Suggestions {
  const { meal, preferences, dayIndex } = search;
  const planner = new DayPlanner(gazetteer.plan, day, {
    earliestStart: meal === 'breakfast' ? '08:00' : preferences.earliestStart,
    latestEnd: preferences.latestEnd ?? '00:00',
    maxAttemptsPerChoice: MAX_ATTEMPTS_PER_CHOICE,
    maxAddedTravelMinutes: dayIndex === undefined ? MAX_DETOUR_MINUTES : undefined,
  });
  if (meal) {
    addMeal(planner, search, meal);
  } else if (preferences.shouldIncludeSunset) {
    const places = rankOptions(planner, search);
    planner.addFirstFitting(places.flatMap((place) => listSunsetStops(place, day.date)));
  } else {
    addVisits(planner, search);
  }
  return {
    stops: listPlannedStops(planner, preferences),
    alternatives: rankOptions(planner, search),
  };
}

/** Finds places that the plan lacks and times them around what is there. */
export async function suggestStops(
  gazetteer: TripGazetteer,
  request: SuggestionRequest,
): Promise<Suggestions> {
  const { count = SUGGESTION_COUNT, meal, near } = request;
  const preferences = addTripInterests(gazetteer.plan, request.preferences ?? {});
  const excludedIds = new Set<string | undefined>(request.excludedPlaceIds);
  const stops: PlannedStop[] = [];
  let alternatives: Candidate[] = [];
  for (const day of rankDays(gazetteer, request.dayIndex, near)) {
    const proximity = getProximity(gazetteer, day, near);
    const center = proximity.points.at(0);
    const places = center ? await gazetteer.listCandidates(center, proximity.maxKm, day.index) : [];
    const candidates = places.filter(
      (place) => !excludedIds.has(place.id) && !isExcluded(place, preferences),
    );
    const search = { ...request, count: count - stops.length, preferences, proximity, candidates };
    const suggestions = suggestOnDay(gazetteer, day, search);
    suggestions.stops.forEach(({ place }) => excludedIds.add(place?.id));
    stops.push(...suggestions.stops);
    alternatives = suggestions.alternatives.slice(0, ALTERNATIVE_COUNT);
    if (stops.length >= (meal ? 1 : count)) {
      break;
    }
  }
  return { stops, alternatives };
}
