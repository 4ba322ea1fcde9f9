import { buildUpdateOps, type TripState } from '../change-sets/index.ts';
import {
  getPlanDay,
  getTripPlan,
  isLongJourney,
  isTimedEvent,
  listEventsInDisplayOrder,
  type PlanEvent,
  type TimedPlanEvent,
} from '../plan/index.ts';
import type { InputError, TravelMode } from '../schemas/index.ts';
import { isJourney } from '../travel/index.ts';
import { assignSlots, type Reordering } from './assign-slots.ts';
import { shiftEvents, type EventStart, type ShiftResult } from './shift-events.ts';
import { convertToInstant, convertToWallClock } from '../time/index.ts';
import type { EditResult } from '../events/edit-result.ts';
import { assignSortOrders } from '../events/sort-order.ts';

/** A taxi or a transfer can be given a new time by dragging it, but a flight or a train cannot. */
function findDragError(event: PlanEvent): InputError | null {
  if (event.booking) {
    return { code: 'event_is_booked', title: event.title };
  }
  return isLongJourney(event) ? { code: 'event_is_timetabled', title: event.title } : null;
}

function createCollisionError({ id, title }: PlanEvent, blockedEvent: PlanEvent): InputError {
  if (blockedEvent.booking) {
    return { code: 'booked_event_collision', title, bookedTitle: blockedEvent.title };
  }
  return isJourney(blockedEvent) && blockedEvent.id !== id
    ? { code: 'journey_collision', title, journeyTitle: blockedEvent.title }
    : { code: 'past_midnight', title: blockedEvent.title };
}

/** A check-in collides with nothing, so it shifts no event and starts no later than the next one. */
function limitCheckIn({ event, startTime }: EventStart, nextEvent?: TimedPlanEvent): EventStart {
  const start = Math.min(
    convertToInstant(event.date, startTime, event.startZone),
    nextEvent?.startInstant ?? Infinity,
  );
  return { event, startTime: convertToWallClock(start, event.startZone).time };
}

function retimeEvents(reordering: Reordering, travelMode: TravelMode): ShiftResult {
  const { previousOrder, order, draggedEvent } = reordering;
  if (draggedEvent.type !== 'lodging') {
    return shiftEvents(order, assignSlots(reordering, travelMode), travelMode);
  }
  const nextIndex = order.indexOf(draggedEvent) + 1;
  const earliestStarts = new Map([[draggedEvent, previousOrder[0].startInstant]]);
  const result = shiftEvents(order.slice(0, nextIndex), earliestStarts, travelMode);
  return result.status === 'scheduled'
    ? { ...result, starts: [limitCheckIn(result.starts[0], order[nextIndex])] }
    : result;
}

function buildPositionOps(
  state: TripState,
  events: PlanEvent[],
  draggedEvent: PlanEvent,
  starts: EventStart[],
): EditResult {
  const startTimeById = new Map(starts.map(({ event, startTime }) => [event.id, startTime]));
  const sortOrders = assignSortOrders(
    events.map((event) => event.sortOrder),
    events.indexOf(draggedEvent),
  );
  const ops = events.flatMap(({ id }, index) =>
    buildUpdateOps(state, 'event', id, {
      startTime: startTimeById.get(id),
      sortOrder: sortOrders[index],
    }),
  );
  return { status: 'ok', ops };
}

/**
 * Drops an event at `toIndex` of its day and recomputes the times. `toIndex` counts the timeline's
 * entries of kind `event`, after the drop.
 */
export function buildReorderOps(state: TripState, eventId: string, toIndex: number): EditResult {
  const record = state.event.get(eventId);
  // A sync can delete the event while it is being dragged.
  if (!record || record.isDeleted) {
    return { status: 'ok', ops: [] };
  }
  const previousEvents = listEventsInDisplayOrder(getPlanDay(getTripPlan(state), record.dayId));
  const fromIndex = previousEvents.findIndex(({ id }) => id === eventId);
  if (fromIndex === toIndex) {
    return { status: 'ok', ops: [] };
  }
  const events = [...previousEvents];
  const [event] = events.splice(fromIndex, 1);
  events.splice(toIndex, 0, event);

  const order = events.filter(isTimedEvent);
  const previousOrder = previousEvents.filter(isTimedEvent);
  if (!isTimedEvent(event) || order.indexOf(event) === previousOrder.indexOf(event)) {
    return buildPositionOps(state, events, event, []);
  }
  const error = findDragError(event);
  if (error) {
    return { status: 'refused', error };
  }
  const { travelMode } = getTripPlan(state);
  const result = retimeEvents({ previousOrder, order, draggedEvent: event }, travelMode);
  return result.status === 'blocked'
    ? { status: 'refused', error: createCollisionError(event, result.event) }
    : buildPositionOps(state, events, event, result.starts);
}
