import { OWNER } from '@daybyday/core/test/build-trip';
import { DROP_RESPONSE, interceptRoute } from '../../test/sync/request-faults';
import { setUpSharedTrip, TRIP_ID } from '../../test/sync/shared-trip';
import { getTripDirectory } from '../database/user-files';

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
