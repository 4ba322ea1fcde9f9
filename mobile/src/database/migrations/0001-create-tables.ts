import type { SqlStatement } from '../../platform/storage-services';

export async function createTables(): Promise<SqlStatement[]> {
  return [
    `CREATE TABLE trips (
      trip_id TEXT PRIMARY KEY,
      version INTEGER NOT NULL,
      role TEXT NOT NULL,
      json TEXT NOT NULL
    )`,
    `CREATE TABLE records (
      trip_id TEXT NOT NULL,
      entity TEXT NOT NULL,
      id TEXT NOT NULL,
      json TEXT NOT NULL,
      PRIMARY KEY (trip_id, entity, id)
    )`,
    `CREATE TABLE pending_ops (
      sequence INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      trip_id TEXT NOT NULL,
      payload TEXT NOT NULL,
      description TEXT NOT NULL,
      attempts INTEGER NOT NULL DEFAULT 0
    )`,
    'CREATE INDEX pending_ops_trip_id ON pending_ops (trip_id)',
    `CREATE TABLE history (
      sequence INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      trip_id TEXT NOT NULL,
      description TEXT NOT NULL,
      is_undoable INTEGER NOT NULL
    )`,
    'CREATE INDEX history_trip_id ON history (trip_id)',
    `CREATE TABLE undo_patches (
      sequence INTEGER PRIMARY KEY,
      trip_id TEXT NOT NULL,
      change_set_id TEXT NOT NULL,
      json TEXT NOT NULL
    )`,
    'CREATE INDEX undo_patches_change_set_id ON undo_patches (trip_id, change_set_id)',
    `CREATE TABLE notices (
      sequence INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      json TEXT NOT NULL
    )`,
    `CREATE TABLE refused_edits (
      sequence INTEGER PRIMARY KEY,
      notice_id TEXT NOT NULL,
      json TEXT NOT NULL
    )`,
    `CREATE TABLE device_values (
      trip_id TEXT NOT NULL,
      kind TEXT NOT NULL,
      id TEXT NOT NULL,
      json TEXT NOT NULL,
      PRIMARY KEY (trip_id, kind, id)
    )`,
    'CREATE INDEX device_values_kind ON device_values (kind)',
  ].map((sql) => ({ sql }));
}
