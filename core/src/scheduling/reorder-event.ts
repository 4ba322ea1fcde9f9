import { buildUpdateOps, type TripState } from '../change-sets/index.ts';
import {
  getPlanDay,
  getTripPlan,
  isBlockingEvent,
  isTimedEvent,
  listEventsInDisplayOrder,
  type PlanEvent,
  type TimedPlanEvent,
} from '../plan/index.ts';
import type { TravelMode } from '../schemas/index.ts';
import { shiftEvents, type EventStart, type ShiftResult } from './shift-events.ts';
import { convertToInstant, convertToWallClock } from '../time/index.ts';
import type { EditRefusal, EditResult } from '../events/edit-result.ts';
import { assignSortOrders } from '../events/sort-order.ts';

function createCollisionRefusal(draggedEvent: PlanEvent, blockedEvent: PlanEvent): EditRefusal {
  if (blockedEvent.booking) {
    return {
      status: 'refused',
      error: {
        code: 'booked_event_collision',
        title: draggedEvent.title,
        bookedTitle: blockedEvent.title,
      },
    };
  }
  return { status: 'refused', error: { code: 'past_midnight', title: blockedEvent.title } };
}

/** A check-in collides with nothing, so it shifts no event and starts no later than the next one. */
function limitCheckIn({ event, startTime }: EventStart, nextEvent?: TimedPlanEvent): EventStart {
  const start = Math.min(
    convertToInstant(event.date, startTime, event.startZone),
    nextEvent?.startInstant ?? Infinity,
  );
  return { event, startTime: convertToWallClock(start, event.startZone).time };
}

/** `timedEvents` is in the order after the drop. */
function retimeEvents(
  timedEvents: TimedPlanEvent[],
  movedEvent: TimedPlanEvent,
  travelMode: TravelMode,
): ShiftResult {
  const index = timedEvents.indexOf(movedEvent);
  const isStay = movedEvent.type === 'lodging';
  const result = shiftEvents({
    earlierEvents: timedEvents.slice(0, index),
    movedEvent,
    travelMode,
    earliestStart: Math.min(...timedEvents.map((event) => event.startInstant)),
    laterEvents: isStay ? [] : timedEvents.slice(index + 1).filter(isBlockingEvent),
  });
  if (result.status === 'scheduled' && isStay) {
    return { ...result, starts: [limitCheckIn(result.starts[0], timedEvents[index + 1])] };
  }
  return result;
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

  const timedEvents = events.filter(isTimedEvent);
  if (
    !isTimedEvent(event) ||
    timedEvents.indexOf(event) === previousEvents.filter(isTimedEvent).indexOf(event)
  ) {
    return buildPositionOps(state, events, event, []);
  }
  if (event.booking) {
    return { status: 'refused', error: { code: 'event_is_booked', title: event.title } };
  }
  const result = retimeEvents(timedEvents, event, getTripPlan(state).travelMode);
  return result.status === 'blocked'
    ? createCollisionRefusal(event, result.event)
    : buildPositionOps(state, events, event, result.starts);
}
