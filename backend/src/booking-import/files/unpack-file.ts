import { isUtf8 } from 'node:buffer';
import { unzipSync, type UnzipFileInfo } from 'fflate';
import PostalMime from 'postal-mime';
import { decodeText } from '../../media/decode-text.ts';
import { detectMime, PASS_MIME } from '../../media/detect-mime.ts';
import { IMAGE_MIMES } from '../../media/images.ts';
import type { BookingSource, TripDates } from '../booking-reader.ts';
import {
  assertUnpackedSize,
  assertWithinLimit,
  MAX_EMAILS_PER_FILE,
  MAX_MARKUP_LENGTH,
  MAX_NESTING_DEPTH,
  MAX_SOURCES_PER_CONFIRMATION,
  MAX_UNPACKED_FILES,
  UNPACK_TIMEOUT_MS,
  UnreadableFileError,
  assertBookingCount,
} from '../import-limits.ts';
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
import { runWithTimeout } from './run-with-timeout.ts';

const PASS_JSON_PATH = /(^|\/)pass\.json$/;

export interface UnpackedFile {
  confirmations: Confirmation[];
  /** Why the file, or a file inside it, was skipped, in the user's words. */
  problems: string[];
  /** For the log. A parser's message quotes its input, so only each error's name is kept. */
  errorNames: string[];
}

function decodeMarkup(bytes: Buffer): string {
  const text = decodeText(bytes);
  assertWithinLimit(text.length, MAX_MARKUP_LENGTH, 'characters');
  return normalizeCharacters(text);
}

/** Keeps text and PDFs, then the largest images, because the small ones in an email are logos. */
function selectSources(sources: readonly BookingSource[]): BookingSource[] {
  const images = sources
    .filter((source) => source.kind === 'image')
    .sort((first, second) => second.bytes.length - first.bytes.length);
  return [...sources.filter(({ kind }) => kind !== 'image'), ...images].slice(
    0,
    MAX_SOURCES_PER_CONFIRMATION,
  );
}

function combineParts(parts: readonly Confirmation[]): Confirmation {
  return {
    bookings: parts.flatMap((part) => part.bookings),
    sources: selectSources(parts.flatMap((part) => part.sources)),
  };
}

/** Holds the totals of one upload, to which the limits apply. */
class FileUnpacker {
  /** Each email is a confirmation of its own, so that one's markup cannot hide another's text. */
  readonly emails: Confirmation[] = [];
  readonly problems: string[] = [];
  readonly errorNames: string[] = [];
  private readonly signal = AbortSignal.timeout(UNPACK_TIMEOUT_MS);
  private fileCount = 0;
  private emailCount = 0;
  private unpackedByteCount = 0;

  constructor(private readonly trip: TripDates) {}

  /** Records a failure instead of rejecting, so that a bad attachment leaves its email readable. */
  async tryReadFile(bytes: Buffer, depth: number): Promise<Confirmation> {
    try {
      this.signal.throwIfAborted();
      assertWithinLimit(depth, MAX_NESTING_DEPTH, 'levels of attachments');
      const confirmation = await this.readFile(bytes, depth);
      assertBookingCount(confirmation.bookings.length);
      return confirmation;
    } catch (error) {
      this.problems.push(this.describeFailure(error));
      return combineParts([]);
    }
  }

  private describeFailure(error: unknown): string {
    if (error instanceof UnreadableFileError) {
      return error.message;
    }
    this.errorNames.push(error instanceof Error ? error.name : typeof error);
    return this.signal.aborted ? 'It took too long to open.' : 'The file is damaged.';
  }

  private async readFile(bytes: Buffer, depth: number): Promise<Confirmation> {
    const mime = await detectMime(bytes);
    switch (mime) {
      case 'message/rfc822':
        this.emails.push(await this.readEmail(bytes, depth));
        return combineParts([]);
      case PASS_MIME:
      case 'application/zip':
        return this.readPassArchive(bytes, depth);
      case 'application/pdf':
        return readPdfDocument(bytes, this.trip, this.signal);
      case 'text/calendar':
        return this.readStructuredFile(bytes, readCalendar);
      case 'text/html':
      case 'text/plain':
        return this.readText(decodeMarkup(bytes), mime, depth);
      default:
        if (!IMAGE_MIMES.includes(mime)) {
          throw new UnreadableFileError("This kind of file isn't supported.");
        }
        return readImageDocument(bytes, this.trip);
    }
  }

