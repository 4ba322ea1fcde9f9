import {
  findReturnEvent,
  getCheckOutDate,
  isJourney,
  isRental,
  isTimedEvent,
  isVisit,
  type PlanEvent,
} from '@daybyday/core';
import type { Formatters } from '../format';
import type { CalendarEntry, CalendarPeriod } from '../platform/schedule-services';
import { formatPlace, listBookingLines, listBoundaryLines } from './event-details';

function getPeriod(event: PlanEvent): CalendarPeriod {
  if (event.type === 'lodging') {
    return { isAllDay: true, firstDate: event.date, lastDate: getCheckOutDate(event) };
  }
  const returnDate = findReturnEvent(event)?.date;
  if (returnDate && returnDate > event.date) {
    return { isAllDay: true, firstDate: event.date, lastDate: returnDate };
  }
  if (!isTimedEvent(event)) {
    return { isAllDay: true, firstDate: event.date, lastDate: event.date };
  }
  const { startInstant, endInstant, startZone } = event;
  return { isAllDay: false, startInstant, endInstant, timezone: startZone };
}

export function buildCalendarEntry(event: PlanEvent, formatters: Formatters): CalendarEntry {
  const code = event.booking?.confirmationCode;
  const noteLines = [
    ...(isVisit(event) ? [] : listBoundaryLines(event, formatters)),
    event.returnPlace && `Return at: ${formatPlace(event.returnPlace)}`,
    isJourney(event) && !isRental(event) && event.endPlace && `To: ${formatPlace(event.endPlace)}`,
    code && `Confirmation code: ${code}`,
    ...listBookingLines(event, formatters),
    event.place?.mapUrl,
    event.note,
  ];
  return {
    title: event.title,
    location: formatPlace(event.place),
    notes: noteLines.filter(Boolean).join('\n'),
    period: getPeriod(event),
  };
}
