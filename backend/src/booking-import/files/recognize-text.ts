import pTimeout, { TimeoutError } from 'p-timeout';
import Tesseract from 'tesseract.js';
import type { SourceText } from '../booking-reader.ts';
import { detectLanguage } from '../vocabulary/find-terms.ts';
import { arrangeText } from './arrange-text.ts';
import { isClear, mergeOcrPasses, type OcrWord } from './merge-ocr-passes.ts';
import { getOcrWorker, stopOcrWorkers } from './ocr-worker.ts';
import {
  prepareOcrStrips,
  STRIP_OVERLAP_PIXELS,
  STRIP_PIXELS,
  type OcrStrip,
} from './prepare-ocr-image.ts';

/** Further strips are read once, to stay within the time limit. */
const MAX_CHECKED_STRIPS = 2;
/** Below this, a word without a digit is usually an icon or a part of a picture. */
const MIN_TEXT_CONFIDENCE = 30;

/** What the two passes over one file share. */
interface OcrRun {
  /** The skew of each strip in radians. A pass measures and adds those that it lacks. */
  rotations: number[];
  /** Aborts when the workers are stopped. A call to a stopped worker would crash the process. */
  signal: AbortSignal;
}

/** A line in the overlap of two strips belongs to the one whose edge is further away. */
function isOwnLine({ bbox }: Tesseract.Line, { isFirst, isLast }: OcrStrip): boolean {
  const offset = (bbox.y0 + bbox.y1 - STRIP_OVERLAP_PIXELS) / 2;
  return (isFirst || offset >= 0) && (isLast || offset < STRIP_PIXELS);
}

function listWords(line: Tesseract.Line, stripTop: number): OcrWord[] {
  return line.words
    .filter(({ text, confidence }) => confidence >= MIN_TEXT_CONFIDENCE || /\d/.test(text))
    .map(({ text, confidence, bbox }) => ({
      text,
      confidence,
      left: bbox.x0,
      right: bbox.x1,
      top: stripTop + line.bbox.y0,
      bottom: stripTop + line.bbox.y1,
    }));
}

async function recognizeWords(
  worker: Tesseract.Worker,
  strips: readonly OcrStrip[],
  segmentationMode: Tesseract.PSM,
  { rotations, signal }: OcrRun,
): Promise<OcrWord[]> {
  signal.throwIfAborted();
  await worker.setParameters({ tessedit_pageseg_mode: segmentationMode });
  const words: OcrWord[] = [];
  for (const [index, strip] of strips.entries()) {
    signal.throwIfAborted();
    const options =
      index < rotations.length ? { rotateRadians: rotations[index] } : { rotateAuto: true };
    const { data } = await worker.recognize(strip.png, options, { blocks: true, text: false });
    rotations[index] = data.rotateRadians ?? 0;
    const lines = (data.blocks ?? [])
      .flatMap(({ paragraphs }) => paragraphs.flatMap((paragraph) => paragraph.lines))
      .filter((line) => isOwnLine(line, strip));
    words.push(...lines.flatMap((line) => listWords(line, strip.top)));
  }
  return words;
}

/**
 * Reads `pages` twice. The first pass, as one block of English, finds the language and lone
 * characters. The second, as scattered text in that language, finds accents and mixed sizes.
 */
async function readWords(pages: readonly Buffer[], signal: AbortSignal): Promise<OcrWord[]> {
  // The worker's thread starts while this one prepares the pages.
  const [englishWorker, strips] = await Promise.all([getOcrWorker('en'), prepareOcrStrips(pages)]);
  const run: OcrRun = { rotations: [], signal };
  const firstStrips = strips.slice(0, MAX_CHECKED_STRIPS);
  const firstWords = await recognizeWords(
    englishWorker,
    firstStrips,
    Tesseract.PSM.SINGLE_BLOCK,
    run,
  );
  const worker = await getOcrWorker(detectLanguage(arrangeText(firstWords)));
  const words = await recognizeWords(worker, strips, Tesseract.PSM.SPARSE_TEXT, run);
  return mergeOcrPasses(words, firstWords);
}

/**
 * Returns no text if `performance.now()` reaches `deadline`, so that the barcodes and the model can
 * still be used.
 */
export async function recognizeText(
  pages: readonly Buffer[],
  deadline: number,
): Promise<SourceText> {
  if (pages.length === 0) {
    return { text: '' };
  }
  const controller = new AbortController();
  try {
    const milliseconds = Math.max(deadline - performance.now(), 1);
    const words = await pTimeout(readWords(pages, controller.signal), { milliseconds });
    const unclearWords = words.filter((word) => !isClear(word)).map(({ text }) => text);
    return { text: arrangeText(words), unclearWords };
  } catch (error) {
    // A worker may still be reading `pages`.
    controller.abort();
    await stopOcrWorkers();
    if (error instanceof TimeoutError) {
      return { text: '', hasOcrTimedOut: true };
    }
    throw error;
  }
}
