import type { EventType } from '@daybyday/core';
import type { BookingEndpoint, ExtractedBooking, TripDates } from '../booking-reader.ts';
import { fillMissing } from '../fill-missing.ts';
import { assertBookingCount } from '../import-limits.ts';
import { parseDateTime } from '../text/parse-date-time.ts';
import { formatSeats } from './find-seats.ts';
import { getObject, getText, listObjects, type JsonObject } from './json-values.ts';
import { readBoardingPassBarcodes } from './read-boarding-pass-barcode.ts';

/** Matches the type of a reservation or of what it is for. */
const TYPE_PATTERNS: [EventType, RegExp][] = [
  ['flight', /flight/i],
  ['lodging', /lodging|hotel|hostel/i],
  ['meal', /food|restaurant/i],
  ['transport', /\b(train|bus|boat)(reservation|trip)|taxi|rentalcar/i],
];

/** Returns every object in `linkedData`, with each `{"@id": …}` reference filled from its target. */
function listNodes(linkedData: unknown): JsonObject[] {
  const nodes = new Set(listObjects(linkedData));
  for (const node of nodes) {
    listObjects(Object.values(node)).forEach((child) => nodes.add(child));
  }
  const identifiedNodes = [...nodes].filter((node) => node['@id']);
  const isReference = (node: JsonObject): boolean => Object.keys(node).length === 1;
  const targetById = new Map(
    identifiedNodes.filter((node) => !isReference(node)).map((node) => [node['@id'], node]),
  );
  for (const reference of identifiedNodes.filter(isReference)) {
    // Inheriting copies nothing, and `Object.hasOwn` still tells a reference from its target.
    Object.setPrototypeOf(reference, targetById.get(reference['@id']) ?? null);
  }
  return [...nodes];
}

function formatAddress(location: unknown): string | undefined {
  const { address } = getObject(location);
  const { streetAddress, postalCode, addressLocality, addressCountry } = getObject(address);
  const parts = [streetAddress, postalCode, addressLocality, addressCountry];
  return parts.flatMap((part) => getText(part) ?? []).join(', ') || getText(address);
}

function readEndpoint(dateTimes: unknown[], location: unknown): BookingEndpoint {
  // Some senders split a value over two properties, such as `checkinDate` and `checkinTime`.
  const dateTime = dateTimes.map((value) => parseDateTime(getText(value))).reduce(fillMissing);
  return {
    ...dateTime,
    timezone: getText(...listObjects(dateTimes).map((value) => value.timezone)),
    locationName: getText(location),
    airportCode: getText(getObject(location).iataCode),
  };
}

function readEndpoints(
  reservation: JsonObject,
  subject: JsonObject,
): Pick<ExtractedBooking, 'start' | 'end'> {
  const findLocation = (prefix: string): unknown =>
    ['Airport', 'Station', 'BusStop', 'BoatTerminal']
      .map((suffix) => subject[prefix + suffix])
      .find(Boolean);
  const { checkinTime, checkinDate, startTime, pickupTime, pickupLocation } = reservation;
  const { checkoutTime, checkoutDate, endTime, dropoffTime, dropoffLocation } = reservation;
  return {
    start: readEndpoint(
      [
        checkinTime,
        checkinDate,
        startTime,
        pickupTime,
        subject.departureTime,
        subject.departureDay,
        subject.startDate,
      ],
      pickupLocation ?? findLocation('departure'),
    ),
    end: readEndpoint(
      [checkoutTime, checkoutDate, endTime, dropoffTime, subject.arrivalTime, subject.endDate],
      dropoffLocation ?? findLocation('arrival'),
    ),
  };
}

function readServiceNumber(subject: JsonObject): string | undefined {
  const flightNumber = getText(subject.flightNumber);
  const airlineCode = getText(getObject(subject.airline ?? subject.provider).iataCode);
  if (airlineCode && /^\d+$/.test(flightNumber ?? '')) {
    return `${airlineCode} ${flightNumber}`;
  }
  return getText(flightNumber, subject.trainNumber, subject.busNumber);
}

