import { describeSentences } from '@daybyday/core';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  BOARDING_PASS,
  buildBarcodeImage,
  buildCalendar,
  buildEmail,
  buildFlightReservation,
  buildHtml,
  buildVectorBarcode,
  buildZip,
  TRIP_DATES,
} from '../../../test/support/booking-files.ts';
import { buildDeflatedZeros, buildPdf } from '../../../test/support/build-pdf.ts';
import { buildImage } from '../../../test/support/test-media.ts';
import { MAX_ARCHIVE_BYTES, MAX_PDF_STREAM_BYTES } from '../import-limits.ts';
import { openFile } from './open-file.ts';
import { unpackFile } from './unpack-file.ts';

const FLIGHT_HTML = buildHtml(buildFlightReservation());
const PASS = buildZip({
  'pass.json': JSON.stringify({ boardingPass: {}, barcode: { message: BOARDING_PASS } }),
});
const ENCRYPTION = `/ID[<00><00>]/Encrypt<</Filter/Standard/V 1/R 2/P -4/O<${'11'.repeat(32)}>/U<${'22'.repeat(32)}>>>`;

function unpackContent(content: string | Buffer) {
  return unpackFile(Buffer.from(content), (bytes) => openFile(bytes, TRIP_DATES));
}

async function readCodes(content: string | Buffer) {
  const { confirmations } = await unpackContent(content);
  return confirmations.flatMap(({ bookings }) =>
    bookings.map((booking) => booking.confirmationCode),
  );
}

async function readSources(content: string | Buffer) {
  return (await unpackContent(content)).confirmations.flatMap(({ sources }) => sources);
}

function buildNestedEmail(depth: number): string {
  return depth === 0
    ? buildEmail(FLIGHT_HTML)
    : buildEmail('Forwarded', [buildNestedEmail(depth - 1)]);
}

describe('unpackFile', () => {
  it.each([
    ['an email', () => buildEmail(FLIGHT_HTML)],
    ['an email with a byte-order mark', () => `\ufeff${buildEmail(FLIGHT_HTML)}`],
    ['an email that was forwarded twice', () => buildNestedEmail(2)],
    ["an email's pass", () => buildEmail('Your pass', [PASS])],
    ['an email with a damaged attachment', () => buildEmail(FLIGHT_HTML, [PASS.subarray(0, 60)])],
    ['a bundle of passes', () => buildZip({ 'first.pkpass': PASS })],
    ['bare JSON-LD', () => JSON.stringify(buildFlightReservation())],
    ['a quoted calendar', () => buildCalendar(['DESCRIPTION:PNR: K7P\n 2QX']).replace(/^/gm, '> ')],
    ['an Aztec code', () => buildBarcodeImage('Aztec')],
    ['a QR code', () => buildBarcodeImage('QRCode')],
    [
      'a sideways PDF417 code',
      async () =>
        sharp(await buildBarcodeImage('PDF417'))
          .rotate(90)
          .jpeg()
          .toBuffer(),
    ],
    [
      "a vector barcode on a PDF's second page",
      async () => buildPdf(['BT /F1 12 Tf 50 800 Td (Ticket) Tj ET', await buildVectorBarcode()]),
    ],
  ])('finds the booking in %s', async (_name, buildContent) => {
    expect(await readCodes(await buildContent())).toEqual(['K7P2QX']);
  });

  it('passes on a PDF with its text', async () => {
    const bytes = buildPdf(['BT /F1 12 Tf 50 800 Td (Order 55120) Tj ET']);

    expect(await readSources(bytes)).toEqual([{ kind: 'pdf', bytes, text: 'Order 55120' }]);
  });

  it('keeps table cells apart and drops struck-out text', async () => {
    const html =
      '<table><tr><td>Departs</td><td><s>07:25</s>12:00</td></tr><tr><td>Seat</td><td>14A</td></tr></table>';

    expect(await readSources(html)).toEqual([{ kind: 'text', text: 'Departs  12:00\nSeat  14A' }]);
  });

  it('keeps each printed time once for a booking', async () => {
    const html = buildHtml(buildFlightReservation(), '07:25 10:05 '.repeat(5_000));

    const { confirmations } = await unpackContent(html);

    expect(confirmations[0].bookings[0].printedTimes).toEqual(['07:25', '10:05']);
  });

  it("counts the bookings of all of an email's attachments together", async () => {
    const calendar = buildCalendar(...Array(300).fill([]));

    const { problems } = await unpackContent(buildEmail('', [calendar, calendar]));

    expect(problems).toEqual([{ code: 'over_limit', limit: 500, unit: 'bookings' }]);
  });

  it.each([
    ['protected by a password', () => buildPdf([''], ENCRYPTION)],
    ['PDF is damaged', () => '%PDF-1.7\nnothing else'],
    ['more than 30 pages', () => buildPdf(Array(31).fill(''))],
    ['more than 100 MB', () => buildPdf([Buffer.alloc(MAX_PDF_STREAM_BYTES + 1)])],
    ['100 MB of unpacked content', () => buildPdf([buildDeflatedZeros(101)], '', '/FlateDecode')],
    [
      '20 MB of unpacked content',
      () => buildZip({ 'pass.json': Buffer.alloc(MAX_ARCHIVE_BYTES + 1) }),
    ],
    ['more than 52 megapixels', () => buildImage(8_000, 7_000).jpeg().toBuffer()],
    ['more than 5 levels', () => buildNestedEmail(6)],
    ['more than 10 emails', () => buildEmail('', Array(10).fill(buildEmail('Hello')))],
    ['more than 50 files', () => buildEmail('', Array(51).fill('note'))],
    ['more than 100,000 characters', () => 'word '.repeat(20_001)],
    ['more than 50,000 HTML tags', () => '<div>'.repeat(50_001)],
    ['more than 500 bookings', () => buildCalendar(...Array(501).fill([]))],
  ])('reports "%s"', async (expectedText, buildContent) => {
    const { problems } = await unpackContent(await buildContent());

    expect(describeSentences(problems)).toContain(expectedText);
  });
});
