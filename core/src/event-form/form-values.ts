import type { TripState } from '../change-sets/index.ts';
import { getNightCount, getTripPlan, type PlanDay, type PlanEvent } from '../plan/index.ts';
import type { EventType } from '../schemas/index.ts';
import {
  convertToWallClock,
  type LocalDate,
  type LocalTime,
  type WallClock,
} from '../time/index.ts';
import { formatDuration } from '../format-text.ts';
import { isJourney } from '../travel/index.ts';
import { EventBatch } from '../events/event-batch.ts';
import { hasProvisionalZone } from '../events/mutable-event.ts';
import type { EventPosition } from '../events/event-input.ts';
import type { PlaceInput } from '../places/place-input.ts';

export interface BookingFormValues {
  /** The other booking values are ignored while this is false. */
  isBooked: boolean;
  provider: string;
  confirmationCode: string;
  seat: string;
  /** Not for a stay, whose check-in time is its start. */
  checkInTime: LocalTime | null;
  /** The last date of a booking that is not a stay, such as a hire car. */
  returnDate: LocalDate | null;
  /** On a stay's check-out date, or on `returnDate`. */
  checkOutTime: LocalTime | null;
}

/** An event as the user enters it: times on the wall clock, and the duration as text. */
export interface EventFormValues extends BookingFormValues {
  type: EventType;
  title: string;
  dayId: string;
  startTime: LocalTime | null;
  durationText: string;
  /** A journey's arrival as printed on the ticket. While null, `durationText` sets the arrival. */
  arrivalTime: LocalTime | null;
  place: PlaceInput | null;
  endPlace: PlaceInput | null;
  /** Null follows the place, else the previous event. */
  startTimezone: string | null;
  /** Null follows the end place, else the start. */
  endTimezone: string | null;
  nightCount: number;
  note: string;
  reminderOffsetMin: number | null;
}

export interface EventFormContext {
  state: TripState;
  /** The id of the edited event, or the one that the new event will get. */
  eventId: string;
}

export const EMPTY_BOOKING_VALUES: BookingFormValues = {
  isBooked: false,
  provider: '',
  confirmationCode: '',
  seat: '',
  checkInTime: null,
  returnDate: null,
  checkOutTime: null,
};

export function formatDurationText(minutes: number): string {
  return minutes === 0 ? '' : formatDuration(minutes);
}

/** Returns the day `dayId` or, if a date change has removed it, the nearest remaining day. */
export function getNearestDay(state: TripState, dayId: string): PlanDay {
  const { days, endDate } = getTripPlan(state);
  const date = state.day.get(dayId)?.date ?? endDate;
  return days.find((day) => day.date >= date) ?? days[days.length - 1];
}

/** Like `EventBatch.findInheritedTimezone`, but the edited event itself is left out. */
export function findInheritedTimezone(
  { state, eventId }: EventFormContext,
  position: EventPosition,
): string | null {
  const batch = new EventBatch(state);
  if (batch.hasEvent(eventId)) {
    batch.deleteEvent(eventId);
  }
  return batch.findInheritedTimezone(position);
}

/** A check-in time after the start time belongs to the day before the event. */
export function isCheckInOnDayBefore({ type, startTime, checkInTime }: EventFormValues): boolean {
  return (
    type !== 'lodging' && startTime !== null && checkInTime !== null && checkInTime > startTime
  );
}

export function createEmptyFormValues(dayId: string): EventFormValues {
  return {
    ...EMPTY_BOOKING_VALUES,
    type: 'activity',
    title: '',
    dayId,
    startTime: null,
    durationText: '',
    arrivalTime: null,
    place: null,
    endPlace: null,
    startTimezone: null,
    endTimezone: null,
    nightCount: 1,
    note: '',
    reminderOffsetMin: null,
  };
}

function convertBookingToValues({ type, booking, startZone }: PlanEvent): BookingFormValues {
  if (!booking) {
    return EMPTY_BOOKING_VALUES;
  }
  const readTimestamp = (timestamp: string | null): WallClock | null =>
    timestamp === null ? null : convertToWallClock(Date.parse(timestamp), startZone);
  const checkOut = readTimestamp(booking.checkOutTime);
  const isStay = type === 'lodging';
  return {
    isBooked: true,
    provider: booking.provider,
    confirmationCode: booking.confirmationCode,
    seat: booking.seat ?? '',
    checkInTime: isStay ? null : (readTimestamp(booking.checkInTime)?.time ?? null),
    returnDate: isStay ? null : (checkOut?.date ?? null),
    checkOutTime: checkOut?.time ?? null,
  };
}

/** An event that only inherited its zone inherits again when it gets another day or time. */
function isZoneInherited(state: TripState, event: PlanEvent): boolean {
  const inheritedZone =
    findInheritedTimezone({ state, eventId: event.id }, event) ?? getTripPlan(state).timezone;
  return (
    hasProvisionalZone(event) ||
    (!event.place && !isJourney(event) && event.startZone === inheritedZone)
  );
}

export function convertEventToFormValues(state: TripState, event: PlanEvent): EventFormValues {
  const { type, title, dayId, startTime, place, endPlace, endTimezone } = event;
  return {
    ...convertBookingToValues(event),
    type,
    title,
    dayId,
    startTime,
    durationText: formatDurationText(event.durationMin),
    arrivalTime: null,
    place,
    endPlace,
    startTimezone: isZoneInherited(state, event) ? null : event.startZone,
    endTimezone,
    nightCount: getNightCount(event),
    note: event.note,
    reminderOffsetMin: event.reminderOffsetMin,
  };
}
