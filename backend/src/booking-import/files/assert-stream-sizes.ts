import { inflateSync } from 'node:zlib';
import { assertUnpackedSize, assertWithinLimit, MAX_PDF_STREAM_BYTES } from '../import-limits.ts';

const MAX_STREAM_COUNT = 10_000;

/** Adds up every layer of deflate. Other data counts as 0, and is for the PDF library to judge. */
function measureInflatedSize(bytes: Buffer): number {
  try {
    const output = inflateSync(bytes, { maxOutputLength: MAX_PDF_STREAM_BYTES });
    return output.length + measureInflatedSize(output);
  } catch (error) {
    return error instanceof RangeError ? Infinity : 0;
  }
}

/**
 * Refuses a PDF whose deflated streams are too large, because pdf.js has no such limit. A stream in
 * another encoding is stopped later, by the memory limit of the process.
 */
export function assertStreamSizes(bytes: Buffer): void {
  const streamKeywords = [...bytes.toString('latin1').matchAll(/(?<!end)stream\r?\n/g)];
  assertWithinLimit(streamKeywords.length, MAX_STREAM_COUNT, 'parts');
  let byteCount = 0;
  for (const keyword of streamKeywords) {
    byteCount += measureInflatedSize(bytes.subarray(keyword.index + keyword[0].length));
    assertUnpackedSize(byteCount, MAX_PDF_STREAM_BYTES);
  }
}
