import { moveFile } from '@dr.pogodin/react-native-fs';
import pTimeout from 'p-timeout';
import { generatePDF } from 'react-native-html-to-pdf';
import { getCountry } from 'react-native-localize';
import type { LocalFile, PdfService } from '../file-services';
import { prepareCachePath } from './file-paths';
import { describeFile } from './local-files';

/** The library has no timeout on iOS. */
const TIMEOUT_MS = 45_000;

const A4_SIZE_POINTS = { width: 595, height: 842 };
const LETTER_SIZE_POINTS = { width: 612, height: 792 };
const LETTER_COUNTRIES = ['US', 'CA', 'MX'];

/** Android ignores these and takes its margins from the document's `@page` rule. */
const IOS_OPTIONS = { bgColor: '#ffffff', padding: 36, shouldPrintBackgrounds: true };

async function convertToPdf(html: string, fileName: string): Promise<LocalFile> {
  const pageSize = LETTER_COUNTRIES.includes(getCountry()) ? LETTER_SIZE_POINTS : A4_SIZE_POINTS;
  const conversion = generatePDF({ html, ...pageSize, ...IOS_OPTIONS });
  const { filePath } = await pTimeout(conversion, { milliseconds: TIMEOUT_MS });
  // The library's own `fileName` option gets random digits appended on Android.
  const namedPath = await prepareCachePath(`${fileName.replace(/\.pdf$/i, '')}.pdf`);
  await moveFile(filePath, namedPath);
  return describeFile(namedPath, 'application/pdf');
}

/** Runs one conversion at a time, because the library has a single web view. */
export function createPdfService(): PdfService {
  let previousConversion: Promise<unknown> = Promise.resolve();
  return {
    createPdf(html, fileName) {
      const conversion = previousConversion.then(() => convertToPdf(html, fileName));
      previousConversion = Promise.allSettled([conversion]);
      return conversion;
    },
  };
}
