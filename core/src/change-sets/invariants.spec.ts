import { describe, expect, it } from 'vitest';
import { commitOps, tryOps, tryUndo } from '../../test/build-trip.ts';
import {
  ADD_COMMENT,
  applyCompanionOps,
  BEACH_ID,
  BOOKING_ID,
  buildCastleEdit,
  CASTLE_ID,
  DAY_IDS,
  REMOVE_LAST_DAY,
  STATE,
  TRIP_ID,
} from '../../test/merge-fixture.ts';
import {
  buildCreateOp,
  buildDeleteOp,
  buildUpdateOps,
  createId,
  EMPTY_TRIP_STATE,
  MAX_RECORDS_PER_TRIP,
  upsertRecords,
} from '../index.ts';

describe('a change set is rejected', () => {
  it.each([
    ['a date without a day', buildUpdateOps(STATE, 'trip', TRIP_ID, { endDate: '2027-06-06' })],
    ['two days on one date', buildUpdateOps(STATE, 'day', DAY_IDS[1], { date: '2027-06-03' })],
    ['a day with the wrong index', buildUpdateOps(STATE, 'day', DAY_IDS[2], { index: 5 })],
    [
      'a day outside the dates',
      [buildCreateOp(STATE, 'day', createId(), { date: '2027-06-06', index: 3 })],
    ],
  ])('if it leaves %s', (_name, ops) => {
    expect(tryOps(STATE, ops).errorCode).toBe('invalid_days');
  });

  it('if it undoes the deletion of a booking that has been replaced', () => {
    const deletion = commitOps(STATE, [buildDeleteOp(STATE, 'booking', BOOKING_ID)]);
    const op = buildCreateOp(STATE, 'booking', createId(), { eventId: CASTLE_ID });

    expect(tryUndo(commitOps(deletion.state, [op]).state, deletion).status).toBe('rejected');
  });

  it('if it adds a record to a full trip', () => {
    const photo = Array.from({ length: MAX_RECORDS_PER_TRIP }, (_, index) => ({ id: `${index}` }));

    expect(tryOps(upsertRecords(STATE, { photo }), [ADD_COMMENT]).errorCode).toBe(
      'too_many_records',
    );
  });

  it('if the trip is deleted', () => {
    const { state } = commitOps(STATE, [buildDeleteOp(STATE, 'trip', TRIP_ID)]);

    expect(tryOps(state, [ADD_COMMENT]).errorCode).toBe('unknown_trip');
  });

  it('if the trip was never created', () => {
    const op = buildCreateOp(EMPTY_TRIP_STATE, 'packingItem', createId(), { text: 'Hat' });

    expect(tryOps(EMPTY_TRIP_STATE, [op]).errorCode).toBe('unknown_trip');
  });
});

describe('a date change', () => {
  it.each([
    ['changed the dates', REMOVE_LAST_DAY],
    ['wrote a note on a removed day', buildUpdateOps(STATE, 'day', DAY_IDS[2], { note: 'Pack' })],
    ['deleted one of its events', [buildDeleteOp(STATE, 'event', BEACH_ID)]],
    [
      'booked an event that it deletes',
      [buildCreateOp(STATE, 'booking', createId(), { eventId: BEACH_ID })],
    ],
  ])('is rejected if a companion %s', (_name, ops) => {
    expect(tryOps(applyCompanionOps(ops), REMOVE_LAST_DAY).errorCode).toBe('date_change_conflict');
  });

  it('applies beside an edit of a record that it does not change', () => {
    const state = applyCompanionOps(buildCastleEdit({ title: 'Tram' }));

    expect(tryOps(state, REMOVE_LAST_DAY).status).toBe('applied');
  });
});
