import {
  describeEndPlace,
  formatPlace,
  getCalendarPeriod,
  isVisit,
  listBoundaryLines,
  type PlanEvent,
} from '@daybyday/core';
import type { Formatters } from '../format';
import type { CalendarEntry } from '../platform/schedule-services';
import { listBookingLines } from './event-details';

export function buildCalendarEntry(event: PlanEvent, formatters: Formatters): CalendarEntry {
  const code = event.booking?.confirmationCode;
  const noteLines = [
    ...(isVisit(event) ? [] : listBoundaryLines(event, formatters)),
    describeEndPlace(event),
    code && `Confirmation code: ${code}`,
    ...listBookingLines(event, formatters),
    event.place?.mapUrl,
    event.note,
  ];
  return {
    title: event.title,
    location: formatPlace(event.place),
    notes: noteLines.filter(Boolean).join('\n'),
    period: getCalendarPeriod(event),
  };
}
