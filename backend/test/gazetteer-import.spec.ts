import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { PLACE_CATEGORIES } from '@daybyday/core';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { importGazetteer } from '../src/places/import/import-gazetteer.ts';
import type { OsmElement, OsmTags } from '../src/places/import/osm/osm-elements.ts';
import { PlacesService } from '../src/places/places.service.ts';
import { buildOsmPbf } from './support/build-osm-pbf.ts';
import { runImporter } from './support/run-importer.ts';
import { insertTestPlaces } from './support/test-places.ts';
import { startTestServer } from './support/test-server.ts';

const server = await startTestServer();
const service = server.application.get(PlacesService);
afterAll(() => server.stopServer());

// Each test has a point of its own in the Southern Ocean.
const lat = -60;
let lng = 0;
beforeEach(() => {
  lng += 2;
});

function listPlaces() {
  return service.findNearbyPlaces({
    near: { lat, lng },
    categories: PLACE_CATEGORIES,
    date: '2027-06-07',
  });
}

function buildLine(fields: object = {}) {
  return JSON.stringify({ id: randomUUID(), name: 'Ice Museum', lat, lng, ...fields });
}

function importLines(...lines: string[]) {
  return runImporter(importGazetteer, 'places.ndjson', lines.join('\n'));
}

function buildNode(id: number, offset: number, tags?: OsmTags): OsmElement {
  return { type: 'node', id, lat: lat + offset, lon: lng + offset, tags };
}

function importElements(...elements: OsmElement[]) {
  return runImporter(importGazetteer, 'extract.osm.pbf', buildOsmPbf(elements));
}

describe('importing NDJSON', () => {
  it("keeps a record's id, address and hours", async () => {
    const fields = { id: 'ice-1', address: 'Floe 4', openingHours: { mon: '10:00-00:00' } };

    await importLines(buildLine(fields));

    expect(await listPlaces()).toMatchObject([{ ...fields, name: 'Ice Museum', lat, lng }]);
  });

  it('reads a gzipped file', async () => {
    await runImporter(
      importGazetteer,
      'places.ndjson.gz',
      gzipSync(buildLine({ category: 'museum', popularity: 25 })),
    );

    expect(await listPlaces()).toMatchObject([{ category: 'museum', popularity: 40 }]);
  });

  it('accepts a byte order mark, blank lines, nulls and numbers as text', async () => {
    await importLines(`\ufeff${buildLine({ lat: String(lat), address: null })}\r`, '', ' ');

    expect(await listPlaces()).toMatchObject([{ lat, address: '' }]);
  });

  it('normalises the spaces of a name and the case of a tag', async () => {
    await importLines(buildLine({ name: 'Ice\u00a0\nBar', tags: [' Vegan'] }));

    expect(await listPlaces()).toMatchObject([{ name: 'Ice Bar', tags: ['vegan'] }]);
  });

  it('updates a record that is imported again', async () => {
    await importLines(buildLine({ id: 'ice-2' }));

    await importLines(buildLine({ id: 'ice-2', name: 'Snow Museum' }));

    expect(await listPlaces()).toMatchObject([{ name: 'Snow Museum' }]);
  });

  it.each([
    [{ lat: 91 }, /line 2: lat: .*90.*found 91/],
    [{ lng: '' }, /line 2: lng: must be a number/],
    [{ name: undefined }, /line 2: name: is required/],
    [{ category: 'igloo' }, /line 2: category: .*"igloo"/],
    [{ openingHours: { mon: 'mornings' } }, /line 2: openingHours.mon: must be like/],
  ])('names the line and cause for %j', async (fields, expected) => {
    await expect(importLines(buildLine(), buildLine(fields))).rejects.toThrow(expected);
  });

  it('imports nothing from a file with a bad line', async () => {
    const lines = Array.from({ length: 4_500 }, () => buildLine());

    await expect(importLines(...lines, '{"id":')).rejects.toThrow('line 4501: expected one JSON');

    expect(await listPlaces()).toEqual([]);
  });

  it('refuses a truncated gzip file', async () => {
    const content = gzipSync(buildLine()).subarray(0, 40);

    await expect(runImporter(importGazetteer, 'places.ndjson.gz', content)).rejects.toThrow(
      'unexpected end of file',
    );
  });

  it('refuses a truncated bzip2 file', async () => {
    await expect(runImporter(importGazetteer, 'places.ndjson.bz2', 'BZh91AY&SY')).rejects.toThrow(
      'the archive is truncated',
    );
  });
});

