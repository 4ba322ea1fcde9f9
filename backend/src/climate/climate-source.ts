import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { eq } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { BundledSource } from '../places/bundled/load-bundled-sources.ts';
import { climateRowSchema, listMonthlyClimate } from '../places/catalogue/catalogue-rows.ts';
import { CATALOGUE_DIRECTORY, listCatalogueFiles } from '../places/catalogue/read-catalogue.ts';
import { readCsv } from '../places/parsing/read-csv.ts';
import { climateNormals } from '../places/storage/climate.table.ts';

const CLIMATE_FILE_PATHS = [
  ...listCatalogueFiles(CATALOGUE_DIRECTORY).filter(
    (path) => basename(path) === 'destinations.csv',
  ),
  fileURLToPath(new URL('../../data/climate.csv', import.meta.url)),
];

/** The climate of the catalogue's destinations, and of the other cities in `climate.csv`. */
export const CLIMATE_SOURCE: BundledSource = {
  name: 'climate',
  filePaths: CLIMATE_FILE_PATHS,
  replaceRows: async (client) => {
    const cities: (typeof climateNormals.$inferInsert)[] = [];
    for (const filePath of CLIMATE_FILE_PATHS) {
      for await (const { row } of readCsv(filePath, climateRowSchema)) {
        const { name, lat, lng } = row;
        cities.push({ name, lat, lng, isBundled: true, months: listMonthlyClimate(row) });
      }
    }
    const orm = drizzle(client);
    await orm.delete(climateNormals).where(eq(climateNormals.isBundled, true));
    await orm.insert(climateNormals).values(cities).onConflictDoNothing();
  },
};
