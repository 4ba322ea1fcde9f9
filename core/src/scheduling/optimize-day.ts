import type { TripState } from '../change-sets/index.ts';
import {
  getPlanDay,
  getTripPlan,
  isBlockingEvent,
  isVisit,
  type TimedPlanEvent,
} from '../plan/index.ts';
import type { Op } from '../schemas/index.ts';
import { convertToWallClock, MS_PER_MINUTE, type Instant } from '../time/index.ts';
import type { ScheduleItem } from './compute-start-times.ts';
import { createDayContext, type DayContext } from './day-context.ts';
import { buildVerifiedMoveOps, createMove, type EventMove } from './event-moves.ts';
import { convertEventToStop } from './event-stop.ts';
import { createRouteEvaluator, type RouteEvaluator } from './route-evaluator.ts';
import { improveOrder, insertItem, MAX_ORDER_LENGTH, type CostFunction } from './route-search.ts';
import { createStopItem, listFixedItems } from './schedule-items.ts';

/** A day that left no time for travel can only be put in order if it may end somewhat later. */
const END_TOLERANCE_MS = 60 * MS_PER_MINUTE;

export interface DayOptimization {
  /** The events whose time changes, in their new order. */
  moves: EventMove[];
  ops: Op[];
  travelMinutesBefore: number;
  savedMinutes: number;
}

/** An event with neither a place nor a meal window, such as a call, has its time for a reason. */
function isMovable(event: TimedPlanEvent, now: Instant): boolean {
  return (
    event.startInstant > now &&
    isVisit(event) &&
    !event.booking &&
    (event.place !== null || event.type === 'meal')
  );
}

function listCurrentItems(
  context: DayContext,
  dayEvents: TimedPlanEvent[],
  now: Instant,
): ScheduleItem[] {
  const span = {
    earliest: Math.max(dayEvents[0].startInstant, now),
    latest: Math.max(...dayEvents.map((event) => event.endInstant)) + END_TOLERANCE_MS,
  };
  const startById = new Map(
    [...context.fixedEvents, ...dayEvents].map((event) => [event.id, event.startInstant]),
  );
  const stopItems = dayEvents
    .filter((event) => isMovable(event, now))
    .map((event) => createStopItem(context, convertEventToStop(event), span));
  return [...listFixedItems(context, span), ...stopItems].sort(
    (first, second) => (startById.get(first.id) ?? 0) - (startById.get(second.id) ?? 0),
  );
}

/** Searches from the current order, which wins a tie, and from one built by cheapest insertion. */
function findShortestOrder(
  currentOrder: ScheduleItem[],
  evaluator: RouteEvaluator,
): readonly ScheduleItem[] {
  const computeCost: CostFunction = (order, costLimit) => {
    const minutes = evaluator.computeTravelMinutes(order);
    return minutes < costLimit && evaluator.computeStarts(order) ? minutes : Infinity;
  };
  let order: ScheduleItem[] | null = currentOrder.filter((item) => item.timing.kind === 'fixed');
  for (const item of currentOrder.filter(({ timing }) => timing.kind === 'free')) {
    order = order && insertItem(order, item, computeCost);
  }
  const adjustedOrder = improveOrder(currentOrder, computeCost);
  const rebuiltOrder = order ? improveOrder(order, computeCost) : adjustedOrder;
  const isCheaper = computeCost(rebuiltOrder, Infinity) < computeCost(adjustedOrder, Infinity);
  return isCheaper ? rebuiltOrder : adjustedOrder;
}

/**
 * Reorders the day's timed, unbooked visits after `now` for less travel. Returns null unless it
 * finds an order that saves time and adds no issue.
 */
export function optimizeDay(state: TripState, dayId: string, now: Instant): DayOptimization | null {
  const plan = getTripPlan(state);
  const day = getPlanDay(plan, dayId);
  const dayEvents = day.events.filter(isBlockingEvent);
  const movableEvents = dayEvents.filter((event) => isMovable(event, now));
  if (movableEvents.length === 0 || dayEvents.length > MAX_ORDER_LENGTH) {
    return null;
  }
  const context = createDayContext(plan, day.index, movableEvents.map(convertEventToStop));
  const evaluator = createRouteEvaluator(context);
  const currentOrder = listCurrentItems(context, dayEvents, now);
  const order = findShortestOrder(currentOrder, evaluator);
  const starts = evaluator.computeStarts(order);
  const travelMinutesBefore = evaluator.computeTravelMinutes(currentOrder);
  const savedMinutes = travelMinutesBefore - evaluator.computeTravelMinutes(order);
  if (!starts || savedMinutes <= 0) {
    return null;
  }
  const moves = order.flatMap((item, index) => {
    const event = movableEvents.find(({ id }) => id === item.id);
    return event && event.startInstant !== starts[index]
      ? createMove(event, { startTime: convertToWallClock(starts[index], event.startZone).time })
      : [];
  });
  const ops = buildVerifiedMoveOps(state, moves);
  return ops && { moves, ops, travelMinutesBefore, savedMinutes };
}
