import { findExceededLimit } from '../../media/images.ts';
import type { BookingSource, ExtractedBooking, TripDates } from '../booking-reader.ts';
import { assertWithinLimit, createLimitError, MAX_TEXT_LENGTH } from '../import-limits.ts';
import { addPrintedDates } from '../structured/add-printed-dates.ts';
import { parseHtml } from '../structured/parse-html.ts';
import { readBoardingPassBarcodes } from '../structured/read-boarding-pass-barcode.ts';
import { readSchemaOrg } from '../structured/read-schema-org.ts';
import { parseLenientJson } from '../structured/json-values.ts';
import { alignColumns } from '../text/align-columns.ts';
import { listDistinctTimes } from '../text/find-times.ts';
import { normalizeText } from '../text/normalize-text.ts';
import { readImage } from './read-image.ts';
import { readPdf } from './read-pdf.ts';

/** The content of one document, or of one email with its attachments. */
export interface Confirmation {
  /** What structured data states. */
  bookings: ExtractedBooking[];
  /** What a `BookingReader` can read. */
  sources: BookingSource[];
}

function limitText(rawText: string): string {
  const text = normalizeText(rawText);
  assertWithinLimit(text.length, MAX_TEXT_LENGTH, 'characters');
  return text;
}

export function readTextDocument(rawText: string, trip: TripDates): Confirmation {
  const text = limitText(alignColumns(rawText));
  const linkedData = /^[[{]/.test(text) ? parseLenientJson(text) : undefined;
  return {
    // A barcode's fields are padded with spaces, which only `rawText` still has.
    bookings: [...readSchemaOrg(linkedData, trip), ...readBoardingPassBarcodes(rawText, trip)],
    sources: text ? [{ kind: 'text', text }] : [],
  };
}

export function readHtmlDocument(html: string, trip: TripDates, heading = ''): Confirmation {
  const content = parseHtml(html);
  const text = limitText(`${heading}\n\n${content.text}`);
  const bookings = addPrintedDates(readSchemaOrg(content.linkedData, trip), text);
  const printedTimes = listDistinctTimes(text);
  return {
    bookings: bookings.map((booking) => ({ ...booking, printedTimes })),
    sources: text ? [{ kind: 'text', text }] : [],
  };
}

export async function readPdfDocument(
  bytes: Buffer,
  trip: TripDates,
  ocrDeadline = Infinity,
): Promise<Confirmation> {
  const { barcodes, ...content } = await readPdf(bytes, ocrDeadline);
  return {
    bookings: readBoardingPassBarcodes(barcodes.join('\n'), trip),
    sources: [{ kind: 'pdf', bytes, ...content, text: limitText(content.text) }],
  };
}

export async function readImageDocument(
  bytes: Buffer,
  trip: TripDates,
  ocrDeadline = Infinity,
): Promise<Confirmation> {
  const exceededLimit = await findExceededLimit(bytes);
  if (exceededLimit) {
    const { limit, unit } = exceededLimit;
    throw createLimitError(limit, unit === 'megapixels' ? unit : 'edge_pixels');
  }
  const { barcodes, sources } = await readImage(bytes, ocrDeadline);
  return { bookings: readBoardingPassBarcodes(barcodes.join('\n'), trip), sources };
}
