import { eq, sql } from 'drizzle-orm';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { inviteCodes } from '../src/members/invite-codes.table.ts';
import { startAccountsServer } from './support/accounts-server.ts';
import { createAccount, createClient } from './support/test-accounts.ts';
import { createSharedTrip, listTrips, redeemCode } from './support/test-members.ts';

const server = await startAccountsServer();
afterAll(server.stopServer);

async function createInvitedUser() {
  const trip = await createSharedTrip(server);
  return { trip, user: await server.createUser('Sam'), ...(await trip.createInvite('viewer')) };
}

async function ageCodes(memberId: string, dayCount: number) {
  const expiresAt = sql`${inviteCodes.expiresAt} - make_interval(days => ${dayCount})`;
  await server.orm.update(inviteCodes).set({ expiresAt }).where(eq(inviteCodes.memberId, memberId));
}

describe('invite redemption', () => {
  it('turns the pending member into the account that redeems the code', async () => {
    const { trip, user, memberId, code } = await createInvitedUser();

    await redeemCode(user, code).expect(200, { tripId: trip.tripId });

    expect(await trip.listCompanions()).toMatchObject([
      {
        id: memberId,
        userId: user.id,
        displayName: 'Sam',
        inviteEmail: user.email,
        role: 'viewer',
        status: 'active',
      },
    ]);
  });

  it('admits an Apple relay account that was invited at another address', async () => {
    const { trip, code } = await createInvitedUser();
    const credential = await server.buildCredential('apple', {
      email: `${trip.tripId}@privaterelay.appleid.com`,
    });
    const account = createClient(
      server,
      (await server.http.post('/auth/apple').send(credential)).body,
    );

    await redeemCode(account, code);

    expect(await listTrips(account)).toMatchObject([{ id: trip.tripId, isRemoved: false }]);
  });

  it('gives nothing to someone who registers the invited address without the code', async () => {
    const { trip, email } = await createInvitedUser();

    const account = await createAccount(server, { email });

    expect(await listTrips(account)).toEqual([]);
    expect((await account.http.get(trip.path)).status).toBe(403);
  });

  it('admits only one of two people who redeem a code together', async () => {
    const { user, code } = await createInvitedUser();
    const users = [user, await server.createUser()];

    const responses = await Promise.all(users.map((candidate) => redeemCode(candidate, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('succeeds again when the response was lost', async () => {
    const { trip, user, code } = await createInvitedUser();
    await redeemCode(user, code);

    expect((await redeemCode(user, code)).body).toEqual({ tripId: trip.tripId });
  });

  it('leaves the code unused when the owner tries it', async () => {
    const { trip, code } = await createInvitedUser();

    await redeemCode(trip.owner, code).expect(200);

    expect(await trip.listCompanions()).toMatchObject([{ status: 'pending' }]);
  });

  it.each([
    [13, undefined],
    [14, 'invite_expired'],
  ])('answers a code that is %i days old with errorCode %s', async (dayCount, errorCode) => {
    const { user, memberId, code } = await createInvitedUser();
    await ageCodes(memberId, dayCount);

    expect((await redeemCode(user, code)).body.errorCode).toBe(errorCode);
  });

  it('answers an expired code from version 1 with an errorCode that it knows', async () => {
    const { user, memberId, code } = await createInvitedUser();
    await ageCodes(memberId, 14);

    expect((await redeemCode(user, code, 1)).body.errorCode).toBe('invalid_code');
  });

  it("says on an expired code's page that the invite has expired", async () => {
    const { memberId, code } = await createInvitedUser();
    await ageCodes(memberId, 14);

    const { text } = await server.http.get('/invite').query({ code });

    expect(text).toContain('This invite has expired');
  });

  it('rejects the code of a deleted trip', async () => {
    const { trip, user, code } = await createInvitedUser();
    await trip.owner.http.delete('/users/me').expect(204);

    expect((await redeemCode(user, code)).body.errorCode).toBe('invalid_code');
  });

  it('does not let a removed member return with the code that they used', async () => {
    const trip = await createSharedTrip(server);
    const companion = await trip.addCompanion();
    await trip.removeMember(companion.memberId);

    expect((await redeemCode(companion, companion.code)).body.errorCode).toBe('invalid_code');
  });

  it('notifies the owner once', async () => {
    const { trip, user, code } = await createInvitedUser();

    await redeemCode(user, code);
    await redeemCode(user, code);

    const messages = server.pushGateway.sentMessages.filter(
      ({ payload }) => payload.tripId === trip.tripId,
    );
    expect(messages).toMatchObject([{ userId: trip.owner.id, payload: { kind: 'member_joined' } }]);
  });

  it('succeeds when the push gateway fails', async () => {
    const { user, code } = await createInvitedUser();
    vi.spyOn(server.pushGateway, 'send').mockRejectedValueOnce(new Error('Gateway unavailable'));

    expect((await redeemCode(user, code)).status).toBe(200);
  });
});

describe('a former member who rejoins', () => {
  async function createRejoinedMember() {
    const trip = await createSharedTrip(server);
    const companion = await trip.addCompanion('editor');
    await trip.removeMember(companion.memberId);
    await trip.addCompanion('viewer', companion);
    return { trip, companion };
  }

  it('keeps their member id and takes the new role', async () => {
    const { trip, companion } = await createRejoinedMember();

    expect(await trip.listCompanions()).toMatchObject([
      { id: companion.memberId, role: 'viewer', status: 'active' },
    ]);
  });

  it('is no longer told to remove the trip', async () => {
    const { companion } = await createRejoinedMember();

    expect(await listTrips(companion)).toMatchObject([{ isRemoved: false }]);
  });
});
