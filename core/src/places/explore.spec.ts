import { describe, expect, it } from 'vitest';
import { buildGazetteerPlace } from '../../test/gazetteer-places.ts';
import { buildRouteState, CITIES } from '../../test/routes.ts';
import { getTripPlan } from '../plan/index.ts';
import { findCurrentArea, listDestinationAreas, listExploreAreas } from './explore-areas.ts';
import { filterExplorePlaces } from './explore-filters.ts';

const PLACES = [
  buildGazetteerPlace('Museum', { category: 'museum' }),
  buildGazetteerPlace('Zoo', { tags: ['outdoor'], interests: ['kids'] }),
  buildGazetteerPlace('Food hall', { category: 'market', interests: ['food'] }),
  buildGazetteerPlace('Grill', { category: 'restaurant', tags: ['indoor'] }),
  buildGazetteerPlace('Bakery', { category: 'cafe' }),
  buildGazetteerPlace('Pub', { category: 'bar' }),
  buildGazetteerPlace('Station', { category: 'station' }),
  buildGazetteerPlace('Former museum', { category: 'museum', isSuggestible: false }),
];

it.each([
  ['sights', ['Museum', 'Zoo', 'Food hall']],
  ['food', ['Food hall', 'Grill']],
  ['cafes', ['Bakery']],
  ['indoors', ['Museum']],
  ['children', ['Zoo']],
  ['nightlife', ['Pub']],
])('filters by %s', (filter, expectedNames) => {
  expect(filterExplorePlaces(PLACES, filter).map(({ name }) => name)).toEqual(expectedNames);
});

describe('the areas of a route', () => {
  const plan = getTripPlan(buildRouteState('Tokyo 1, Kyoto 2, Hiroshima 1, Tokyo 1'));

  it('have each destination and each day trip once', () => {
    const dayTrips = [{ name: 'Himeji', lat: 34.83, lng: 134.69 }, CITIES.Hiroshima];
    const [, ...towns] = listDestinationAreas(plan);

    const areas = listExploreAreas(plan, new Map(towns.map(({ id }) => [id, { dayTrips }])));

    expect(areas.map(({ name }) => name)).toEqual(['Tokyo', 'Kyoto', 'Himeji', 'Hiroshima']);
  });

  it.each([
    ['2027-03-01', 'Tokyo'],
    ['2027-04-03', 'Kyoto'],
  ])('open on %s at %s', (date, expectedName) => {
    expect(findCurrentArea(listDestinationAreas(plan), date).name).toBe(expectedName);
  });
});
