import type { GazetteerPlace } from '@daybyday/core';
import { arrayContains, eq, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { destinationRoutes } from './destinations.table.ts';

export type StoredRoute = typeof destinationRoutes.$inferSelect;

/** Returns the routes whose area is `place`, else those that cross it or stop at it. */
export async function selectRoutes(
  orm: NodePgDatabase,
  { id, destinationId }: GazetteerPlace,
): Promise<StoredRoute[]> {
  const conditions = [
    eq(destinationRoutes.areaPlaceId, id),
    arrayContains(destinationRoutes.countryPlaceIds, [id]),
    sql`${destinationRoutes.stops} @> ${JSON.stringify([{ destinationId }])}`,
  ];
  for (const condition of conditions) {
    const rows = await orm
      .select()
      .from(destinationRoutes)
      .where(condition)
      .orderBy(destinationRoutes.rowIndex);
    if (rows.length > 0) {
      return rows;
    }
  }
  return [];
}
