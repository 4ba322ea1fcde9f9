import type { TravelMode } from '../schemas/index.ts';
import { convertToWallClock, countDaysBetween, type LocalTime } from '../time/index.ts';
import { changesLocation, findLeg, getFinalPlace, isJourney, type Leg } from '../travel/index.ts';
import { computePlannedMinutes } from './day-load.ts';
import { listEventsInDisplayOrder } from './display-order.ts';
import { memoizeByIdentity } from '../memoize-by-identity.ts';
import { getNightCount } from './night-stays.ts';
import { planCheckOut } from './plan-check-out.ts';
import { getEventEnd, isBlockingEvent } from './plan-queries.ts';
import { findReturnEvent, planReturn } from './rental-return.ts';
import {
  isTimedEvent,
  type PlanDay,
  type PlanEvent,
  type TimedPlanEvent,
  type TripPlan,
} from './trip-plan.ts';

/** What an event of another day adds to this day. */
type CarriedEntry =
  | { kind: 'arrival'; event: TimedPlanEvent; time: LocalTime }
  | { kind: 'on_board'; event: TimedPlanEvent; time: null }
  /** `event` is the result of `findReturnEvent`. */
  | { kind: 'return'; event: TimedPlanEvent; time: LocalTime }
  | { kind: 'check_out'; event: PlanEvent; time: LocalTime | null }
  | { kind: 'stay'; event: PlanEvent; time: null; nightNumber: number };

type UnlinkedEntry = CarriedEntry | { kind: 'event'; event: PlanEvent; time: LocalTime | null };

export type TimelineEntry = UnlinkedEntry & {
  /** From the last known place, which in the morning is last night's stay. */
  travel: Leg | null;
};

export interface DayTimeline {
  day: PlanDay;
  entries: readonly TimelineEntry[];
  plannedMinutes: number;
  /** The sum of the legs by car. */
  drivingMinutes: number;
}

/** Unique within a day, on which a hire car can have two entries. */
export function getEntryKey({ kind, event }: TimelineEntry): string {
  return kind === 'return' ? `${event.id}:return` : event.id;
}

function createStayEntry(stay: PlanEvent, day: PlanDay, dayOffset: number): CarriedEntry {
  if (dayOffset < getNightCount(stay)) {
    return { kind: 'stay', event: stay, time: null, nightNumber: dayOffset + 1 };
  }
  const checkOutTime = stay.booking?.checkOutTime;
  const checkOut = checkOutTime
    ? convertToWallClock(Date.parse(checkOutTime), stay.startZone)
    : null;
  return {
    kind: 'check_out',
    event: stay,
    time: checkOut?.date === day.date ? checkOut.time : null,
  };
}

function listCarriedEntriesByDayIndex({ days }: TripPlan): CarriedEntry[][] {
  const entriesByDayIndex = days.map((): CarriedEntry[] => []);
  for (const { index, events } of days) {
    for (const event of events) {
      const returnEvent = findReturnEvent(event);
      if (returnEvent) {
        const returnIndex = index + countDaysBetween(event.date, returnEvent.date);
        entriesByDayIndex[returnIndex]?.push({
          kind: 'return',
          event: returnEvent,
          time: returnEvent.startTime,
        });
      } else if (event.type === 'lodging') {
        for (const day of days.slice(index + 1, index + 1 + getNightCount(event))) {
          entriesByDayIndex[day.index].push(createStayEntry(event, day, day.index - index));
        }
      } else if (isJourney(event) && isTimedEvent(event)) {
        const { dayOffset, time } = getEventEnd(event);
        for (let dayIndex = index + 1; dayIndex < index + dayOffset; dayIndex++) {
          entriesByDayIndex[dayIndex]?.push({ kind: 'on_board', event, time: null });
        }
        if (dayOffset !== 0) {
          entriesByDayIndex[index + dayOffset]?.push({ kind: 'arrival', event, time });
        }
      }
    }
  }
  return entriesByDayIndex;
}

function adjustReturn(entry: CarriedEntry, day: PlanDay, travelMode: TravelMode): CarriedEntry {
  if (entry.kind !== 'return') {
    return entry;
  }
  const event = planReturn(entry.event, day, travelMode);
  return { kind: 'return', event, time: event.startTime };
}

