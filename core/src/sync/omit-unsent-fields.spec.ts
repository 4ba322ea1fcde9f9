import { describe, expect, it } from 'vitest';
import { OWNER } from '../../test/build-trip.ts';
import {
  applyCompanionOps,
  BOOKING_ID,
  CASTLE_ID,
  EARLIER_TIME,
  LATER_TIME,
  STATE,
  TRIP_ID,
} from '../../test/merge-fixture.ts';
import {
  buildDeleteOp,
  buildSyncRequest,
  buildUpdateOps,
  createChangeSet,
  parseChangeSets,
  pickValues,
  processSyncRequest,
  runSteps,
  upsertRecords,
} from '../index.ts';
import releasedSchema from '../schemas/fixtures/released-schema.json';

function deleteAfterEdit(entity, id, values) {
  const state = applyCompanionOps(buildUpdateOps(STATE, entity, id, values));
  return applyCompanionOps([buildDeleteOp(state, entity, id)], state);
}

/** Returns the record after a create op with the fields that version 1 knows. */
function restoreAsVersion1(state, entity, id, changes = {}) {
  const values = pickValues(state[entity].get(id), releasedSchema.fieldNames[entity]);
  const changeSet = {
    ...createChangeSet({ tripId: TRIP_ID, appliedAt: LATER_TIME }),
    ops: [{ op: 'create', entity, id, before: null, after: { ...values, ...changes } }],
  };
  const request = runSteps(parseChangeSets(buildSyncRequest([changeSet], LATER_TIME)));
  const context = { author: OWNER, serverTime: Date.parse(LATER_TIME), storedOutcomes: [] };
  return runSteps(processSyncRequest(state, request, context)).state[entity].get(id);
}

describe('a create op from version 1', () => {
  it('restores a deleted event with its newer fields', () => {
    const state = deleteAfterEdit('event', CASTLE_ID, { extraDayCount: 2 });

    expect(restoreAsVersion1(state, 'event', CASTLE_ID)).toMatchObject({
      isDeleted: false,
      extraDayCount: 2,
    });
  });

  it('restores a deleted booking with its newer fields', () => {
    const state = deleteAfterEdit('booking', BOOKING_ID, { coach: '7' });

    expect(restoreAsVersion1(state, 'booking', BOOKING_ID)).toMatchObject({
      isDeleted: false,
      coach: '7',
    });
  });

  it('gives a new booking nothing of the deleted one whose id it reuses', () => {
    const state = deleteAfterEdit('booking', BOOKING_ID, { coach: '7' });

    const booking = restoreAsVersion1(state, 'booking', BOOKING_ID, { confirmationCode: 'NEW' });

    expect(booking).toMatchObject({ confirmationCode: 'NEW', coach: null });
  });

  it('reveals nothing that was deleted before its author joined', () => {
    const { booking, tripMember } = deleteAfterEdit('booking', BOOKING_ID, { coach: '7' });
    const state = upsertRecords(STATE, {
      booking: [{ ...booking.get(BOOKING_ID), hiddenAt: EARLIER_TIME }],
      tripMember: [{ ...tripMember.get(TRIP_ID), joinedAt: LATER_TIME }],
    });

    expect(restoreAsVersion1(state, 'booking', BOOKING_ID).coach).toBeNull();
  });
});
