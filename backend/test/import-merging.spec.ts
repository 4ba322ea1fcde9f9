import { describe, expect, it } from 'vitest';
import { setUpImportArea } from './support/import-area.ts';
import { bindPointImports } from './support/point-imports.ts';
import { insertTestPlaces } from './support/test-places.ts';

const { service, point, listPlaces } = await setUpImportArea(-61);
const { buildLine, importLines } = bindPointImports(point);

describe('merging', () => {
  it('gives a bundled place the hours and address of its imported duplicate', async () => {
    const [id] = await insertTestPlaces([
      {
        name: 'Museum of Ice',
        lat: point.lat + 0.002,
        lng: point.lng,
        openingHours: '09:00-17:00',
      },
    ]);
    const fields = { address: 'Floe 4', openingHours: { mon: 'closed' } };

    await importLines(buildLine({ ...fields, category: 'museum' }));

    expect(await listPlaces()).toMatchObject([{ ...fields, id, name: 'Museum of Ice' }]);
  });

  it('merges a record without a category with a restaurant', async () => {
    const [id] = await insertTestPlaces([{ name: 'Krill', category: 'restaurant', ...point }]);

    await importLines(buildLine({ name: 'Krill' }));

    expect(await listPlaces()).toMatchObject([{ id }]);
  });

  it('keeps a place with an address apart from the city that it is named after', async () => {
    await insertTestPlaces([{ name: 'Frostby', category: 'city', ...point }]);

    await importLines(buildLine({ name: 'Frostby', address: 'Floe 4' }));

    expect(await listPlaces()).toHaveLength(2);
  });

  it("answers a duplicate's id with the merged place", async () => {
    const [id] = await insertTestPlaces([{ name: 'Ice Museum', ...point }]);
    await importLines(buildLine({ id: 'ice-3' }));

    const places = await service.findPlacesByIds(['ice-3']);

    expect(places.get('ice-3')?.id).toBe(id);
  });

  it('merges a chain of near-duplicates within one file', async () => {
    await importLines(
      ...[0, 1, 2].map((index) =>
        buildLine({ category: 'museum', lat: point.lat + index * 0.003, popularity: index }),
      ),
    );

    expect(await listPlaces()).toMatchObject([{ lat: point.lat + 0.006 }]);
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
      buildLine({ category: 'cafe', address: 'Berg 9', lat: point.lat + 0.0007 }),
    );

    expect(await listPlaces()).toHaveLength(2);
  });
});
