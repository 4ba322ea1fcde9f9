import {
  buildCreateOp,
  buildDeleteOp,
  buildUpdateOps,
  type TripState,
} from '../change-sets/index.ts';
import { createId } from '../create-id.ts';
import { bookingFieldsSchema, type Booking, type Op } from '../schemas/index.ts';
import type { EventDraft } from './event-draft.ts';

export function isLiveEvent(state: TripState, eventId: string): boolean {
  return state.event.get(eventId)?.isDeleted === false;
}

function buildBookingOps(state: TripState, draft: EventDraft, storedBooking?: Booking): Op[] {
  if (!draft.booking) {
    return storedBooking ? [buildDeleteOp(state, 'booking', storedBooking.id)] : [];
  }
  const fields = bookingFieldsSchema.parse({ ...draft.booking, eventId: draft.id });
  if (storedBooking) {
    return buildUpdateOps(state, 'booking', storedBooking.id, fields);
  }
  // A booking created with its event shares its id, so adding that event twice makes one booking.
  const bookingId = isLiveEvent(state, draft.id) ? createId() : draft.id;
  return [buildCreateOp(state, 'booking', bookingId, fields)];
}

/** Returns the ops that turn the stored event and its `storedBooking` into `draft`. */
export function buildDraftOps(state: TripState, draft: EventDraft, storedBooking?: Booking): Op[] {
  const eventOps = isLiveEvent(state, draft.id)
    ? buildUpdateOps(state, 'event', draft.id, draft)
    : [buildCreateOp(state, 'event', draft.id, draft)];
  return [...eventOps, ...buildBookingOps(state, draft, storedBooking)];
}
