import type { SqlDatabase, SqlStatement } from '../../platform/storage-services';
import { createTables } from './0001-create-tables';
import { storeCodes } from './0002-store-codes';
import { addStopNames } from './0003-add-stop-names';
import { trackRestoresAndExpiry } from './0004-track-restores-and-expiry';

/** Returns the statements of one upgrade. It may read the database, and never writes to it. */
type Migration = (connection: SqlDatabase) => Promise<SqlStatement[]>;

/** Entry N takes a database from `user_version` N to N + 1. Never edit a released entry. */
export const MIGRATIONS: readonly Migration[] = [
  createTables,
  storeCodes,
  addStopNames,
  trackRestoresAndExpiry,
];

/** Applies each missing migration in one batch, so an interrupted upgrade resumes where it stopped. */
export async function migrateDatabase(
  connection: SqlDatabase,
  migrations = MIGRATIONS,
): Promise<void> {
  const [{ user_version: storedVersion }] = await connection.queryRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new RangeError(
      `user_version must be at most ${migrations.length}, received ${storedVersion}`,
    );
  }
  for (let version = storedVersion; version < migrations.length; version++) {
    const statements = await migrations[version](connection);
    await connection.executeBatch([...statements, { sql: `PRAGMA user_version = ${version + 1}` }]);
  }
}
