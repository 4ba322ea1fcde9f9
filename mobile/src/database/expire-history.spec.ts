import { eraseHiddenRecords, buildDeleteOp, MS_PER_DAY } from '@daybyday/core';
import { EVENT_ID, setUpSharedTrip, TRIP_ID } from '../../test/sync/shared-trip';

function readAllRows(phone) {
  const [database] = phone.platform.database.databasesByFileName.values();
  const [{ values }] = database.exec("SELECT name FROM sqlite_master WHERE type = 'table'");
  return JSON.stringify(values.map(([name]) => database.exec(`SELECT * FROM ${name}`)));
}

describe('retention on the phone', () => {
  it.each([
    [29, 'undone'],
    [31, 'empty'],
  ])('answers an undo %i days after the sync with %s', async (dayCount, expectedStatus) => {
    const { phone } = await setUpSharedTrip();
    await phone.deleteEvent();
    await phone.syncTrip();

    phone.clockOffsetMs = dayCount * MS_PER_DAY;
    await phone.restartApp();

    expect((await phone.undoLatestChange()).status).toBe(expectedStatus);
  });

  it('keeps the undo of an unsynced change', async () => {
    const { phone } = await setUpSharedTrip();
    await phone.setOnline(false);
    await phone.deleteEvent();

    phone.clockOffsetMs = 31 * MS_PER_DAY;
    await phone.restartApp();

    expect((await phone.undoLatestChange()).status).toBe('undone');
  });

  it('leaves no text or file of an event that the server erased', async () => {
    const { backend, clock, phone } = await setUpSharedTrip();
    const { files } = phone.platform;
    const ticket = files.createTemporaryFile('secret.pdf', 'application/pdf');
    await phone.userData.media.editor.addFiles({ tripId: TRIP_ID, eventId: EVENT_ID }, [ticket]);
    await phone.updateEvent({ note: 'First secret' });
    await phone.updateEvent({ note: 'Second secret' });
    await phone.commitOps((state) => [buildDeleteOp(state, 'event', EVENT_ID)], {
      description: { code: 'text', text: 'Deleted the secret' },
    });
    await phone.syncTrip();

    backend.server.saveState(
      TRIP_ID,
      eraseHiddenRecords(backend.getState(TRIP_ID), () => true).state,
    );
    phone.clockOffsetMs = 31 * MS_PER_DAY;
    await phone.restartApp();
    await clock.advanceTime(1_000);

    expect(readAllRows(phone)).not.toContain('secret');
    expect(files.storedFiles.size).toBe(0);
  });
});
