import { findNamedRole, type NamedRole } from './column-names.ts';
import { parseDateCell, startsWithDay } from './parse-date-cell.ts';
import { parseTimeCell } from './parse-time-cell.ts';

/** The text of an `extra` column goes into the note. */
export type ColumnRole = Exclude<NamedRole, 'start' | 'end'> | 'time' | 'endTime' | 'extra';

export interface Column {
  index: number;
  /** Empty if the table has none. */
  header: string;
  role: ColumnRole;
}

type Content = 'dates' | 'times' | 'text';

/** These give a row at least one entry. */
const SUBJECT_ROLES: ColumnRole[] = [
  'title',
  'name',
  'description',
  'location',
  'destination',
  'vehicle',
  'stay',
  'meal',
  'dayPart',
];
const ROLE_BY_CONTENT: Record<'start' | 'end', Record<Content, ColumnRole>> = {
  start: { dates: 'date', times: 'time', text: 'origin' },
  end: { dates: 'endDate', times: 'endTime', text: 'destination' },
};
/** Under these headers, text such as "after lunch" is no place. */
const TIME_HEADER = /tim(?:e|ing)|when|wann|hour|slot|zeit|heure|h?ora|tijd|check|until/i;

function inferContent(cells: readonly string[]): Content {
  const isMajority = (isMatch: (cell: string) => unknown): boolean =>
    cells.length > 0 && cells.filter(isMatch).length >= cells.length / 2;
  if (isMajority(startsWithDay)) {
    return 'dates';
  }
  return isMajority(parseTimeCell) ? 'times' : 'text';
}

function readHeaderRole(header: string, cells: readonly string[]): ColumnRole {
  const role = findNamedRole(header) ?? (parseTimeCell(header) ? 'dayPart' : 'extra');
  if (role !== 'start' && role !== 'end') {
    // "Stop" and "Item" may only number the rows.
    const isNumbering =
      role === 'title' && cells.length > 0 && cells.every((cell) => /^\d+$/.test(cell));
    return header === '#' || isNumbering ? 'ignored' : role;
  }
  const content = inferContent(cells);
  const hasTimes = TIME_HEADER.test(header) || cells.some(parseTimeCell);
  return ROLE_BY_CONTENT[role][content === 'text' && hasTimes ? 'times' : content];
}

/** In "Arrive, Depart" at a hotel or a port, the arrival is the start. */
function orderStartAndEnd(columns: Column[], startRole: ColumnRole, endRole: ColumnRole): void {
  const end = columns.find(({ role }) => role === endRole);
  const start = columns.find(
    ({ role, header }) => role === startRole && /^(?:dep|leave|ab)/i.test(header),
  );
  if (start && end && end.index < start.index) {
    [start.role, end.role] = [endRole, startRole];
  }
}

/** Returns the role of a column whose header says nothing, given the roles so far. */
function inferUnnamedRole(
  cells: readonly string[],
  hasRole: (role: ColumnRole) => boolean,
  hasDates: boolean,
): ColumnRole {
  // A bare number may be a price or a row number.
  const content = inferContent(cells.map((cell) => cell.replace(/^\d{1,3}$/, '')));
  if (content === 'dates') {
    return hasDates && containsDates(cells) ? 'endDate' : 'date';
  }
  if (content === 'times' && !hasRole('endTime')) {
    return hasRole('time') ? 'endTime' : 'time';
  }
  return 'extra';
}

function containsDates(cells: readonly string[]): boolean {
  return cells.some((cell) => parseDateCell(cell, 'unknown').dates.length > 0);
}

/** Gives each column a role by its header, or else by its cells. */
export function inferColumns(headers: readonly string[], rows: readonly string[][]): Column[] {
  const width = rows.reduce(
    (max, row) => Math.max(max, row.findLastIndex(Boolean) + 1),
    headers.length,
  );
  const dataRows = rows.filter((row) => row.filter(Boolean).length > 1);
  const listCells = (index: number): string[] => dataRows.map((row) => row[index]).filter(Boolean);
  const columns = Array.from({ length: width }, (_, index): Column => {
    const header = headers[index] ?? '';
    return { index, header, role: readHeaderRole(header, listCells(index)) };
  });
  const listColumns = (role: ColumnRole): Column[] =>
    columns.filter((column) => column.role === role);
  const hasRole = (role: ColumnRole): boolean => listColumns(role).length > 0;
  orderStartAndEnd(columns, 'date', 'endDate');
  orderStartAndEnd(columns, 'time', 'endTime');

  for (const column of listColumns('extra')) {
    const hasDates = listColumns('date').some(({ index }) => containsDates(listCells(index)));
    const cells = listCells(column.index);
    const role = inferUnnamedRole(cells, hasRole, hasDates);
    // Further to the right, such a column is a price, an opening time or a payment date.
    const followsSchedule = ['date', 'time'].includes(columns[column.index - 1]?.role);
    const isFirstDate = role === 'date' && !(column.header && hasRole('date'));
    const isClock =
      role === 'time' && !column.header && cells.some((cell) => /:|[ap]m/i.test(cell));
    if (isFirstDate || isClock || (followsSchedule && (role === 'time' || !column.header))) {
      column.role = role;
    }
  }

  if (!hasRole('origin') && (hasRole('title') || hasRole('dayPart'))) {
    listColumns('destination').forEach((column) => (column.role = 'city'));
  }
  if (!SUBJECT_ROLES.some(hasRole)) {
    const countTexts = ({ index }: Column): number =>
      new Set(listCells(index).filter((cell) => /\p{L}/u.test(cell))).size;
    const titleColumn = listColumns('extra')
      .filter((column) => countTexts(column) > 0)
      .sort((first, second) => countTexts(second) - countTexts(first))
      .at(0);
    if (titleColumn) {
      titleColumn.role = 'title';
    }
  }
  return columns;
}
