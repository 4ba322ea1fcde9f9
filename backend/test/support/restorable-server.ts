import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { migrateDatabase } from '../../src/database/migrate-database.ts';
import { startAccountsServer } from './accounts-server.ts';
import { createTestDatabase } from './test-database.ts';

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'daybyday-backup-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Returns the settings of an empty database and an empty media directory. */
export async function createEmptyStorage() {
  const { url, dropDatabase } = await createTestDatabase();
  onTestFinished(dropDatabase);
  return { DATABASE_URL: url, MEDIA_DIRECTORY: await createTemporaryDirectory() };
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

async function startServer(environment: Record<string, string>) {
  const server = await startAccountsServer(environment);
  onTestFinished(server.stopServer);
  return server;
}

/** Starts a server on a database of its own, for one test. */
export async function startRestorableServer() {
  const { DATABASE_URL } = await createEmptyStorage();
  await migrateDatabase(DATABASE_URL);
  return startServer({ DATABASE_URL });
}

export async function backUpServer({ config }) {
  const directory = await createTemporaryDirectory();
  await runCommand('backup', directory, config);
  return directory;
}

export async function startRestoredServer(backupDirectory: string) {
  const storage = await createEmptyStorage();
  await runCommand('restore', backupDirectory, storage);
  return startServer(storage);
}
