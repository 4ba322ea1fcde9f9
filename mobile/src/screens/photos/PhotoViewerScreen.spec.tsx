import { buildDeleteOp } from '@daybyday/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createErrorResponse } from '../../../test/media/fake-media-server';
import { renderMediaScreen } from '../../../test/media/render-media';
import { fillField, pressControl } from '../../../test/render-actions';

/** Renders the grid with the thumbnail of one photo, captioned "Tram". */
async function renderGrid(options = {}) {
  const app = await renderMediaScreen('Photos', options);
  const photoId = await app.receiveMedia('photo', 'tram', { caption: 'Tram' });
  const readImage = () =>
    app.platform.files.readFile(screen.getByTestId('photo-image').props.source.uri);
  return { ...app, photoId, readImage };
}

async function renderViewer(options = {}) {
  const app = await renderGrid(options);
  await pressControl('Tram');
  await waitFor(() => expect(app.readImage()).toBe('tram'));
  return app;
}

/** Shows "Tram" as the second of two photos. */
async function renderViewerWithNewerPhoto() {
  const { receiveMedia } = await renderViewer();
  jest.advanceTimersByTime(1_000);
  await receiveMedia('photo', 'castle', { caption: 'Castle' });
}

it('shows the thumbnail offline and the full photo after reconnecting', async () => {
  const { readImage, setOnline } = await renderGrid();
  await setOnline(false);
  await pressControl('Tram');
  expect(readImage()).toBe('thumbnail of tram');

  await setOnline(true);

  await waitFor(() => expect(readImage()).toBe('tram'));
});

it('retries a failed download of the full photo', async () => {
  const { platform, readImage } = await renderGrid();
  jest.spyOn(platform.files, 'respondToDownload').mockResolvedValueOnce(createErrorResponse(503));
  await pressControl('Tram');

  await pressControl('Try again');

  await waitFor(() => expect(readImage()).toBe('tram'));
});

it('stays on its photo when a companion adds one', async () => {
  await renderViewerWithNewerPhoto();

  expect(screen.getByRole('heading', { name: '2 of 2' })).toBeVisible();
});

it('pages by swipe', async () => {
  await renderViewerWithNewerPhoto();
  const { width, height } = Dimensions.get('window');

  fireEvent.scroll(screen.getByTestId('photo-pager'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 0 },
      contentSize: { width: width * 2, height },
      layoutMeasurement: { width, height },
    },
  });

  expect(await screen.findByText('Castle')).toBeVisible();
});

it('pages by button', async () => {
  await renderViewerWithNewerPhoto();

  await pressControl('Previous photo');

  expect(await screen.findByText('Castle')).toBeVisible();
});

it('saves a caption', async () => {
  const { getTrip, photoId } = await renderViewer();

  await pressControl('Tram');
  await fillField('Caption', 'Tram 28 at dusk');
  await pressControl('Save');

  expect(getTrip().state.photo.get(photoId).caption).toBe('Tram 28 at dusk');
});

it('sets and removes the cover', async () => {
  const { getTrip, photoId } = await renderViewer();

  await pressControl('Set as cover');
  expect(getTrip().plan.coverPhotoId).toBe(photoId);

  await pressControl('Remove cover');
  expect(getTrip().plan.coverPhotoId).toBeNull();
});

it('shares the full photo', async () => {
  const { platform } = await renderViewer();

  await pressControl('Share');

  expect(platform.shares.sharedFiles).toMatchObject([
    { name: 'Photo.jpg', mime: 'image/jpeg', content: 'tram' },
  ]);
});

it('saves a copy of the full photo', async () => {
  const { platform } = await renderViewer();

  await pressControl('Save a copy');

  expect(platform.shares.savedFiles).toMatchObject([{ name: 'Photo.jpg', content: 'tram' }]);
});

it('asks before it deletes', async () => {
  const { getTrip, photoId, platform } = await renderViewer();

  await pressControl('Delete photo');

  expect(platform.dialogs.requests).toMatchObject([{ title: 'Delete this photo?' }]);
  expect(getTrip().state.photo.get(photoId).isDeleted).toBe(false);
});

it('returns to the grid after a delete, where Undo restores the photo', async () => {
  const { platform } = await renderViewer();
  platform.dialogs.pressButton('Delete');
  await pressControl('Delete photo');
  expect(await screen.findByText('No photos yet')).toBeVisible();

  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: 'Tram' })).toBeVisible();
});

it('says so when a companion deletes the open photo', async () => {
  const { backend, tripId, photoId, syncTrips } = await renderViewer();

  backend.commitOps(tripId, (state) => [buildDeleteOp(state, 'photo', photoId)]);
  await syncTrips();

  expect(screen.getByText('This photo was deleted')).toBeVisible();
});

it('gives a viewer no edit control', async () => {
  await renderViewer({ role: 'viewer' });

  expect(screen.getByText('Tram')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Tram|cover|Delete/ })).toBeNull();
});