/** On a train, the section is the coach, and on a plane the cabin. */
function readSeats({ seatNumber, seatRow, seatSection }: JsonObject, type: EventType): string[] {
  return formatSeats([getText(seatNumber) ?? []].flat(), {
    row: getText(seatRow),
    section: type === 'activity' ? getText(seatSection) : undefined,
  });
}

function readReservation(reservation: JsonObject, subject: JsonObject): ExtractedBooking {
  const typeNames = `${getText(reservation['@type'])} ${getText(subject['@type'])}`;
  const { airline, trainCompany, busCompany, rentalCompany, provider } = subject;
  const { reservationStatus, reservationNumber, reservationId, confirmationNumber } = reservation;
  const statuses = [reservationStatus, getObject(reservationStatus)['@id'], subject.eventStatus];
  const type = TYPE_PATTERNS.find(([, pattern]) => pattern.test(typeNames))?.[0] ?? 'activity';
  const ticketedSeats = listObjects(reservation.reservedTicket).flatMap((ticket) =>
    readSeats(getObject(ticket.ticketedSeat), type),
  );
  const firstTicket = getObject(reservation.reservedTicket);
  return {
    type,
    isCancelled: statuses.some((status) => /cancel/i.test(getText(status) ?? '')),
    name: getText(subject, reservation.reservationFor),
    address: formatAddress(subject.location ?? reservation.pickupLocation ?? subject),
    venueName: getText(subject.location),
    provider: getText(
      airline,
      trainCompany,
      busCompany,
      rentalCompany,
      provider,
      reservation.provider,
    ),
    serviceNumber: readServiceNumber(subject),
    confirmationCode: getText(reservationNumber, reservationId, confirmationNumber),
    seats: [reservation.airplaneSeat, ...ticketedSeats].flatMap((seat) => getText(seat) ?? []),
    isRental: /rentalcar/i.test(typeNames) || undefined,
    coach: /train/i.test(typeNames)
      ? getText(getObject(firstTicket.ticketedSeat).seatSection)
      : undefined,
    terminal: getText(subject.departureTerminal, subject.departurePlatform),
    phone: getText(
      ...listObjects([subject, subject.location, reservation.pickupLocation]).map(
        ({ telephone }) => telephone,
      ),
    ),
    price: getText(reservation.totalPrice, reservation.price),
    currency: getText(reservation.priceCurrency),
    ...readEndpoints(reservation, subject),
    isOffsetUnreliable: true,
  };
}

/** Takes the date from the ticket's barcode if the markup's date is missing or ambiguous. */
function applyTicketDate(
  booking: ExtractedBooking,
  reservation: JsonObject,
  trip: TripDates,
): ExtractedBooking {
  const { start } = booking;
  const token = getText(reservation.ticketToken, getObject(reservation.reservedTicket).ticketToken);
  if (!token || (start.date && !start.isDateOrderAmbiguous)) {
    return booking;
  }
  const date = readBoardingPassBarcodes(token, trip, start.date).find(
    (leg) => leg.start.airportCode === start.airportCode,
  )?.start.date;
  return date
    ? {
        ...booking,
        start: { ...start, date, isDateOrderAmbiguous: false },
        end: { ...booking.end, date: undefined },
      }
    : booking;
}

/** Reads the schema.org reservations in JSON-LD or microdata: one booking per leg and passenger. */
export function readSchemaOrg(linkedData: unknown, trip: TripDates): ExtractedBooking[] {
  const nodes = listNodes(linkedData);
  for (const { subReservation, reservationNumber, reservationId, reservationStatus } of nodes) {
    for (const part of listObjects(subReservation)) {
      part.reservationId ??= reservationNumber ?? reservationId;
      part.reservationStatus ??= reservationStatus;
    }
  }
  const reservations = nodes.filter(
    (node) => Object.hasOwn(node, '@type') && /reservation$/i.test(getText(node['@type']) ?? ''),
  );
  const legs = reservations.flatMap((reservation) => {
    const subjects = listObjects(reservation.reservationFor);
    return (subjects.length > 0 ? subjects : [{}]).map((subject) => ({ reservation, subject }));
  });
  assertBookingCount(legs.length);
  return legs.map(({ reservation, subject }) =>
    applyTicketDate(readReservation(reservation, subject), reservation, trip),
  );
}
