import { buildCreateOp, listSavedPlaces, MAX_FILE_BYTES } from '@daybyday/core';
import { HttpError } from '@daybyday/core/test/in-memory-server';
import { CASTLE, MADRID_HOTEL, TOWER } from '@daybyday/core/test/places';
import { act, screen } from '@testing-library/react-native';
import { renderWithGazetteer } from '../../../test/event/render-event';
import { fillField, pressControl } from '../../../test/render-actions';

const LISBON = { name: 'Lisbon', lat: 38.717, lng: -9.133, timezone: 'Europe/Lisbon' };
const RESPONSE = {
  places: [MADRID_HOTEL, CASTLE, TOWER],
  unresolvedNames: [{ name: 'Tile', address: '', note: 'Go early', mapUrl: null, town: LISBON }],
  notices: [],
};

async function renderSavedPlaces(getResponse: () => object = () => RESPONSE) {
  const app = await renderWithGazetteer('SavedPlaces');
  const { backend, platform, tripId } = app;
  platform.files.respondToUpload = async ({ fields: { id } }) => {
    backend.commitOps(tripId, (state) => [buildCreateOp(state, 'attachment', id, {})]);
    return { status: 200, body: id };
  };
  backend.addRoute('POST /trips/:id/place-imports', getResponse);
  return { ...app, listSaved: () => listSavedPlaces(app.getTrip().state) };
}

async function pasteList(getResponse?: () => object) {
  const app = await renderSavedPlaces(getResponse);
  await pressControl('Import');
  await fillField('Or paste a list', 'Castle');
  await pressControl('Find these places');
  return app;
}

it('saves the places near the trip by default', async () => {
  const { listSaved } = await pasteList();

  await pressControl('Save 2 places');

  expect(listSaved()).toMatchObject([{ name: 'Castle' }, { name: 'Tower' }]);
});

it('saves what the user ticks', async () => {
  const { listSaved } = await pasteList();

  await pressControl('Select none: Near this trip');
  await pressControl(/^Madrid hotel/, 'checkbox');
  await pressControl('Save 1 place');

  expect(listSaved()).toMatchObject([{ name: 'Madrid hotel' }]);
});

it('gives the note of an unresolved name to the place that the user finds', async () => {
  const { listSaved } = await pasteList();

  await pressControl('Search for Tile');
  await pressControl(/^Tile Museum/);
  await pressControl('Save 3 places');

  expect(listSaved().at(-1)).toMatchObject({ name: 'Tile Museum', note: 'Go early' });
});

it('deletes the upload once it has been read', async () => {
  const { getTrip } = await pasteList();

  await screen.findByText('Near this trip');

  expect([...getTrip().state.attachment.values()]).toMatchObject([{ isDeleted: true }]);
});

it('says why a list was refused, and keeps its text', async () => {
  await pasteList(() => {
    const problem = { code: 'over_limit', limit: 5_000, unit: 'places' };
    throw Object.assign(new HttpError(413, 'too_large'), { problem });
  });

  expect(await screen.findByText('It has more than 5,000 places.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Or paste a list')).toHaveDisplayValue('Castle');
});

it('says what a list without places held', async () => {
  await pasteList(() => ({
    places: [],
    unresolvedNames: [],
    notices: [{ code: 'skipped_shapes', count: 2 }],
  }));

  expect(await screen.findByText('2 tracks, lines or areas were left out.')).toBeOnTheScreen();
});

it('refuses a file over 10 MB without uploading it', async () => {
  const { platform } = await renderSavedPlaces();
  const file = platform.files.createTemporaryFile('takeout.zip', 'application/zip');
  platform.pickers.nextFiles.push({ ...file, sizeBytes: MAX_FILE_BYTES + 1 });

  await pressControl('Import');
  await pressControl(/^Choose a file/);

  expect(await screen.findByText(/“takeout.zip” is too large/)).toBeOnTheScreen();
  expect(platform.files.uploads).toEqual([]);
});

it('reviews a map that another app shares', async () => {
  const { platform } = await renderSavedPlaces();
  const file = platform.files.createTemporaryFile('Walk.GPX', 'application/octet-stream');

  act(() => platform.shares.receiveShare({ kind: 'file', file }));
  await pressControl(/^Lisbon/);

  expect(await screen.findByText('Near this trip')).toBeOnTheScreen();
});
