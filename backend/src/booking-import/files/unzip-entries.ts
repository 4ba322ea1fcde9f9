import { unzipSync } from 'fflate';
import { assertUnpackedSize, MAX_ARCHIVE_BYTES } from '../import-limits.ts';

export interface ArchiveEntry {
  name: string;
  bytes: Buffer;
}

/** Inflates the entries that `isNeeded` accepts. Throws once their sizes pass `MAX_ARCHIVE_BYTES`. */
export function unzipEntries(bytes: Buffer, isNeeded: (name: string) => boolean): ArchiveEntry[] {
  let byteCount = 0;
  const contentByName = unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      byteCount += isNeeded(name) ? Math.max(size, originalSize) : 0;
      assertUnpackedSize(byteCount, MAX_ARCHIVE_BYTES);
      return isNeeded(name);
    },
  });
  return Object.entries(contentByName).map(([name, content]) => ({
    name,
    bytes: Buffer.from(content),
  }));
}