/** A check-out opens the day, the night closes it, and an arrival or a return goes by its instant. */
function orderEntries(day: PlanDay, carriedEntries: CarriedEntry[]): UnlinkedEntry[] {
  const entries = listEventsInDisplayOrder(day).map((event): UnlinkedEntry => ({
    kind: 'event',
    event,
    time: event.startTime,
  }));
  for (const timedEntry of carriedEntries.filter(
    (entry) => entry.kind === 'arrival' || entry.kind === 'return',
  )) {
    const previousIndex = entries
      .map(
        ({ event }) => isBlockingEvent(event) && event.startInstant < timedEntry.event.endInstant,
      )
      .lastIndexOf(true);
    entries.splice(previousIndex + 1, 0, timedEntry);
  }
  return [
    ...carriedEntries.filter((entry) => entry.kind === 'check_out'),
    ...entries,
    ...carriedEntries.filter(({ kind }) => kind === 'stay' || kind === 'on_board'),
  ];
}

/** Gives the check-out that opens `entries` the time and the index from `planCheckOut`. */
function adjustCheckOut(
  entries: UnlinkedEntry[],
  day: PlanDay,
  travelMode: TravelMode,
): UnlinkedEntry[] {
  const [checkOut, ...otherEntries] = entries;
  if (checkOut?.kind !== 'check_out' || checkOut.time === null) {
    return entries;
  }
  const { previousEvent, time } = planCheckOut(checkOut.event, day, checkOut.time, travelMode);
  const previousIndex = otherEntries.findIndex(({ event }) => event === previousEvent);
  otherEntries.splice(previousIndex + 1, 0, { ...checkOut, time });
  return otherEntries;
}

function linkEntries(entries: UnlinkedEntry[], travelMode: TravelMode): TimelineEntry[] {
  let origin =
    entries.find(({ kind }) => kind === 'check_out' || kind === 'stay')?.event.place ?? null;
  return entries.map((entry) => {
    const isUnderWay = entry.kind === 'arrival' || entry.kind === 'on_board';
    const travel = isUnderWay ? null : findLeg(origin, entry.event, travelMode);
    origin = changesLocation(entry.event) ? getFinalPlace(entry.event) : origin;
    return { ...entry, travel };
  });
}

function createTimeline(
  day: PlanDay,
  carriedEntries: CarriedEntry[],
  travelMode: TravelMode,
): DayTimeline {
  const plannedEntries = carriedEntries.map((entry) => adjustReturn(entry, day, travelMode));
  const orderedEntries = adjustCheckOut(orderEntries(day, plannedEntries), day, travelMode);
  const entries = linkEntries(orderedEntries, travelMode);
  const drivingMinutes = entries.reduce(
    (minutes, { travel }) => minutes + (travel?.mode === 'drive' ? travel.minutes : 0),
    0,
  );
  return { day, entries, plannedMinutes: computePlannedMinutes(day), drivingMinutes };
}

const timelineCache = new WeakMap<
  PlanDay,
  { carriedEntries: CarriedEntry[]; travelMode: TravelMode; timeline: DayTimeline }
>();

function getTimeline(
  day: PlanDay,
  carriedEntries: CarriedEntry[],
  travelMode: TravelMode,
): DayTimeline {
  const cached = timelineCache.get(day);
  if (
    cached?.travelMode === travelMode &&
    cached.carriedEntries.length === carriedEntries.length &&
    cached.carriedEntries.every(({ event }, index) => event === carriedEntries[index].event)
  ) {
    return cached.timeline;
  }
  const timeline = createTimeline(day, carriedEntries, travelMode);
  timelineCache.set(day, { carriedEntries, travelMode, timeline });
  return timeline;
}

const getCarriedEntries = memoizeByIdentity(listCarriedEntriesByDayIndex);

/**
 * A timeline keeps its identity while its day and the events carried into it keep theirs, so a
 * memoised component re-renders only the days that an edit touches.
 */
export function getDayTimeline(plan: TripPlan, dayIndex: number): DayTimeline {
  return getTimeline(plan.days[dayIndex], getCarriedEntries(plan)[dayIndex], plan.travelMode);
}

export function buildDayTimelines(plan: TripPlan): DayTimeline[] {
  return plan.days.map(({ index }) => getDayTimeline(plan, index));
}
