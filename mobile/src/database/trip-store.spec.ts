import { buildCreateOp, buildDeleteOp, buildUpdateOps, createId } from '@daybyday/core';
import { COMPANION } from '@daybyday/core/test/build-trip';
import { EVENT_ID, NEW_TRIP_FIELDS, setUpSharedTrip, TRIP_ID } from '../../test/sync/shared-trip';
import { getErrorMessage } from '../api/errors';

async function setUpOfflinePhone() {
  const { phone } = await setUpSharedTrip();
  await phone.setOnline(false);
  return phone;
}

function buildEventOps(eventCount, note) {
  return (state, plan) =>
    Array.from({ length: eventCount }, () =>
      buildCreateOp(state, 'event', createId(), { dayId: plan.days[0].id, title: 'Stop', note }),
    );
}

describe('commitChangeSet', () => {
  it('keeps an offline edit across a restart', async () => {
    const phone = await setUpOfflinePhone();

    await phone.updateEvent({ title: 'Tram 28' });
    await phone.restartApp();

    expect(await phone.loadEvent()).toMatchObject({ title: 'Tram 28' });
    expect(phone.summaries[0].pendingCount).toBe(1);
  });

  it('builds each of several concurrent commits on the one before', async () => {
    const phone = await setUpOfflinePhone();
    const addMinute = () =>
      phone.commitOps((state) =>
        buildUpdateOps(state, 'event', EVENT_ID, {
          durationMin: state.event.get(EVENT_ID).durationMin + 1,
        }),
      );

    await Promise.all([addMinute(), addMinute(), addMinute()]);

    expect(await phone.loadEvent()).toMatchObject({ durationMin: 63 });
  });

  it('queues nothing when there are no ops', async () => {
    const phone = await setUpOfflinePhone();

    const changeSetId = await phone.updateEvent({ title: 'Castle' });

    expect(changeSetId).toBeNull();
    expect(phone.summaries[0].pendingCount).toBe(0);
  });

  it.each([0, 1])('calls onCommit after a commit of %i ops', async (opCount) => {
    const phone = await setUpOfflinePhone();
    const onCommit = jest.fn();

    await phone.commitOps(buildEventOps(opCount), { onCommit });

    expect(onCommit).toHaveBeenCalledTimes(1);
  });

  it('does not call onCommit if the write fails', async () => {
    const phone = await setUpOfflinePhone();
    const onCommit = jest.fn();
    phone.platform.database.failNextWrite();

    await expect(phone.commitOps(buildEventOps(1), { onCommit })).rejects.toThrow();

    expect(onCommit).not.toHaveBeenCalled();
  });

  it('reports a failed device write and leaves the trip unchanged', async () => {
    const phone = await setUpOfflinePhone();
    phone.platform.database.failNextWrite();

    await expect(phone.updateEvent({ title: 'Tram 28' })).rejects.toThrow("Couldn't save");

    expect(await phone.loadEvent()).toMatchObject({ title: 'Castle' });
  });

  it('saves the next edit after a failed device write', async () => {
    const phone = await setUpOfflinePhone();
    phone.platform.database.failNextWrite();
    await phone.updateEvent({ title: 'Tram 28' }).catch(getErrorMessage);

    await phone.updateEvent({ note: 'Go early' });
    await phone.restartApp();

    expect(await phone.loadEvent()).toMatchObject({ title: 'Castle', note: 'Go early' });
  });

  it("refuses a viewer's edit", async () => {
    const { backend, addPhone } = await setUpSharedTrip();
    backend.server.setMember(TRIP_ID, COMPANION, 'viewer');
    const phone = await addPhone(COMPANION);

    await expect(phone.updateEvent({ title: 'Tram 28' })).rejects.toThrow("you can't edit it");
  });

  it.each([
    [
      'an invalid value',
      (state) => buildUpdateOps(state, 'event', EVENT_ID, { title: ' ' }),
      'Give the event a title',
    ],
    [
      'a set that the merge rejects',
      (state, plan) => [buildDeleteOp(state, 'day', plan.days[0].id)],
      "doesn't fit the trip's dates",
    ],
    ['a set with too many ops', buildEventOps(5_001, ''), 'too large'],
    ['a set with too many UTF-8 bytes', buildEventOps(60, '寺'.repeat(10_000)), 'too large'],
  ])('refuses %s', async (_name, buildOps, expectedMessage) => {
    const phone = await setUpOfflinePhone();

    const message = await phone.commitOps(buildOps).catch(getErrorMessage);

    expect(message).toContain(expectedMessage);
    expect(phone.summaries[0].pendingCount).toBe(0);
  });

  it('keeps the identity of untouched days through an edit and its sync', async () => {
    const { phone } = await setUpSharedTrip();
    const { plan: previousPlan } = await phone.loadTrip();

    await phone.updateEvent({ title: 'Tram 28' });
    await phone.syncTrip();

    const { plan } = await phone.loadTrip();
    expect(plan.days.map((day) => previousPlan.days.includes(day))).toEqual([false, true, true]);
  });
});

describe('trip summaries', () => {
  it('include a trip that was created offline, by start date', async () => {
    const phone = await setUpOfflinePhone();

    await phone.trips.createTrip({ ...NEW_TRIP_FIELDS, startDate: '2027-05-30' });
    await phone.restartApp();

    expect(phone.summaries).toMatchObject([
      { trip: { title: 'Porto' }, role: 'owner', pendingCount: 1 },
      { trip: { title: 'Lisbon' } },
    ]);
  });

  it('omit a trip that was deleted offline', async () => {
    const phone = await setUpOfflinePhone();

    await phone.trips.deleteTrip(TRIP_ID);
    await phone.restartApp();

    expect(phone.summaries).toEqual([]);
    expect(await phone.loadTrip()).toBeUndefined();
  });

  it("show pending edits at launch without reading the trip's records", async () => {
    const phone = await setUpOfflinePhone();
    await phone.commitOps((state) => buildUpdateOps(state, 'trip', TRIP_ID, { title: 'Lisboa' }));
    const [database] = phone.platform.database.databasesByFileName.values();
    database.run('DROP TABLE records');

    await phone.restartApp();

    expect(phone.summaries).toMatchObject([{ trip: { title: 'Lisboa' } }]);
  });
});
