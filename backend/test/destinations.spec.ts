import { afterAll, describe, expect, it } from 'vitest';
import { migrateDatabase } from '../src/database/migrate-database.ts';
import { createCatalogueSource } from '../src/destinations/loading/catalogue-source.ts';
import { loadBundledSources } from '../src/places/bundled/load-bundled-sources.ts';
import { runWithCatalogue } from './support/test-catalogue.ts';
import { createTestDatabase } from './support/test-database.ts';
import { insertTestPlaces } from './support/test-places.ts';
import { startTestServer } from './support/test-server.ts';

const CITY = { category: 'city', countryCode: 'PT', lng: -8, popularity: 50 } as const;
const STORED_PLACES = [
  { ...CITY, id: 'city:1', name: 'Alba', alternateNames: ['Albapolis'], lat: 40.05 },
  { ...CITY, id: 'city:2', name: 'Brava', lat: 37 },
  { ...CITY, id: 'city:3', name: 'Port Corvo', lat: 35 },
  { ...CITY, id: 'country:PT', name: 'Portugal', lat: 38 },
  { ...CITY, id: 'country:ES', name: 'Spain', countryCode: 'ES', lat: 39 },
  { ...CITY, id: 'airport:ALB', name: 'Alba Airport', category: 'airport', lat: 40.1 },
  { ...CITY, id: 'airport:CVO', name: 'Corvo Airport', category: 'airport', lat: 35.1 },
  { ...CITY, id: 'osm:1', name: 'Village Bakery', category: 'cafe', lat: 39.51 },
];
const CATALOGUE = {
  destinations: [
    { airports: 'ALB', day_trips: 'brava' },
    { slug: 'brava', name: 'Brava', lat: 40.5 },
    { slug: 'corvo', name: 'Corvo', alternate_names: 'Port Corvo', kind: 'island', lat: 35 },
  ],
  places: {
    alba: [
      { name: 'Upper Gate', group: 'castle', tags: 'outdoor|book_ahead', price_level: 2 },
      { name: 'Alba Station', category: 'station' },
      { name: 'Keep', group: 'castle', popularity: 90 },
      { name: 'Wax Museum', opening_hours: 'off' },
    ],
    brava: [{ name: 'Brava Station', category: 'station', lat: 40.5 }],
  },
  routes: [
    'Portugal,PT,Classic,transit,alba:3:1|brava:1:2|corvo:2:1',
    'Portugal,PT,Islands first,transit,corvo:4:1|alba:2:1',
    'Borderlands,PT|ES,Road trip,car,brava:2:1|alba:2:1',
  ],
  connections: [
    'brava,alba,train,40,Brava Station,Alba Station',
    'alba,brava,car,50,,',
    'alba,corvo,flight,90,ALB,CVO',
  ],
};

const database = await createTestDatabase();
await migrateDatabase(database.url);
await insertTestPlaces(STORED_PLACES, 'cities', database.url);
await runWithCatalogue(CATALOGUE, (directory) =>
  loadBundledSources(database.url, [createCatalogueSource(directory)]),
);
const server = await startTestServer({ environment: { DATABASE_URL: database.url } });
const user = await server.createUser();
afterAll(async () => {
  await server.stopServer();
  await database.dropDatabase();
});

async function getBody(path: string, parameters = {}) {
  return (await user.http.get(path).query(parameters).expect(200)).body;
}

function searchDestinations(q: string) {
  return getBody('/places', { q, category: 'city' });
}

describe('searching for a destination', () => {
  it.each(['Alba', 'Albapolis'])(
    'answers "%s" with one place, under the id of the city',
    async (q) => {
      expect(await searchDestinations(q)).toMatchObject([
        {
          id: 'city:1',
          destinationId: 'alba',
          lat: 40,
          description: 'A walled town above a river.',
        },
      ]);
    },
  );

  it('keeps a distant city of the same name apart', async () => {
    expect(await searchDestinations('Brava')).toMatchObject([
      { id: 'city:brava', destinationId: 'brava', currency: 'EUR', address: 'Portugal' },
      { id: 'city:2', destinationId: null },
    ]);
  });

  it('keeps an island apart from its main town', async () => {
    expect(await searchDestinations('Corvo')).toMatchObject([
      { id: 'region:corvo' },
      { id: 'city:3' },
    ]);
  });

  it('locates a country at the first stop of its default route', async () => {
    expect(await searchDestinations('Portugal')).toMatchObject([{ id: 'country:PT', lat: 40 }]);
  });

  it('finds a region that only a route names', async () => {
    expect(await searchDestinations('Borderlands')).toMatchObject([
      { id: 'region:borderlands', lat: 40.5, address: 'Portugal, Spain' },
    ]);
  });
});

