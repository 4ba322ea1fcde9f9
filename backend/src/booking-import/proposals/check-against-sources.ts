import type { BookingWarning } from '@daybyday/core';
import type { BookingSource, ExtractedBooking } from '../booking-reader.ts';
import { createComparisonKey } from '../text/normalize-text.ts';

/** Finds `value` as a whole token. Separators, and characters such as 番, may stand inside it. */
function isPrinted(value: string, text: string): boolean {
  const characters = [...createComparisonKey(value).slice(0, 120)];
  const pattern = String.raw`(?<![A-Z\d])0{0,3}${characters.join(String.raw`[^A-Z\d]{0,3}`)}(?![A-Z\d])`;
  return new RegExp(pattern, 'u').test(text);
}

/** Warns of each code and seat that a reader returned and the text of `sources` does not contain. */
export function checkAgainstSources(
  bookings: readonly ExtractedBooking[],
  sources: readonly BookingSource[],
): ExtractedBooking[] {
  const texts = sources.map((source) => source.text);
  const text = texts.join('\n').normalize('NFKD').toUpperCase().trim();
  const isMissing = (value: string): boolean => text !== '' && !isPrinted(value, text);
  // The labels in "Row F, Seat 12" may be translated.
  const isSeatMissing = (seat: string): boolean =>
    (seat.match(/\w*\d\w*/g) ?? [seat]).some(isMissing);
  return bookings.map((booking) => {
    const { confirmationCode, seats = [] } = booking;
    const warnings: BookingWarning[] = [];
    if (confirmationCode && isMissing(confirmationCode)) {
      warnings.push({ code: 'confirmation_code_not_in_source', confirmationCode });
    }
    for (const seat of seats.filter(Boolean).filter(isSeatMissing)) {
      warnings.push({ code: 'seat_not_in_source', seat });
    }
    return { ...booking, warnings: [...(booking.warnings ?? []), ...warnings] };
  });
}
