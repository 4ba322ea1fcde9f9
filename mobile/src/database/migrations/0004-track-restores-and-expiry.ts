import type { SqlStatement } from '../../platform/storage-services';

export async function trackRestoresAndExpiry(): Promise<SqlStatement[]> {
  return [
    "ALTER TABLE trips ADD COLUMN database_epoch TEXT NOT NULL DEFAULT ''",
    'CREATE TABLE deleted_trips (trip_id TEXT PRIMARY KEY)',
    'ALTER TABLE history ADD COLUMN synced_at TEXT',
    `UPDATE history SET synced_at = strftime('%Y-%m-%dT%H:%M:%fZ', 'now')
     WHERE id NOT IN (SELECT id FROM pending_ops)`,
  ].map((sql) => ({ sql }));
}
