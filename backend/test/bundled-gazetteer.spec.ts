import { readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { gunzipSync } from 'node:zlib';
import { afterAll, describe, expect, it } from 'vitest';
import { runWithClient } from '../src/database/run-with-client.ts';
import { readCatalogue } from '../src/places/catalogue/read-catalogue.ts';
import { startServerProcess } from './support/server-process.ts';
import { createTestDatabase } from './support/test-database.ts';
import { startTestServer } from './support/test-server.ts';

const LISBON = { lat: 38.7167, lng: -9.1333 };
const RELEASED_IDS_URL = new URL('fixtures/released-place-ids.txt.gz', import.meta.url);

const catalogue = await readCatalogue();
const database = await createTestDatabase();
// The load is slow, so this one also shows that two processes can start together on an empty database.
const environment = { DATABASE_URL: database.url, MEDIA_DIRECTORY: tmpdir() };
const startAndStopProcess = async () => (await startServerProcess(environment)).stopProcess();
const exitCodes = await Promise.all([startAndStopProcess(), startAndStopProcess()]);
const server = await startTestServer({ environment: { DATABASE_URL: database.url } });
const user = await server.createUser();
afterAll(async () => {
  await server.stopServer();
  await database.dropDatabase();
});

async function getPlaces(parameters: object) {
  return (await user.http.get('/places').query(parameters).expect(200)).body;
}

describe('the bundled gazetteer', () => {
  it('lets two processes start together on an empty database', () => {
    expect(exitCodes).toEqual([0, 0]);
  });

  it.each([
    ['Paris', 'Paris', 'France'],
    ['Paris Texas', 'Paris', 'Texas, United States'],
    ['Paris, TX', 'Paris', 'Texas, United States'],
    ['Lisboa', 'Lisbon', 'Portugal'],
    ['Lisbon, Portugal', 'Lisbon', 'Portugal'],
    ['lis', 'Lisbon', 'Portugal'],
    ['new york', 'New York', 'United States'],
    ['NYC', 'New York', 'United States'],
    ['St Petersburg', 'Saint Petersburg', 'Russia'],
    ['東京', 'Tokyo', 'Japan'],
    ['Москва', 'Moscow', 'Russia'],
    ['Мосвка', 'Moscow', 'Russia'],
    ['roem', 'Rome', 'Italy'],
    ['Bali', 'Bali', 'Indonesia'],
    ['Japan', 'Japan', ''],
  ])('answers "%s" with the destination %s, %s', async (q, name, address) => {
    const [place] = await getPlaces({ q });

    expect(place).toMatchObject({ name, address, category: 'city' });
  });

  it.each([
    ['jeronimos', 'Jerónimos Monastery'],
    ['jeronimso', 'Jerónimos Monastery'],
    ['jeron monast', 'Jerónimos Monastery'],
    ['sao jorge', 'São Jorge Castle'],
    ["St Peter's", "St Peter's Basilica"],
    ['saint peters basilica', "St Peter's Basilica"],
    ['colloseum', 'Colosseum'],
    ['the louvre', 'Louvre Museum'],
    ['Paris Louvre', 'Louvre Museum'],
    ['Torre de Belém, Lisboa', 'Belém Tower'],
    ['Time Out Market, Av. 24 de Julho', 'Time Out Market'],
  ])('answers "%s" with %s', async (q, name) => {
    const [place] = await getPlaces({ q });

    expect(place.name).toBe(name);
  });

  it.each([
    ['Hagia Sophia Grand Mosque', 'Istanbul', { name: 'Hagia Sophia' }],
    ['Lama Temple (Yonghegong)', 'Beijing', { name: 'Lama Temple' }],
    ['Osaka Castle', 'Tokyo', { name: 'Osaka Castle' }],
    ['Trevi Fountain', 'Rome', { name: 'Trevi Fountain' }],
    ['restaurants', 'Porto', { category: 'restaurant', destinationId: 'porto' }],
    ['hotel', 'Porto', { category: 'lodging', destinationId: 'porto' }],
    [
      'vegetarian',
      'Porto',
      { tags: expect.arrayContaining(['vegetarian']), destinationId: 'porto' },
    ],
    ['EDDF', 'Cairo', { id: 'airport:FRA' }],
  ])('answers "%s" in %s', async (q, cityName, expected) => {
    const [{ lat, lng }] = await getPlaces({ q: cityName });

    const [place] = await getPlaces({ q, lat, lng });

    expect(place).toMatchObject(expected);
  });

  it.each(['LIS', 'lisbon airport'])('answers "%s" with the airport', async (q) => {
    const [place] = await getPlaces({ q });

    expect(place).toMatchObject({ id: 'airport:LIS', timezone: 'Europe/Lisbon', currency: 'EUR' });
  });

  it.each([
    ['Kyoto', 'Asia/Tokyo', 'JPY'],
    ['Bali', 'Asia/Makassar', 'IDR'],
    ['Tenerife', 'Atlantic/Canary', 'EUR'],
  ])('gives %s its time zone and currency', async (q, timezone, currency) => {
    const [place] = await getPlaces({ q, category: 'city' });

    expect(place).toMatchObject({ name: q, timezone, currency });
  });

  it('still has every id that a release had', async () => {
    const releasedIds = gunzipSync(readFileSync(RELEASED_IDS_URL)).toString().trim().split('\n');

    const { rows } = await runWithClient(database.url, (client) =>
      client.query('SELECT unnest($1::text[]) AS id EXCEPT SELECT id FROM gazetteer_places', [
        releasedIds,
      ]),
    );

    expect(rows).toEqual([]);
  });

  it('answers the name of each destination with a destination of that name first', async () => {
    for (const { name, slug } of catalogue.destinations) {
      const places = await getPlaces({ q: name, category: 'city' });

      expect.soft(places[0], slug).toMatchObject({ name, destinationId: expect.any(String) });
      expect.soft(places.map((place) => place.destinationId)).toContain(slug);
    }
  });

  it('answers the name of each route area with a place that has its routes', async () => {
    for (const area of new Set(catalogue.routes.map((route) => route.area))) {
      const [place] = await getPlaces({ q: area, category: 'city' });

      const { body: routes } = await user.http.get('/routes').query({ placeId: place.id });

      expect.soft(routes[0]?.area, place.id).toBe(area);
    }
  });

  it.each([
    ['Yosemite', 'yosemite'],
    ['Skye', 'isle-of-skye'],
  ])('answers "%s" with the destination, not a town named after it', async (q, destinationId) => {
    const [place] = await getPlaces({ q, category: 'city' });

    expect(place).toMatchObject({ destinationId });
  });

  it('has the climate of Lisbon', async () => {
    const { body } = await user.http.get('/climate').query(LISBON).expect(200);

    expect(body.climate.name).toBe('Lisbon');
    expect(body.climate.months[7].highC).toBeGreaterThan(body.climate.months[0].highC);
  });
});
