import type { FileProblem } from '@daybyday/core';

const SNIFFED_BYTE_COUNT = 4_096;
/** KML, GPX and GeoJSON. */
const MAP_MARKUP =
  /^\W*(?:<\?xml[^>]*>\s*)?(?:<!--[^>]*>\s*)*<(?:kml|gpx)\b|^\W*\{[^]*"FeatureCollection"/;
/** An entry's name in a KMZ file or in Google Takeout's archive of saved places. */
const MAP_ARCHIVE_ENTRY = /\w\.kml|Takeout\/(?:Maps|Saved|My Maps)/;
/** An entry's name in an XLS file, an encrypted XLSX file or a Numbers document. */
const SPREADSHEET_ENTRIES = [
  Buffer.from('Workbook', 'utf16le'),
  Buffer.from('EncryptedPackage', 'utf16le'),
  Buffer.from('Index/Tables/'),
];

/** Recognises the files that people take for an itinerary, so that the refusal says what to do. */
export function findUnsupportedProblem(bytes: Buffer, mime: string): FileProblem | undefined {
  const isArchive = mime === 'application/zip' || mime.endsWith('.kmz');
  const isPlaceList = isArchive
    ? MAP_ARCHIVE_ENTRY.test(bytes.toString('latin1'))
    : MAP_MARKUP.test(bytes.toString('latin1', 0, SNIFFED_BYTE_COUNT));
  if (isPlaceList) {
    return { code: 'place_list' };
  }
  const hasSpreadsheetEntry =
    (isArchive || mime === 'application/x-cfb') &&
    SPREADSHEET_ENTRIES.some((name) => bytes.includes(name));
  return hasSpreadsheetEntry || /opendocument\.spreadsheet|numbers/.test(mime)
    ? { code: 'unsupported_spreadsheet' }
    : undefined;
}
