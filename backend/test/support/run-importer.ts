import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inject } from 'vitest';
import { runWithClient } from '../../src/database/run-with-client.ts';
import type { Importer, ImportOptions } from '../../src/places/import/importer.ts';
import { runBulkWrite } from '../../src/places/storage/run-bulk-write.ts';

/** Imports `content` as a file named `fileName`, or a list as the files of such a directory. */
export async function runImporter(
  importer: Importer,
  fileName: string,
  content: string | Buffer | Buffer[],
  options: ImportOptions = {},
) {
  const directory = await mkdtemp(join(tmpdir(), 'daybyday-import-'));
  const path = join(directory, fileName);
  const job = { path, options, reportShare: () => undefined, reportStatus: () => undefined };
  try {
    if (Array.isArray(content)) {
      await mkdir(path);
      await Promise.all(
        content.map((part, index) => writeFile(join(path, `${index}.parquet`), part)),
      );
    } else {
      await writeFile(path, content);
    }
    return await runWithClient(inject('databaseUrl'), (client) =>
      runBulkWrite(client, () => importer(client, job)),
    );
  } finally {
    await rm(directory, { recursive: true });
  }
}
