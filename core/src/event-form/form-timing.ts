import { MAX_TRIP_DAYS } from '../limits.ts';
import { getTripPlan, type PlanDay } from '../plan/index.ts';
import {
  addDaysToDate,
  convertToInstant,
  convertToWallClock,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  type Instant,
  type LocalTime,
  type WallClock,
} from '../time/index.ts';
import { isJourney } from '../travel/index.ts';
import { parseDuration } from './parse-duration.ts';
import {
  findInheritedTimezone,
  getNearestDay,
  type EventFormContext,
  type EventFormValues,
} from './form-values.ts';

/** When the event of a form takes place. */
export interface EventTiming {
  day: PlanDay;
  /** The zone to store. Null follows the trip's, also when that is corrected later. */
  startTimezone: string | null;
  startZone: string;
  endZone: string;
  /** The whole length, which for a journey can exceed a day. 0 while it is unreadable. */
  durationMin: number;
  /** In `endZone`. Null without a start time or a valid duration. */
  end: WallClock | null;
}

/**
 * Without an arrival date, a journey arrives when the clock in `endZone` next shows `arrivalTime`,
 * which is right for any of up to a day, overnight or across the date line.
 */
function findNextArrival(departure: Instant, arrivalTime: LocalTime, endZone: string): Instant {
  const { date } = convertToWallClock(departure, endZone);
  const sameDateArrival = convertToInstant(date, arrivalTime, endZone);
  return sameDateArrival > departure
    ? sameDateArrival
    : convertToInstant(addDaysToDate(date, 1), arrivalTime, endZone);
}

function readDurationMinutes(durationText: string): number {
  const result = parseDuration(durationText);
  return result.status === 'ok' ? result.minutes : 0;
}

export function getMaxMinutes(values: EventFormValues): number {
  return (isJourney(values) ? MAX_TRIP_DAYS : 1) * MINUTES_PER_DAY;
}

export function computeEventTiming(
  context: EventFormContext,
  values: EventFormValues,
): EventTiming {
  const { type, startTime, arrivalTime, arrivalDayOffset, place, endPlace } = values;
  const day = getNearestDay(context.state, values.dayId);
  const startTimezone =
    values.startTimezone ??
    place?.timezone ??
    findInheritedTimezone(context, { dayId: day.id, startTime, type });
  const startZone = startTimezone ?? getTripPlan(context.state).timezone;
  const endZone = isJourney(values)
    ? (values.endTimezone ?? endPlace?.timezone ?? startZone)
    : startZone;
  const start = startTime === null ? null : convertToInstant(day.date, startTime, startZone);
  let durationMin = readDurationMinutes(values.durationText);
  if (isJourney(values) && start !== null && arrivalTime !== null) {
    const arrival =
      arrivalDayOffset === null
        ? findNextArrival(start, arrivalTime, endZone)
        : convertToInstant(addDaysToDate(day.date, arrivalDayOffset), arrivalTime, endZone);
    durationMin = (arrival - start) / MS_PER_MINUTE;
  }
  const hasEnd = start !== null && durationMin > 0 && durationMin <= getMaxMinutes(values);
  const end = hasEnd ? convertToWallClock(start + durationMin * MS_PER_MINUTE, endZone) : null;
  return { day, startTimezone, startZone, endZone, durationMin, end };
}
