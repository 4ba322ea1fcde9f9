import {
  computePlannedMinutes,
  MEAL_WINDOWS,
  PACE_LIMIT_MINUTES,
  type Coordinates,
  type Interest,
  type Meal,
  type PlaceCategory,
  type PlaceTag,
  type PlanDay,
  type StartLimits,
} from '@daybyday/core';
import {
  addTripInterests,
  CITY_RADIUS_KM,
  computeNearestKm,
  computeRepeatPenalty,
  rankByValue,
  isSight,
  rankNearby,
  type Candidate,
  type Preferences,
  type Proximity,
} from './candidate.ts';
import { DayPlanner } from './day-planner.ts';
import { createVisitStop, listSunsetStops, type GuideStop } from './guide-stop.ts';
import { listPlannedStops, type PlannedStop } from './planned-stop.ts';
import { listSightEvents, rankDays } from './rank-days.ts';
import type { TripGazetteer } from './trip-gazetteer.ts';
import { findMealEvent, servesMeal } from './meals.ts';

export const SUGGESTION_COUNT = 3;
const OTHER_PLACE_COUNT = 2;
const MAX_ATTEMPTS_PER_CHOICE = 80;
/** "Near" a place is a short walk from it, or a short drive. */
const NEAR_KM = { transit: 1.2, car: 8 };
const SAME_PLACE_KM = 0.02;
const NEAREST_PLACE_RADIUS_KM = 50;
const NAMED_POINT_PROXIMITY = { pointsPerKm: 60 };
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
  /** Every suggestion has all of these, such as `indoor` or `seafood`. */
  tags?: PlaceTag[];
  count?: number;
  excludedPlaceIds?: string[];
  /** Times a viewpoint for the sunset. */
  shouldIncludeSunset?: boolean;
}

export interface Suggestions {
  /** These can be approved together, unless too few would fit and they are alternatives. */
  stops: PlannedStop[];
  /** The next best places, for which there is no card. */
  otherPlaces: Candidate[];
  /** Set if nothing of the kind is near the requested point. */
  nearestPlace?: { name: string; distanceKm: number };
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
    return { ...NAMED_POINT_PROXIMITY, maxKm: NEAR_KM[gazetteer.plan.travelMode], points: [near] };
  }
  const points = listSightEvents(day).flatMap((event) => event.place ?? []);
  const location = gazetteer.findLocation(day.index);
  return points.length > 0 || !location
    ? { ...PLANNED_DAY_PROXIMITY, points }
    : { ...EMPTY_DAY_PROXIMITY, points: [location] };
}

function isRequested(
  place: Candidate,
  { meal, categories, interest, tags = [] }: SuggestionRequest,
  preferences: Preferences = {},
): boolean {
  if (!tags.every((tag) => place.tags.includes(tag))) {
    return false;
  }
  if (meal) {
    return servesMeal(place, meal, preferences);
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
      (place) => isRequested(place, search, search.preferences) && !chosenPlaces.includes(place),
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
      applyLimits(
        { id: meal, meal, place, durationMin: place.visitMinutes, ...mealLimits, ...replacement },
        search,
      ),
    ),
  );
}

function suggestOnDay(gazetteer: TripGazetteer, day: PlanDay, search: Search): Suggestions {
  const { meal, dayIndex, shouldIncludeSunset } = search;
  const planner = new DayPlanner(gazetteer.plan, day, {
    earliestStart: meal === 'breakfast' ? '08:00' : undefined,
    latestEnd: '00:00',
    maxAttemptsPerChoice: MAX_ATTEMPTS_PER_CHOICE,
    maxAddedTravelMinutes: dayIndex === undefined ? MAX_DETOUR_MINUTES : undefined,
  });
  if (meal) {
    addMeal(planner, search, meal);
  } else if (shouldIncludeSunset) {
    const places = rankOptions(planner, search);
    planner.addFirstFitting(places.flatMap((place) => listSunsetStops(place, day.date)));
  } else {
    addVisits(planner, search);
  }
  return {
    stops: listPlannedStops(planner),
    otherPlaces: rankOptions(planner, search),
  };
}

/** A find near a planned visit belongs on that visit's day. */
function listSearchDays(
  gazetteer: TripGazetteer,
  { dayIndex, near }: SuggestionRequest,
): PlanDay[] {
  const days = rankDays(gazetteer, dayIndex, near);
  const visitDay = days.find(
    (day) =>
      near &&
      computeNearestKm(
        near,
        listSightEvents(day).flatMap(({ place }) => place ?? []),
      ) < SAME_PLACE_KM,
  );
  return visitDay ? [visitDay] : days;
}

/** Returns up to `count` stops that can all be approved. */
async function suggestTogether(
  gazetteer: TripGazetteer,
  request: SuggestionRequest,
  count: number,
): Promise<Suggestions> {
  const { near } = request;
  const now = gazetteer.getCurrentWallClock();
  const preferences = addTripInterests(gazetteer.plan, {});
  const excludedIds = new Set<string | undefined>(request.excludedPlaceIds);
  const stops: PlannedStop[] = [];
  let otherPlaces: Candidate[] = [];
  for (const day of listSearchDays(gazetteer, request)) {
    const proximity = getProximity(gazetteer, day, near);
    const center = proximity.points.at(0);
    const places = center ? await gazetteer.listCandidates(center, proximity.maxKm, day.index) : [];
    const candidates = places.filter((place) => !excludedIds.has(place.id));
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

async function findNearestPlace(
  gazetteer: TripGazetteer,
  request: SuggestionRequest,
  near: Coordinates,
): Promise<Suggestions['nearestPlace']> {
  const places = await gazetteer.listCandidates(near, NEAREST_PLACE_RADIUS_KM, 0);
  const [place] = rankByValue(
    places.filter((candidate) => isRequested(candidate, request)),
    (candidate) => -computeNearestKm(candidate, [near]),
  );
  return (
    place && { name: place.name, distanceKm: Number(computeNearestKm(place, [near]).toFixed(1)) }
  );
}

/** Finds places that the plan lacks and times them around what is there. */
export async function suggestStops(
  gazetteer: TripGazetteer,
  request: SuggestionRequest,
): Promise<Suggestions> {
  const { count = SUGGESTION_COUNT, meal } = request;
  const suggestions = await suggestTogether(gazetteer, request, meal ? 1 : count);
  if (request.near && suggestions.stops.length + suggestions.otherPlaces.length === 0) {
    return {
      ...suggestions,
      nearestPlace: await findNearestPlace(gazetteer, request, request.near),
    };
  }
  if (suggestions.stops.length === 0 || suggestions.stops.length === count) {
    return suggestions;
  }
  const stops = await suggestAlternatives(gazetteer, request, count);
  return stops.length > suggestions.stops.length ? { stops, otherPlaces: [] } : suggestions;
}
