import { describe, expect, it } from 'vitest';
import { commitOps, COMPANION, OWNER, tryUndo } from '../../test/build-trip.ts';
import {
  ADD_COMMENT,
  applyCompanionOps,
  BEACH_ID,
  buildCastleEdit,
  CASTLE_ID,
  DAY_IDS,
  DELETE_CASTLE,
  EARLIER_TIME,
  LATER_TIME,
  STATE,
  TRIP_ID,
} from '../../test/merge-fixture.ts';
import { TOWER } from '../../test/places.ts';
import {
  buildCreateOp,
  buildUpdateOps,
  createId,
  groupChanges,
  listRecentChanges,
  upsertRecords,
  type Op,
  type TripMember,
  type TripState,
} from '../index.ts';

function listGroups(state: TripState, { userId = OWNER.id, now = LATER_TIME } = {}) {
  return groupChanges(listRecentChanges(state, userId, Date.parse(now)));
}

function listChanges(...parameters: Parameters<typeof listGroups>) {
  return listGroups(...parameters).flatMap(({ changes }) => changes);
}

function applyOwnerOps(ops: Op[], state = STATE, time = LATER_TIME) {
  return commitOps(state, ops, { time }).state;
}

function addCompanion(state: TripState, fields: Partial<TripMember>) {
  const owner = state.tripMember.get(TRIP_ID)!;
  return upsertRecords(state, {
    tripMember: [{ ...owner, id: createId(), userId: COMPANION.id, role: 'editor', ...fields }],
  });
}

describe('listRecentChanges', () => {
  it('credits each field of a record to whoever wrote it', () => {
    const editedState = applyCompanionOps(buildCastleEdit({ startTime: '11:00' }));

    const state = applyOwnerOps(buildCastleEdit({ note: 'Queue' }), editedState);

    expect(listChanges(state)).toMatchObject([
      { kind: 'edited', authorId: OWNER.id, time: LATER_TIME, fieldNames: ['note'] },
      { kind: 'edited', authorId: COMPANION.id, time: EARLIER_TIME, fieldNames: ['startTime'] },
    ]);
  });

  it('credits a restore to whoever restored the record', () => {
    const restoreOp = buildCreateOp(STATE, 'event', CASTLE_ID, STATE.event.get(CASTLE_ID)!);
    const deletedState = applyOwnerOps([DELETE_CASTLE], STATE, EARLIER_TIME);

    const state = applyCompanionOps([restoreOp], deletedState, LATER_TIME);

    expect(listChanges(state)).toMatchObject([{ kind: 'restored', authorId: COMPANION.id }]);
  });

  it('names no author for an earlier edit that version 1 merged', () => {
    const fieldUpdatedAt = { note: EARLIER_TIME, title: LATER_TIME };
    const castle = STATE.event.get(CASTLE_ID)!;
    const event = { ...castle, fieldRevisions: null, fieldUpdatedAt, updatedAt: LATER_TIME };

    const changes = listChanges(upsertRecords(STATE, { event: [event] }));

    expect(changes).toMatchObject([{ authorId: OWNER.id }, { authorId: null }]);
  });

  it('shows only the value that won a conflict', () => {
    const editedState = applyOwnerOps(buildCastleEdit({ title: 'Fort' }));

    const state = applyCompanionOps(buildCastleEdit({ title: 'Palace' }), editedState);

    expect(listChanges(state, { userId: COMPANION.id })).toMatchObject([{ authorId: OWNER.id }]);
  });

  it("leaves out the user's own private records", () => {
    const state = applyOwnerOps([
      buildCreateOp(STATE, 'personalPackingItem', createId(), { text: 'Ring' }),
      buildCreateOp(STATE, 'attachment', createId(), { fileName: 'Invoice.pdf' }),
    ]);

    expect(listChanges(state)).toEqual([]);
  });

  it('leaves out a comment that a deletion hides', () => {
    const state = applyOwnerOps([DELETE_CASTLE], applyCompanionOps([ADD_COMMENT]));

    expect(listChanges(state)).toMatchObject([{ kind: 'deleted', entity: 'event' }]);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('lists a new place with savedByUser %s %i times', (savedByUser, changeCount) => {
    const op = buildCreateOp(STATE, 'place', createId(), { ...TOWER, savedByUser });

    expect(listChanges(applyOwnerOps([op]))).toHaveLength(changeCount);
  });

  it('leaves out an edit that was undone', () => {
    const commit = commitOps(STATE, buildCastleEdit({ title: 'Fort' }), { time: LATER_TIME });

    expect(listChanges(tryUndo(commit.state, commit).state)).toEqual([]);
  });

  it("starts at the user's joining", () => {
    const editedState = applyOwnerOps(buildCastleEdit({ title: 'Fort' }), STATE, EARLIER_TIME);

    const state = addCompanion(editedState, { joinedAt: LATER_TIME });

    expect(listChanges(state, { userId: COMPANION.id })).toMatchObject([
      { kind: 'created', entity: 'tripMember', authorId: COMPANION.id },
    ]);
  });

  it('says who removed a member', () => {
    const state = addCompanion(STATE, { status: 'removed', updatedAt: LATER_TIME });

    expect(listChanges(state)).toMatchObject([
      { kind: 'deleted', entity: 'tripMember', authorId: OWNER.id },
    ]);
  });

  it.each([
    ['2027-06-02T11:59:00Z', 1],
    ['2027-06-02T12:00:00Z', 0],
  ])('at %s lists a change of 3 May, 12:00 %i times', (now, changeCount) => {
    expect(listChanges(applyCompanionOps([DELETE_CASTLE]), { now })).toHaveLength(changeCount);
  });
});

describe('groupChanges', () => {
  it('shows a new trip as one change', () => {
    expect(listChanges(STATE, { now: '2027-01-02' })).toMatchObject([
      { kind: 'created', entity: 'trip' },
    ]);
  });

  it('shows swapped days as one change', () => {
    const state = applyOwnerOps([
      ...buildUpdateOps(STATE, 'day', DAY_IDS[1], { index: 2, date: '2027-06-05' }),
      ...buildUpdateOps(STATE, 'day', DAY_IDS[2], { index: 1, date: '2027-06-04' }),
    ]);

    expect(listChanges(state)).toMatchObject([{ kind: 'reordered', entity: 'day' }]);
  });

  it.each([
    ['2027-05-03T12:15:00.000Z', 1],
    ['2027-05-03T12:16:00.000Z', 2],
  ])("puts one person's edits at 12:00 and %s in %i groups", (time, groupCount) => {
    const beachOps = buildUpdateOps(STATE, 'event', BEACH_ID, { note: 'Towels' });

    const state = applyCompanionOps(beachOps, applyCompanionOps([ADD_COMMENT]), time);

    expect(listGroups(state)).toHaveLength(groupCount);
  });
});
