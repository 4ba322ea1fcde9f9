import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type pg from 'pg';
import type { StorageConfig } from '../config/app-config.ts';
import { finishRestore } from '../database/finish-restore.ts';
import { runWithClient } from '../database/run-with-client.ts';
import {
  createMediaDirectory,
  JOURNAL_DIRECTORY_NAME,
  listStoredPaths,
} from '../storage/media-directory.ts';
import {
  assertChecksum,
  assertEmptyDirectory,
  BackupError,
  copyVerifiedFile,
  DUMP_FILE_NAME,
  MANIFEST_FILE_NAME,
  MEDIA_DIRECTORY_NAME,
  type BackupManifest,
  type BackupSummary,
} from './backup-files.ts';
import { countRowsByTable, runPostgresTool } from './postgres-tools.ts';

async function readVerifiedManifest(backupDirectory: string): Promise<BackupManifest> {
  const manifestPath = join(backupDirectory, MANIFEST_FILE_NAME);
  if (!existsSync(manifestPath)) {
    throw new BackupError(`${manifestPath} does not exist, so this is not a complete backup`);
  }
  const manifest = JSON.parse(await readFile(manifestPath, 'utf8')) as BackupManifest;
  await assertChecksum(join(backupDirectory, DUMP_FILE_NAME), manifest.dumpChecksum);
  for (const [path, checksum] of Object.entries(manifest.checksumsByMediaPath)) {
    await assertChecksum(join(backupDirectory, MEDIA_DIRECTORY_NAME, path), checksum);
  }
  return manifest;
}

async function assertEmptyDatabase(client: pg.Client): Promise<void> {
  if (Object.keys(await countRowsByTable(client)).length > 0) {
    throw new BackupError(
      `DATABASE_URL must name an empty database, but ${client.database} has tables`,
    );
  }
}

async function assertRowCounts(client: pg.Client, manifest: BackupManifest): Promise<void> {
  const rowCountsByTable = await countRowsByTable(client);
  for (const [table, expectedCount] of Object.entries(manifest.rowCountsByTable)) {
    if (rowCountsByTable[table] !== expectedCount) {
      throw new BackupError(
        `Table ${table} must have ${expectedCount} rows, but has ${rowCountsByTable[table]}`,
      );
    }
  }
}

/** Marks each file that the backup lacks as not uploaded, so its author's phone sends it again. */
async function detachMissingFiles(client: pg.Client, manifest: BackupManifest): Promise<string[]> {
  const paths = await listStoredPaths(client);
  const missingPaths = paths.filter((path) => !(path in manifest.checksumsByMediaPath));
  const storageKeys = missingPaths.map((path) => path.split('.')[0]);
  for (const table of ['photos', 'attachments']) {
    await client.query(`UPDATE ${table} SET storage_key = NULL WHERE storage_key = ANY($1)`, [
      storageKeys,
    ]);
  }
  return missingPaths;
}

function findJournalWarning(mediaDirectory: string): string | undefined {
  return existsSync(join(mediaDirectory, JOURNAL_DIRECTORY_NAME))
    ? undefined
    : `Copy ${JOURNAL_DIRECTORY_NAME} from the old media directory to ${mediaDirectory} before you start the server. Without it, every password expires and companions wait for their trip's owner.`;
}

/** Fills an empty database and media directory. It writes nothing unless the backup is intact. */
export async function restoreBackup(
  { DATABASE_URL, MEDIA_DIRECTORY }: StorageConfig,
  backupDirectory: string,
): Promise<BackupSummary> {
  await runWithClient(DATABASE_URL, assertEmptyDatabase);
  await assertEmptyDirectory(MEDIA_DIRECTORY);
  const manifest = await readVerifiedManifest(backupDirectory);

  await createMediaDirectory(MEDIA_DIRECTORY);
  for (const [path, checksum] of Object.entries(manifest.checksumsByMediaPath)) {
    const sourcePath = join(backupDirectory, MEDIA_DIRECTORY_NAME, path);
    await copyVerifiedFile(sourcePath, join(MEDIA_DIRECTORY, path), checksum);
  }
  await runPostgresTool(
    'pg_restore',
    [
      '--no-owner',
      '--no-privileges',
      '--single-transaction',
      join(backupDirectory, DUMP_FILE_NAME),
    ],
    DATABASE_URL,
  );
  const missingPaths = await runWithClient(DATABASE_URL, async (client) => {
    await assertRowCounts(client, manifest);
    await client.query('ANALYZE');
    return detachMissingFiles(client, manifest);
  });
  await finishRestore(DATABASE_URL);
  return { manifest, missingPaths, warning: findJournalWarning(MEDIA_DIRECTORY) };
}
