import { createId } from '@daybyday/core';
import { afterAll, describe, expect, it } from 'vitest';
import { users } from '../../src/users/users.table.ts';
import {
  backUpServer,
  startRestorableServer,
  startRestoredServer,
} from '../support/restorable-server.ts';
import { createAccount, PASSWORD, signIn } from '../support/test-accounts.ts';
import { createSharedTrip, listTrips, redeemCode } from '../support/test-members.ts';
import { confirmReset, NEW_PASSWORD, receiveResetCode } from '../support/test-password-reset.ts';

// A restore takes seconds, so the tests share this one, each with an account or a trip of its own.
const server = await startRestorableServer(afterAll);
const deviceId = createId();
const [confirmed, resetting] = [
  await createAccount(server, { deviceId }),
  await createAccount(server),
];
await server.orm.update(users).set({ emailStatus: 'confirmed' });
const unconfirmed = await createAccount(server, { deviceId });

async function createTripWithCompanion() {
  const trip = await createSharedTrip(server);
  return { ...trip, companion: await trip.addCompanion() };
}
const [waitingTrip, offeredTrip, resentTrip] = await Promise.all(
  [1, 2, 3].map(createTripWithCompanion),
);
const removed = await offeredTrip.addCompanion();

const backupDirectory = await backUpServer(server, afterAll);
await offeredTrip.removeMember(removed.memberId).expect(204);
const { body: ownerCopy } = await offeredTrip.owner.http.get(offeredTrip.path);
const restored = await startRestoredServer(backupDirectory, undefined, afterAll);

async function getPullStatus(user, { path }) {
  const { http } = await restored.authenticateUser(user);
  return (await http.get(path)).status;
}

describe('a restore without the access journal', () => {
  it("refuses the backup's password, even on a known phone", async () => {
    const { body } = await signIn(restored, confirmed.email, PASSWORD, deviceId);

    expect(body).toMatchObject({ statusCode: 403, errorCode: 'password_expired' });
  });

  it('accepts the password of a later reset', async () => {
    const { email } = resetting;

    await confirmReset(restored, email, await receiveResetCode(restored, email)).expect(200);

    await signIn(restored, email, NEW_PASSWORD).expect(200);
  });

  it("accepts an unconfirmed account's password only on a known phone", async () => {
    await signIn(restored, unconfirmed.email, PASSWORD, createId()).expect(403);
    await signIn(restored, unconfirmed.email, PASSWORD, deviceId).expect(200);
  });

  it('keeps a trip from its companions, without removing it from their phones', async () => {
    expect(await getPullStatus(waitingTrip.companion, waitingTrip)).toBe(403);
    expect(await listTrips(await restored.authenticateUser(waitingTrip.companion))).toEqual([]);
  });

  it("admits only the companions whom the owner's copy names", async () => {
    const { tripId, owner, companion } = offeredTrip;
    const { http } = await restored.authenticateUser(owner);

    await http
      .post('/sync/recovery')
      .send({ ...ownerCopy, tripId, isLastBatch: true })
      .expect(200);

    expect(await getPullStatus(companion, offeredTrip)).toBe(200);
    expect(await getPullStatus(removed, offeredTrip)).toBe(403);
  });

  it('lets an owner who has no copy resend the invite', async () => {
    const { path, owner, companion } = resentTrip;
    const { http } = await restored.authenticateUser(owner);

    await http.post(`${path}/members/${companion.memberId}/resend`).expect(204);
    await redeemCode(
      await restored.authenticateUser(companion),
      restored.getLatestCode(companion.email),
    );

    expect(await getPullStatus(companion, resentTrip)).toBe(200);
  });
});
