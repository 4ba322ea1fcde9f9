import { findNamedRole } from './column-names.ts';
import { inferColumns, type Column } from './infer-columns.ts';
import { startsWithDay } from './parse-date-cell.ts';
import { parseTimeCell } from './parse-time-cell.ts';

/** The rows of a sheet below one header, or those before the first. */
export interface Table {
  /** Empty if the rows have no header. */
  headers: string[];
  columns: Column[];
  rows: string[][];
  /** The position of `rows[0]` in the sheet, from 1. */
  firstRowNumber: number;
}

/** These are headers, and also what a row's title may say. */
const HEADER_OR_TITLE = /^(?:check|arr|dep|leave|finish)\S*(?: (?:in|out))?$/i;

function isHeaderRow(row: readonly string[]): boolean {
  const cells = row.filter(Boolean);
  const scheduleCells = cells.filter((cell) =>
    ['date', 'endDate', 'start', 'end'].includes(findNamedRole(cell) ?? ''),
  );
  const hasScheduleHeader =
    scheduleCells.length > 1 || scheduleCells.some((cell) => !HEADER_OR_TITLE.test(cell));
  const hasStayHeader = cells.some((cell) =>
    ['nights', 'name', 'address'].includes(findNamedRole(cell) ?? ''),
  );
  const dayPartCount = cells.filter((cell) => findNamedRole(cell) === 'dayPart').length;
  const isLabelAndValue =
    cells.length === 2 && !findNamedRole(cells[1]) && !/^(?:date|day|time)$/i.test(cells[0]);
  return (
    cells.length > 1 &&
    !isLabelAndValue &&
    (hasScheduleHeader || dayPartCount > 1 || (scheduleCells.length > 0 && hasStayHeader)) &&
    !cells.some(startsWithDay) &&
    (findNamedRole(cells[0]) === 'date' || !cells.some(parseTimeCell))
  );
}

function isRowOfDays(row: readonly string[]): boolean {
  const cells = row.slice(1).filter(Boolean);
  return row.filter(startsWithDay).length > 1 && cells.every(startsWithDay);
}

/** Turns a grid with a column per day into one with a row per day. Returns other rows as they are. */
function transposeDayColumns(rows: string[][]): string[][] {
  const gridRows = rows
    .slice(Math.max(rows.findIndex(isRowOfDays), 0))
    .filter((row) => row.some(Boolean));
  const dayRowCount = gridRows.findIndex((row) => !isRowOfDays(row));
  if (dayRowCount < 1 || gridRows.slice(dayRowCount).some((row) => startsWithDay(row[0]))) {
    return rows;
  }
  const hasLabels = !startsWithDay(gridRows[0][0]);
  const headers = gridRows.map((row, index) =>
    index < dayRowCount ? 'Date' : (hasLabels && row[0]) || 'Activity 1',
  );
  const dayRows = gridRows[0].map((_, index) => gridRows.map((row) => row[index] ?? ''));
  return [headers, ...dayRows.slice(hasLabels ? 1 : 0)];
}

/** Splits a sheet at each header row. The first table has no header, and may have no rows. */
export function findTables(sheetRows: string[][]): Table[] {
  const rows = sheetRows.some(isHeaderRow) ? sheetRows : transposeDayColumns(sheetRows);
  const headerIndexes = rows.flatMap((row, index) => (isHeaderRow(row) ? [index] : []));
  return [-1, ...headerIndexes].map((headerIndex, index) => {
    const headers = rows[headerIndex] ?? [];
    const tableRows = rows.slice(headerIndex + 1, headerIndexes[index]);
    // Above a header there are titles and remarks, not data.
    const isPreamble = headerIndex < 0 && headerIndexes.length > 0;
    return {
      headers,
      columns: isPreamble ? [] : inferColumns(headers, tableRows),
      rows: tableRows,
      firstRowNumber: headerIndex + 2,
    };
  });
}
