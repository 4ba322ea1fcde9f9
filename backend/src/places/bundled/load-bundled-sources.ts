import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import { runWithClient } from '../../database/run-with-client.ts';
import { runBulkWrite } from '../storage/run-bulk-write.ts';
import { changePlaces } from '../storage/write-places.ts';
import { bundledSources } from './bundled-sources.table.ts';

/** Raise this when the code derives different rows from the same files, to load them again. */
const ROW_FORMAT_VERSION = 6;

export interface BundledSource {
  name: string;
  /** The source is loaded again when the content of any of these changes. */
  filePaths: string[];
  /** Replaces the source's rows, inside `changePlaces`. */
  replaceRows: (client: pg.Client) => Promise<void>;
}

type HashedSource = BundledSource & { checksum: string };

async function addChecksum(source: BundledSource): Promise<HashedSource> {
  const hash = createHash('sha256').update(String(ROW_FORMAT_VERSION));
  for (const filePath of source.filePaths) {
    hash.update(await readFile(filePath));
  }
  return { ...source, checksum: hash.digest('hex') };
}

async function listChangedSources(
  client: pg.Client,
  sources: HashedSource[],
): Promise<HashedSource[]> {
  const rows = await drizzle(client).select().from(bundledSources);
  return sources.filter(
    ({ name, checksum }) => !rows.some((row) => row.name === name && row.checksum === checksum),
  );
}

async function replaceSources(client: pg.Client, sources: HashedSource[]): Promise<void> {
  for (const { name, checksum, replaceRows } of sources) {
    await replaceRows(client);
    await drizzle(client)
      .insert(bundledSources)
      .values({ name, checksum })
      .onConflictDoUpdate({ target: bundledSources.name, set: { checksum } });
  }
}

/** Loads the sources that have changed, in order and in one transaction with their checksums. */
export async function loadBundledSources(
  databaseUrl: string,
  sources: BundledSource[],
): Promise<void> {
  const hashedSources = await Promise.all(sources.map(addChecksum));
  await runWithClient(databaseUrl, async (client) => {
    // The first check takes no lock, so that a server can start during a long import.
    if ((await listChangedSources(client, hashedSources)).length === 0) {
      return;
    }
    await runBulkWrite(client, async () => {
      const changedSources = await listChangedSources(client, hashedSources);
      if (changedSources.length > 0) {
        await changePlaces(client, () => replaceSources(client, changedSources));
      }
    });
  });
}
