import { normalizeCharacters } from './normalize-text.ts';

/** Stands for an empty cell, so that the nth cell of each row is in the nth column. */
export const EMPTY_CELL = '_';
export const CELL_SEPARATOR = '  ';

export interface Cell {
  text: string;
  left: number;
  right: number;
}

const MAX_COLUMN_COUNT = 20;
const TOLERANCE_CHARACTERS = 1;

/** A column is aligned on its left, its right or its centre. */
function measureMisalignment(first: Cell, second: Cell): number {
  const [leftOffset, rightOffset] = [first.left - second.left, first.right - second.right];
  return Math.min(...[leftOffset, rightOffset, (leftOffset + rightOffset) / 2].map(Math.abs));
}

function padRow(row: Cell[], columns: readonly Cell[], tolerance: number): Cell[] {
  if (row.length >= columns.length || columns.length > MAX_COLUMN_COUNT) {
    return row;
  }
  const columnIndexes = row.map((cell) =>
    columns.findIndex((column) => measureMisalignment(cell, column) <= tolerance),
  );
  const isAligned = !columnIndexes.includes(-1) && new Set(columnIndexes).size === row.length;
  // One cell in the first column is more likely a new paragraph.
  return isAligned && columnIndexes.some((columnIndex) => columnIndex > 0)
    ? columns.map(
        (column, index) => row[columnIndexes.indexOf(index)] ?? { ...column, text: EMPTY_CELL },
      )
    : row;
}

/** Writes `rows` as lines. A row with cells under only some of those above it gets empty cells. */
export function formatRows(rows: readonly Cell[][], tolerance: number): string {
  const paddedRows: Cell[][] = [];
  for (const row of rows) {
    paddedRows.push(padRow(row, paddedRows.at(-1) ?? [], tolerance));
  }
  return paddedRows.map((row) => row.map(({ text }) => text).join(CELL_SEPARATOR)).join('\n');
}

/** Marks the empty cells of tables that are aligned with spaces. */
export function alignColumns(text: string): string {
  const rows = normalizeCharacters(text)
    .split('\n')
    .map((line) =>
      [...line.replace(/^(?:> ?)+/, '').matchAll(/\S+(?: \S+)*/g)].map(
        ({ 0: cellText, index }) => ({
          text: cellText,
          left: index,
          right: index + cellText.length,
        }),
      ),
    );
  return formatRows(rows, TOLERANCE_CHARACTERS);
}
