import sharp from 'sharp';
import { normalizeImage } from '../../media/images.ts';
import type { BookingSource } from '../booking-reader.ts';
import { normalizeText } from '../text/normalize-text.ts';
import { recognizeText } from './recognize-text.ts';
import { releaseMemory } from './release-memory.ts';
import { scanBarcodes } from './scan-barcodes.ts';
import { countSlices, sliceImage } from './slice-image.ts';

/** For each slice of a scrolling screenshot. */
const BARCODE_EDGE_PIXELS = 3_000;
const MAX_BARCODE_PIXELS = 16_000_000;
/** A code that is cropped to its edges is found only with a margin around it. */
const BARCODE_MARGIN_PIXELS = 16;
/** A smaller image is a logo or an icon, of which an email can have dozens. */
const MIN_OCR_PIXELS = 40_000;
/** A larger image is decoded for one purpose at a time, to stay within the memory limit. */
const MAX_CONCURRENT_PIXELS = 5_000_000;

/** A phone's status bar has the time of day, beside a signal, a battery level or only icons. */
function removeStatusBar(text: string): string {
  const [firstLine] = text.split('\n', 1);
  const isStatusBar =
    firstLine.match(/\d[:.]\d\d/g)?.length === 1 &&
    (/%|\b(?:[345]G|LTE)\b/.test(firstLine) || !/\p{Lu}\p{L}{3}/u.test(firstLine));
  return isStatusBar ? text.slice(firstLine.length) : text;
}

async function findBarcodes(
  bytes: Buffer,
  size: { width: number; height: number },
): Promise<string[]> {
  const maxScale = Math.sqrt(MAX_BARCODE_PIXELS / (size.width * size.height));
  const edgePixels = Math.min(
    BARCODE_EDGE_PIXELS * countSlices(size),
    Math.ceil(Math.max(size.width, size.height) * maxScale),
  );
  const margin = BARCODE_MARGIN_PIXELS;
  const png = await normalizeImage(bytes, edgePixels)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: 'white' })
    .toColourspace('b-w')
    .png({ compressionLevel: 0 })
    .toBuffer();
  return scanBarcodes(png);
}

export async function readImage(
  bytes: Buffer,
  ocrDeadline: number,
): Promise<{ barcodes: string[]; sources: BookingSource[] }> {
  const size = (await sharp(bytes).metadata()).autoOrient;
  const pixelCount = size.width * size.height;
  const textTask = recognizeText(pixelCount < MIN_OCR_PIXELS ? [] : [bytes], ocrDeadline);
  if (pixelCount > MAX_CONCURRENT_PIXELS) {
    await textTask;
    await releaseMemory();
  }
  const sliceTask = sliceImage(bytes);
  const barcodeTask = sliceTask.then(() => findBarcodes(bytes, size));
  // If one task fails, the others must still end before the process takes its next file.
  await Promise.allSettled([textTask, barcodeTask]);
  const recognized = await textTask;
  const [firstSlice, ...otherSlices] = await sliceTask;
  return {
    barcodes: await barcodeTask,
    sources: [
      {
        kind: 'image',
        bytes: firstSlice,
        ...recognized,
        text: normalizeText(removeStatusBar(recognized.text)),
      },
      ...otherSlices.map((slice) => ({ kind: 'image' as const, bytes: slice, text: '' })),
    ],
  };
}
