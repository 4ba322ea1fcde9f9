import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { buildCreateOp, buildUpdateOps, createId, listLiveRecords } from '@daybyday/core';
import { eq, sql } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { changeSets } from '../src/trips/change-sets.table.ts';
import { startAccountsServer } from './support/accounts-server.ts';
import { createAccount, refreshSession, signIn } from './support/test-accounts.ts';
import { createAttachment, downloadFile } from './support/test-media.ts';
import { createSharedTrip, listTrips, redeemCode } from './support/test-members.ts';
import type { TestUser } from './support/test-server.ts';
import { createTrip, pullState, pushOps } from './support/test-trips.ts';

const server = await startAccountsServer();
afterAll(server.stopServer);

function deleteAccount(user: TestUser) {
  return user.http.delete('/users/me').expect(204);
}

async function listTablesContaining(text: string) {
  const { rows } = await server.orm.execute<{ name: string }>(
    sql`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`,
  );
  const tableNames = [];
  for (const { name } of rows) {
    const { rowCount } = await server.orm.execute(
      sql`SELECT FROM ${sql.identifier(name)} record WHERE strpos(record::text, ${text}) > 0`,
    );
    if (rowCount) {
      tableNames.push(name);
    }
  }
  return tableNames;
}

describe('account deletion', () => {
  it("leaves the account's name and address and its own trip's text in no table", async () => {
    const marker = createId();
    const account = await createAccount(server, {
      email: `${marker}@example.com`,
      displayName: marker,
    });
    await createTrip(account, { title: marker, events: [{ note: marker }] });
    const [currentTrip, formerTrip] = [
      await createSharedTrip(server),
      await createSharedTrip(server),
    ];
    await currentTrip.addCompanion('editor', account);
    await formerTrip.removeMember((await formerTrip.addCompanion('editor', account)).memberId);
    expect(await listTablesContaining(marker)).toContain('trip_members');

    await deleteAccount(account);

    expect(await listTablesContaining(marker)).toEqual([]);
  });

  it.each([false, true])(
    'leaves personal packing items in no table (hasLeft: %s)',
    async (hasLeft) => {
      const text = createId();
      const { tripId, addCompanion, removeMember } = await createSharedTrip(server);
      const companion = await addCompanion();
      const state = await pullState(companion, tripId);
      await pushOps(companion, tripId, [
        buildCreateOp(state, 'personalPackingItem', createId(), { text }),
      ]);
      if (hasLeft) {
        await removeMember(companion.memberId);
      }
      expect(await listTablesContaining(text)).toContain('personal_packing_items');

      await deleteAccount(companion);

      expect(await listTablesContaining(text)).toEqual([]);
    },
  );

  it("revokes the account's access tokens", async () => {
    const account = await createAccount(server);

    await deleteAccount(account);

    expect((await account.http.get('/trips')).status).toBe(401);
  });

  it("is reported to the user's other device by its next refresh", async () => {
    const account = await createAccount(server);
    const secondDevice = await signIn(server, account.email);

    await deleteAccount(account);

    const response = await refreshSession(server, secondDevice.body.refreshToken);
    expect(response.body).toMatchObject({ statusCode: 401, errorCode: 'account_deleted' });
  });

  it('cannot revoke an invite to its address, which sign-up does not verify', async () => {
    const { email, code } = await (await createSharedTrip(server)).createInvite();

    await deleteAccount(await createAccount(server, { email }));

    expect((await redeemCode(await server.createUser(), code)).status).toBe(200);
  });

  it('lets the address register again, with no trips', async () => {
    const companion = await (await createSharedTrip(server)).addCompanion();

    await deleteAccount(companion);

    expect(await listTrips(await createAccount(server, { email: companion.email }))).toEqual([]);
  });

  it("completes for two members of each other's trips at once", async () => {
    const [firstTrip, secondTrip] = [
      await createSharedTrip(server),
      await createSharedTrip(server),
    ];
    await firstTrip.addCompanion('editor', secondTrip.owner);
    await secondTrip.addCompanion('editor', firstTrip.owner);

    const responses = await Promise.all(
      [firstTrip, secondTrip].map(({ owner }) => owner.http.delete('/users/me')),
    );

    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  });

  it('is explained on a public web page', async () => {
    const response = await server.http.get('/delete-account').expect('Content-Type', /html/);

    expect(response.text).toContain('go to Settings, choose “Delete account”');
  });
});

