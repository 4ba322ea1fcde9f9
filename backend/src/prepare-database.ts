import { CLIMATE_SOURCE } from './climate/climate-source.ts';
import { migrateDatabase } from './database/migrate-database.ts';
import { loadBundledSources, type BundledSource } from './places/bundled/load-bundled-sources.ts';
import {
  AIRPORTS_SOURCE,
  CITIES_SOURCE,
  createDestinationsSource,
} from './places/bundled/place-sources.ts';

export function listBundledSources(): BundledSource[] {
  return [CITIES_SOURCE, AIRPORTS_SOURCE, createDestinationsSource(), CLIMATE_SOURCE];
}

/** Brings the database to the state that this release needs. It is safe to run on every start. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await migrateDatabase(databaseUrl);
  await loadBundledSources(databaseUrl, listBundledSources());
}
