import { fileURLToPath } from 'node:url';
import { eq } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { z } from 'zod';
import type { BundledSource } from '../places/bundled/load-bundled-sources.ts';
import {
  latitudeTextSchema,
  longitudeTextSchema,
  numberTextSchema,
} from '../places/parsing/coordinate-schemas.ts';
import { readCsv } from '../places/parsing/read-csv.ts';
import { climateNormals } from '../places/storage/climate.table.ts';

const CLIMATE_FILE_PATH = fileURLToPath(new URL('../../data/climate.csv', import.meta.url));

const monthlyValuesSchema = z
  .string()
  .transform((values) => values.trim().split(/\s+/))
  .pipe(z.array(numberTextSchema).length(12));

const cityRowSchema = z.object({
  name: z.string(),
  lat: latitudeTextSchema,
  lng: longitudeTextSchema,
  high_c: monthlyValuesSchema,
  low_c: monthlyValuesSchema,
  rain_mm: monthlyValuesSchema,
});

export const CLIMATE_SOURCE: BundledSource = {
  name: 'climate',
  filePaths: [CLIMATE_FILE_PATH],
  replaceRows: async (client) => {
    const cities: (typeof climateNormals.$inferInsert)[] = [];
    for await (const { row } of readCsv(CLIMATE_FILE_PATH, cityRowSchema)) {
      const months = row.high_c.map((highC, index) => ({
        highC,
        lowC: row.low_c[index],
        rainMm: row.rain_mm[index],
      }));
      cities.push({ name: row.name, lat: row.lat, lng: row.lng, isBundled: true, months });
    }
    const orm = drizzle(client);
    await orm.delete(climateNormals).where(eq(climateNormals.isBundled, true));
    await orm.insert(climateNormals).values(cities);
  },
};
