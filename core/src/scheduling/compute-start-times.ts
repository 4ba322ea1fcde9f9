import type { Coordinates, LegOverride } from '../schemas/index.ts';
import { MS_PER_MINUTE, type Instant } from '../time/index.ts';

/** Computed start times are multiples of this. Every current zone offset is one too. */
const START_STEP_MS = 5 * MS_PER_MINUTE;

/** A range of allowed starts, both ends included. */
export interface StartWindow {
  earliest: Instant;
  latest: Instant;
}

export type Timing =
  /** Never moves. */
  | { kind: 'fixed'; start: Instant }
  /** Keeps `start` unless the item before it has moved; then it is timed like a free item. */
  | { kind: 'shiftable'; start: Instant; windows: readonly StartWindow[] }
  /** Starts as early as the item before it and its ordered `windows` allow. */
  | { kind: 'free'; windows: readonly StartWindow[] };

export interface ScheduleItem {
  id: string;
  durationMin: number;
  timing: Timing;
  startLocation: Coordinates | null;
  /** `'previous'` leaves the traveller where the item before ended; null is unknown. */
  endLocation: Coordinates | null | 'previous';
  /** Those of the event that the item stands for. */
  legOverrides: readonly LegOverride[] | undefined;
  /** Time kept free around the item, besides travel. */
  bufferBeforeMin: number;
  bufferAfterMin: number;
}

export type GetTravelMinutes = (
  origin: Coordinates | null,
  destination: Coordinates | null,
  legOverrides?: readonly LegOverride[],
) => number;

export type StartTimesResult =
  | { status: 'scheduled'; starts: Instant[] }
  /** `item` is a fixed item that cannot be reached in time, or another that fits no window. */
  | { status: 'blocked'; item: ScheduleItem };

export function roundUpStart(instant: Instant): Instant {
  return Math.ceil(instant / START_STEP_MS) * START_STEP_MS;
}

export function roundDownStart(instant: Instant): Instant {
  return Math.floor(instant / START_STEP_MS) * START_STEP_MS;
}

function findStart(timing: Timing, arrival: Instant): Instant | null {
  if (timing.kind !== 'free' && arrival <= timing.start) {
    return timing.start;
  }
  if (timing.kind === 'fixed') {
    return null;
  }
  for (const { earliest, latest } of timing.windows) {
    const start = arrival <= earliest ? earliest : roundUpStart(arrival);
    if (start <= latest) {
      return start;
    }
  }
  return null;
}

/**
 * Times `items` in the given order. An item that moves starts when its predecessor ends, plus
 * travel and buffers, rounded up to 5 minutes.
 */
export function computeStartTimes(
  items: readonly ScheduleItem[],
  getTravelMinutes: GetTravelMinutes,
): StartTimesResult {
  const starts: Instant[] = [];
  let latestEnd = -Infinity;
  let departure = -Infinity;
  let location: Coordinates | null = null;
  let locationEnd = -Infinity;
  let hasPreviousMoved = false;
  /** When the traveller can leave `location`, if the item there has moved. */
  let movedOriginDeparture = -Infinity;

  for (const item of items) {
    const leadMinutes =
      getTravelMinutes(location, item.startLocation, item.legOverrides) + item.bufferBeforeMin;
    // A collision between two items that have not moved was there before, and is left as it is.
    const bindingDeparture =
      item.timing.kind === 'free' || hasPreviousMoved ? departure : movedOriginDeparture;
    const start = findStart(item.timing, bindingDeparture + leadMinutes * MS_PER_MINUTE);
    if (start === null) {
      return { status: 'blocked', item };
    }
    starts.push(start);
    hasPreviousMoved = item.timing.kind === 'free' || start !== item.timing.start;

    const end = start + item.durationMin * MS_PER_MINUTE;
    if (end >= latestEnd) {
      latestEnd = end;
      departure = end + item.bufferAfterMin * MS_PER_MINUTE;
    }
    if (item.endLocation !== 'previous' && end >= locationEnd) {
      location = item.endLocation;
      locationEnd = end;
      movedOriginDeparture = hasPreviousMoved ? end : -Infinity;
    }
  }
  return { status: 'scheduled', starts };
}
