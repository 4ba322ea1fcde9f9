import {
  describeEntrySubtitle,
  describeEntryZones,
  findConfirmedBooking,
  hasBookingDateMismatch,
  type PlanEvent,
  type TimelineEntry,
} from '@daybyday/core';
import { joinDetails, type Formatters } from '.';

/** The lines of an event's row. An empty string is a line that is not shown. */
export interface EntryText {
  subtitle: string;
  zoneLabel: string;
  note: string;
  bookingLabel: string;
  bookedDateWarning: string;
}

function describeBooking(event: PlanEvent): string {
  const booking = findConfirmedBooking(event);
  if (!booking) {
    return '';
  }
  const { serviceNumber, confirmationCode, coach, seat } = booking;
  const service = !event.title.includes(serviceNumber ?? '') && serviceNumber;
  return joinDetails(service, confirmationCode, coach && `Coach ${coach}`, seat) || 'Booked';
}

function describeBookedDate(event: PlanEvent, { formatDate }: Formatters): string {
  const bookedDate = event.booking?.bookedDate;
  return bookedDate && hasBookingDateMismatch(event) ? `Booked for ${formatDate(bookedDate)}` : '';
}

/** The note and the booking show on the event's own day, not on the days that it carries into. */
export function describeEntry(
  entry: TimelineEntry,
  tripTimezone: string,
  formatters: Formatters,
): EntryText {
  const isOwnDay = entry.kind === 'event';
  return {
    subtitle: describeEntrySubtitle(entry, formatters),
    zoneLabel: describeEntryZones(entry, tripTimezone),
    note: isOwnDay ? entry.event.note : '',
    bookingLabel: isOwnDay ? describeBooking(entry.event) : '',
    bookedDateWarning: isOwnDay ? describeBookedDate(entry.event, formatters) : '',
  };
}
