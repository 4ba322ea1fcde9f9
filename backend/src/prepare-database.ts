import { CLIMATE_SOURCE } from './climate/climate-source.ts';
import { migrateDatabase } from './database/migrate-database.ts';
import { createCatalogueSource } from './destinations/loading/catalogue-source.ts';
import { loadBundledSources, type BundledSource } from './places/bundled/load-bundled-sources.ts';
import { AIRPORTS_SOURCE, CITIES_SOURCE } from './places/bundled/place-sources.ts';

export function listBundledSources(): BundledSource[] {
  return [CITIES_SOURCE, AIRPORTS_SOURCE, createCatalogueSource(), CLIMATE_SOURCE];
}

/** Brings the database to the state that this release needs. It is safe to run on every start. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await migrateDatabase(databaseUrl);
  await loadBundledSources(databaseUrl, listBundledSources());
}
