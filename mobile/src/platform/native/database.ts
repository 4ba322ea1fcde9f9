import SQLite, { type ResultSet } from 'react-native-sqlite-storage';
import type { DatabaseService, SqlDatabase, SqlValue } from '../storage-services';

type OnError = (error?: string | { message: string }) => void;

/** The published types omit `sqlBatch` and give `executeSql` the wrong callbacks. */
interface NativeConnection {
  executeSql(
    sql: string,
    parameters: string[],
    onSuccess: (result: ResultSet) => void,
    onError: OnError,
  ): void;
  sqlBatch(statements: [string, SqlValue[]][], onSuccess: () => void, onError: OnError): void;
  close(onSuccess: () => void, onError: OnError): void;
}

/** Replaces the library's promise mode, in which a failed open resolves. */
function callLibrary<Result = void>(
  startCall: (onSuccess: (result: Result) => void, onError: OnError) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    startCall(resolve, (error) => {
      reject(new Error(`SQLite failed: ${typeof error === 'object' ? error.message : error}`));
    });
  });
}

function adaptConnection(connection: NativeConnection): SqlDatabase {
  let isOpen = true;

  /** The library never settles a call on a closed connection. */
  function assertOpen(): void {
    if (!isOpen) {
      throw new Error('The SQLite connection is closed');
    }
  }

  function executeQuery(sql: string, parameters: string[] = []): Promise<ResultSet> {
    return callLibrary((...callbacks) => connection.executeSql(sql, parameters, ...callbacks));
  }

  return {
    async queryRows(sql, parameters) {
      assertOpen();
      const { rows } = await executeQuery(sql, parameters);
      return rows.raw();
    },
    async executeBatch(statements) {
      assertOpen();
      const batch = statements.map(({ sql, parameters = [] }): [string, SqlValue[]] => [
        sql,
        parameters,
      ]);
      // Unlike `transaction`, `sqlBatch` rolls back on every failure.
      await callLibrary((...callbacks) => connection.sqlBatch(batch, ...callbacks));
    },
    async closeConnection() {
      if (!isOpen) {
        return;
      }
      isOpen = false;
      // `close` fails during a transaction. This query completes after all queued ones.
      await executeQuery('SELECT 1');
      await callLibrary((...callbacks) => connection.close(...callbacks));
    },
  };
}

export function createDatabaseService(): DatabaseService {
  const connectionsByName = new Map<string, SqlDatabase>();

  async function openDatabase(name: string): Promise<SqlDatabase> {
    const nativeConnection = await callLibrary<unknown>((...callbacks) =>
      SQLite.openDatabase({ name, location: 'default' }, ...callbacks),
    );
    const connection = adaptConnection(nativeConnection as NativeConnection);
    connectionsByName.set(name, connection);
    return connection;
  }

  async function deleteDatabase(name: string): Promise<void> {
    // The library fails for a missing file, which opening creates, and iOS leaves a connection open.
    const connection = connectionsByName.get(name) ?? (await openDatabase(name));
    connectionsByName.delete(name);
    await connection.closeConnection();
    await callLibrary((...callbacks) =>
      SQLite.deleteDatabase({ name, location: 'default' }, ...callbacks),
    );
  }

  return { openDatabase, deleteDatabase };
}
