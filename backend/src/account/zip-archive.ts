import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { ByteSource } from '../common/spool-file.ts';

export interface ZipStream {
  stream: Readable;
  byteCount: number;
}

/**
 * A ZIP that reads an entry only when the reader has caught up with the one before. Entries are not
 * compressed, so the archive's size is known before its first byte.
 */
export class ZipArchive {
  private readonly entries: { path: string; source: ByteSource }[] = [];

  addEntry(path: string, source: ByteSource): void {
    this.entries.push({ path, source });
  }

  createStream(): Promise<ZipStream> {
    const zipFile = new ZipFile();
    const stream = zipFile.outputStream as Readable;
    const destroyStream = (error: Error): void => void stream.destroy(error);
    zipFile.on('error', destroyStream);
    for (const { path, source } of this.entries) {
      zipFile.addReadStreamLazy(path, { size: source.byteCount, compress: false }, (callback) => {
        const entryStream = Readable.from(source.readChunks(), { objectMode: false });
        callback(null, entryStream.on('error', destroyStream));
      });
    }
    return new Promise((resolve) =>
      zipFile.end(undefined, (byteCount = 0) => resolve({ stream, byteCount })),
    );
  }
}
