export const MAX_PDF_PAGES = 30;
/** Pages of a PDF, from the first, that are rendered and searched for barcodes. */
export const MAX_BARCODE_PAGES = 8;
export const MAX_PDF_IMAGE_PIXELS = 36_000_000;
/** For one upload with everything in it. */
export const UNPACK_TIMEOUT_MS = 45_000;
/** For one file, without the files inside it. */
export const FILE_TIMEOUT_MS = 30_000;
/** The resident memory that a process may add, to open files, after it has loaded its code. */
export const MAX_WORKING_BYTES = 384 * 1024 * 1024;
export const MAX_TEXT_LENGTH = 100_000;
/** Applies to HTML, iCalendar and `pass.json`, whose markup is longer than their text. */
export const MAX_MARKUP_LENGTH = 2_000_000;
export const MAX_HTML_TAGS = 50_000;
export const MAX_MARKUP_DEPTH = 200;
/** Levels of emails and archives inside each other. */
export const MAX_NESTING_DEPTH = 5;
export const MAX_PDF_STREAM_BYTES = 100 * 1024 * 1024;
export const MAX_ARCHIVE_BYTES = 20 * 1024 * 1024;
const MAX_FILES_PER_UPLOAD = 50;
const MAX_BOOKINGS_PER_UPLOAD = 100;
/** Each email can cost one model call. */
export const MAX_EMAILS_PER_FILE = 10;
export const MAX_SOURCES_PER_CONFIRMATION = 8;

/** A file that is refused for a known reason. `message` is shown to the user. */
export class UnreadableFileError extends Error {}

/** `unit` is a plural noun in the user's words. */
export function createLimitError(limit: number, unit: string): UnreadableFileError {
  return new UnreadableFileError(`It has more than ${limit.toLocaleString('en-US')} ${unit}.`);
}

export function assertWithinLimit(count: number, limit: number, unit: string): void {
  if (count > limit) {
    throw createLimitError(limit, unit);
  }
}

export function assertUnpackedSize(byteCount: number, maxByteCount: number): void {
  assertWithinLimit(byteCount / 2 ** 20, maxByteCount / 2 ** 20, 'MB of unpacked content');
}

export function assertFileCount(fileCount: number): void {
  assertWithinLimit(fileCount, MAX_FILES_PER_UPLOAD, 'files inside it');
}

export function assertBookingCount(bookingCount: number): void {
  assertWithinLimit(bookingCount, MAX_BOOKINGS_PER_UPLOAD, 'bookings');
}
