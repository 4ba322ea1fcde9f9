import type pg from 'pg';
import { deleteImport, listEarlierImportIds } from './import-records.ts';

/** A file that lacks more of an earlier import's places is taken for another extract. */
const MAX_MISSING_SHARE = 0.5;

export interface Removal {
  removedCount: number;
  /** The missing places that stay because they exceed `MAX_MISSING_SHARE`. */
  keptCount: number;
}

const COUNT_MISSING_SQL = `
  SELECT count(*)::int AS "placeCount", count(*) FILTER (WHERE is_missing)::int AS "missingCount"
  FROM (SELECT max(import_id) = $1 AS is_missing FROM gazetteer_import_places
    WHERE import_id IN ($1, $2) GROUP BY place_id HAVING min(import_id) = $1) AS earlier_places`;

const DELETE_UNSHARED_SQL = `
  DELETE FROM gazetteer_places WHERE id = ANY(ARRAY(
    SELECT place_id FROM gazetteer_import_places AS earlier WHERE import_id = $1 AND NOT EXISTS (
      SELECT FROM gazetteer_import_places WHERE place_id = earlier.place_id AND import_id <> $1)))`;

/** Replaces the earlier editions of `importId`, and deletes the places that no other import has. */
export async function removeMissingPlaces(
  client: pg.Client,
  importId: number,
  isForced: boolean,
): Promise<Removal> {
  const removal = { removedCount: 0, keptCount: 0 };
  for (const earlierId of await listEarlierImportIds(client, importId)) {
    const { rows } = await client.query<{ placeCount: number; missingCount: number }>(
      COUNT_MISSING_SQL,
      [earlierId, importId],
    );
    const [{ placeCount, missingCount }] = rows;
    if (isForced || missingCount <= placeCount * MAX_MISSING_SHARE) {
      const { rowCount } = await client.query(DELETE_UNSHARED_SQL, [earlierId]);
      await deleteImport(client, earlierId, importId);
      removal.removedCount += rowCount ?? 0;
    } else {
      removal.keptCount += missingCount;
    }
  }
  return removal;
}
