import { hasFixedTime, type TimedPlanEvent } from '../plan/index.ts';
import type { TravelMode } from '../schemas/index.ts';
import {
  convertMinutesToInstant,
  convertToWallClock,
  getTotalMinutes,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  type Instant,
  type LocalTime,
} from '../time/index.ts';
import { changesLocation, estimateTravelMinutes, getFinalPlace } from '../travel/index.ts';
import {
  computeStartTimes,
  type ScheduleItem,
  type StartWindow,
  type Timing,
} from './compute-start-times.ts';
import { intersectWindows, listDateWindows } from './start-windows.ts';

export interface EventStart {
  event: TimedPlanEvent;
  startTime: LocalTime;
}

export type ShiftResult =
  /** `starts` holds each event that was given a start or that shifts, in order. */
  | { status: 'scheduled'; starts: EventStart[] }
  /** `event` has a fixed time and cannot be reached by then, or else would run past midnight. */
  | { status: 'blocked'; event: TimedPlanEvent };

/** Returns `event` as a schedule item with no buffers, by default at its current time. */
export function createEventItem(
  event: TimedPlanEvent,
  timing: Timing = { kind: 'fixed', start: event.startInstant },
): ScheduleItem {
  return {
    id: event.id,
    durationMin: event.type === 'lodging' ? 0 : getTotalMinutes(event),
    timing,
    startLocation: event.place,
    endLocation: changesLocation(event) ? getFinalPlace(event) : 'previous',
    legOverrides: event.legOverrides,
    bufferBeforeMin: 0,
    bufferAfterMin: 0,
  };
}

/** An event must end by midnight, unless it already runs past it. */
export function getLatestStart(event: TimedPlanEvent): Instant {
  const midnight = convertMinutesToInstant(event.date, MINUTES_PER_DAY, event.startZone);
  return event.endInstant > midnight ? midnight : midnight - event.durationMin * MS_PER_MINUTE;
}

function listWindowsFrom(event: TimedPlanEvent, earliest: Instant): StartWindow[] {
  const window = { earliest, latest: getLatestStart(event) };
  return intersectWindows(listDateWindows(event.date, event.startZone), [window]);
}

function getTiming(event: TimedPlanEvent, earliestStart: Instant | undefined): Timing {
  if (earliestStart !== undefined) {
    return { kind: 'free', windows: listWindowsFrom(event, earliestStart) };
  }
  const start = event.startInstant;
  return hasFixedTime(event) && event.type !== 'lodging'
    ? { kind: 'fixed', start }
    : { kind: 'shiftable', start, windows: listWindowsFrom(event, start) };
}

/**
 * Times `events` in the given order. Those in `earliestStarts` start there or as soon after as they
 * can, and later ones shift as far as a collision requires. A check-in time is only the earliest
 * one, so reaching a stay later changes nothing.
 */
export function shiftEvents(
  events: readonly TimedPlanEvent[],
  earliestStarts: ReadonlyMap<TimedPlanEvent, Instant>,
  travelMode: TravelMode,
): ShiftResult {
  const items = events.map((event) =>
    createEventItem(event, getTiming(event, earliestStarts.get(event))),
  );
  const result = computeStartTimes(items, (origin, destination, legOverrides) =>
    estimateTravelMinutes(origin, destination, travelMode, legOverrides),
  );
  if (result.status === 'blocked') {
    return { status: 'blocked', event: events[items.indexOf(result.item)] };
  }
  const starts = events
    .map((event, index) => ({ event, start: result.starts[index] }))
    .filter(
      ({ event, start }) =>
        earliestStarts.has(event) || (start !== event.startInstant && event.type !== 'lodging'),
    )
    .map(({ event, start }) => ({
      event,
      startTime: convertToWallClock(start, event.startZone).time,
    }));
  return { status: 'scheduled', starts };
}
