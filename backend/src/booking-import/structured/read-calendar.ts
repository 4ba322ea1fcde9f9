import { isValidTimezone } from '@daybyday/core';
import ICAL from 'ical.js';
import type { BookingEndpoint, ExtractedBooking, TripDates } from '../booking-reader.ts';
import { getOffsetMinutes } from '../proposals/localize-times.ts';
import { fillMissing } from '../fill-missing.ts';
import { assertBookingCount } from '../import-limits.ts';
import { findConfirmationCodes, findFlightNumber } from '../text/find-codes.ts';
import { findLabeledRoute, findRoute, findSplitFlightRoute } from '../text/find-route.ts';
import { findStay } from '../text/find-stay.ts';
import { listDistinctTimes } from '../text/find-times.ts';
import { inferEventType } from '../text/infer-event-type.ts';
import { normalizeText } from '../text/normalize-text.ts';
import { parseDateTime } from '../text/parse-date-time.ts';
import { findSeats } from './find-seats.ts';
import { parseLenientJson } from './json-values.ts';
import { readSchemaOrg } from './read-schema-org.ts';

type Component = InstanceType<typeof ICAL.Component>;
type Time = InstanceType<typeof ICAL.Time>;

const MAX_PROPERTY_LENGTH = 10_000;
const CANCELLED_PREFIX = /^cancell?ed\b(?: event)?:? ?/i;
const CHECK_IN_PREFIX = /^check[ -]?in\b(?: at| to)?[ :–-]*/i;
const CHECK_OUT_SUMMARY = /^(?!.*check[ -]?in).*check[ -]?out/i;

function getPropertyText(component: Component, name: string): string {
  const value = String(component.getFirstPropertyValue(name) ?? '');
  return normalizeText(value.slice(0, MAX_PROPERTY_LENGTH));
}

function readEndpoint(entry: Component, propertyName: string, time: Time): BookingEndpoint {
  const endpoint = parseDateTime(time.toString());
  // ical.js treats a TZID without a VTIMEZONE as floating time, so the parameter is read here.
  const zoneId = String(entry.getFirstProperty(propertyName)?.getParameter('tzid') ?? '');
  const timezone = zoneId || getPropertyText(entry.parent, 'x-wr-timezone');
  if (isValidTimezone(timezone) && !/UTC|GMT/i.test(timezone)) {
    const { date, time: localTime, isUtc } = endpoint;
    return date && localTime && zoneId && !isUtc
      ? { ...endpoint, timezone, utcOffsetMinutes: getOffsetMinutes(date, localTime, timezone) }
      : { ...endpoint, timezone };
  }
  return {
    ...endpoint,
    isUtc: endpoint.isUtc || /^(Etc\/)?UTC$/i.test(zoneId),
    utcOffsetMinutes: time.zone.component ? time.utcOffset() / 60 : undefined,
  };
}

function readTimes(entry: Component, isStay: boolean): Pick<ExtractedBooking, 'start' | 'end'> {
  if (!entry.hasProperty('dtstart')) {
    return { start: {}, end: {} };
  }
  const { startDate, endDate } = new ICAL.Event(entry, { exceptions: [] });
  const start = readEndpoint(entry, 'dtstart', startDate);
  if (!entry.hasProperty('dtend') && !entry.hasProperty('duration')) {
    return { start, end: {} };
  }
  // An all-day entry ends on the day after its last. For a stay, that is the check-out day.
  const lastDate = endDate.isDate && !isStay ? endDate.adjust(-1, 0, 0, 0) : endDate;
  return {
    start,
    end: readEndpoint(entry, entry.hasProperty('dtend') ? 'dtend' : 'dtstart', lastDate),
  };
}

function inferEntryType(summary: string, description: string): ExtractedBooking['type'] {
  const summaryType = inferEventType(summary);
  if (summaryType) {
    return summaryType;
  }
  const route = findRoute(summary);
  if (route?.[0].airportCode && findFlightNumber(summary)) {
    return 'flight';
  }
  if (CHECK_IN_PREFIX.test(summary) || /check[ -]?out/i.test(description)) {
    return 'lodging';
  }
  // A description also says how to get to a venue, so its words count only beside a route.
  const descriptionType = (route ?? findLabeledRoute(description)) && inferEventType(description);
  if (descriptionType === 'flight' || descriptionType === 'transport') {
    return descriptionType;
  }
  return /[→➞➔]|->/.test(summary) ? 'transport' : 'activity';
}

