import { describe, expect, it } from 'vitest';
import { commitOps, COMPANION, OWNER } from '../../test/build-trip.ts';
import {
  ADD_COMMENT,
  applyCompanionOps,
  buildCastleEdit,
  CASTLE_ID,
  DELETE_CASTLE,
  EARLIER_TIME,
  LATER_TIME,
  REMOVE_LAST_DAY,
  STATE,
  TRIP_ID,
} from '../../test/merge-fixture.ts';
import { offerCopy, setCompanion } from '../../test/offer-copy.ts';
import { listAcceptedOps } from '../../test/plan-summary.ts';
import {
  buildDateChangeOps,
  buildCreateOp,
  createId,
  EMPTY_TRIP_STATE,
  findMemberRole,
  findTrip,
  listLiveRecords,
  MAX_TRIP_BYTES,
  upsertRecords,
} from '../index.ts';

/** Merges `ops` with a time before the backup's last writes, and then offers an unchanged copy. */
function offerCopyAfterBackdatedOps(ops) {
  const { state, changeSet, previousRecords } = commitOps(STATE, ops, {
    time: '2020-01-01T00:00:00.000Z',
  });
  return offerCopy(state, STATE, OWNER, {
    recentChangeSets: [{ id: changeSet.id, previousRecords }],
  });
}

