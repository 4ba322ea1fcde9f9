import { afterAll, describe, expect, it } from 'vitest';
import { PlacesService } from '../src/places/places.service.ts';
import { insertTestPlaces, loadTestGazetteer } from './support/test-places.ts';
import { startTestServer } from './support/test-server.ts';

/** In the Pacific, where no other test has places. */
const near = { lat: -30, lng: -120 };

const server = await startTestServer();
const user = await server.createUser();
const service = server.application.get(PlacesService);
afterAll(() => server.stopServer());

await loadTestGazetteer();
const [castleId] = await insertTestPlaces([
  {
    ...near,
    name: 'Quélmar Castle',
    alternateNames: ['Fortaleza Quelmar'],
    address: '1 Hill Road',
    popularity: 60,
    openingHours: 'Apr-Sep 09:00-21:00; Oct-Mar 09:00-18:00',
  },
  { ...near, lat: -30.001, name: 'Quelmar Grill', category: 'restaurant', popularity: 10 },
  { ...near, lat: -30.01, name: 'Quelmar Gardens', category: 'park', popularity: 50 },
  { ...near, lat: -30.2, name: 'Quelmar Bay', category: 'station' },
  { ...near, lat: -45, name: 'Quelmar Grill', category: 'restaurant', popularity: 20 },
  { lat: -55, lng: -120, name: 'Zorvania', category: 'city', popularity: 90 },
  { lat: -56, lng: -120, name: 'Ulm Creek', category: 'city', alternateNames: ['Zorvenia'] },
  { lat: -50, lng: -179.999, name: 'Date Line Rock' },
]);

async function getPlaces(parameters: object | string) {
  return (await user.http.get('/places').query(parameters).expect(200)).body;
}

function listNames(places: { name: string }[]) {
  return places.map((place) => place.name);
}

describe('GET /places', () => {
  it('requires a signed-in user', async () => {
    expect((await server.http.get('/places?q=quelmar')).status).toBe(401);
  });

  it('returns whole records', async () => {
    expect(await getPlaces({ q: 'quelmar cas' })).toEqual([
      {
        ...near,
        hoursRules: expect.arrayContaining([
          expect.objectContaining({ dateRanges: [['10-01', '03-31']] }),
        ]),
        hasExactHours: false,
        id: castleId,
        name: 'Quélmar Castle',
        address: '1 Hill Road',
        openingHours: expect.any(Object),
        category: 'sight',
        timezone: 'Pacific/Pitcairn',
        currency: null,
        interests: ['history'],
        visitMinutes: 45,
        popularity: 60,
        description: null,
        descriptionCredit: null,
        tags: [],
        priceLevel: null,
        placeGroupId: null,
        placeGroupIndex: null,
        district: null,
        destinationId: null,
        isSuggestible: true,
      },
    ]);
  });

  it.each([
    ['2027-06-07', '09:00-21:00'],
    ['2027-12-06', '09:00-18:00'],
  ])('evaluates hours for the week from %s', async (date, expected) => {
    const [place] = await getPlaces({ q: 'quelmar castle', date });

    expect(place.openingHours.mon).toBe(expected);
  });

  it('ranks the more popular of two equal names first', async () => {
    expect(await getPlaces({ q: 'quelmar grill' })).toMatchObject([{ lat: -45 }, { lat: -30.001 }]);
  });

  it('ranks the nearer of two equal names first, given a point', async () => {
    expect(await getPlaces({ q: 'quelmar grill', ...near })).toMatchObject([
      { lat: -30.001 },
      { lat: -45 },
    ]);
  });

  it('finds an obscure nearby place from one letter', async () => {
    expect(listNames(await getPlaces({ q: 'g', ...near }))).toContain('Quelmar Grill');
  });

  it.each([
    ['quelmargardens', 'Quelmar Gardens'],
    ['dateline rock', 'Date Line Rock'],
    ['quel mar gardens', 'Quelmar Gardens'],
  ])('tolerates the missing or extra space in "%s"', async (q, name) => {
    expect(listNames(await getPlaces({ q }))).toEqual([name]);
  });

  it("corrects a typo that is also a small town's alternate name", async () => {
    expect(listNames(await getPlaces({ q: 'zorvenia' }))).toEqual(['Zorvania', 'Ulm Creek']);
  });

  it.each(['uqelmar gardens', 'quelmr gardens', 'quelmar gardems', 'quelmar garxdens'])(
    'tolerates the typo in "%s"',
    async (q) => {
      expect(listNames(await getPlaces({ q }))).toEqual(['Quelmar Gardens']);
    },
  );

  it('filters by a list of categories', async () => {
    const places = await getPlaces({ q: 'quelmar', category: 'Park, station' });

    expect(listNames(places)).toEqual(['Quelmar Gardens', 'Quelmar Bay']);
  });

  it('lists places by distance when there is no query', async () => {
    expect(listNames(await getPlaces(near))).toEqual([
      'Quélmar Castle',
      'Quelmar Grill',
      'Quelmar Gardens',
      'Quelmar Bay',
    ]);
  });

  it('lists a nearby place across the antimeridian', async () => {
    expect(listNames(await getPlaces({ lat: -50, lng: 179.999 }))).toEqual(['Date Line Rock']);
  });

  it('lists nothing at the pole', async () => {
    expect(await getPlaces({ lat: 90, lng: 0 })).toEqual([]);
  });

  it('treats empty parameters as absent', async () => {
    expect(await getPlaces('q=&lat=&lng=&category=&date=')).toEqual([]);
  });

  it.each(['%', '___', `'"`, '\\', ':* | !', '\0', '🏰'])('matches nothing for %j', async (q) => {
    expect(await getPlaces({ q })).toEqual([]);
  });

  it.each([
    ['word', 'qx'.repeat(2_000)],
    ['sentence', 'qxz zxqj '.repeat(500)],
  ])('matches nothing for a very long %s', async (_kind, q) => {
    expect(await getPlaces({ q })).toEqual([]);
  });

  it.each(['lat=91&lng=0', 'lat=north&lng=0', 'lat=1', 'category=zoo', 'date=2027-02-30'])(
    'refuses %s',
    async (parameters) => {
      expect((await user.http.get(`/places?q=quelmar&${parameters}`)).status).toBe(400);
    },
  );
});

