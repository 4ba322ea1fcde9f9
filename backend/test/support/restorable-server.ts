import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { migrateDatabase } from '../../src/database/migrate-database.ts';
import { JOURNAL_DIRECTORY_NAME } from '../../src/storage/media-directory.ts';
import { startAccountsServer, type AccountsServer } from './accounts-server.ts';
import { createTestDatabase } from './test-database.ts';

/** By default a resource lasts for one test. Pass `afterAll` to share it within a file. */
type CleanupHook = (cleanUp: () => Promise<unknown>) => void;

export async function createTemporaryDirectory(addCleanup: CleanupHook = onTestFinished) {
  const directory = await mkdtemp(join(tmpdir(), 'daybyday-backup-'));
  addCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Returns the settings of an empty database and an empty media directory. */
export async function createEmptyStorage(addCleanup: CleanupHook = onTestFinished) {
  const { url, dropDatabase } = await createTestDatabase();
  addCleanup(dropDatabase);
  return { DATABASE_URL: url, MEDIA_DIRECTORY: await createTemporaryDirectory(addCleanup) };
}

/** Runs the built command. A non-zero exit rejects with `code` and `stderr`. */
export function runCommand(
  name: 'backup' | 'restore',
  directory: string,
  { DATABASE_URL, MEDIA_DIRECTORY },
) {
  const path = join(import.meta.dirname, `../../dist/backup/${name}.cli.js`);
  const env = { ...process.env, DATABASE_URL, MEDIA_DIRECTORY };
  return promisify(execFile)(process.execPath, [path, directory], { env });
}

async function startServer(
  environment: Record<string, string>,
  addCleanup: CleanupHook = onTestFinished,
) {
  const server = await startAccountsServer(environment);
  addCleanup(server.stopServer);
  return server;
}

/** Starts a server on a database of its own. */
export async function startRestorableServer(addCleanup?: CleanupHook) {
  const { DATABASE_URL } = await createEmptyStorage(addCleanup);
  await migrateDatabase(DATABASE_URL);
  return startServer({ DATABASE_URL }, addCleanup);
}

export async function backUpServer({ config }, addCleanup?: CleanupHook) {
  const directory = await createTemporaryDirectory(addCleanup);
  await runCommand('backup', directory, config);
  return directory;
}

/** Without `earlierServer`, whose access journal is copied, the journal is lost. */
export async function startRestoredServer(
  backupDirectory: string,
  earlierServer?: AccountsServer,
  addCleanup?: CleanupHook,
) {
  const storage = await createEmptyStorage(addCleanup);
  if (earlierServer) {
    await cp(
      join(earlierServer.config.MEDIA_DIRECTORY, JOURNAL_DIRECTORY_NAME),
      join(storage.MEDIA_DIRECTORY, JOURNAL_DIRECTORY_NAME),
      { recursive: true },
    );
  }
  await runCommand('restore', backupDirectory, storage);
  return startServer(storage, addCleanup);
}
