import { createResponse } from '../../test/fake-http-server';
import { DROP_REQUEST } from '../../test/sync/request-faults';
import { setUpSharedTrip } from '../../test/sync/shared-trip';

const POLL_INTERVAL_MS = 30_000;

/** The phone has a queued edit and a connection, but its system still reports it as offline. */
async function setUpOutdatedStatus() {
  const trip = await setUpSharedTrip();
  const { phone } = trip;
  await phone.setOnline(false);
  await phone.updateEvent({ title: 'Tram' });
  await trip.clock.advanceTime(1_000);
  phone.platform.network.reconnectSilently();
  return { ...trip, isOnline: () => phone.sync.store.getState().isOnline };
}

it('syncs on foreground', async () => {
  const { phone, getServerEvent } = await setUpOutdatedStatus();

  await phone.setAppState('active');

  expect(getServerEvent().title).toBe('Tram');
});

it('syncs at the next poll', async () => {
  const { clock, getServerEvent } = await setUpOutdatedStatus();

  await clock.advanceTime(POLL_INTERVAL_MS);

  expect(getServerEvent().title).toBe('Tram');
});

it.each([200, 503])('is online after any request gets status %d', async (status) => {
  const { phone, isOnline } = await setUpOutdatedStatus();
  phone.interceptRequest = (config) => createResponse(config, status, '{}');

  await Promise.allSettled([phone.services.apiClient.get('/places')]);

  expect(isOnline()).toBe(true);
});

it('is offline again once a request gets no response', async () => {
  const { clock, phone, isOnline } = await setUpOutdatedStatus();
  await phone.setAppState('active');
  phone.interceptRequest = DROP_REQUEST;

  await clock.advanceTime(POLL_INTERVAL_MS);

  expect(isOnline()).toBe(false);
});

it('stays online when a request is cancelled', async () => {
  const { phone, isOnline } = await setUpOutdatedStatus();
  await phone.setAppState('active');

  const request = phone.services.apiClient.get('/places', { signal: AbortSignal.abort() });
  await expect(request).rejects.toThrow();

  expect(isOnline()).toBe(true);
});

it('shows no error for a poll that fails without a connection', async () => {
  const { clock, phone } = await setUpSharedTrip();
  await phone.setOnline(false);

  await clock.advanceTime(POLL_INTERVAL_MS);

  expect(phone.sync.store.getState().pollErrorMessage).toBeNull();
});
