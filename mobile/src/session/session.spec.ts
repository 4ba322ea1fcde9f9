import { createId } from '@daybyday/core';
import { COMPANION, OWNER } from '@daybyday/core/test/build-trip';
import { DROP_REQUEST, interceptRoute, respondWith } from '../../test/sync/request-faults';
import { NEW_TRIP_FIELDS, setUpSharedTrip } from '../../test/sync/shared-trip';
import { MIGRATIONS } from '../database/migrations/migrate-database';

describe('a session', () => {
  it('opens offline with an expired access token and shows the stored trips', async () => {
    const { backend, phone } = await setUpSharedTrip();
    backend.expireAccessTokens();
    await phone.setOnline(false);

    await phone.restartApp();

    expect(phone.summaries).toMatchObject([{ trip: { title: 'Lisbon' } }]);
  });

  it('opens offline after an app update that migrates the database', async () => {
    const { phone } = await setUpSharedTrip();
    await phone.setOnline(false);
    MIGRATIONS.push(async () => [{ sql: 'ALTER TABLE trips ADD COLUMN extra TEXT' }]);

    await phone.restartApp().finally(() => MIGRATIONS.pop());

    expect(phone.summaries).toMatchObject([{ trip: { title: 'Lisbon' } }]);
  });

  it.each([
    ['a network error', DROP_REQUEST],
    ['a server error', respondWith(503, '{"errorCode":"service_unavailable"}')],
    ["a proxy's 401", respondWith(401, '{}')],
  ])('survives %s during the refresh', async (_name, interceptor) => {
    const { backend, phone } = await setUpSharedTrip();
    backend.expireAccessTokens();
    phone.interceptRequest = interceptRoute('POST /auth/refresh', interceptor);

    await expect(phone.syncTrip()).rejects.toThrow();

    expect(phone.sessionState.status).toBe('signedIn');
  });

  async function setUpRefusedRefresh() {
    const trip = await setUpSharedTrip();
    await trip.phone.updateEvent({ title: 'Tram' });
    trip.backend.revokeAllTokens();
    await expect(trip.phone.syncTrip()).rejects.toThrow();
    return trip;
  }

  it('ends when the refresh is refused', async () => {
    const { phone } = await setUpRefusedRefresh();

    expect(phone.sessionState).toEqual({ status: 'signedOut', isExpired: true });
  });

  it('syncs the queue at the sign-in that follows a refused refresh', async () => {
    const { phone, getServerEvent } = await setUpRefusedRefresh();

    await phone.signIn(OWNER);

    expect(getServerEvent().title).toBe('Tram');
  });

  it('keeps refreshed tokens in the keychain', async () => {
    const { backend, phone } = await setUpSharedTrip();
    backend.expireAccessTokens();
    await phone.syncTrip();

    await phone.restartApp();

    expect(backend.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('starts signed out if the keychain is unreadable', async () => {
    const { phone } = await setUpSharedTrip();
    jest
      .spyOn(phone.platform.keychain, 'readSecret')
      .mockRejectedValue(new Error('Keystore error'));

    await phone.restartApp();

    expect(phone.sessionState.status).toBe('signedOut');
  });

  it('can be restored again after its database failed to open', async () => {
    const { phone } = await setUpSharedTrip();
    jest
      .spyOn(phone.platform.database, 'openDatabase')
      .mockRejectedValueOnce(new Error('I/O error'));
    await phone.restartApp();
    expect(phone.sessionState.status).toBe('failed');

    await phone.services.session.restoreSession();

    expect(phone.summaries).toHaveLength(1);
  });

  it.each([
    ['signInWithApple', 'POST /auth/apple'],
    ['signInWithGoogle', 'POST /auth/google'],
    ['resetPassword', 'POST /auth/password-reset/confirm'],
  ])('starts through %s', async (methodName, route) => {
    const { backend, phone } = await setUpSharedTrip();
    await phone.services.session.signOut();
    backend.addPublicRoute(route, () => backend.createAuthResponse(COMPANION));

    await phone.services.session[methodName]({});

    expect(phone.sessionState.user).toMatchObject(COMPANION);
  });

  it('names the same device in every password sign-in, also after a restart', async () => {
    const { backend, phone } = await setUpSharedTrip();
    await phone.services.session.signOut();
    await phone.restartApp();

    await phone.signIn(OWNER);

    const [first, second] = backend.listRequests('POST /auth/email').map(({ body }) => body);
    expect(first.deviceId).toEqual(expect.any(String));
    expect(second.deviceId).toBe(first.deviceId);
  });

  it('keeps a changed name across a restart', async () => {
    const { phone } = await setUpSharedTrip();

    await phone.services.session.updateUser({ displayName: 'Alexandra' });
    await phone.restartApp();

    expect(phone.sessionState.user.displayName).toBe('Alexandra');
  });
});

describe('signing out', () => {
  it('works offline', async () => {
    const { phone } = await setUpSharedTrip();
    await phone.setOnline(false);

    await phone.services.session.signOut();

    expect(phone.sessionState).toEqual({ status: 'signedOut', isExpired: false });
    expect(phone.platform.keychain.secret).toBeNull();
  });

  it('shows a second account nothing of the first, and sends none of its edits', async () => {
    const { backend, clock, phone } = await setUpSharedTrip();
    await phone.trips.createTrip(NEW_TRIP_FIELDS);

    await phone.services.session.signOut();
    await phone.signIn({ id: createId(), email: 'second@example.com', displayName: 'Kim' });
    await clock.advanceTime(120_000);

    expect(phone.summaries).toEqual([]);
    expect(backend.listRequests('POST /sync')).toEqual([]);
  });
});
