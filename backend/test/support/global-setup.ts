import type { TestProject } from 'vitest/node';
import { migrateDatabase } from '../../src/database/migrate-database.ts';
import { createTestDatabase } from './test-database.ts';

/** Creates the migrated database that the route tests share. Random ids keep them independent. */
export default async function setUpDatabase(project: TestProject) {
  const database = await createTestDatabase();
  await migrateDatabase(database.url);
  project.provide('databaseUrl', database.url);
  return database.dropDatabase;
}
