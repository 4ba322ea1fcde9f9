import type { Coordinates, PlaceCategory } from '@daybyday/core';
import { and, isNotNull, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { groupCategoriesByNameKey } from '../places/names/name-keys.ts';
import { normalizeName } from '../places/names/normalize-name.ts';
import { buildRadiusSql } from '../places/storage/geography.ts';
import { buildCategorySql, GROUP_ID_SQL } from '../places/storage/place-conditions.ts';
import { gazetteerPlaces } from '../places/storage/places.table.ts';

const DISTRICT_RADIUS_M = 15_000;

export interface NameLookup {
  name: string;
  /** The range of latitudes to search, which keeps most branches of a chain out of the result. */
  minLat: number;
  maxLat: number;
}

/** A gazetteer row that has the name of a `NameLookup`. */
export type NamedRow = {
  groupId: string;
  name: string;
  category: PlaceCategory;
  lat: number;
  lng: number;
  address: string;
  popularity: number;
  searchNames: string;
};

/** Returns, for each lookup, the rows with exactly its name (see `buildNameKey`). Runs one query. */
export async function findNamedRows(
  orm: NodePgDatabase,
  lookups: readonly NameLookup[],
  categories?: readonly PlaceCategory[],
): Promise<NamedRow[][]> {
  const keyLookups = lookups.flatMap(({ name, minLat, maxLat }, index) =>
    Array.from(groupCategoriesByNameKey(normalizeName(name)), ([key, keyCategories]) => ({
      index,
      key,
      keyCategories,
      minLat,
      maxLat,
    })),
  );
  // `OFFSET 0` keeps the subquery apart, so that each key is looked up in the index of names.
  const { rows } = await orm.execute<NamedRow & { index: number }>(sql`
    SELECT index, ${GROUP_ID_SQL} AS "groupId", name, category, lat, lng, address, popularity,
      search_names AS "searchNames"
    FROM json_to_recordset(${JSON.stringify(keyLookups)})
      AS lookup (index int, key text, "keyCategories" text[], "minLat" float8, "maxLat" float8),
      LATERAL (SELECT * FROM gazetteer_places WHERE name_keys @> ARRAY[key] OFFSET 0) AS place
    WHERE category = ANY("keyCategories") AND ${buildCategorySql(categories)}
      AND lat BETWEEN "minLat" AND "maxLat"`);
  const rowsByLookup = lookups.map((): NamedRow[] => []);
  for (const { index, ...row } of rows) {
    rowsByLookup[index].push(row);
  }
  return rowsByLookup;
}

/** Returns the names of the catalogue's neighbourhoods around `center`. */
export async function listDistrictNames(
  orm: NodePgDatabase,
  center: Coordinates,
): Promise<string[]> {
  const rows = await orm
    .selectDistinct({ district: gazetteerPlaces.district })
    .from(gazetteerPlaces)
    .where(
      and(isNotNull(gazetteerPlaces.destinationId), buildRadiusSql(center, DISTRICT_RADIUS_M)),
    );
  return rows.flatMap(({ district }) => district ?? []);
}
