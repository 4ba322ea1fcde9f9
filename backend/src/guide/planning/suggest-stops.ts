import {
  computePlannedMinutes,
  MEAL_WINDOWS,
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
import { createVisitStop, type GuideStop } from './guide-stop.ts';
import { listPlannedStops, type PlannedStop } from './planned-stop.ts';
import { rankDays } from './rank-days.ts';
import type { TripGazetteer } from './trip-gazetteer.ts';

const SUGGESTION_COUNT = 3;
const OTHER_PLACE_COUNT = 2;
const MAX_ATTEMPTS_PER_CHOICE = 80;
const NAMED_POINT_PROXIMITY = { maxKm: 4, pointsPerKm: 60 };
const PLANNED_DAY_PROXIMITY = { maxKm: CITY_RADIUS_KM, pointsPerKm: 10 };
const EMPTY_DAY_PROXIMITY = { maxKm: CITY_RADIUS_KM, pointsPerKm: 0.5 };
/** On a day that the traveller did not name, more added travel than this is out of the way. */
const MAX_DETOUR_MINUTES = 90;
/** For a visit so long that it would leave no room for the other suggestions. */
const LONG_VISIT_PENALTY = 60;

export interface SuggestionRequest extends StartLimits {
  /** By default the days that suit `near` best, or the lightest ones. */
  dayIndex?: number;
  /** By default each day's own sights. */
  near?: Coordinates;
  /** A day has one such meal, so its suggestions are alternatives. */
  meal?: Meal;
  categories?: PlaceCategory[];
  interest?: Interest;
  count?: number;
  excludedPlaceIds?: string[];
  preferences?: Preferences;
}

export interface Suggestions {
  /** These can be approved together, unless too few would fit and they are alternatives. */
  stops: PlannedStop[];
  /** The next best places, for which there is no card. */
  otherPlaces: Candidate[];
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
    return { ...NAMED_POINT_PROXIMITY, points: [near] };
  }
  const points = listSightEvents(day).flatMap((event) => event.place ?? []);
  const location = gazetteer.findLocation(day.index);
  return points.length > 0 || !location
    ? { ...PLANNED_DAY_PROXIMITY, points }
    : { ...EMPTY_DAY_PROXIMITY, points: [location] };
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
  if (event?.booking) {
    return;
  }
  const replacement = event && { id: event.id, durationMin: event.durationMin };
  const isExactTime = search.earliestStart && search.earliestStart === search.latestStart;
  const mealLimits = isExactTime ? {} : MEAL_WINDOWS[meal];
  planner.addFirstFitting(
    rankOptions(planner, search).map((place) =>
      applyLimits({ ...createMealStop(place, meal), ...mealLimits, ...replacement }, search),
    ),
  );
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
    otherPlaces: rankOptions(planner, search),
  };
}

/** Returns up to `count` stops that can all be approved. */
async function suggestTogether(
  gazetteer: TripGazetteer,
  request: SuggestionRequest,
  count: number,
): Promise<Suggestions> {
  const { near } = request;
  const now = gazetteer.getCurrentWallClock();
  const preferences = addTripInterests(gazetteer.plan, request.preferences ?? {});
  const excludedIds = new Set<string | undefined>(request.excludedPlaceIds);
  const stops: PlannedStop[] = [];
  let otherPlaces: Candidate[] = [];
  for (const day of rankDays(gazetteer, request.dayIndex, near)) {
    const proximity = getProximity(gazetteer, day, near);
    const center = proximity.points.at(0);
    const places = center ? await gazetteer.listCandidates(center, proximity.maxKm, day.index) : [];
    const candidates = places.filter(
      (place) => !excludedIds.has(place.id) && !isExcluded(place, preferences),
    );
    const search = { ...request, count: count - stops.length, preferences, proximity, candidates };
    const hasStarted = day.date === now.date && now.time > (request.earliestStart ?? '');
    const earliestStart = hasStarted ? now.time : request.earliestStart;
    const suggestions = suggestOnDay(gazetteer, day, { ...search, earliestStart });
    suggestions.stops.forEach(({ place }) => excludedIds.add(place?.id));
    stops.push(...suggestions.stops);
    otherPlaces = suggestions.otherPlaces.slice(0, OTHER_PLACE_COUNT);
    if (stops.length >= count) {
      break;
    }
  }
  return { stops, otherPlaces };
}

/** Returns up to `count` stops that each fit on their own. */
async function suggestAlternatives(
  gazetteer: TripGazetteer,
  request: SuggestionRequest,
  count: number,
): Promise<PlannedStop[]> {
  const stops: PlannedStop[] = [];
  const excludedPlaceIds = [...(request.excludedPlaceIds ?? [])];
  while (stops.length < count) {
    const suggestions = await suggestTogether(gazetteer, { ...request, excludedPlaceIds }, 1);
    const stop = suggestions.stops.at(0);
    if (!stop?.place) {
      break;
    }
    stops.push({ ...stop, proposalInput: { ...stop.proposalInput, isAlternative: true } });
    excludedPlaceIds.push(stop.place.id);
  }
  return stops;
}

/** Finds places that the plan lacks and times them around what is there. */
export async function suggestStops(
  gazetteer: TripGazetteer,
  request: SuggestionRequest,
): Promise<Suggestions> {
  const { count = SUGGESTION_COUNT, meal } = request;
  const suggestions = await suggestTogether(gazetteer, request, meal ? 1 : count);
  if (suggestions.stops.length === 0 || suggestions.stops.length === count) {
    return suggestions;
  }
  const stops = await suggestAlternatives(gazetteer, request, count);
  return stops.length > suggestions.stops.length ? { stops, otherPlaces: [] } : suggestions;
}