describe('recoverTrip', () => {
  it('takes the later value of each field', () => {
    const earlier = applyCompanionOps(
      buildCastleEdit({ title: 'Fort', note: 'Early' }),
      STATE,
      EARLIER_TIME,
    );
    const later = applyCompanionOps(buildCastleEdit({ note: 'Late' }), STATE, LATER_TIME);

    const events = [offerCopy(earlier, later), offerCopy(later, earlier)].map(({ event }) =>
      event.get(CASTLE_ID),
    );

    expect(events).toMatchObject(Array(2).fill({ title: 'Fort', note: 'Late' }));
  });

  it('keeps a tombstone from either side', () => {
    const deleted = applyCompanionOps([DELETE_CASTLE]);
    const edited = applyCompanionOps(buildCastleEdit({ note: 'Late' }), STATE, LATER_TIME);

    const events = [offerCopy(deleted, edited), offerCopy(edited, deleted)].map(({ event }) =>
      event.get(CASTLE_ID),
    );

    expect(events).toMatchObject(Array(2).fill({ isDeleted: true }));
  });

  it('takes the later dates with their days', () => {
    const shortened = applyCompanionOps(REMOVE_LAST_DAY);

    const states = [offerCopy(STATE, shortened), offerCopy(shortened, STATE)];

    expect(
      states.map((state) => [findTrip(state).endDate, listLiveRecords(state.day).length]),
    ).toEqual(Array(2).fill(['2027-06-04', 2]));
  });

  it('keeps a field that was written after the restore if the times are equal', () => {
    const state = offerCopyAfterBackdatedOps(buildCastleEdit({ title: 'Fort' }));

    expect(state.event.get(CASTLE_ID).title).toBe('Fort');
  });

  it('does not repeat an edit that was undone after the restore', () => {
    const { state: copy, changeSet } = commitOps(STATE, buildCastleEdit({ title: 'Fort' }));
    const previousRecords = [{ entity: 'event', id: CASTLE_ID, record: copy.event.get(CASTLE_ID) }];
    const undo = { id: createId(), undoneChangeSetId: changeSet.id, previousRecords };

    expect(
      offerCopy(STATE, copy, OWNER, { recentChangeSets: [undo] }).event.get(CASTLE_ID).title,
    ).toBe('Castle');
  });

  it('keeps a day removal from after the restore if the times are equal', () => {
    const state = offerCopyAfterBackdatedOps(REMOVE_LAST_DAY);

    expect(listLiveRecords(state.day)).toHaveLength(2);
  });

  it('reports a stored value that loses although an equal conflict was dismissed', () => {
    const commit = commitOps(STATE, buildCastleEdit({ note: 'Early' }), { time: EARLIER_TIME });
    const dismissed = {
      id: createId(),
      isDeleted: true,
      recordId: CASTLE_ID,
      authorId: OWNER.id,
      lostValues: { note: 'Early' },
    };
    const stored = upsertRecords(commit.state, { lostValue: [dismissed] });
    const recentChangeSet = { id: commit.changeSet.id, previousRecords: commit.previousRecords };

    const state = offerCopy(stored, applyCompanionOps([DELETE_CASTLE]), OWNER, {
      recentChangeSets: [recentChangeSet],
    });

    expect(listLiveRecords(state.lostValue)).toMatchObject([{ lostValues: { note: 'Early' } }]);
  });

  it('reports lost dates to the author of each date', () => {
    const changeDates = (state, startDate, endDate) =>
      listAcceptedOps(
        buildDateChangeOps(state, { startDate, endDate, mode: 'keep_dates' }, 'move'),
      );
    const extended = commitOps(STATE, changeDates(STATE, '2027-06-02', '2027-06-05'), {
      time: EARLIER_TIME,
    }).state;
    const copy = applyCompanionOps(changeDates(extended, '2027-06-02', '2027-06-06'), extended);
    const { state, changeSet, previousRecords } = commitOps(STATE, REMOVE_LAST_DAY, {
      time: LATER_TIME,
    });

    const { lostValue } = offerCopy(state, copy, OWNER, {
      recentChangeSets: [{ id: changeSet.id, previousRecords }],
    });

    const lostDates = listLiveRecords(lostValue).filter(({ recordId }) => recordId === TRIP_ID);
    expect(lostDates).toMatchObject([{ authorId: OWNER.id }, { authorId: COMPANION.id }]);
  });

  it('changes nothing for a copy that it already has', () => {
    expect(offerCopy(STATE, STATE)).toBe(STATE);
  });

  it.each([
    ['an invalid record', { title: '' }],
    [
      'a write time in the future',
      { title: 'Fort', fieldUpdatedAt: { title: '2099-01-01T00:00:00.000Z' } },
    ],
    ['an unknown place', { title: 'Fort', placeId: createId() }],
  ])('skips %s', (_name, values) => {
    const copy = upsertRecords(STATE, { event: [{ ...STATE.event.get(CASTLE_ID), ...values }] });

    expect(offerCopy(STATE, copy).event.get(CASTLE_ID).title).toBe('Castle');
  });

  it.each([
    [OWNER, 0],
    [COMPANION, 1],
  ])('takes a comment only from its author (%#)', (author, expectedCount) => {
    const copy = applyCompanionOps([ADD_COMMENT], setCompanion());

    expect(offerCopy(setCompanion(), copy, author).comment.size).toBe(expectedCount);
  });

  it.each([
    [1, 'Fort'],
    [2, 'Castle'],
  ])('grows a full trip, but only to twice the size limit (%i times)', (factor, expectedTitle) => {
    const caption = 'x'.repeat(factor * MAX_TRIP_BYTES);
    const state = upsertRecords(STATE, { photo: [{ id: createId(), caption }] });
    const copy = applyCompanionOps(buildCastleEdit({ title: 'Fort', note: 'Go early' }));

    expect(offerCopy(state, copy).event.get(CASTLE_ID).title).toBe(expectedTitle);
  });

  it('takes nothing from a viewer', () => {
    const state = setCompanion({ role: 'viewer' });

    expect(offerCopy(state, applyCompanionOps([DELETE_CASTLE], state), COMPANION)).toBe(state);
  });

  it('recreates a trip only for its owner', () => {
    expect(offerCopy(EMPTY_TRIP_STATE, setCompanion(), COMPANION)).toBeNull();
    expect(offerCopy(EMPTY_TRIP_STATE, setCompanion()).event).toEqual(STATE.event);
  });

  it("needs both the owner's and the companion's copy for a membership", () => {
    const copy = setCompanion();
    const afterOwner = offerCopy(STATE, copy);

    expect(offerCopy(STATE, copy, COMPANION)).toBeNull();
    expect(findMemberRole(afterOwner, COMPANION.id)).toBeUndefined();
    expect(findMemberRole(offerCopy(afterOwner, copy, COMPANION), COMPANION.id)).toBe('editor');
  });

  it("repeats a removal from the owner's copy", () => {
    const copy = setCompanion({ status: 'removed', updatedAt: LATER_TIME });

    expect(findMemberRole(offerCopy(setCompanion(), copy), COMPANION.id)).toBeUndefined();
  });

  it('makes a promoted viewer wait for the owner', () => {
    const copy = setCompanion({ updatedAt: LATER_TIME });

    expect(offerCopy(setCompanion({ role: 'viewer' }), copy, COMPANION)).toBeNull();
  });

  it("ends that wait once the owner's copy has not repeated the promotion", () => {
    const copy = setCompanion({ updatedAt: LATER_TIME });
    const context = { recoveredUserIds: [OWNER.id] };

    const state = offerCopy(setCompanion({ role: 'viewer' }), copy, COMPANION, context);

    expect(findMemberRole(state, COMPANION.id)).toBe('viewer');
  });

  it.each([
    [OWNER, COMPANION.id],
    [COMPANION, OWNER.id],
  ])('repeats a transfer only for the stored owner (%#)', (author, expectedOwnerId) => {
    const copy = upsertRecords(setCompanion({ role: 'owner', updatedAt: LATER_TIME }), {
      trip: [{ ...findTrip(STATE), ownerId: COMPANION.id }],
      tripMember: [{ ...STATE.tripMember.get(TRIP_ID), role: 'editor', updatedAt: LATER_TIME }],
    });

    expect(findTrip(offerCopy(setCompanion(), copy, author)).ownerId).toBe(expectedOwnerId);
  });
});

describe('the recovery of a personal packing item', () => {
  const itemId = createId();
  const restoredState = setCompanion();

  function addItem(text: string, author = OWNER) {
    return commitOps(
      restoredState,
      [buildCreateOp(STATE, 'personalPackingItem', itemId, { text })],
      { author },
    );
  }

  it.each([
    [OWNER, 1],
    [COMPANION, 0],
  ])('takes it only from its author', (user, expectedCount) => {
    expect(offerCopy(restoredState, addItem('Insulin').state, user).personalPackingItem.size).toBe(
      expectedCount,
    );
  });

  it('gives no conflict to a companion who offers a record with its id', () => {
    const { state, changeSet, previousRecords } = addItem('Insulin');

    const { lostValue } = offerCopy(state, addItem('Hat', COMPANION).state, COMPANION, {
      recentChangeSets: [{ id: changeSet.id, previousRecords }],
    });

    expect(lostValue.size).toBe(0);
  });
});
