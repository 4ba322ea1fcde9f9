import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';
import {
  assertUnpackedSize,
  assertWithinLimit,
  MAX_HEAP_MEGABYTES,
  MAX_PDF_PAGES,
  MAX_UNPACKED_BYTES,
  UnreadableFileError,
} from '../import-limits.ts';
import { getScriptPath } from './get-script-path.ts';

export interface PdfContent {
  pageCount: number;
  text: string;
  barcodes: string[];
}

const SCRIPT_PATH = getScriptPath('read-pdf.cli');
const MAX_STREAM_COUNT = 10_000;

/** Returns 0 for data that is not valid deflate, which is for the PDF library to judge. */
function measureInflatedSize(bytes: Buffer): Promise<number> {
  return promisify(inflate)(bytes, { maxOutputLength: MAX_UNPACKED_BYTES }).then(
    (output) => output.length,
    (error) => (error instanceof RangeError ? Infinity : 0),
  );
}

/** Refuses a PDF whose compressed streams are too large, because pdf.js has no such limit. */
async function assertStreamSizes(bytes: Buffer): Promise<void> {
  const streamKeywords = [...bytes.toString('latin1').matchAll(/(?<!end)stream\r?\n/g)];
  assertWithinLimit(streamKeywords.length, MAX_STREAM_COUNT, 'parts');
  let byteCount = 0;
  for (const keyword of streamKeywords) {
    byteCount += await measureInflatedSize(bytes.subarray(keyword.index + keyword[0].length));
    assertUnpackedSize(byteCount);
  }
}

async function runChildProcess(bytes: Buffer, signal: AbortSignal): Promise<string> {
  const execution = promisify(execFile)(
    process.execPath,
    [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`, SCRIPT_PATH],
    { signal, env: { NODE_OPTIONS: process.env.NODE_OPTIONS } },
  );
  // If the process exits before it has read its input, `execution` reports that.
  execution.child.stdin?.on('error', () => undefined).end(bytes);
  return (await execution).stdout;
}

/** Reads a PDF in a process of its own, so that a slow or crashing one leaves its email readable. */
export async function readPdf(bytes: Buffer, signal: AbortSignal): Promise<PdfContent> {
  await assertStreamSizes(bytes);
  const output = await runChildProcess(bytes, signal);
  const content = JSON.parse(output) as PdfContent | { errorName: string };
  if ('errorName' in content) {
    throw new UnreadableFileError(
      content.errorName === 'PasswordException'
        ? 'The PDF is protected by a password.'
        : 'The PDF is damaged.',
    );
  }
  assertWithinLimit(content.pageCount, MAX_PDF_PAGES, 'pages');
  return content;
}
