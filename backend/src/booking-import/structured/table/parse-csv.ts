import { parse, type Options } from 'csv-parse/sync';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_ROW_COUNT = 50;
/** Excel's way to name the delimiter in a first line. */
const DELIMITER_HINT = /^"?sep=(.)"?$/im;

const OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

/** Adds the rows that `delimiter` splits to those of the most common width. A greater width breaks a tie. */
function scoreDelimiter(text: string, delimiter: string): number {
  const options = { ...OPTIONS, delimiter, to: SAMPLE_ROW_COUNT, skip_records_with_error: true };
  const widths = parse(text, options)
    .map((row) => row.length)
    .filter((width) => width > 1);
  const scores = widths.map(
    (width) => widths.filter((other) => other === width).length - 1 / width,
  );
  return widths.length + Math.max(0, ...scores);
}

/**
 * Returns the trimmed cells of each row, empty rows included, whichever of tab, semicolon, comma and
 * bar separates them. Throws a `CsvError` if a quote is not closed.
 */
export function parseCsv(text: string): string[][] {
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(text, delimiter));
  const delimiter =
    DELIMITER_HINT.exec(text)?.[1] ?? DELIMITERS[scores.indexOf(Math.max(...scores))];
  return parse(text.replace(DELIMITER_HINT, ''), { ...OPTIONS, delimiter }).map((row) =>
    row.map((cell) => cell.trim()),
  );
}
