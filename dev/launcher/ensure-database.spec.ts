import { randomBytes } from 'node:crypto';
import { runWithClient } from '@daybyday/backend/database/run-with-client';
import { getDatabaseUrl } from '@daybyday/backend/test/support/test-database';
import getPort from 'get-port';
import { describe, expect, it, onTestFinished } from 'vitest';
import { ensureDatabase } from './ensure-database.ts';

function createName() {
  return `daybyday_test_${randomBytes(6).toString('hex')}`;
}

async function runSql(databaseName, sql) {
  return (await runWithClient(getDatabaseUrl(databaseName), (client) => client.query(sql))).rows;
}

const [{ canCreateRole }] = await runSql(
  'postgres',
  'SELECT rolsuper OR rolcreaterole AS "canCreateRole" FROM pg_roles WHERE rolname = current_user',
);

describe('ensureDatabase', () => {
  it('creates a missing database', async () => {
    const name = createName();
    onTestFinished(() => runSql('postgres', `DROP DATABASE ${name}`));

    await ensureDatabase(getDatabaseUrl(name));

    expect(await runSql(name, 'SELECT current_database() AS name')).toEqual([{ name }]);
  });

  it('says to start PostgreSQL when it is unreachable', async () => {
    const url = `postgres://user@127.0.0.1:${await getPort()}/trips`;

    await expect(ensureDatabase(url)).rejects.toThrow(/not reachable.*Start it/);
  });

  it('says to set DATABASE_URL when the login is refused', async () => {
    const url = Object.assign(new URL(getDatabaseUrl('postgres')), { username: createName() });

    await expect(ensureDatabase(url.href)).rejects.toThrow(/refused the login.*Set DATABASE_URL/);
  });

  it.runIf(canCreateRole)(
    'gives the createdb command when the user may not create databases',
    async () => {
      const name = createName();
      await runSql('postgres', `CREATE ROLE ${name} LOGIN PASSWORD '${name}'`);
      onTestFinished(() => runSql('postgres', `DROP ROLE ${name}`));
      const url = Object.assign(new URL(getDatabaseUrl(name)), { username: name, password: name });

      await expect(ensureDatabase(url.href)).rejects.toThrow(`createdb --owner=${name} ${name}`);
    },
  );

  it('shows an example for an address that is not a PostgreSQL URL', async () => {
    await expect(ensureDatabase('localhost:5432')).rejects.toThrow('must look like postgres://');
  });
});
