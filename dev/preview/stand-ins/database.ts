import { createStore, del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { DatabaseService } from '../../../mobile/src/platform/storage-services';
import { createSqlJsConnection } from '../../../mobile/test/fakes/sql-js-connection';

const databaseStore = createStore('daybyday-databases', 'databases');

export const database: DatabaseService = {
  async openDatabase(fileName) {
    const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
    const sqlJsDatabase = new sqlJs.Database(await get<Uint8Array>(fileName, databaseStore));
    return createSqlJsConnection(sqlJsDatabase, {
      afterCommit: () => set(fileName, sqlJsDatabase.export(), databaseStore),
    });
  },
  deleteDatabase: (fileName) => del(fileName, databaseStore),
};
