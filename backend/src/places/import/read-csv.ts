import { createReadStream } from 'node:fs';
import { parse } from 'csv-parse';
import type { z } from 'zod';
import { parseRecord } from './import-error.ts';

/** Streams the rows of a CSV file with a header, each validated by `schema`. */
export async function* readCsv<Schema extends z.ZodObject>(
  filePath: string,
  schema: Schema,
): AsyncGenerator<{ row: z.output<Schema>; lineNumber: number }> {
  const parser = parse({ columns: true, info: true, bom: true, skip_empty_lines: true });
  for await (const { record, info } of createReadStream(filePath).compose(parser)) {
    yield {
      row: parseRecord<z.output<Schema>>(schema as never, record, info.lines),
      lineNumber: info.lines,
    };
  }
}
