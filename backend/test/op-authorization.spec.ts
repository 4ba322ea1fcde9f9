import {
  buildCreateOp,
  buildDeleteOp,
  buildSyncRequest,
  buildUpdateOps,
  createId,
  findTrip,
} from '@daybyday/core';
import { NIL } from 'uuid';
import { afterAll, describe, expect, it } from 'vitest';
import { startAccountsServer } from './support/accounts-server.ts';
import { createAttachment } from './support/test-media.ts';
import { createSharedTrip } from './support/test-members.ts';
import { buildChangeSet, createMember, pullState, pushChangeSets } from './support/test-trips.ts';

const server = await startAccountsServer();
afterAll(server.stopServer);

type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** A trip with its owner's comment and private attachment, an editor, and a stranger's trip. */
async function createScenario() {
  const { owner, tripId, eventId, state: initialState } = await createSharedTrip(server);
  const commentId = createId();
  const commentSet = buildChangeSet(tripId, [
    buildCreateOp(initialState, 'comment', commentId, { eventId, text: 'Go early' }),
  ]);
  await pushChangeSets(owner, [commentSet]);
  const attachmentId = await createAttachment(owner, tripId, 'Private');
  const editor = await createMember(server, tripId, 'editor');
  const state = await pullState(owner, tripId);
  const otherTrip = await createSharedTrip(server);
  return { owner, editor, tripId, eventId, commentId, commentSet, attachmentId, state, otherTrip };
}

/** Sends `fields` as the editor, without the validation that the app applies first. */
function pushUnvalidatedSet({ editor, tripId }: Scenario, fields: object) {
  return pushChangeSets(editor, [{ ...buildChangeSet(tripId, []), ...fields }]).expect(200);
}

function buildRawUpdate(entity: string, id: string, after: object) {
  return { op: 'update', entity, id, before: {}, after };
}

describe("an editor's change set", () => {
  it.each<[string, (scenario: Scenario) => object[]]>([
    [
      "edits another author's comment",
      ({ state, commentId }) => buildUpdateOps(state, 'comment', commentId, { text: 'Go late' }),
    ],
    [
      "deletes another author's comment",
      ({ state, commentId }) => [buildDeleteOp(state, 'comment', commentId)],
    ],
    [
      "shares another author's private attachment",
      ({ state, attachmentId, eventId }) =>
        buildUpdateOps(state, 'attachment', attachmentId, { eventId }),
    ],
    [
      "deletes another author's private attachment",
      ({ state, attachmentId }) => [buildDeleteOp(state, 'attachment', attachmentId)],
    ],
    ['deletes the trip', ({ state, tripId }) => [buildDeleteOp(state, 'trip', tripId)]],
    [
      'writes a member',
      ({ state }) =>
        [...state.tripMember.keys()].map((id) =>
          buildRawUpdate('tripMember', id, { role: 'owner' }),
        ),
    ],
    [
      "edits another trip's event",
      ({ otherTrip }) =>
        buildUpdateOps(otherTrip.state, 'event', otherTrip.eventId, { title: 'Castle' }),
    ],
    [
      'edits another trip',
      ({ otherTrip }) =>
        buildUpdateOps(otherTrip.state, 'trip', otherTrip.tripId, { title: 'Porto' }),
    ],
    [
      "comments on another trip's event",
      ({ state, otherTrip }) => [
        buildCreateOp(state, 'comment', createId(), { eventId: otherTrip.eventId, text: 'Hello' }),
      ],
    ],
  ])('is rejected if it %s', async (_description, buildOps) => {
    const scenario = await createScenario();

    const response = await pushUnvalidatedSet(scenario, { ops: buildOps(scenario) });

    expect(response.body.results).toMatchObject([{ status: 'rejected', conflicts: [] }]);
  });

  it("is rejected if it undoes another author's set", async () => {
    const scenario = await createScenario();

    const response = await pushUnvalidatedSet(scenario, {
      undoneChangeSetId: scenario.commentSet.id,
    });

    expect(response.body.results).toMatchObject([
      { status: 'rejected', errorCode: 'undo_blocked' },
    ]);
  });

  it('is rejected if its id is the nil UUID, which marks an upload placeholder', async () => {
    const scenario = await createScenario();
    const ops = buildUpdateOps(scenario.state, 'trip', scenario.tripId, { title: 'Porto' });

    const response = await pushUnvalidatedSet(scenario, { id: NIL, ops });

    expect(response.body.results).toMatchObject([{ errorCode: 'invalid_change_set' }]);
  });

  it("is rejected if its tripId differs from the request's", async () => {
    const { editor, tripId, otherTrip } = await createScenario();
    const changeSet = buildChangeSet(otherTrip.tripId, [
      buildDeleteOp(otherTrip.state, 'event', otherTrip.eventId),
    ]);

    const response = await editor.http
      .post('/sync')
      .send({ ...buildSyncRequest([changeSet], changeSet.appliedAt), tripId });

    expect(response.body.results).toMatchObject([{ status: 'rejected' }]);
  });

  it.each(['create', 'delete'])(
    "leaves another trip's event unchanged by a %s op with its id",
    async (op) => {
      const scenario = await createScenario();
      const { owner, tripId, eventId, state } = scenario.otherTrip;
      const [dayId] = scenario.state.day.keys();

      await pushUnvalidatedSet(scenario, {
        ops: [
          {
            op,
            entity: 'event',
            id: eventId,
            after: { ...state.event.get(eventId), dayId, title: 'Castle' },
          },
        ],
      });

      expect(await pullState(owner, tripId)).toEqual(state);
    },
  );

  it('takes authorship from the access token', async () => {
    const scenario = await createScenario();
    const { owner, editor, tripId, eventId } = scenario;
    const id = createId();
    const after = { eventId, text: 'I agree', authorId: owner.id, updatedBy: owner.id };

    await pushUnvalidatedSet(scenario, {
      authorId: owner.id,
      ops: [{ op: 'create', entity: 'comment', id, after }],
    });

    const state = await pullState(owner, tripId);
    expect(state.comment.get(id)).toMatchObject({ authorId: editor.id, updatedBy: editor.id });
  });

  it('cannot set ownerId', async () => {
    const scenario = await createScenario();
    const { owner, editor, tripId } = scenario;

    await pushUnvalidatedSet(scenario, {
      ops: [buildRawUpdate('trip', tripId, { ownerId: editor.id })],
    });

    expect(findTrip(await pullState(owner, tripId))?.ownerId).toBe(owner.id);
  });

  it("cannot point a record at another author's file", async () => {
    const scenario = await createScenario();
    const { editor, tripId, state, attachmentId } = scenario;
    const id = createId();

    await pushUnvalidatedSet(scenario, {
      ops: [{ op: 'create', entity: 'attachment', id, after: state.attachment.get(attachmentId) }],
    });

    expect((await pullState(editor, tripId)).attachment.get(id)?.storageKey).toBeNull();
  });
});
