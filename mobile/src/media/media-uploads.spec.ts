import { COMPANION } from '@daybyday/core/test/build-trip';
import { createErrorResponse } from '../../test/media/fake-media-server';
import { setUpMediaTrip } from '../../test/media/media-trip';
import { waitUntilIdle } from '../../test/sync/fake-clock';
import { NEW_TRIP_FIELDS, TRIP_ID } from '../../test/sync/shared-trip';

const MS_PER_HOUR = 3_600_000;

async function setUpFailedUpload(response = createErrorResponse(503, 'service_unavailable')) {
  const trip = await setUpMediaTrip();
  const respondToUpload = jest.spyOn(trip.files, 'respondToUpload').mockResolvedValue(response);
  await trip.addPhoto();
  await trip.syncTrips();
  return { ...trip, respondToUpload };
}

async function setUpDemotedEditor() {
  const trip = await setUpMediaTrip();
  await trip.addPhoto();
  trip.backend.server.setMember(TRIP_ID, COMPANION, 'viewer');
  await trip.syncTrips();
  return trip;
}

describe('an upload', () => {
  it('goes from local through uploading to done', async () => {
    const { files, addPhoto, listPhotos, syncTrips } = await setUpMediaTrip();
    const states = [];
    const recordState = async () => states.push((await listPhotos())[0].state);
    const { respondToUpload } = files;
    files.respondToUpload = (request) => recordState().then(() => respondToUpload(request));

    await addPhoto().then(recordState);
    await syncTrips().then(recordState);

    expect(states).toEqual(['local', 'uploading', 'done']);
  });

  it('survives a restart while offline', async () => {
    const { phone, addPhoto, listServerContents } = await setUpMediaTrip();
    await phone.setOnline(false);
    await addPhoto();

    await phone.restartApp();
    await phone.setOnline(true);

    expect(listServerContents()).toEqual(['photo']);
  });

  it('starts again if the app ended during its request', async () => {
    const { phone, files, addPhoto, syncTrips, listServerContents } = await setUpMediaTrip();
    jest.spyOn(files, 'respondToUpload').mockReturnValueOnce(new Promise(() => {}));
    await addPhoto();
    await syncTrips();

    await phone.restartApp();

    expect(listServerContents()).toEqual(['photo']);
  });

  it('waits until its trip exists on the server', async () => {
    const { phone, files, addPhoto, syncTrips, listServerContents } = await setUpMediaTrip();
    await addPhoto('photo', await phone.trips.createTrip(NEW_TRIP_FIELDS));
    await waitUntilIdle();
    expect(files.uploads).toEqual([]);

    await syncTrips();

    expect(listServerContents()).toEqual(['photo']);
  });

  it('is sent once, whatever triggers follow', async () => {
    const { phone, files, clock, addPhoto, syncTrips } = await setUpMediaTrip();
    await addPhoto();
    await syncTrips();

    await phone.restartApp();
    await phone.setAppState('active');
    await clock.advanceTime(MS_PER_HOUR);

    expect(files.uploads).toHaveLength(1);
  });

  it('is not repeated once a pull shows that only its response was lost', async () => {
    const { files, clock, addPhoto, listPhotos, syncTrips } = await setUpMediaTrip();
    const { respondToUpload } = files;
    files.respondToUpload = (request) => respondToUpload(request).then(() => Promise.reject());
    await addPhoto();
    await syncTrips();

    await syncTrips();
    await clock.advanceTime(MS_PER_HOUR);

    expect(files.uploads).toHaveLength(1);
    expect(await listPhotos()).toMatchObject([{ state: 'done' }]);
  });

  it('sends a ticket before an earlier photo', async () => {
    const { addPhoto, addTicket, syncTrips, listServerContents } = await setUpMediaTrip();
    await addPhoto();
    await addTicket();

    await syncTrips();

    expect(listServerContents()).toEqual(['ticket', 'photo']);
  });
});

