import { expect, it } from 'vitest';
import { buildDeleteOp } from '../../src/index.ts';
import { buildTripOps } from '../build-trip.ts';
import { createSyncedTrip, FORBIDDEN, pushChangeSets, type SyncServer } from './sync-server.ts';

export function defineAccessTests(server: SyncServer) {
  it("refuses a viewer's push", async () => {
    const trip = await createSyncedTrip(server);
    const { client: viewer } = await trip.addMember('viewer');

    const push = pushChangeSets(viewer, trip.buildEventEdit({ title: 'Tram' }));

    await expect(push).rejects.toMatchObject(FORBIDDEN);
    expect(await trip.pullEvent()).toMatchObject({ title: 'Castle' });
  });

  it("refuses a non-member's push and pull", async () => {
    const trip = await createSyncedTrip(server);
    const nonMember = await server.createClient();

    const push = pushChangeSets(nonMember, trip.buildEventEdit({ title: 'Tram' }));

    await expect(push).rejects.toMatchObject(FORBIDDEN);
    await expect(nonMember.pullTrip(trip.tripId)).rejects.toMatchObject(FORBIDDEN);
  });

  it("refuses a removed member's push and pull", async () => {
    const trip = await createSyncedTrip(server);
    const { client, removeMember } = await trip.addMember();
    await removeMember();

    const push = pushChangeSets(client, trip.buildEventEdit({ title: 'Tram' }));

    await expect(push).rejects.toMatchObject(FORBIDDEN);
    await expect(client.pullTrip(trip.tripId)).rejects.toMatchObject(FORBIDDEN);
  });

  it('answers a repeated set after its author became a viewer', async () => {
    const trip = await createSyncedTrip(server);
    const { client, changeRole } = await trip.addMember();
    const edit = trip.buildEventEdit({ title: 'Tram' });
    await pushChangeSets(client, edit);
    await changeRole('viewer');

    expect(await pushChangeSets(client, edit)).toMatchObject([{ status: 'applied' }]);
  });

  it("still refuses a viewer's set when a copy arrives after they became an editor", async () => {
    const trip = await createSyncedTrip(server);
    const { client, changeRole } = await trip.addMember('viewer');
    const edit = trip.buildEventEdit({ title: 'Tram' });
    await expect(pushChangeSets(client, edit)).rejects.toMatchObject(FORBIDDEN);
    await changeRole('editor');

    expect(await pushChangeSets(client, edit)).toMatchObject([{ errorCode: 'forbidden' }]);
  });

  it('answers a repeated deletion of the trip', async () => {
    const trip = await createSyncedTrip(server);
    const deletion = trip.buildChangeSet({ ops: [buildDeleteOp(trip.state, 'trip', trip.tripId)] });
    await pushChangeSets(trip.owner, deletion);

    expect(await pushChangeSets(trip.owner, deletion)).toMatchObject([{ status: 'applied' }]);
  });

  it("refuses to create a trip with a deleted trip's id", async () => {
    const { owner, tripId, state, buildChangeSet } = await createSyncedTrip(server);
    await pushChangeSets(owner, buildChangeSet({ ops: [buildDeleteOp(state, 'trip', tripId)] }));

    const push = pushChangeSets(owner, buildChangeSet(buildTripOps({ id: tripId })));

    await expect(push).rejects.toMatchObject(FORBIDDEN);
  });

  it("rejects an op that names another trip's record", async () => {
    const [trip, otherTrip] = [await createSyncedTrip(server), await createSyncedTrip(server)];
    const { ops } = otherTrip.buildEventEdit({ title: 'Tram' });

    const results = await pushChangeSets(trip.owner, trip.buildChangeSet({ ops }));

    expect(results).toMatchObject([{ errorCode: 'unknown_record' }]);
    expect(await otherTrip.pullEvent()).toMatchObject({ title: 'Castle' });
  });
}
