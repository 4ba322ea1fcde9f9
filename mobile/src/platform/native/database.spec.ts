import initSqlJs from 'sql.js';
import { loadAdapter } from '../../../test/native/load-adapter';

const INSERT_SQL = 'INSERT INTO items VALUES (?)';
const SELECT_SQL = 'SELECT id FROM items';

function executeStatement(file, { sql, params }) {
  try {
    const rows = [];
    file.each(sql, params, (row) => rows.push(row));
    return { type: 'success', result: { rows } };
  } catch (error) {
    return { type: 'error', result: { message: error.message } };
  }
}

async function createService() {
  const sqlJs = await initSqlJs();
  const files = new Map();
  const SQLite = {
    open: jest.fn(({ name }, onSuccess) => {
      files.set(name, files.get(name) ?? new sqlJs.Database());
      setTimeout(onSuccess);
    }),
    close: (_options, onSuccess) => onSuccess(),
    delete: ({ path }, onSuccess, onError) =>
      files.delete(path) ? onSuccess() : onError('missing'),
    backgroundExecuteSqlBatch({ dbargs, executes }, onSuccess) {
      const results = executes.map((statement) =>
        executeStatement(files.get(dbargs.dbname), statement),
      );
      setTimeout(() => onSuccess(results));
    },
  };
  const service = loadAdapter('database', { nativeModules: { SQLite } }).createDatabaseService();
  const database = await service.openDatabase('user.db');
  await database.executeBatch([{ sql: 'CREATE TABLE items (id TEXT PRIMARY KEY)' }]);
  return { service, database, files, SQLite };
}

function buildInserts(...ids) {
  return ids.map((id) => ({ sql: INSERT_SQL, parameters: [id] }));
}

it('reads the rows that a batch wrote', async () => {
  const { database } = await createService();

  await database.executeBatch(buildInserts('a', 'b'));

  expect(await database.queryRows(`${SELECT_SQL} WHERE id = ?`, ['b'])).toEqual([{ id: 'b' }]);
});

it('rolls back a batch when one statement fails', async () => {
  const { database } = await createService();

  await expect(database.executeBatch(buildInserts('a', 'a', 'b'))).rejects.toThrow('UNIQUE');

  expect(await database.queryRows(SELECT_SQL)).toEqual([]);
});

it('resolves an empty batch', async () => {
  const { database } = await createService();

  await expect(database.executeBatch([])).resolves.toBeUndefined();
});

it('rejects when the file cannot be opened', async () => {
  const { service, SQLite } = await createService();
  SQLite.open.mockImplementation((_options, _onSuccess, onError) => onError());

  await expect(service.openDatabase('other.db')).rejects.toThrow('Could not open database');
});

it('completes a running batch before it closes', async () => {
  const { service, database } = await createService();

  await Promise.all([database.executeBatch(buildInserts('a')), database.closeConnection()]);

  const reopenedDatabase = await service.openDatabase('user.db');
  expect(await reopenedDatabase.queryRows(SELECT_SQL)).toEqual([{ id: 'a' }]);
});

it('rejects a write to a closed connection', async () => {
  const { database } = await createService();

  await database.closeConnection();

  await expect(database.executeBatch(buildInserts('a'))).rejects.toThrow('closed');
});

it.each(['user.db', 'missing.db'])('leaves no file after deleting %s', async (fileName) => {
  const { service, files } = await createService();

  await service.deleteDatabase(fileName);

  expect(files.has(fileName)).toBe(false);
});
