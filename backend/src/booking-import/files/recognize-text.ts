import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import pTimeout from 'p-timeout';
import Tesseract from 'tesseract.js';
import type { SourceText } from '../booking-reader.ts';
import { OCR_TIMEOUT_MS } from '../import-limits.ts';
import { detectLanguage, type Language } from '../vocabulary/find-terms.ts';
import { arrangeText } from './arrange-text.ts';
import { isClear, mergeOcrPasses, type OcrWord } from './merge-ocr-passes.ts';
import {
  prepareOcrStrips,
  STRIP_OVERLAP_PIXELS,
  STRIP_PIXELS,
  type OcrStrip,
} from './prepare-ocr-image.ts';

const MODEL_NAMES: Record<Language, string> = {
  en: 'eng',
  de: 'deu',
  fr: 'fra',
  es: 'spa',
  it: 'ita',
  pt: 'por',
  nl: 'nld',
};
/** Further strips are read once, to stay within the time limit. */
const MAX_CHECKED_STRIPS = 2;
/** Below this, a word without a digit is usually an icon or a part of a picture. */
const MIN_TEXT_CONFIDENCE = 30;

async function createWorker(language: Language): Promise<Tesseract.Worker> {
  const modelName = MODEL_NAMES[language];
  const packagePath = createRequire(import.meta.url).resolve(`@tesseract.js-data/${modelName}`);
  // Without `langPath`, the library downloads the model from a CDN.
  const worker = await Tesseract.createWorker(modelName, Tesseract.OEM.LSTM_ONLY, {
    langPath: join(dirname(packagePath), '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
  });
  return worker;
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

/** `rotations` holds the skew of each strip in radians. A pass measures and adds those that it lacks. */
async function recognizeWords(
  worker: Tesseract.Worker,
  strips: readonly OcrStrip[],
  segmentationMode: Tesseract.PSM,
  rotations: number[],
): Promise<OcrWord[]> {
  await worker.setParameters({ tessedit_pageseg_mode: segmentationMode });
  const words: OcrWord[] = [];
  for (const [index, strip] of strips.entries()) {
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
async function readWords(
  pages: readonly Buffer[],
  startWorker: (language: Language) => Promise<Tesseract.Worker>,
): Promise<OcrWord[]> {
  // The worker's thread starts while this one prepares the pages.
  const [englishWorker, strips] = await Promise.all([startWorker('en'), prepareOcrStrips(pages)]);
  const rotations: number[] = [];
  const firstStrips = strips.slice(0, MAX_CHECKED_STRIPS);
  const firstWords = await recognizeWords(
    englishWorker,
    firstStrips,
    Tesseract.PSM.SINGLE_BLOCK,
    rotations,
  );
  const language = detectLanguage(arrangeText(firstWords));
  // While the first worker runs, V8 shares its compiled WebAssembly with the second.
  const worker = language === 'en' ? englishWorker : await startWorker(language);
  if (worker !== englishWorker) {
    await englishWorker.terminate();
  }
  const words = await recognizeWords(worker, strips, Tesseract.PSM.SPARSE_TEXT, rotations);
  return mergeOcrPasses(words, firstWords);
}

/** Returns no text after `OCR_TIMEOUT_MS`, so that the barcodes and the model can still be used. */
export async function recognizeText(pages: readonly Buffer[]): Promise<SourceText> {
  if (pages.length === 0) {
    return { text: '' };
  }
  const workers: Promise<Tesseract.Worker>[] = [];

  function startWorker(language: Language): Promise<Tesseract.Worker> {
    const worker = createWorker(language);
    workers.push(worker);
    return worker;
  }

  try {
    const words = await pTimeout(readWords(pages, startWorker), {
      milliseconds: OCR_TIMEOUT_MS,
      fallback: (): OcrWord[] => [],
    });
    const unclearWords = words.filter((word) => !isClear(word)).map(({ text }) => text);
    return { text: arrangeText(words), unclearWords };
  } finally {
    await Promise.all(workers.map(async (worker) => (await worker).terminate()));
  }
}
