import { createFakePlatform } from '../../../test/fakes';
import { migrateDatabase, MIGRATIONS } from './migrate-database';

const NEXT_MIGRATION = async () => [{ sql: 'ALTER TABLE pending_ops ADD COLUMN extra TEXT' }];
const FAILING_MIGRATION = async () => [{ sql: 'INVALID SQL' }];

async function openDatabaseAt(schemaVersion) {
  const connection = await createFakePlatform().database.openDatabase('test.db');
  await migrateDatabase(connection, MIGRATIONS.slice(0, schemaVersion));
  return connection;
}

/** Inserts one row into every table that the schema has, and returns the table names. */
async function insertSampleRows(connection) {
  const tables = await connection.queryRows("SELECT name FROM sqlite_master WHERE type = 'table'");
  for (const { name: tableName } of tables) {
    const columns = await connection.queryRows(`PRAGMA table_info(${tableName})`);
    const row = Object.fromEntries(
      columns.map(({ name, type }, index) => [
        name,
        type === 'INTEGER' ? index + 1 : JSON.stringify({ name }),
      ]),
    );
    const sql = `INSERT INTO ${tableName} VALUES (${columns.map(() => '?').join()})`;
    await connection.executeBatch([{ sql, parameters: Object.values(row) }]);
  }
  return tables.map(({ name }) => name);
}

describe('migrateDatabase', () => {
  it.each(MIGRATIONS.map((_, index) => index + 1))(
    'keeps a row of every table of schema version %i',
    async (schemaVersion) => {
      const connection = await openDatabaseAt(schemaVersion);
      const tableNames = await insertSampleRows(connection);

      await migrateDatabase(connection, [...MIGRATIONS, NEXT_MIGRATION]);

      expect.hasAssertions();
      for (const tableName of tableNames) {
        expect(await connection.queryRows(`SELECT * FROM ${tableName}`)).toHaveLength(1);
      }
    },
  );

  it('can run again after a failed upgrade', async () => {
    const connection = await openDatabaseAt(0);
    await expect(migrateDatabase(connection, [...MIGRATIONS, FAILING_MIGRATION])).rejects.toThrow();

    await migrateDatabase(connection);

    expect(await connection.queryRows('SELECT * FROM trips')).toEqual([]);
  });

  it('refuses a database from a newer version of the app', async () => {
    const connection = await openDatabaseAt(0);
    await migrateDatabase(connection, [...MIGRATIONS, NEXT_MIGRATION]);

    await expect(migrateDatabase(connection)).rejects.toThrow('user_version must be at most');
  });
});
