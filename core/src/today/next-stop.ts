import {
  getArrivalLeadMinutes,
  isTimedEvent,
  type PlanEvent,
  type TimelineEntry,
} from '../plan/index.ts';
import type { TravelMode } from '../schemas/index.ts';
import {
  convertToWallClock,
  MS_PER_MINUTE,
  type Instant,
  type LocalDate,
  type WallClock,
} from '../time/index.ts';
import {
  changesLocation,
  estimateTravelMinutes,
  findLeg,
  getFinalPlace,
  isJourney,
  type Leg,
} from '../travel/index.ts';
import type { EntryInterval } from './entry-intervals.ts';

interface Deadline extends WallClock {
  instant: Instant;
}

export interface NextStop {
  entry: TimelineEntry;
  date: LocalDate;
  /** From the last known place, which in the morning is the previous night's stay. */
  travel: Leg | null;
  /** On the origin's clock. Null without a way to go, and for a check-in that waits for an entry. */
  leaveBy: Deadline | null;
  /** Null if the traveller need not be there before the start, or arrives on a connection. */
  checkInBy: Deadline | null;
}

function createDeadline(instant: Instant, timezone: string): Deadline {
  return { ...convertToWallClock(instant, timezone), instant };
}

/** An untimed visit is only an idea, but an untimed journey or check-out does take place. */
function locatesTraveller({ kind, event, time }: TimelineEntry): boolean {
  return changesLocation(event) && (time !== null || kind !== 'event' || isJourney(event));
}

/** `nightStays` is the result of `listNightStays`. */
export function createNextStop(
  { entry, timeline: { day, entries }, startInstant }: EntryInterval,
  nightStays: readonly (PlanEvent | null)[],
  travelMode: TravelMode,
): NextStop {
  const { event } = entry;
  const previousEntry = entries.slice(0, entries.indexOf(entry)).filter(locatesTraveller).at(-1);
  const origin = previousEntry?.event ?? nightStays[day.index - 1] ?? null;
  const travel = origin && findLeg(getFinalPlace(origin), event, travelMode);
  if (!isTimedEvent(event) || startInstant !== event.startInstant) {
    return { entry, date: day.date, travel, leaveBy: null, checkInBy: null };
  }
  const arrival = startInstant - getArrivalLeadMinutes(event) * MS_PER_MINUTE;
  const travelMinutes = origin
    ? estimateTravelMinutes(getFinalPlace(origin), event.place, travelMode, event.legOverrides)
    : 0;
  const isConnection = origin?.type === 'flight' && (origin.endInstant ?? arrival) > arrival;
  return {
    entry,
    date: day.date,
    travel,
    leaveBy:
      origin && travelMinutes > 0
        ? createDeadline(arrival - travelMinutes * MS_PER_MINUTE, origin.endZone)
        : null,
    checkInBy:
      arrival < startInstant && !isConnection ? createDeadline(arrival, event.startZone) : null,
  };
}
