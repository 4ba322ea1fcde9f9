import { expect, it } from 'vitest';
import { buildTripState, commitOps } from '../../test/build-trip.ts';
import { CASTLE, MADRID_HOTEL } from '../../test/places.ts';
import { buildRouteState, CITIES } from '../../test/routes.ts';
import { buildImportPlacesOps } from './place-import-ops.ts';
import { listReviewItems, resolveReviewItem } from './place-import-review.ts';
import type { PlaceImportResponse } from './place-import.ts';
import type { PlaceInput } from './place-input.ts';

const LISBON = { name: 'Lisbon', lat: 38.717, lng: -9.133, timezone: 'Europe/Lisbon' };
const TASCA = { name: 'Tasca', address: '', note: 'Cash only', mapUrl: null, town: LISBON };

function listItems(response: Partial<PlaceImportResponse>, state = buildTripState()) {
  return listReviewItems(state, { places: [], unresolvedNames: [], notices: [], ...response });
}

function buildStateWithSavedPlace(place: PlaceInput) {
  const state = buildTripState();
  return commitOps(state, buildImportPlacesOps(state, [place])).state;
}

it('tells places near any stop of the route from far ones', () => {
  const items = listItems(
    { places: [CITIES.Kyoto, CITIES.Hiroshima] },
    buildRouteState('Tokyo 2, Kyoto 2'),
  );

  expect(items).toMatchObject([{ group: 'near' }, { group: 'far' }]);
});

it('counts every place as near in a trip without a location', () => {
  const state = buildTripState({ destinationLat: null, destinationLng: null });

  expect(listItems({ places: [MADRID_HOTEL] }, state)).toMatchObject([{ group: 'near' }]);
});

it('offers nothing to save for a saved place', () => {
  expect(listItems({ places: [CASTLE] }, buildStateWithSavedPlace(CASTLE))).toMatchObject([
    { group: 'saved', place: null },
  ]);
});

it('offers a note that a saved place lacks', () => {
  const items = listItems(
    { places: [{ ...CASTLE, note: 'Go early' }] },
    buildStateWithSavedPlace(CASTLE),
  );

  expect(items).toMatchObject([{ group: 'saved', place: { note: 'Go early' } }]);
});

it('offers an unresolved name as an approximate place in its town', () => {
  expect(listItems({ unresolvedNames: [TASCA] })).toMatchObject([
    { group: 'unresolved', place: { address: 'Lisbon', note: 'Cash only', isApproximate: true } },
  ]);
});

it('recognises an approximate place that was pinned after it was saved', () => {
  const state = buildStateWithSavedPlace({ ...TASCA, providerPlaceId: null, lat: 38.7, lng: -9.2 });

  expect(listItems({ unresolvedNames: [TASCA] }, state)).toMatchObject([{ group: 'saved' }]);
});

it('recognises by its link a name that the user resolved in an earlier import', () => {
  const response = { unresolvedNames: [{ ...TASCA, mapUrl: 'https://maps.app.goo.gl/a' }] };
  const { place } = resolveReviewItem(listItems(response)[0], CASTLE);

  expect(listItems(response, buildStateWithSavedPlace(place!))).toMatchObject([
    { group: 'saved', place: null },
  ]);
});
