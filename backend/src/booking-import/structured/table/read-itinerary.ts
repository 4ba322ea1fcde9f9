import type { FileNotice } from '@daybyday/core';
import { CsvError } from 'csv-parse/sync';
import type { TripDates } from '../../booking-reader.ts';
import { assertWithinLimit, MAX_TABLE_ROWS, UnreadableFileError } from '../../import-limits.ts';
import { findConfirmationCodes } from '../../text/find-codes.ts';
import { joinCheckOuts } from '../entries/join-check-outs.ts';
import type { PlanContent } from '../entries/plan-entry.ts';
import { findNamedRole, normalizeColumnName } from './column-names.ts';
import { findTables, type Table } from './find-tables.ts';
import { parseCsv } from './parse-csv.ts';
import { startsWithDay } from './parse-date-cell.ts';
import { parseTimeCell } from './parse-time-cell.ts';
import { parseWorkbook } from './parse-workbook.ts';
import { readSheet, type SheetContent } from './read-sheet.ts';

const MAX_LISTED_ROW_NUMBERS = 10;
/** The filled rows, from the first, that tell a table from other text. */
const SAMPLE_ROW_COUNT = 40;
const MAX_TITLE_ROWS = 10;
/** A table without a header needs more evidence than one with. */
const MIN_TABULAR_SHARE = { withHeader: 0.5, withoutHeader: 0.7 };
/** Such a sheet has dates too. */
const OTHER_SHEET_NAME =
  /budget|expense|cost|spend|payment|packing|to.?do|checklist|kosten|ausgaben|dépenses|gastos/i;

function listRowNotices(
  { undatedRowNumbers }: SheetContent,
  sheetName: string | null,
): FileNotice[] {
  const rowNumbers = undatedRowNumbers.slice(0, MAX_LISTED_ROW_NUMBERS);
  const count = undatedRowNumbers.length;
  return count > 0 ? [{ code: 'undated_rows', sheetName, rowNumbers, count }] : [];
}

/** Google's saved lists have a title and a link, and other exports a name and coordinates. */
function isPlaceListHeader(row: readonly string[]): boolean {
  const names = row.map(normalizeColumnName);
  return (
    names.some((name) => /^(?:title|titel|titre|titulo|titolo|name|place)$/.test(name)) &&
    names.some((name) => /^(?:url|lat|latitude|wkt|address)$/.test(name)) &&
    !row.some((cell) => ['date', 'start'].includes(findNamedRole(cell) ?? ''))
  );
}

function assertNotPlaceList(rows: readonly string[][]): void {
  const firstRows = rows.slice(0, MAX_TITLE_ROWS);
  if (firstRows.some(isPlaceListHeader) && !firstRows.flat().some(startsWithDay)) {
    throw new UnreadableFileError({ code: 'place_list' });
  }
}

function hasKnownHeader({ headers }: Table): boolean {
  return headers.filter(findNamedRole).length > 1;
}

function hasSchedule(row: readonly string[]): boolean {
  return row.some((cell) => startsWithDay(cell) || parseTimeCell(cell));
}

/** A confirmation can contain a table, or lines with commas, but has more text and a code around them. */
function isWhollyTabular([firstTable, ...headedTables]: readonly Table[]): boolean {
  const hasHeader = headedTables.length > 0;
  const titleRowCount = hasHeader ? firstTable.rows.length : firstTable.rows.findIndex(hasSchedule);
  const allRows = [firstTable, ...headedTables].flatMap(({ rows }) => rows);
  const dataRows = allRows
    .slice(titleRowCount)
    .filter((row) => row.length > 1 || !hasSchedule(row));
  const otherRows = [
    ...allRows.slice(0, titleRowCount),
    ...dataRows.filter((row) => row.length <= 2 && !hasSchedule(row)),
  ];
  const tabularShare = dataRows.filter((row) => row.length > 1).length / dataRows.length;
  const hasLabelsAndValues =
    firstTable.columns.length === 2 && firstTable.columns[1].role === 'date';
  return (
    titleRowCount >= 0 &&
    titleRowCount <= MAX_TITLE_ROWS &&
    tabularShare >= MIN_TABULAR_SHARE[hasHeader ? 'withHeader' : 'withoutHeader'] &&
    !hasLabelsAndValues &&
    findConfirmationCodes(otherRows.map((row) => row.join(' ')).join('\n')).length === 0
  );
}

