import { buildUpdateOps } from '@daybyday/core';
import { act, screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

async function startSlowDownload() {
  const app = await renderScreen('ArchiveExport');
  const respond = jest
    .spyOn(app.platform.files, 'respondToCacheDownload')
    .mockReturnValue(new Promise(() => {}));
  await pressControl('Create ZIP file');
  return { ...app, request: respond.mock.lastCall[0] };
}

async function renderWithUnsyncedEdit() {
  const app = await renderScreen('ArchiveExport');
  const buildOps = (state) => buildUpdateOps(state, 'trip', app.tripId, { title: 'Renamed' });
  const description = { code: 'text', text: 'Renamed' };
  await act(() => app.getUserData().trips.commitChangeSet(app.tripId, { description, buildOps }));
  return app;
}

it.each([
  ['Save', 'savedFiles'],
  ['Share', 'sharedFiles'],
])('offers to %s the ZIP', async (label, listName) => {
  const { platform } = await renderScreen('ArchiveExport');

  await pressControl('Create ZIP file');
  await pressControl(label);

  expect(platform.shares[listName]).toMatchObject([{ name: 'day-by-day-trip-2027-05-22.zip' }]);
});

it('shows progress', async () => {
  const { request } = await startSlowDownload();

  act(() => request.onProgress({ receivedBytes: 30e6, totalBytes: 120e6 }));

  expect(screen.getByText('30 MB of 120 MB')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Export' })).toHaveAccessibilityValue({ now: 25 });
});

it.each(['Cancel', 'Back'])('stops the download on %s', async (label) => {
  const { request } = await startSlowDownload();

  await pressControl(label);

  expect(request.signal.aborted).toBe(true);
});

it('says that a download failed, and offers it again', async () => {
  const { platform } = await renderScreen('ArchiveExport');
  platform.files.respondToCacheDownload = () => Promise.reject(new Error('ENOSPC'));

  await pressControl('Create ZIP file');

  expect(await screen.findByText(/The download didn't finish/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create ZIP file' })).toBeEnabled();
});

it('warns about unsynced edits', async () => {
  await renderWithUnsyncedEdit();

  expect(screen.getByText("1 edit or upload hasn't synced")).toBeOnTheScreen();
});

it('syncs before it downloads', async () => {
  const { backend, platform, tripId } = await renderWithUnsyncedEdit();
  platform.files.respondToCacheDownload = async () => ({
    status: 200,
    body: backend.getState(tripId).trip.get(tripId).title,
  });

  await pressControl('Create ZIP file');
  await pressControl('Save');

  expect(platform.shares.savedFiles).toMatchObject([{ content: 'Renamed' }]);
});

it('needs a connection', async () => {
  const { setOnline } = await renderScreen('ArchiveExport');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Create ZIP file' })).toBeDisabled();
});
