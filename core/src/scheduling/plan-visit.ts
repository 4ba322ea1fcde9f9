import { isBlockingEvent, type PlanDay, type TripPlan } from '../plan/index.ts';
import { scheduleDay, type UnscheduledReason } from './schedule-day.ts';
import { MEAL_WINDOWS, type StartLimits } from './stop.ts';
import type { PlaceCategory } from '../schemas/index.ts';
import {
  convertToInstant,
  convertToWallClock,
  MS_PER_MINUTE,
  type Instant,
} from '../time/index.ts';
import type { NewEvent } from '../events/event-input.ts';
import { suggestEventTitle } from '../events/suggest-title.ts';
import type { PlaceInput } from '../places/place-input.ts';
import { getPlaceCategory, getVisitDefaults } from '../places/visit-defaults.ts';

export interface PlannedVisit {
  event: NewEvent;
  /** Why `event` is untimed. Null if it has a start time, or is a stay. */
  unscheduledReason: UnscheduledReason | null;
}

type StartRange = Required<StartLimits>;

const MAX_WAIT_MS = 15 * MS_PER_MINUTE;
const DAYTIME_RANGE: StartRange = { earliestStart: '09:00', latestStart: '18:00' };
const EVENING_RANGE: StartRange = { earliestStart: '19:00', latestStart: '22:00' };

/** In order of preference. */
const CATEGORY_START_RANGES: Partial<Record<PlaceCategory, StartRange[]>> = {
  restaurant: [MEAL_WINDOWS.lunch, MEAL_WINDOWS.dinner],
  bar: [EVENING_RANGE],
  entertainment: [EVENING_RANGE, DAYTIME_RANGE],
};

/** Tried before the ranges of the category. */
const TAG_START_RANGES = new Map<string, StartRange>([
  ['morning', { earliestStart: '09:00', latestStart: '11:00' }],
  ['sunset', { earliestStart: '17:00', latestStart: '19:00' }],
  ['evening', EVENING_RANGE],
]);

function hasMealInRange(day: PlanDay, { earliestStart, latestStart }: StartRange): boolean {
  return day.events.some(
    ({ type, startTime }) =>
      type === 'meal' &&
      startTime !== null &&
      earliestStart <= startTime &&
      startTime <= latestStart,
  );
}

/** Leaves out the meals that the day already has, and the part of today that has passed. */
function listStartRanges(
  plan: TripPlan,
  day: PlanDay,
  place: PlaceInput,
  now: Instant,
): StartRange[] {
  const category = getPlaceCategory(place);
  const { date, time } = convertToWallClock(now, place.timezone ?? plan.timezone);
  const tags = category === 'restaurant' ? [] : (place.tags ?? []);
  return tags
    .flatMap((tag) => TAG_START_RANGES.get(tag) ?? [])
    .concat(CATEGORY_START_RANGES[category] ?? [DAYTIME_RANGE])
    .filter((range) => category !== 'restaurant' || !hasMealInRange(day, range))
    .map((range) =>
      date === day.date && time > range.earliestStart ? { ...range, earliestStart: time } : range,
    )
    .filter(({ earliestStart, latestStart }) => earliestStart <= latestStart);
}

/** A quick test that ignores travel and opening hours: if it holds, `planVisit` finds no slot. */
export function isDayOccupied(
  plan: TripPlan,
  day: PlanDay,
  place: PlaceInput,
  now: Instant,
): boolean {
  const { timezone } = place;
  if (!timezone) {
    return false;
  }
  const durationMs = getVisitDefaults(place).durationMin * MS_PER_MINUTE;
  const events = day.events.filter(isBlockingEvent);
  return listStartRanges(plan, day, place, now).every(({ earliestStart, latestStart }) => {
    let start = convertToInstant(day.date, earliestStart, timezone);
    for (const { startInstant, endInstant } of events) {
      if (startInstant < start + durationMs) {
        start = Math.max(start, endInstant);
      }
    }
    return start > convertToInstant(day.date, latestStart, timezone);
  });
}

function planInFirstFreeRange(
  plan: TripPlan,
  day: PlanDay,
  place: PlaceInput,
  ranges: StartRange[],
  eventId = '',
): PlannedVisit {
  const { type, durationMin } = getVisitDefaults(place);
  const title = suggestEventTitle({ type, place });
  const event = { dayId: day.id, title, type, durationMin, place };
  if (type === 'lodging') {
    return { event, unscheduledReason: null };
  }
  let unscheduledReason: UnscheduledReason = 'no_free_time';
  for (const range of ranges) {
    const stop = { id: eventId, place, durationMin, ...range };
    const { scheduled, unscheduled } = scheduleDay(plan, day.index, [stop]);
    if (scheduled.length > 0) {
      const [{ startTime, timezone }] = scheduled;
      return { event: { ...event, startTime, startTimezone: timezone }, unscheduledReason: null };
    }
    unscheduledReason = unscheduled[0].reason;
  }
  return { event, unscheduledReason };
}

/**
 * Returns an event at `place` in a free slot of `day` that suits the place; nothing else moves. The
 * slot of the event `eventId` counts as free.
 */
export function planVisit(
  plan: TripPlan,
  day: PlanDay,
  place: PlaceInput,
  now: Instant,
  eventId = '',
): PlannedVisit {
  return planInFirstFreeRange(plan, day, place, listStartRanges(plan, day, place, now), eventId);
}

/** Returns an event that starts within 15 minutes of `arrival`, if that is free and suits `place`. */
export function planImmediateVisit(
  plan: TripPlan,
  day: PlanDay,
  place: PlaceInput,
  arrival: Instant,
): NewEvent | null {
  const { date, time } = convertToWallClock(arrival + MAX_WAIT_MS, place.timezone ?? plan.timezone);
  const ranges = listStartRanges(plan, day, place, arrival)
    .filter(({ earliestStart }) => date === day.date && earliestStart <= time)
    .map(({ earliestStart }) => ({ earliestStart, latestStart: time }));
  const { event } = planInFirstFreeRange(plan, day, place, ranges);
  return event.startTime ? event : null;
}
