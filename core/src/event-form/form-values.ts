import { formatAmountInput, type DecimalSeparator } from '../budget/index.ts';
import type { TripState } from '../change-sets/index.ts';
import {
  findReturnEvent,
  getNightCount,
  getTripPlan,
  isRental,
  type PlanDay,
  type PlanEvent,
} from '../plan/index.ts';
import type { EventType } from '../schemas/index.ts';
import {
  convertToWallClock,
  getTotalMinutes,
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
  serviceNumber: string;
  terminal: string;
  coach: string;
  phone: string;
  priceText: string;
  /** Null follows the trip. */
  priceCurrency: string | null;
  freeCancellationDate: LocalDate | null;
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
  /** Makes transport a hire car, which is returned at `endPlace`. */
  isRental: boolean;
  title: string;
  dayId: string;
  startTime: LocalTime | null;
  durationText: string;
  /** A journey's arrival as printed on the ticket. While null, `durationText` sets the arrival. */
  arrivalTime: LocalTime | null;
  /** Days from the departure date to the arrival date. Null takes the first possible arrival. */
  arrivalDayOffset: number | null;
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
  decimalSeparator: DecimalSeparator;
}

export const EMPTY_BOOKING_VALUES: BookingFormValues = {
  isBooked: false,
  provider: '',
  confirmationCode: '',
  seat: '',
  serviceNumber: '',
  terminal: '',
  coach: '',
  phone: '',
  priceText: '',
  priceCurrency: null,
  freeCancellationDate: null,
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
    isRental: false,
    title: '',
    dayId,
    startTime: null,
    durationText: '',
    arrivalTime: null,
    arrivalDayOffset: null,
    place: null,
    endPlace: null,
    startTimezone: null,
    endTimezone: null,
    nightCount: 1,
    note: '',
    reminderOffsetMin: null,
  };
}

function convertBookingToValues(context: EventFormContext, event: PlanEvent): BookingFormValues {
  const { type, booking, startZone } = event;
  if (!booking) {
    return EMPTY_BOOKING_VALUES;
  }
  const readTimestamp = (timestamp: string | null, timezone = startZone): WallClock | null =>
    timestamp === null ? null : convertToWallClock(Date.parse(timestamp), timezone);
  const { priceMinor, priceCurrency } = booking;
  const checkOut = readTimestamp(booking.checkOutTime, findReturnEvent(event)?.startZone);
  const isStay = type === 'lodging';
  return {
    isBooked: true,
    provider: booking.provider,
    confirmationCode: booking.confirmationCode,
    seat: booking.seat ?? '',
    serviceNumber: booking.serviceNumber ?? '',
    terminal: booking.terminal ?? '',
    coach: booking.coach ?? '',
    phone: booking.phone ?? '',
    priceText:
      priceMinor && priceCurrency
        ? formatAmountInput(priceMinor, priceCurrency, context.decimalSeparator)
        : '',
    priceCurrency,
    freeCancellationDate: booking.freeCancellationDate,
    checkInTime: isStay ? null : (readTimestamp(booking.checkInTime)?.time ?? null),
    returnDate: isStay ? null : (checkOut?.date ?? null),
    checkOutTime: checkOut?.time ?? null,
  };
}

/** An event that only inherited its zone inherits again when it gets another day or time. */
function isZoneInherited(context: EventFormContext, event: PlanEvent): boolean {
  const inheritedZone =
    findInheritedTimezone(context, event) ?? getTripPlan(context.state).timezone;
  return (
    hasProvisionalZone(event) ||
    (!event.place && !isJourney(event) && event.startZone === inheritedZone)
  );
}

export function convertEventToFormValues(
  context: EventFormContext,
  event: PlanEvent,
): EventFormValues {
  const { type, title, dayId, startTime, place, endPlace, endTimezone } = event;
  return {
    ...convertBookingToValues(context, event),
    type,
    isRental: isRental(event),
    title,
    dayId,
    startTime,
    durationText: formatDurationText(getTotalMinutes(event)),
    arrivalTime: null,
    arrivalDayOffset: null,
    place,
    endPlace: isRental(event) ? event.returnPlace : endPlace,
    startTimezone: isZoneInherited(context, event) ? null : event.startZone,
    endTimezone,
    nightCount: getNightCount(event),
    note: event.note,
    reminderOffsetMin: event.reminderOffsetMin,
  };
}
