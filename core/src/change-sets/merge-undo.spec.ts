import { describe, expect, it } from 'vitest';
import { buildTripOps, commitOps, COMPANION, tryUndo } from '../../test/build-trip.ts';
import {
  ADD_COMMENT,
  applyCompanionOps,
  BEACH_ID,
  BOOKING_ID,
  buildCastleEdit,
  CASTLE_ID,
  COMMENT_ID,
  DAY_IDS,
  DELETE_CASTLE,
  EARLIER_TIME,
  LATER_TIME,
  REMOVE_LAST_DAY,
  STATE,
} from '../../test/merge-fixture.ts';
import {
  buildCreateOp,
  buildDeleteOp,
  buildUpdateOps,
  createId,
  EMPTY_TRIP_STATE,
  findUndoBlocker,
} from '../index.ts';

const RESTORE_CASTLE = buildCreateOp(STATE, 'event', CASTLE_ID, STATE.event.get(CASTLE_ID));

describe('an undo', () => {
  it.each([
    ['an update', buildCastleEdit({ title: 'Tram', dayId: DAY_IDS[1] })],
    ['a booking edit', buildUpdateOps(STATE, 'booking', BOOKING_ID, { seat: '12A' })],
  ])('of %s restores the state exactly', (_name, ops) => {
    const commit = commitOps(STATE, ops, { time: LATER_TIME });

    expect(tryUndo(commit.state, commit).state).toEqual(STATE);
  });

  it.each([
    ['a delete', [DELETE_CASTLE], 'event', CASTLE_ID],
    ['a date change', REMOVE_LAST_DAY, 'day', DAY_IDS[2]],
  ])('of %s restores the record, and stores the time', (_name, ops, entity, id) => {
    const commit = commitOps(STATE, ops, { time: LATER_TIME });

    expect(tryUndo(commit.state, commit).state[entity].get(id)).toEqual({
      ...STATE[entity].get(id),
      fieldUpdatedAt: { isDeleted: LATER_TIME },
    });
  });

  it('of a create leaves a tombstone', () => {
    const commit = commitOps(STATE, [ADD_COMMENT]);

    expect(tryUndo(commit.state, commit).state.comment.get(COMMENT_ID).isDeleted).toBe(true);
  });

  it('makes the set before it undoable again', () => {
    const first = commitOps(STATE, buildCastleEdit({ title: 'Tram' }));
    const second = commitOps(first.state, buildCastleEdit({ title: 'Ferry' }, first.state));

    const { state } = tryUndo(tryUndo(second.state, second).state, first);

    expect(state).toEqual(STATE);
  });

  it("keeps a companion's later edit of another record", () => {
    const commit = commitOps(STATE, buildCastleEdit({ title: 'Tram' }));
    const ops = buildUpdateOps(STATE, 'event', BEACH_ID, { title: 'Surf' });

    const { state } = tryUndo(applyCompanionOps(ops, commit.state), commit);

    expect([...state.event.values()]).toMatchObject([{ title: 'Castle' }, { title: 'Surf' }]);
  });

  it("of an event's restoration is allowed with the comments that came back with it", () => {
    const restoration = commitOps(applyCompanionOps([ADD_COMMENT, DELETE_CASTLE]), [
      RESTORE_CASTLE,
    ]);

    expect(tryUndo(restoration.state, restoration).status).toBe('applied');
  });
});

describe('an undo is blocked', () => {
  it('by a later edit of the same record', () => {
    const commit = commitOps(STATE, buildCastleEdit({ title: 'Tram' }));
    const state = applyCompanionOps(buildCastleEdit({ note: 'Go early' }), commit.state);

    expect(tryUndo(state, commit).errorCode).toBe('undo_blocked');
    expect(findUndoBlocker(state, commit.changeSet.id, commit.previousRecords)).toMatchObject({
      previous: { id: CASTLE_ID },
      editorId: COMPANION.id,
    });
  });

  it('by a comment on the event that the set created', () => {
    const eventId = createId();
    const commit = commitOps(STATE, [{ ...RESTORE_CASTLE, id: eventId }]);
    const commentOp = buildCreateOp(STATE, 'comment', createId(), { eventId, text: 'Go early' });

    const result = tryUndo(applyCompanionOps([commentOp], commit.state), commit);

    expect(result.errorCode).toBe('undo_blocked');
  });

  it("by a comment that was written before an event's deletion and synced after its restoration", () => {
    const deletedState = applyCompanionOps([DELETE_CASTLE], STATE, LATER_TIME);
    const restoration = commitOps(deletedState, [RESTORE_CASTLE], { time: LATER_TIME });
    const state = applyCompanionOps([ADD_COMMENT], restoration.state, EARLIER_TIME);

    expect(tryUndo(state, restoration).errorCode).toBe('undo_blocked');
  });

  it('by the deletion of the event whose comment it would restore', () => {
    const { state } = commitOps(STATE, [ADD_COMMENT]);
    const deletion = commitOps(state, [buildDeleteOp(state, 'comment', COMMENT_ID)]);

    const result = tryUndo(applyCompanionOps([DELETE_CASTLE], deletion.state), deletion);

    expect(result.errorCode).toBe('undo_blocked');
  });

  it('for a set that is already undone', () => {
    const commit = commitOps(STATE, buildCastleEdit({ title: 'Tram' }));

    expect(tryUndo(tryUndo(commit.state, commit).state, commit).errorCode).toBe('undo_blocked');
  });

  it("for the trip's creation", () => {
    const commit = commitOps(EMPTY_TRIP_STATE, buildTripOps().ops);

    expect(tryUndo(commit.state, commit).errorCode).toBe('undo_blocked');
  });
});
