import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { createCanvas } from '@napi-rs/canvas';
import {
  getDocument,
  VerbosityLevel,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// Loaded now instead of with the first PDF, so that it does not count towards `MAX_WORKING_BYTES`.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import {
  assertWithinLimit,
  MAX_BARCODE_PAGES,
  MAX_PDF_IMAGE_PIXELS,
  MAX_PDF_PAGES,
  UnreadableFileError,
} from '../import-limits.ts';
import { assertStreamSizes } from './assert-stream-sizes.ts';
import { releaseMemory } from './release-memory.ts';
import { scanBarcodes } from './scan-barcodes.ts';

interface PdfContent {
  text: string;
  barcodes: string[];
}

/** About 250 dots per inch on A4, which resolves the narrowest bars of a PDF417 code. */
const PAGE_EDGE_PIXELS = 3_000;
const LIBRARY_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
);

/** Renders the page, because a barcode may be an image, vector shapes or glyphs of a font. */
async function scanPage(page: PDFPageProxy): Promise<string[]> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: PAGE_EDGE_PIXELS / Math.max(width, height) });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvas, viewport }).promise;
  return scanBarcodes(canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height));
}

async function readPageText(page: PDFPageProxy): Promise<string> {
  const { items } = await page.getTextContent();
  return items
    .filter((item) => 'str' in item)
    .map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str))
    .join('');
}

async function readPages(pdf: PDFDocumentProxy): Promise<PdfContent> {
  assertWithinLimit(pdf.numPages, MAX_PDF_PAGES, 'pages');
  const content: PdfContent = { text: '', barcodes: [] };
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    content.text += `${await readPageText(page)}\n\n`;
    if (pageNumber <= MAX_BARCODE_PAGES) {
      // The text of a page that cannot be drawn is still worth reading.
      content.barcodes.push(...(await scanPage(page).catch(() => [])));
      page.cleanup();
      await releaseMemory();
    }
  }
  return content;
}

function throwUnreadablePdf({ name }: Error): never {
  throw new UnreadableFileError({
    code: name === 'PasswordException' ? 'encrypted_pdf' : 'damaged_pdf',
  });
}

export async function readPdf(bytes: Buffer): Promise<PdfContent> {
  assertStreamSizes(bytes);
  const loadingTask = getDocument({
    data: new Uint8Array(bytes),
    cMapUrl: `${LIBRARY_DIRECTORY}/cmaps/`,
    standardFontDataUrl: `${LIBRARY_DIRECTORY}/standard_fonts/`,
    wasmUrl: `${LIBRARY_DIRECTORY}/wasm/`,
    isEvalSupported: false,
    maxImageSize: MAX_PDF_IMAGE_PIXELS,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    return await readPages(await loadingTask.promise.catch(throwUnreadablePdf));
  } finally {
    await loadingTask.destroy();
  }
}
