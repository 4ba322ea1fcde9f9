// Reads a PDF from standard input and writes its `PdfContent` as JSON. `readPdf` starts it.
import { buffer } from 'node:stream/consumers';
import {
  createIsomorphicCanvasFactory,
  extractText,
  getDocumentProxy,
  renderPageAsImage,
} from 'unpdf';
import { MAX_BARCODE_PAGES, MAX_PDF_IMAGE_PIXELS, MAX_PDF_PAGES } from '../import-limits.ts';
import type { PdfContent } from './read-pdf.ts';
import { scanBarcodes } from './scan-barcodes.ts';

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;

/** About 250 dots per inch on A4, which resolves the narrowest bars of a PDF417 code. */
const PAGE_EDGE_PIXELS = 3_000;

const importCanvas: Parameters<typeof createIsomorphicCanvasFactory>[0] = () =>
  import('@napi-rs/canvas');

/** Renders the page, because a barcode may be an image, vector shapes or glyphs of a font. */
async function scanPage(pdf: PdfDocument, pageNumber: number): Promise<string[]> {
  const { width, height } = (await pdf.getPage(pageNumber)).getViewport({ scale: 1 });
  const scale = PAGE_EDGE_PIXELS / Math.max(width, height);
  const png = await renderPageAsImage(pdf, pageNumber, { canvasImport: importCanvas, scale });
  return scanBarcodes(new Uint8Array(png));
}

async function readContent(bytes: Uint8Array): Promise<PdfContent> {
  const pdf = await getDocumentProxy(bytes, {
    CanvasFactory: await createIsomorphicCanvasFactory(importCanvas),
    maxImageSize: MAX_PDF_IMAGE_PIXELS,
    verbosity: 0,
  });
  const pageCount = pdf.numPages;
  if (pageCount > MAX_PDF_PAGES) {
    return { pageCount, text: '', barcodes: [] };
  }
  const barcodes: string[] = [];
  for (let pageNumber = 1; pageNumber <= Math.min(pageCount, MAX_BARCODE_PAGES); pageNumber++) {
    // A page that cannot be drawn may still have readable text.
    barcodes.push(...(await scanPage(pdf, pageNumber).catch(() => [])));
  }
  return { pageCount, text: (await extractText(pdf)).text.join('\n\n'), barcodes };
}

const content = await readContent(new Uint8Array(await buffer(process.stdin))).catch(
  (error: Error) => ({ errorName: error.name }),
);
process.stdout.write(JSON.stringify(content));
