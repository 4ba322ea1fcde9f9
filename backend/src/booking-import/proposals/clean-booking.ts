import { isValidTimezone, timeSchema } from '@daybyday/core';
import type { BookingEndpoint, ExtractedBooking } from '../booking-reader.ts';
import { removeCarrierCode } from '../text/find-codes.ts';
import { normalizeCharacters } from '../text/normalize-text.ts';

const MAX_VALUE_LENGTH = 120;
const MAX_ADDRESS_LENGTH = 500;
/** Leaves room in an event's note for the address. */
const MAX_IMPORTED_NOTE_LENGTH = 9_000;
const MAX_DETAIL_LENGTH = 40;
const RENTAL_NAME = /\b(rental|hire|rent.a.car|mietwagen)\b/i;
const MAX_SEAT_COUNT = 50;

/** Returns `text` as one storable line, or undefined if it has no letter or digit. */
export function cleanText(
  text: string | undefined,
  maxLength = MAX_VALUE_LENGTH,
): string | undefined {
  const line = normalizeCharacters(text ?? '')
    .replace(/\s+/g, ' ')
    .trim();
  // Cutting can leave half of a surrogate pair.
  return /[\p{L}\p{N}]/u.test(line)
    ? line
        .slice(0, maxLength)
        .replace(/\p{Cs}/u, '')
        .trim()
    : undefined;
}

export function cleanNote(note = ''): string | undefined {
  return normalizeCharacters(note.slice(0, MAX_IMPORTED_NOTE_LENGTH)).trim() || undefined;
}

function cleanEndpoint(endpoint: BookingEndpoint, isFlight: boolean): BookingEndpoint {
  const { timezone, locationName } = endpoint;
  // "Goa" is a name, whereas GOA is the code of Genoa.
  const isProperName = /^\p{Lu}\p{Ll}/u.test(locationName ?? '');
  const airportCode = endpoint.airportCode || (isProperName ? undefined : locationName);
  return {
    ...endpoint,
    time: timeSchema.safeParse(endpoint.time?.padStart(5, '0')).data,
    locationName: cleanText(locationName || airportCode),
    // Railway stations have three-letter codes too, which name unrelated airports.
    airportCode: isFlight ? airportCode?.toUpperCase().match(/^[A-Z]{3}$/)?.[0] : undefined,
    timezone: timezone && isValidTimezone(timezone) ? timezone : undefined,
  };
}

/** Writes `tp0208` as `TP 208`, so that every source names a flight alike. */
function formatFlightNumber(flightNumber: string): string {
  return flightNumber.toUpperCase().replace(/^([A-Z]{2,3}|[A-Z]\d|\d[A-Z]) ?0*(?=\d)/, '$1 ');
}

/** A sender that has only the dates of a stay writes them as midnight, in any zone. */
function hasPlaceholderTimes({ type, start, end }: ExtractedBooking): boolean {
  return type === 'lodging' && start.time === '00:00' && end.time === '00:00';
}

/** Drops the values that a record could not store, and gives the others one spelling. */
export function cleanBooking(booking: ExtractedBooking): ExtractedBooking {
  const isFlight = booking.type === 'flight';
  const code = cleanText(booking.confirmationCode);
  const serviceNumber = cleanText(booking.serviceNumber, MAX_DETAIL_LENGTH);
  const [start, end] = [booking.start, booking.end]
    .map((endpoint) => (hasPlaceholderTimes(booking) ? { ...endpoint, time: undefined } : endpoint))
    .map((endpoint) => cleanEndpoint(endpoint, isFlight));
  return {
    ...booking,
    isRental:
      booking.type === 'transport' &&
      (booking.isRental ?? RENTAL_NAME.test(`${booking.name} ${booking.provider}`)),
    name: cleanText(booking.name),
    coach: cleanText(booking.coach, MAX_DETAIL_LENGTH),
    terminal: cleanText(booking.terminal, MAX_DETAIL_LENGTH),
    phone: cleanText(booking.phone, MAX_DETAIL_LENGTH),
    venueName: cleanText(booking.venueName),
    address: cleanText(booking.address, MAX_ADDRESS_LENGTH),
    note: cleanNote(booking.note),
    townName: cleanText(booking.townName),
    provider: cleanText(booking.provider),
    serviceNumber: isFlight && serviceNumber ? formatFlightNumber(serviceNumber) : serviceNumber,
    confirmationCode: isFlight && code ? removeCarrierCode(code).toUpperCase() : code,
    seats: booking.seats
      ?.slice(0, MAX_SEAT_COUNT)
      .flatMap((seat) => cleanText(isFlight ? seat.replace(/^0+/, '').toUpperCase() : seat) ?? []),
    start,
    end,
  };
}
