import { hasBookingDateMismatch, isRental, type Booking, type PlanEvent } from '@daybyday/core';
import type { Formatters } from './create-formatters';
import { BOOKING_DETAIL_NAMES, getEventLabels } from './event-labels';

/** A stay's check-in and check-out are its own times, so they are listed only once it has moved. */
export function listBookingFacts(
  event: PlanEvent,
  booking: Booking,
  { formatInstant, formatDayAndDate }: Formatters,
): { label: string; text: string }[] {
  const labels = getEventLabels(event);
  const isStay = event.type === 'lodging';
  const hasOwnTimes = isStay ? hasBookingDateMismatch(event) : !isRental(event);
  const formatTimestamp = (timestamp: string | null): string =>
    hasOwnTimes && timestamp ? formatInstant(Date.parse(timestamp), event.startZone) : '';
  const { freeCancellationDate } = booking;
  return [
    ...BOOKING_DETAIL_NAMES.map((name) => ({
      label: labels[name] ?? '',
      text: booking[name] ?? '',
    })),
    { label: 'Check-in', text: formatTimestamp(booking.checkInTime) },
    { label: isStay ? 'Check-out' : 'Booked until', text: formatTimestamp(booking.checkOutTime) },
    { label: 'Phone', text: booking.phone ?? '' },
    {
      label: 'Free cancellation',
      text: freeCancellationDate ? `Until ${formatDayAndDate(freeCancellationDate)}` : '',
    },
  ].filter(({ label, text }) => label !== '' && text !== '');
}
