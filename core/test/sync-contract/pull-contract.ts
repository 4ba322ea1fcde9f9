import { expect, it } from 'vitest';
import { buildCreateOp, buildDeleteOp, createId } from '../../src/index.ts';
import { createSyncedTrip, pushChangeSets, type SyncServer } from './sync-server.ts';

export function definePullTests(server: SyncServer) {
  it('returns a new trip with its days and its owner', async () => {
    const { owner, tripId } = await createSyncedTrip(server);

    const { records } = await owner.pullTrip(tripId);

    expect(records).toMatchObject({
      trip: [{ id: tripId, title: 'Lisbon', ownerId: owner.id }],
      day: [{ tripId }, { tripId }, { tripId }],
      tripMember: [{ userId: owner.id, role: 'owner', status: 'active' }],
    });
  });

  it('returns an edit that was made before the last pull and uploaded after it', async () => {
    const trip = await createSyncedTrip(server);
    const { version } = await trip.owner.pullTrip(trip.tripId);
    await pushChangeSets(
      trip.owner,
      trip.buildEventEdit({ title: 'Tram' }, '2027-05-02T12:00:00Z'),
    );

    const { records } = await trip.owner.pullTrip(trip.tripId, version);

    expect(records).toMatchObject({ event: [{ title: 'Tram' }], day: [], tripMember: [] });
  });

  it('returns a deleted record as a tombstone', async () => {
    const trip = await createSyncedTrip(server);
    const ops = [buildDeleteOp(trip.state, 'event', trip.eventId)];

    await pushChangeSets(trip.owner, trip.buildChangeSet({ ops }));

    expect(await trip.pullEvent()).toMatchObject({ isDeleted: true });
  });

  it("omits another user's private attachment, and not their ticket", async () => {
    const trip = await createSyncedTrip(server);
    const { client: editor } = await trip.addMember();
    const ticketOp = buildCreateOp(trip.state, 'attachment', createId(), { eventId: trip.eventId });
    const privateOp = buildCreateOp(trip.state, 'attachment', createId(), {});
    await pushChangeSets(trip.owner, trip.buildChangeSet({ ops: [ticketOp, privateOp] }));

    const state = await trip.pullState(editor);

    expect([...state.attachment.keys()]).toEqual([ticketOp.id]);
  });
}

export function defineListTests(server: SyncServer) {
  it("lists each of the user's trips with its version and the user's role", async () => {
    const trip = await createSyncedTrip(server);
    const { client: viewer } = await trip.addMember('viewer');
    const { version } = await viewer.pullTrip(trip.tripId);

    const { trips } = await viewer.listTrips();

    expect(trips).toEqual([{ id: trip.tripId, version, role: 'viewer', isRemoved: false }]);
  });

  it('lists nothing while the cursor is current', async () => {
    const { owner } = await createSyncedTrip(server);
    const { cursor } = await owner.listTrips();

    expect(await owner.listTrips(cursor)).toMatchObject({ cursor, trips: [] });
  });

  it('lists a trip again after an edit', async () => {
    const trip = await createSyncedTrip(server);
    const previousList = await trip.owner.listTrips();
    await pushChangeSets(trip.owner, trip.buildEventEdit({ title: 'Tram' }));

    const { trips } = await trip.owner.listTrips(previousList.cursor);

    expect(trips[0].version).toBeGreaterThan(previousList.trips[0].version);
  });

  it('tells the owner and each member that a trip was deleted', async () => {
    const trip = await createSyncedTrip(server);
    const { client: editor } = await trip.addMember();
    const ops = [buildDeleteOp(trip.state, 'trip', trip.tripId)];

    await pushChangeSets(trip.owner, trip.buildChangeSet({ ops }));

    const expectedList = { trips: [{ isRemoved: true, removalReason: 'trip_deleted' }] };
    expect(await trip.owner.listTrips()).toMatchObject(expectedList);
    expect(await editor.listTrips()).toMatchObject(expectedList);
  });

  it('tells a removed member why the trip is gone', async () => {
    const trip = await createSyncedTrip(server);
    const { client, removeMember } = await trip.addMember();

    await removeMember();

    const { trips } = await client.listTrips();
    expect(trips).toMatchObject([{ isRemoved: true, removalReason: 'member_removed' }]);
  });
}