describe('importing OpenStreetMap', () => {
  it('converts the tags of a node', async () => {
    const address = { 'addr:street': 'Floe Road', 'addr:housenumber': '4' };

    await importElements(
      buildNode(1, 0, {
        name: 'Krill',
        amenity: 'cafe',
        opening_hours: 'Tu-Su 08:00-16:00',
        ...address,
      }),
    );

    expect(await listPlaces()).toMatchObject([
      {
        id: 'osm:node:1',
        category: 'cafe',
        address: 'Floe Road 4',
        openingHours: { mon: 'closed', tue: '08:00-16:00' },
      },
    ]);
  });

  it('finds a place by its name in another language', async () => {
    await importElements(
      buildNode(2, 0, { name: 'Isborg', 'name:ja': '氷の城', historic: 'castle' }),
    );

    expect(await service.searchPlaces({ query: '氷の城' })).toMatchObject([{ name: 'Isborg' }]);
  });

  it('skips what is unnamed or not travel-related', async () => {
    await importElements(
      buildNode(3, 0, { name: 'Abbey', amenity: 'shelter' }),
      buildNode(4, 0, { name: 'Abbey', amenity: 'parking' }),
      buildNode(5, 0, { tourism: 'viewpoint' }),
      buildNode(6, 0.1, { name: 'Abbey', amenity: 'monastery' }),
    );

    expect(await listPlaces()).toMatchObject([{ id: 'osm:node:6' }]);
  });

  it('locates a way at the centre of the nodes that the extract has', async () => {
    const tags = { name: 'Moss Park', leisure: 'park' };

    await importElements(buildNode(7, 0), buildNode(12_000_000_000, 0.25), {
      type: 'way',
      id: 1,
      refs: [7, 12_000_000_000, 999],
      tags,
    });

    expect(await listPlaces()).toMatchObject([
      { id: 'osm:way:1', lat: lat + 0.125, lng: lng + 0.125 },
    ]);
  });

  it('locates a relation at the centre of its ways', async () => {
    await importElements(
      buildNode(8, 0),
      buildNode(9, 0.25),
      { type: 'way', id: 2, refs: [8, 9] },
      {
        type: 'relation',
        id: 1,
        members: [{ type: 'way', ref: 2, role: 'outer' }],
        tags: { name: 'Whale Museum', tourism: 'museum' },
      },
    );

    expect(await listPlaces()).toMatchObject([{ id: 'osm:relation:1', lat: lat + 0.125 }]);
  });

  it("uses the public holidays of the nearest city's country", async () => {
    await insertTestPlaces([
      { name: 'Vila Fria', category: 'city', countryCode: 'PT', lat: lat + 0.1, lng },
    ]);

    await importElements(
      buildNode(10, 0, { name: 'Gelo', amenity: 'bar', opening_hours: '10:00-18:00; PH off' }),
    );

    const [bar] = await listPlaces();
    expect(bar.openingHours).toMatchObject({ wed: '10:00-18:00', thu: 'closed' });
  });

  it.each([
    ['truncated', buildOsmPbf([buildNode(11, 0)]).subarray(0, -5)],
    ['damaged', buildOsmPbf([buildNode(11, 0)]).fill(7, 75)],
    ['HTML', '<html>Not found</html>'],
  ])('refuses a file that is %s', async (_kind, content) => {
    await expect(runImporter(importGazetteer, 'extract.osm.pbf', content)).rejects.toThrow(
      'invalid or truncated PBF',
    );
  });
});

