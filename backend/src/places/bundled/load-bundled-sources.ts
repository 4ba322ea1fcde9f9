import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import { runBulkWrite } from '../storage/run-bulk-write.ts';
import { runWithClient } from '../../database/run-with-client.ts';
import { bundledSources } from './bundled-sources.table.ts';

/** Raise this when the code derives different rows from the same files, to load them again. */
const ROW_FORMAT_VERSION = 4;

export interface BundledSource {
  name: string;
  /** The source is loaded again when the content of any of these changes. */
  filePaths: string[];
  /** Replaces the source's rows, inside a transaction. */
  replaceRows: (client: pg.Client) => Promise<void>;
}

async function computeChecksum(filePaths: string[]): Promise<string> {
  const hash = createHash('sha256').update(String(ROW_FORMAT_VERSION));
  for (const filePath of filePaths) {
    hash.update(await readFile(filePath));
  }
  return hash.digest('hex');
}

async function isLoaded(client: pg.Client, name: string, checksum: string): Promise<boolean> {
  const [stored] = await drizzle(client)
    .select()
    .from(bundledSources)
    .where(eq(bundledSources.name, name));
  return stored?.checksum === checksum;
}

/** Loads each source that has changed. Its rows and its checksum are committed together. */
export async function loadBundledSources(
  databaseUrl: string,
  sources: BundledSource[],
): Promise<void> {
  await runWithClient(databaseUrl, async (client) => {
    for (const { name, filePaths, replaceRows } of sources) {
      const checksum = await computeChecksum(filePaths);
      // The first check takes no lock, so that a server can start during a long import.
      if (await isLoaded(client, name, checksum)) {
        continue;
      }
      await runBulkWrite(client, async () => {
        if (await isLoaded(client, name, checksum)) {
          return;
        }
        await replaceRows(client);
        await drizzle(client)
          .insert(bundledSources)
          .values({ name, checksum })
          .onConflictDoUpdate({ target: bundledSources.name, set: { checksum } });
      });
    }
  });
}
