import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline, Readable, type Transform } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { ImportError } from './import-error.ts';

/**
 * Iterating the result throws the error of either stream. `Readable.compose` can lose an error that
 * `transform` raises at the end of its input, and then never ends.
 */
export function pipeStream(source: Readable, transform: Transform): Readable {
  return pipeline(source, transform, () => undefined);
}

async function* decodeFile(filePath: string): AsyncGenerator<string> {
  const file = createReadStream(filePath);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    for await (const chunk of /\.gz$/i.test(filePath) ? pipeStream(file, createGunzip()) : file) {
      yield decoder.decode(chunk, { stream: true });
    }
    yield decoder.decode();
  } catch (error) {
    throw new ImportError('expected UTF-8 text, gzipped if the name ends in .gz', error);
  }
}

/** Streams the text of a UTF-8 file, which is gzipped if its name ends in `.gz`. */
export function readText(filePath: string): Readable {
  return Readable.from(decodeFile(filePath));
}

export async function* readLines(filePath: string): AsyncGenerator<string> {
  const input = readText(filePath);
  try {
    yield* createInterface({ input, crlfDelay: Infinity });
  } finally {
    input.destroy();
  }
}
