import type {
  BookingEndpoint,
  ExtractedBooking,
} from '@daybyday/backend/booking-import/booking-reader';
import { mergeWarnings } from '@daybyday/backend/booking-import/merge-warnings';
import { findSeats } from '@daybyday/backend/booking-import/structured/find-seats';
import type { DateMatch } from '@daybyday/backend/booking-import/text/find-dates';
import type { TimeMatch } from '@daybyday/backend/booking-import/text/find-times';
import type { BookingWarning } from '@daybyday/core';
import { findFlightRoutes, type FlightRoute } from './find-flight-routes.ts';
import { areAdjacent, findSchedule } from './find-schedule.ts';

const MAX_LEG_COUNT = 20;
const GROUND_VEHICLE_WORD = /\b(?:TRAIN|BUS|FERRY)\b/;
const LABELED_DOT_TIME = /(?<=\b(?:DEPART|ARRIV)\w{0,4}:? (?:AT )?\d\d?)\.(?=\d\d(?![.\d]\d))/g;
const FLIGHT_WORD = /\b(?:FLIGHTS?|AIR(?:LINES?|WAYS)?|FLY|FLYING|BOARDING)\b/;
const CARRIER = String.raw`(?!NO|ON|AT|TO|IN|OF|IS|BY|OR|AM|PM)(?:[A-Z]{2}|[A-Z]\d|\d[A-Z])`;

/** After the word "flight", or else at the start of a line or a column. */
const FLIGHT_NUMBER_PATTERNS = [
  String.raw`\bFLIGHT[ :#][^\n]{0,30}?(?<=\s)(${CARRIER}) ?(\d{1,4})\b(?![:.]\d)`,
  String.raw`(?:^ ?|  |[|·] )(${CARRIER}|[A-Z]{3}(?=\d{3}))(?: ?)(\d{2,4})\b(?![:.]\d)`,
].map((pattern) => new RegExp(pattern, 'gm'));

/** A travel agent's row: flight, class, date, airports, times without colons, status and seat. */
const ITINERARY_ROW = new RegExp(
  String.raw`\b(${CARRIER} ?\d{1,4}) +(?:[A-Z] +)?(\d\d[A-Z]{3}) +(?:\d )?([A-Z]{3}) *([A-Z]{3}) +(?:HK\d +)?(\d\d)(\d\d) +(\d\d)(\d\d)(?:\+\d)?(?: +HK\d)?`,
  'g',
);

function findFlightNumbers(text: string): string[] {
  const readings = FLIGHT_NUMBER_PATTERNS.map((pattern) =>
    [...text.matchAll(pattern)].map(([, carrier, number]) => `${carrier} ${number}`),
  );
  return [...new Set(readings.find((flightNumbers) => flightNumbers.length > 0))];
}

/** Returns the dates that may be the departure's, the likeliest first. */
function listDepartureDates(
  text: string,
  dates: readonly DateMatch[],
  departure?: TimeMatch,
  previousArrival?: TimeMatch,
): DateMatch[] {
  if (!departure) {
    return [...dates];
  }
  const adjacentDate = dates.find(
    (date) => areAdjacent(text, date, departure) || areAdjacent(text, departure, date),
  );
  if (adjacentDate) {
    return [adjacentDate];
  }
  const earlierDates = dates.filter(({ index }) => index < departure.index).reverse();
  const legDates = earlierDates.filter(
    (date) =>
      !previousArrival ||
      (date.index > previousArrival.index && !areAdjacent(text, previousArrival, date)),
  );
  // Of two dates on a line, the second is the arrival's.
  const isArrivalDate =
    legDates.length > 1 && !text.slice(legDates[1].index, legDates[0].index).includes('\n');
  const orderedDates = isArrivalDate ? [legDates[1], ...legDates] : legDates;
  return orderedDates.length > 0 ? orderedDates : [...earlierDates, ...dates];
}

function findRouteSeats(text: string, { start, end }: FlightRoute): string[] {
  const pattern = new RegExp(
    String.raw`(?<=${start.airportCode}(?: ?[-–] ?| TO )${end.airportCode}:? {1,2}(?:SEAT )?)\d{1,2}[A-L]\b`,
    'g',
  );
  return text.match(pattern) ?? [];
}

function createStart(
  route: FlightRoute,
  dateMatch?: DateMatch,
  timeMatch?: TimeMatch,
): BookingEndpoint {
  return {
    ...route.start,
    date: dateMatch?.date,
    isDateOrderAmbiguous: dateMatch?.isOrderAmbiguous,
    time: timeMatch?.time,
  };
}

