import { Readable } from 'node:stream';
import { callbackify, promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { ZipFile } from 'yazl';

export interface ZipStream {
  stream: Readable;
  byteCount: number;
}

/**
 * A ZIP that reads an entry only when the reader has caught up with the one before. Entries are not
 * compressed, so the archive's size is known before its first byte.
 */
export class ZipArchive {
  private readonly entries: { path: string; size: number; readBytes: () => Promise<Buffer> }[] = [];

  addFile(path: string, size: number, readBytes: () => Promise<Buffer>): void {
    this.entries.push({ path, size, readBytes });
  }

  /** Holds `text` compressed until its turn. */
  async addText(path: string, text: string): Promise<void> {
    const compressed = await promisify(gzip)(text);
    this.addFile(path, Buffer.byteLength(text), () => promisify(gunzip)(compressed));
  }

  createStream(): Promise<ZipStream> {
    const zipFile = new ZipFile();
    const stream = zipFile.outputStream as Readable;
    zipFile.on('error', (error: Error) => stream.destroy(error));
    for (const { path, size, readBytes } of this.entries) {
      const openEntry = callbackify(async () => Readable.from(await readBytes()));
      zipFile.addReadStreamLazy(path, { size, compress: false }, openEntry);
    }
    return new Promise((resolve) =>
      zipFile.end(undefined, (byteCount = 0) => resolve({ stream, byteCount })),
    );
  }
}
