import { createFakePlatform } from '../../test/fakes';
import { migrateDatabase, MIGRATIONS } from './migrations';

const NEXT_MIGRATION = ['ALTER TABLE pending_ops ADD COLUMN extra TEXT'];

async function openDatabaseAt(schemaVersion) {
  const connection = await createFakePlatform().database.openDatabase('test.db');
  await migrateDatabase(connection, MIGRATIONS.slice(0, schemaVersion));
  return connection;
}

describe('migrateDatabase', () => {
  it.each(MIGRATIONS.map((_, index) => index + 1))(
    'keeps the queue of schema version %i',
    async (schemaVersion) => {
      const connection = await openDatabaseAt(schemaVersion);
      await connection.executeBatch([
        {
          sql: "INSERT INTO pending_ops (id, trip_id, payload, description) VALUES ('op', '', '', '')",
        },
      ]);

      await migrateDatabase(connection, [...MIGRATIONS, NEXT_MIGRATION]);

      expect(await connection.queryRows('SELECT id, extra FROM pending_ops')).toEqual([
        { id: 'op', extra: null },
      ]);
    },
  );

  it('can run again after a failed upgrade', async () => {
    const connection = await openDatabaseAt(0);
    await expect(migrateDatabase(connection, [...MIGRATIONS, ['INVALID SQL']])).rejects.toThrow();

    await migrateDatabase(connection);

    expect(await connection.queryRows('SELECT * FROM trips')).toEqual([]);
  });

  it('refuses a database from a newer version of the app', async () => {
    const connection = await openDatabaseAt(0);
    await migrateDatabase(connection, [...MIGRATIONS, NEXT_MIGRATION]);

    await expect(migrateDatabase(connection)).rejects.toThrow('user_version must be at most');
  });
});
