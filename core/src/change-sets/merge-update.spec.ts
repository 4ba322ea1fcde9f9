import { describe, expect, it } from 'vitest';
import { commitOps, COMPANION, tryOps } from '../../test/build-trip.ts';
import {
  applyCompanionOps,
  BEACH_ID,
  BOOKING_ID,
  buildCastleEdit,
  CASTLE_ID,
  DAY_IDS,
  EARLIER_TIME,
  LATER_TIME,
  STATE,
} from '../../test/merge-fixture.ts';
import { buildCreateOp, buildUpdateOps, createId } from '../index.ts';

describe('an update', () => {
  it('writes its fields and becomes the revision of the record', () => {
    const { state, changeSet } = commitOps(STATE, buildCastleEdit({ title: 'Tram' }), {
      author: COMPANION,
      time: LATER_TIME,
    });

    expect(state.event.get(CASTLE_ID)).toMatchObject({
      title: 'Tram',
      revisionId: changeSet.id,
      updatedBy: COMPANION.id,
      fieldUpdatedAt: { title: LATER_TIME },
    });
  });

  it('leaves the input state and the untouched records as they are', () => {
    const { state } = commitOps(STATE, buildCastleEdit({ title: 'Tram' }));

    expect(STATE.event.get(CASTLE_ID).title).toBe('Castle');
    expect(state.event.get(BEACH_ID)).toBe(STATE.event.get(BEACH_ID));
    expect(state.day).toBe(STATE.day);
  });

  it('merges with a concurrent edit of another field', () => {
    const storedState = applyCompanionOps(buildCastleEdit({ note: 'Go early' }));

    const { state, conflicts } = commitOps(storedState, buildCastleEdit({ title: 'Tram' }));

    expect(state.event.get(CASTLE_ID)).toMatchObject({ title: 'Tram', note: 'Go early' });
    expect(conflicts).toEqual([]);
  });

  it('reports no conflict with a concurrent edit to the same value', () => {
    const ops = buildCastleEdit({ title: 'Tram' });

    expect(commitOps(applyCompanionOps(ops), ops).conflicts).toEqual([]);
  });

  it.each([
    { loser: 'stored', storedTime: EARLIER_TIME, time: LATER_TIME, kept: 'Tram', lost: 'Ferry' },
    { loser: 'submitted', storedTime: LATER_TIME, time: EARLIER_TIME, kept: 'Ferry', lost: 'Tram' },
  ])(
    'reports the $loser value as lost when it is the earlier',
    ({ loser, storedTime, time, kept, lost }) => {
      const storedState = applyCompanionOps(buildCastleEdit({ title: 'Ferry' }), STATE, storedTime);

      const { state, conflicts } = commitOps(storedState, buildCastleEdit({ title: 'Tram' }), {
        time,
      });

      expect(state.event.get(CASTLE_ID).title).toBe(kept);
      expect(conflicts).toMatchObject([
        { kind: 'overwritten', loser, keptValues: { title: kept }, lostValues: { title: lost } },
      ]);
    },
  );

  it('replaces the value that its author saw, whatever the times say', () => {
    const storedState = applyCompanionOps(buildCastleEdit({ title: 'Ferry' }), STATE, LATER_TIME);

    const { state } = commitOps(storedState, buildCastleEdit({ title: 'Tram' }, storedState));

    expect(state.event.get(CASTLE_ID).title).toBe('Tram');
  });

  it('writes its other fields when one field loses', () => {
    const storedState = applyCompanionOps(buildCastleEdit({ title: 'Ferry' }), STATE, LATER_TIME);

    const { state } = commitOps(storedState, buildCastleEdit({ title: 'Tram', note: 'Go early' }));

    expect(state.event.get(CASTLE_ID)).toMatchObject({ title: 'Ferry', note: 'Go early' });
  });

  it("keeps a concurrent move when version 1 sends a new time with the event's old day", () => {
    const storedState = applyCompanionOps(buildCastleEdit({ dayId: DAY_IDS[1] }));
    const [op] = buildCastleEdit({ startTime: '15:00' });
    const position = { dayId: DAY_IDS[0], sortOrder: 1024 };
    const ops = [
      { ...op, before: { ...op.before, ...position }, after: { ...op.after, ...position } },
    ];

    const { state } = commitOps(storedState, ops, { time: LATER_TIME });

    expect(state.event.get(CASTLE_ID)).toMatchObject({ dayId: DAY_IDS[1], startTime: '15:00' });
  });

  it('reports no conflict over the order alone', () => {
    const storedState = applyCompanionOps(buildCastleEdit({ sortOrder: 1 }));

    expect(commitOps(storedState, buildCastleEdit({ sortOrder: 2 })).conflicts).toEqual([]);
  });

  it("merges an expense's amounts and rate as one unit", () => {
    const id = createId();
    const baseState = applyCompanionOps([
      buildCreateOp(STATE, 'expense', id, { amountMinor: 100 }),
    ]);
    const foreignAmounts = {
      amountMinor: 90,
      originalAmountMinor: 100,
      originalCurrency: 'USD',
      exchangeRate: 0.9,
    };
    const storedState = applyCompanionOps(
      buildUpdateOps(baseState, 'expense', id, foreignAmounts),
      baseState,
    );
    const ops = buildUpdateOps(baseState, 'expense', id, { amountMinor: 500 });

    const { state } = commitOps(storedState, ops, { time: LATER_TIME });

    expect(state.expense.get(id)).toMatchObject({ amountMinor: 500, originalCurrency: null });
  });

  it("of a booking also becomes its event's revision", () => {
    const ops = buildUpdateOps(STATE, 'booking', BOOKING_ID, { seat: '12A' });

    const { state, changeSet } = commitOps(STATE, ops);

    expect(state.event.get(CASTLE_ID).revisionId).toBe(changeSet.id);
  });

  it('of an unknown record is rejected', () => {
    const [op] = buildCastleEdit({ title: 'Tram' });

    expect(tryOps(STATE, [{ ...op, id: createId() }]).errorCode).toBe('unknown_record');
  });
});