/** Puts the departure first, also in "arrives at 10:05, departing at 07:25". */
function orderTimes(text: string, times: TimeMatch[]): (TimeMatch | undefined)[] {
  const labels = times.map(({ index }) =>
    text
      .slice(text.lastIndexOf('\n', index) + 1, index)
      .match(/DEPART|ARRIV/g)
      ?.at(-1),
  );
  return labels.join() === 'ARRIV,DEPART' ? times.toReversed() : times;
}

function addWarning(leg: ExtractedBooking, warning: BookingWarning): ExtractedBooking {
  return { ...leg, warnings: mergeWarnings(leg.warnings ?? [], [warning]) };
}

/** A connection that prints no date of its own may leave on the next day. */
function checkLegOrder(legs: ExtractedBooking[]): ExtractedBooking[] {
  return legs.map((leg, index) => {
    const { date, time = '' } = legs[index - 1]?.start ?? {};
    const isOutOfOrder = leg.start.date === date && (leg.start.time ?? '') < time;
    return isOutOfOrder ? addWarning(leg, { code: 'several_dates' }) : leg;
  });
}

/** A passenger list after the last leg has the seats of every leg, most likely in turn. */
function distributeSeats(legs: ExtractedBooking[]): ExtractedBooking[] {
  const seats = legs.at(-1)?.seats ?? [];
  const hasEarlierSeats = legs.slice(0, -1).some((leg) => leg.seats?.length);
  if (legs.length === 1 || seats.length === 0 || hasEarlierSeats) {
    return legs;
  }
  return legs.map((leg, legIndex) => ({
    ...addWarning(leg, { code: 'ambiguous_seats' }),
    seats: seats.filter((_, seatIndex) => seatIndex % legs.length === legIndex),
  }));
}

/** Lists routes, flight numbers and times in order, and gives each leg the next of each. */
export function readFlights(sourceText: string): ExtractedBooking[] {
  const text = sourceText
    .replace(ITINERARY_ROW, 'FLIGHT $1 ($3) ($4) $2 $5:$6 $7:$8 SEAT')
    .replace(LABELED_DOT_TIME, ':');
  const flightNumbers = findFlightNumbers(text);
  const routes = findFlightRoutes(text).slice(0, MAX_LEG_COUNT);
  const hasFlightWord =
    FLIGHT_WORD.test(text) && (flightNumbers.length > 0 || !GROUND_VEHICLE_WORD.test(text));
  const hasAirportCodes = text.includes(`(${routes[0]?.start.airportCode})`);
  if (!hasFlightWord && !(flightNumbers.length > 0 && hasAirportCodes)) {
    return [];
  }
  if (routes.length === 0 && flightNumbers.length === 1) {
    routes.push({ start: {}, end: {}, index: 0 });
  }
  const { dates, times } = findSchedule(text);
  // A route that is flown twice is found once.
  const hasUnreadLeg =
    flightNumbers.length > routes.length &&
    new Set(dates.map(({ date }) => date)).size > routes.length;
  const timesPerLeg = Math.min(Math.floor(times.length / routes.length), 2);

  const legs = routes.map((route, legIndex): ExtractedBooking => {
    const timeIndex = legIndex * timesPerLeg;
    const [departure, arrival] = orderTimes(text, times.slice(timeIndex, timeIndex + timesPerLeg));
    const departureDates = listDepartureDates(text, dates, departure, times[timeIndex - 1]);
    const isCertain =
      !hasUnreadLeg &&
      times.length === routes.length * timesPerLeg &&
      new Set(departureDates.map(({ date }) => date.slice(-5))).size === 1;
    const routeSeats = findRouteSeats(text, route);
    const legText = text.slice(legIndex === 0 ? 0 : route.index, routes[legIndex + 1]?.index);
    return {
      type: 'flight',
      serviceNumber: flightNumbers.length === routes.length ? flightNumbers[legIndex] : undefined,
      seats:
        routeSeats.length > 0
          ? routeSeats
          : findSeats(legText).filter((seat) => /[A-L]/.test(seat)),
      start: createStart(route, departureDates[0], departure),
      end: { ...route.end, time: arrival?.time },
      warnings: isCertain ? [] : [{ code: 'several_dates' }],
    };
  });
  return distributeSeats(checkLegOrder(legs));
}
