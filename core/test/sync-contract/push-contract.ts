import { expect, it } from 'vitest';
import { buildDeleteOp, buildSyncRequest, MAX_OPS_PER_SYNC_REQUEST } from '../../src/index.ts';
import { createSyncedTrip, pushChangeSets, type SyncServer } from './sync-server.ts';

export function definePushTests(server: SyncServer) {
  it('applies the sets of a request in order', async () => {
    const trip = await createSyncedTrip(server);
    const edits = [trip.buildEventEdit({ title: 'Tram' }), trip.buildEventEdit({ note: 'Early' })];

    const results = await pushChangeSets(trip.owner, ...edits);

    expect(results).toEqual(edits.map(({ id }) => ({ id, status: 'applied', conflicts: [] })));
    expect(await trip.pullEvent()).toMatchObject({
      title: 'Tram',
      note: 'Early',
      revisionId: edits[1].id,
    });
  });

  it('answers a repeated set with its first result and does not apply it again', async () => {
    const trip = await createSyncedTrip(server);
    const edit = trip.buildEventEdit({ title: 'Tram' });
    const firstResults = await pushChangeSets(trip.owner, edit);
    await pushChangeSets(trip.owner, trip.buildEventEdit({ title: 'Ferry' }));

    const results = await pushChangeSets(trip.owner, edit);

    expect(results).toEqual(firstResults);
    expect(await trip.pullEvent()).toMatchObject({ title: 'Ferry' });
  });

  it('applies no op of a rejected set', async () => {
    const trip = await createSyncedTrip(server);
    const [dayId] = trip.state.day.keys();
    const ops = [
      ...trip.buildEventEdit({ title: 'Tram' }).ops,
      buildDeleteOp(trip.state, 'day', dayId),
    ];

    const results = await pushChangeSets(trip.owner, trip.buildChangeSet({ ops }));

    expect(results).toMatchObject([{ status: 'rejected', errorCode: 'invalid_days' }]);
    expect(await trip.pullEvent()).toMatchObject({ title: 'Castle' });
  });

  it('rejects an invalid set without blocking the next', async () => {
    const trip = await createSyncedTrip(server);
    const invalidEdit = {
      ...trip.buildEventEdit({ title: 'Tram' }),
      undoneChangeSetId: 'not an id',
    };

    const results = await pushChangeSets(
      trip.owner,
      invalidEdit,
      trip.buildEventEdit({ note: 'Early' }),
    );

    expect(results).toMatchObject([{ errorCode: 'invalid_change_set' }, { status: 'applied' }]);
  });

  it('refuses a request with too many ops', async () => {
    const trip = await createSyncedTrip(server);
    const edits = Array(MAX_OPS_PER_SYNC_REQUEST + 1).fill(trip.buildEventEdit({ title: 'Tram' }));

    await expect(pushChangeSets(trip.owner, ...edits)).rejects.toMatchObject({ statusCode: 400 });
  });

  it('lets the later edit win over one from a phone whose clock is fast', async () => {
    const trip = await createSyncedTrip(server);
    const { client: editor } = await trip.addMember();
    await pushChangeSets(editor, trip.buildEventEdit({ title: '12:05' }, '2027-05-03T12:05:00Z'));
    const fastEdit = trip.buildEventEdit({ title: '12:00' }, '2027-05-03T12:10:00Z');

    const { results } = await trip.owner.pushOps(
      buildSyncRequest([fastEdit], '2027-05-03T12:40:00Z'),
    );

    expect(results[0].conflicts).toMatchObject([
      { loser: 'submitted', keptValues: { title: '12:05' }, lostValues: { title: '12:00' } },
    ]);
    expect(await trip.pullEvent()).toMatchObject({ title: '12:05', updatedBy: editor.id });
  });

  it("restores a companion's value when the set that overwrote it is undone", async () => {
    const trip = await createSyncedTrip(server);
    const { client: editor } = await trip.addMember();
    await pushChangeSets(trip.owner, trip.buildEventEdit({ note: 'First' }));
    const edit = trip.buildEventEdit({ note: 'Second' });
    await pushChangeSets(editor, edit);

    await pushChangeSets(editor, trip.buildChangeSet({ undoneChangeSetId: edit.id }));

    expect(await trip.pullEvent()).toMatchObject({ note: 'First' });
  });

  it("rejects an undo of another user's set", async () => {
    const trip = await createSyncedTrip(server);
    const { client: editor } = await trip.addMember();
    const edit = trip.buildEventEdit({ title: 'Tram' });
    await pushChangeSets(trip.owner, edit);

    const results = await pushChangeSets(
      editor,
      trip.buildChangeSet({ undoneChangeSetId: edit.id }),
    );

    expect(results).toMatchObject([{ errorCode: 'undo_blocked' }]);
  });
}
