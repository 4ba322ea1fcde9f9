import { createReadStream, statSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { PassThrough, pipeline, Readable, type Transform } from 'node:stream';
import { createGunzip } from 'node:zlib';
import createBunzip from 'unbzip2-stream';
import { ImportError } from './import-error.ts';

const COMPRESSED_FILE_NAME = /\.(gz|bz2)$/i;

/** Receives the share of the input that has been read, from 0 to 1. */
export type ReportShare = (share: number) => void;

/**
 * Iterating the result throws the error of either stream. `Readable.compose` can lose an error that
 * `transform` raises at the end of its input, and then never ends.
 */
export function pipeStream(source: Readable, transform: Transform): Readable {
  return pipeline(source, transform, () => undefined);
}

function decompressFile(file: Readable, filePath: string): Readable {
  if (/\.bz2$/i.test(filePath)) {
    // The bzip2 stream predates async iteration.
    return pipeline(file, createBunzip(), new PassThrough(), () => undefined);
  }
  return /\.gz$/i.test(filePath) ? pipeStream(file, createGunzip()) : file;
}

async function* decodeFile(filePath: string, reportShare?: ReportShare): AsyncGenerator<string> {
  const { size } = statSync(filePath);
  const file = createReadStream(filePath);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    for await (const chunk of decompressFile(file, filePath)) {
      reportShare?.(file.bytesRead / size);
      yield decoder.decode(chunk, { stream: true });
    }
    yield decoder.decode();
  } catch (error) {
    const message = COMPRESSED_FILE_NAME.test(filePath)
      ? 'the archive is truncated or damaged, or does not hold UTF-8 text'
      : 'expected UTF-8 text, compressed if the name ends in .gz or .bz2';
    throw new ImportError(message, error);
  }
}

/** Streams the text of a UTF-8 file, which is compressed if its name ends in `.gz` or `.bz2`. */
export function readText(filePath: string, reportShare?: ReportShare): Readable {
  return Readable.from(decodeFile(filePath, reportShare));
}

export async function* readLines(
  filePath: string,
  reportShare?: ReportShare,
): AsyncGenerator<string> {
  const input = readText(filePath, reportShare);
  try {
    yield* createInterface({ input, crlfDelay: Infinity });
  } finally {
    input.destroy();
  }
}
