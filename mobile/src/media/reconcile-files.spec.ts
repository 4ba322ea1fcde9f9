import { buildDeleteOp, buildUpdateOps } from '@daybyday/core';
import { COMPANION } from '@daybyday/core/test/build-trip';
import { createErrorResponse } from '../../test/media/fake-media-server';
import { setUpMediaTrip } from '../../test/media/media-trip';
import { waitUntilIdle } from '../../test/sync/fake-clock';
import { EVENT_ID, TRIP_ID } from '../../test/sync/shared-trip';
import { ReplicaStore } from '../database/replica-store';

const TICKET_FIELDS = { eventId: EVENT_ID };

afterEach(() => jest.restoreAllMocks());

it('downloads tickets first, then the cover, then thumbnails', async () => {
  const { backend, mediaServer, syncTrips, listStoredContents } = await setUpMediaTrip();
  const coverPhotoId = mediaServer.addMedia(TRIP_ID, 'photo', 'cover');
  backend.commitOps(TRIP_ID, (state) => buildUpdateOps(state, 'trip', TRIP_ID, { coverPhotoId }));
  mediaServer.addMedia(TRIP_ID, 'attachment', 'ticket', TICKET_FIELDS);

  await syncTrips();

  expect(listStoredContents()).toEqual(['ticket', 'cover', 'thumbnail of cover']);
});

it('downloads only the thumbnail of a photo that is not the cover', async () => {
  const { mediaServer, syncTrips, listStoredContents } = await setUpMediaTrip();
  mediaServer.addMedia(TRIP_ID, 'photo', 'photo');

  await syncTrips();

  expect(listStoredContents()).toEqual(['thumbnail of photo']);
});

it("downloads a booking's source file once it is kept as a ticket", async () => {
  const { backend, mediaServer, syncTrips, listStoredContents } = await setUpMediaTrip();
  const id = mediaServer.addMedia(TRIP_ID, 'attachment', 'confirmation');
  await syncTrips();

  backend.commitOps(TRIP_ID, (state) => buildUpdateOps(state, 'attachment', id, TICKET_FIELDS));
  await syncTrips();

  expect(listStoredContents()).toEqual(['confirmation']);
});

it('requests no file that is not uploaded yet', async () => {
  const { files, mediaServer, syncTrips } = await setUpMediaTrip();
  mediaServer.addMedia(TRIP_ID, 'attachment', null, TICKET_FIELDS);

  await syncTrips();

  expect(files.downloads).toEqual([]);
});

it('requests no ticket of a deleted event', async () => {
  const { backend, files, mediaServer, syncTrips } = await setUpMediaTrip();
  mediaServer.addMedia(TRIP_ID, 'attachment', 'ticket', TICKET_FIELDS);
  backend.commitOps(TRIP_ID, (state) => [buildDeleteOp(state, 'event', EVENT_ID)]);

  await syncTrips();

  expect(files.downloads).toEqual([]);
});

it('removes a deleted photo that a companion made the cover meanwhile', async () => {
  const { backend, mediaServer, getEditor, listPhotos, syncTrips, listStoredContents } =
    await setUpMediaTrip();
  const coverPhotoId = mediaServer.addMedia(TRIP_ID, 'photo', 'photo');
  await syncTrips();
  backend.commitOps(TRIP_ID, (state) => buildUpdateOps(state, 'trip', TRIP_ID, { coverPhotoId }));
  const [photo] = await listPhotos();

  await getEditor().deleteItem(photo);
  await syncTrips();

  expect(listStoredContents()).toEqual([]);
});

it('retries a failed download', async () => {
  const { clock, files, mediaServer, syncTrips, listStoredContents } = await setUpMediaTrip();
  jest.spyOn(files, 'respondToDownload').mockResolvedValueOnce(createErrorResponse(503));
  mediaServer.addMedia(TRIP_ID, 'attachment', 'ticket', TICKET_FIELDS);
  await syncTrips();

  await clock.advanceTime(5_000);

  expect(listStoredContents()).toEqual(['ticket']);
});

it('neither reads events nor downloads at launch when every file is stored', async () => {
  const { phone, files, mediaServer, syncTrips } = await setUpMediaTrip();
  mediaServer.addMedia(TRIP_ID, 'attachment', 'ticket', TICKET_FIELDS);
  await syncTrips();
  const readReplica = jest.spyOn(ReplicaStore.prototype, 'readReplica');

  await phone.restartApp();

  expect(readReplica).not.toHaveBeenCalled();
  expect(files.downloads).toHaveLength(1);
});

it('deletes the file of a photo that a companion deleted', async () => {
  const { backend, mediaServer, syncTrips, listStoredContents } = await setUpMediaTrip();
  const id = mediaServer.addMedia(TRIP_ID, 'photo', 'photo');
  await syncTrips();

  backend.commitOps(TRIP_ID, (state) => [buildDeleteOp(state, 'photo', id)]);
  await syncTrips();

  expect(listStoredContents()).toEqual([]);
});

it('discards a download that ends after its trip has left the device', async () => {
  const { backend, files, mediaServer, syncTrips, listStoredContents } = await setUpMediaTrip();
  let endDownload;
  files.respondToDownload = () => new Promise((resolve) => (endDownload = resolve));
  mediaServer.addMedia(TRIP_ID, 'attachment', 'ticket', TICKET_FIELDS);
  await syncTrips();
  backend.server.removeMember(TRIP_ID, COMPANION);
  await syncTrips();

  endDownload({ status: 200, body: 'ticket' });
  await waitUntilIdle();

  expect(listStoredContents()).toEqual([]);
});
