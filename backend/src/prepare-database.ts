import { migrateDatabase } from './database/migrate-database.ts';

/** Brings the database to the state that this release needs. It is safe to run on every start. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await migrateDatabase(databaseUrl);
}
