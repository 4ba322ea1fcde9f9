import { createId } from '@daybyday/core';
import { COMPANION, OWNER } from '@daybyday/core/test/build-trip';
import {
  DROP_REQUEST,
  DROP_RESPONSE,
  interceptRoute,
  respondWith,
} from '../../test/sync/request-faults';
import { NEW_TRIP_FIELDS, setUpSharedTrip, TRIP_ID } from '../../test/sync/shared-trip';
import { MIGRATIONS } from '../database/migrations/migrate-database';
import { getTripDirectory } from '../database/user-files';
import { getReminderPreferences } from './settings-store';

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

describe('deleting the account', () => {
  it("wipes the user's tokens, database, files and consent", async () => {
    const { platform, services } = (await setUpSharedTrip()).phone;
    const filePath = `${getTripDirectory(OWNER.id, TRIP_ID)}/ticket.txt`;
    await platform.files.writeTextToStorage('Ticket', filePath);
    services.settings.getState().setAiConsent(OWNER.id, true);

    await services.session.deleteAccount();

    expect(platform.keychain.secret).toBeNull();
    expect(platform.database.databasesByFileName.size).toBe(0);
    expect(await platform.files.hasFile(filePath)).toBe(false);
    expect(services.settings.getState().aiConsentUserIds).toEqual([]);
  });

  it('wipes the copy of an export', async () => {
    const { platform, services } = (await setUpSharedTrip()).phone;
    const { uri } = await platform.files.writeCacheFile('Export.json', '{}', 'application/json');

    await services.session.deleteAccount();

    expect(() => platform.files.readFile(uri)).toThrow();
  });

  it("wipes the user's other phone at its next poll", async () => {
    const { clock, phone, addPhone } = await setUpSharedTrip();
    const otherPhone = await addPhone(OWNER);

    await phone.services.session.deleteAccount();
    await clock.advanceTime(30_000);

    expect(otherPhone.sessionState).toEqual({ status: 'signedOut', isExpired: false });
    expect(otherPhone.platform.database.databasesByFileName.size).toBe(0);
  });

  it('succeeds if the response was lost', async () => {
    const { phone } = await setUpSharedTrip();
    const dropFirstResponse = jest.fn(phone.interceptRequest).mockImplementationOnce(DROP_RESPONSE);
    phone.interceptRequest = interceptRoute('DELETE /users/me', dropFirstResponse);

    await phone.services.session.deleteAccount();

    expect(phone.sessionState).toEqual({ status: 'signedOut', isExpired: false });
    expect(phone.platform.database.databasesByFileName.size).toBe(0);
  });

  it('says that the outcome is unknown if every response is lost, and wipes at the next poll', async () => {
    const { clock, phone } = await setUpSharedTrip();
    phone.interceptRequest = interceptRoute('DELETE /users/me', DROP_RESPONSE);
    await expect(phone.services.session.deleteAccount()).rejects.toThrow('may or may not');

    await clock.advanceTime(30_000);

    expect(phone.platform.database.databasesByFileName.size).toBe(0);
  });

  it('finishes an interrupted wipe at the next launch', async () => {
    const { phone } = await setUpSharedTrip();
    const { database } = phone.platform;
    jest.spyOn(database, 'deleteDatabase').mockRejectedValueOnce(new Error('I/O error'));
    await expect(phone.services.session.deleteAccount()).rejects.toThrow();

    await phone.restartApp();

    expect(database.databasesByFileName.size).toBe(0);
  });

  it('wipes nothing if the server cannot be reached', async () => {
    const { phone } = await setUpSharedTrip();
    await phone.setOnline(false);

    await expect(phone.services.session.deleteAccount()).rejects.toThrow();

    expect(await phone.loadEvent()).toMatchObject({ title: 'Castle' });
  });
});

describe('reminder preferences', () => {
  const DEFAULTS = { areRemindersEnabled: true, defaultReminderOffsetMin: 30 };
  const CUSTOM = { areRemindersEnabled: false, defaultReminderOffsetMin: 60 };

  function getPreferences(phone, user) {
    return getReminderPreferences(phone.services.settings.getState(), user.id);
  }

  async function upgradeFromVersion1(phone) {
    const state = { ...CUSTOM, aiConsentUserIds: [OWNER.id] };
    await phone.platform.settingsStorage.setItem('settings', JSON.stringify({ state, version: 0 }));
    await phone.restartApp();
  }

  async function switchUser(phone, user) {
    await phone.services.session.signOut();
    await phone.signIn(user);
  }

  it('keep a change across a restart, beside the defaults', async () => {
    const { phone } = await setUpSharedTrip();

    phone.services.settings.getState().updateReminders(OWNER.id, { areRemindersEnabled: false });
    await phone.restartApp();

    expect(getPreferences(phone, OWNER)).toEqual({ ...DEFAULTS, areRemindersEnabled: false });
  });

  it("do not reach the phone's next user", async () => {
    const { phone } = await setUpSharedTrip();
    phone.services.settings.getState().updateReminders(OWNER.id, CUSTOM);

    await switchUser(phone, COMPANION);

    expect(getPreferences(phone, COMPANION)).toEqual(DEFAULTS);
  });

  it('are deleted with the account', async () => {
    const { services } = (await setUpSharedTrip()).phone;
    services.settings.getState().updateReminders(OWNER.id, CUSTOM);

    await services.session.deleteAccount();

    expect(services.settings.getState().remindersByUserId).toEqual({});
  });

  it('of version 1 stay with the signed-in user, as does their consent, and skip a new user', async () => {
    const { phone } = await setUpSharedTrip();

    await upgradeFromVersion1(phone);
    await switchUser(phone, COMPANION);

    expect(getPreferences(phone, OWNER)).toEqual(CUSTOM);
    expect(getPreferences(phone, COMPANION)).toEqual(DEFAULTS);
    expect(phone.services.settings.getState().aiConsentUserIds).toEqual([OWNER.id]);
  });

  it('of version 1 wait for a returning user if nobody is signed in', async () => {
    const { phone } = await setUpSharedTrip();
    await phone.services.session.signOut();

    await upgradeFromVersion1(phone);
    await switchUser(phone, COMPANION);
    await switchUser(phone, OWNER);

    expect(getPreferences(phone, OWNER)).toEqual(CUSTOM);
    expect(getPreferences(phone, COMPANION)).toEqual(DEFAULTS);
  });
});
