import { createFakePlatform } from './fake-platform';

const INSERT = { sql: "INSERT INTO items VALUES ('true; returning')" };

async function openDatabase(platform = createFakePlatform()) {
  const database = await platform.database.openDatabase('user.db');
  await database.executeBatch([{ sql: 'CREATE TABLE IF NOT EXISTS items (id TEXT PRIMARY KEY)' }]);
  return database;
}

it.each([
  ["INSERT INTO items VALUES ('a') ON CONFLICT DO NOTHING", []],
  ['DELETE FROM items RETURNING id', []],
  ["SELECT json_extract(id, '$.a') FROM items", []],
  ['DELETE FROM items; DELETE FROM items', []],
  ['REPLACE INTO items VALUES (?)', [null]],
])('rejects %s, as Android does', async (sql, parameters) => {
  const database = await openDatabase();

  await expect(database.executeBatch([{ sql, parameters }])).rejects.toThrow('Android');
});

it('keeps committed rows across a restart', async () => {
  const platform = createFakePlatform();
  await (await openDatabase(platform)).executeBatch([INSERT]);

  platform.simulateRestart();

  expect(await (await openDatabase(platform)).queryRows('SELECT id FROM items')).toHaveLength(1);
});

it('rolls back a failed write', async () => {
  const platform = createFakePlatform();
  const database = await openDatabase(platform);

  platform.database.failNextWrite();

  await expect(database.executeBatch([INSERT])).rejects.toThrow('full');
  expect(await database.queryRows('SELECT id FROM items')).toEqual([]);
});
