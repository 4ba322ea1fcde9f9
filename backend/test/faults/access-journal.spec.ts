import { afterAll, describe, expect, it } from 'vitest';
import { CONFIRMATION_CODE } from '../../../dev/seed/read-latest-code.ts';
import { AccessJournal } from '../../src/access-journal/access-journal.ts';
import {
  backUpServer,
  startRestorableServer,
  startRestoredServer,
} from '../support/restorable-server.ts';
import {
  createAccount,
  createEmail,
  PASSWORD,
  refreshSession,
  signIn,
} from '../support/test-accounts.ts';
import { createSharedTrip, listTrips } from '../support/test-members.ts';
import { confirmReset, NEW_PASSWORD, receiveResetCode } from '../support/test-password-reset.ts';
import { pushOps } from '../support/test-trips.ts';

// A restore takes seconds, so all tests read the result of this one.
const server = await startRestorableServer(afterAll);
const [deleted, changed, reset, moved, disowned, signedUpAgain] = await Promise.all(
  Array.from({ length: 6 }, () => createAccount(server)),
);
await server.waitForTasks();
const [trip, deletedTrip, transferredTrip, orphanedTrip] = await Promise.all(
  Array.from({ length: 4 }, () => createSharedTrip(server)),
);
const [removed, demoted, rejoined] = await Promise.all([1, 2, 3].map(() => trip.addCompanion()));
await trip.removeMember(rejoined.memberId).expect(204);
await trip.addCompanion('editor', rejoined);
const successor = await transferredTrip.addCompanion();
const orphanedCompanion = await orphanedTrip.addCompanion();

const backupDirectory = await backUpServer(server, afterAll);

async function changeEmail({ http }, email: string) {
  await http.post('/users/me/email').send({ email, password: PASSWORD }).expect(204);
  const code = server.getLatestCode(email, CONFIRMATION_CODE);
  await http.post('/users/me/email/confirm').send({ code }).expect(200);
}

async function transferAndDeleteOwner({ owner, path }, { memberId }) {
  await owner.http.put(`${path}/owner`).send({ memberId }).expect(204);
  await owner.http.delete('/users/me').expect(204);
}

const deletedEmail = createEmail();
await changeEmail(deleted, deletedEmail);
await deleted.http.delete('/users/me').expect(204);
await signedUpAgain.http.delete('/users/me').expect(204);
await changed.http
  .put('/users/me/password')
  .send({ currentPassword: PASSWORD, newPassword: NEW_PASSWORD })
  .expect(204);
await confirmReset(server, reset.email, await receiveResetCode(server, reset.email)).expect(200);
await server.http.post(server.getLatestCode(disowned.email, /\/disown-email\S+/)).expect(200);
await changeEmail(moved, disowned.email);
await trip.removeMember(removed.memberId).expect(204);
await trip.owner.http
  .patch(`${trip.path}/members/${demoted.memberId}`)
  .send({ role: 'viewer' })
  .expect(204);
await pushOps(deletedTrip.owner, deletedTrip.tripId, [
  { op: 'delete', entity: 'trip', id: deletedTrip.tripId, before: null, after: null },
]);
await transferAndDeleteOwner(transferredTrip, successor);
await transferAndDeleteOwner(orphanedTrip, await orphanedTrip.addCompanion());

const restored = await startRestoredServer(backupDirectory, server, afterAll);

async function listRestoredTrips(user) {
  return listTrips(await restored.authenticateUser(user));
}

async function getRestoredProfile(user) {
  const { http } = await restored.authenticateUser(user);
  return (await http.get('/users/me').expect(200)).body;
}

describe('a restore with the access journal', () => {
  it("deletes an account again, and tells the account's phones", async () => {
    await signIn(restored, deleted.email).expect(401);
    expect((await refreshSession(restored, deleted.refreshToken)).body.errorCode).toBe(
      'account_deleted',
    );
  });

  it.each([
    ['changed', changed],
    ['reset', reset],
  ])('accepts only the later of a %s password', async (_name, { email }) => {
    await signIn(restored, email).expect(401);
    await signIn(restored, email, NEW_PASSWORD).expect(200);
  });

  it('keeps an address disowned', async () => {
    expect((await getRestoredProfile(disowned)).emailStatus).toBe('disowned');
  });

  it('keeps a changed address, although the backup gives it to another account', async () => {
    expect((await getRestoredProfile(moved)).email).toBe(disowned.email);
  });

  it('keeps the trip from a removed member', async () => {
    const { http } = await restored.authenticateUser(removed);

    await http.get(trip.path).expect(403);
  });

  it("tells a removed member's phones", async () => {
    expect(await listRestoredTrips(removed)).toMatchObject([{ removalReason: 'member_removed' }]);
  });

  it("does not give a deleted account's id to a new one", async () => {
    const { id, email, accessToken } = signedUpAgain;

    const account = await createAccount(restored, { email, earlierAccessTokens: [accessToken] });

    expect(account.id).not.toBe(id);
  });

  it('keeps a demoted editor a viewer', async () => {
    expect(await listRestoredTrips(demoted)).toMatchObject([{ role: 'viewer' }]);
  });

  it('leaves a member who rejoined before the backup', async () => {
    expect(await listRestoredTrips(rejoined)).toMatchObject([{ role: 'editor', isRemoved: false }]);
  });

  it('deletes a trip again', async () => {
    expect(await listRestoredTrips(deletedTrip.owner)).toMatchObject([{ isRemoved: true }]);
  });

  it('keeps a trip that was transferred before its owner was deleted', async () => {
    expect(await listRestoredTrips(successor)).toMatchObject([{ role: 'owner', isRemoved: false }]);
  });

  it('leaves such a trip on the phones if its new owner is newer than the backup', async () => {
    expect(await listRestoredTrips(orphanedCompanion)).toEqual([]);
  });
});

it("keeps no deleted account's address in the journal", async () => {
  const text = JSON.stringify(await server.application.get(AccessJournal).readEntries());

  expect(text).toContain(deleted.id);
  expect(text).not.toContain(deletedEmail);
});
