import { addDaysToDate, type LocalDate, type TravelMode } from '@daybyday/core';
import { rankByValue, type Candidate } from '../planning/candidate.ts';
import { computeNearestMinutes, type Area } from './area.ts';
import { isClosedAllDay } from './day-conditions.ts';
import { ESSENTIAL_EXTRA_MINUTES, isWithinBudget, type SightBudget } from './sight-budget.ts';
import {
  findMainPlace,
  isInDistricts,
  isMajorSight,
  listVisits,
  sumVisitMinutes,
  type Visit,
} from './visits.ts';

export const MAX_DISTRICT_COUNT = 2;
export const MAX_LEG_MINUTES: Record<TravelMode, number> = { transit: 40, car: 65 };
const MAX_DATE_COUNT = 6;
/** Per day: the best visits whatever their popularity, and the most that are allocated. */
const VISITS_PER_DAY = { min: 2, max: 4 };
const FREE_APPROACH_MINUTES = 25;
const LEG_MINUTES_PER_VISIT_MINUTE = 0.3;
const FREE_VISIT_MINUTES = 240;
const POINTS = { perApproachMinute: -0.3, perLongVisitMinute: -0.08 };

/** Visits that share a day, the best first. */
type Cluster = Visit[];

interface Stay {
  dates: LocalDate[];
  openDatesByVisit: Map<Visit, LocalDate[]>;
  budget: SightBudget;
  travelMode: TravelMode;
}

/** Counts a long way out and an all-day length against a visit. */
export function rankByEffort(visits: Visit[], { center }: Area, travelMode: TravelMode): Visit[] {
  return rankByValue(visits, ({ places, score, minutes }) => {
    const approachMinutes = computeNearestMinutes(places[0], [center], travelMode);
    return (
      score +
      Math.max(0, approachMinutes - FREE_APPROACH_MINUTES) * POINTS.perApproachMinute +
      Math.max(0, minutes - FREE_VISIT_MINUTES) * POINTS.perLongVisitMinute
    );
  });
}

/** Tells whether each cluster can have one of `dates` to itself on which all its places open. */
function hasDateForEach(clusters: Cluster[], dates: LocalDate[], stay: Stay): boolean {
  const [cluster, ...otherClusters] = clusters;
  return (
    clusters.length === 0 ||
    dates.some(
      (date) =>
        cluster.every((visit) => stay.openDatesByVisit.get(visit)?.includes(date)) &&
        hasDateForEach(
          otherClusters,
          dates.filter((other) => other !== date),
          stay,
        ),
    )
  );
}

/** Returns the travel between the cluster's districts, or Infinity if it does not fit in a day. */
function computeTransferMinutes(cluster: Cluster, { budget, travelMode }: Stay): number {
  const sights: Candidate[] = [...cluster[0].places];
  const legMinutes: number[] = [];
  for (const { places } of cluster.slice(1)) {
    if (!isInDistricts(places[0], sights, travelMode)) {
      legMinutes.push(computeNearestMinutes(places[0], sights, travelMode));
    }
    sights.push(...places);
  }
  const [minutes = 0] = legMinutes;
  const otherPlaces = sights.filter(
    (place) => !isInDistricts(place, cluster[0].places, travelMode),
  );
  const fitsDay =
    legMinutes.length < MAX_DISTRICT_COUNT &&
    minutes <=
      Math.min(
        MAX_LEG_MINUTES[travelMode],
        FREE_APPROACH_MINUTES + sumVisitMinutes(otherPlaces) * LEG_MINUTES_PER_VISIT_MINUTE,
      ) &&
    isWithinBudget(sights, budget, ESSENTIAL_EXTRA_MINUTES - minutes);
  return fitsDay ? minutes : Infinity;
}

/**
 * Adds `visit` to the cluster of its district, else gives it a day of its own. If no day is free,
 * the two nearest clusters that fit together share one. If none do, the visit is left out.
 */
function addVisit(clusters: Cluster[], visit: Visit, stay: Stay): Cluster[] {
  const separate = [...clusters, [visit]];
  const merges = separate.flatMap((first, index) =>
    separate.slice(index + 1).map((second) => ({
      minutes: computeTransferMinutes([...first, ...second], stay),
      result: separate
        .filter((cluster) => cluster !== second)
        .map((cluster) => (cluster === first ? [...first, ...second] : cluster)),
    })),
  );
  const options = [
    ...merges.filter(({ minutes }) => minutes === 0),
    { minutes: 0, result: separate },
    ...rankByValue(
      merges.filter(({ minutes }) => minutes > 0 && minutes < Infinity),
      ({ minutes }) => -minutes,
    ),
  ];
  const isFeasible = (result: Cluster[]): boolean =>
    result.length <= stay.dates.length && hasDateForEach(result, stay.dates, stay);
  return options.find(({ result }) => isFeasible(result))?.result ?? clusters;
}

/**
 * Shares the best visits among the remaining days of a stay, so that a long one, a distant one or
 * one that closes on some days is not left over at its end. Returns those of the area's date.
 */
export function allocateVisits(area: Area, budget: SightBudget, travelMode: TravelMode): Visit[] {
  const { date, destination, remainingDayCount } = area;
  const dates = Array.from({ length: Math.min(remainingDayCount, MAX_DATE_COUNT) }, (_, index) =>
    addDaysToDate(date, index),
  );
  const candidates = [...area.candidates, ...area.closedCandidates];
  const openDatesByVisit = new Map<Visit, LocalDate[]>();
  for (const visit of rankByEffort(listVisits({ ...area, candidates }), area, travelMode)) {
    const maxCount = VISITS_PER_DAY[visit.places.some(isMajorSight) ? 'max' : 'min'] * dates.length;
    const isOpen = (openDate: LocalDate): boolean =>
      !isClosedAllDay(findMainPlace(visit), openDate, destination);
    if (openDatesByVisit.size < maxCount && dates.some(isOpen)) {
      openDatesByVisit.set(visit, dates.filter(isOpen));
    }
  }
  const stay = { dates, openDatesByVisit, budget, travelMode };
  const clusters = [...openDatesByVisit.keys()].reduce<Cluster[]>(
    (result, visit) => addVisit(result, visit, stay),
    [],
  );
  const canBeFirst = (cluster: Cluster): boolean =>
    hasDateForEach([cluster], [date], stay) &&
    hasDateForEach(
      clusters.filter((other) => other !== cluster),
      dates.slice(1),
      stay,
    );
  return clusters.find(canBeFirst) ?? [];
}
