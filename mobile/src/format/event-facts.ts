import {
  convertToWallClock,
  getCheckOutDate,
  getEventEnd,
  hasBookingDateMismatch,
  isJourney,
  isTimedEvent,
  type Booking,
  type LocalDate,
  type LocalTime,
  type PlanEvent,
} from '@daybyday/core';
import type { Formatters } from './create-formatters';
import { EVENT_LABELS } from './event-labels';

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

export function listEventBoundaries(event: PlanEvent): EventBoundary[] {
  if (event.type === 'lodging') {
    return listStayBoundaries(event);
  }
  const [label, endLabel] = isJourney(event) ? ['Departs', 'Arrives'] : ['Starts', 'Ends'];
  const start = { label, date: event.date, time: event.startTime, timezone: event.startZone };
  return isTimedEvent(event) && event.durationMin > 0
    ? [start, { ...getEventEnd(event), label: endLabel, timezone: event.endZone }]
    : [start];
}

/** A stay's check-in and check-out are its own times, so they are listed only once it has moved. */
export function listBookingFacts(
  event: PlanEvent,
  booking: Booking,
  { formatInstant }: Formatters,
): { label: string; text: string }[] {
  const labels = EVENT_LABELS[event.type];
  const isStay = event.type === 'lodging';
  const hasOwnTimes = !isStay || hasBookingDateMismatch(event);
  const formatTimestamp = (timestamp: string | null): string =>
    hasOwnTimes && timestamp ? formatInstant(Date.parse(timestamp), event.startZone) : '';
  return [
    { label: labels.provider, text: booking.provider },
    { label: labels.seat, text: booking.seat ?? '' },
    { label: 'Check-in', text: formatTimestamp(booking.checkInTime) },
    { label: isStay ? 'Check-out' : 'Booked until', text: formatTimestamp(booking.checkOutTime) },
  ].filter(({ text }) => text !== '');
}
