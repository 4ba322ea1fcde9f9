import initSqlJs, { type Database } from 'sql.js';
import type { DatabaseService, SqlDatabase } from '../../src/platform/storage-services';
import { createSqlJsConnection } from './sql-js-connection';

/** The file of sql.js is in memory, so locks and a journal file would only cost time. */
const NO_FILE_SYNC_SQL =
  'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF';

export interface FakeDatabaseService extends DatabaseService {
  databasesByFileName: Map<string, Database>;
  committedBatchCount: number;
  /** Makes the next batch roll back and reject, as on a full disk. */
  failNextWrite(): void;
  closeAllConnections(): void;
}

export function createFakeDatabaseService(): FakeDatabaseService {
  const connections: { fileName: string; connection: SqlDatabase }[] = [];
  let shouldFailNextWrite = false;

  function beforeCommit(): void {
    if (shouldFailNextWrite) {
      shouldFailNextWrite = false;
      throw new Error('database or disk is full');
    }
    fake.committedBatchCount += 1;
  }

  const fake: FakeDatabaseService = {
    databasesByFileName: new Map(),
    committedBatchCount: 0,
    async openDatabase(fileName) {
      const sqlJs = await initSqlJs();
      const database =
        fake.databasesByFileName.get(fileName) ?? new sqlJs.Database().run(NO_FILE_SYNC_SQL);
      fake.databasesByFileName.set(fileName, database);
      const connection = createSqlJsConnection(database, { beforeCommit });
      connections.push({ fileName, connection });
      return connection;
    },
    async deleteDatabase(fileName) {
      connections
        .filter((entry) => entry.fileName === fileName)
        .forEach(({ connection }) => connection.closeConnection());
      fake.databasesByFileName.get(fileName)?.close();
      fake.databasesByFileName.delete(fileName);
    },
    failNextWrite() {
      shouldFailNextWrite = true;
    },
    closeAllConnections() {
      connections.splice(0).forEach(({ connection }) => connection.closeConnection());
    },
  };
  return fake;
}
