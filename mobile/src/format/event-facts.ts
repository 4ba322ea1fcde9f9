import {
  convertToWallClock,
  findReturnEvent,
  getCheckOutDate,
  getEventEnd,
  hasBookingDateMismatch,
  isJourney,
  isRental,
  isTimedEvent,
  type Booking,
  type LocalDate,
  type LocalTime,
  type PlanEvent,
} from '@daybyday/core';
import type { Formatters } from './create-formatters';
import { BOOKING_DETAIL_NAMES, getEventLabels } from './event-labels';

/** The start or the end of an event. */
export interface EventBoundary {
  label: string;
  date: LocalDate;
  time: LocalTime | null;
  timezone: string;
}

function listStayBoundaries(stay: PlanEvent): EventBoundary[] {
  const { date, startTime, startZone: timezone, booking } = stay;
  const checkOutTime = booking?.checkOutTime
    ? convertToWallClock(Date.parse(booking.checkOutTime), timezone).time
    : null;
  return [
    { label: 'Check in', date, time: startTime, timezone },
    { label: 'Check out', date: getCheckOutDate(stay), time: checkOutTime, timezone },
  ];
}

function getStart(label: string, { date, startTime, startZone }: PlanEvent): EventBoundary {
  return { label, date, time: startTime, timezone: startZone };
}

export function listEventBoundaries(event: PlanEvent): EventBoundary[] {
  if (event.type === 'lodging') {
    return listStayBoundaries(event);
  }
  const returnEvent = findReturnEvent(event);
  if (returnEvent) {
    return [getStart('Pick up', event), getStart('Return', returnEvent)];
  }
  const [label, endLabel] = isJourney(event) ? ['Departs', 'Arrives'] : ['Starts', 'Ends'];
  const start = getStart(label, event);
  return isTimedEvent(event) && event.durationMin > 0
    ? [start, { ...getEventEnd(event), label: endLabel, timezone: event.endZone }]
    : [start];
}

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
