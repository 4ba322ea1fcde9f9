import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inject } from 'vitest';
import { runWithClient } from '../../src/database/run-with-client.ts';
import type { Importer } from '../../src/places/import/run-import-command.ts';
import { runBulkWrite } from '../../src/places/storage/run-bulk-write.ts';

/** Imports `content`, as a file named `fileName`, into the shared test database. */
export async function runImporter(importer: Importer, fileName: string, content: string | Buffer) {
  const directory = await mkdtemp(join(tmpdir(), 'daybyday-import-'));
  const filePath = join(directory, fileName);
  try {
    await writeFile(filePath, content);
    return await runWithClient(inject('databaseUrl'), (client) =>
      runBulkWrite(client, () => importer(client, filePath, () => undefined)),
    );
  } finally {
    await rm(directory, { recursive: true });
  }
}
