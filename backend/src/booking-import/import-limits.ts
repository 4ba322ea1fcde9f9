import type { FileProblem, LimitUnit } from '@daybyday/core';

export const MAX_PDF_PAGES = 30;
/** Pages of a PDF, from the first, that are rendered and searched for barcodes. */
export const MAX_BARCODE_PAGES = 8;
/** Pages of a PDF without text, from the first, that OCR reads. */
export const MAX_SCANNED_PAGES = 4;
export const MAX_PDF_IMAGE_PIXELS = 36_000_000;
/** The timeout of an upload with the files inside it, as a multiple of `IMPORT_TIMEOUT_MS`. */
export const UPLOAD_TIMEOUT_FACTOR = 1.5;
/** OCR stops after this share of a file's timeout. */
export const OCR_TIMEOUT_SHARE = 5 / 6;
/**
 * The resident memory that a process may add to the 165 MB of its code, so that it stays under 600 MB.
 * Idle OCR workers hold a part.
 */
export const MAX_WORKING_BYTES = 420 * 1024 * 1024;
export const MAX_TEXT_LENGTH = 100_000;
/** Applies to HTML, iCalendar, CSV and `pass.json`, whose markup is longer than their text. */
export const MAX_MARKUP_LENGTH = 2_000_000;
/** For one sheet. */
export const MAX_TABLE_ROWS = 5_000;
/** Occurrences of a recurring calendar entry, from its first to the end of the trip. */
export const MAX_REPETITIONS = 20_000;
export const MAX_HTML_TAGS = 50_000;
export const MAX_MARKUP_DEPTH = 200;
/** Levels of emails and archives inside each other. */
export const MAX_NESTING_DEPTH = 5;
export const MAX_PDF_STREAM_BYTES = 100 * 1024 * 1024;
export const MAX_ARCHIVE_BYTES = 20 * 1024 * 1024;
const MAX_FILES_PER_UPLOAD = 50;
const MAX_BOOKINGS_PER_UPLOAD = 500;
/** Each email can cost one model call. */
export const MAX_EMAILS_PER_FILE = 10;
export const MAX_SOURCES_PER_CONFIRMATION = 8;

/** A file that is refused for a known reason. */
export class UnreadableFileError extends Error {
  readonly problem: FileProblem;

  constructor(problem: FileProblem) {
    super(`The file was refused with the problem ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}

export function createLimitError(limit: number, unit: LimitUnit): UnreadableFileError {
  return new UnreadableFileError({ code: 'over_limit', limit, unit });
}

export function assertWithinLimit(count: number, limit: number, unit: LimitUnit): void {
  if (count > limit) {
    throw createLimitError(limit, unit);
  }
}

export function assertUnpackedSize(byteCount: number, maxByteCount: number): void {
  assertWithinLimit(byteCount / 2 ** 20, maxByteCount / 2 ** 20, 'unpacked_megabytes');
}

export function assertFileCount(fileCount: number): void {
  assertWithinLimit(fileCount, MAX_FILES_PER_UPLOAD, 'files');
}

export function assertBookingCount(bookingCount: number): void {
  assertWithinLimit(bookingCount, MAX_BOOKINGS_PER_UPLOAD, 'bookings');
}
