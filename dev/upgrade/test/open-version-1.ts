import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { migrateDatabase } from '@daybyday/backend/database/migrate-database';
import { runWithClient } from '@daybyday/backend/database/run-with-client';
import { createTestDatabase } from '@daybyday/backend/test/support/test-database';
import { startTestServer } from '@daybyday/backend/test/support/test-server';
import initSqlJs from 'sql.js';
import { onTestFinished } from 'vitest';
import { createAppServices } from '../../../mobile/src/context/app-services';
import { getSignedInState } from '../../../mobile/src/session/session';
import { createFakePlatform } from '../../../mobile/test/fakes';

/** Written by the release of schema version 1: a server's dump and media, and its owner's phone. */
const FIXTURE_DIRECTORY = join(import.meta.dirname, '../fixtures/version-1');
const SQLITE_FILE_NAME = 'user-e854d1d0-37a6-4367-a612-82b40faf9556.db';

export const TRIP_ID = '890027d1-75e5-4c1f-91b2-9831f19a71b7';
export const SIGN_IN = {
  mode: 'signIn',
  email: 'ana@example.com',
  password: 'version one password',
} as const;

export async function startUpgradedServer() {
  const { url, dropDatabase } = await createTestDatabase();
  onTestFinished(dropDatabase);
  const dump = await readFile(join(FIXTURE_DIRECTORY, 'database.sql'), 'utf8');
  await runWithClient(url, (client) => client.query(dump));
  await migrateDatabase(url);
  const server = await startTestServer({ environment: { DATABASE_URL: url } });
  onTestFinished(server.stopServer);
  await cp(join(FIXTURE_DIRECTORY, 'media'), server.config.MEDIA_DIRECTORY, { recursive: true });
  return server;
}

export async function openSqliteFile() {
  const { Database } = await initSqlJs();
  return new Database(await readFile(join(FIXTURE_DIRECTORY, SQLITE_FILE_NAME)));
}

/** Signs in on the stored SQLite file. The phone syncs only when the test asks it to. */
export async function startUpgradedPhone() {
  const server = await startUpgradedServer();
  const platform = createFakePlatform();
  platform.config.apiUrl = server.url;
  platform.network.setOnline(false);
  platform.database.databasesByFileName.set(SQLITE_FILE_NAME, await openSqliteFile());
  const { session, apiClient } = createAppServices(platform, {
    appState: { currentState: 'background', addEventListener: () => ({ remove: () => {} }) },
    clock: { getTime: Date.now, startTimer: () => () => {} },
  });
  await session.signInWithEmail(SIGN_IN);
  onTestFinished(() => session.suspendSession());
  return { ...getSignedInState(session.store.getState()).userData, apiClient };
}