function addRoute(
  booking: ExtractedBooking,
  summary: string,
  description: string,
): ExtractedBooking {
  const routes = [findRoute(summary), findLabeledRoute(description)];
  const isFlight = booking.type === 'flight';
  const routeWithCodes = [...routes, findRoute(description)].find(
    (route) => isFlight && route?.[0].airportCode,
  );
  const splitRoute = isFlight ? findSplitFlightRoute(summary, booking.address) : undefined;
  const [start, end] = routeWithCodes ?? splitRoute ?? routes.find(Boolean) ?? [];
  // With a UTC time, the zone is the calendar owner's, which says nothing of an airport.
  const [startTime, endTime] = [booking.start, booking.end].map((endpoint) =>
    isFlight && endpoint.isUtc ? { ...endpoint, timezone: undefined } : endpoint,
  );
  return {
    ...booking,
    serviceNumber: isFlight ? findFlightNumber(`${summary}\n${description}`) : undefined,
    start: fillMissing(startTime, start),
    end: fillMissing(endTime, end),
  };
}

function readEntry(entry: Component): ExtractedBooking {
  const summary = getPropertyText(entry, 'summary').replace(CANCELLED_PREFIX, '');
  const description = getPropertyText(entry, 'description');
  const location = getPropertyText(entry, 'location');
  const type = inferEntryType(summary, description);
  const booking: ExtractedBooking = {
    type,
    name: summary.replace(CHECK_IN_PREFIX, ''),
    address: location,
    venueName: location.split(/,| \(/)[0],
    confirmationCode:
      findConfirmationCodes(`${description}\n\n${summary}`).at(0) ?? /#(\d{5,})/.exec(summary)?.[1],
    seats: findSeats(`${summary}\n${description}`),
    ...readTimes(entry, type === 'lodging'),
    printedTimes: listDistinctTimes(`${summary}\n${description}`),
  };
  if (type === 'lodging') {
    const { start, end } = findStay(description);
    const printedEnd =
      booking.end.time || end.isDateOrderAmbiguous ? { time: booking.end.time ?? end.time } : end;
    return {
      ...booking,
      start: fillMissing(booking.start, start),
      end: fillMissing(printedEnd, booking.end),
    };
  }
  return type === 'flight' || type === 'transport'
    ? addRoute(booking, summary, description)
    : booking;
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

/** Joins a check-out that has its own entry to the stay before it, so that it adds no night. */
function joinCheckOuts(bookings: readonly ExtractedBooking[]): ExtractedBooking[] {
  const joinedBookings: ExtractedBooking[] = [];
  for (const booking of bookings) {
    const stay = joinedBookings.findLast(({ type }) => type === 'lodging');
    if (!CHECK_OUT_SUMMARY.test(booking.name ?? '')) {
      joinedBookings.push(booking);
    } else if (stay) {
      stay.end = booking.start;
    } else {
      joinedBookings.push({ ...booking, type: 'other' });
    }
  }
  return joinedBookings;
}

/** Reads each event of an iCalendar text as a booking. Throws if the text is malformed. */
export function readCalendar(text: string, trip: TripDates): ExtractedBooking[] {
  // ical.js keeps trailing spaces in names, and overlooks a lower-case "z".
  const source = text
    .trim()
    .replace(/(?<! ) +\n(?![ \t])/g, '\n')
    .replace(/:\d{8}t\d{6}z?$|^duration:.*/gim, (value) => value.toUpperCase());
  // `parse` returns one component, or a list of them if calendars were concatenated.
  const parsedText = ICAL.parse(source);
  const calendars: unknown[][] = typeof parsedText[0] === 'string' ? [parsedText] : parsedText;
  const entries = calendars.flatMap((calendar) =>
    new ICAL.Component(calendar).getAllSubcomponents('vevent'),
  );
  assertBookingCount(entries.length);
  const bookings = entries.flatMap((entry) => {
    const embeddedBookings = readEmbeddedReservations(entry, trip);
    return (embeddedBookings.length > 0 ? embeddedBookings : [readEntry(entry)]).map((booking) => ({
      ...booking,
      isCancelled: booking.isCancelled || isEntryCancelled(entry),
    }));
  });
  return joinCheckOuts(bookings);
}