describe('GET /destinations', () => {
  it('lists the destinations within 200 km, the nearest first', async () => {
    expect(await getBody('/destinations', { lat: 40.4, lng: -8 })).toMatchObject([
      { id: 'brava' },
      { id: 'alba', place: { id: 'city:1' } },
    ]);
  });

  it('refuses a missing coordinate', async () => {
    expect((await user.http.get('/destinations?lat=40')).status).toBe(400);
  });
});

describe('GET /destinations/:id', () => {
  it("returns the destination's fields, airports and day trips", async () => {
    expect(await getBody('/destinations/alba')).toMatchObject({
      kind: 'city',
      landscape: 'city',
      minNightCount: 1,
      typicalNightCount: 3,
      isCarUsual: false,
      lunchTime: '13:00',
      dinnerTime: '20:00',
      airports: [{ id: 'airport:ALB' }],
      dayTrips: [{ id: 'brava' }],
    });
  });

  it('returns each connection as leaving the destination, with its terminals', async () => {
    const { connections } = await getBody('/destinations/alba');

    expect(connections).toMatchObject([
      {
        mode: 'train',
        fromTerminal: { name: 'Alba Station' },
        toTerminal: { name: 'Brava Station' },
      },
      { mode: 'car', toDestinationId: 'brava', minutes: 50, fromTerminal: null },
      { mode: 'flight', toTerminal: { id: 'airport:CVO' } },
    ]);
  });

  it('returns the places in row order, with their details', async () => {
    const { places } = await getBody('/destinations/alba');

    expect(places).toMatchObject([
      {
        placeGroupId: 'alba:castle',
        placeGroupIndex: 0,
        tags: ['outdoor', 'book_ahead'],
        priceLevel: 2,
      },
      { id: 'place:alba:alba-station', destinationId: 'alba', district: 'Old Town' },
      { placeGroupId: 'alba:castle', placeGroupIndex: 1, isSuggestible: true },
      { name: 'Wax Museum', isSuggestible: false },
    ]);
  });

  it.each([
    ['atlantis', 404],
    ['%00', 400],
  ])('answers the id %s with %i', async (id, expected) => {
    expect((await user.http.get(`/destinations/${id}`)).status).toBe(expected);
  });
});

describe('GET /routes', () => {
  it.each([
    ['a country', 'country:PT', ['portugal:classic', 'portugal:islands-first']],
    ['a region', 'region:borderlands', ['borderlands:road-trip']],
    ['a country that only a region crosses', 'country:ES', ['borderlands:road-trip']],
    ['a destination', 'city:brava', ['portugal:classic', 'borderlands:road-trip']],
    ['a city that is no destination', 'city:2', []],
    ['an unknown place', 'city:0', []],
  ])('lists the routes of %s', async (_kind, placeId, expected) => {
    const routes = await getBody('/routes', { placeId });

    expect(routes.map((route) => route.id)).toEqual(expected);
  });

  it('returns the stops as places, and the connections between them', async () => {
    const [, route] = await getBody('/routes', { placeId: 'country:PT' });

    expect(route).toMatchObject({
      stops: [
        { destination: { place: { id: 'region:corvo' } }, nightCount: 4, priority: 1 },
        { destination: { place: { id: 'city:1' } }, nightCount: 2, priority: 1 },
      ],
      connections: [
        { fromDestinationId: 'alba', fromTerminal: { id: 'airport:ALB' } },
        { fromDestinationId: 'corvo', fromTerminal: { id: 'airport:CVO' } },
      ],
    });
  });
});

describe('GET /explore', () => {
  it("returns a destination's most popular place first", async () => {
    const { places } = await getBody('/explore', { lat: 40.01, lng: -8 });

    expect(places[0].name).toBe('Keep');
  });

  it("returns the places of a destination's day trips", async () => {
    const { dayTrips } = await getBody('/explore', { lat: 40.01, lng: -8 });

    expect(dayTrips).toMatchObject([{ name: 'Brava', places: [{ name: 'Brava Station' }] }]);
  });

  it('gives a town outside the catalogue the places and the destinations near it', async () => {
    expect(await getBody('/explore', { lat: 39.5, lng: -8 })).toMatchObject({
      places: [{ name: 'Village Bakery' }],
      dayTrips: [{ name: 'Alba' }],
    });
  });
});
