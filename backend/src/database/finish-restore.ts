import { MAX_INCREMENTAL_VERSION_GAP } from '@daybyday/core';
import { DATABASE_EPOCH_SQL } from './database-epoch.ts';
import { migrateDatabase } from './migrate-database.ts';
import { runWithClient } from './run-with-client.ts';

/**
 * A version 1 app knows no epoch, and replaces its copy only when the version jumps; see
 * `canPullIncrementally`. A version taken from the clock is also ahead of those that an earlier
 * restore of the same backup gave out. Seconds since 2025 fit the column until 2093.
 */
export const ADVANCE_VERSIONS_SQL = `
  UPDATE trips SET version = greatest(
    version + ${MAX_INCREMENTAL_VERSION_GAP + 1},
    extract(epoch FROM now() - timestamptz '2025-01-01T00:00:00Z')::integer
  )`;

const STORE_BACKUP_VERSIONS_SQL = `
  INSERT INTO recovered_versions (trip_id, epoch, version)
  SELECT id, ${DATABASE_EPOCH_SQL}, version FROM trips`;

/** The backup cannot know which of these were used or revoked after it. */
const REVOKE_CREDENTIALS_SQL = `
  UPDATE sessions SET revoked_at = now() WHERE revoked_at IS NULL;
  DELETE FROM email_codes;
  DELETE FROM invite_codes;
  DELETE FROM reset_codes;
  DELETE FROM trip_links`;

/**
 * Starts a new `databaseEpoch`, which makes each phone offer its copies and then replace them, and
 * revokes every sign-in, code and link. Returns the number of trips.
 */
export async function finishRestore(databaseUrl: string): Promise<number> {
  await migrateDatabase(databaseUrl);
  return runWithClient(databaseUrl, async (client) => {
    await client.query('BEGIN');
    await client.query(STORE_BACKUP_VERSIONS_SQL);
    await client.query('INSERT INTO restores (epoch) VALUES ($1)', [new Date().toISOString()]);
    await client.query(REVOKE_CREDENTIALS_SQL);
    const { rowCount } = await client.query(ADVANCE_VERSIONS_SQL);
    await client.query('COMMIT');
    return rowCount ?? 0;
  });
}
