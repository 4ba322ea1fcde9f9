import { describe, expect, it } from 'vitest';
import { importGazetteer } from '../src/places/import/import-gazetteer.ts';
import { buildOsmPbf } from './support/build-osm-pbf.ts';
import { setUpImportArea } from './support/import-area.ts';
import { bindPointImports } from './support/point-imports.ts';
import { runImporter } from './support/run-importer.ts';
import { insertTestPlaces } from './support/test-places.ts';

const { service, point, listPlaces } = await setUpImportArea(-60);
const { buildNode, importElements } = bindPointImports(point);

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
      { id: 'osm:way:1', lat: point.lat + 0.125, lng: point.lng + 0.125 },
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

    expect(await listPlaces()).toMatchObject([{ id: 'osm:relation:1', lat: point.lat + 0.125 }]);
  });

  it("uses the public holidays of the nearest city's country", async () => {
    await insertTestPlaces([
      {
        name: 'Vila Fria',
        category: 'city',
        countryCode: 'PT',
        lat: point.lat + 0.1,
        lng: point.lng,
      },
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
