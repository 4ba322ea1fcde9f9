import type { Database } from 'sql.js';
import type { SqlDatabase, SqlStatement } from '../../src/platform/storage-services';
import { assertPortableStatement, assertReadableRow } from './sqlite-limits';

export interface BatchHooks {
  /** Runs after a batch's statements. If it throws, the batch rolls back. */
  beforeCommit?: () => void;
  /** The batch resolves after this does. */
  afterCommit?: () => Promise<void>;
}

function runStatement(database: Database, statement: SqlStatement): Record<string, unknown>[] {
  assertPortableStatement(statement);
  const preparedStatement = database.prepare(statement.sql, statement.parameters);
  try {
    const rows = [];
    while (preparedStatement.step()) {
      rows.push(preparedStatement.getAsObject());
    }
    return rows;
  } finally {
    preparedStatement.free();
  }
}

/** Adapts `database` to `SqlDatabase`, with the limits of the oldest supported phone. */
export function createSqlJsConnection(database: Database, hooks: BatchHooks): SqlDatabase {
  let isOpen = true;

  function assertOpen(): void {
    if (!isOpen) {
      throw new Error('The database connection is closed');
    }
  }

  return {
    async queryRows<Row>(sql: string, parameters?: string[]) {
      assertOpen();
      const rows = runStatement(database, { sql, parameters });
      rows.forEach(assertReadableRow);
      return rows as Row[];
    },
    async executeBatch(statements) {
      assertOpen();
      database.run('BEGIN');
      try {
        statements.forEach((statement) => runStatement(database, statement));
        hooks.beforeCommit?.();
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
      await hooks.afterCommit?.();
    },
    async closeConnection() {
      isOpen = false;
    },
  };
}
