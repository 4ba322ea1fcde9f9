import type {
  BookingReadRequest,
  ExtractedBooking,
} from '@daybyday/backend/booking-import/booking-reader';
import { findConfirmationCodes } from '@daybyday/backend/booking-import/text/find-codes';
import { readFlights } from './read-flights.ts';
import { readStay } from './read-stay.ts';

const SEVERAL_CODES_WARNING = 'This booking has several reference numbers. Check the code.';

/** The headers of a forwarded email, whose date is not a travel date. */
const FORWARDED_HEADERS =
  /^(?:DATE:.*\n)?FROM:.*@.*\n(?:(?:DATE|SENT|TO|CC|REPLY-TO|SUBJECT):.*\n){0,6}/gm;
const PREVIOUS_SCHEDULE = /^(?:WAS|OLD|PREVIOUS(?:LY)?|ORIGINAL(?:LY)?)\b.*/gm;
const LINK = /HTTPS?:\/\/\S+/g;
const CANCELLATION =
  /(?<!\b(?:IF|WHEN|ONCE|UNLESS|EVENT|CASE)\b[^.]{0,80})\b(?:(?:BEEN|WE HAVE|WE['’]VE|WAS|IS|IS NOW|SUCCESSFULLY|BOOKING|RESERVATION|STATUS:) (?:CANCELL?ED|CALLED OFF)|CANCELL?ATION (?:IS )?CONFIRM)/;

function prepareText(text: string): string {
  return text
    .toUpperCase()
    .replace(FORWARDED_HEADERS, (headers) => `${/(?<=^SUBJECT: ).*/m.exec(headers) ?? ''}\n`)
    .replace(PREVIOUS_SCHEDULE, '')
    .replace(LINK, '');
}

function readText(sourceText: string): ExtractedBooking[] {
  const text = prepareText(sourceText);
  const codes = [...new Set(findConfirmationCodes(text))];
  if (codes.length === 0) {
    return [];
  }
  const isCancelled = CANCELLATION.test(text);
  const stay = readStay(text);
  const bookings = stay ? [stay] : readFlights(text);
  if (bookings.length === 0 && isCancelled) {
    bookings.push({ type: 'other', start: {}, end: {} });
  }
  const hasCodePerLeg = codes.length === bookings.length;
  const codeWarnings = codes.length > 1 && !hasCodePerLeg ? [SEVERAL_CODES_WARNING] : [];
  return bookings.map((booking, index) => ({
    ...booking,
    isCancelled,
    confirmationCode: codes[hasCodePerLeg ? index : 0],
    warnings: [...(booking.warnings ?? []), ...codeWarnings],
  }));
}

/**
 * Stands in for the model when there is no API key. It reads English flight and hotel
 * confirmations that have a labelled code, and no images. Its rules work on upper-case text.
 */
export async function readBookingsByRules({
  sources,
}: BookingReadRequest): Promise<ExtractedBooking[]> {
  const readings = sources.map((source) => (source.kind === 'image' ? [] : readText(source.text)));
  return readings.find((bookings) => bookings.length > 0) ?? [];
}
