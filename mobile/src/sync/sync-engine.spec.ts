import { MS_PER_MINUTE } from '@daybyday/core';
import { waitUntilIdle } from '../../test/sync/fake-clock';
import { createResponseDelay, DROP_REQUEST, interceptRoute } from '../../test/sync/request-faults';
import { NEW_TRIP_FIELDS, setUpSharedTrip, TRIP_ID } from '../../test/sync/shared-trip';
import { FORWARD_ALL } from '../../test/sync/test-phone';

describe('SyncEngine', () => {
  it('syncs within a second of an edit', async () => {
    const { clock, phone, getServerEvent } = await setUpSharedTrip();

    await phone.updateEvent({ title: 'Tram' });
    await clock.advanceTime(1_000);

    expect(getServerEvent().title).toBe('Tram');
    expect(phone.summaries[0].pendingCount).toBe(0);
  });

  it('sends a trip that was created offline on reconnect', async () => {
    const { backend, phone } = await setUpSharedTrip();
    await phone.setOnline(false);
    const tripId = await phone.trips.createTrip(NEW_TRIP_FIELDS);
    await phone.restartApp();

    await phone.setOnline(true);

    expect(backend.getState(tripId).day.size).toBe(2);
  });

  it("shows a companion's edit within 30 seconds", async () => {
    const { clock, phone, updateEventAsCompanion } = await setUpSharedTrip();

    updateEventAsCompanion({ title: 'Tram' });
    await clock.advanceTime(30_000);

    expect(await phone.loadEvent()).toMatchObject({ title: 'Tram' });
  });

  it('sends one request per poll while nothing changes', async () => {
    const { backend, clock } = await setUpSharedTrip();
    backend.requests.length = 0;

    await clock.advanceTime(MS_PER_MINUTE);

    expect(backend.requests.map(({ route }) => route)).toEqual(['GET /trips', 'GET /trips']);
  });

  it('stops polling in the background and syncs on foreground', async () => {
    const { clock, phone, updateEventAsCompanion } = await setUpSharedTrip();
    await phone.setAppState('background');
    updateEventAsCompanion({ title: 'Tram' });
    await clock.advanceTime(5 * MS_PER_MINUTE);
    expect(await phone.loadEvent()).toMatchObject({ title: 'Castle' });

    await phone.setAppState('active');

    expect(await phone.loadEvent()).toMatchObject({ title: 'Tram' });
  });

  it('doubles the delay between attempts up to a minute', async () => {
    const { clock, phone } = await setUpSharedTrip();
    const attemptTimes = [];
    phone.interceptRequest = interceptRoute('POST /sync', (...parameters) => {
      attemptTimes.push(clock.getTime());
      return DROP_REQUEST(...parameters);
    });

    await phone.updateEvent({ title: 'Tram' });
    await clock.advanceTime(4 * MS_PER_MINUTE);

    const delays = attemptTimes.slice(1).map((time, index) => (time - attemptTimes[index]) / 1_000);
    expect(delays).toEqual([2, 4, 8, 16, 32, 60, 60]);
  });

  it('repeats a failed pull at the next poll, although the cursor is unchanged', async () => {
    const { clock, phone, updateEventAsCompanion } = await setUpSharedTrip();
    updateEventAsCompanion({ title: 'Tram' });
    phone.interceptRequest = interceptRoute(`GET /trips/${TRIP_ID}`, DROP_REQUEST);
    await clock.advanceTime(30_000);
    phone.interceptRequest = FORWARD_ALL;

    await clock.advanceTime(30_000);

    expect(await phone.loadEvent()).toMatchObject({ title: 'Tram' });
  });

  it('clears the error of a trip with nothing to sync at the next poll', async () => {
    const { clock, phone } = await setUpSharedTrip();
    phone.interceptRequest = DROP_REQUEST;
    await expect(phone.syncTrip()).rejects.toThrow();
    phone.interceptRequest = FORWARD_ALL;

    await clock.advanceTime(30_000);

    expect(phone.sync.store.getState().activitiesByTripId[TRIP_ID].errorMessage).toBeNull();
  });

  it.each([
    ['fails', DROP_REQUEST],
    ['hangs', createResponseDelay().delayResponse],
  ])('syncs the other trips while one %s', async (_name, interceptor) => {
    const { backend, clock, phone, updateEventAsCompanion } = await setUpSharedTrip();
    phone.interceptRequest = interceptRoute(`GET /trips/${TRIP_ID}`, interceptor);
    updateEventAsCompanion({ title: 'Tram' });
    await clock.advanceTime(5 * MS_PER_MINUTE);

    backend.addTrip();
    await clock.advanceTime(30_000);

    expect(phone.summaries).toHaveLength(2);
  });

  it('downloads 100 trips four at a time', async () => {
    const { backend, phone } = await setUpSharedTrip();
    Array.from({ length: 99 }, () => backend.addTrip());
    const openRequests = new Set();
    let maxOpenCount = 0;
    phone.interceptRequest = async (config, forwardRequest) => {
      maxOpenCount = Math.max(maxOpenCount, openRequests.add(config).size);
      await waitUntilIdle();
      openRequests.delete(config);
      return forwardRequest(config);
    };

    await phone.sync.syncAllTrips();

    expect(phone.summaries).toHaveLength(100);
    expect(maxOpenCount).toBe(4);
  });

  it('resolves syncTrip only after an edit made during a running sync is sent', async () => {
    const { phone, getServerEvent } = await setUpSharedTrip();
    const { delayResponse, releaseResponses } = createResponseDelay();
    phone.interceptRequest = delayResponse;
    phone.syncTrip();
    await waitUntilIdle();
    await phone.updateEvent({ title: 'Tram' });

    const secondSync = phone.syncTrip();
    releaseResponses();
    await secondSync;

    expect(getServerEvent().title).toBe('Tram');
  });
});
