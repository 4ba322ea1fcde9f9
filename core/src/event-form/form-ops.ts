import { findBooking, hasValues, pickValues } from '../change-sets/index.ts';
import { findPlanEvent, getTripPlan, type PlanEvent } from '../plan/index.ts';
import type { Op } from '../schemas/index.ts';
import { addDaysToDate, splitTotalMinutes } from '../time/index.ts';
import { isJourney } from '../travel/index.ts';
import { convertToTimestamp } from '../events/booking-ops.ts';
import type { BookingInput, EventChanges, NewEvent } from '../events/event-input.ts';
import { buildAddEventOps, buildUpdateEventOps } from '../events/event-ops.ts';
import { pickChanges } from '../change-sets/pick-changes.ts';
import { computeEventTiming, type EventTiming } from './form-timing.ts';
import { parsePrice } from './parse-price.ts';
import {
  convertEventToFormValues,
  EMPTY_BOOKING_VALUES,
  isCheckInOnDayBefore,
  type EventFormContext,
  type EventFormValues,
} from './form-values.ts';

/** A booking's times are counted from `bookedDate`, so they stay when its event moves. */
function convertValuesToBooking(
  context: EventFormContext,
  values: EventFormValues,
  { day, startZone, endZone }: EventTiming,
): BookingInput {
  const bookedDate = findBooking(context.state, context.eventId)?.bookedDate ?? day.date;
  const priceResult = parsePrice(context, values);
  const checkOutZone = values.isRental ? endZone : startZone;
  const { startTime, checkOutTime } = values;
  const isStay = values.type === 'lodging';
  const checkInTime = isStay ? startTime : values.checkInTime;
  const checkInDate = isCheckInOnDayBefore(values) ? addDaysToDate(bookedDate, -1) : bookedDate;
  const checkOutDate = isStay ? addDaysToDate(bookedDate, values.nightCount) : values.returnDate;
  return {
    provider: values.provider.trim(),
    confirmationCode: values.confirmationCode.trim(),
    seat: values.seat.trim() || null,
    serviceNumber: values.serviceNumber.trim() || null,
    terminal: values.terminal.trim() || null,
    coach: values.coach.trim() || null,
    phone: values.phone.trim() || null,
    ...(priceResult.status === 'ok' && priceResult.price),
    freeCancellationDate: values.freeCancellationDate,
    checkInTime: checkInTime && convertToTimestamp(checkInDate, checkInTime, startZone),
    checkOutTime:
      checkOutDate && checkOutTime && convertToTimestamp(checkOutDate, checkOutTime, checkOutZone),
  };
}

/** Leaves out the values that do not apply to the event's type. */
function convertValuesToEvent(context: EventFormContext, values: EventFormValues): NewEvent {
  const { type, startTime, place, reminderOffsetMin } = values;
  const timing = computeEventTiming(context, values);
  const { day, startTimezone, durationMin } = timing;
  return {
    type,
    title: values.title.trim(),
    dayId: day.id,
    startTime,
    ...splitTotalMinutes(type === 'lodging' || values.isRental ? 0 : durationMin),
    place,
    endPlace: isJourney(values) ? values.endPlace : null,
    startTimezone,
    endTimezone: isJourney(values) ? values.endTimezone : null,
    nightCount: type === 'lodging' ? values.nightCount : null,
    note: values.note.trim(),
    reminderOffsetMin,
    booking: values.isBooked ? convertValuesToBooking(context, values, timing) : null,
  };
}

function listEventChanges(before: NewEvent, after: NewEvent): EventChanges {
  const changes = pickChanges(after, before);
  if (before.booking && changes.booking) {
    changes.booking = pickChanges(changes.booking, before.booking);
  }
  // An untimed event's stored zone can differ from the one that the form shows.
  if (before.startTime === null && (after.startTime !== null || changes.booking)) {
    changes.startTimezone = after.startTimezone;
  }
  // Unless they are given, `EventBatch` derives these from a new place or check-out time.
  return {
    ...changes,
    ...(changes.place?.timezone && { startTimezone: after.startTimezone }),
    ...(changes.endPlace && { endTimezone: after.endTimezone }),
    ...(changes.booking?.checkOutTime && { nightCount: after.nightCount }),
  };
}

function buildEditOps(
  context: EventFormContext,
  event: PlanEvent,
  editedValues: Partial<EventFormValues>,
): Op[] {
  const storedValues = convertEventToFormValues(context, event);
  const changes = listEventChanges(
    convertValuesToEvent(context, storedValues),
    convertValuesToEvent(context, { ...storedValues, ...editedValues }),
  );
  return buildUpdateEventOps(context.state, event.id, changes);
}

/**
 * Writes the values that differ from `initialValues`, so a companion's edit to another field
 * survives. If the event is new, or was deleted since the form opened, it is added with all values.
 */
export function buildEventFormOps(
  context: EventFormContext,
  initialValues: EventFormValues,
  values: EventFormValues,
): Op[] {
  const { state, eventId } = context;
  const event = findPlanEvent(getTripPlan(state), eventId);
  if (!event) {
    const newEvent = convertValuesToEvent(context, values);
    const booking = newEvent.booking && { ...findBooking(state, eventId), ...newEvent.booking };
    return buildAddEventOps(state, { ...newEvent, id: eventId, booking });
  }
  const editedValues = pickChanges(values, initialValues);
  const bookingValues = pickValues(values, Object.keys(EMPTY_BOOKING_VALUES));
  // An edit to a booking that a companion has removed adds the booking again.
  const isBookingAdded = !event.booking && !hasValues(initialValues, bookingValues);
  return buildEditOps(context, event, { ...(isBookingAdded && bookingValues), ...editedValues });
}
