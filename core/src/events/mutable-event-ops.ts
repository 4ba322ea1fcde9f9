import {
  buildCreateOp,
  buildDeleteOp,
  buildUpdateOps,
  type TripState,
} from '../change-sets/index.ts';
import { bookingFieldsSchema, type Booking, type Op } from '../schemas/index.ts';
import type { MutableEvent } from './mutable-event.ts';

export function isLiveEvent(state: TripState, eventId: string): boolean {
  return state.event.get(eventId)?.isDeleted === false;
}

function buildBookingOps(state: TripState, event: MutableEvent, storedBooking?: Booking): Op[] {
  if (!event.booking) {
    return storedBooking ? [buildDeleteOp(state, 'booking', storedBooking.id)] : [];
  }
  const fields = bookingFieldsSchema.parse({ ...event.booking, eventId: event.id });
  if (storedBooking) {
    return buildUpdateOps(state, 'booking', storedBooking.id, fields);
  }
  // A booking shares its event's id, so two that are added concurrently merge into one.
  return [buildCreateOp(state, 'booking', event.id, fields)];
}

/** Returns the ops that turn the stored record and its `storedBooking` into `event`. */
export function buildMutableEventOps(
  state: TripState,
  event: MutableEvent,
  storedBooking?: Booking,
): Op[] {
  const eventOps = isLiveEvent(state, event.id)
    ? buildUpdateOps(state, 'event', event.id, event)
    : [buildCreateOp(state, 'event', event.id, event)];
  return [...eventOps, ...buildBookingOps(state, event, storedBooking)];
}
