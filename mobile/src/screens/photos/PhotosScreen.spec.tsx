import { buildUpdateOps, MAX_FILE_BYTES } from '@daybyday/core';
import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../test/media/fake-media-server';
import { renderMediaScreen } from '../../../test/media/render-media';
import { pressControl } from '../../../test/render-actions';

async function renderFailedUpload(response) {
  const app = await renderMediaScreen('Photos');
  jest.spyOn(app.platform.files, 'respondToUpload').mockResolvedValueOnce(response);
  app.queuePickedFile({});
  await pressControl('Add photos');
  await app.syncTrips();
  return app;
}

it('adds several photos from the library while offline', async () => {
  const { queuePickedFile, setOnline } = await renderMediaScreen('Photos');
  await setOnline(false);
  queuePickedFile({});
  queuePickedFile({});

  await pressControl('Add photos');

  expect(await screen.findAllByRole('button', { name: /^Photo \d, Waiting$/ })).toHaveLength(2);
});

it('uploads a photo from the camera', async () => {
  const { mediaServer, queuePickedFile, syncTrips } = await renderMediaScreen('Photos');
  queuePickedFile({ content: 'sunset' });

  await pressControl('Camera');
  await syncTrips();

  expect([...mediaServer.contentsById.values()]).toEqual(['sunset']);
  expect(screen.getByRole('button', { name: 'Photo 1' })).toBeVisible();
});

it('offers the settings when the permission is denied', async () => {
  const { platform } = await renderMediaScreen('Photos');
  platform.pickers.isPermissionDenied = true;
  platform.dialogs.pressButton('Open Settings');

  await pressControl('Camera');

  expect(platform.device.appSettingsOpenCount).toBe(1);
});

it('says why a photo that is only in iCloud was skipped', async () => {
  const { platform } = await renderMediaScreen('Photos');
  platform.pickers.unavailableCount = 1;

  await pressControl('Add photos');

  expect(platform.dialogs.requests).toMatchObject([
    { title: '1 photo was skipped', message: expect.stringContaining('download it from iCloud') },
  ]);
});

it('adds the rest of a selection when a photo is skipped', async () => {
  const { platform, queuePickedFile } = await renderMediaScreen('Photos');
  platform.pickers.unavailableCount = 1;
  platform.dialogs.pressButton('OK');
  queuePickedFile({});

  await pressControl('Add photos');

  expect(await screen.findByRole('button', { name: /^Photo 1/ })).toBeVisible();
});

it('says at once that a photo is too large', async () => {
  const { platform, queuePickedFile } = await renderMediaScreen('Photos');
  queuePickedFile({ sizeBytes: MAX_FILE_BYTES + 1 });

  await pressControl('Add photos');

  expect(platform.dialogs.requests).toMatchObject([
    { title: "Couldn't add 1 photo", message: expect.stringContaining('10 MB') },
  ]);
});

it('retries a failed upload from its tile', async () => {
  const { mediaServer } = await renderFailedUpload(createErrorResponse(503));

  await pressControl('Retry upload of Photo 1');

  expect(mediaServer.contentsById.size).toBe(1);
});

it('shows the trip as synced only once its uploads are done', async () => {
  const { setOnline } = await renderFailedUpload(createErrorResponse(503));
  await pressControl('Back');
  expect(await screen.findByText('1 to sync')).toBeVisible();

  await setOnline(false);
  await setOnline(true);

  expect(await screen.findByText('Synced')).toBeVisible();
});

it('says why the server refused a photo', async () => {
  await renderFailedUpload(createErrorResponse(415, 'unsupported_file'));

  expect(screen.getByText("The file is damaged or isn't a picture.")).toBeVisible();
});

it('gives a viewer no way to add photos', async () => {
  await renderMediaScreen('Photos', { role: 'viewer' });

  expect(await screen.findByText('No photos yet')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Add photos|Camera/ })).toBeNull();
});

it("shows the cover photo on the trip's card", async () => {
  const { backend, platform, tripId, receiveMedia, syncTrips } = await renderMediaScreen('Trips');
  const coverPhotoId = await receiveMedia('photo', 'cover');

  backend.commitOps(tripId, (state) => buildUpdateOps(state, 'trip', tripId, { coverPhotoId }));
  await syncTrips();

  expect(platform.files.readFile(screen.getByTestId('photo-image').props.source.uri)).toBe('cover');
});
