import type { BookingEndpoint, ExtractedBooking } from '../../booking-reader.ts';
import { fillMissing } from '../../fill-missing.ts';
import { parseLocation } from '../../text/find-route.ts';
import type { BookingDocument, Line, Token } from '../document/document.ts';
import { findFieldValues } from '../document/labels.ts';
import { chooseCode, findCodes, isBookingCode, type CodeToken } from '../fields/find-codes.ts';
import { findBest } from '../find-best.ts';
import { addWarnings, createEndpoint, isSameValue, listScheduleWarnings } from '../reading.ts';
import { assignToLegs } from './assign-to-legs.ts';
import { chooseRoute, findOnwardRouteLines, getFullName } from './choose-route.ts';
import { findLegSeats } from './find-leg-seats.ts';
import { findServiceNumbers } from './find-service-numbers.ts';
import { findAirportCodes, findStops } from './find-stops.ts';
import { getRole, isScheduled, listJourneyTimes, pairTimes, type Leg } from './pair-times.ts';
import { scheduleLegs } from './schedule-legs.ts';

/** The times after these count as unexplained, so the cards get a warning. */
const MAX_TIME_COUNT = 60;

/** Beside whole legs, a lone time is a leg only if it is a labelled departure of its own. */
function findLegs(document: BookingDocument, stops: readonly Token[]): Leg[] {
  const legs = pairTimes(
    document.lines,
    listJourneyTimes(document).slice(0, MAX_TIME_COUNT),
    findOnwardRouteLines(document.lines, stops),
  );
  const wholeLegs = legs.filter(({ first, last }) => first !== last);
  const timedLegs = legs.filter(
    ({ first, last }) =>
      first !== last ||
      (wholeLegs.length === 0
        ? getRole(first) !== 'end'
        : getRole(first) === 'start' && !wholeLegs.some((leg) => isSameValue(leg.first, first))),
  );
  const dates = [...document.dates.filter(isScheduled), ...document.dates];
  const date = dates.find(({ isNearTrip }) => isNearTrip) ?? dates.at(0);
  return timedLegs.length > 0 || !date ? timedLegs : [{ first: date, last: date }];
}

function findLocations(
  lines: readonly Line[],
  leg: Leg,
  stops: readonly Token[],
  airportCodes: readonly Token[] | undefined,
): BookingEndpoint[] {
  const airports = airportCodes && chooseRoute(lines, leg, airportCodes);
  if (airports) {
    return airports.map(({ value }) => ({ airportCode: value }));
  }
  const route = chooseRoute(lines, leg, stops);
  if (!route) {
    // Without spaces, "Portsmouth-Fishbourne" looks like one name.
    const names = stops
      .map(({ value }) => value.split('-'))
      .find((parts) => parts.length === 2 && parts.every((part) => /^\p{Lu}.../u.test(part)));
    return (names ?? []).map((locationName) => ({ locationName }));
  }
  return route.map((stop) => {
    const locationName = getFullName(lines, stop, route, stops);
    const airport = airportCodes && parseLocation(locationName);
    return airport?.airportCode
      ? airport
      : { locationName: airport ? locationName.replace(/[()]/g, '') : locationName };
  });
}

/** Each leg has its own code only if every leg has one. */
function listLegCodes(
  lines: readonly Line[],
  legs: readonly Leg[],
  codes: CodeToken[],
): CodeToken[][] {
  const codesByLeg = assignToLegs(lines, legs, codes);
  return codesByLeg.every((legCodes) => legCodes.some(isBookingCode))
    ? codesByLeg
    : legs.map(() => codes);
}

/** A leg that a summary, or another passenger's ticket, repeats counts once. The later one is the detailed one. */
function mergeRepeatedLegs(bookings: readonly ExtractedBooking[]): ExtractedBooking[] {
  const bookingByStart = new Map<string, ExtractedBooking>();
  for (const booking of bookings) {
    const key = `${booking.start.date?.slice(-5)} ${booking.start.time}`;
    const earlier = bookingByStart.get(key);
    const isSameLeg = earlier && earlier.end.time === booking.end.time;
    bookingByStart.set(
      key,
      isSameLeg
        ? {
            ...fillMissing(booking, earlier),
            start: fillMissing(booking.start, earlier.start),
            end: fillMissing(booking.end, earlier.end),
            seats: [...(earlier.seats ?? []), ...(booking.seats ?? [])],
          }
        : booking,
    );
  }
  return [...bookingByStart.values()];
}

/** Reads each leg of a flight, or of a journey by train, bus or ferry. */
export function readJourneys(
  document: BookingDocument,
  type: 'flight' | 'transport',
): ExtractedBooking[] {
  const { lines } = document;
  const codes = findCodes(lines);
  const mainCode = chooseCode(codes.filter(isBookingCode), true).confirmationCode;
  const serviceNumbers = findServiceNumbers(lines, type === 'flight').filter(
    ({ value }) => value !== mainCode,
  );
  const otherTokens = [...codes, ...serviceNumbers];
  const stops = findStops(lines, otherTokens);
  const legs = findLegs(document, stops);
  if (legs.length === 0) {
    return [];
  }
  const codesByLeg = listLegCodes(lines, legs, codes);
  const numbersByLeg = assignToLegs(lines, legs, serviceNumbers);
  const stopsByLeg = assignToLegs(lines, legs, stops);
  const airportsByLeg =
    type === 'flight' ? assignToLegs(lines, legs, findAirportCodes(lines, otherTokens)) : [];
  const schedules = scheduleLegs(document, legs);
  const scheduleWarnings = listScheduleWarnings(schedules.flatMap(Object.values), [
    ...document.dates.filter(isScheduled),
    ...listJourneyTimes(document),
  ]);
  const provider = findFieldValues(lines, 'provider');

  const bookings = legs.map((leg, index): ExtractedBooking => {
    const { startDate, startTime, endDate, endTime } = schedules[index];
    const [origin, destination] = findLocations(
      lines,
      leg,
      stopsByLeg[index],
      airportsByLeg[index],
    );
    const { confirmationCode, warnings } = chooseCode(codesByLeg[index], true);
    const serviceNumber = findBest(
      numbersByLeg[index],
      ({ lineIndex }) => -Math.abs(lineIndex - leg.first.lineIndex),
    );
    return {
      type,
      isRental: false,
      provider: (provider.length === legs.length ? provider[index] : provider.at(0))?.value.split(
        /,| {2}/,
      )[0],
      serviceNumber: serviceNumber?.value,
      confirmationCode,
      start: { ...origin, ...createEndpoint(startDate, startTime) },
      end: { ...destination, ...createEndpoint(endDate, endTime) },
      warnings: [...scheduleWarnings, ...warnings],
    };
  });
  const seatedBookings = findLegSeats(lines, legs, bookings).map(({ warnings, ...seats }, index) =>
    addWarnings({ ...bookings[index], ...seats }, warnings),
  );
  const mergedBookings = mergeRepeatedLegs(seatedBookings);
  // A leg without a route may be a misread time of another leg.
  const hasStrayLeg =
    mergedBookings.length > 1 &&
    mergedBookings.some(({ end }) => !end.locationName && !end.airportCode);
  return mergedBookings.map((booking) =>
    addWarnings(booking, hasStrayLeg ? [{ code: 'several_times' }] : []),
  );
}
