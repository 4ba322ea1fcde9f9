import { statSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import type pg from 'pg';
import { loadEnvironment } from '../../config/load-environment.ts';
import { runWithClient } from '../../database/run-with-client.ts';
import { prepareDatabase } from '../../prepare-database.ts';
import { runBulkWrite } from '../storage/run-bulk-write.ts';
import { ImportError } from '../parsing/import-error.ts';

const PROGRESS_INTERVAL_MS = 2_000;

/** Imports one file inside a transaction, and returns a summary. */
export type Importer = (
  client: pg.Client,
  filePath: string,
  reportProgress: (message: string) => void,
) => Promise<string>;

function parseFilePaths(usage: string): string[] {
  const paths = process.argv.slice(2);
  if (paths.length === 0 || paths.some((path) => path.startsWith('-'))) {
    throw new ImportError(`Usage: ${usage}`);
  }
  return paths.map((path) => {
    // npm runs a script in its package's directory, and puts the caller's in INIT_CWD.
    const filePath = resolve(process.env.INIT_CWD ?? '', path);
    if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
      throw new ImportError(`${filePath} is not a file`);
    }
    return filePath;
  });
}

async function importFile(
  databaseUrl: string,
  filePath: string,
  importer: Importer,
): Promise<void> {
  const printLine = (message: string): void =>
    void process.stdout.write(`${basename(filePath)}: ${message}\n`);
  let progress = 'reading';
  printLine(progress);
  const timer = setInterval(() => printLine(progress), PROGRESS_INTERVAL_MS);
  try {
    const summary = await runWithClient(databaseUrl, (client) =>
      runBulkWrite(client, () => importer(client, filePath, (message) => (progress = message))),
    );
    printLine(summary);
  } catch (error) {
    throw new ImportError(`Nothing was imported from ${filePath}`, error);
  } finally {
    clearInterval(timer);
  }
}

/** Imports each file named on the command line into the database of `DATABASE_URL`. */
export async function runImportCommand(usage: string, importer: Importer): Promise<void> {
  try {
    const filePaths = parseFilePaths(usage);
    const databaseUrl = loadEnvironment().DATABASE_URL;
    if (!databaseUrl) {
      throw new ImportError('DATABASE_URL is required, in the environment or in backend/.env');
    }
    process.stdout.write('Preparing the database\n');
    await prepareDatabase(databaseUrl).catch((error: unknown) => {
      throw new ImportError('Cannot prepare the database of DATABASE_URL', error);
    });
    for (const filePath of filePaths) {
      await importFile(databaseUrl, filePath, importer);
    }
  } catch (error) {
    if (!(error instanceof ImportError)) {
      throw error;
    }
    process.stderr.write(`${error.message}\n`);
    process.exitCode = 1;
  }
}
