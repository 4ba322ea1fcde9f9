import pLimit from 'p-limit';
import { UserFacingError } from '../api/errors';
import type { DatabaseService, SqlDatabase, SqlStatement } from '../platform/storage-services';
import { migrateDatabase } from './migrations/migrate-database';

const WRITE_FAILURE_MESSAGE = "Couldn't save to this phone. Free up some storage and try again.";

export function getDatabaseFileName(userId: string): string {
  return `user-${userId}.db`;
}

/** One user's SQLite file, and the lock that keeps the stores in step with it. */
export class UserDatabase {
  private readonly connection: SqlDatabase;
  private readonly enqueueTask = pLimit(1);
  private isClosed = false;

  constructor(connection: SqlDatabase) {
    this.connection = connection;
  }

  /** Runs `task` while no other task runs. The lock is not reentrant. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.enqueueTask(() => {
      if (this.isClosed) {
        throw new Error('The user database is closed');
      }
      return task();
    });
  }

  queryRows<Row>(sql: string, parameters?: string[]): Promise<Row[]> {
    return this.connection.queryRows(sql, parameters);
  }

  /** Returns the parsed `json` column of each row. */
  async queryJson<Value>(sql: string, parameters?: string[]): Promise<Value[]> {
    const rows = await this.queryRows<{ json: string }>(sql, parameters);
    return rows.map((row) => JSON.parse(row.json));
  }

  async executeBatch(statements: SqlStatement[]): Promise<void> {
    try {
      await this.connection.executeBatch(statements);
    } catch (error) {
      throw new UserFacingError(WRITE_FAILURE_MESSAGE, error);
    }
  }

  /** Waits for the tasks that are already queued. */
  closeConnection(): Promise<void> {
    return this.runExclusive(() => {
      this.isClosed = true;
      return this.connection.closeConnection();
    });
  }
}

export async function openUserDatabase(
  databaseService: DatabaseService,
  userId: string,
): Promise<UserDatabase> {
  const connection = await databaseService.openDatabase(getDatabaseFileName(userId));
  await migrateDatabase(connection);
  return new UserDatabase(connection);
}
