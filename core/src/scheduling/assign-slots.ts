import { getArrivalLeadMinutes, hasFixedTime, type TimedPlanEvent } from '../plan/index.ts';
import type { TravelMode } from '../schemas/index.ts';
import { convertToInstant, MS_PER_MINUTE, type Instant } from '../time/index.ts';
import { findLeg, getFinalPlace } from '../travel/index.ts';
import { roundDownStart } from './compute-start-times.ts';
import { getLatestStart } from './shift-events.ts';
import { DEFAULT_DAY_START, findMealWindow } from './stop.ts';

export interface Reordering {
  /** The day's timed events before and after the drop. */
  previousOrder: readonly TimedPlanEvent[];
  order: readonly TimedPlanEvent[];
  draggedEvent: TimedPlanEvent;
}

/** Lunch does not become breakfast by changing its index. */
function isAtMealTime(event: TimedPlanEvent): boolean {
  return event.type === 'meal' && findMealWindow(event.startTime) !== undefined;
}

/** The day starts no earlier than it did, unless its first event keeps its time. */
function getDayStart(firstEvent: TimedPlanEvent): Instant {
  const { date, startInstant, startZone } = firstEvent;
  return hasFixedTime(firstEvent) || isAtMealTime(firstEvent)
    ? Math.min(startInstant, convertToInstant(date, DEFAULT_DAY_START, startZone))
    : startInstant;
}

/** Returns the time from the start of `event` until `nextEvent` can start. */
function getLeadMs(
  event: TimedPlanEvent,
  nextEvent: TimedPlanEvent,
  travelMode: TravelMode,
): number {
  const travelMinutes = findLeg(getFinalPlace(event), nextEvent, travelMode)?.minutes ?? 0;
  return (event.durationMin + travelMinutes + getArrivalLeadMinutes(nextEvent)) * MS_PER_MINUTE;
}

/**
 * Returns the preferred start of each event that a drop retimes: the start that its new index had,
 * or earlier if it would not end in time for the next event. Since that follows from the two orders,
 * swapping two visits gives the same times whichever is dragged.
 */
export function assignSlots(
  { previousOrder, order, draggedEvent }: Reordering,
  travelMode: TravelMode,
): Map<TimedPlanEvent, Instant> {
  const dayStart = getDayStart(previousOrder[0]);
  const starts = new Map<TimedPlanEvent, Instant>();
  for (let index = order.length - 1; index >= 0; index--) {
    const [event, nextEvent] = order.slice(index, index + 2);
    const keepsTime = event !== draggedEvent && (hasFixedTime(event) || event.type === 'lodging');
    if (event === previousOrder[index] || keepsTime) {
      continue;
    }
    const latestStart = nextEvent
      ? (starts.get(nextEvent) ?? nextEvent.startInstant) - getLeadMs(event, nextEvent, travelMode)
      : getLatestStart(event);
    const slot = Math.min(previousOrder[index].startInstant, roundDownStart(latestStart));
    starts.set(event, isAtMealTime(event) ? event.startInstant : Math.max(slot, dayStart));
  }
  return starts;
}