describe("deletion of an owner's account", () => {
  it("tells companions' devices that the trip was deleted", async () => {
    const trip = await createSharedTrip(server);
    const companion = await trip.addCompanion();

    await deleteAccount(trip.owner);

    expect(await listTrips(companion)).toMatchObject([
      { isRemoved: true, removalReason: 'trip_deleted' },
    ]);
  });

  it("deletes the trip's files", async () => {
    const { owner, tripId } = await createSharedTrip(server);
    await createAttachment(owner, tripId, 'Boarding pass');

    await deleteAccount(owner);

    expect(existsSync(join(server.config.MEDIA_DIRECTORY, tripId))).toBe(false);
  });

  it('keeps a trip that was transferred first', async () => {
    const trip = await createSharedTrip(server);
    const companion = await trip.addCompanion();
    await trip.owner.http.put(`${trip.path}/owner`).send({ memberId: companion.memberId });

    await deleteAccount(trip.owner);

    expect(await listTrips(companion)).toMatchObject([{ role: 'owner', isRemoved: false }]);
  });
});

describe("deletion of a companion's account", () => {
  async function deleteCommentAuthor() {
    const trip = await createSharedTrip(server);
    const companion = await trip.addCompanion();
    const commentOp = buildCreateOp(trip.state, 'comment', createId(), {
      eventId: trip.eventId,
      text: 'Go early',
    });
    await pushOps(companion, trip.tripId, [commentOp]).expect(200);
    await deleteAccount(companion);
    return { trip, companion };
  }

  it('anonymises their member record', async () => {
    const { trip, companion } = await deleteCommentAuthor();

    expect(await trip.listCompanions()).toMatchObject([
      { id: companion.memberId, status: 'removed', displayName: 'Former member', inviteEmail: '' },
    ]);
  });

  it('anonymises a name that they took over', async () => {
    const trip = await createSharedTrip(server);
    const companion = await trip.addCompanion();
    const traveller = { name: 'Robin', claimedByMemberId: companion.memberId };
    const travellerOp = buildCreateOp(trip.state, 'namedTraveller', createId(), traveller);
    await pushOps(trip.owner, trip.tripId, [travellerOp]).expect(200);

    await deleteAccount(companion);

    const { namedTraveller } = await pullState(trip.owner, trip.tripId);
    expect(listLiveRecords(namedTraveller)).toMatchObject([{ name: 'Former member' }]);
  });

  it('keeps their comments', async () => {
    const { trip } = await deleteCommentAuthor();

    const state = await pullState(trip.owner, trip.tripId);
    expect(listLiveRecords(state.comment)).toMatchObject([{ text: 'Go early' }]);
  });

  it('deletes their change-set history', async () => {
    const { companion } = await deleteCommentAuthor();

    expect(await server.orm.$count(changeSets, eq(changeSets.authorId, companion.id))).toBe(0);
  });

  it('deletes their private files, even in a trip that they have left', async () => {
    const trip = await createSharedTrip(server);
    const companion = await trip.addCompanion();
    await createAttachment(companion, trip.tripId, 'Private');
    await trip.removeMember(companion.memberId, companion);

    await deleteAccount(companion);

    expect(await readdir(join(server.config.MEDIA_DIRECTORY, trip.tripId))).toEqual([]);
  });

  it('keeps the tickets that they shared', async () => {
    const { owner, tripId, eventId, addCompanion } = await createSharedTrip(server);
    const companion = await addCompanion();
    const ticketId = await createAttachment(companion, tripId, 'Ticket');
    const state = await pullState(companion, tripId);
    await pushOps(companion, tripId, buildUpdateOps(state, 'attachment', ticketId, { eventId }));

    await deleteAccount(companion);

    expect(String((await downloadFile(owner, tripId, ticketId)).body)).toBe('Ticket');
  });
});
