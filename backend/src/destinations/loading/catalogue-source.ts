import { drizzle } from 'drizzle-orm/node-postgres';
import type { PgInsertValue, PgTable } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import type { BundledSource } from '../../places/bundled/load-bundled-sources.ts';
import { CITIES_SOURCE } from '../../places/bundled/place-sources.ts';
import {
  CATALOGUE_DIRECTORY,
  listCatalogueFiles,
  readCatalogue,
  type Catalogue,
} from '../../places/catalogue/read-catalogue.ts';
import { ImportError } from '../../places/parsing/import-error.ts';
import { CATALOGUE_SOURCE } from '../../places/storage/place-record.ts';
import { replacePlaces } from '../../places/storage/write-places.ts';
import {
  destinationConnections,
  destinationRoutes,
  destinations,
} from '../storage/destinations.table.ts';
import {
  buildAreaRecord,
  buildDestinationRecord,
  buildPlaceRecords,
} from './build-place-records.ts';
import { buildConnectionRows, buildDestinationRow, buildRouteRow } from './build-table-rows.ts';
import { GeonamesIndex } from './geonames-index.ts';

async function replaceTableRows<Table extends PgTable>(
  client: pg.Client,
  table: Table,
  rows: PgInsertValue<Table>[],
): Promise<void> {
  await drizzle(client).delete(table);
  if (rows.length > 0) {
    await drizzle(client).insert(table).values(rows);
  }
}

async function writeCatalogue(client: pg.Client, catalogue: Catalogue): Promise<void> {
  const geonames = await GeonamesIndex.load(client, [
    ...catalogue.destinations.flatMap((row) => [row.name, ...row.alternate_names]),
    ...catalogue.routes.map((row) => row.area),
  ]);
  const destinationRecords = catalogue.destinations.map((row) =>
    buildDestinationRecord(row, geonames),
  );
  const recordsBySlug = new Map(
    catalogue.destinations.map(({ slug }, index) => [slug, destinationRecords[index]]),
  );
  const areaRecords = catalogue.routes.map((row) => buildAreaRecord(row, recordsBySlug, geonames));
  const placeRecords = catalogue.destinations.flatMap((row) =>
    buildPlaceRecords(
      row,
      catalogue.places.filter((place) => place.destinationSlug === row.slug),
      recordsBySlug.get(row.slug)?.timezone,
    ),
  );
  await replacePlaces(client, CATALOGUE_SOURCE, [
    ...destinationRecords,
    // The last record with an id is kept, and an area's first route is its default.
    ...areaRecords.toReversed(),
    ...placeRecords,
  ]);
  await replaceTableRows(
    client,
    destinations,
    catalogue.destinations.map((row, index) => buildDestinationRow(row, destinationRecords[index])),
  );
  await replaceTableRows(
    client,
    destinationRoutes,
    catalogue.routes.map((row, index) => buildRouteRow(row, index, areaRecords[index])),
  );
  await replaceTableRows(
    client,
    destinationConnections,
    buildConnectionRows(catalogue.connections),
  );
}

/** Load it after `CITIES_SOURCE`. It is merged with the cities, so it reloads when they do. */
export function createCatalogueSource(directory = CATALOGUE_DIRECTORY): BundledSource {
  return {
    name: CATALOGUE_SOURCE,
    filePaths: [...listCatalogueFiles(directory), ...CITIES_SOURCE.filePaths],
    replaceRows: async (client) => {
      const catalogue = await readCatalogue(directory);
      if (catalogue.formatErrors.length > 0) {
        throw new ImportError(catalogue.formatErrors.join('\n'));
      }
      await writeCatalogue(client, catalogue);
    },
  };
}
