import type { DataCredit } from '@daybyday/core';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { FORMAT_CREDITS } from './format-credits.ts';
import { gazetteerImports } from './imports.table.ts';

/** Returns each imported source once, in the order of import. */
export async function listImportCredits(orm: NodePgDatabase): Promise<DataCredit[]> {
  const rows = await orm.select().from(gazetteerImports).orderBy(gazetteerImports.id);
  const credits = rows.map(({ format, name, credit }) =>
    format === 'ndjson' || format === 'climate'
      ? { name: credit ?? name, licence: null, url: null }
      : FORMAT_CREDITS[format],
  );
  return [...new Map(credits.map((credit) => [credit.name, credit])).values()];
}
