import pg from 'pg';
import { onTestFinished, vi } from 'vitest';
import { runWithClient } from '../../../src/database/run-with-client.ts';

export const POLL_OPTIONS = { timeout: 30_000, interval: 100 };

export function runSql(databaseUrl: string, sql: string) {
  return runWithClient(databaseUrl, (client) => client.query(sql));
}

/** Runs `lockSql` in a transaction that stays open, and returns the function that ends it. */
async function holdLock(databaseUrl: string, lockSql: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`BEGIN; ${lockSql}`);
  return () => client.query('ROLLBACK');
}

export function holdTripLock(databaseUrl: string, tripId: string) {
  return holdLock(databaseUrl, `SELECT FROM trips WHERE id = '${tripId}' FOR UPDATE`);
}

/** Sends `push`, and blocks it where it stores its change sets, which is just before its commit. */
export async function blockPush<Response>(databaseUrl: string, push: PromiseLike<Response>) {
  const unblockPush = await holdLock(databaseUrl, 'LOCK TABLE change_sets IN SHARE MODE');
  const outcome = Promise.resolve(push).catch((error: Error) => error);
  const waiterSql = `
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await runSql(databaseUrl, waiterSql)).rowCount, POLL_OPTIONS);
  return { outcome, unblockPush };
}
