import { describe, expect, it } from 'vitest';
import { importGazetteer } from '../src/places/import/import-gazetteer.ts';
import { IMPORT_SOURCE } from '../src/places/storage/place-record.ts';
import { buildOsmPbf } from './support/build-osm-pbf.ts';
import { setUpImportArea } from './support/import-area.ts';
import { runImporter } from './support/run-importer.ts';
import { insertTestPlaces } from './support/test-places.ts';

const { user, point, listNames } = await setUpImportArea(-69);

/** Imports one place for each letter of `names`. The prefix keeps the tests' files and ids apart. */
function importNames(fileName: string, names: string, options = {}) {
  const prefix = `east${point.lng}-`;
  const lines = [...names].map((name) => JSON.stringify({ ...point, id: prefix + name, name }));
  return runImporter(importGazetteer, `${prefix}${fileName}.ndjson`, lines.join('\n'), options);
}

async function listCredits() {
  return (await user.http.get('/places/credits').expect(200)).body;
}

describe('importing a source again', () => {
  it.each(['spain-latest', 'spain-270201', 'spain-2027-02-01', 'spain-latest (1)'])(
    'removes the places that %s has lost',
    async (fileName) => {
      await importNames('spain-latest', 'ABC');

      const summary = await importNames(fileName, 'ABD');

      expect(summary).toContain('removed 1 places');
      expect(await listNames()).toEqual([...'ABD']);
    },
  );

  it("keeps another extract's places, also one that both had", async () => {
    await importNames('portugal', 'AB');
    await importNames('spain', 'BCD');

    await importNames('spain', 'CD');

    expect(await listNames()).toEqual([...'ABCD']);
  });

  it('keeps another extract that was saved under the same name', async () => {
    await importNames('extract', 'ABC');

    const summary = await importNames('extract', 'CDE');

    expect(summary).toContain('kept 2 places');
    expect(await listNames()).toEqual([...'ABCDE']);
  });

  it('removes most of a source if asked to replace it', async () => {
    await importNames('first', 'ABC', { name: 'hotels' });

    await importNames('second', 'C', { name: 'hotels', replace: true });

    expect(await listNames()).toEqual(['C']);
  });

  it('keeps a place that was imported before imports were recorded', async () => {
    await insertTestPlaces([{ ...point, name: 'Z' }], IMPORT_SOURCE);
    await importNames('spain', 'AB');

    await importNames('spain', 'A', { replace: true });

    expect(await listNames()).toEqual([...'AZ']);
  });

  it('removes nothing if the file is bad', async () => {
    await importNames('spain', 'ABC');

    await expect(importNames('spain', 'AB ')).rejects.toThrow('line 3: name');

    expect(await listNames()).toEqual([...'ABC']);
  });
});

describe('GET /places/credits', () => {
  it('lists a publisher once, however many extracts it has', async () => {
    const node = { type: 'node', id: 690, lat: point.lat, lon: point.lng } as const;
    const content = buildOsmPbf([{ ...node, tags: { name: 'Krill', amenity: 'cafe' } }]);
    await runImporter(importGazetteer, 'north.osm.pbf', content);
    await runImporter(importGazetteer, 'south.osm.pbf', content);

    const credits = (await listCredits()).filter(({ name }) => name.includes('OpenStreetMap'));

    expect(credits).toMatchObject([{ url: 'https://www.openstreetmap.org/copyright' }]);
  });

  it("keeps the operator's credit through a later import", async () => {
    await importNames('huts', 'AB', { credit: 'Hut Keepers, CC0' });

    await importNames('huts', 'AB');

    expect(await listCredits()).toContainEqual({
      name: 'Hut Keepers, CC0',
      licence: null,
      url: null,
    });
  });
});
