import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { migrateDatabase } from '../src/database/migrate-database.ts';
import { runWithClient } from '../src/database/run-with-client.ts';
import { createCatalogueSource } from '../src/destinations/loading/catalogue-source.ts';
import { loadBundledSources } from '../src/places/bundled/load-bundled-sources.ts';
import { IMPORT_SOURCE } from '../src/places/storage/place-record.ts';
import { runWithCatalogue } from './support/test-catalogue.ts';
import { createTestDatabase } from './support/test-database.ts';
import { insertTestPlaces } from './support/test-places.ts';

const database = await createTestDatabase();
await migrateDatabase(database.url);
const directory = await mkdtemp(join(tmpdir(), 'daybyday-sources-'));
afterAll(() => Promise.all([database.dropDatabase(), rm(directory, { recursive: true })]));

async function createSource() {
  const name = randomUUID();
  await writeFile(join(directory, name), 'first');
  return {
    name,
    filePaths: [join(directory, name)],
    replaceRows: vi.fn().mockResolvedValue(undefined),
  };
}

function loadDestination(placeNames: string[]) {
  const places = { alba: placeNames.map((name) => ({ name, lat: 1, lng: 1 })) };
  return runWithCatalogue({ places }, (catalogueDirectory) =>
    loadBundledSources(database.url, [createCatalogueSource(catalogueDirectory)]),
  );
}

async function listPlaceIds() {
  const { rows } = await runWithClient(database.url, (client) =>
    client.query('SELECT id FROM gazetteer_places WHERE group_id IS NULL'),
  );
  return rows.map((row) => row.id);
}

function importPlace(id: string, name: string) {
  return insertTestPlaces([{ id, name, lat: 1, lng: 1 }], IMPORT_SOURCE, database.url);
}

describe('loadBundledSources', () => {
  it('loads again only the source whose file changed', async () => {
    const [changed, unchanged] = [await createSource(), await createSource()];
    await loadBundledSources(database.url, [changed, unchanged]);
    await writeFile(changed.filePaths[0], 'second');

    await loadBundledSources(database.url, [changed, unchanged]);

    expect(changed.replaceRows).toHaveBeenCalledTimes(2);
    expect(unchanged.replaceRows).toHaveBeenCalledTimes(1);
  });

  it('loads a source once when several processes start together', async () => {
    const source = await createSource();

    await Promise.all([1, 2, 3].map(() => loadBundledSources(database.url, [source])));

    expect(source.replaceRows).toHaveBeenCalledTimes(1);
  });

  it('repeats a load that was interrupted', async () => {
    const source = await createSource();
    source.replaceRows.mockRejectedValueOnce(new Error('interrupted'));
    await expect(loadBundledSources(database.url, [source])).rejects.toThrow('interrupted');

    await loadBundledSources(database.url, [source]);

    expect(source.replaceRows).toHaveBeenCalledTimes(2);
  });
});

describe('a changed destination file', () => {
  it('loses the place that was removed from it', async () => {
    await loadDestination(['Old Mill', 'Clock Tower']);

    await loadDestination(['Clock Tower']);

    const placeIds = await listPlaceIds();
    expect(placeIds).toContain('place:alba:clock-tower');
    expect(placeIds).not.toContain('place:alba:old-mill');
  });

  it('merges a new place with its imported duplicate', async () => {
    await importPlace('abbey', 'Abbey');

    await loadDestination(['The Abbey']);

    expect(await listPlaceIds()).not.toContain('abbey');
  });

  it('frees the imported duplicate of a removed place', async () => {
    await loadDestination(['Fort', 'Pier']);
    await importPlace('fort', 'Fort');

    await loadDestination(['Pier']);

    expect(await listPlaceIds()).toContain('fort');
  });

  it('takes over an id that another source had', async () => {
    await insertTestPlaces(
      [{ id: 'place:alba:quay', name: 'Quay', lat: 1, lng: 1 }],
      'cities',
      database.url,
    );

    await loadDestination(['Quay']);

    expect(await listPlaceIds()).toContain('place:alba:quay');
  });

  it('is refused with its name and the line of a bad row', async () => {
    await expect(loadDestination(['Pier', ''])).rejects.toThrow(/alba\.csv: line 3: name/);
  });
});
