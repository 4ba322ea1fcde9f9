import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { SingleBar } from 'cli-progress';
import { loadEnvironment } from '../../config/load-environment.ts';
import { migrateDatabase } from '../../database/migrate-database.ts';
import { runWithClient } from '../../database/run-with-client.ts';
import { loadBundledSources, type BundledSource } from '../bundled/load-bundled-sources.ts';
import { ImportError, parseRecord } from '../parsing/import-error.ts';
import { resolveInputPaths, runCommand } from '../parsing/run-command.ts';
import { runBulkWrite } from '../storage/run-bulk-write.ts';
import {
  importOptionsSchema,
  type Importer,
  type ImportJob,
  type ImportOptions,
} from './importer.ts';

const OPTION_TYPES = {
  country: { type: 'string' },
  bbox: { type: 'string' },
  name: { type: 'string' },
  credit: { type: 'string' },
  replace: { type: 'boolean' },
} as const;

async function importPath(
  databaseUrl: string,
  importer: Importer,
  path: string,
  options: ImportOptions,
): Promise<string> {
  const progressBar = new SingleBar({
    format: '{fileName} [{bar}] {percentage}% {status}',
    barsize: 20,
    noTTYOutput: true,
    stream: process.stdout,
  });
  const job: ImportJob = {
    path,
    options,
    reportShare: (share) => progressBar.update(share),
    reportStatus: (status) => progressBar.update({ status }),
  };
  progressBar.start(1, 0, { fileName: basename(path), status: 'reading' });
  try {
    return await runWithClient(databaseUrl, (client) =>
      runBulkWrite(client, () => importer(client, job)),
    );
  } catch (error) {
    throw new ImportError(`Nothing was imported from ${path}`, error);
  } finally {
    progressBar.stop();
  }
}

/** Imports each path on the command line into the database of `DATABASE_URL`, after `prerequisites`. */
export function runImportCommand(
  usage: string,
  importer: Importer,
  prerequisites: BundledSource[] = [],
): Promise<void> {
  return runCommand(usage, async () => {
    const { values, positionals } = parseArgs({ options: OPTION_TYPES, allowPositionals: true });
    const paths = resolveInputPaths(positionals, usage);
    const options = parseRecord(importOptionsSchema, values, 'options');
    if (options.name && paths.length > 1) {
      throw new ImportError('--name names one extract, so it takes one path');
    }
    const databaseUrl = loadEnvironment().DATABASE_URL;
    if (!databaseUrl) {
      throw new ImportError('DATABASE_URL is required, in the environment or in backend/.env');
    }
    process.stdout.write('Preparing the database\n');
    try {
      await migrateDatabase(databaseUrl);
      await loadBundledSources(databaseUrl, prerequisites);
    } catch (error) {
      throw new ImportError('Cannot prepare the database of DATABASE_URL', error);
    }
    for (const path of paths) {
      const summary = await importPath(databaseUrl, importer, path, options);
      process.stdout.write(`${basename(path)}: ${summary}\n`);
    }
  });
}
