import { countDaysBetween, isJourney, isLink, type EventType } from '@daybyday/core';
import type { BookingEndpoint, ExtractedBooking } from '../../booking-reader.ts';
import { fillMissing } from '../../fill-missing.ts';
import { isSameSubject } from '../../proposals/is-same-subject.ts';
import { completeDate } from '../../proposals/resolve-dates.ts';
import { findConfirmationCodes, findFlightNumber } from '../../text/find-codes.ts';
import { findLabeledRoute, findRoute, type Route } from '../../text/find-route.ts';
import { findStay } from '../../text/find-stay.ts';
import { listDistinctTimes } from '../../text/find-times.ts';
import { findCoach, findSeats } from '../find-seats.ts';
import { findEntryRoute, parseStop } from './find-entry-route.ts';
import { findPossibleRoute, inferEntryType } from './infer-entry-type.ts';
import { parseStayTitle } from './parse-stay-title.ts';
import { findNightCount, isOvernight, type PlanEntry } from './plan-entry.ts';

const MAX_TITLE_LENGTH = 120;
/** A longer description of a booked entry is the provider's confirmation, with its terms. */
const MAX_BOOKING_NOTE_LENGTH = 600;
const DIRECTION_LINES =
  /^.*\b(?:address|meet\w*|pick[ -]?up|entrance|directions|bring|door code)\b.*(?:(?<=:)\n.+)?/gim;
const LABELED_LOCATION =
  /(?:^|[.;·|] )(?:address|venue|location|where|meeting (?:point|place)):\s+([^\n;·|]+)/im;
