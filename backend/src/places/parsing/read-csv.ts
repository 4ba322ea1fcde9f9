import { CsvError, parse } from 'csv-parse';
import type { z } from 'zod';
import { normalizeName } from '../names/normalize-name.ts';
import { ImportError, parseRecord } from './import-error.ts';
import { pipeStream, readLines, readText, type ReportShare } from './read-text.ts';

const DELIMITERS = [',', ';', '\t', '|'];
/** A spreadsheet can have a title and notes above its header. */
const MAX_HEADER_LINE_NUMBER = 20;

interface Header {
  columnNames: string[];
  delimiter: string;
  lineNumber: number;
}

async function findHeader(filePath: string, requiredNames: string[]): Promise<Header> {
  let missingNames = requiredNames;
  let lineNumber = 0;
  for await (const line of readLines(filePath)) {
    if (++lineNumber > MAX_HEADER_LINE_NUMBER) {
      break;
    }
    for (const delimiter of DELIMITERS) {
      const columnNames = line
        .split(delimiter)
        .map((cell) => normalizeName(cell).replaceAll(' ', '_'));
      const absentNames = requiredNames.filter((name) => !columnNames.includes(name));
      if (absentNames.length === 0) {
        return { columnNames, delimiter, lineNumber };
      }
      missingNames = absentNames.length < missingNames.length ? absentNames : missingNames;
    }
  }
  throw new ImportError(`line 1: the header lacks the columns ${missingNames.join(', ')}`);
}

function nameCells(cells: string[], { columnNames }: Header, lineNumber: number): object {
  // An unquoted delimiter inside a value would otherwise shift the values after it.
  if (cells.slice(columnNames.length).some(Boolean)) {
    throw new ImportError(
      `line ${lineNumber}: has ${cells.length} values, but the header has ${columnNames.length}`,
    );
  }
  return Object.fromEntries(columnNames.map((name, index) => [name, cells[index]]));
}

/** Streams the rows of a CSV file whose header has `columnNames`, in any order and case. */
export async function* readCsvCells(
  filePath: string,
  columnNames: string[],
  reportShare?: ReportShare,
): AsyncGenerator<{ cells: object; lineNumber: number }> {
  const header = await findHeader(filePath, columnNames);
  const parser = parse({
    delimiter: header.delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    from_line: header.lineNumber + 1,
    comment: '#',
    comment_no_infix: true,
    info: true,
    trim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
  });
  try {
    for await (const { record, info } of pipeStream(readText(filePath, reportShare), parser)) {
      const lineNumber: number = info.lines;
      yield { cells: nameCells(record, header, lineNumber), lineNumber };
    }
  } catch (error) {
    throw error instanceof CsvError ? new ImportError(`line ${String(error.lines)}`, error) : error;
  }
}

/** Streams the rows of a CSV file whose header has the keys of `schema`, validated by it. */
export async function* readCsv<Schema extends z.ZodObject>(
  filePath: string,
  schema: Schema,
  reportShare?: ReportShare,
): AsyncGenerator<{ row: z.output<Schema>; lineNumber: number }> {
  for await (const { cells, lineNumber } of readCsvCells(
    filePath,
    Object.keys(schema.shape),
    reportShare,
  )) {
    yield { row: parseRecord(schema, cells, `line ${lineNumber}`), lineNumber };
  }
}
