import { createTextSchema } from '@daybyday/core';
import type pg from 'pg';
import { z } from 'zod';
import type { ReportShare } from '../parsing/read-text.ts';
import { importAreaSchema } from './overture/import-area.ts';

/** The command-line options, which `docs/gazetteer.md` describes. */
export const importOptionsSchema = importAreaSchema.extend({
  name: createTextSchema(200).min(1).optional(),
  credit: createTextSchema(200).min(1).optional(),
  replace: z.boolean().optional(),
});
export type ImportOptions = z.output<typeof importOptionsSchema>;

export interface ImportJob {
  path: string;
  options: ImportOptions;
  reportShare: ReportShare;
  reportStatus: (status: string) => void;
}

/** Imports one file inside `runBulkWrite`, and returns a summary. */
export type Importer = (client: pg.Client, job: ImportJob) => Promise<string>;
