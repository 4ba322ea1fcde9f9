import { isUtf8 } from 'node:buffer';
import type { FileNotice, FileProblem } from '@daybyday/core';
import { unzipSync, type Unzipped } from 'fflate';
import PostalMime from 'postal-mime';
import { decodeText } from '../../media/decode-text.ts';
import { detectMime, PASS_MIME } from '../../media/detect-mime.ts';
import { IMAGE_MIMES } from '../../media/images.ts';
import type { TripDates } from '../booking-reader.ts';
import {
  assertBookingCount,
  assertFileCount,
  assertUnpackedSize,
  assertWithinLimit,
  MAX_ARCHIVE_BYTES,
  MAX_MARKUP_LENGTH,
  UnreadableFileError,
} from '../import-limits.ts';
import { cleanBooking } from '../proposals/clean-booking.ts';
import { readCalendar } from '../structured/read-calendar.ts';
import { readPass } from '../structured/read-pass.ts';
import { normalizeCharacters } from '../text/normalize-text.ts';
import {
  readHtmlDocument,
  readImageDocument,
  readPdfDocument,
  readTextDocument,
  type Confirmation,
} from './read-document.ts';

const PASS_JSON_PATH = /(^|\/)pass\.json$/;

export interface FileContent extends Confirmation {
  isEmail?: boolean;
  /** An email's attachments or a bundle's passes, not yet opened. */
  innerFiles?: Buffer[];
  notices?: FileNotice[];
}

export interface FileFailure {
  problem: FileProblem;
  /** For the log. A parser's message quotes its input, so only the error's name is kept. */
  errorName?: string;
}

function decodeMarkup(bytes: Buffer): string {
  const text = decodeText(bytes);
  assertWithinLimit(text.length, MAX_MARKUP_LENGTH, 'characters');
  return normalizeCharacters(text);
}

async function readText(text: string, mime: string, trip: TripDates): Promise<FileContent> {
  const isFullyQuoted = text.startsWith('>') && !/^[^>\n]/m.test(text);
  if (isFullyQuoted) {
    return readContent(Buffer.from(text.replace(/^[> ]*> ?/gm, '')), trip);
  }
  return mime === 'text/html' ? readHtmlDocument(text, trip) : readTextDocument(text, trip);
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

/** Inflates only `pass.json` and `.pkpass` entries. */
function unzipPasses(bytes: Buffer): Unzipped {
  let fileCount = 0;
  let byteCount = 0;
  return unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      const isNeeded = PASS_JSON_PATH.test(name) || name.endsWith('.pkpass');
      if (isNeeded) {
        byteCount += Math.max(size, originalSize);
        assertFileCount(++fileCount);
        assertUnpackedSize(byteCount, MAX_ARCHIVE_BYTES);
      }
      return isNeeded;
    },
  });
}

/** Reads a `.pkpass`, or a `.pkpasses` bundle of them. */
function readPassArchive(bytes: Buffer, trip: TripDates): FileContent {
  const entries = Object.entries(unzipPasses(bytes)).map(([name, content]) => ({
    isPassJson: PASS_JSON_PATH.test(name),
    content: Buffer.from(content),
  }));
  return {
    bookings: entries
      .filter(({ isPassJson }) => isPassJson)
      .flatMap(({ content }) => readPass(decodeMarkup(content), trip)),
    sources: [],
    innerFiles: entries.filter(({ isPassJson }) => !isPassJson).map(({ content }) => content),
  };
}

async function readContent(bytes: Buffer, trip: TripDates): Promise<FileContent> {
  const mime = await detectMime(bytes);
  switch (mime) {
    case 'message/rfc822':
      return readEmail(bytes, trip);
    case PASS_MIME:
    case 'application/zip':
      return readPassArchive(bytes, trip);
    case 'application/pdf':
      return readPdfDocument(bytes, trip);
    case 'text/calendar':
      return { bookings: readCalendar(decodeMarkup(bytes), trip), sources: [] };
    case 'text/html':
    case 'text/plain':
      return readText(decodeMarkup(bytes), mime, trip);
    default:
      if (!IMAGE_MIMES.includes(mime)) {
        throw new UnreadableFileError({ code: 'unsupported_file' });
      }
      return readImageDocument(bytes, trip);
  }
}

/**
 * Reads one file, without the files inside it. Never rejects. A few bytes can make it use any amount
 * of time and memory, so the server calls it only through `UnpackPool`. Its result is bounded.
 */
export async function openFile(bytes: Buffer, trip: TripDates): Promise<FileContent | FileFailure> {
  try {
    const content = await readContent(bytes, trip);
    assertBookingCount(content.bookings.length);
    return { ...content, bookings: content.bookings.map(cleanBooking) };
  } catch (error) {
    return error instanceof UnreadableFileError
      ? { problem: error.problem }
      : {
          problem: { code: 'damaged_file' },
          errorName: error instanceof Error ? error.name : typeof error,
        };
  }
}
