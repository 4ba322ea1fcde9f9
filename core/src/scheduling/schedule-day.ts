import type { TripPlan } from '../plan/index.ts';
import type { Coordinates } from '../schemas/index.ts';
import {
  addDaysToDate,
  convertToInstant,
  convertToWallClock,
  MS_PER_MINUTE,
  type LocalTime,
} from '../time/index.ts';
import { estimateTravelMinutes, isJourney, isSameRegion } from '../travel/index.ts';
import type { ScheduleItem, StartWindow } from './compute-start-times.ts';
import { createDayContext, type DayContext } from './day-context.ts';
import { createRouteEvaluator, type RouteEvaluator } from './route-evaluator.ts';
import { findOptimalOrder, improveOrder, insertItem, type CostFunction } from './route-search.ts';
import {
  createStopItem,
  getStopTimezone,
  listFixedItems,
  listStopOpenWindows,
} from './schedule-items.ts';
import { DEFAULT_DAY_START, type DayLimits, type Stop } from './stop.ts';

const DEFAULT_LATEST_END = '23:00';
const NOON = '12:00';
/** Finishing the sightseeing 20 minutes sooner is worth one more minute of travel. */
const FINISH_TIME_WEIGHT = 0.05;

export interface ScheduledStop<S extends Stop = Stop> {
  stop: S;
  startTime: LocalTime;
  /** The zone of `startTime`, to be stored as the event's `startTimezone`. */
  timezone: string;
}

/** `closed` means that the place is never open for long enough on that date. */
export type UnscheduledReason = 'closed' | 'pace_limit' | 'no_free_time';

export interface DaySchedule<S extends Stop = Stop> {
  /** In time order. */
  scheduled: ScheduledStop<S>[];
  unscheduled: { stop: S; reason: UnscheduledReason }[];
  /** The travel that the scheduled stops add to the day, from and back to the lodging. */
  addedTravelMinutes: number;
}

interface ScheduleOptions extends DayLimits {
  /** Searches all orders, which takes many times as long as the default local search. */
  isExhaustive?: boolean;
}

/** Returns the period for `stop` that leaves time to come from the lodging and to go back. */
function getStopSpan(context: DayContext, stop: Stop, limits: DayLimits): StartWindow {
  const { earliestStart = DEFAULT_DAY_START, latestEnd = DEFAULT_LATEST_END } = limits;
  const { date, events } = context.day;
  const timezone = getStopTimezone(context, stop);
  const hasJourney = context.longJourneys.length > 0 || events.some(isJourney);
  const getTransferMs = (lodging: Coordinates | null): number => {
    const isReachedByJourney =
      hasJourney && lodging && stop.place && !isSameRegion(lodging, stop.place);
    return isReachedByJourney
      ? 0
      : estimateTravelMinutes(lodging, stop.place, context.travelMode) * MS_PER_MINUTE;
  };
  const endDate = latestEnd > earliestStart ? date : addDaysToDate(date, 1);
  return {
    earliest:
      convertToInstant(date, earliestStart, timezone) + getTransferMs(context.morningLodging),
    latest: convertToInstant(endDate, latestEnd, timezone) - getTransferMs(context.nightLodging),
  };
}

function keepsSequences(order: readonly ScheduleItem[], stops: readonly Stop[]): boolean {
  return stops.every(({ id, previousStopId }) => {
    const index = previousStopId ? order.findIndex((item) => item.id === id) : -1;
    const followsMeal =
      index > 0 && stops.some((stop) => stop.meal && stop.id === order[index - 1].id);
    return index === -1 || order[index - (followsMeal ? 2 : 1)]?.id === previousStopId;
  });
}

