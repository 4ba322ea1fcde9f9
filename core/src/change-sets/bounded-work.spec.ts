import { describe, expect, it, vi } from 'vitest';
import { commitOps, CREATION_TIME, OWNER } from '../../test/build-trip.ts';
import {
  ADD_COMMENT,
  BEACH_ID,
  buildCastleEdit,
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
  runSteps,
  stampVisibility,
  upsertRecords,
} from '../index.ts';

const COMMENT = commitOps(STATE, [ADD_COMMENT]).state.comment.get(COMMENT_ID);
const DELETE_AND_RESTORE = [
  buildDeleteOp(STATE, 'event', CASTLE_ID),
  buildCreateOp(STATE, 'event', CASTLE_ID, STATE.event.get(CASTLE_ID)),
];

describe("an edit of an event's title", () => {
  it("does not check other records' visibility", () => {
    const readIsDeleted = vi.fn(() => false);
    const comment = Object.defineProperty({ ...COMMENT }, 'isDeleted', { get: readIsDeleted });
    const initialState = upsertRecords(STATE, { comment: [comment] });
    const { state } = commitOps(initialState, buildCastleEdit({ title: 'Tram' }));

    stampVisibility(initialState, state, CREATION_TIME);

    expect(readIsDeleted).not.toHaveBeenCalled();
  });
});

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

  it('that are deleted, restoring their event 100 times reads each comment once', () => {
    let readCount = 0;
    const comment = createSortedIds(5_000).map((id) => ({
      ...COMMENT,
      id,
      get isDeleted() {
        readCount += 1;
        return true;
      },
    }));

    commitOps(upsertRecords(STATE, { comment }), Array(100).fill(DELETE_AND_RESTORE).flat());

    expect(readCount).toBe(5_000);
  });

  it('a set that deletes and restores their event 1,000 times is rejected', () => {
    const comment = createSortedIds(5_000).map((id) => ({ ...COMMENT, id }));
    const ops = Array(1_000).fill(DELETE_AND_RESTORE).flat();
    const changeSet = createChangeSet({ tripId: TRIP_ID, appliedAt: CREATION_TIME, ops });

    const { results } = runSteps(
      processSyncRequest(
        upsertRecords(STATE, { comment }),
        runSteps(parseChangeSets(buildSyncRequest([changeSet], CREATION_TIME))),
        { author: OWNER, serverTime: Date.parse(CREATION_TIME), storedOutcomes: [] },
      ),
    );

    expect(results).toMatchObject([{ errorCode: 'too_many_records' }]);
  });
});

it('100 events for an outdated date read the booking of another event once', () => {
  const readEventId = vi.fn(() => CASTLE_ID);
  const booking = Object.defineProperty({ id: CASTLE_ID }, 'eventId', { get: readEventId });
  const state = { ...STATE, booking: new Map([[booking.id, booking]]) };
  const ops = createSortedIds(100).map((id) => ({
    ...buildCreateOp(STATE, 'event', id, STATE.event.get(BEACH_ID)),
    dayDate: '2027-01-01',
  }));

  commitOps(state, ops);

  expect(readEventId).toHaveBeenCalledOnce();
});
