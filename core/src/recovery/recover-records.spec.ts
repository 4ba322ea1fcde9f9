import { describe, expect, it } from 'vitest';
import { commitOps, COMPANION, OWNER } from '../../test/build-trip.ts';
import {
  ADD_COMMENT,
  CASTLE_ID,
  DELETE_CASTLE,
  LATER_TIME,
  STATE,
} from '../../test/merge-fixture.ts';
import { offerCopy, setCompanion } from '../../test/offer-copy.ts';
import {
  buildDeleteOp,
  buildLayoutOps,
  buildUpdateOps,
  createSwapLayout,
  getTripPlan,
  listUnrecoveredOps,
  upsertRecords,
} from '../index.ts';

function isDeletionRepeated({ author, offeredBy, companion }) {
  const backup = setCompanion(companion, commitOps(STATE, [ADD_COMMENT], { author }).state);
  const ops = [buildDeleteOp(backup, 'comment', ADD_COMMENT.id)];
  const copy = commitOps(backup, ops, { author, time: LATER_TIME }).state;
  return offerCopy(backup, copy, offeredBy).comment.get(ADD_COMMENT.id).isDeleted;
}

describe('the deletion of a comment that the backup holds', () => {
  it('is repeated by its author, who is now a viewer', () => {
    const companion = { role: 'viewer' };

    expect(isDeletionRepeated({ author: COMPANION, offeredBy: COMPANION, companion })).toBe(true);
  });

  it('is repeated by the owner if its author has left', () => {
    const companion = { status: 'removed' };

    expect(isDeletionRepeated({ author: COMPANION, offeredBy: OWNER, companion })).toBe(true);
  });

  it('is not repeated by a viewer who is not its author', () => {
    const companion = { role: 'viewer' };

    expect(isDeletionRepeated({ author: OWNER, offeredBy: COMPANION, companion })).toBe(false);
  });
});

describe("a superseded copy of the user's own record, with the stored value's write time", () => {
  const copy = commitOps(STATE, [ADD_COMMENT]).state;
  const ops = buildUpdateOps(copy, 'comment', ADD_COMMENT.id, { text: 'Go late' });
  const stored = commitOps(copy, ops).state;

  it('leaves the stored value', () => {
    const state = offerCopy(stored, copy, OWNER, { isSuperseded: true });

    expect(state.comment.get(ADD_COMMENT.id).text).toBe('Go late');
  });

  it('has its value listed', () => {
    expect(
      listUnrecoveredOps(copy, stored, { userId: OWNER.id, isSuperseded: true }),
    ).toMatchObject([{ after: { text: 'Go early' } }]);
  });
});

describe('listUnrecoveredOps', () => {
  it('lists the deletion of an event by a user who is now a viewer', () => {
    const state = setCompanion({ role: 'viewer' });
    const copy = commitOps(state, [DELETE_CASTLE], { author: COMPANION }).state;

    const ops = listUnrecoveredOps(copy, state, { userId: COMPANION.id, isSuperseded: false });

    expect(ops).toMatchObject([{ op: 'delete', id: CASTLE_ID }]);
  });

  it('lists a lost value beside the queued value that replaces it', () => {
    const writeNote = (state, note) =>
      commitOps(state, buildUpdateOps(state, 'event', CASTLE_ID, { note })).state;
    const copy = writeNote(STATE, 'Synced');
    const shownState = writeNote(copy, 'Queued');

    const ops = listUnrecoveredOps(copy, STATE, {
      userId: OWNER.id,
      isSuperseded: false,
      shownState,
    });

    expect(ops.map(({ after }) => after.note)).toEqual(['Synced', 'Queued']);
  });

  it('lists the chosen date of a conflict that the server did not take', () => {
    const lostValues = { dayId: STATE.event.get(CASTLE_ID).dayId, dayDate: '2027-06-09' };
    const lostValue = { id: 'lost', kind: 'moved', recordEntity: 'event', lostValues };
    const copy = upsertRecords(STATE, { lostValue: [{ ...lostValue, recordId: CASTLE_ID }] });

    const ops = listUnrecoveredOps(copy, STATE, { userId: OWNER.id, isSuperseded: true });

    expect(ops).toMatchObject([{ id: CASTLE_ID, dayDate: '2027-06-09' }]);
  });

  it("lists the date of the user's event after a companion moved its day", () => {
    const plan = getTripPlan(STATE);
    const [firstDay, secondDay] = plan.days;
    const moveOps = buildUpdateOps(STATE, 'event', CASTLE_ID, { dayId: secondDay.id });
    const copy = commitOps(STATE, moveOps, { author: COMPANION }).state;
    const swapOps = buildLayoutOps(STATE, createSwapLayout(plan, firstDay.id, secondDay.id)).ops;
    const { state } = commitOps(copy, swapOps);

    const ops = listUnrecoveredOps(copy, state, { userId: COMPANION.id, isSuperseded: true });

    expect(ops).toMatchObject([{ id: secondDay.id, after: { date: secondDay.date } }]);
  });
});
