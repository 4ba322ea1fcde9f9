import { and, type SQL } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { GROUP_ID_SQL } from './place-conditions.ts';
import { gazetteerPlaces } from './places.table.ts';

/** Rows to read per place asked for, since several rows can merge into one place. */
const ROWS_PER_PLACE = 3;

export async function selectGroupIds(
  orm: NodePgDatabase,
  conditions: (SQL | undefined)[],
  order: SQL,
  limit: number,
): Promise<string[]> {
  const rows = await orm
    .select({ groupId: GROUP_ID_SQL })
    .from(gazetteerPlaces)
    .where(and(...conditions))
    .orderBy(order, gazetteerPlaces.id)
    .limit(limit * ROWS_PER_PLACE);
  return [...new Set(rows.map((row) => row.groupId))];
}
