import { CELL_SEPARATOR, EMPTY_CELL } from '../../text/align-columns.ts';
import { findTerms, type Language } from '../../vocabulary/find-terms.ts';
import type { Phrase } from './document.ts';
import { hasOnlyTerms, hasWord, includesConcept, isLabel } from './labels.ts';

type Row = Phrase[];

interface Table {
  lines: string[];
  /** The index of the first row after the table. */
  endIndex: number;
}

function isEmpty({ text }: Phrase): boolean {
  return text === EMPTY_CELL;
}

function hasDigit({ text }: Phrase): boolean {
  return /\d/.test(text);
}

/** "Outbound" and "Return" name a record, wherever they stand. */
function isFieldLabel(cell: Phrase): boolean {
  return isLabel(cell) && !includesConcept(cell.terms, 'outbound', 'inbound');
}

/** In a row of fields, such as "Gate  B32  Seat  23B", every second cell is a value. */
function isHeader(row: Row, nextRow: Row): boolean {
  const cells = row.filter((cell) => !isEmpty(cell));
  const hasLabelAsValue = cells.some((cell, index) => index % 2 === 1 && isLabel(cell));
  const hasSameCase = new Set(cells.map(({ text }) => text === text.toUpperCase())).size === 1;
  const hasValueBelowLabel =
    hasSameCase &&
    !cells.some(hasDigit) &&
    row.some(
      (cell, index) => isLabel(cell) && !cell.text.endsWith(':') && hasDigit(nextRow[index]),
    );
  return cells.length > 1 && (hasLabelAsValue || hasValueBelowLabel);
}

/** Drops the arrows and icons between the values of a row that is longer than its header. */
function fitRow(row: Row, columnCount: number): Row {
  return row.length > columnCount
    ? row.filter((cell) => isEmpty(cell) || hasDigit(cell) || cell.text.length > 2)
    : row;
}

/** "3 June" and "15 July" have the same shape. */
function getShape({ text }: Phrase): string {
  return text.replace(/\p{L}+/gu, 'a').replace(/\d+/g, '9');
}

/** A row continues the record above it, unless it repeats a kind of value, such as a time. */
function groupIntoRecords(header: Row, rows: readonly Row[]): Row[][] {
  const hasColumnPerRecord = header.some(({ terms }) => includesConcept(terms, 'outbound'));
  const records: Row[][] = [];
  for (const row of rows) {
    const record = records.at(-1);
    const isRepeated = row.some(
      (cell, index) =>
        hasDigit(cell) && record?.some((other) => getShape(cell) === getShape(other[index])),
    );
    if (record && (hasColumnPerRecord || !isRepeated)) {
      record.push(row);
    } else {
      records.push([row]);
    }
  }
  return records;
}

function formatField(label: Phrase, values: readonly Phrase[]): string[] {
  const value = values.flatMap((cell) => (isEmpty(cell) ? [] : cell.text)).join(' ');
  if (isEmpty(label) || hasDigit(label)) {
    return [label.text, value].filter(hasWord);
  }
  return value ? [`${label.text.replace(/:$/, '')}: ${value}`] : [];
}

/** Returns the rows from `startIndex` that fit a table. One empty line may precede each. */
function collectRows(
  rows: readonly Row[],
  startIndex: number,
  isTableRow: (row: Row) => boolean,
): { body: Row[]; endIndex: number } {
  const body: Row[] = [];
  let endIndex = startIndex;
  for (let index = startIndex; index < rows.length && index <= endIndex + 1; index++) {
    if (isTableRow(rows[index])) {
      body.push(rows[index]);
      endIndex = index + 1;
    } else if (rows[index].length > 0) {
      break;
    }
  }
  return { body, endIndex };
}

/** Reads a table with a label above each column. */
function readColumnTable(rows: readonly Row[], headerIndex: number): Table | undefined {
  const header = rows[headerIndex];
  const { body, endIndex } = collectRows(rows, headerIndex + 1, (row) => {
    const labelCount = row.filter(isFieldLabel).length;
    const isField = header.length <= 2 && row.length > 0 && isLabel(row[0]);
    const isNextHeader = labelCount > 0 && !row.some(hasDigit) && labelCount * 2 > row.length;
    return fitRow(row, header.length).length === header.length && !isField && !isNextHeader;
  });
  const fittedRows = body.map((row) => fitRow(row, header.length));
  if (body.length === 0 || !isHeader(header, fittedRows[0])) {
    return undefined;
  }
  const isHeaderWrapped =
    fittedRows.length > 1 && fittedRows[0].some(isEmpty) && fittedRows[0].every(hasOnlyTerms);
  const secondLine = isHeaderWrapped ? fittedRows.shift() : undefined;
  const labels = header.map((label, index) =>
    secondLine && !isEmpty(secondLine[index])
      ? { ...label, text: `${label.text} ${secondLine[index].text}`.replace('- ', '-') }
      : label,
  );
  const lines = groupIntoRecords(header, fittedRows).flatMap((record) => [
    ...labels.flatMap((label, index) =>
      formatField(
        label,
        record.map((row) => row[index]),
      ),
    ),
    '',
  ]);
  return { lines, endIndex };
}

/** Reads a table that also has a label before each row, such as "Date" under "Pick-up  Return". */
function readCrossTable(rows: readonly Row[], headerIndex: number): Table | undefined {
  const header = rows[headerIndex].filter((cell) => !isEmpty(cell));
  const { body, endIndex } = collectRows(
    rows,
    headerIndex + 1,
    (row) =>
      row.length === header.length + 1 &&
      hasOnlyTerms(row[0]) &&
      !isEmpty(row[0]) &&
      !isLabel(row[1]),
  );
  const lines = header.flatMap(({ text }, index) => [
    text,
    ...body.flatMap((row) => formatField(row[0], [row[index + 1]])),
    '',
  ]);
  return body.length > 0 && header.every(isLabel) ? { lines, endIndex } : undefined;
}

/** Starts a line at each label of a row such as "Coach  5  Seat  64". */
function splitFields(row: Row): string[] {
  const fields: Row[] = [[]];
  for (const cell of row.filter((candidate) => !isEmpty(candidate))) {
    const field = fields[fields.length - 1];
    const hasValue = field.length > 1 ? isLabel(field[0]) : field[0]?.text.includes(': ');
    if (hasValue && (/^\D+: /.test(cell.text) || (isLabel(cell) && cell !== row.at(-1)))) {
      fields.push([cell]);
    } else {
      field.push(cell);
    }
  }
  return fields.map((field) => field.map(({ text }) => text).join(CELL_SEPARATOR));
}

/** Rewrites each table as "label: value" lines, so that every value follows its label. */
export function flattenTables(text: string, language: Language): string[] {
  const rows = text
    .split('\n')
    .filter((line) => line === '' || hasWord(line))
    .map((line) =>
      line
        .split(CELL_SEPARATOR)
        .filter(Boolean)
        .map((cellText) => ({ text: cellText, terms: findTerms(cellText, language) })),
    );
  const lines: string[] = [];
  for (let index = 0; index < rows.length;) {
    const row = rows[index];
    const mayBeHeader =
      row.length > 1 && row.some(isLabel) && !hasDigit(row[1]) && !row[0].text.includes(': ');
    const table = mayBeHeader && (readCrossTable(rows, index) ?? readColumnTable(rows, index));
    lines.push(...(table ? table.lines : splitFields(row)));
    index = table ? table.endIndex : index + 1;
  }
  return lines;
}
