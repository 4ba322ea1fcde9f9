import {
  countDaysBetween,
  getEventEnd,
  getFinalPlace,
  isJourney,
  isRental,
  isTimedEvent,
  type Instant,
  type Leg,
  type LegMode,
  type LocalDate,
  type NextStop,
  type Place,
  type TimelineEntry,
  type WallClock,
} from '@daybyday/core';
import { joinDetails, type Formatters } from '../../format';
import { describeStart } from '../../format/describe-start';

/** The content of a `StopCard`. */
export interface StopDescription {
  entry: TimelineEntry;
  /** Above the title: "Next · leave by 14:48". */
  label: string;
  /** Below the title: "Check in from 15:00 · 12 min walk". */
  timing: string;
  /** Where Directions leads. */
  destination: Place | null;
}

const TRAVEL_NOUNS: Record<LegMode, string> = {
  walk: 'walk',
  transit: 'by public transport',
  drive: 'drive',
};

function describeTravel(travel: Leg | null, { formatDuration }: Formatters): string {
  return travel
    ? `${formatDuration(travel.minutes)} ${TRAVEL_NOUNS[travel.mode]} from ${travel.origin.name}`
    : '';
}

function describeTime({ kind, event, time }: TimelineEntry, { formatTime }: Formatters): string {
  if (time === null) {
    return '';
  }
  return kind === 'check_out'
    ? `Check out by ${formatTime(time)}`
    : describeStart(event, formatTime(time));
}

/** Names the weekday if it is not that of `referenceDate`. */
function describeClock(clock: WallClock, referenceDate: LocalDate, formatters: Formatters): string {
  const time = formatters.formatTime(clock.time);
  return clock.date === referenceDate ? time : `${time} on ${formatters.formatWeekday(clock.date)}`;
}

export function describeCurrentStop(
  entry: TimelineEntry,
  today: LocalDate,
  formatters: Formatters,
): StopDescription {
  const { event } = entry;
  if (event.type === 'lodging' || isRental(event) || !isTimedEvent(event)) {
    return {
      entry,
      label: 'Now',
      timing: describeTime(entry, formatters),
      destination: event.place,
    };
  }
  const start = describeClock({ date: event.date, time: event.startTime }, today, formatters);
  const end = describeClock(getEventEnd(event), today, formatters);
  return {
    entry,
    label: joinDetails('Now', event.durationMin > 0 && `until ${end}`),
    timing: `${isJourney(event) ? 'Departure at' : 'From'} ${start}`,
    destination: event.type === 'flight' ? null : getFinalPlace(event),
  };
}

function describeDay(date: LocalDate, today: LocalDate, formatters: Formatters): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset <= 0) {
    return 'Next';
  }
  return dayOffset === 1 ? 'Tomorrow' : formatters.formatDayAndDate(date);
}

function describeLeaveBy(
  { leaveBy, date }: NextStop,
  now: Instant,
  formatters: Formatters,
): string {
  if (!leaveBy) {
    return '';
  }
  if (leaveBy.instant <= now) {
    return 'leave now';
  }
  return `leave by ${describeClock(leaveBy, date, formatters)}`;
}

export function describeNextStop(
  stop: NextStop,
  { today, now }: { today: LocalDate; now: Instant },
  formatters: Formatters,
): StopDescription {
  const { entry, date, travel } = stop;
  return {
    entry,
    label: joinDetails(
      describeDay(date, today, formatters),
      describeLeaveBy(stop, now, formatters),
    ),
    timing: joinDetails(
      describeTime(entry, formatters),
      stop.checkInBy && `check in by ${describeClock(stop.checkInBy, date, formatters)}`,
      describeTravel(travel, formatters),
    ),
    destination: entry.event.place,
  };
}

export function describeNightStop(entry: TimelineEntry, formatters: Formatters): StopDescription {
  return {
    entry,
    label: 'Tonight',
    timing: describeTravel(entry.travel, formatters),
    destination: entry.event.place,
  };
}
