import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const CHUNK_BYTES = 256 * 1024;

export interface ByteSource {
  byteCount: number;
  readChunks(): AsyncIterable<Buffer>;
}

/** The file is unlinked at once, so that not even a crash leaves users' data behind. */
async function openAnonymousFile(): Promise<FileHandle> {
  const path = join(tmpdir(), `daybyday-${randomUUID()}`);
  const file = await open(path, 'ax+', 0o600);
  await unlink(path);
  return file;
}

async function* readRange(file: FileHandle, start: number, end: number): AsyncGenerator<Buffer> {
  for (let position = start; position < end; position += CHUNK_BYTES) {
    const buffer = Buffer.alloc(Math.min(CHUNK_BYTES, end - position));
    await file.read({ buffer, position });
    yield buffer;
  }
}

/** Holds the large parts of one response on disk, so that a slow client keeps none in memory. */
export class SpoolFile {
  private file: FileHandle | undefined;
  private byteCount = 0;

  /** The first call creates the file. Calls must not overlap. */
  async appendText(text: string | AsyncIterable<string>): Promise<ByteSource> {
    const file = (this.file ??= await openAnonymousFile());
    const start = this.byteCount;
    await writeFile(file, text);
    const { size: end } = await file.stat();
    this.byteCount = end;
    return { byteCount: end - start, readChunks: () => readRange(file, start, end) };
  }

  async closeFile(): Promise<void> {
    await this.file?.close();
  }
}
