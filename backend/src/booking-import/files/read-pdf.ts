import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { createCanvas, type Canvas } from '@napi-rs/canvas';
import {
  getDocument,
  OPS,
  VerbosityLevel,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// Loaded now instead of with the first PDF, so that it does not count towards `MAX_WORKING_BYTES`.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import type { SourceText } from '../booking-reader.ts';
import {
  assertWithinLimit,
  MAX_BARCODE_PAGES,
  MAX_PDF_IMAGE_PIXELS,
  MAX_PDF_PAGES,
  MAX_SCANNED_PAGES,
  UnreadableFileError,
} from '../import-limits.ts';
import { arrangeText } from './arrange-text.ts';
import { assertStreamSizes } from './assert-stream-sizes.ts';
import { stopOcrWorkers } from './ocr-worker.ts';
import { recognizeText } from './recognize-text.ts';
import { releaseMemory } from './release-memory.ts';
import { scanBarcodes } from './scan-barcodes.ts';

interface PdfContent extends SourceText {
  barcodes: string[];
}

/** About 250 dots per inch on A4, which resolves the narrowest bars of a PDF417 code. */
const PAGE_EDGE_PIXELS = 3_000;
/** A page with less text is a scan, perhaps with a scanner's stamp. */
const MIN_PAGE_TEXT_LENGTH = 40;
const LIBRARY_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
);

async function renderPage(page: PDFPageProxy): Promise<Canvas> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: PAGE_EDGE_PIXELS / Math.max(width, height) });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

/** Renders the page, because a barcode may be an image, vector shapes or glyphs of a font. */
async function scanPage(
  page: PDFPageProxy,
  shouldKeepImage: boolean,
): Promise<{ barcodes: string[]; images: Buffer[] }> {
  const canvas = await renderPage(page);
  const pixels = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  return {
    barcodes: await scanBarcodes(pixels),
    images: shouldKeepImage ? [await canvas.encode('jpeg')] : [],
  };
}

async function readPageText(page: PDFPageProxy): Promise<string> {
  const { items } = await page.getTextContent();
  const viewport = page.getViewport({ scale: 1 });
  const fragments = items
    .filter((item) => 'str' in item)
    .map(({ str, transform, width, height }) => {
      const [left, bottom] = viewport.convertToViewportPoint(transform[4], transform[5]);
      return { text: str, left, right: left + width, top: bottom - height, bottom };
    });
  return arrangeText(fragments);
}

async function hasImage(page: PDFPageProxy): Promise<boolean> {
  const { fnArray } = await page.getOperatorList();
  return fnArray.includes(OPS.paintImageXObject) || fnArray.includes(OPS.paintImageMaskXObject);
}

async function readPages(pdf: PDFDocumentProxy): Promise<PdfContent & { scans: Buffer[] }> {
  assertWithinLimit(pdf.numPages, MAX_PDF_PAGES, 'pages');
  const content: PdfContent = { text: '', barcodes: [] };
  const scans: Buffer[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const text = await readPageText(page);
    const isScan = text.length < MIN_PAGE_TEXT_LENGTH && (text === '' || (await hasImage(page)));
    const isRendered = pageNumber <= MAX_BARCODE_PAGES;
    const canRecognize = isRendered && scans.length < MAX_SCANNED_PAGES;
    content.text += `${text}\n\n`;
    if (isScan && !canRecognize) {
      content.isTruncated = true;
    }
    if (isScan) {
      // Decoding a large scan needs the memory that idle workers hold.
      await stopOcrWorkers();
    }
    if (isRendered) {
      // The text of a page that cannot be drawn is still worth reading.
      const result = await scanPage(page, isScan && canRecognize).catch(() => undefined);
      content.barcodes.push(...(result?.barcodes ?? []));
      scans.push(...(result?.images ?? []));
    }
    page.cleanup();
    await releaseMemory();
  }
  return { ...content, scans };
}

function throwUnreadablePdf({ name }: Error): never {
  throw new UnreadableFileError({
    code: name === 'PasswordException' ? 'encrypted_pdf' : 'damaged_pdf',
  });
}

async function openPdf(bytes: Buffer): ReturnType<typeof readPages> {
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

export async function readPdf(bytes: Buffer, ocrDeadline: number): Promise<PdfContent> {
  const { scans, ...content } = await openPdf(bytes);
  const recognized = await recognizeText(scans, ocrDeadline);
  return { ...content, ...recognized, text: `${recognized.text}\n\n${content.text}` };
}
