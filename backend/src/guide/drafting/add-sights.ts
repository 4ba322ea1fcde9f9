import { PACE_LIMIT_MINUTES, type Pace, type TravelMode } from '@daybyday/core';
import {
  computeNearestKm,
  computeRepeatPenalty,
  rankByValue,
  type Candidate,
} from '../planning/candidate.ts';
import type { DayPlanner } from '../planning/day-planner.ts';
import { createVisitStop } from '../planning/guide-stop.ts';
import { computeNearestMinutes, type Area } from './area.ts';
import { listVisits, sumVisitMinutes, type Visit } from './visits.ts';

export interface SightBudget {
  minutes: number;
  /** The main visit may exceed `minutes`, up to this. */
  maxMinutes?: number;
  count: number;
}

const BUDGET_BY_PACE: Record<Pace, SightBudget> = {
  relaxed: { minutes: 270, count: 4 },
  normal: { minutes: 400, count: 6 },
  packed: { minutes: 520, count: 7 },
};
const SLOW_TRAVELLER_FACTOR = 0.8;
const MIN_DAY_MINUTES = 180;
/** A longer visit, such as a theme park, may run through lunch. */
const ALL_DAY_MINUTES = 240;
const DINNER_MINUTES = 90;
const MAX_ATTEMPTS_PER_VISIT = 8;
/** A shorter stop counts as a fraction of one. */
const FULL_STOP_MINUTES = 45;

const MAX_DISTRICT_COUNT = 2;
/** A place this near the day's sights is in their district, whatever that is called. */
const DISTRICT_RADIUS_KM: Record<TravelMode, number> = { transit: 0.6, car: 3 };
const MAX_LEG_MINUTES: Record<TravelMode, number> = { transit: 40, car: 65 };
const FREE_APPROACH_MINUTES = 25;
/** The best this many visits are the reason for coming. */
const HIGHLIGHT_COUNT = 6;
const POINTS = {
  shortlisted: 30,
  highlight: 25,
  newDistrict: -40,
  unfinishedDistrict: -45,
  perLegMinute: -1.5,
  perLongVisitMinute: -0.08,
};

/** With few sights left, each remaining day gets a share of them. */
export function getSightBudget(area: Area, pace: Pace): SightBudget {
  const { hasChildren, hasLimitedMobility } = area.preferences;
  const factor = hasChildren || hasLimitedMobility ? SLOW_TRAVELLER_FACTOR : 1;
  const { minutes, count } = BUDGET_BY_PACE[pace];
  const places = listVisits(area).flatMap((visit) => visit.places);
  const sharedMinutes = Math.max(MIN_DAY_MINUTES, sumVisitMinutes(places) / area.remainingDayCount);
  return { minutes: Math.min(minutes * factor, sharedMinutes), count: Math.floor(count * factor) };
}

/** Tries the best time of day first. Only a highlight is worth a visit at another time. */
function tryVisit(planner: DayPlanner, visit: Visit, isHighlight: boolean): boolean {
  const maxMinutes = PACE_LIMIT_MINUTES[planner.plan.pace] - DINNER_MINUTES;
  const hasBestTime = visit.places.some(
    ({ tags }) => tags.includes('morning') || tags.includes('sunset'),
  );
  return (isHighlight && hasBestTime ? [true, false] : [true]).some((isAtBestTime) => {
    const stops = visit.places.map((place, index) => ({
      ...createVisitStop(place, planner.day.date, isAtBestTime && index === 0),
      durationMin: Math.min(place.visitMinutes, maxMinutes),
      previousStopId: visit.places[index - 1]?.id,
    }));
    return (
      planner.tryStops(stops) ||
      (visit.minutes >= ALL_DAY_MINUTES && planner.tryStops(stops, { removedId: 'lunch' }))
    );
  });
}

function countStops(places: Candidate[]): number {
  return places.reduce(
    (count, place) => count + Math.min(1, place.visitMinutes / FULL_STOP_MINUTES),
    0,
  );
}

/** Returns the best visits that the remaining days have time for. */
function listShortlist(visits: Visit[], totalMinutes: number): Visit[] {
  let freeMinutes = totalMinutes;
  return visits.filter((visit) => (freeMinutes -= visit.minutes) >= 0);
}

