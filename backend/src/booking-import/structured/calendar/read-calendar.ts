import { addDaysToDate, type BookingWarning } from '@daybyday/core';
import ICAL from 'ical.js';
import type { BookingEndpoint, ExtractedBooking, TripDates } from '../../booking-reader.ts';
import { assertBookingCount } from '../../import-limits.ts';
import { normalizeText } from '../../text/normalize-text.ts';
import { joinCheckOuts } from '../entries/join-check-outs.ts';
import type { PlanContent } from '../entries/plan-entry.ts';
import { readEntry } from '../entries/read-entry.ts';
import { parseLenientJson } from '../json-values.ts';
import { parseHtml } from '../parse-html.ts';
import { readSchemaOrg } from '../read-schema-org.ts';
import { isRecurring, listOccurrences, type Occurrence } from './list-occurrences.ts';
import {
  getZoneId,
  readCalendarTime,
  type Component,
  type Property,
  type Time,
} from './read-calendar-time.ts';
import { selectTripEntries } from './select-trip-entries.ts';

type Schedule = Pick<ExtractedBooking, 'start' | 'end' | 'warnings'>;

const MAX_PROPERTY_LENGTH = 10_000;
const MAX_TITLE_LENGTH = 300;
const CANCELLED_PREFIX = /^cancell?ed\b(?: event)?:? ?/i;
/** Google Calendar writes a description as HTML. */
const HTML_TAG = /<(?:br|\/(?:p|div|a|b|i|u|li|span))\s*\/?>/i;

function getPropertyText(component: Component, name: string): string {
  const value = String(component.getFirstPropertyValue(name) ?? '').slice(0, MAX_PROPERTY_LENGTH);
  return normalizeText(
    HTML_TAG.test(value) ? parseHtml(value.replaceAll('\n', '<br>')).text : value,
  );
}

/** Returns the end of the occurrence of `entry` that starts at `startTime`. */
function readEnd(entry: Component, startProperty: Property, startTime: Time): BookingEndpoint {
  if (!entry.hasProperty('dtend') && !entry.hasProperty('duration')) {
    return {};
  }
  const { startDate, endDate } = new ICAL.Event(entry, { exceptions: [] });
  const endTime = endDate.clone();
  endTime.addDuration(startTime.subtractDate(startDate));
  return readCalendarTime(entry.getFirstProperty('dtend') ?? startProperty, endTime);
}

function readSchedule({ entry, property, time }: Occurrence): Schedule {
  const start = readCalendarTime(property, time);
  const zoneName = getZoneId(property).slice(0, MAX_TITLE_LENGTH);
  const isZoneUnknown =
    zoneName && start.time && !start.isUtc && start.utcOffsetMinutes === undefined;
  const warnings: BookingWarning[] = isZoneUnknown ? [{ code: 'unknown_timezone', zoneName }] : [];
  return { start, end: readEnd(entry, property, time), warnings };
}

function readOccurrence(entry: Component, { start, end, warnings }: Schedule): ExtractedBooking {
  const booking = readEntry({
    title: getPropertyText(entry, 'summary')
      .replace(CANCELLED_PREFIX, '')
      .slice(0, MAX_TITLE_LENGTH),
    description: getPropertyText(entry, 'description'),
    location: getPropertyText(entry, 'location'),
    start,
    end,
  });
  // An all-day entry ends on the day after its last. For a stay, that is the check-out day.
  return end.date && !end.time && booking.type !== 'lodging'
    ? { ...booking, warnings, end: { ...booking.end, date: addDaysToDate(end.date, -1) } }
    : { ...booking, warnings };
}

