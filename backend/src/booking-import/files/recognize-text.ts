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

async function recognizeWords(
  worker: Tesseract.Worker,
  strips: readonly OcrStrip[],
  segmentationMode: Tesseract.PSM,
): Promise<OcrWord[]> {
  await worker.setParameters({ tessedit_pageseg_mode: segmentationMode });
  const words: OcrWord[] = [];
  for (const strip of strips) {
    const { data } = await worker.recognize(strip.png, { rotateAuto: true }, { blocks: true });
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
  const strips = await prepareOcrStrips(pages);
  if (strips.length === 0) {
    return { text: '' };
  }
  let worker = await createWorker('en');
  try {
    const firstWords = await recognizeWords(
      worker,
      strips.slice(0, MAX_CHECKED_STRIPS),
      Tesseract.PSM.SINGLE_BLOCK,
    );
    const language = detectLanguage(arrangeText(firstWords));
    if (language !== 'en') {
      // While the first worker runs, V8 shares its compiled WebAssembly with the second.
      const englishWorker = worker;
      worker = await createWorker(language);
      await englishWorker.terminate();
    }
    const words = mergeOcrPasses(
      await recognizeWords(worker, strips, Tesseract.PSM.SPARSE_TEXT),
      firstWords,
    );
    const unclearWords = words.filter((word) => !isClear(word)).map(({ text }) => text);
    return { text: arrangeText(words), unclearWords };
  } finally {
    await worker.terminate();
  }
}
