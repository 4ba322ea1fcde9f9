import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import Tesseract from 'tesseract.js';
import type { SourceText } from '../booking-reader.ts';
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
 * Reads the text of `pages` twice. The first pass, as one block of English, finds the language and
 * lone characters. The second, as scattered text in that language, finds accents and mixed sizes.
 */
export async function recognizeText(pages: readonly Buffer[]): Promise<SourceText> {
  if (pages.length === 0) {
    return { text: '' };
  }
  // The worker's thread starts while this one prepares the pages.
  let worker = createWorker('en');
  try {
    const [strips, englishWorker] = await Promise.all([prepareOcrStrips(pages), worker]);
    const rotations: number[] = [];
    const firstWords = await recognizeWords(
      englishWorker,
      strips.slice(0, MAX_CHECKED_STRIPS),
      Tesseract.PSM.SINGLE_BLOCK,
      rotations,
    );
    const language = detectLanguage(arrangeText(firstWords));
    if (language !== 'en') {
      // While the first worker runs, V8 shares its compiled WebAssembly with the second.
      worker = createWorker(language).finally(() => englishWorker.terminate());
    }
    const secondWords = await recognizeWords(
      await worker,
      strips,
      Tesseract.PSM.SPARSE_TEXT,
      rotations,
    );
    const words = mergeOcrPasses(secondWords, firstWords);
    const unclearWords = words.filter((word) => !isClear(word)).map(({ text }) => text);
    return { text: arrangeText(words), unclearWords };
  } finally {
    await (await worker).terminate();
  }
}
