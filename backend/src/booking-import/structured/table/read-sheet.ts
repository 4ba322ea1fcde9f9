import type { ExtractedBooking, TripDates } from '../../booking-reader.ts';
import { assertBookingCount } from '../../import-limits.ts';
import { readEntry } from '../entries/read-entry.ts';
import type { Table } from './find-tables.ts';
import { listNightStays, type NightCell } from './list-night-stays.ts';
import { inferDateOrder, startsWithDay } from './parse-date-cell.ts';
import { parseTimeCell } from './parse-time-cell.ts';
import type { TableEntry } from './read-cell-entries.ts';
import { isStayList, readCode, readRow } from './read-row.ts';
import { resolveTwelveHourClock } from './resolve-clock.ts';
import { RowDateReader } from './row-dates.ts';
import { TableRow } from './table-row.ts';

export interface SheetContent {
  bookings: ExtractedBooking[];
  /** The rows that have an entry and no readable date. */
  undatedRowNumbers: number[];
}

/** Returns the text of a row such as "Day 2 – Friday 4 June", which dates the rows below it. */
function findDayHeading({ columns }: Table, texts: readonly string[]): string | undefined {
  const filledTexts = texts.filter(Boolean);
  const role = columns[texts.indexOf(filledTexts[0])]?.role;
  const canBeHeading = columns.some((column) => column.role === 'date')
    ? filledTexts.length === 1 && role !== 'title'
    : filledTexts.length > 0 &&
      (role === 'time' || filledTexts.length === 1) &&
      !filledTexts.some(parseTimeCell);
  return canBeHeading && startsWithDay(filledTexts[0]) ? filledTexts[0] : undefined;
}

function listDateTexts(table: Table, texts: readonly string[]): string[] {
  const heading = findDayHeading(table, texts);
  return heading
    ? [heading]
    : table.columns.flatMap(({ role, index }) => (role === 'date' && texts[index]) || []);
}

/** A delimiter inside a value without quotes moves the values after it. */
function markExtraCells(
  entry: TableEntry,
  { headers }: Table,
  texts: readonly string[],
): TableEntry {
  return headers.length > 0 && texts.slice(headers.length).some(Boolean)
    ? { ...entry, details: { ...entry.details, warnings: [{ code: 'extra_cells' }] } }
    : entry;
}

/** Collects the entries of one sheet, row by row. */
class SheetReader {
  readonly entries: TableEntry[] = [];
  readonly nightCells: NightCell[] = [];
  readonly undatedRowNumbers: number[] = [];
  lastDate = '';
  private readonly dateReader: RowDateReader;

  constructor(dateReader: RowDateReader) {
    this.dateReader = dateReader;
  }

  addRow(table: Table, texts: readonly string[], rowNumber: number): void {
    const row = new TableRow(table.columns, findDayHeading(table, texts) ? [] : texts);
    const dateTexts = listDateTexts(table, texts);
    // A town's name or a remark across the table leaves the current date as it is.
    const isRemark =
      texts.filter(Boolean).length === 1 &&
      dateTexts.some((text) => !/\d/.test(text) && !startsWithDay(text));
    if (isRemark || !texts.some(Boolean)) {
      return;
    }
    const dates = this.dateReader.readRowDates(dateTexts);
    if (!dates) {
      // Without a header, the rows above the first date are titles.
      const isData = table.headers.length > 0 || this.lastDate !== '';
      if (isData && readRow(row, { start: {}, end: {} }).length > 0) {
        this.undatedRowNumbers.push(rowNumber);
      }
      return;
    }
    const [end = dates.end] = this.dateReader.readEndpoints(row.getText('endDate') ?? '');
    const entries = readRow(row, { start: dates.start, end });
    assertBookingCount(
      this.entries.push(...entries.map((entry) => markExtraCells(entry, table, texts))),
    );
    this.lastDate = dates.end.date ?? dates.start.date;
    const stayText = texts[table.columns.findIndex(({ role }) => role === 'stay')];
    if (stayText && !isStayList(row)) {
      // The address and the code are the hotel's only in a row with nothing else.
      const stayRow = entries.length === 0 ? row : new TableRow([], []);
      const details = { townName: row.getText('city'), confirmationCode: readCode(stayRow) };
      const location = stayRow.getText('address') ?? '';
      this.nightCells.push({ text: stayText, start: dates.start, location, details });
    }
  }
}

/** `sheetName` dates a sheet that is named after its day. */
export function readSheet(
  tables: readonly Table[],
  sheetName: string,
  trip: TripDates,
): SheetContent {
  const nameTexts = [sheetName].filter(startsWithDay);
  const dateTexts = tables.flatMap((table) =>
    table.rows.flatMap((texts) => [
      ...listDateTexts(table, texts),
      new TableRow(table.columns, texts).getText('endDate') ?? '',
    ]),
  );
  const dateReader = new RowDateReader(trip, inferDateOrder([...nameTexts, ...dateTexts], trip));
  dateReader.readRowDates(nameTexts);
  const reader = new SheetReader(dateReader);
  for (const table of tables) {
    table.rows.forEach((texts, index) => reader.addRow(table, texts, table.firstRowNumber + index));
  }
  const entries = [
    ...resolveTwelveHourClock(reader.entries),
    ...listNightStays(reader.nightCells, reader.lastDate, trip),
  ];
  return { bookings: entries.map(readEntry), undatedRowNumbers: reader.undatedRowNumbers };
}
