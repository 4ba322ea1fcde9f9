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
import { addTripInterests, isExcluded, isSight, rankNearby } from './candidate.ts';
import type { Candidate, Preferences } from './candidate.ts';
import { DayPlanner } from './day-planner.ts';
import { createVisitStop, type GuideStop } from './guide-stop.ts';
import { listPlannedStops, type PlannedStop } from './planned-stop.ts';
import { rankDays } from './rank-days.ts';
import type { TripGazetteer } from './trip-gazetteer.ts';

const SUGGESTION_COUNT = 3;
const ALTERNATIVE_COUNT = 2;
const NAMED_POINT_REACH = { maxKm: 4, pointsPerKm: 50 };
const WHOLE_DAY_REACH = { maxKm: CITY_RADIUS_KM, pointsPerKm: 5 };
/** For a visit so long that it would leave no room for the other suggestions. */
const LONG_VISIT_PENALTY = 40;

export interface SuggestionRequest extends StartLimits {
  /** By default the days that suit `near` best, or the lightest ones. */
  dayIndex?: number;
  /** By default each day's own sights. */
  near?: Coordinates;
  /** A day has one such meal, so the first suggestion is for it and the others are sights nearby. */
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

function isRequestedVisit(place: Candidate, request: SuggestionRequest): boolean {
  const { categories, interest, meal, earliestStart = '' } = request;
  if (interest && !place.interests.includes(interest)) {
    return false;
  }
  if (categories && !meal) {
    return categories.includes(place.category);
  }
  return isSight(place) || place.category === (earliestStart >= '18:00' ? 'bar' : 'cafe');
}

async function rankCandidates(
  gazetteer: TripGazetteer,
  day: PlanDay,
  { near, excludedPlaceIds = [], preferences = {}, count = SUGGESTION_COUNT }: SuggestionRequest,
): Promise<Candidate[]> {
  const sightPlaces = listSightEvents(day).flatMap((event) => event.place ?? []);
  const center = near ?? sightPlaces.at(0) ?? gazetteer.findLocation(day.index);
  if (!center) {
    return [];
  }
  const reach = near ? NAMED_POINT_REACH : WHOLE_DAY_REACH;
  const candidates = await gazetteer.listCandidates(center, reach.maxKm, day.index);
  const freeMinutes = PACE_LIMIT_MINUTES[gazetteer.plan.pace] - computePlannedMinutes(day);
  return rankNearby(
    candidates.filter(
      (place) => !excludedPlaceIds.includes(place.id) && !isExcluded(place, preferences),
    ),
    preferences,
    { ...reach, points: near ? [near] : [center, ...sightPlaces] },
    (place) => (place.visitMinutes > freeMinutes / count ? LONG_VISIT_PENALTY : 0),
  );
}

/** Narrows the stop's own limits to those of the request. A café is good at any time asked for. */
function applyLimits(stop: GuideStop, { earliestStart, latestStart }: StartLimits): GuideStop {
  const ownLimits: StartLimits = stop.place?.category === 'cafe' && latestStart ? {} : stop;
  return {
    ...stop,
    earliestStart: [ownLimits.earliestStart, earliestStart].filter(Boolean).sort().at(-1),
    latestStart: [ownLimits.latestStart, latestStart].filter(Boolean).sort().at(0),
  };
}

/** The suggestion replaces the meal that the day has, unless that is booked. */
function addMeal(planner: DayPlanner, restaurants: Candidate[], meal: Meal): boolean {
  const event = findMealEvent(planner.day, meal);
  const options = restaurants.map((place) => createMealStop(place, meal, event?.id));
  return !event?.booking && planner.addFirstFitting(options) !== undefined;
}

function addVisits(planner: DayPlanner, places: Candidate[], request: SuggestionRequest): void {
  const { count = SUGGESTION_COUNT } = request;
  while (planner.stops.length < count) {
    const options = places
      .filter((place) => !planner.listPlaces().includes(place))
      .map((place) => applyLimits(createVisitStop(place, planner.day.date), request))
      .filter(({ earliestStart = '', latestStart = '24:00' }) => earliestStart <= latestStart);
    if (!planner.addFirstFitting(options)) {
      return;
    }
  }
}

async function suggestOnDay(
  gazetteer: TripGazetteer,
  day: PlanDay,
  request: SuggestionRequest,
): Promise<Suggestions> {
  const { meal, preferences = {} } = request;
  const candidates = await rankCandidates(gazetteer, day, request);
  const restaurants = candidates.filter((place) => meal && servesMeal(place, meal));
  const visits = candidates.filter((place) => isRequestedVisit(place, request));
  const limits = meal === 'breakfast' ? { earliestStart: '08:00' } : preferences;
  const planner = new DayPlanner(gazetteer.plan, day, limits);
  if (preferences.shouldIncludeSunset) {
    planner.addFirstFitting(visits.flatMap((place) => listSunsetStops(place, day.date)));
  } else if (!meal || addMeal(planner, restaurants, meal)) {
    addVisits(planner, visits, request);
  }
  return {
    stops: listPlannedStops(planner, preferences),
    alternatives: meal ? restaurants : visits,
  };
}

/** Finds places that the plan lacks and times them around what is there. */
export async function suggestStops(
  gazetteer: TripGazetteer,
  request: SuggestionRequest,
): Promise<Suggestions> {
  const { count = SUGGESTION_COUNT, excludedPlaceIds = [] } = request;
  const preferences = addTripInterests(gazetteer.plan, request.preferences ?? {});
  const stops: PlannedStop[] = [];
  const alternativeById = new Map<string, Candidate>();
  for (const day of rankDays(gazetteer, request.dayIndex, request.near)) {
    const suggestions = await suggestOnDay(gazetteer, day, {
      ...request,
      preferences,
      count: count - stops.length,
      excludedPlaceIds: [...excludedPlaceIds, ...stops.flatMap(({ place }) => place?.id ?? [])],
    });
    stops.push(...suggestions.stops);
    suggestions.alternatives.forEach((place) => alternativeById.set(place.id, place));
    if (stops.length >= count) {
      break;
    }
  }
  stops.forEach(({ place }) => alternativeById.delete(place?.id ?? ''));
  return { stops, alternatives: [...alternativeById.values()].slice(0, ALTERNATIVE_COUNT) };
}
