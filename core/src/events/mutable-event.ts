import { pickWritableValues } from '../change-sets/index.ts';
import { getNightCount, isRental, type PlanEvent } from '../plan/index.ts';
import type { Fields } from '../schemas/index.ts';
import {
  convertToWallClock,
  countDaysBetween,
  type Instant,
  type LocalDate,
} from '../time/index.ts';
import { isJourney } from '../travel/index.ts';
import type { BookingInput, EventChanges } from './event-input.ts';

const EVENING_START_TIME = '18:00';

/** An event as the edits of a batch have left it so far. */
export interface MutableEvent extends Fields<'event'> {
  id: string;
  date: LocalDate;
  startInstant: Instant | null;
  endPlaceTimezone: string | null;
  booking: BookingInput | null;
}

export function createMutableEvent(event: PlanEvent): MutableEvent {
  return { ...event, endPlaceTimezone: event.endPlace?.timezone ?? null };
}

/** Returns the zone in which `event` ends; null is the trip's. */
export function getEndTimezone(event: MutableEvent): string | null {
  return isRental(event)
    ? event.startTimezone
    : (event.endTimezone ?? event.endPlaceTimezone ?? event.startTimezone);
}

/** Without a time, a place or a booking, an event's zone was never shown to the user. */
export function hasProvisionalZone(
  event: Pick<MutableEvent, 'startTime' | 'placeId' | 'endPlaceId' | 'booking'>,
): boolean {
  return !event.startTime && !event.placeId && !event.endPlaceId && !event.booking;
}

/** Leaves out the stays of a day with a journey, whose check-in time can precede the arrival. */
export function listZoneSources(dayEvents: MutableEvent[]): MutableEvent[] {
  const events = dayEvents.filter((event) => !hasProvisionalZone(event));
  return events.some(isJourney) ? events.filter(({ type }) => type !== 'lodging') : events;
}

/** A new event goes last, but an untimed check-in stays after the day's journeys and sights. */
export function getDefaultIndex(siblings: readonly MutableEvent[], event: MutableEvent): number {
  const stayIndex = siblings.findIndex(({ type, startTime }) => type === 'lodging' && !startTime);
  if (stayIndex === -1 || event.type === 'lodging') {
    return siblings.length;
  }
  const precedesStay =
    event.startTime === null
      ? stayIndex === siblings.length - 1
      : isJourney(event) || event.startTime < EVENING_START_TIME;
  return precedesStay ? stayIndex : siblings.length;
}

/**
 * Returns the index among `siblings` that puts `event` in time order and is nearest to
 * `preferredIndex`. An untimed event can stand anywhere.
 */
export function findInsertionIndex(
  siblings: readonly MutableEvent[],
  { startInstant }: MutableEvent,
  preferredIndex: number,
): number {
  if (startInstant === null) {
    return preferredIndex;
  }
  const offsets = siblings.map((sibling) =>
    Math.sign((sibling.startInstant ?? startInstant) - startInstant),
  );
  const lowestIndex = offsets.lastIndexOf(-1) + 1;
  const highestIndex = offsets.includes(1) ? offsets.indexOf(1) : siblings.length;
  return Math.min(Math.max(preferredIndex, lowestIndex), highestIndex);
}

/** Only a stay has nights. A new check-out time sets them, unless `changes` also gives them. */
export function resolveNightCount(
  event: MutableEvent,
  changes: EventChanges,
  timezone: string,
): number | null {
  if (event.type !== 'lodging') {
    return null;
  }
  const checkOutTime = changes.booking?.checkOutTime;
  if (changes.nightCount || !checkOutTime || checkOutTime === event.booking?.checkOutTime) {
    return event.nightCount;
  }
  const checkOutDate = convertToWallClock(Date.parse(checkOutTime), timezone).date;
  const nightCount = Math.max(countDaysBetween(event.date, checkOutDate), 1);
  return nightCount === getNightCount(event) ? event.nightCount : nightCount;
}

/** A new booking is for the event's date. An existing one keeps its date when the event moves. */
export function resolveBooking(
  event: MutableEvent,
  changes: EventChanges,
  previousDate: LocalDate,
): BookingInput | null {
  if (changes.booking === null || (!changes.booking && !event.booking)) {
    return null;
  }
  const booking: BookingInput = {
    ...event.booking,
    ...pickWritableValues('booking', changes.booking ?? {}),
  };
  if (!event.booking) {
    booking.bookedDate ??= event.date;
  } else if (event.date !== previousDate) {
    booking.bookedDate ??= previousDate;
  }
  return booking;
}
