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
  const texts = sources.map((source) => (source.kind === 'image' ? '' : source.text));
  const text = texts.join('\n').normalize('NFKD').toUpperCase().trim();
  return bookings.map((booking) => {
    const values = [
      { label: 'the code', value: booking.confirmationCode },
      ...(booking.seats ?? []).map((value) => ({ label: 'seat', value })),
    ];
    const warnings = values
      .filter(({ value }) => text && value && !isPrinted(value, text))
      .map(
        ({ label, value }) => `I couldn't find ${label} ${value} in the booking's text. Check it.`,
      );
    return { ...booking, warnings: [...(booking.warnings ?? []), ...warnings] };
  });
}
