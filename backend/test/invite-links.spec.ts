import { JOIN_BUTTON_LABEL, MAX_TRIP_MEMBERS, type CompanionRole } from '@daybyday/core';
import { eq, sql } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { tripLinks } from '../src/links/trip-links.table.ts';
import { startAccountsServer } from './support/accounts-server.ts';
import { createAccount } from './support/test-accounts.ts';
import { createLink, listLinks, revokeLink } from './support/test-links.ts';
import { createSharedTrip, redeemCode } from './support/test-members.ts';
import { createMember } from './support/test-trips.ts';

const server = await startAccountsServer();
afterAll(server.stopServer);

async function createLinkedTrip(role: CompanionRole = 'editor', tripOptions = {}) {
  const trip = await createSharedTrip(server, tripOptions);
  const link = await createLink(trip.owner, trip.tripId, { kind: 'invite', role });
  return { trip, link, user: await server.createUser('Sam') };
}

async function ageLink(linkId: string, dayCount: number) {
  const expiresAt = sql`${tripLinks.expiresAt} - make_interval(days => ${dayCount})`;
  await server.orm.update(tripLinks).set({ expiresAt }).where(eq(tripLinks.id, linkId));
}

describe('joining by an invite link', () => {
  it.each(['editor', 'viewer'] as const)('admits several people as %s', async (role) => {
    const { trip, link, user } = await createLinkedTrip(role);
    const users = [user, await server.createUser()];

    await Promise.all(users.map((joiningUser) => redeemCode(joiningUser, link.token)));

    expect(await trip.listCompanions()).toMatchObject([
      { role, status: 'active' },
      { role, status: 'active' },
    ]);
  });

  it('takes the whole chat message that holds the link', async () => {
    const { trip, link, user } = await createLinkedTrip();

    const response = await redeemCode(user, `Join “Lisbon” on Day By Day Trip: ${link.url}.\n`);

    expect(response.body).toEqual({ tripId: trip.tripId });
  });

  it("leaves an existing member's role unchanged", async () => {
    const { trip, link } = await createLinkedTrip('editor');
    const viewer = await trip.addCompanion('viewer');

    await redeemCode(viewer, link.token).expect(200);

    expect(await trip.listCompanions()).toMatchObject([{ role: 'viewer' }]);
  });

  it('gives a viewer who leaves and rejoins their earlier id and role', async () => {
    const { trip, link } = await createLinkedTrip('editor');
    const viewer = await trip.addCompanion('viewer');
    await trip.removeMember(viewer.memberId, viewer);

    await redeemCode(viewer, link.token);

    expect(await trip.listCompanions()).toMatchObject([
      { id: viewer.memberId, role: 'viewer', status: 'active' },
    ]);
  });

  it("replaces the emailed invite to the user's confirmed address", async () => {
    const { trip, link, user } = await createLinkedTrip('viewer');
    const { memberId } = await trip.createInvite('editor', user.email);

    await redeemCode(user, link.token);

    expect(await trip.listCompanions()).toMatchObject([
      { id: memberId, role: 'viewer', status: 'active' },
    ]);
  });

  it('leaves the emailed invite to an address that the user has not confirmed', async () => {
    const { trip, link } = await createLinkedTrip();
    const { email } = await trip.createInvite();

    await redeemCode(await createAccount(server, { email }), link.token);

    const statuses = (await trip.listCompanions()).map(({ status }) => status);
    expect(statuses.sort()).toEqual(['active', 'pending']);
  });

  it('admits one of two people who join together for the last membership', async () => {
    const { trip, link, user } = await createLinkedTrip();
    for (let memberCount = 1; memberCount < MAX_TRIP_MEMBERS - 1; memberCount++) {
      await createMember(server, trip.tripId, 'viewer');
    }
    const users = [user, await server.createUser()];

    const responses = await Promise.all(users.map((other) => redeemCode(other, link.token)));

    expect(responses.flatMap(({ body }) => body.errorCode ?? [])).toEqual(['too_many_members']);
  });

  it.each([
    [13, undefined],
    [14, 'invite_expired'],
  ])('answers a link that is %i days old with errorCode %s', async (dayCount, errorCode) => {
    const { link, user } = await createLinkedTrip();
    await ageLink(link.id, dayCount);

    expect((await redeemCode(user, link.token)).body.errorCode).toBe(errorCode);
  });

  it.each(['view', 'calendar'] as const)('refuses the token of a %s link', async (kind) => {
    const { trip, user } = await createLinkedTrip();
    const { token } = await createLink(trip.owner, trip.tripId, { kind });

    expect((await redeemCode(user, token)).body.errorCode).toBe('invalid_code');
  });
});

describe('an invite link', () => {
  it('is refused once the owner revokes it', async () => {
    const { trip, link, user } = await createLinkedTrip();

    await revokeLink(trip.owner, trip.tripId, link.id).expect(204);

    expect((await redeemCode(user, link.token)).body.errorCode).toBe('invalid_code');
  });

  it('is revoked when someone is removed', async () => {
    const { trip, link } = await createLinkedTrip();
    const companion = await trip.addCompanion();

    await trip.removeMember(companion.memberId);

    expect((await redeemCode(companion, link.token)).body.errorCode).toBe('invalid_code');
  });

  it('is revoked when the trip is transferred', async () => {
    const { trip, link } = await createLinkedTrip();
    const { memberId } = await trip.addCompanion();

    await trip.owner.http.put(`${trip.path}/owner`).send({ memberId }).expect(204);

    expect(await server.orm.$count(tripLinks, eq(tripLinks.id, link.id))).toBe(0);
  });

  it('is not listed once it has expired', async () => {
    const { trip, link } = await createLinkedTrip();

    await ageLink(link.id, 14);

    expect(await listLinks(trip.owner, trip.tripId)).toEqual([]);
  });
});

describe("an invite link's page", () => {
  it('opens the app, and names the button on Trips', async () => {
    const { link } = await createLinkedTrip();

    const { text } = await server.http.get(link.path).expect(200);

    expect(text).toContain(`href="daybyday://join/${link.token}"`);
    expect(text).toContain(`“${JOIN_BUTTON_LABEL}”`);
  });

  it("shows the owner's name and the title as text", async () => {
    const { link } = await createLinkedTrip('editor', { title: '<b>Porto', ownerName: '<i>Al' });

    const { text } = await server.http.get(link.path);

    expect(text).toContain('&lt;i&gt;Al invited you to “&lt;b&gt;Porto”');
  });

  it('says that the invite has expired, without naming the trip', async () => {
    const { link } = await createLinkedTrip();
    await ageLink(link.id, 14);

    const { text } = await server.http.get(link.path).expect(410);

    expect(text).toContain('This invite has expired');
    expect(text).not.toContain('Lisbon');
  });
});
