import type { PlaceCategory } from '@daybyday/core';
import { sql, type SQL } from 'drizzle-orm';
import { groupCategoriesByNameKey } from '../names/name-keys.ts';

export const GROUP_ID_SQL = sql<string>`coalesce(group_id, id)`;

/** About what a Wikipedia article gives an imported place. */
const MIN_NOTABLE_MUSEUM_POPULARITY = 25;

/** Hours of just `off` or `closed` mark a place that has closed for good. */
export const IS_OPERATING_SQL = sql<boolean>`coalesce(hours_expression, '') NOT IN ('off', 'closed')`;

/** Any place serves for a meal or a stay. A sight needs evidence that travellers visit it. */
export const IS_SUGGESTIBLE_SQL = sql<boolean>`(has_visitor_evidence
  OR category IN ('restaurant', 'cafe', 'bar', 'lodging')
  OR (category = 'museum' AND popularity >= ${MIN_NOTABLE_MUSEUM_POPULARITY}))`;

/** A condition for the places of `categories`, or for every place if there are none. */
export function buildCategorySql(categories: readonly PlaceCategory[] | undefined): SQL {
  return categories?.length ? sql`category = ANY(${sql.param(categories)})` : sql`true`;
}

/** An indexed condition for the places that have a name with the same key as `normalizedName`. */
export function buildSameNameSql(normalizedName: string): SQL {
  const conditions = [...groupCategoriesByNameKey(normalizedName)].map(
    ([key, categories]) => sql`(name_keys @> ARRAY[${key}] AND ${buildCategorySql(categories)})`,
  );
  return sql`(${sql.join(conditions, sql` OR `)})`;
}
