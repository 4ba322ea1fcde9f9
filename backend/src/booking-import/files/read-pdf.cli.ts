// Reads a PDF from standard input and writes its `PdfContent` as JSON. `readPdf` starts it.
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { createCanvas } from '@napi-rs/canvas';
import { getDocument, VerbosityLevel, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { MAX_BARCODE_PAGES, MAX_PDF_IMAGE_PIXELS, MAX_PDF_PAGES } from '../import-limits.ts';
import type { PdfContent } from './read-pdf.ts';
import { scanBarcodes } from './scan-barcodes.ts';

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

async function readContent(data: Uint8Array): Promise<PdfContent> {
  const pdf = await getDocument({
    data,
    cMapUrl: `${LIBRARY_DIRECTORY}/cmaps/`,
    standardFontDataUrl: `${LIBRARY_DIRECTORY}/standard_fonts/`,
    wasmUrl: `${LIBRARY_DIRECTORY}/wasm/`,
    isEvalSupported: false,
    maxImageSize: MAX_PDF_IMAGE_PIXELS,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
  const content: PdfContent = { pageCount: pdf.numPages, text: '', barcodes: [] };
  if (pdf.numPages > MAX_PDF_PAGES) {
    return content;
  }
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    content.text += `${await readPageText(page)}\n\n`;
    if (pageNumber <= MAX_BARCODE_PAGES) {
      // The text of a page that cannot be drawn is still worth reading.
      content.barcodes.push(...(await scanPage(page).catch(() => [])));
    }
  }
  return content;
}

const result = await readContent(new Uint8Array(await buffer(process.stdin))).catch(
  (error: Error) => ({ errorName: error.name }),
);
process.stdout.write(JSON.stringify(result));
