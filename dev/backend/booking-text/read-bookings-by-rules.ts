import type {
  BookingReadRequest,
  ExtractedBooking,
} from '@daybyday/backend/booking-import/booking-reader';
import { findConfirmationCodes } from '@daybyday/backend/booking-import/text/find-codes';
import { findTimes } from '@daybyday/backend/booking-import/text/find-times';
import type { BookingWarning } from '@daybyday/core';
import { readFlights } from './read-flights.ts';
import { readStays } from './read-stay.ts';

/** The headers of a forwarded email, whose date is not a travel date. */
const FORWARDED_HEADERS =
  /^(?:DATE:.*\n)?FROM:.*@.*\n(?:(?:DATE|SENT|TO|CC|REPLY-TO|SUBJECT):.*\n){0,6}/gm;
const PREVIOUS_LABEL = String.raw`(?:WAS|OLD|PREVIOUS(?:LY)?|ORIGINAL(?:LY)?)\b`;
/** The old values in a schedule change: a section, a line, or a part of a sentence. */
const PREVIOUS_SCHEDULE = new RegExp(
  [
    String.raw`^${PREVIOUS_LABEL} (\w+)[^]{0,400}?(?=^(?:NEW|UPDATED|REVISED) \1)`,
    String.raw`^${PREVIOUS_LABEL}.*`,
    String.raw`\(${PREVIOUS_LABEL}[^)\n]{0,60}\)`,
    String.raw`\bINSTEAD OF [^.\n]{0,40}`,
    String.raw`(?<=CHANGED|MOVED|RESCHEDULED) FROM [^.\n]{1,40}? TO\b`,
  ].join('|'),
  'gm',
);
const LINK = /HTTPS?:\/\/\S+/g;
/** A condition before it or a deadline after it makes the phrase part of a cancellation policy. */
const CANCELLATION =
  /(?<!\b(?:IF|WHEN|ONCE|UNLESS|EVENT|CASE)\b[^.]{0,80}|(?:\bANY|\bNOT|N['’]T) )\b(?:(?:BEEN|WE HAVE|WE['’]VE|WAS|IS|IS NOW|SUCCESSFULLY|BOOKING|RESERVATION|STATUS:) (?:CANCELL?ED(?! (?:LESS|MORE|WITHIN|BEFORE|AFTER|UP TO|AT LEAST)\b)|CALLED OFF)|CANCELL?ATION (?:IS )?CONFIRM)/;
/** What follows this replaces the cancelled flight. */
const REBOOKING = /\b(?:HAVE|['’]VE|BEEN) RE-?BOOKED (?:YOU )?ON(?:TO)?\b/;

function prepareText(text: string): string {
  return text
    .toUpperCase()
    .replace(FORWARDED_HEADERS, (headers) => `${/(?<=^SUBJECT: ).*/m.exec(headers) ?? ''}\n`)
    .replace(PREVIOUS_SCHEDULE, '')
    .replace(LINK, '');
}

/** A stay's email that mentions flights has a flight only if it gives the number and the airports. */
function readLegs(text: string): ExtractedBooking[] {
  const stays = readStays(text);
  const flights = readFlights(text);
  return stays.length > 0
    ? [...flights.filter(({ serviceNumber, end }) => serviceNumber && end.airportCode), ...stays]
    : flights;
}

/** Codes with no schedule between them, such as an agency's and an airline's, are for every leg. */
function hasScheduleBetweenCodes(text: string, codes: readonly string[]): boolean {
  const indexes = codes.map((code) => text.indexOf(code));
  return indexes
    .slice(1)
    .every((endIndex, index) => findTimes(text.slice(indexes[index], endIndex)).length > 0);
}

/** An airline's record locator has six characters. */
function chooseCode({ type }: ExtractedBooking, codes: readonly string[]): string {
  return codes.find((code) => type === 'flight' && code.length === 6) ?? codes[0];
}

function readText(sourceText: string): ExtractedBooking[] {
  const text = prepareText(sourceText);
  const codes = [...new Set(findConfirmationCodes(text))];
  if (codes.length === 0) {
    return [];
  }
  const rebookingText = text.split(REBOOKING).slice(1).at(-1);
  const isCancelled = !rebookingText && CANCELLATION.test(text);
  const bookings = readLegs(rebookingText ?? text);
  if (bookings.length === 0 && isCancelled) {
    bookings.push({ type: 'other', start: {}, end: {} });
  }
  const hasCodePerLeg =
    bookings.every(({ type }) => type === 'flight') &&
    codes.length === bookings.length &&
    hasScheduleBetweenCodes(text, codes);
  const codeWarnings: BookingWarning[] =
    codes.length > 1 && !hasCodePerLeg ? [{ code: 'several_confirmation_codes' }] : [];
  return bookings.map((booking, index) => ({
    ...booking,
    isCancelled,
    confirmationCode: hasCodePerLeg ? codes[index] : chooseCode(booking, codes),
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