/** Text in which a quote is never closed is read as if quotes had no meaning. */
function parseRows(markedText: string): string[][] {
  // A table that is copied from a chat or a note has Markdown's marks for bold text.
  const text = markedText.replaceAll('**', '');
  try {
    return parseCsv(text);
  } catch (error) {
    if (error instanceof CsvError) {
      return parseCsv(text.replaceAll('"', ''));
    }
    throw error;
  }
}

/** Returns undefined if `text` is not a table, and throws `UnreadableFileError` for one that is no itinerary. */
export function readCsvItinerary(text: string, trip: TripDates): PlanContent | undefined {
  const rows = parseRows(text);
  const sampleRows = rows.filter((row) => row.some(Boolean)).slice(0, SAMPLE_ROW_COUNT);
  assertNotPlaceList(sampleRows);
  if (!isWhollyTabular(findTables(sampleRows))) {
    return undefined;
  }
  const filledRowCount = rows.findLastIndex((row) => row.some(Boolean)) + 1;
  assertWithinLimit(filledRowCount, MAX_TABLE_ROWS, 'rows');
  const tables = findTables(rows.slice(0, filledRowCount));
  const content = readSheet(tables, '', trip);
  const { bookings, undatedRowNumbers } = content;
  const hasHeader = tables.length > 1;
  if (hasHeader ? bookings.length > 0 : bookings.length > 2 * undatedRowNumbers.length + 1) {
    return { bookings: joinCheckOuts(bookings), notices: listRowNotices(content, null) };
  }
  if (tables.some(hasKnownHeader)) {
    throw new UnreadableFileError({ code: 'table_without_dates' });
  }
  return undefined;
}

/** Reads every sheet that holds an itinerary. Throws `UnreadableFileError` if none does. */
export async function readWorkbookItinerary(bytes: Buffer, trip: TripDates): Promise<PlanContent> {
  const sheets = (await parseWorkbook(bytes)).filter(({ rows }) => rows.flat().some(Boolean));
  const hasSeveralSheets = sheets.length > 1;
  const contents = sheets.map(({ name, rows }) => {
    const isSkipped =
      hasSeveralSheets && OTHER_SHEET_NAME.test(name) && !/itinerary|plan/i.test(name);
    return { name, ...readSheet(isSkipped ? [] : findTables(rows), name, trip) };
  });
  const itineraries = contents.filter(({ bookings }) => bookings.length > 0);
  if (itineraries.length === 0) {
    assertNotPlaceList(sheets.at(0)?.rows ?? []);
    throw new UnreadableFileError({ code: 'table_without_dates' });
  }
  const notices = itineraries.flatMap((content) =>
    listRowNotices(content, hasSeveralSheets ? content.name : null),
  );
  const sheetNames = contents
    .filter((content) => !itineraries.includes(content))
    .map(({ name }) => name);
  return {
    bookings: joinCheckOuts(itineraries.flatMap(({ bookings }) => bookings)),
    notices: sheetNames.length > 0 ? [...notices, { code: 'skipped_sheets', sheetNames }] : notices,
  };
}

/** Tells whether a message is an itinerary's cells, copied with their header. */
export function isPastedTable(text: string): boolean {
  const tables = findTables(parseRows(text).filter((row) => row.some(Boolean)));
  const isItinerary = (table: Table): boolean =>
    hasKnownHeader(table) && table.rows.flat().some(startsWithDay);
  return tables.some(isItinerary) && isWhollyTabular(tables);
}
