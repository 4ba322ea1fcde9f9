import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { runWithClient } from '../../src/database/run-with-client.ts';

const TERMINATE_SQL = `
  SELECT pg_terminate_backend(pid) FROM pg_stat_activity
  WHERE datname = $1 AND usename = current_user`;

/** Returns the URL of `databaseName` on the server of `DATABASE_URL`, else on the local server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(
    process.env.DATABASE_URL || `postgres://${userInfo().username}@127.0.0.1:5432`,
  );
  url.pathname = databaseName;
  return url.href;
}

export interface TestDatabase {
  url: string;
  dropDatabase(): Promise<void>;
}

/** Creates an empty database with a random name. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseName = `daybyday_test_${randomBytes(6).toString('hex')}`;
  const maintenanceUrl = getDatabaseUrl('postgres');
  await runWithClient(maintenanceUrl, (client) =>
    client.query(`CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8'`),
  );
  return {
    url: getDatabaseUrl(databaseName),
    dropDatabase: () =>
      runWithClient(maintenanceUrl, async (client) => {
        // `WITH (FORCE)` needs a superuser whenever an autovacuum worker is in the database.
        await client.query(TERMINATE_SQL, [databaseName]);
        await client.query(`DROP DATABASE ${databaseName}`);
      }),
  };
}
