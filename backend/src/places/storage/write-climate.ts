import type { Climate, Coordinates } from '@daybyday/core';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import { climateNormals } from './climate.table.ts';

const BATCH_SIZE = 1_000;

export type CityClimate = Climate & Coordinates;

async function upsertBatch(
  client: pg.Client,
  cities: Iterable<CityClimate>,
  importId: number,
): Promise<void> {
  await drizzle(client)
    .insert(climateNormals)
    .values(Array.from(cities, (city) => ({ ...city, importId, isBundled: false })))
    .onConflictDoUpdate({
      target: [climateNormals.lat, climateNormals.lng, climateNormals.isBundled],
      set: { name: sql`excluded.name`, months: sql`excluded.months`, importId },
    });
}

/** Inserts `cities`, or updates the imported entries at their coordinates. Returns their number. */
export async function upsertClimate(
  client: pg.Client,
  cities: Iterable<CityClimate> | AsyncIterable<CityClimate>,
  importId: number,
): Promise<number> {
  // One statement cannot write a row twice, so the last city at a point wins.
  const citiesByPoint = new Map<string, CityClimate>();
  let cityCount = 0;
  for await (const city of cities) {
    if (citiesByPoint.size === BATCH_SIZE) {
      await upsertBatch(client, citiesByPoint.values(), importId);
      citiesByPoint.clear();
    }
    citiesByPoint.set(`${city.lat} ${city.lng}`, city);
    cityCount++;
  }
  if (citiesByPoint.size > 0) {
    await upsertBatch(client, citiesByPoint.values(), importId);
  }
  return cityCount;
}