function readOccurrences(
  entry: Component,
  overrides: Component[],
  trip: TripDates,
): ExtractedBooking[] {
  const property = entry.getFirstProperty('dtstart');
  if (!property) {
    return [readOccurrence(entry, { start: {}, end: {} })];
  }
  if (!isRecurring(entry) || overrides.includes(entry)) {
    return [
      readOccurrence(
        entry,
        readSchedule({ entry, property, time: property.getFirstValue() as Time }),
      ),
    ];
  }
  const occurrences = listOccurrences(entry, property, overrides, trip);
  assertBookingCount(occurrences.length);
  return occurrences.map((occurrence) => ({
    ...readOccurrence(occurrence.entry, readSchedule(occurrence)),
    isRecurring: true,
  }));
}

/** Some calendars carry the whole reservation as JSON-LD in an extension property. */
function readEmbeddedReservations(entry: Component, trip: TripDates): ExtractedBooking[] {
  const linkedData = entry
    .getAllProperties()
    .filter(({ name }) => name.startsWith('x-') || name === 'structured-data')
    .map((property) => String(property.getFirstValue()))
    .filter((value) => value.includes('schema.org'))
    .map((value) => parseLenientJson(value.replace(/\\([,;\\])/g, '$1')));
  return readSchemaOrg(linkedData, trip);
}

function isEntryCancelled(entry: Component): boolean {
  const statuses = [getPropertyText(entry.parent, 'method'), getPropertyText(entry, 'status')];
  return (
    /cancel/i.test(statuses.join()) || CANCELLED_PREFIX.test(getPropertyText(entry, 'summary'))
  );
}

/** An all-day stay that overlaps the next by one night was drawn over its check-out day. */
function trimOverlappingStays(bookings: readonly ExtractedBooking[]): ExtractedBooking[] {
  const stays = bookings.filter(({ type, isCancelled }) => type === 'lodging' && !isCancelled);
  return bookings.map((booking) => {
    const { type, start, end, confirmationCode } = booking;
    if (type !== 'lodging' || !end.date || end.time || confirmationCode) {
      return booking;
    }
    const date = addDaysToDate(end.date, -1);
    const isOverlapped = date !== start.date && stays.some((stay) => stay.start.date === date);
    return isOverlapped ? { ...booking, end: { date } } : booking;
  });
}

function parseEntries(text: string): Component[] {
  // ical.js keeps trailing spaces in names, overlooks a lower-case "z", and needs `VALUE=DATE`.
  const source = text
    .trim()
    .replace(/(?<! ) +\n(?![ \t])/g, '\n')
    .replace(/:\d{8}t\d{6}z?$|^(?:duration|rrule):.*/gim, (value) => value.toUpperCase())
    .replace(/^(dtstart|dtend|exdate|recurrence-id)(?=:\d{8}$)/gim, '$1;VALUE=DATE');
  // `parse` returns one component, or a list of them if calendars were concatenated.
  const parsedText = ICAL.parse(source);
  const calendars: unknown[][] = typeof parsedText[0] === 'string' ? [parsedText] : parsedText;
  return calendars.flatMap((calendar) =>
    new ICAL.Component(calendar).getAllSubcomponents('vevent'),
  );
}

/** Reads the trip's events in an iCalendar text, one per occurrence. Throws if the text is malformed. */
export function readCalendar(text: string, trip: TripDates): PlanContent {
  const entries = parseEntries(text);
  const overrides = entries.filter((entry) => entry.hasProperty('recurrence-id'));
  const allBookings = entries.flatMap((entry) => {
    const embeddedBookings = readEmbeddedReservations(entry, trip);
    const entryBookings =
      embeddedBookings.length > 0 ? embeddedBookings : readOccurrences(entry, overrides, trip);
    return entryBookings.map((booking) => ({
      ...booking,
      isCancelled: booking.isCancelled || isEntryCancelled(entry),
    }));
  });
  const { bookings, omittedCount } = selectTripEntries(
    joinCheckOuts(trimOverlappingStays(allBookings)),
    trip,
  );
  return {
    bookings,
    notices: omittedCount > 0 ? [{ code: 'entries_on_other_dates', count: omittedCount }] : [],
  };
}
