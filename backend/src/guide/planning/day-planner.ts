import {
  getFinalPlace,
  isBlockingEvent,
  isVisit,
  MAX_PROPOSALS_PER_REPLY,
  scheduleDay,
  shiftTime,
  type DayLimits,
  type LocalTime,
  type Place,
  type PlanDay,
  type ScheduledStop,
  type TripPlan,
} from '@daybyday/core';
import { computeNearestKm, isSight, type Candidate } from './candidate.ts';
import { getEarlierTime } from './compare-times.ts';
import type { GuideStop } from './guide-stop.ts';
import { isEveningPlace } from './visit-times.ts';

const SAME_DISTRICT_KM = 1;
const OTHER_DISTRICT_KM = 3;
/** Coming back to within this share of the farthest distance reached is also a return. */
const RETURN_DISTANCE_SHARE = 1 / 3;

export interface PlannerLimits extends DayLimits {
  /** Bounds the time spent on a day that has no room left. */
  maxAttemptsPerChoice: number;
  maxAddedTravelMinutes?: number;
  maxStopCount?: number;
  /** Refuses a stop that makes the day return to a district that it has left. */
  shouldAvoidBacktracking?: boolean;
}

export interface RoutePoint {
  place: Place | Candidate;
  startTime: LocalTime;
  /** False for the end of a journey. */
  isVisit: boolean;
}

/** Drops the events that cannot affect `day`, so that an attempt costs no more on a long trip. */
function trimPlan(plan: TripPlan, day: PlanDay): TripPlan {
  const busyIndexes = plan.days
    .filter(({ events }) => events.some(isBlockingEvent))
    .map(({ index }) => index);
  const firstIndex = busyIndexes.findLast((index) => index < day.index - 1) ?? 0;
  const lastIndex = busyIndexes.find((index) => index > day.index + 1) ?? Infinity;
  const days = plan.days.map((otherDay) =>
    firstIndex <= otherDay.index && otherDay.index <= lastIndex
      ? otherDay
      : { ...otherDay, events: otherDay.events.filter(({ type }) => type === 'lodging') },
  );
  return { ...plan, days };
}

function hasBacktracking(scheduledStops: ScheduledStop<GuideStop>[]): boolean {
  const sights = scheduledStops
    .flatMap(({ stop }) => stop.place ?? [])
    .filter((place) => isSight(place) && !isEveningPlace(place));
  return sights.some((sight, index) => {
    const distancesKm = sights
      .slice(index)
      .map((laterSight) => computeNearestKm(laterSight, [sight]));
    return distancesKm.some((distanceKm, laterIndex) => {
      const farthestKm = Math.max(...distancesKm.slice(0, laterIndex));
      const returnKm = Math.max(SAME_DISTRICT_KM, farthestKm * RETURN_DISTANCE_SHARE);
      return farthestKm > OTHER_DISTRICT_KM && distanceKm < returnKm;
    });
  });
}

/** Tells whether a meal between two places of a group is more than a walk away from them. */
function leavesGroupForMeal(scheduledStops: ScheduledStop<GuideStop>[]): boolean {
  return scheduledStops.some(({ stop }, index) => {
    if (!stop.meal || !stop.place || !scheduledStops.at(index + 1)?.stop.previousStopId) {
      return false;
    }
    const neighbors = [index - 1, index + 1].flatMap(
      (other) => scheduledStops[other].stop.place ?? [],
    );
    return computeNearestKm(stop.place, neighbors) > SAME_DISTRICT_KM;
  });
}

interface AttemptOptions {
  removedId?: string;
  /** The most travel that the attempt may add to the stops accepted so far. */
  maxDetourMinutes?: number;
  latestFirstStart?: LocalTime;
  isExhaustive?: boolean;
  /** For an attempt that adds no sight, whose shortest order may be a loop back to the first district. */
  mayLoop?: boolean;
}

/** Collects new stops for one day, and accepts a stop only if all of them can still be scheduled. */
export class DayPlanner {
  /** In time order. */
  scheduledStops: ScheduledStop<GuideStop>[] = [];
  /** In the order in which they were accepted. */
  stops: GuideStop[] = [];
  private addedTravelMinutes = 0;
  private isOptimal = false;
  private readonly trimmedPlan: TripPlan;

