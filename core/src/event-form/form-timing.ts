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
  /** 0 while the duration is unreadable. */
  durationMin: number;
  /** In `endZone`. Null without a start time or a valid duration. */
  end: WallClock | null;
}

/**
 * An event lasts at most a day, so a journey arrives when the clock in `endZone` next shows
 * `arrivalTime`. That needs no arrival date, overnight or across the date line.
 */
function countMinutesToArrival(
  departure: Instant,
  arrivalTime: LocalTime,
  endZone: string,
): number {
  const { date } = convertToWallClock(departure, endZone);
  const sameDateArrival = convertToInstant(date, arrivalTime, endZone);
  const arrival =
    sameDateArrival > departure
      ? sameDateArrival
      : convertToInstant(addDaysToDate(date, 1), arrivalTime, endZone);
  return (arrival - departure) / MS_PER_MINUTE;
}

function readDurationMinutes(durationText: string): number {
  const result = parseDuration(durationText);
  return result.status === 'ok' ? result.minutes : 0;
}

export function computeEventTiming(
  context: EventFormContext,
  values: EventFormValues,
): EventTiming {
  const { type, startTime, arrivalTime, place, endPlace } = values;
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
  const durationMin =
    isJourney(values) && start !== null && arrivalTime !== null
      ? countMinutesToArrival(start, arrivalTime, endZone)
      : readDurationMinutes(values.durationText);
  const hasEnd = start !== null && durationMin > 0 && durationMin <= MINUTES_PER_DAY;
  const end = hasEnd ? convertToWallClock(start + durationMin * MS_PER_MINUTE, endZone) : null;
  return { day, startTimezone, startZone, endZone, durationMin, end };
}
