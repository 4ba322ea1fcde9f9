import type { NewEvent } from '../events/event-input.ts';
import { findNearestStop, type PlaceInput } from '../places/index.ts';
import { getVisitDefaults } from '../places/visit-defaults.ts';
import {
  computePlannedMinutes,
  isVisit,
  PACE_LIMIT_MINUTES,
  type PlanDay,
  type TripPlan,
} from '../plan/index.ts';
import type { Coordinates } from '../schemas/index.ts';
import { convertToWallClock, type Instant, type LocalDate, type LocalTime } from '../time/index.ts';
import {
  changesLocation,
  estimateTravelMinutes,
  getFinalPlace,
  isSameRegion,
} from '../travel/index.ts';
import { isDayOccupied, planVisit } from './plan-visit.ts';

export interface BestVisit {
  day: PlanDay;
  startTime: LocalTime;
  event: NewEvent;
}

/** The travel that a visit adds between two consecutive stops of a day. */
interface Detour {
  minutes: number;
  /** When the second stop starts. Null if it is untimed, or is the end of the day. */
  nextStartTime: LocalTime | null;
}

interface CandidateDay {
  day: PlanDay;
  detours: Detour[];
  /** A lower bound, since the shortest detour may have no free time. */
  minDetourMinutes: number;
}

/** Counted as travel on a day that changes region, whose journey may not be in the plan yet. */
const TRANSFER_DAY_PENALTY_MINUTES = 30;

/** Returns where `day` is spent in the region of `place`, or undefined if it is spent elsewhere. */
function findLocalBase(plan: TripPlan, day: PlanDay, place: PlaceInput): Coordinates | undefined {
  const nearestVisit = findNearestStop({ ...day, events: day.events.filter(isVisit) }, place);
  return [...plan.dayLocations[day.index].regions, nearestVisit].find(
    (location) => location && isSameRegion(location, place),
  );
}

function listDetours(plan: TripPlan, day: PlanDay, place: PlaceInput, base: Coordinates): Detour[] {
  const { start, end } = plan.dayLocations[day.index];
  const penaltyMinutes =
    start && end && !isSameRegion(start, end) ? TRANSFER_DAY_PENALTY_MINUTES : 0;
  const events = day.events.filter(changesLocation);
  const getLocationInRegion = (location: Coordinates | null): Coordinates =>
    location && isSameRegion(location, place) ? location : base;
  const origins = [start, ...events.map(getFinalPlace)].map(getLocationInRegion);
  const destinations = [...events.map((event) => event.place), end].map(getLocationInRegion);
  return origins.map((origin, index) => ({
    minutes:
      estimateTravelMinutes(origin, place, plan.travelMode) +
      estimateTravelMinutes(place, destinations[index], plan.travelMode) -
      estimateTravelMinutes(origin, destinations[index], plan.travelMode) +
      penaltyMinutes,
    nextStartTime: events[index]?.startTime ?? null,
  }));
}

/** Returns the days from today that are near `place` and have room for it, by ascending bound. */
function listCandidateDays(plan: TripPlan, place: PlaceInput, now: Instant): CandidateDay[] {
  const today = convertToWallClock(now, place.timezone ?? plan.timezone).date;
  const maxPlannedMinutes = PACE_LIMIT_MINUTES[plan.pace] - getVisitDefaults(place).durationMin;
  return plan.days
    .filter((day) => day.date >= today && computePlannedMinutes(day) <= maxPlannedMinutes)
    .filter((day) => !isDayOccupied(plan, day, place, now))
    .flatMap((day) => {
      const base = findLocalBase(plan, day, place);
      if (!base) {
        return [];
      }
      const detours = listDetours(plan, day, place, base);
      return { day, detours, minDetourMinutes: Math.min(...detours.map(({ minutes }) => minutes)) };
    })
    .sort((first, second) => first.minDetourMinutes - second.minDetourMinutes);
}

function planTimedVisit(
  plan: TripPlan,
  day: PlanDay,
  place: PlaceInput,
  now: Instant,
): BestVisit | null {
  const { event } = planVisit(plan, day, place, now);
  return event.startTime ? { day, startTime: event.startTime, event } : null;
}

function getDetourMinutes(detours: Detour[], startTime: LocalTime): number {
  const detour = detours.find(({ nextStartTime }) => nextStartTime && nextStartTime > startTime);
  return (detour ?? detours[detours.length - 1]).minutes;
}

/**
 * Returns the free slot after `now` that adds the least travel, among the days spent near `place`.
 * A slot on `preferredDate` wins whatever it adds.
 */
export function findBestVisit(
  plan: TripPlan,
  place: PlaceInput,
  now: Instant,
  preferredDate?: LocalDate,
): BestVisit | null {
  const candidates = listCandidateDays(plan, place, now);
  const preferredDay = candidates.find(({ day }) => day.date === preferredDate)?.day;
  const preferredVisit = preferredDay && planTimedVisit(plan, preferredDay, place, now);
  if (preferredVisit) {
    return preferredVisit;
  }
  let bestVisit: BestVisit | null = null;
  let leastMinutes = Infinity;
  for (const { day, detours, minDetourMinutes } of candidates) {
    if (minDetourMinutes >= leastMinutes) {
      break;
    }
    const visit = planTimedVisit(plan, day, place, now);
    const minutes = visit ? getDetourMinutes(detours, visit.startTime) : Infinity;
    if (minutes < leastMinutes) {
      bestVisit = visit;
      leastMinutes = minutes;
    }
  }
  return bestVisit;
}