/** Without the finish time, the shortest route could leave the morning empty and tour after dinner. */
function createCostFunction(
  evaluator: RouteEvaluator,
  stops: readonly Stop[],
  span: StartWindow,
): CostFunction {
  const sightIds = new Set(
    stops.filter((stop) => !stop.meal && (stop.earliestStart ?? '') < NOON).map((stop) => stop.id),
  );
  const hasSequence = stops.some((stop) => stop.previousStopId);
  return (order, costLimit) => {
    const travelMinutes = evaluator.computeTravelMinutes(order);
    const starts =
      travelMinutes < costLimit && (!hasSequence || keepsSequences(order, stops))
        ? evaluator.computeStarts(order)
        : null;
    if (!starts) {
      return Infinity;
    }
    const lastIndex = order.map((item) => sightIds.has(item.id)).lastIndexOf(true);
    const finishMinutes =
      lastIndex === -1
        ? 0
        : (starts[lastIndex] - span.earliest) / MS_PER_MINUTE + order[lastIndex].durationMin;
    return travelMinutes + finishMinutes * FINISH_TIME_WEIGHT;
  };
}

function sumStopMinutes(order: readonly ScheduleItem[]): number {
  return order.reduce(
    (minutes, item) => minutes + (item.timing.kind === 'free' ? item.durationMin : 0),
    0,
  );
}

/** Inserts each item in turn. A better order can make room, so the rest are tried once more. */
function buildOrder(
  fixedItems: ScheduleItem[],
  items: ScheduleItem[],
  freeMinutes: number,
  computeCost: CostFunction,
): readonly ScheduleItem[] {
  const extendOrder = (initialOrder: readonly ScheduleItem[]): readonly ScheduleItem[] => {
    let order = initialOrder;
    for (const item of items) {
      if (!order.includes(item) && sumStopMinutes(order) + item.durationMin <= freeMinutes) {
        order = insertItem(order, item, computeCost) ?? order;
      }
    }
    return order === initialOrder ? order : improveOrder(order, computeCost);
  };
  return extendOrder(extendOrder(fixedItems));
}

function getUnscheduledReason(
  context: DayContext,
  stop: Stop,
  usedMinutes: number,
): UnscheduledReason {
  if (listStopOpenWindows(context, stop).length === 0) {
    return 'closed';
  }
  return usedMinutes + stop.durationMin > context.freeMinutes ? 'pace_limit' : 'no_free_time';
}

/**
 * Orders and times `stops` around the events that the day already has, which do not move. When not
 * all fit, earlier stops have priority. Adding the result to the plan raises no trip check issue.
 */
export function scheduleDay<S extends Stop>(
  plan: TripPlan,
  dayIndex: number,
  stops: readonly S[],
  { isExhaustive, ...limits }: ScheduleOptions = {},
): DaySchedule<S> {
  const context = createDayContext(plan, dayIndex, stops);
  context.morningLodging = limits.startLocation ?? context.morningLodging;
  context.nightLodging = limits.endLocation ?? context.nightLodging;
  const spans = stops.map((stop) => getStopSpan(context, stop, limits));
  const items = stops.map((stop, index) => createStopItem(context, stop, spans[index]));
  const span = {
    earliest: Math.min(...spans.map(({ earliest }) => earliest)),
    latest: Math.max(...spans.map(({ latest }) => latest)),
  };
  const fixedItems = listFixedItems(context, span);
  const evaluator = createRouteEvaluator(context, limits.startLocation && span.earliest);
  const computeCost = createCostFunction(evaluator, stops, span);
  const localOrder = buildOrder(fixedItems, items, context.freeMinutes, computeCost);
  const order = isExhaustive ? findOptimalOrder(localOrder, computeCost) : localOrder;

  const scheduled = (evaluator.computeStarts(order) ?? []).flatMap((start, index) => {
    const stop = stops[items.indexOf(order[index])];
    if (!stop) {
      return [];
    }
    const timezone = getStopTimezone(context, stop);
    return { stop, startTime: convertToWallClock(start, timezone).time, timezone };
  });
  return {
    scheduled,
    unscheduled: stops
      .filter((_, index) => !order.includes(items[index]))
      .map((stop) => ({
        stop,
        reason: getUnscheduledReason(context, stop, sumStopMinutes(order)),
      })),
    addedTravelMinutes:
      evaluator.computeTravelMinutes(order) - evaluator.computeTravelMinutes(fixedItems),
  };
}
