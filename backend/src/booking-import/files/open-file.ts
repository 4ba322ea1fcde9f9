import { isUtf8 } from 'node:buffer';
import PostalMime from 'postal-mime';
import { findCharset } from '../../media/decode-text.ts';
import { detectMime, PASS_MIME, XLSX_MIME } from '../../media/detect-mime.ts';
import { IMAGE_MIMES } from '../../media/images.ts';
import type { TripDates } from '../booking-reader.ts';
import {
  assertBookingCount,
  assertFileCount,
  OCR_TIMEOUT_SHARE,
  UnreadableFileError,
} from '../import-limits.ts';
import { hasConfirmationProse } from '../local-reader/has-confirmation-prose.ts';
import { addLocalReading } from '../local-reader/read-bookings-locally.ts';
import { cleanBooking } from '../proposals/clean-booking.ts';
import { readCalendar } from '../structured/calendar/read-calendar.ts';
import { readCsvItinerary, readWorkbookItinerary } from '../structured/table/read-itinerary.ts';
import { normalizeCharacters } from '../text/normalize-text.ts';
import { decodeMarkup } from './decode-markup.ts';
import { convertToFailure, type FileContent, type FileFailure } from './file-content.ts';
import { findUnsupportedProblem } from './find-unsupported-problem.ts';
import { readArchive } from './read-archive.ts';
import {
  readHtmlDocument,
  readImageDocument,
  readPdfDocument,
  readTextDocument,
} from './read-document.ts';

async function readText(text: string, mime: string, trip: TripDates): Promise<FileContent> {
  const isFullyQuoted = text.startsWith('>') && !/^[^>\n]/m.test(text);
  if (isFullyQuoted) {
    return readContent(Buffer.from(text.replace(/^[> ]*> ?/gm, '')), trip);
  }
  if (mime === 'text/html') {
    return readHtmlDocument(text, trip);
  }
  if (mime === 'text/plain' && hasConfirmationProse(text, trip)) {
    return readTextDocument(text, trip);
  }
  const plan = mime === 'text/calendar' ? readCalendar(text, trip) : readCsvItinerary(text, trip);
  return plan ? { ...plan, sources: [] } : readTextDocument(text, trip);
}

async function readTextFile(bytes: Buffer, mime: string, trip: TripDates): Promise<FileContent> {
  const content = await readText(decodeMarkup(bytes), mime, trip);
  return findCharset(bytes)
    ? content
    : { ...content, notices: [...(content.notices ?? []), { code: 'assumed_charset' }] };
}

async function readEmail(bytes: Buffer, trip: TripDates): Promise<FileContent> {
  // An editor or a clipboard can add a byte-order mark or non-breaking spaces to the headers.
  const source = isUtf8(bytes) ? bytes.toString().trimStart().replaceAll('\u00a0', ' ') : bytes;
  const email = await PostalMime.parse(source, { forceRfc822Attachments: true });
  const { subject = '', html, text = '' } = email;
  assertFileCount(email.attachments.length);
  const body = html
    ? readHtmlDocument(html, trip, subject)
    : readTextDocument(normalizeCharacters(`${subject}\n\n${text}`), trip);
  // `content` is a string only with the `attachmentEncoding` option.
  const innerFiles = email.attachments.map(({ content }) => Buffer.from(content as ArrayBuffer));
  return { ...body, isEmail: true, innerFiles };
}

async function readContent(
  bytes: Buffer,
  trip: TripDates,
  ocrDeadline?: number,
): Promise<FileContent> {
  const mime = await detectMime(bytes);
  const problem = findUnsupportedProblem(bytes, mime);
  if (problem) {
    throw new UnreadableFileError(problem);
  }
  switch (mime) {
    case 'message/rfc822':
      return readEmail(bytes, trip);
    case PASS_MIME:
    case 'application/zip':
      return readArchive(bytes, trip);
    case XLSX_MIME:
      return { ...(await readWorkbookItinerary(bytes, trip)), sources: [] };
    case 'application/pdf':
      return readPdfDocument(bytes, trip, ocrDeadline);
    case 'text/calendar':
    case 'text/html':
    case 'text/plain':
      return readTextFile(bytes, mime, trip);
    default:
      if (!IMAGE_MIMES.includes(mime)) {
        throw new UnreadableFileError({ code: 'unsupported_file' });
      }
      return readImageDocument(bytes, trip, ocrDeadline);
  }
}

/**
 * Reads one file, without the files inside it. Never rejects. A few bytes can make it use any amount
 * of time and memory, so the server calls it only through `UnpackPool`, which kills it after
 * `timeoutMs`. Its result is bounded.
 */
export async function openFile(
  bytes: Buffer,
  trip: TripDates,
  timeoutMs = Infinity,
): Promise<FileContent | FileFailure> {
  try {
    const ocrDeadline = performance.now() + OCR_TIMEOUT_SHARE * timeoutMs;
    const content = await readContent(bytes, trip, ocrDeadline);
    assertBookingCount(content.bookings.length);
    return {
      ...content,
      bookings: content.bookings.map(cleanBooking),
      sources: content.sources.map((source) => addLocalReading(source, trip)),
    };
  } catch (error) {
    return convertToFailure(error);
  }
}
