import type { TripDates } from '../booking-reader.ts';
import { CELL_SEPARATOR } from '../text/align-columns.ts';
import { findDates } from '../text/find-dates.ts';
import { normalizeText } from '../text/normalize-text.ts';
import { detectLanguage } from '../vocabulary/find-terms.ts';
import type { Line } from './document/document.ts';
import { includesConcept } from './document/labels.ts';
import { parseDocument } from './document/parse-document.ts';
import { findCodes, isLabeledCode } from './fields/find-codes.ts';

const SAMPLE_LENGTH = 4_000;
/** In prose, a comma is followed by a space, or stands in an amount. */
const DELIMITED_ROW = /[\t;|]|,(?! |$|\d\d ?(?:€|$))|(?:,.*){3}/;
const MIN_PROSE_SHARE = 0.5;

function countCells(row: string): number {
  return row.split('\t').length;
}

function parseLines(rows: readonly string[], trip: TripDates): Line[] {
  const text = normalizeText(rows.join('\n').replaceAll('\t', CELL_SEPARATOR));
  return parseDocument(text, { language: detectLanguage(text), trip }).lines;
}

/** A confirmation that is copied from a web page has tabs between cells, and its code above its dates. */
function hasCodeAboveDates(rows: readonly string[], trip: TripDates): boolean {
  const dateIndex = rows.findIndex((row) => findDates(row).length > 0);
  const leadingRows = rows.slice(0, Math.max(dateIndex, 0)).filter((row) => row.includes('\t'));
  // A spreadsheet's rows all have the same number of cells.
  const otherRows = leadingRows.filter((row) => countCells(row) !== countCells(rows[dateIndex]));
  return findCodes(parseLines(otherRows, trip)).some(isLabeledCode);
}

/**
 * Tells a confirmation from a CSV itinerary, which lines such as "Fri, 11 June" also parse as.
 * Outside any table, a confirmation has a labelled code or says that something is booked.
 */
export function hasConfirmationProse(rawText: string, trip: TripDates): boolean {
  const rows = rawText.slice(0, SAMPLE_LENGTH).split(/\n+/);
  if (hasCodeAboveDates(rows, trip)) {
    return true;
  }
  const proseRows = rows.filter((row) => !DELIMITED_ROW.test(row));
  const lines = parseLines(proseRows, trip);
  const undelimitedCount = proseRows.filter((row) => row && !row.includes(',')).length;
  const hasBookingTerm = lines.some(({ terms }) => includesConcept(terms, 'booking', 'confirmed'));
  return (
    undelimitedCount > 0 &&
    (findCodes(lines).some(isLabeledCode) ||
      (hasBookingTerm && undelimitedCount >= MIN_PROSE_SHARE * rows.length))
  );
}
