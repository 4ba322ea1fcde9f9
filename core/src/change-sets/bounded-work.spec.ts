import { describe, expect, it } from 'vitest';
import { commitOps, CREATION_TIME, OWNER } from '../../test/build-trip.ts';
import {
  ADD_COMMENT,
  BEACH_ID,
  CASTLE_ID,
  COMMENT_ID,
  STATE,
  TRIP_ID,
} from '../../test/merge-fixture.ts';
import {
  buildCreateOp,
  buildDeleteOp,
  buildSyncRequest,
  createChangeSet,
  createSortedIds,
  parseChangeSets,
  processSyncRequest,
  upsertRecords,
} from '../index.ts';

const COMMENT = commitOps(STATE, [ADD_COMMENT]).state.comment.get(COMMENT_ID);

describe('beside 5,000 comments', () => {
  it('4,000 event deletes read each comment once', () => {
    const event = createSortedIds(4_000).map((id) => ({ ...STATE.event.get(BEACH_ID), id }));
    const state = upsertRecords(STATE, { event });
    const ops = event.map(({ id }) => buildDeleteOp(state, 'event', id));
    let readCount = 0;
    const comment = createSortedIds(5_000).map((id) => ({
      ...COMMENT,
      id,
      get eventId() {
        readCount += 1;
        return CASTLE_ID;
      },
    }));

    commitOps(upsertRecords(state, { comment }), ops);

    expect(readCount).toBe(5_000);
  });

  it('a set that deletes and restores their event 1,000 times is rejected', () => {
    const comment = createSortedIds(5_000).map((id) => ({ ...COMMENT, id }));
    const opPair = [
      buildDeleteOp(STATE, 'event', CASTLE_ID),
      buildCreateOp(STATE, 'event', CASTLE_ID, STATE.event.get(CASTLE_ID)),
    ];
    const ops = Array(1_000).fill(opPair).flat();
    const changeSet = createChangeSet({ tripId: TRIP_ID, appliedAt: CREATION_TIME, ops });

    const { results } = processSyncRequest(
      upsertRecords(STATE, { comment }),
      parseChangeSets(buildSyncRequest([changeSet], CREATION_TIME)),
      { author: OWNER, serverTime: Date.parse(CREATION_TIME), storedOutcomes: [] },
    );

    expect(results).toMatchObject([{ errorCode: 'too_many_records' }]);
  });
});
