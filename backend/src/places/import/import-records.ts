import { basename } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import { buildSlug } from '../names/normalize-name.ts';
import { gazetteerImports, type ImportFormat } from '../storage/imports.table.ts';
import type { ImportJob } from './importer.ts';

const EXTENSIONS = /(\.[a-z][a-z\d]*)+$/i;
/** What changes between downloads of one extract: "latest", a date or a browser's " (1)". */
const EDITION = /latest|(?<!\d)(\d{4}-\d\d-\d\d(\.\d+)?|(20)?\d\d[01]\d[0-3]\d)(?!\d)|\(\d+\)/gi;

/** Returns `portugal` for both `portugal-latest.osm.pbf` and `portugal-270101.osm.pbf`. */
function buildImportName({ path, options }: ImportJob): string {
  const fileName = buildSlug(basename(path).replace(EXTENSIONS, '').replace(EDITION, ''));
  const { name = fileName || 'places', country = '', bbox = {} } = options;
  return [name, country, Object.values(bbox).join()].filter(Boolean).join(' ');
}

/** Records an import, and returns its id. */
export async function createImport(
  client: pg.Client,
  format: ImportFormat,
  job: ImportJob,
): Promise<number> {
  const [{ id }] = await drizzle(client)
    .insert(gazetteerImports)
    .values({ format, name: buildImportName(job), credit: job.options.credit })
    .returning();
  return id;
}

/** Returns the ids of the earlier imports with the format and name of `importId`. */
export async function listEarlierImportIds(client: pg.Client, importId: number): Promise<number[]> {
  const { rows } = await client.query<{ id: number }>(
    `SELECT id FROM gazetteer_imports
     WHERE id < $1 AND (format, name) = (SELECT format, name FROM gazetteer_imports WHERE id = $1)`,
    [importId],
  );
  return rows.map((row) => row.id);
}

/** Deletes an import and its climate entries. Its successor inherits its credit. */
export async function deleteImport(
  client: pg.Client,
  importId: number,
  successorId: number,
): Promise<void> {
  await client.query(
    `WITH deleted_places AS (DELETE FROM gazetteer_import_places WHERE import_id = $1),
       deleted AS (DELETE FROM gazetteer_imports WHERE id = $1 RETURNING credit)
     UPDATE gazetteer_imports SET credit = coalesce(credit, (SELECT credit FROM deleted)) WHERE id = $2`,
    [importId, successorId],
  );
}
