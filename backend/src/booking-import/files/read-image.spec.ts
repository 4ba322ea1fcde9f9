import { describe, expect, it } from 'vitest';
import { buildBarcodeImage, TRIP_DATES } from '../../../test/support/booking-files.ts';
import { buildPdf } from '../../../test/support/build-pdf.ts';
import { buildScreenshot } from '../../../test/support/build-screenshot.ts';
import { readImageDocument, readPdfDocument } from './read-document.ts';

const LINES = ['Casa da Gaivota', 'Check-in  Check-out', '3 June 2027  5 June 2027'];
const TEXT = LINES.join('\n');

async function readScreenshot(image: ReturnType<typeof buildScreenshot>) {
  return readImageDocument(await image.png().toBuffer(), TRIP_DATES);
}

describe('OCR', { timeout: 300_000 }, () => {
  it.each([
    ['in dark mode', () => buildScreenshot(LINES, { isDark: true })],
    ['under a status bar', () => buildScreenshot(['14:07  5G 82%', ...LINES])],
    ['that is 360 pixels wide', () => buildScreenshot(LINES).resize(360)],
    ['where two strips meet', () => buildScreenshot(LINES, { height: 10_000, top: 2_600 })],
  ])('reads the columns of a screenshot %s', async (_name, buildImage) => {
    expect((await readScreenshot(buildImage())).sources[0].text).toBe(TEXT);
  });

  it("reads accents with the model of the text's language", async () => {
    const lines = ['Ihre Buchung ist bestätigt', 'Rückfahrt von München nach Köln'];

    expect((await readScreenshot(buildScreenshot(lines))).sources[0].text).toBe(lines.join('\n'));
  });

  it('returns an image without text when its deadline has passed', async () => {
    const bytes = await buildScreenshot(LINES).png().toBuffer();

    const { sources } = await readImageDocument(bytes, TRIP_DATES, 0);

    expect(sources).toMatchObject([{ kind: 'image', text: '', hasOcrTimedOut: true }]);
  });

  it('reads the next image after a timeout has stopped a running worker', async () => {
    await readScreenshot(buildScreenshot(LINES));
    await readImageDocument(await buildScreenshot(LINES).png().toBuffer(), TRIP_DATES, 0);

    expect((await readScreenshot(buildScreenshot(LINES))).sources[0].text).toBe(TEXT);
  });

  it('reads a scanned PDF', async () => {
    const pixels = await buildScreenshot(LINES, { height: 300 })
      .flatten()
      .greyscale()
      .raw()
      .toBuffer();
    const page = `540 0 0 150 20 600 cm BI /W 1080 /H 300 /CS /G /BPC 8 /F /AHx ID ${pixels.toString('hex')}> EI`;

    expect((await readPdfDocument(buildPdf([page]), TRIP_DATES)).sources[0].text).toBe(TEXT);
  });
});

it('finds a barcode at the end of a scrolling screenshot', async () => {
  const barcode = { input: await buildBarcodeImage('Aztec'), left: 400, top: 9_500 };

  const { bookings } = await readScreenshot(
    buildScreenshot([], { height: 10_000 }).composite([barcode]),
  );

  expect(bookings).toMatchObject([{ confirmationCode: 'K7P2QX' }]);
});
