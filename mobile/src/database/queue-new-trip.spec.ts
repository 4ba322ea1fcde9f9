import { buildCreateOp, buildUpdateOps, createId, MAX_NOTE_LENGTH } from '@daybyday/core';
import { setUpSharedTrip, TRIP_ID } from '../../test/sync/shared-trip';

const COPY = { title: 'Lisbon again', startDate: '2028-06-01' };

describe('duplicateTrip', () => {
  it('keeps an offline copy across a restart', async () => {
    const { phone } = await setUpSharedTrip();
    await phone.setOnline(false);

    const tripId = await phone.trips.duplicateTrip(TRIP_ID, COPY);
    await phone.restartApp();

    expect((await phone.trips.loadTrip(tripId))?.plan).toMatchObject({
      ...COPY,
      days: [{ events: [{ title: 'Castle' }] }, { events: [] }, { events: [{ title: 'Beach' }] }],
    });
  });

  it('syncs a copy that is larger than one change set may be', async () => {
    const { backend, phone } = await setUpSharedTrip();
    const events = Array.from({ length: 30 }, () => ({ note: '京'.repeat(MAX_NOTE_LENGTH) }));
    const sourceId = backend.addTrip({ events });
    backend.commitOps(sourceId, (state) =>
      Array.from(state.event.values(), (event) => buildCreateOp(state, 'event', createId(), event)),
    );
    await phone.sync.syncAllTrips();

    const tripId = await phone.trips.duplicateTrip(sourceId, COPY);
    await phone.sync.syncTrip(tripId);

    expect(backend.getState(tripId).event.size).toBe(60);
  });

  it('copies a trip whose days alone exceed the usual size of a change set', async () => {
    const { backend, phone } = await setUpSharedTrip();
    const sourceId = backend.addTrip({ dayCount: 30 });
    const note = 'a'.repeat(MAX_NOTE_LENGTH);
    backend.commitOps(sourceId, (state) =>
      Array.from(state.day.keys()).flatMap((id) => buildUpdateOps(state, 'day', id, { note })),
    );
    await phone.sync.syncAllTrips();

    const tripId = await phone.trips.duplicateTrip(sourceId, COPY);

    expect((await phone.trips.loadTrip(tripId))?.plan.days).toHaveLength(30);
  });
});
