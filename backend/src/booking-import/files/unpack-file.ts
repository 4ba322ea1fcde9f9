import type { FileNotice, FileProblem } from '@daybyday/core';
import type { BookingSource } from '../booking-reader.ts';
import {
  assertBookingCount,
  assertFileCount,
  assertWithinLimit,
  MAX_EMAILS_PER_FILE,
  MAX_NESTING_DEPTH,
  MAX_SOURCES_PER_CONFIRMATION,
  UnreadableFileError,
} from '../import-limits.ts';
import type { FileContent, FileFailure } from './file-content.ts';
import type { Confirmation } from './read-document.ts';

type FileOpener = (bytes: Buffer) => Promise<FileContent | FileFailure>;

export interface UnpackedFile {
  confirmations: Confirmation[];
  /** Why the file, or a file inside it, was skipped. */
  problems: FileProblem[];
  notices: FileNotice[];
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
  readonly problems: FileProblem[] = [];
  readonly notices: FileNotice[] = [];
  private fileCount = 0;
  private emailCount = 0;
  private bookingCount = 0;

  constructor(private readonly openFile: FileOpener) {}

  /** Records a problem instead of rejecting, so that a bad attachment leaves its email readable. */
  async tryReadFile(bytes: Buffer, depth: number): Promise<Confirmation> {
    try {
      return await this.readFile(bytes, depth);
    } catch (error) {
      if (!(error instanceof UnreadableFileError)) {
        throw error;
      }
      this.problems.push(error.problem);
      return combineParts([]);
    }
  }

  private async readFile(bytes: Buffer, depth: number): Promise<Confirmation> {
    assertWithinLimit(depth, MAX_NESTING_DEPTH, 'nesting_levels');
    const content = await this.openFile(bytes);
    if ('problem' in content) {
      throw new UnreadableFileError(content.problem);
    }
    this.addToTotals(content);
    this.notices.push(...(content.notices ?? []));
    const parts: Confirmation[] = [content];
    for (const innerFile of content.innerFiles ?? []) {
      parts.push(await this.tryReadFile(innerFile, depth + 1));
    }
    if (content.isEmail) {
      this.emails.push(combineParts(parts));
      return combineParts([]);
    }
    return combineParts(parts);
  }

  private addToTotals({ isEmail, innerFiles = [], bookings }: FileContent): void {
    if (isEmail) {
      assertWithinLimit(++this.emailCount, MAX_EMAILS_PER_FILE, 'emails');
    }
    assertFileCount(this.fileCount + innerFiles.length);
    assertBookingCount(this.bookingCount + bookings.length);
    this.fileCount += innerFiles.length;
    this.bookingCount += bookings.length;
  }
}

/** Calls `openFile` on an uploaded file and on each file inside it. Rejects only if that does. */
export async function unpackFile(bytes: Buffer, openFile: FileOpener): Promise<UnpackedFile> {
  const unpacker = new FileUnpacker(openFile);
  const document = await unpacker.tryReadFile(bytes, 0);
  const confirmations = [document, ...unpacker.emails].filter(
    ({ bookings, sources }) => bookings.length + sources.length > 0,
  );
  return { confirmations, problems: unpacker.problems, notices: unpacker.notices };
}