  private readStructuredFile(bytes: Buffer, readBookings: typeof readPass): Confirmation {
    return {
      bookings: runWithTimeout(() => readBookings(decodeMarkup(bytes), this.trip)),
      sources: [],
    };
  }

  private async readText(text: string, mime: string, depth: number): Promise<Confirmation> {
    const isFullyQuoted = text.startsWith('>') && !/^[^>\n]/m.test(text);
    if (isFullyQuoted) {
      return this.readFile(Buffer.from(text.replace(/^[> ]*> ?/gm, '')), depth);
    }
    const readDocument = mime === 'text/html' ? readHtmlDocument : readTextDocument;
    return runWithTimeout(() => readDocument(text, this.trip));
  }

  private async readEmail(bytes: Buffer, depth: number): Promise<Confirmation> {
    assertWithinLimit(++this.emailCount, MAX_EMAILS_PER_FILE, 'emails');
    // An editor or a clipboard can add a byte-order mark or non-breaking spaces to the headers.
    const source = isUtf8(bytes) ? bytes.toString().trimStart().replaceAll('\u00a0', ' ') : bytes;
    const email = await PostalMime.parse(source, { forceRfc822Attachments: true });
    const { subject = '', html, text = '' } = email;
    this.countFiles(email.attachments.length);
    const parts = [
      runWithTimeout(() =>
        html
          ? readHtmlDocument(html, this.trip, subject)
          : readTextDocument(normalizeCharacters(`${subject}\n\n${text}`), this.trip),
      ),
    ];
    for (const { content } of email.attachments) {
      // `content` is a string only with the `attachmentEncoding` option.
      parts.push(await this.tryReadFile(Buffer.from(content as ArrayBuffer), depth + 1));
    }
    return combineParts(parts);
  }

  /** Reads a `.pkpass`, or a `.pkpasses` bundle of them. Other entries are never inflated. */
  private async readPassArchive(bytes: Buffer, depth: number): Promise<Confirmation> {
    const entries = runWithTimeout(() =>
      unzipSync(bytes, { filter: (entry) => this.acceptZipEntry(entry) }),
    );
    const parts: Confirmation[] = [];
    for (const [name, content] of Object.entries(entries)) {
      parts.push(
        PASS_JSON_PATH.test(name)
          ? this.readStructuredFile(Buffer.from(content), readPass)
          : await this.tryReadFile(Buffer.from(content), depth + 1),
      );
    }
    return combineParts(parts);
  }

  private acceptZipEntry({ name, originalSize }: UnzipFileInfo): boolean {
    const isNeeded = PASS_JSON_PATH.test(name) || name.endsWith('.pkpass');
    if (isNeeded) {
      this.countFiles(1);
      this.unpackedByteCount += originalSize;
      assertUnpackedSize(this.unpackedByteCount);
    }
    return isNeeded;
  }

  private countFiles(addedCount: number): void {
    this.fileCount += addedCount;
    assertWithinLimit(this.fileCount, MAX_UNPACKED_FILES, 'files inside it');
  }
}

/**
 * Opens an uploaded file and the files inside it, and reads their structured data. Never rejects.
 * It can block for seconds, so the server calls it through `UnpackPool`.
 */
export async function unpackFile(bytes: Buffer, trip: TripDates): Promise<UnpackedFile> {
  const unpacker = new FileUnpacker(trip);
  const document = await unpacker.tryReadFile(bytes, 0);
  const confirmations = [document, ...unpacker.emails].filter(
    ({ bookings, sources }) => bookings.length + sources.length > 0,
  );
  return { confirmations, problems: unpacker.problems, errorNames: unpacker.errorNames };
}