describe('suggesting an imported place', () => {
  const attraction = { name: 'Frost', tourism: 'attraction', wikipedia: 'en:Frost' };

  async function countSuggestions() {
    return (await service.findTopPlaces({ near: { lat, lng }, radiusM: 1_000 })).length;
  }

  it.each([
    ['a restaurant', { name: 'Krill', amenity: 'restaurant' }, 1],
    ['a notable castle', { ...attraction, historic: 'castle' }, 1],
    ['a notable square', { ...attraction, place: 'square', highway: 'pedestrian' }, 1],
    ['an unnoted church', { name: 'Chapel', amenity: 'place_of_worship' }, 0],
    ['a road', { ...attraction, historic: 'yes', highway: 'primary' }, 0],
    ['a town', { ...attraction, place: 'village' }, 0],
    ['a summit', { ...attraction, natural: 'peak' }, 0],
    ['a ride', { ...attraction, historic: 'yes', attraction: 'carousel' }, 0],
    ['an attraction of no known kind', attraction, 0],
  ])('counts the suggestions of %s from OpenStreetMap', async (_kind, tags, expected) => {
    await importElements(buildNode(100 + lng, 0, tags));

    expect(await countSuggestions()).toBe(expected);
  });

  it.each([
    [{ category: 'sight', popularity: 80 }, 0],
    [{ category: 'sight', visitMinutes: 60 }, 1],
    [{ category: 'museum', popularity: 12 }, 1],
  ])('counts the suggestions of %j from NDJSON', async (fields, expected) => {
    await importLines(buildLine(fields));

    expect(await countSuggestions()).toBe(expected);
  });
});

describe('merging', () => {
  it('gives a bundled place the hours and address of its imported duplicate', async () => {
    const [id] = await insertTestPlaces([
      { name: 'Museum of Ice', lat: lat + 0.002, lng, openingHours: '09:00-17:00' },
    ]);
    const fields = { address: 'Floe 4', openingHours: { mon: 'closed' } };

    await importLines(buildLine({ ...fields, category: 'museum' }));

    expect(await listPlaces()).toMatchObject([{ ...fields, id, name: 'Museum of Ice' }]);
  });

  it('merges a record without a category with a restaurant', async () => {
    const [id] = await insertTestPlaces([{ name: 'Krill', category: 'restaurant', lat, lng }]);

    await importLines(buildLine({ name: 'Krill' }));

    expect(await listPlaces()).toMatchObject([{ id }]);
  });

  it('keeps a place with an address apart from the city that it is named after', async () => {
    await insertTestPlaces([{ name: 'Frostby', category: 'city', lat, lng }]);

    await importLines(buildLine({ name: 'Frostby', address: 'Floe 4' }));

    expect(await listPlaces()).toHaveLength(2);
  });

  it("answers a duplicate's id with the merged place", async () => {
    const [id] = await insertTestPlaces([{ name: 'Ice Museum', lat, lng }]);
    await importLines(buildLine({ id: 'ice-3' }));

    const places = await service.findPlacesByIds(['ice-3']);

    expect(places.get('ice-3')?.id).toBe(id);
  });

  it('merges a chain of near-duplicates within one file', async () => {
    await importLines(
      ...[0, 1, 2].map((index) =>
        buildLine({ category: 'museum', lat: lat + index * 0.003, popularity: index }),
      ),
    );

    expect(await listPlaces()).toMatchObject([{ lat: lat + 0.006 }]);
  });

  it('keeps a station and a restaurant apart from the sight that they are named after', async () => {
    await importLines(
      ...['other', 'sight', 'station', 'restaurant'].map((category) => buildLine({ category })),
    );

    const categories = (await listPlaces()).map((place) => place.category);
    expect(categories.sort()).toEqual(['restaurant', 'sight', 'station']);
  });

  it('keeps two branches of a chain apart', async () => {
    await importLines(
      buildLine({ category: 'cafe', address: 'Floe 4' }),
      buildLine({ category: 'cafe', address: 'Berg 9', lat: lat + 0.0007 }),
    );

    expect(await listPlaces()).toHaveLength(2);
  });
});
