import { MS_PER_MINUTE } from '@daybyday/core';
import readXlsxFile from 'read-excel-file/node';
import { unzipEntries } from '../../files/unzip-entries.ts';
import { assertWithinLimit, MAX_TABLE_ROWS } from '../../import-limits.ts';
import { normalizeCharacters } from '../../text/normalize-text.ts';

export interface Sheet {
  name: string;
  rows: string[][];
}

/** Excel stores a time of day as a moment of its day zero, at the end of 1899 or the start of 1904. */
const FIRST_REAL_YEAR = 1905;

function formatDateCell(value: Date): string {
  const rounded = new Date(Math.round(value.getTime() / MS_PER_MINUTE) * MS_PER_MINUTE);
  const [date, time] = rounded.toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length).split('T');
  if (rounded.getUTCFullYear() < FIRST_REAL_YEAR) {
    // A leading zero would claim a 24-hour clock for a typed "2:00".
    return time.replace(/^0/, '');
  }
  return time === '00:00' ? date : `${date} ${time}`;
}

function formatCell(value: unknown): string {
  return value instanceof Date
    ? formatDateCell(value)
    : normalizeCharacters(String(value ?? '')).trim();
}

/** Returns the cells of an XLSX file as text, with dates in ISO 8601. A merged cell fills its first position. */
export async function parseWorkbook(bytes: Buffer): Promise<Sheet[]> {
  // The library has no limit on the unpacked size.
  unzipEntries(bytes, (name) => /^xl\/(?:worksheets\/)?[^/]+\.xml$/.test(name));
  return (await readXlsxFile(bytes)).map(({ sheet, data }) => {
    assertWithinLimit(data.length, MAX_TABLE_ROWS, 'rows');
    return { name: formatCell(sheet), rows: data.map((row) => row.map(formatCell)) };
  });
}
