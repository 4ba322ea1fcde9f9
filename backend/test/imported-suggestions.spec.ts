import { describe, expect, it } from 'vitest';
import { setUpImportArea } from './support/import-area.ts';
import { bindPointImports } from './support/point-imports.ts';

const { service, point } = await setUpImportArea(-58);
const { buildLine, importLines, buildNode, importElements } = bindPointImports(point);

describe('suggesting an imported place', () => {
  const attraction = { name: 'Frost', tourism: 'attraction', wikipedia: 'en:Frost' };

  async function countSuggestions() {
    return (await service.findTopPlaces({ near: point, radiusM: 1_000 })).length;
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
    await importElements(buildNode(100 + point.lng, 0, tags));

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