describe('a failed upload', () => {
  it('is retried after a delay that doubles', async () => {
    const { files, clock } = await setUpFailedUpload();
    const attemptCounts = [];

    for (const delayMs of [4_999, 1, 9_999, 1]) {
      await clock.advanceTime(delayMs);
      attemptCounts.push(files.uploads.length);
    }

    expect(attemptCounts).toEqual([1, 2, 2, 3]);
  });

  it.each([
    ['reconnect', (phone) => phone.setOnline(false).then(() => phone.setOnline(true))],
    ['foreground', (phone) => phone.setAppState('active')],
  ])('is retried at once on %s', async (_name, triggerRetry) => {
    const { phone, respondToUpload, listServerContents } = await setUpFailedUpload();
    respondToUpload.mockRestore();

    await triggerRetry(phone);

    expect(listServerContents()).toEqual(['photo']);
  });

  it('does not block a later upload', async () => {
    const { respondToUpload, addPhoto, syncTrips, listServerContents } = await setUpFailedUpload();
    respondToUpload.mockRestore();

    await addPhoto('later photo');
    await syncTrips();

    expect(listServerContents()).toEqual(['later photo']);
  });

  it('is not retried after its photo is deleted offline', async () => {
    const { phone, files, getEditor, listPhotos } = await setUpFailedUpload();
    await phone.setOnline(false);
    await getEditor().deleteItem((await listPhotos())[0]);

    await phone.setOnline(true);

    expect(files.uploads).toHaveLength(1);
  });

  it('is not retried after sign-out', async () => {
    const { phone, files, clock } = await setUpFailedUpload();

    await phone.services.session.signOut();
    await clock.advanceTime(MS_PER_HOUR);

    expect(files.uploads).toHaveLength(1);
  });

  it("does not take a Wi-Fi login page's 403 for a refusal", async () => {
    const { listPhotos } = await setUpFailedUpload(createErrorResponse(403));

    expect(await listPhotos()).toMatchObject([{ state: 'failed', refusalMessage: null }]);
  });

  it("does not take a Wi-Fi login page's 200 for success", async () => {
    const { listPhotos } = await setUpFailedUpload(createErrorResponse(200));

    expect(await listPhotos()).toMatchObject([{ state: 'failed', refusalMessage: null }]);
  });
});

describe('a refused upload', () => {
  it.each([
    [413, 'too_large', "It's too large to upload."],
    [413, undefined, "It's too large to upload."],
    [413, 'storage_quota_exceeded', expect.stringContaining('Your storage is full')],
    [415, 'unsupported_file', "The file is damaged or isn't a picture."],
    [403, 'forbidden', 'You can no longer edit this trip.'],
  ])('explains status %i with errorCode %s', async (status, errorCode, refusalMessage) => {
    const { listPhotos } = await setUpFailedUpload(createErrorResponse(status, errorCode));

    expect(await listPhotos()).toMatchObject([{ state: 'failed', refusalMessage }]);
  });

  it('keeps its file and is not retried automatically', async () => {
    const trip = await setUpFailedUpload(createErrorResponse(415, 'unsupported_file'));

    await trip.phone.restartApp();
    await trip.clock.advanceTime(MS_PER_HOUR);

    expect(trip.files.uploads).toHaveLength(1);
    expect(trip.listStoredContents()).toEqual(['photo']);
  });

  it('stays listed when the server refuses its record', async () => {
    const { listPhotos } = await setUpDemotedEditor();

    expect(await listPhotos()).toMatchObject([
      { hasRecord: false, refusalMessage: 'You can no longer edit this trip.' },
    ]);
  });

  it('can be retried once the user is an editor again', async () => {
    const trip = await setUpDemotedEditor();
    trip.backend.server.setMember(TRIP_ID, COMPANION, 'editor');
    await trip.syncTrips();

    await trip.getEditor().retryUpload((await trip.listPhotos())[0]);
    await trip.syncTrips();

    expect(trip.listServerContents()).toEqual(['photo']);
  });

  it('can be discarded by a user who became a viewer', async () => {
    const { getEditor, listPhotos, listStoredContents } = await setUpDemotedEditor();

    await getEditor().deleteItem((await listPhotos())[0]);

    expect(await listPhotos()).toEqual([]);
    expect(listStoredContents()).toEqual([]);
  });
});
