import { INITIAL_DATABASE_EPOCH } from '@daybyday/core';
import type pg from 'pg';

/** An SQL expression. */
export const DATABASE_EPOCH_SQL = `(SELECT coalesce(max(epoch), '${INITIAL_DATABASE_EPOCH}') FROM restores)`;

export async function readDatabaseEpoch(connection: Pick<pg.Pool, 'query'>): Promise<string> {
  const { rows } = await connection.query<{ epoch: string }>(
    `SELECT ${DATABASE_EPOCH_SQL} AS epoch`,
  );
  return rows[0].epoch;
}
