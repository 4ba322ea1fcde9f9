import { expect, it } from 'vitest';
import { listLiveRecords, MAX_NOTE_LENGTH } from '../../src/index.ts';
import { createSyncedTrip, pushChangeSets, type SyncServer } from './sync-server.ts';

const EARLIER_TIME = '2027-05-03T12:00:00.000Z';

export function defineLostValueTests(server: SyncServer) {
  /** The owner's note replaces one that the companion had synced first. */
  async function setUpLostNote(ownerNote = 'Cards only') {
    const trip = await createSyncedTrip(server);
    const { client: companion, changeRole } = await trip.addMember();
    await pushChangeSets(companion, trip.buildEventEdit({ note: 'Bring cash' }, EARLIER_TIME));
    const winningEdit = trip.buildEventEdit({ note: ownerNote });
    await pushChangeSets(trip.owner, winningEdit);
    const pullLostValues = async (client = companion) =>
      listLiveRecords((await trip.pullState(client)).lostValue);
    const dismissedIds = (await pullLostValues()).map(({ id }) => id);
    const dismissal = trip.buildChangeSet({ dismissedIds });
    return { ...trip, companion, changeRole, winningEdit, dismissal, pullLostValues };
  }

  it('reaches its author with both values and the other person', async () => {
    const { owner, eventId, pullLostValues } = await setUpLostNote();

    expect(await pullLostValues()).toMatchObject([
      {
        recordId: eventId,
        lostValues: { note: 'Bring cash' },
        keptValues: { note: 'Cards only' },
        winnerId: owner.id,
      },
    ]);
  });

  it('reaches nobody else', async () => {
    const { owner, pullLostValues } = await setUpLostNote();

    expect(await pullLostValues(owner)).toEqual([]);
  });

  it('abbreviates the kept text between whole characters', async () => {
    const { pullLostValues } = await setUpLostNote(`a${'🚋'.repeat(200)}`);

    expect(await pullLostValues()).toMatchObject([{ keptValues: { note: `a${'🚋'.repeat(99)}` } }]);
  });

  it('is dismissed by its author, even as a viewer', async () => {
    const { companion, changeRole, dismissal, pullLostValues } = await setUpLostNote();
    await changeRole('viewer');

    await pushChangeSets(companion, dismissal);

    expect(await pullLostValues()).toEqual([]);
  });

  it('is not dismissed by anyone else', async () => {
    const { owner, dismissal, pullLostValues } = await setUpLostNote();

    await pushChangeSets(owner, dismissal);

    expect(await pullLostValues()).toHaveLength(1);
  });

  it('is withdrawn when the edit that won is undone', async () => {
    const { owner, winningEdit, buildChangeSet, pullLostValues } = await setUpLostNote();

    await pushChangeSets(owner, buildChangeSet({ undoneChangeSetId: winningEdit.id }));

    expect(await pullLostValues()).toEqual([]);
  });

  it.each([1, 500])(
    'keeps the reply and the pull under 1 MB for 5,000 stale edits of a full note in %i sets',
    async (setCount) => {
      const trip = await setUpLostNote('x'.repeat(MAX_NOTE_LENGTH));
      const changeSets = Array.from({ length: setCount }, (_, index) => {
        const edit = trip.buildEventEdit({ note: `${index}` }, EARLIER_TIME);
        return { ...edit, ops: Array(5_000 / setCount).fill(edit.ops[0]) };
      });

      const results = await pushChangeSets(trip.companion, ...changeSets);

      expect(results[0].conflicts).toMatchObject([{ lostValues: { note: '0' } }]);
      expect(JSON.stringify(results).length).toBeLessThan(1_000_000);
      expect(JSON.stringify(await trip.pullLostValues()).length).toBeLessThan(1_000_000);
    },
  );
}
