import type { SqlStatement } from '../../platform/storage-services';

/** Lets the list of trips name each route without loading its trip. */
export async function addStopNames(): Promise<SqlStatement[]> {
  return [{ sql: "ALTER TABLE trips ADD COLUMN stop_names TEXT NOT NULL DEFAULT '[]'" }];
}
