import { afterAll, describe, expect, it } from 'vitest';
import { PlacesService } from '../src/places/places.service.ts';
import { insertTestPlaces, loadTestGazetteer } from './support/test-places.ts';
import { startTestServer } from './support/test-server.ts';

/** Both in the Pacific, where no other test has places. */
const near = { lat: -35, lng: -100 };
const distantPoint = { lat: 35, lng: -150 };

const server = await startTestServer();
const service = server.application.get(PlacesService);
afterAll(() => server.stopServer());

await loadTestGazetteer();
await insertTestPlaces([
  { ...near, name: 'Vexmoor', category: 'city', popularity: 60 },
  { ...near, name: 'Ondra Sivel', alternateNames: ['Gongrel'] },
  { ...near, name: 'Tarnak Outer Market', category: 'market' },
  { ...near, name: 'Veilmoor Fall' },
  { ...near, name: 'Quillow', category: 'city', popularity: 20 },
  { ...near, name: 'Ashkel Temple' },
  { ...near, name: 'Igreja Morvane' },
  { ...near, name: 'Tolvik Monastery' },
  { ...near, name: 'Kelp', category: 'restaurant', tags: ['vegetarian'], popularity: 40 },
  { ...near, name: 'Harpoon', category: 'restaurant', tags: ['seafood'], popularity: 50 },
  { ...near, name: 'Wreck', category: 'restaurant', openingHours: 'off' },
  { ...near, name: 'Driftwood', category: 'lodging' },
  { ...distantPoint, name: 'Restaurants Quay', popularity: 90 },
  { ...distantPoint, name: 'Brindola', category: 'city', popularity: 90 },
  { ...distantPoint, name: 'Gongrel Temple Bakery', category: 'cafe' },
]);

async function searchNames(query: string, filter: object = { near }) {
  return (await service.searchPlaces({ query, ...filter })).map((place) => place.name);
}

describe('a query with extra words', () => {
  it.each([
    ['Ondra Sivel Grand Mosque', 'Ondra Sivel'],
    ['Lamb Temple (Gongrel)', 'Ondra Sivel'],
    ['Ondra Sivel (Qixuzhao)', 'Ondra Sivel'],
    ['Tarnak Fish Market', 'Tarnak Outer Market'],
  ])('answers "%s" with %s', async (query, expected) => {
    expect(await searchNames(query)).toEqual([expected]);
  });

  it('ranks the nearby place above a distant one that has every word', async () => {
    expect(await searchNames('Gongrel Temple')).toEqual(['Ondra Sivel', 'Gongrel Temple Bakery']);
  });

  it.each(['Vexmoor Castle', 'Qixuzhao Market'])(
    'finds nothing for the unknown "%s"',
    async (query) => {
      expect(await searchNames(query)).toEqual([]);
    },
  );
});

describe('a query for a city with extra words', () => {
  const filter = { categories: ['city'] };

  it('finds a small town if the extra words are generic', async () => {
    expect(await searchNames('Quillow Old Town', filter)).toContain('Quillow');
  });

  it('does not take a small town for a longer name', async () => {
    expect(await searchNames('Costa Quillow', filter)).toEqual([]);
  });
});

describe('a query with a typo', () => {
  it('matches the singular of a generic word', async () => {
    expect(await searchNames('Veilmoor Falls')).toEqual(['Veilmoor Fall']);
  });

  it('matches nothing far from the point', async () => {
    expect(await searchNames('Brindoal')).toEqual([]);
  });

  it('matches a distant city if a city is asked for', async () => {
    expect(await searchNames('Brindoal', { near, categories: ['city'] })).toEqual(['Brindola']);
  });
});

describe('a query that names a kind of place', () => {
  it.each([
    ['restaurants', ['Harpoon', 'Kelp']],
    ['Places to eat near me', ['Harpoon', 'Kelp']],
    ['vegetarian', ['Kelp']],
    ['fish restaurant', ['Harpoon']],
    ['hotel', ['Driftwood']],
    ['museums', []],
  ])('answers "%s" with the nearby places %j', async (query, expected) => {
    expect(await searchNames(query)).toEqual(expected);
  });

  it.each([
    ['temples', 'Ashkel Temple'],
    ['churches', 'Igreja Morvane'],
    ['monasteries', 'Tolvik Monastery'],
  ])('answers the plural "%s" with the nearby %s', async (query, expected) => {
    expect((await searchNames(query))[0]).toBe(expected);
  });

  it('looks in the city that the query names', async () => {
    expect(await searchNames('hotels in Vexmoor', { near: distantPoint })).toEqual(['Driftwood']);
  });
});

describe('airports', () => {
  it.each([
    ['GPS', 'GPS'],
    ['TQO', 'TQO'],
    ['LDH', 'LDH'],
    ['EDDF', 'FRA'],
    ['eddf', 'FRA'],
    ['SEGS', 'GPS'],
  ])('answers the code %s with %s', async (query, iataCode) => {
    const [airport] = await service.searchPlaces({ query, near });

    expect(airport.id).toBe(`airport:${iataCode}`);
  });

  it.each([
    ['XWA', 'America/Chicago'],
    ['URC', 'Asia/Shanghai'],
    ['OOL', 'Australia/Brisbane'],
    ['PSC', 'America/Los_Angeles'],
    ['BSZ', 'Asia/Bishkek'],
    ['PHH', 'Asia/Kathmandu'],
  ])('gives %s the zone of its timetable', async (iataCode, timezone) => {
    expect(await service.findAirport(iataCode)).toMatchObject({ timezone });
  });
});
