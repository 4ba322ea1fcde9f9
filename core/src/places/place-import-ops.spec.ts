import { expect, it } from 'vitest';
import { buildTripState, commitOps, tryUndo } from '../../test/build-trip.ts';
import { CASTLE, TOWER } from '../../test/places.ts';
import { getByteLength } from '../get-byte-length.ts';
import { MAX_CHANGE_SET_BYTES, MAX_NOTE_LENGTH } from '../limits.ts';
import { changeSetSchema } from '../schemas/index.ts';
import { buildImportPlacesOps, joinNotes } from './place-import-ops.ts';
import type { PlaceInput } from './place-input.ts';
import { listSavedPlaces } from './place-ops.ts';

const KIOSK = { providerPlaceId: null, name: 'Kiosk', lat: 38.71, lng: -9.14, note: 'Lemonade' };

function importPlaces(places: PlaceInput[], state = buildTripState()) {
  return commitOps(state, buildImportPlacesOps(state, places));
}

it('saves the places with their notes', () => {
  const { state } = importPlaces([KIOSK, TOWER]);

  expect(listSavedPlaces(state)).toMatchObject([KIOSK, { name: 'Tower' }]);
});

it('is reverted by one undo', () => {
  const commit = importPlaces([KIOSK, TOWER]);

  expect(listSavedPlaces(tryUndo(commit.state, commit).state)).toEqual([]);
});

it('changes nothing the second time', () => {
  const { state } = importPlaces([KIOSK, TOWER]);

  expect(buildImportPlacesOps(state, [KIOSK, TOWER])).toEqual([]);
});

it.each([
  [20, 1],
  [200, 2],
])('counts a namesake %i m from a saved place as %i in all', (distanceM, expectedCount) => {
  const namesake = { ...KIOSK, lat: KIOSK.lat + distanceM / 111_000 };

  const { state } = importPlaces([namesake], importPlaces([KIOSK]).state);

  expect(listSavedPlaces(state)).toHaveLength(expectedCount);
});

it("saves an event's place, and adds the note below its own", () => {
  const initialState = buildTripState({ events: [{ place: { ...CASTLE, note: 'Booked' } }] });

  const { state } = importPlaces([{ ...CASTLE, note: 'Go early' }], initialState);

  expect([...state.place.values()]).toMatchObject([
    { savedByUser: true, note: 'Booked\n\nGo early' },
  ]);
});

it('keeps the links of two approximate namesakes', () => {
  const [firstUrl, secondUrl] = ['https://maps.app.goo.gl/a', 'https://maps.app.goo.gl/b'];
  const places = [firstUrl, secondUrl].map((mapUrl) => ({ ...KIOSK, isApproximate: true, mapUrl }));

  expect(listSavedPlaces(importPlaces(places).state)).toMatchObject([
    { mapUrl: firstUrl, note: `Lemonade\n\n${secondUrl}` },
  ]);
});

it('fits 2,000 places with addresses and links into one change set', () => {
  const places = Array.from({ length: 2_000 }, (_, index) => ({
    ...KIOSK,
    name: `Quiosque do Largo ${index}`,
    address: 'Rua de São Pedro de Alcântara 81, 1250-238 Lisboa, Portugal',
    mapUrl: 'https://maps.google.com/?cid=12345678901234567890',
    timezone: 'Europe/Lisbon',
  }));

  const changeSet = changeSetSchema.parse(importPlaces(places).changeSet);

  expect(getByteLength(JSON.stringify(changeSet))).toBeLessThan(MAX_CHANGE_SET_BYTES);
});

it('cuts joined notes to the limit without splitting an emoji', () => {
  expect(joinNotes(['😀'.repeat(MAX_NOTE_LENGTH)])).toBe(
    `${'😀'.repeat(MAX_NOTE_LENGTH / 2 - 1)}…`,
  );
});
