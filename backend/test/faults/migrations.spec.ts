import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ENTITIES } from '@daybyday/core';
import { JwtService } from '@nestjs/jwt';
import { describe, expect, it, onTestFinished } from 'vitest';
import { readDatabaseEpoch } from '../../src/database/database-epoch.ts';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../src/database/migrate-database.ts';
import { runWithClient } from '../../src/database/run-with-client.ts';
import { RECORD_TABLES } from '../../src/trips/record-tables.ts';
import { createTestDatabase } from '../support/test-database.ts';
import { startTestServer } from '../support/test-server.ts';
import { insertSampleRows, readAllRows, SAMPLE_ID } from './support/sample-rows.ts';

const JOURNAL_PATH = 'meta/_journal.json';
const journal: { entries: { tag: string }[] } = JSON.parse(
  await readFile(join(MIGRATIONS_DIRECTORY, JOURNAL_PATH), 'utf8'),
);

/** Returns the URL of a database that has had only the first `migrationCount` migrations. */
async function createDatabaseAt(migrationCount: number) {
  const { url, dropDatabase } = await createTestDatabase();
  onTestFinished(dropDatabase);
  const directory = await mkdtemp(join(tmpdir(), 'daybyday-migrations-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const entries = journal.entries.slice(0, migrationCount);
  await writeFile(join(directory, JOURNAL_PATH), JSON.stringify({ ...journal, entries }));
  await migrateDatabase(url, directory);
  return url;
}

async function pullSampleRecords(databaseUrl: string) {
  const server = await startTestServer({ environment: { DATABASE_URL: databaseUrl } });
  onTestFinished(server.stopServer);
  const databaseEpoch = await runWithClient(databaseUrl, readDatabaseEpoch);
  const accessToken = server.application.get(JwtService).sign({ sub: SAMPLE_ID, databaseEpoch });
  const request = server.http.get(`/trips/${SAMPLE_ID}`).auth(accessToken, { type: 'bearer' });
  return (await request.expect(200)).body.records;
}

describe('migrateDatabase', () => {
  it.each(journal.entries.slice(0, -1).map(({ tag }, index) => [tag, index + 1] as const))(
    'keeps and serves the rows written at %s',
    async (_tag, migrationCount) => {
      const databaseUrl = await createDatabaseAt(migrationCount);
      await insertSampleRows(databaseUrl);
      const expectedRows = await readAllRows(databaseUrl);

      await migrateDatabase(databaseUrl);

      expect(await readAllRows(databaseUrl)).toMatchObject(expectedRows);
      const storedEntities = ENTITIES.filter(
        (entity) => RECORD_TABLES[entity].tableName in expectedRows,
      );
      expect(await pullSampleRecords(databaseUrl)).toMatchObject(
        Object.fromEntries(storedEntities.map((entity) => [entity, [{ id: SAMPLE_ID }]])),
      );
    },
  );
});