describe('PlacesService', () => {
  it('ranks drafting candidates by popularity, without stations', async () => {
    const places = await service.findTopPlaces({ near, radiusM: 50_000 });

    expect(listNames(places)).toEqual(['Quélmar Castle', 'Quelmar Gardens', 'Quelmar Grill']);
  });

  it('favours a drafting candidate that shares an interest', async () => {
    const places = await service.findTopPlaces({
      near,
      radiusM: 50_000,
      interests: ['nature'],
      limit: 1,
    });

    expect(listNames(places)).toEqual(['Quelmar Gardens']);
  });

  it('leaves unknown ids out', async () => {
    const places = await service.findPlacesByIds([castleId, 'invented', '\0']);

    expect([...places.keys()]).toEqual([castleId]);
  });

  it('finds an airport by its code in any case', async () => {
    expect(await service.findAirport('jfk')).toMatchObject({
      id: 'airport:JFK',
      timezone: 'America/New_York',
    });
  });

  it.each([
    ['QUELMAR CASTLE', 'Quélmar Castle'],
    ['The Castle of Quelmar', 'Quélmar Castle'],
    ['Castelo de Quelmar', 'Quélmar Castle'],
    ['Fortaleza Quelmar', 'Quélmar Castle'],
    ['Quelmar Bay railway station', 'Quelmar Bay'],
    ['Restaurant Quelmar Grill', 'Quelmar Grill'],
  ])('resolves "%s"', async (name, expected) => {
    expect(await service.resolvePlace({ name, near })).toMatchObject({ name: expected });
  });

  it.each([
    'Quelmar',
    'Quelmar Gril',
    'Quelmar Sea Grill',
    'Quelmar Castle Restaurant',
    'Hotel Quelmar Bay',
    '',
  ])('does not resolve "%s" to a similar place', async (name) => {
    expect(await service.resolvePlace({ name, near })).toBeNull();
  });

  it('resolves a bare name to an airport only if an airport is asked for', async () => {
    expect(await service.resolvePlace({ name: 'Heathrow' })).toBeNull();
    expect(await service.resolvePlace({ name: 'Heathrow', categories: ['airport'] })).toMatchObject(
      { id: 'airport:LHR' },
    );
  });

  it('does not resolve a name outside the radius', async () => {
    expect(await service.resolvePlace({ name: 'Quelmar Bay', near, radiusM: 10_000 })).toBeNull();
  });
});
