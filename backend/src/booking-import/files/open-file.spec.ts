import { describe, expect, it } from 'vitest';
import {
  buildCalendar,
  buildHtml,
  buildZip,
  TRIP_DATES,
} from '../../../test/support/booking-files.ts';
import { buildWorkbook } from '../../../test/support/build-workbook.ts';
import { MAX_ARCHIVE_BYTES } from '../import-limits.ts';
import { openFile } from './open-file.ts';

const CSV = 'Date;Plan\n4 June;Café Nicola';
const PAGE = buildHtml({ '@type': 'EventReservation', reservationFor: { name: 'Café Nicola' } });

function openContent(content: string | Buffer) {
  return openFile(Buffer.from(content), TRIP_DATES);
}

describe('the charset of a file', () => {
  it.each([
    ["a calendar's parameter", buildCalendar(['SUMMARY;CHARSET=ISO-8859-1:Café Nicola']), 'latin1'],
    [
      'a late meta tag',
      `<!--${' '.repeat(2_000)}--><meta charset="windows-1252">${PAGE}`,
      'latin1',
    ],
    ['a byte-order mark', `\ufeff${CSV}`, 'utf16le'],
  ])('is taken from %s', async (_name, text, encoding) => {
    const { bookings, notices = [] } = await openContent(Buffer.from(text, encoding));

    expect({ bookings, notices }).toMatchObject({
      bookings: [{ name: 'Café Nicola' }],
      notices: [],
    });
  });

  it.each([
    ['calendar', buildCalendar(['SUMMARY:Café Nicola'])],
    ['table', CSV],
  ])('is assumed, with a notice, for a %s that declares none', async (_name, text) => {
    expect(await openContent(Buffer.from(text, 'latin1'))).toMatchObject({
      bookings: [{ name: 'Café Nicola' }],
      notices: [{ code: 'assumed_charset' }],
    });
  });
});

it("translates a pass's keys with its English strings", async () => {
  const pass = buildZip({
    'pass.json': JSON.stringify({ eventTicket: { primaryFields: [{ key: 'a', value: 'NAME' }] } }),
    'de.lproj/pass.strings': '"NAME" = "Fadoabend";',
    'en.lproj/pass.strings': Buffer.from(
      '\ufeff/* "NAME" = "x"; */ "NAME" = "\\"Fado\\" night";',
      'utf16le',
    ),
  });

  expect(await openContent(pass)).toMatchObject({ bookings: [{ name: '"Fado" night' }] });
});

it.each([
  ['KML', 'place_list', () => '<?xml version="1.0"?>\n<kml><description><br></description></kml>'],
  ['GPX', 'place_list', () => '<gpx version="1.1"></gpx>'],
  ['GeoJSON', 'place_list', () => '{ "type": "FeatureCollection", "features": [] }'],
  ['KMZ', 'place_list', () => buildZip({ 'doc.kml': '<kml/>' })],
  [
    'a Numbers document',
    'unsupported_spreadsheet',
    () => buildZip({ 'Index/Tables/Tile.iwa': '' }),
  ],
  [
    'a truncated workbook',
    'damaged_file',
    () => buildWorkbook({ Plan: [['Date']] }).subarray(0, 400),
  ],
  [
    'a workbook that unpacks too far',
    'over_limit',
    () => buildZip({ 'xl/workbook.xml': Buffer.alloc(MAX_ARCHIVE_BYTES + 1) }),
  ],
  [
    'a table with too many rows',
    'over_limit',
    () => `Date,Plan\n${'4 June,Beach\n'.repeat(5_001)}`,
  ],
])('refuses %s as %s', async (_name, code, buildContent) => {
  expect(await openContent(buildContent())).toMatchObject({ problem: { code } });
});