/** Abbreviations that only count as labels before a code in capitals. */
const ABBREVIATED_CODE = /\b(?:[Cc]onf|[Rr]ef|[Cc]onfirmation|[Bb]ooking)\b[.:# ]+([A-Z]{6})\b/;
const STAY_NAME =
  /\b(?:stay(?:ing)?|aufenthalt|séjour|estancia|soggiorno|estadia|verblijf)(?: at| im| à| au| en| presso| em| bij| ?:) (.+)/i;
const TERMINAL = /\b(?:terminal|platform|track|gleis|voie|binario):? (\d{1,2}[A-Z]?|[A-Z])\b/i;

function findCode({ title, description }: PlanEntry): string | undefined {
  const text = `${description}\n\n${title}`;
  return (
    findConfirmationCodes(text).at(0) ??
    ABBREVIATED_CODE.exec(text)?.[1] ??
    /#(\d{5,})/.exec(title)?.[1]
  );
}

function selectNote(description: string, hasCode: boolean): string {
  return hasCode && description.length > MAX_BOOKING_NOTE_LENGTH
    ? (description.match(DIRECTION_LINES) ?? []).join('\n')
    : description;
}

/** An address may start with its venue, its street or its district, so a venue in the title comes first. */
function findVenueName(title: string, location: string, type: EventType): string | undefined {
  const [firstPart] = location.split(/[,\n]| \(/);
  const titleName = / (?:at|@) (?:the )?(\p{Lu}[^,(]*?)(?: (?:with|at|for) | ?[,(]|$)/u.exec(
    title,
  )?.[1];
  const isStreet = /^\d|\d$/.test(firstPart);
  const isNamedByTitle = type === 'lodging' || type === 'meal';
  if (
    titleName &&
    (isStreet || isNamedByTitle) &&
    !isSameSubject({ name: titleName }, { name: firstPart })
  ) {
    return titleName;
  }
  return (isStreet && isNamedByTitle) || !firstPart ? undefined : firstPart;
}

/** An entry that only marks the check-in ends with that appointment, not with the stay. */
function readStayEnd(entry: PlanEntry, printedEnd: BookingEndpoint): BookingEndpoint {
  if (!isOvernight(entry)) {
    return printedEnd;
  }
  if (entry.end.time) {
    return entry.end;
  }
  // An all-day entry may or may not include the day of the check-out, so the text decides.
  if (printedEnd.date && !printedEnd.isDateOrderAmbiguous) {
    return printedEnd;
  }
  const dayCount = countDaysBetween(entry.start.date ?? '', entry.end.date ?? '');
  const includesCheckOut = findNightCount(entry) === dayCount - 1;
  return { ...(!includesCheckOut && entry.end), time: printedEnd.time };
}

function readStay(entry: PlanEntry, booking: ExtractedBooking): ExtractedBooking {
  const printed = findStay(`${entry.title}\n${entry.description}`);
  const { date: startDate } = entry.start;
  const endDate = startDate && completeDate(printed.end.date, { startDate, endDate: startDate });
  const stayTitle = parseStayTitle(entry.title);
  const titleName = stayTitle?.name ?? STAY_NAME.exec(entry.title)?.[1];
  return {
    ...booking,
    name: stayTitle ? (stayTitle.name ?? booking.venueName) : entry.title,
    fallbackTitle: entry.title,
    venueName: titleName ?? booking.venueName,
    nightCount: booking.nightCount ?? findNightCount(entry),
    start: entry.start.time ? entry.start : { ...entry.start, time: printed.start.time },
    end: readStayEnd(entry, { ...printed.end, date: endDate }),
  };
}

/** The location of a journey's entry is where it starts, unless it names the destination. */
function findJourneyRoute({ title, description, location }: PlanEntry, isFlight: boolean): Route {
  const routes = [findEntryRoute(title), findLabeledRoute(description)];
  const [origin = {}, destination = {}] =
    [...routes, findRoute(description)].find((route) => isFlight && route?.[0].airportCode) ??
    routes.find((route) => route?.[0].locationName) ??
    routes[0] ??
    [];
  const stop = parseStop(location.split(',')[0]);
  const isAtDestination = [destination.locationName, destination.airportCode].some(
    (name) => name && stop.locationName && location.includes(name),
  );
  return [isAtDestination || isLink(location) ? origin : fillMissing(origin, stop), destination];
}

function readJourney(entry: PlanEntry, booking: ExtractedBooking): ExtractedBooking {
  const { title, description, location } = entry;
  const isFlight = booking.type === 'flight';
  const [origin, destination] = findJourneyRoute(entry, isFlight);
  const departureText = `${location}\n${description}`.replace(/\b(?:arr|land)\w*\b.*/gi, '');
  return {
    ...booking,
    serviceNumber:
      booking.serviceNumber ??
      (isFlight ? findFlightNumber(`${title}\n${description}`) : undefined),
    terminal: TERMINAL.exec(departureText)?.[1],
    // A short entry is the pick-up or the return, not the whole hire.
    isRental: isOvernight(entry) ? undefined : false,
    start: entry.start.locationName ? entry.start : fillMissing(entry.start, origin),
    end: entry.end.locationName ? entry.end : fillMissing(entry.end, destination),
  };
}

/** Reads the type, the route, the code and the seats in the text of `entry`. */
export function readEntry(entry: PlanEntry): ExtractedBooking {
  const { title, description, start, end, details = {} } = entry;
  const text = `${title}\n${description}`;
  const location = entry.location || (LABELED_LOCATION.exec(description)?.[1] ?? '');
  const confirmationCode = findCode(entry);
  const type = details.type ?? inferEntryType(entry);
  const booking: ExtractedBooking = {
    ...fillMissing(details, {
      name: title,
      address: location.replaceAll('\n', ', '),
      venueName: findVenueName(title, location, type),
      confirmationCode,
      seats: findSeats(`${text}\n${location}`),
      coach: findCoach(`${text}\n${location}`),
      // A title that is too long for an event is cut, so the note keeps it.
      note: selectNote(
        title.length > MAX_TITLE_LENGTH ? text : description,
        confirmationCode !== undefined,
      ),
    }),
    type,
    start,
    end,
    isPlanEntry: true,
    possibleRoute:
      details.type || type === 'lodging' || type === 'flight'
        ? undefined
        : findPossibleRoute(entry),
    printedTimes: listDistinctTimes(text),
  };
  if (type === 'lodging') {
    return readStay(entry, booking);
  }
  return isJourney(booking) ? readJourney(entry, booking) : booking;
}