function isInDistricts(place: Candidate, sights: Candidate[], travelMode: TravelMode): boolean {
  return (
    sights.some(({ district }) => district !== null && district === place.district) ||
    computeNearestKm(place, sights) <= DISTRICT_RADIUS_KM[travelMode] * (place.district ? 1 : 3)
  );
}

/** The shorter the stay, the more a long way out or an all-day visit counts against the main sight. */
function rankMainVisits(visits: Visit[], area: Area, travelMode: TravelMode): Visit[] {
  const pointsPerApproachMinute = area.remainingDayCount > 2 ? 0.6 : 0.3;
  return rankByValue(visits, ({ places, score, minutes }) => {
    const approachMinutes = computeNearestMinutes(places[0], [area.center], travelMode);
    return (
      score -
      Math.max(0, approachMinutes - FREE_APPROACH_MINUTES) * pointsPerApproachMinute +
      Math.max(0, minutes - ALL_DAY_MINUTES) * POINTS.perLongVisitMinute
    );
  });
}

/**
 * Builds the day around the best visit that fits, then adds those of its district and of one other.
 * Returns the sights, the main one first.
 */
export function addSights(planner: DayPlanner, area: Area, budget: SightBudget): Candidate[] {
  const { travelMode } = planner.plan;
  const visits = listVisits(area).filter(
    ({ minutes }) => minutes <= (budget.maxMinutes ?? Infinity),
  );
  const highlights = visits.filter(
    (visit, index) => index < HIGHLIGHT_COUNT || visit.places[0].isSaved,
  );
  const shortlist = listShortlist(visits, budget.minutes * area.remainingDayCount);
  const legFactor = area.preferences.hasLimitedMobility ? 2 : 1;
  const untriedVisits = new Set(visits);
  const sights: Candidate[] = [];
  let districtCount = 0;

  const isNewDistrict = ({ places }: Visit): boolean =>
    !isInDistricts(places[0], sights, travelMode);
  const getLegMinutes = ({ places }: Visit): number =>
    computeNearestMinutes(places[0], sights, travelMode);

  const isWithinReach = (visit: Visit): boolean =>
    getLegMinutes(visit) <= MAX_LEG_MINUTES[travelMode] &&
    (districtCount < MAX_DISTRICT_COUNT || !isNewDistrict(visit));

  /** A district with more to see than today has time for is better left to a day of its own. */
  function getDistrictPoints(visit: Visit): number {
    if (!isNewDistrict(visit)) {
      return 0;
    }
    const districtPlaces = shortlist
      .flatMap(({ places }) => places)
      .filter((place) => isInDistricts(place, visit.places, travelMode));
    const isUnfinished =
      area.remainingDayCount > 1 &&
      sumVisitMinutes([...sights, ...districtPlaces]) > budget.minutes;
    return POINTS.newDistrict + (isUnfinished ? POINTS.unfinishedDistrict : 0);
  }

  function rankNextVisits(): Visit[] {
    const options = [...untriedVisits].filter(
      (visit) =>
        countStops([...sights, ...visit.places]) <= budget.count &&
        sumVisitMinutes(sights) + visit.minutes <= budget.minutes &&
        (area.isCorridor || isWithinReach(visit)),
    );
    if (area.isCorridor) {
      return options;
    }
    return rankByValue(
      options,
      (visit) =>
        visit.score +
        (shortlist.includes(visit) ? POINTS.shortlisted : 0) +
        (highlights.includes(visit) ? (POINTS.highlight * 3) / area.remainingDayCount : 0) +
        getDistrictPoints(visit) +
        getLegMinutes(visit) * POINTS.perLegMinute * legFactor -
        computeRepeatPenalty(visit.places[0], sights),
    );
  }

  function addFirstFitting(options: Visit[]): boolean {
    const visit = options
      .slice(0, MAX_ATTEMPTS_PER_VISIT * (sights.length === 0 ? 3 : 1))
      .find((option) => {
        untriedVisits.delete(option);
        return tryVisit(planner, option, highlights.includes(option));
      });
    if (visit) {
      districtCount += Number(isNewDistrict(visit));
      sights.push(...visit.places);
    }
    return visit !== undefined;
  }

  let wasAdded = addFirstFitting(
    area.isCorridor ? rankNextVisits() : rankMainVisits(visits, area, travelMode),
  );
  while (wasAdded) {
    wasAdded = addFirstFitting(rankNextVisits());
  }
  return sights;
}
