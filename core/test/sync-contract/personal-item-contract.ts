import { expect, it } from 'vitest';
import {
  buildCreateOp,
  buildDeleteOp,
  buildUpdateOps,
  createId,
  type Op,
} from '../../src/index.ts';
import {
  createSyncedTrip,
  pushChangeSets,
  type SyncClient,
  type SyncServer,
} from './sync-server.ts';

const ENTITY = 'personalPackingItem';
const TEXT = 'Insulin';

export function definePersonalItemTests(server: SyncServer) {
  async function createPersonalItem() {
    const trip = await createSyncedTrip(server);
    const { client: author } = await trip.addMember();
    const id = createId();
    const pushOps = (client: SyncClient, ops: Op[]) =>
      pushChangeSets(client, trip.buildChangeSet({ ops }));
    await pushOps(author, [buildCreateOp(trip.state, ENTITY, id, { text: TEXT })]);
    return { ...trip, author, id, pushOps, state: await trip.pullState(author) };
  }

  it('reaches its author', async () => {
    const { state, id } = await createPersonalItem();

    expect(state[ENTITY].get(id)).toMatchObject({ text: TEXT });
  });

  it("is not in the owner's pull, nor is a conflict about it", async () => {
    const { owner, author, tripId, state, id, pushOps } = await createPersonalItem();
    await pushOps(author, [buildDeleteOp(state, ENTITY, id)]);
    const [{ conflicts }] = await pushOps(
      author,
      buildUpdateOps(state, ENTITY, id, { checked: true }),
    );

    expect(conflicts).toHaveLength(1);
    expect(JSON.stringify(await owner.pullTrip(tripId))).not.toContain(id);
  });

  it.each(['create', 'update', 'delete'] as const)(
    "refuses the owner's %s op without returning its text",
    async (op) => {
      const { owner, id, pushOps } = await createPersonalItem();
      const before = op === 'create' ? null : { text: 'Hat' };
      const after = op === 'delete' ? null : { text: 'Cap' };

      const results = await pushOps(owner, [{ op, entity: ENTITY, id, before, after }]);

      expect(results).toMatchObject([{ errorCode: 'forbidden', conflicts: [] }]);
    },
  );
}
