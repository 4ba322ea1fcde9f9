import type { TimedPlanEvent } from '../plan/index.ts';
import type { TravelMode } from '../schemas/index.ts';
import {
  convertMinutesToInstant,
  convertToWallClock,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  type Instant,
  type LocalTime,
} from '../time/index.ts';
import { estimateTravelMinutes, getFinalPlace } from '../travel/index.ts';
import {
  computeStartTimes,
  type ScheduleItem,
  type StartWindow,
  type Timing,
} from './compute-start-times.ts';
import { intersectWindows, listDateWindows } from './start-windows.ts';

export interface ShiftRequest {
  /** These keep their times. */
  earlierEvents: readonly TimedPlanEvent[];
  movedEvent: TimedPlanEvent;
  /** `movedEvent` starts here, or as soon after as `earlierEvents` allow. */
  earliestStart: Instant;
  /** These shift as far as a collision requires, unless they are booked. */
  laterEvents: readonly TimedPlanEvent[];
  travelMode: TravelMode;
}

export interface EventStart {
  event: TimedPlanEvent;
  startTime: LocalTime;
}

export type ShiftResult =
  /** `starts` holds `movedEvent`, then each later event that shifts. */
  | { status: 'scheduled'; starts: EventStart[] }
  /** `event` is booked and cannot be reached in time, or else would run past midnight. */
  | { status: 'blocked'; event: TimedPlanEvent };

/** Returns `event` as a schedule item with no buffers, by default at its current time. */
export function createEventItem(
  event: TimedPlanEvent,
  timing: Timing = { kind: 'fixed', start: event.startInstant },
): ScheduleItem {
  return {
    id: event.id,
    durationMin: event.type === 'lodging' ? 0 : event.durationMin,
    timing,
    startLocation: event.place,
    endLocation: getFinalPlace(event),
    bufferBeforeMin: 0,
    bufferAfterMin: 0,
  };
}

/** An event must end by midnight, unless it already runs past it. */
function listWindowsFrom(event: TimedPlanEvent, earliest: Instant): StartWindow[] {
  const midnight = convertMinutesToInstant(event.date, MINUTES_PER_DAY, event.startZone);
  const latest =
    event.endInstant > midnight ? midnight : midnight - event.durationMin * MS_PER_MINUTE;
  return intersectWindows(listDateWindows(event.date, event.startZone), [{ earliest, latest }]);
}

function createLaterItem(event: TimedPlanEvent): ScheduleItem {
  const start = event.startInstant;
  return event.booking
    ? createEventItem(event)
    : createEventItem(event, { kind: 'shiftable', start, windows: listWindowsFrom(event, start) });
}

/** Gives one event a new start on its day and makes room for it. */
export function shiftEvents(request: ShiftRequest): ShiftResult {
  const { earlierEvents, movedEvent, earliestStart, laterEvents, travelMode } = request;
  const events = [...earlierEvents, movedEvent, ...laterEvents];
  const items = [
    ...earlierEvents.map((event) => createEventItem(event)),
    createEventItem(movedEvent, {
      kind: 'free',
      windows: listWindowsFrom(movedEvent, earliestStart),
    }),
    ...laterEvents.map(createLaterItem),
  ];
  const result = computeStartTimes(items, (origin, destination) =>
    estimateTravelMinutes(origin, destination, travelMode),
  );
  if (result.status === 'blocked') {
    return { status: 'blocked', event: events[items.indexOf(result.item)] };
  }
  const starts = events
    .map((event, index) => ({ event, start: result.starts[index] }))
    .filter(({ event, start }) => event === movedEvent || start !== event.startInstant)
    .map(({ event, start }) => ({
      event,
      startTime: convertToWallClock(start, event.startZone).time,
    }));
  return { status: 'scheduled', starts };
}
