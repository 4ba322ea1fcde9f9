import { buildUpdateOps, createChangeSet, findTrip, listRecentChanges } from '@daybyday/core';
import { afterAll, describe, expect, it } from 'vitest';
import { startAccountsServer } from './support/accounts-server.ts';
import {
  createSharedTrip,
  listTrips,
  redeemCode,
  type SharedTrip,
} from './support/test-members.ts';
import type { TestUser } from './support/test-server.ts';
import { buildChangeSet, pullState, pushChangeSets, pushOps } from './support/test-trips.ts';

const server = await startAccountsServer();
afterAll(server.stopServer);

function editEvent(user: TestUser, { tripId, state, eventId }: SharedTrip) {
  return pushOps(user, tripId, buildUpdateOps(state, 'event', eventId, { title: 'Castle' }));
}

function changeRole({ owner, path }: SharedTrip, memberId: string, role: string) {
  return owner.http.patch(`${path}/members/${memberId}`).send({ role });
}

function transferOwnership({ owner, path }: SharedTrip, memberId: string) {
  return owner.http.put(`${path}/owner`).send({ memberId });
}

describe('role change', () => {
  it("applies to the companion's next write", async () => {
    const trip = await createSharedTrip(server);
    const companion = await trip.addCompanion('editor');

    await changeRole(trip, companion.memberId, 'viewer').expect(204);

    expect((await editEvent(companion, trip)).status).toBe(403);
  });

  it('applies to an invite that was already sent', async () => {
    const trip = await createSharedTrip(server);
    const { memberId, code } = await trip.createInvite('editor');
    const user = await server.createUser();

    await changeRole(trip, memberId, 'viewer');
    await redeemCode(user, code);

    expect(await listTrips(user)).toMatchObject([{ role: 'viewer' }]);
  });

  it("is among the companion's recent changes", async () => {
    const trip = await createSharedTrip(server);
    const companion = await trip.addCompanion('editor');

    await changeRole(trip, companion.memberId, 'viewer');

    const state = await pullState(companion, trip.tripId);
    expect(listRecentChanges(state, companion.id, Date.now())).toContainEqual(
      expect.objectContaining({ fieldNames: ['role'], authorId: trip.owner.id }),
    );
  });

  it('cannot demote the owner', async () => {
    const trip = await createSharedTrip(server);
    const [ownerMemberId] = trip.state.tripMember.keys();

    expect((await changeRole(trip, ownerMemberId, 'editor')).status).toBe(403);
  });
});

describe('removal', () => {
  it.each([
    ['owner', 'member_removed'],
    ['companion', 'member_left'],
  ] as const)("by the %s tells the companion's devices %s", async (actorName, removalReason) => {
    const trip = await createSharedTrip(server);
    const companion = await trip.addCompanion('viewer');

    await trip
      .removeMember(companion.memberId, { owner: trip.owner, companion }[actorName])
      .expect(204);

    expect(await listTrips(companion)).toMatchObject([
      { id: trip.tripId, isRemoved: true, removalReason },
    ]);
  });

  it("refuses the member's queued edits for that trip only", async () => {
    const [trip, otherTrip] = [await createSharedTrip(server), await createSharedTrip(server)];
    const companion = await trip.addCompanion();
    await otherTrip.addCompanion('editor', companion);

    await trip.removeMember(companion.memberId);

    expect((await editEvent(companion, trip)).status).toBe(403);
    expect((await editEvent(companion, otherTrip)).body.results).toMatchObject([
      { status: 'applied' },
    ]);
  });

  it("keeps the member's name for their expenses and comments", async () => {
    const trip = await createSharedTrip(server);

    await trip.removeMember((await trip.addCompanion()).memberId);

    expect(await trip.listCompanions()).toMatchObject([{ displayName: 'Sam', status: 'removed' }]);
  });

  it('succeeds again when the response was lost', async () => {
    const trip = await createSharedTrip(server);
    const companion = await trip.addCompanion();
    await trip.removeMember(companion.memberId, companion);

    expect((await trip.removeMember(companion.memberId, companion)).status).toBe(204);
  });

  it('cannot remove the owner', async () => {
    const trip = await createSharedTrip(server);
    const [ownerMemberId] = trip.state.tripMember.keys();

    expect((await trip.removeMember(ownerMemberId)).status).toBe(403);
  });

  it("cannot reach another trip's member", async () => {
    const [trip, otherTrip] = [await createSharedTrip(server), await createSharedTrip(server)];
    const { memberId } = await otherTrip.addCompanion();

    expect((await trip.removeMember(memberId)).status).toBe(404);
  });
});

describe('ownership transfer', () => {
  it('makes the companion the owner and the owner an editor', async () => {
    const trip = await createSharedTrip(server);
    const companion = await trip.addCompanion('viewer');

    await transferOwnership(trip, companion.memberId).expect(204);

    expect(findTrip(await pullState(companion, trip.tripId))?.ownerId).toBe(companion.id);
    expect(await listTrips(companion)).toMatchObject([{ role: 'owner' }]);
    expect(await listTrips(trip.owner)).toMatchObject([{ role: 'editor' }]);
  });

  it("does not block undoing the trip's latest edit", async () => {
    const trip = await createSharedTrip(server);
    const { tripId, owner, state } = trip;
    const edit = buildChangeSet(tripId, buildUpdateOps(state, 'trip', tripId, { title: 'Porto' }));
    await pushChangeSets(owner, [edit]);
    await transferOwnership(trip, (await trip.addCompanion()).memberId).expect(204);

    const undo = createChangeSet({ tripId, appliedAt: edit.appliedAt, undoneChangeSetId: edit.id });
    const response = await pushChangeSets(owner, [undo]);

    expect(response.body.results).toMatchObject([{ status: 'applied' }]);
  });

  it('rejects a pending member', async () => {
    const trip = await createSharedTrip(server);

    expect((await transferOwnership(trip, (await trip.createInvite()).memberId)).status).toBe(400);
  });

  it('rejects a removed member', async () => {
    const trip = await createSharedTrip(server);
    const { memberId } = await trip.addCompanion();
    await trip.removeMember(memberId);

    expect((await transferOwnership(trip, memberId)).status).toBe(404);
  });

  it('applies only one of two concurrent transfers', async () => {
    const trip = await createSharedTrip(server);
    const companions = [await trip.addCompanion(), await trip.addCompanion()];

    const responses = await Promise.all(
      companions.map(({ memberId }) => transferOwnership(trip, memberId)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 403]);
  });
});
