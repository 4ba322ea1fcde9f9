import { findExceededLimit, normalizeImage } from '../../media/images.ts';
import type { BookingSource, ExtractedBooking, TripDates } from '../booking-reader.ts';
import { assertWithinLimit, createLimitError, MAX_TEXT_LENGTH } from '../import-limits.ts';
import { addPrintedDates } from '../structured/add-printed-dates.ts';
import { parseHtml } from '../structured/parse-html.ts';
import { readBoardingPassBarcodes } from '../structured/read-boarding-pass-barcode.ts';
import { readSchemaOrg } from '../structured/read-schema-org.ts';
import { parseLenientJson } from '../structured/json-values.ts';
import { listDistinctTimes } from '../text/find-times.ts';
import { normalizeText } from '../text/normalize-text.ts';
import { readPdf } from './read-pdf.ts';
import { scanBarcodes } from './scan-barcodes.ts';
import { sliceImage } from './slice-image.ts';

/** The content of one document, or of one email with its attachments. */
export interface Confirmation {
  /** What structured data states. */
  bookings: ExtractedBooking[];
  /** What a `BookingReader` can read. */
  sources: BookingSource[];
}

const BARCODE_EDGE_PIXELS = 3_000;
/** A code that is cropped to its edges is found only with a margin around it. */
const BARCODE_MARGIN_PIXELS = 16;

function limitText(rawText: string): string {
  const text = normalizeText(rawText);
  assertWithinLimit(text.length, MAX_TEXT_LENGTH, 'characters');
  return text;
}

export function readTextDocument(rawText: string, trip: TripDates): Confirmation {
  const text = limitText(rawText);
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

export async function readPdfDocument(bytes: Buffer, trip: TripDates): Promise<Confirmation> {
  const { text, barcodes } = await readPdf(bytes);
  return {
    bookings: readBoardingPassBarcodes(barcodes.join('\n'), trip),
    sources: [{ kind: 'pdf', bytes, text: limitText(text) }],
  };
}

export async function readImageDocument(bytes: Buffer, trip: TripDates): Promise<Confirmation> {
  const exceededLimit = await findExceededLimit(bytes);
  if (exceededLimit) {
    const { limit, unit } = exceededLimit;
    throw createLimitError(limit, unit === 'megapixels' ? unit : 'edge_pixels');
  }
  const margin = BARCODE_MARGIN_PIXELS;
  const png = await normalizeImage(bytes, BARCODE_EDGE_PIXELS)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: 'white' })
    .toColourspace('b-w')
    .png({ compressionLevel: 0 })
    .toBuffer();
  const jpegs = await sliceImage(bytes);
  return {
    bookings: readBoardingPassBarcodes((await scanBarcodes(png)).join('\n'), trip),
    sources: jpegs.map((jpeg) => ({ kind: 'image', bytes: jpeg })),
  };
}
