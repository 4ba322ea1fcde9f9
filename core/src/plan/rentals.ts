import { bookingFieldsSchema, type Booking, type EventType } from '../schemas/index.ts';

const DETAIL_FIELDS = bookingFieldsSchema.keyof().exclude(['eventId', 'checkOutTime']).options;

/** A hire car is stored as transport whose booking has an end. */
export function isRental(event: {
  type: EventType;
  booking?: { checkOutTime?: string | null } | null;
}): boolean {
  return event.type === 'transport' && Boolean(event.booking?.checkOutTime);
}

/** Returns null for the hire car of a duplicated trip, whose booking holds only the return time. */
export function findConfirmedBooking(event: {
  type: EventType;
  booking: Booking | null;
}): Booking | null {
  const { booking } = event;
  return isRental(event) && !DETAIL_FIELDS.some((name) => booking?.[name]) ? null : booking;
}
