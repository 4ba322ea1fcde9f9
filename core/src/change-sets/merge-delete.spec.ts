import { describe, expect, it } from 'vitest';
import { commitOps, COMPANION, tryUndo } from '../../test/build-trip.ts';
import {
  ADD_COMMENT,
  applyCompanionOps,
  ATTACHMENT_ID,
  BOOKING_ID,
  buildCastleEdit,
  CASTLE_ID,
  COMMENT_ID,
  DELETE_CASTLE,
  LATER_TIME,
  STATE,
} from '../../test/merge-fixture.ts';
import { buildCreateOp, buildDeleteOp, buildUpdateOps, findBooking } from '../index.ts';

const CONCURRENT_EDITS = [
  {
    name: 'a new note',
    ops: buildCastleEdit({ note: 'Go early' }),
    lostValues: { note: 'Go early' },
  },
  {
    name: 'a new seat',
    ops: buildUpdateOps(STATE, 'booking', BOOKING_ID, { seat: '12A' }),
    lostValues: { seat: '12A' },
  },
  { name: 'a new comment', ops: [ADD_COMMENT], lostValues: { text: 'Go early' } },
  {
    name: 'a new ticket',
    ops: [
      buildCreateOp(STATE, 'attachment', ATTACHMENT_ID, {
        eventId: CASTLE_ID,
        fileName: 'ticket.pdf',
      }),
    ],
    lostValues: { fileName: 'ticket.pdf' },
  },
];

describe('deleting an event', () => {
  it('leaves a tombstone and keeps the booking', () => {
    const { state } = commitOps(STATE, [DELETE_CASTLE]);

    expect(state.event.get(CASTLE_ID)).toMatchObject({ title: 'Castle', isDeleted: true });
    expect(state.booking).toBe(STATE.booking);
  });

  it('reports nothing that its author had seen', () => {
    const state = applyCompanionOps([ADD_COMMENT]);

    expect(commitOps(state, [buildDeleteOp(state, 'event', CASTLE_ID)]).conflicts).toEqual([]);
  });

  it.each(CONCURRENT_EDITS)('wins over $name that arrived first', ({ ops, lostValues }) => {
    const { state, conflicts } = commitOps(applyCompanionOps(ops), [DELETE_CASTLE]);

    expect(state.event.get(CASTLE_ID).isDeleted).toBe(true);
    expect(conflicts).toMatchObject([{ kind: 'deleted', loser: 'stored', lostValues }]);
  });

  it.each(CONCURRENT_EDITS)('wins over $name that arrives later', ({ ops, lostValues }) => {
    const storedState = applyCompanionOps([DELETE_CASTLE]);

    const { state, conflicts } = commitOps(storedState, ops, { time: LATER_TIME });

    expect(state).toBe(storedState);
    expect(conflicts).toMatchObject([{ kind: 'deleted', loser: 'submitted', lostValues }]);
  });

  it('reports an unseen edit of a comment that its author had seen', () => {
    const seenState = applyCompanionOps([ADD_COMMENT]);
    const edit = buildUpdateOps(seenState, 'comment', COMMENT_ID, { text: 'Go late' });

    const { conflicts } = commitOps(applyCompanionOps(edit, seenState), [
      buildDeleteOp(seenState, 'event', CASTLE_ID),
    ]);

    expect(conflicts).toMatchObject([{ loserId: COMPANION.id, lostValues: { text: 'Go late' } }]);
  });

  it('a second time changes and reports nothing', () => {
    const result = commitOps(applyCompanionOps([DELETE_CASTLE]), [DELETE_CASTLE]);

    expect(result).toMatchObject({ conflicts: [], previousRecords: [] });
  });

  it('and undoing it does not bring back a booking that a companion deleted meanwhile', () => {
    const deletion = commitOps(STATE, [DELETE_CASTLE]);
    const storedState = applyCompanionOps(
      [buildDeleteOp(STATE, 'booking', BOOKING_ID)],
      deletion.state,
    );

    const { state } = tryUndo(storedState, deletion);

    expect(findBooking(state, CASTLE_ID)).toBeUndefined();
  });
});
