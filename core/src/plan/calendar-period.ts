import type { Instant, LocalDate } from '../time/index.ts';
import { getCheckOutDate } from './nights.ts';
import { findReturnEvent } from './rental-return.ts';
import { isTimedEvent, type PlanEvent } from './trip-plan.ts';

export type CalendarPeriod =
  | { isAllDay: false; startInstant: Instant; endInstant: Instant; timezone: string }
  /** `lastDate` is inclusive. */
  | { isAllDay: true; firstDate: LocalDate; lastDate: LocalDate };

/** A stay, a hire car that is kept overnight and an untimed event take whole days. */
export function getCalendarPeriod(event: PlanEvent): CalendarPeriod {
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
