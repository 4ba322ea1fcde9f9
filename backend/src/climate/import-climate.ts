import { eq } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import {
  createImport,
  deleteImport,
  listEarlierImportIds,
} from '../places/import/import-records.ts';
import type { ImportJob } from '../places/import/importer.ts';
import { ImportError } from '../places/parsing/import-error.ts';
import { climateNormals } from '../places/storage/climate.table.ts';
import { upsertClimate } from '../places/storage/write-climate.ts';
import { readMonthlyClimate } from './read-monthly-climate.ts';

export async function importClimate(client: pg.Client, job: ImportJob): Promise<string> {
  const { country, bbox, replace } = job.options;
  if (country || bbox) {
    throw new ImportError('--country and --bbox do not apply to climate files');
  }
  const importId = await createImport(client, 'climate', job);
  const cityCount = await upsertClimate(
    client,
    readMonthlyClimate(job.path, job.reportShare),
    importId,
  );
  if (cityCount === 0) {
    throw new ImportError('the file has no rows');
  }
  for (const earlierId of await listEarlierImportIds(client, importId)) {
    const remainingCount = await drizzle(client).$count(
      climateNormals,
      eq(climateNormals.importId, earlierId),
    );
    if (replace || remainingCount === 0) {
      await deleteImport(client, earlierId, importId);
    }
  }
  return `imported ${cityCount} cities`;
}
