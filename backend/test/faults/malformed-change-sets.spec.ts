import {
  buildCreateOp,
  buildDeleteOp,
  createId,
  WRITABLE_ENTITIES,
  type Op,
  type TripState,
  type WritableEntity,
} from '@daybyday/core';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.ts';
import { createTrip, pullState, pushOps } from '../support/test-trips.ts';
import { buildJsonMutations } from './support/mutations.ts';
import { pushOpsJson } from './support/push-ops-json.ts';

const server = await startTestServer();
const user = await server.createUser();
afterAll(server.stopServer);

async function createTripWithEveryEntity() {
  const eventId = createId();
  const { tripId, state } = await createTrip(user, {
    interests: ['food'],
    events: [{ id: eventId, place: { openingHours: { mon: 'closed' } }, booking: {} }],
  });
  await pushOps(user, tripId, [
    buildCreateOp(state, 'packingItem', createId(), { text: 'Hat' }),
    buildCreateOp(state, 'personalPackingItem', createId(), { text: 'Pills' }),
    buildCreateOp(state, 'placeVote', createId(), { placeId: [...state.place.keys()][0] }),
    buildCreateOp(state, 'todo', createId(), { text: 'Book', dueDate: '2027-06-01', eventId }),
    buildCreateOp(state, 'todoDismissal', createId(), { todoId: createId() }),
    buildCreateOp(state, 'expense', createId(), { amountMinor: 1, splitMemberIds: [createId()] }),
    buildCreateOp(state, 'namedTraveller', createId(), { name: 'Robin' }),
    buildCreateOp(state, 'photo', createId(), {}),
    buildCreateOp(state, 'comment', createId(), { eventId, text: 'Go early' }),
    buildCreateOp(state, 'attachment', createId(), { eventId }),
    buildCreateOp(state, 'issueDismissal', createId(), { issueKey: `overlap:${eventId}` }),
  ]).expect(200);
  return { tripId, state: await pullState(user, tripId) };
}

/** Returns an op that holds every field of the entity's first record. */
function buildFullOp(state: TripState, entity: WritableEntity, opType: Op['op']): Op {
  const [id] = state[entity].keys();
  const { before: values } = buildDeleteOp(state, entity, id);
  return {
    op: opType,
    entity,
    id: opType === 'create' ? createId() : id,
    before: opType === 'create' ? null : values,
    after: opType === 'delete' ? null : { ...values },
    dayDate: '2027-06-03',
  };
}

describe.each(['create', 'update', 'delete'] as const)('a malformed %s op', (opType) => {
  it.each(WRITABLE_ENTITIES)(
    'for the entity %s gets a result, so it cannot block a queue',
    async (entity) => {
      const { tripId, state } = await createTripWithEveryEntity();
      // Once a trip has been deleted, its author is no longer a member.
      const expectedStatuses = entity === 'trip' && opType === 'delete' ? [200, 403] : [200];

      for (const mutation of buildJsonMutations(() => buildFullOp(state, entity, opType))) {
        const { status } = await pushOpsJson(user, tripId, `[${mutation.json}]`);

        expect.soft(status, mutation.description).toBeOneOf(expectedStatuses);
      }
    },
  );
});