  constructor(
    readonly plan: TripPlan,
    readonly day: PlanDay,
    readonly limits: PlannerLimits,
  ) {
    this.trimmedPlan = trimPlan(plan, day);
  }

  listPlaces(): Candidate[] {
    return this.stops.flatMap((stop) => stop.place ?? []);
  }

  /** In time order. */
  listSights(): Candidate[] {
    return this.scheduledStops.flatMap(({ stop }) => stop.place ?? []).filter(isSight);
  }

  /** Returns the stops held to their starts, with `delayMinutes` added to those before `time`. */
  listDelayedStops(delayMinutes: number, time: LocalTime): GuideStop[] {
    return this.scheduledStops.map(({ stop, startTime }) => {
      const start = shiftTime(startTime, startTime < time ? delayMinutes : 0);
      return {
        ...stop,
        earliestStart: start,
        latestStart: getEarlierTime(start, stop.latestStart),
      };
    });
  }

  /** Accepts the first of `options` that fits. It replaces an accepted stop with the same id. */
  addFirstFitting(options: readonly GuideStop[]): GuideStop | undefined {
    return options.slice(0, this.limits.maxAttemptsPerChoice).find((stop) => this.tryStops([stop]));
  }

  /** Returns the day's places just before and after `time`, among its events and the new stops. */
  findNeighbors(time: LocalTime): { previous?: RoutePoint; next?: RoutePoint } {
    const route = [
      ...this.day.events.filter(isBlockingEvent).flatMap((event) => {
        const place = this.stops.some(({ id }) => id === event.id) ? null : getFinalPlace(event);
        return place ? { place, startTime: event.startTime, isVisit: isVisit(event) } : [];
      }),
      ...this.scheduledStops.flatMap(({ stop, startTime }) =>
        stop.place ? { place: stop.place, startTime, isVisit: true } : [],
      ),
    ].sort((first, second) => first.startTime.localeCompare(second.startTime));
    return {
      previous: route.findLast(({ startTime }) => startTime < time),
      next: route.find(({ startTime }) => startTime > time),
    };
  }

  /** Accepts all of `newStops` or none. They replace the stops with their ids, and `removedId`. */
  tryStops(
    newStops: readonly GuideStop[],
    {
      removedId,
      maxDetourMinutes = Infinity,
      latestFirstStart = '24:00',
      isExhaustive,
      mayLoop,
    }: AttemptOptions = {},
  ): boolean {
    const stopsById = new Map([...this.stops, ...newStops].map((stop) => [stop.id, stop]));
    const stops = [...stopsById.values()].filter(({ id }) => id !== removedId);
    const { maxAddedTravelMinutes = Infinity, maxStopCount = MAX_PROPOSALS_PER_REPLY } =
      this.limits;
    if (stops.length > maxStopCount) {
      return false;
    }
    const { scheduled, unscheduled, addedTravelMinutes } = scheduleDay(
      this.trimmedPlan,
      this.day.index,
      stops,
      { ...this.limits, isExhaustive },
    );
    const isTooFar =
      addedTravelMinutes >
      Math.min(maxAddedTravelMinutes, this.addedTravelMinutes + maxDetourMinutes);
    if (
      unscheduled.length > 0 ||
      isTooFar ||
      (scheduled.at(0)?.startTime ?? '') > latestFirstStart
    ) {
      return false;
    }
    if (
      this.limits.shouldAvoidBacktracking &&
      ((!mayLoop && hasBacktracking(scheduled)) || leavesGroupForMeal(scheduled))
    ) {
      return false;
    }
    this.stops = stops;
    this.scheduledStops = scheduled;
    this.addedTravelMinutes = addedTravelMinutes;
    this.isOptimal = false;
    return true;
  }

  /** Replaces the order that local search found with the best of all. */
  optimizeOrder(): void {
    this.isOptimal ||= this.tryStops([], { isExhaustive: true, mayLoop: true });
  }
}
