import { afterAll, describe, expect, it } from 'vitest';
import { startAccountsServer } from './support/accounts-server.ts';
import { createAccount } from './support/test-accounts.ts';
import { createAttachment } from './support/test-media.ts';
import { createSharedTrip, listTrips } from './support/test-members.ts';
import { createTrip } from './support/test-trips.ts';

const server = await startAccountsServer();
afterAll(server.stopServer);

describe('name change', () => {
  it('is stored in the profile', async () => {
    const user = await server.createUser();

    await user.http.patch('/users/me').send({ displayName: ' Samira ' }).expect(200);

    expect((await user.http.get('/users/me')).body.displayName).toBe('Samira');
  });

  it("reaches a companion's next incremental pull", async () => {
    const trip = await createSharedTrip(server);
    const companion = await trip.addCompanion('viewer');
    const [{ version }] = await listTrips(trip.owner);

    await companion.http.patch('/users/me').send({ displayName: 'Samira' });

    const response = await trip.owner.http.get(trip.path).query({ sinceVersion: version });
    expect(response.body.records.tripMember).toMatchObject([{ displayName: 'Samira' }]);
  });

  it('does not reach a trip that the user has left', async () => {
    const trip = await createSharedTrip(server);
    const companion = await trip.addCompanion();
    await trip.removeMember(companion.memberId, companion);

    await companion.http.patch('/users/me').send({ displayName: 'Samira' }).expect(200);

    expect(await trip.listCompanions()).toMatchObject([{ displayName: 'Sam' }]);
  });

  it('rejects a blank name', async () => {
    const user = await server.createUser();

    expect((await user.http.patch('/users/me').send({ displayName: ' ' })).status).toBe(400);
  });
});

describe('export', () => {
  it('holds the profile without its password hash', async () => {
    const account = await createAccount(server);

    const response = await account.http.get('/users/me/export');

    expect(response.body.user).toEqual((await account.http.get('/users/me')).body);
    expect(response.text).not.toContain('$2b$');
  });

  it('holds owned and shared trips in full', async () => {
    const sharedTrip = await createSharedTrip(server);
    const user = await sharedTrip.addCompanion('viewer');
    const ownTrip = await createTrip(user);

    const { body } = await user.http.get('/users/me/export');

    for (const { tripId } of [sharedTrip, ownTrip]) {
      expect(body.trips).toContainEqual((await user.http.get(`/trips/${tripId}`)).body);
    }
  });

  it('omits a trip from which the user was removed', async () => {
    const trip = await createSharedTrip(server);
    const companion = await trip.addCompanion();
    await trip.removeMember(companion.memberId);

    expect((await companion.http.get('/users/me/export')).body.trips).toEqual([]);
  });

  it("omits other members' private attachments", async () => {
    const trip = await createSharedTrip(server);
    const attachmentId = await createAttachment(await trip.addCompanion(), trip.tripId, 'Private');

    const response = await trip.owner.http.get('/users/me/export').expect(200);

    expect(response.text).not.toContain(attachmentId);
  });
});
