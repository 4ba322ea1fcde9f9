import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import { ImportError } from '../places/parsing/import-error.ts';
import { climateNormals } from '../places/storage/climate.table.ts';
import type { CityClimate } from '../places/storage/write-climate.ts';
import { readMonthlyClimate } from './read-monthly-climate.ts';

const BATCH_SIZE = 1_000;

async function upsertCities(client: pg.Client, cities: Iterable<CityClimate>): Promise<void> {
  await drizzle(client)
    .insert(climateNormals)
    .values(Array.from(cities, (city) => ({ ...city, isBundled: false })))
    .onConflictDoUpdate({
      target: [climateNormals.lat, climateNormals.lng, climateNormals.isBundled],
      set: { name: sql`excluded.name`, months: sql`excluded.months` },
    });
}

/** Imports monthly averages from CSV, and returns a summary. Call it inside `runBulkWrite`. */
export async function importClimate(
  client: pg.Client,
  filePath: string,
  reportProgress: (message: string) => void,
): Promise<string> {
  // One statement cannot write a row twice, so the last city at a point wins.
  const citiesByPoint = new Map<string, CityClimate>();
  let cityCount = 0;
  for await (const city of readMonthlyClimate(filePath)) {
    if (citiesByPoint.size === BATCH_SIZE) {
      await upsertCities(client, citiesByPoint.values());
      citiesByPoint.clear();
      reportProgress(`${cityCount} cities read`);
    }
    citiesByPoint.set(`${city.lat} ${city.lng}`, city);
    cityCount++;
  }
  if (cityCount === 0) {
    throw new ImportError('the file has no rows');
  }
  await upsertCities(client, citiesByPoint.values());
  return `imported ${cityCount} cities`;
}
