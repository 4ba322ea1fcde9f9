import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import Tesseract from 'tesseract.js';
import type { Language } from '../vocabulary/find-terms.ts';

const MODEL_NAMES: Record<Language, string> = {
  en: 'eng',
  de: 'deu',
  fr: 'fra',
  es: 'spa',
  it: 'ita',
  pt: 'por',
  nl: 'nld',
};

/** Starting a worker takes about as long as reading a screenshot, so workers outlive their file. */
const workerByLanguage = new Map<Language, Promise<Tesseract.Worker>>();

async function createWorker(language: Language): Promise<Tesseract.Worker> {
  const modelName = MODEL_NAMES[language];
  const packagePath = createRequire(import.meta.url).resolve(`@tesseract.js-data/${modelName}`);
  // Without `langPath`, the library downloads the model from a CDN.
  const worker = await Tesseract.createWorker(modelName, Tesseract.OEM.LSTM_ONLY, {
    langPath: join(dirname(packagePath), '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await worker.setParameters({ tessedit_do_invert: '0', user_defined_dpi: '300' });
  return worker;
}

/** Stops every worker of this process, except that of `keptLanguage`. */
export async function stopOcrWorkers(keptLanguage?: Language): Promise<void> {
  for (const [language, worker] of workerByLanguage) {
    if (language !== keptLanguage) {
      workerByLanguage.delete(language);
      await (await worker).terminate();
    }
  }
}

/** Keeps at most two workers: the English one, and that of the latest other language. */
export async function getOcrWorker(language: Language): Promise<Tesseract.Worker> {
  let worker = workerByLanguage.get(language);
  if (!worker) {
    await stopOcrWorkers('en');
    worker = createWorker(language);
    workerByLanguage.set(language, worker);
  }
  return worker;
}
