import type { TripDates } from '../booking-reader.ts';
import { normalizeText } from '../text/normalize-text.ts';
import { detectLanguage } from '../vocabulary/find-terms.ts';
import { includesConcept } from './document/labels.ts';
import { parseDocument } from './document/parse-document.ts';
import { findCodes, isLabeledCode } from './fields/find-codes.ts';

const SAMPLE_LENGTH = 4_000;
/** In prose, a comma is followed by a space, or stands in an amount. */
const DELIMITED_ROW = /[\t;|]|,(?! |$|\d\d ?(?:€|$))|(?:,.*){3}/;
const MIN_PROSE_SHARE = 0.5;

/**
 * Tells a confirmation from a CSV itinerary, which lines such as "Fri, 11 June" also parse as.
 * Outside any table, a confirmation has a labelled code or says that something is booked.
 */
export function hasConfirmationProse(rawText: string, trip: TripDates): boolean {
  const rows = rawText.slice(0, SAMPLE_LENGTH).split(/\n+/);
  const proseRows = rows.filter((row) => !DELIMITED_ROW.test(row));
  const prose = normalizeText(proseRows.join('\n'));
  const { lines } = parseDocument(prose, { language: detectLanguage(prose), trip });
  const undelimitedCount = proseRows.filter((row) => row && !row.includes(',')).length;
  const hasBookingTerm = lines.some(({ terms }) => includesConcept(terms, 'booking', 'confirmed'));
  return (
    undelimitedCount > 0 &&
    (findCodes(lines).some(isLabeledCode) ||
      (hasBookingTerm && undelimitedCount >= MIN_PROSE_SHARE * rows.length))
  );
}
