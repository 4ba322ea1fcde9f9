import { buildImportPlacesOps, listSavedPlaces, type PlaceImportResponse } from '@daybyday/core';
import type { TripInput } from '@daybyday/core/test/build-trip';
import { afterAll, describe, expect, it } from 'vitest';
import { buildKml, buildPlacemark, MAP_URL } from './support/place-files.ts';
import { createAttachment, uploadFile } from './support/test-media.ts';
import { loadTestGazetteer } from './support/test-places.ts';
import { startTestServer } from './support/test-server.ts';
import { createMember, createTrip, pullState, pushOps } from './support/test-trips.ts';

const server = await startTestServer();
const owner = await server.createUser();
await loadTestGazetteer();
afterAll(() => server.stopServer());

const TOWER = { name: 'Torre de Belém', lat: 38.69158, lng: -9.21598 };
const IN_PORTO = { lat: expect.closeTo(41.15, 1) };
/** The catalogue has a Manteigaria in each city. */
const LISBON_AND_PORTO: TripInput = {
  events: [{ dayIndex: 2, place: { lat: 41.15, lng: -8.61 } }],
};

function requestImport(tripId: string, attachmentId: string, user = owner) {
  return user.http.post(`/trips/${tripId}/place-imports`).send({ attachmentId });
}

/** Imports `content` into a new trip, by default to Lisbon. */
async function importList(
  content: string,
  { trip = {}, fileName = 'list.txt' } = {},
): Promise<PlaceImportResponse> {
  const { tripId } = await createTrip(owner, trip);
  const upload = await uploadFile(owner, `/trips/${tripId}/attachments`, content, { fileName });
  return (await requestImport(tripId, upload.body.id).expect(200)).body;
}

describe('the route', () => {
  it('changes nothing', async () => {
    const { tripId } = await createTrip(owner);
    const attachmentId = await createAttachment(owner, tripId, 'Belém Tower');
    const state = await pullState(owner, tripId);

    await requestImport(tripId, attachmentId).expect(200);

    expect(await pullState(owner, tripId)).toEqual(state);
  });

  it('returns places that a change set can save', async () => {
    const { places } = await importList(buildKml(buildPlacemark(TOWER), buildPlacemark()));
    const { tripId, state } = await createTrip(owner);

    await pushOps(owner, tripId, buildImportPlacesOps(state, places));

    expect(listSavedPlaces(await pullState(owner, tripId))).toHaveLength(2);
  });

  it("does not read a companion's upload", async () => {
    const { tripId } = await createTrip(owner);
    const attachmentId = await createAttachment(owner, tripId, 'Belém Tower');

    const response = await requestImport(
      tripId,
      attachmentId,
      await createMember(server, tripId, 'editor'),
    );

    expect(response.status).toBe(404);
  });

  it.each([
    [415, { code: 'damaged_file' }, '<kml><Placemark>'],
    [413, { code: 'over_limit', limit: 5_000, unit: 'places' }, 'Tasca\n'.repeat(5_001)],
  ])('answers %i with the problem %j', async (statusCode, problem, content) => {
    const { tripId } = await createTrip(owner);

    const response = await requestImport(tripId, await createAttachment(owner, tripId, content));

    expect(response.body).toMatchObject({ statusCode, problem });
  });
});

describe('a point', () => {
  it('keeps its name and position, and gains the hours of the same gazetteer place', async () => {
    const { places } = await importList(buildKml(buildPlacemark(TOWER)));

    expect(places).toMatchObject([{ ...TOWER, openingHours: { mon: 'closed' } }]);
  });

  it.each([
    ['a namesake 2 km away', { ...TOWER, lat: 38.71 }],
    ['another place at its position', { ...TOWER, name: 'Torre de Belém Café' }],
  ])('takes nothing from %s', async (_, point) => {
    const { places } = await importList(buildKml(buildPlacemark(point)));

    expect(places).toEqual([
      {
        ...point,
        providerPlaceId: null,
        address: '',
        note: '',
        mapUrl: null,
        timezone: 'Europe/Lisbon',
      },
    ]);
  });
});

describe('a name', () => {
  it('resolves once, with the notes of each of its spellings', async () => {
    const { places } = await importList('belem tower - queue\nTorre de Belém - sunset');

    expect(places).toMatchObject([{ name: 'Belém Tower', note: 'queue\n\nsunset' }]);
  });

  it('resolves to a landmark a day trip away', async () => {
    expect((await importList('Pena Palace')).places).toHaveLength(1);
  });

  it('keeps its note and link if it is unresolved', async () => {
    const { unresolvedNames } = await importList(`Title,Note,URL\nTasca Azul,Cash only,${MAP_URL}`);

    expect(unresolvedNames).toMatchObject([
      { name: 'Tasca Azul', note: 'Cash only', mapUrl: MAP_URL, town: { name: 'Lisbon' } },
    ]);
  });

  it.each([
    ['a place far from the trip', 'Livraria Lello'],
    ['a similar name', 'Belém Tower Gift Shop'],
    ['a branch in another street', 'Manteigaria, Rua Augusta 195, Lisboa'],
    ['a namesake of a place in an unknown town', 'Time Out Market, Hauptweg 1, Kleindorf'],
    ['a namesake of a place under the heading of another town', 'Madrid:\n- Manteigaria'],
  ])('does not resolve to %s', async (_, text) => {
    expect(await importList(text)).toMatchObject({ places: [], unresolvedNames: [{}] });
  });

  it('stays unresolved if two parts of the trip have such a place', async () => {
    const response = await importList('Manteigaria', { trip: LISBON_AND_PORTO });

    expect(response).toMatchObject({ places: [], unresolvedNames: [{ name: 'Manteigaria' }] });
  });

  it.each([
    'Porto:\nManteigaria',
    'Day 3 – Porto\n- Manteigaria',
    '# Things to do in Porto\n## Food\n- Manteigaria',
    'Manteigaria, Porto',
    'Manteigaria (Porto)',
    'Name,City\nManteigaria,Porto',
  ])('resolves in the town of %j', async (text) => {
    expect(await importList(text)).toMatchObject({ places: [IN_PORTO], unresolvedNames: [] });
  });

  it("resolves in the town of its file's name", async () => {
    const { places } = await importList('Title,Note\nManteigaria,', { fileName: 'Porto food.csv' });

    expect(places).toMatchObject([IN_PORTO]);
  });

  it("is a heading if it is the trip's town", async () => {
    expect((await importList('Lisbon\nBelém Tower')).places).toMatchObject([
      { name: 'Belém Tower' },
    ]);
  });

  it("resolves under the heading of one of the town's neighbourhoods", async () => {
    expect((await importList('Porto:\nBelém:\n- Belém Tower')).places).toHaveLength(1);
  });

  it('stays a place above bullets', async () => {
    expect((await importList('Belém Tower\n- Time Out Market')).places).toHaveLength(2);
  });
});
