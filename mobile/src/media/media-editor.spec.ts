import { buildUpdateOps, MAX_FILE_BYTES } from '@daybyday/core';
import { setUpMediaTrip } from '../../test/media/media-trip';
import { EVENT_ID, TRIP_ID } from '../../test/sync/shared-trip';

const TICKET_TARGET = { tripId: TRIP_ID, eventId: EVENT_ID };

describe('addFiles', () => {
  it('stores the record and its upload in one batch', async () => {
    const { phone, addPhoto, listPhotos } = await setUpMediaTrip();
    const { database } = phone.platform;
    const batchCount = database.committedBatchCount;

    await addPhoto();

    expect(database.committedBatchCount).toBe(batchCount + 1);
    expect(await listPhotos()).toMatchObject([{ hasRecord: true, state: 'local' }]);
  });

  it('keeps the order of the picked files', async () => {
    const { files, getEditor, listTickets } = await setUpMediaTrip();
    const names = ['e.pdf', 'a.pdf', 'd.pdf', 'b.pdf', 'c.pdf'];

    await getEditor().addFiles(
      TICKET_TARGET,
      names.map((name) => files.createTemporaryFile(name, 'application/pdf')),
    );

    expect((await listTickets()).map(({ fileName }) => fileName)).toEqual(names);
  });

  it('refuses a file over the size limit and adds the others', async () => {
    const { files, getEditor, listStoredContents } = await setUpMediaTrip();
    const createFile = (name, sizeBytes) => ({
      ...files.createTemporaryFile(name, 'application/pdf', name),
      sizeBytes,
    });

    const messages = await getEditor().addFiles(TICKET_TARGET, [
      createFile('Large.pdf', MAX_FILE_BYTES + 1),
      createFile('Small.pdf', MAX_FILE_BYTES),
    ]);

    expect(messages).toEqual(['“Large.pdf” is too large. The limit for a file is 10 MB.']);
    expect(listStoredContents()).toEqual(['Small.pdf']);
  });

  it('leaves no file if the database write fails', async () => {
    const { phone, addPhoto, listStoredContents } = await setUpMediaTrip();
    phone.platform.database.failNextWrite();

    await expect(addPhoto()).rejects.toThrow("Couldn't save to this phone");

    expect(listStoredContents()).toEqual([]);
  });

  it('leaves no record if the copy fails', async () => {
    const { files, addPhoto, listPhotos } = await setUpMediaTrip();
    jest.spyOn(files, 'copyToStorage').mockRejectedValue(new Error('ENOSPC'));

    await expect(addPhoto()).rejects.toThrow('Free up some storage');

    expect(await listPhotos()).toEqual([]);
  });
});

describe('deleteItem', () => {
  it("clears the trip's cover with its photo", async () => {
    const { phone, addPhoto, getEditor, listPhotos } = await setUpMediaTrip();
    await addPhoto();
    const [photo] = await listPhotos();
    await phone.commitOps((state) =>
      buildUpdateOps(state, 'trip', TRIP_ID, { coverPhotoId: photo.id }),
    );

    await getEditor().deleteItem(photo);

    expect(phone.summaries[0].trip.coverPhotoId).toBeNull();
  });

  it('is undone offline, with the file', async () => {
    const trip = await setUpMediaTrip();
    await trip.addTicket().then(trip.syncTrips);
    await trip.getEditor().deleteItem((await trip.listTickets())[0]);
    await trip.syncTrips();
    await trip.phone.setOnline(false);

    await trip.phone.undoLatestChange();

    expect(await trip.listTickets()).toMatchObject([{ fileName: 'Pass.pdf', state: 'done' }]);
    expect(trip.listStoredContents()).toEqual(['ticket']);
  });

  it('holds back an unsent upload until the delete is undone', async () => {
    const trip = await setUpMediaTrip();
    await trip.addPhoto();
    await trip.getEditor().deleteItem((await trip.listPhotos())[0]);
    await trip.syncTrips();
    expect(trip.files.uploads).toEqual([]);

    await trip.phone.undoLatestChange().then(trip.syncTrips);

    expect(trip.listServerContents()).toEqual(['photo']);
  });
});
