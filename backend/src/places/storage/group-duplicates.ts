import type pg from 'pg';
import { CATEGORY_TRAITS } from './category-traits.ts';
import { buildRowDistanceSql, LATITUDE_BANDS_PER_DEGREE, METERS_PER_DEGREE } from './geography.ts';
import { CATALOGUE_SOURCE, IMPORT_SOURCE } from './place-record.ts';

/** Imported places with one name and two addresses are branches of a chain, unless this close. */
const BRANCH_RADIUS_M = 40;

/** Orders the rows of `alias` from the most trusted: catalogue, bundled, categorised, then popular. */
export function buildPrecedenceSql(alias: string): string {
  return `${alias}.source <> '${CATALOGUE_SOURCE}', ${alias}.source = '${IMPORT_SOURCE}',
    ${alias}.category = 'other', -${alias}.popularity, ${alias}.id`;
}

/** Frees the imported rows whose group's row was deleted or rewritten. */
const RELEASE_ORPHANS_SQL = `
  UPDATE gazetteer_places AS place SET group_id = NULL, write_order = DEFAULT
  WHERE group_id IS NOT NULL AND source = '${IMPORT_SOURCE}' AND NOT EXISTS (
    SELECT FROM gazetteer_places WHERE id = place.group_id AND write_order <= $1)`;

/**
 * Points the less trusted row of each duplicate pair at the other. Joining on the name and the
 * latitude band keeps the work linear for a chain with thousands of branches.
 */
const LINK_DUPLICATES_SQL = `
  WITH traits AS (
    SELECT key AS category, families, "duplicateRadiusM" AS radius
    FROM json_each($2), json_to_record(value) AS (families text[], "duplicateRadiusM" float8)),
  names AS MATERIALIZED (
    SELECT id, source, category, popularity, lat, lng, latitude_band, address, group_id,
      write_order > $1 AS is_new, families, radius, name_key
    FROM (SELECT *, unnest(name_keys) AS name_key FROM gazetteer_places
      WHERE latitude_band BETWEEN $3 AND $4) AS named JOIN traits USING (category)
    WHERE name_key IN (SELECT unnest(name_keys) FROM gazetteer_places WHERE write_order > $1)),
  duplicates AS MATERIALIZED (
    SELECT *, generate_series(
      floor((lat - radius / ${METERS_PER_DEGREE}) * ${LATITUDE_BANDS_PER_DEGREE})::int,
      floor((lat + radius / ${METERS_PER_DEGREE}) * ${LATITUDE_BANDS_PER_DEGREE})::int) AS nearby_band
    FROM names WHERE source = '${IMPORT_SOURCE}' AND group_id IS NULL),
  links AS (
    SELECT DISTINCT ON (duplicate.id) duplicate.id, original.id AS original_id
    FROM duplicates AS duplicate JOIN names AS original
      ON original.name_key = duplicate.name_key AND original.latitude_band = duplicate.nearby_band
    WHERE (duplicate.is_new OR original.is_new) AND original.families && duplicate.families
      AND (original.category <> 'city' OR duplicate.category = 'city' OR duplicate.address = '')
      AND (${buildPrecedenceSql('original')}) < (${buildPrecedenceSql('duplicate')})
      AND ${buildRowDistanceSql('duplicate', 'original')} <= CASE
        WHEN original.source = duplicate.source AND 'business' = ALL(original.families)
          AND nullif(original.address, '') <> nullif(duplicate.address, '') THEN ${BRANCH_RADIUS_M}
        ELSE least(original.radius, duplicate.radius) END
    ORDER BY duplicate.id, ${buildPrecedenceSql('original')})
  UPDATE gazetteer_places AS place SET group_id = original_id FROM links WHERE place.id = links.id`;

const SHORTEN_CHAINS_SQL = `
  UPDATE gazetteer_places AS place SET group_id = parent.group_id FROM gazetteer_places AS parent
  WHERE parent.id = place.group_id AND place.group_id IS NOT NULL AND parent.group_id IS NOT NULL`;

/** Groups the rows written after `lastWriteOrder` with the rows that describe the same place. */
export async function groupDuplicates(client: pg.Client, lastWriteOrder: number): Promise<void> {
  await client.query(RELEASE_ORPHANS_SQL, [lastWriteOrder]);
  // Five bands are wider than any category's duplicate radius.
  const { rows } = await client.query<{ firstBand: number | null; lastBand: number | null }>(
    `SELECT min(latitude_band) - 5 AS "firstBand", max(latitude_band) + 5 AS "lastBand"
     FROM gazetteer_places WHERE write_order > $1`,
    [lastWriteOrder],
  );
  const [{ firstBand, lastBand }] = rows;
  let { rowCount } = await client.query(LINK_DUPLICATES_SQL, [
    lastWriteOrder,
    CATEGORY_TRAITS,
    firstBand,
    lastBand,
  ]);
  while (rowCount) {
    ({ rowCount } = await client.query(SHORTEN_CHAINS_SQL));
  }
}
