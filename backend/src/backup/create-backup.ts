import { existsSync } from 'node:fs';
import { chmod, mkdir, writeFile } from 'node:fs/promises';
import { devNull } from 'node:os';
import { join } from 'node:path';
import type { StorageConfig } from '../config/app-config.ts';
import { runWithClient } from '../database/run-with-client.ts';
import { listStoredPaths } from '../storage/media-directory.ts';
import {
  assertEmptyDirectory,
  BackupError,
  computeChecksum,
  copyVerifiedFile,
  DUMP_FILE_NAME,
  MANIFEST_FILE_NAME,
  MEDIA_DIRECTORY_NAME,
  type BackupManifest,
  type BackupSummary,
} from './backup-files.ts';
import { countRowsByTable, runPostgresTool } from './postgres-tools.ts';

interface DumpContents {
  rowCountsByTable: Record<string, number>;
  mediaPaths: string[];
}

/** The dump, the row counts and the list of files come from one snapshot. */
function dumpDatabase(databaseUrl: string, dumpPath: string): Promise<DumpContents> {
  return runWithClient(databaseUrl, async (client) => {
    await client.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY');
    const { rows } = await client.query<{ id: string }>('SELECT pg_export_snapshot() AS id');
    const rowCountsByTable = await countRowsByTable(client);
    if (!('trips' in rowCountsByTable)) {
      throw new BackupError(
        `DATABASE_URL names the database ${client.database}, which has no trips table`,
      );
    }
    const dumpArguments = ['--format=custom', `--snapshot=${rows[0].id}`, `--file=${dumpPath}`];
    await runPostgresTool('pg_dump', dumpArguments, databaseUrl);
    return { rowCountsByTable, mediaPaths: await listStoredPaths(client) };
  });
}

/** Returns the checksum of each file that exists, by path. */
async function copyMediaFiles(
  paths: readonly string[],
  sourceDirectory: string,
  targetDirectory: string,
): Promise<Record<string, string>> {
  const checksumsByPath: Record<string, string> = {};
  for (const path of paths) {
    const sourcePath = join(sourceDirectory, path);
    if (existsSync(sourcePath)) {
      checksumsByPath[path] = await computeChecksum(sourcePath);
      await copyVerifiedFile(sourcePath, join(targetDirectory, path), checksumsByPath[path]);
    }
  }
  return checksumsByPath;
}

/** Writes the database and its files to `backupDirectory`. The server can keep running. */
export async function createBackup(
  { DATABASE_URL, MEDIA_DIRECTORY }: StorageConfig,
  backupDirectory: string,
): Promise<BackupSummary> {
  await assertEmptyDirectory(backupDirectory);
  await mkdir(backupDirectory, { recursive: true, mode: 0o700 });
  // The directory may have existed, and `pg_dump` writes a file that anyone can read.
  await chmod(backupDirectory, 0o700);
  const createdAt = new Date().toISOString();
  const dumpPath = join(backupDirectory, DUMP_FILE_NAME);
  const { rowCountsByTable, mediaPaths } = await dumpDatabase(DATABASE_URL, dumpPath);
  // Converting the dump to SQL reads and decompresses all of it.
  await runPostgresTool('pg_restore', [`--file=${devNull}`, dumpPath]);

  const mediaDirectory = join(backupDirectory, MEDIA_DIRECTORY_NAME);
  const checksumsByMediaPath = await copyMediaFiles(mediaPaths, MEDIA_DIRECTORY, mediaDirectory);
  const dumpChecksum = await computeChecksum(dumpPath);
  const manifest: BackupManifest = {
    createdAt,
    dumpChecksum,
    rowCountsByTable,
    checksumsByMediaPath,
  };
  await writeFile(join(backupDirectory, MANIFEST_FILE_NAME), JSON.stringify(manifest, null, 2));

  // A file that was deleted with its record after the snapshot is not missing.
  const currentPaths = new Set(await runWithClient(DATABASE_URL, listStoredPaths));
  const missingPaths = mediaPaths.filter(
    (path) => !(path in checksumsByMediaPath) && currentPaths.has(path),
  );
  return { manifest, missingPaths };
}
