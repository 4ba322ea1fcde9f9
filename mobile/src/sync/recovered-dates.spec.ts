import { buildDateChangeOps, buildUpdateOps } from '@daybyday/core';
import { COMPANION } from '@daybyday/core/test/build-trip';
import { listAcceptedOps } from '@daybyday/core/test/plan-summary';
import { setUpBackup } from '../../test/sync/backed-up-trip';
import { DROP_RESPONSE } from '../../test/sync/request-faults';
import { setUpSharedTrip, TRIP_ID } from '../../test/sync/shared-trip';
import { FORWARD_ALL } from '../../test/sync/test-phone';

/** The trip runs from 2027-06-03 to 2027-06-05. */
function changeDates(startDate, endDate, mode = 'keep_dates') {
  return (state) =>
    listAcceptedOps(buildDateChangeOps(state, { startDate, endDate, mode }, 'move'));
}

function renameTrip(title) {
  return (state) => buildUpdateOps(state, 'trip', TRIP_ID, { title });
}

/**
 * A restore loses the owner's edits. The companion, who never saw them, syncs later edits before
 * the owner returns. Returns the owner's conflicts on the trip record.
 */
async function recoverConcurrentEdits(ownerEdits, companionEdits) {
  const { backend, clock, phone, addPhone } = await setUpSharedTrip();
  const companionPhone = await addPhone(COMPANION);
  const restoreBackup = backend.server.createBackup();
  await companionPhone.setOnline(false);
  await clock.advanceTime(1_000);
  for (const buildOps of ownerEdits) {
    await phone.commitOps(buildOps);
  }
  await clock.advanceTime(30_000);
  await phone.setOnline(false);
  for (const buildOps of companionEdits) {
    await companionPhone.commitOps(buildOps);
  }

  restoreBackup();
  await companionPhone.setOnline(true);
  await phone.setOnline(true);

  return phone.notices.flatMap(({ conflict }) => (conflict?.entity === 'trip' ? conflict : []));
}

describe('a date change that loses after a restore of the server', () => {
  it('is shown to its author with both dates', async () => {
    const conflicts = await recoverConcurrentEdits(
      [changeDates('2027-06-04', '2027-06-04')],
      [changeDates('2027-06-02', '2027-06-04', 'move_plan')],
    );

    expect(conflicts).toMatchObject([
      {
        lostValues: { startDate: '2027-06-04', endDate: '2027-06-04' },
        keptValues: { startDate: '2027-06-02', endDate: '2027-06-04' },
      },
    ]);
  });

  it('is reported if the winner changed only the other date', async () => {
    const conflicts = await recoverConcurrentEdits(
      [changeDates('2027-06-03', '2027-06-04')],
      [changeDates('2027-06-02', '2027-06-05')],
    );

    expect(conflicts).toMatchObject([
      { lostValues: { endDate: '2027-06-04' }, winnerId: COMPANION.id },
    ]);
  });

  it('is reported if the winner has the same dates but keeps a removed day', async () => {
    const conflicts = await recoverConcurrentEdits(
      [changeDates('2027-06-04', '2027-06-06')],
      [changeDates('2027-06-04', '2027-06-06', 'move_plan'), renameTrip('Porto')],
    );

    expect(conflicts).toMatchObject([{ lostValues: { startDate: '2027-06-04' } }]);
  });

  it('is not reported if the winner made the same change', async () => {
    const removeLastDay = changeDates('2027-06-03', '2027-06-04');

    expect(await recoverConcurrentEdits([removeLastDay], [removeLastDay])).toEqual([]);
  });

  it('has its own notice, so that a lost title can be restored', async () => {
    const conflicts = await recoverConcurrentEdits(
      [changeDates('2027-06-03', '2027-06-04'), renameTrip('Sintra')],
      [changeDates('2027-06-03', '2027-06-06'), renameTrip('Porto')],
    );

    expect(conflicts.map(({ lostValues }) => lostValues)).toContainEqual({ title: 'Sintra' });
  });
});

it("undoes a queued date change that a companion's copy has returned", async () => {
  const { backend, phone, restoreBackup, pollOnce } = await setUpBackup();
  phone.interceptRequest = DROP_RESPONSE;
  await phone.commitOps(changeDates('2027-06-03', '2027-06-04'));
  await pollOnce();
  await phone.setOnline(false);
  await phone.undoLatestChange();
  restoreBackup();
  await pollOnce();

  phone.interceptRequest = FORWARD_ALL;
  await phone.setOnline(true);

  expect(backend.getState(TRIP_ID).trip.get(TRIP_ID).endDate).toBe('2027-06-05');
});
