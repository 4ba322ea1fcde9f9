import { MAX_INCREMENTAL_VERSION_GAP } from '@daybyday/core';
import { runWithClient } from './run-with-client.ts';

// A version taken from the clock is also ahead of those that an earlier restore of the same backup
// gave out, which the database no longer knows. Seconds since 2025 fit the column until 2093.
const ADVANCE_SQL = `
  UPDATE trips SET version = greatest(
    version + $1 + 1,
    extract(epoch FROM now() - timestamptz '2025-01-01T00:00:00Z')::integer
  )`;

/**
 * Moves every trip's version far past any that a device holds, which makes each device replace its
 * copy; see `canPullIncrementally`. Returns the number of trips.
 */
export async function finishRestore(databaseUrl: string): Promise<number> {
  const { rowCount } = await runWithClient(databaseUrl, (client) =>
    client.query(ADVANCE_SQL, [MAX_INCREMENTAL_VERSION_GAP]),
  );
  return rowCount ?? 0;
}
