import {
  buildCreateOp,
  buildDeleteOp,
  buildUpdateOps,
  createId,
  groupChanges,
  listRecentChanges,
  type Op,
} from '@daybyday/core';
import {
  ADD_COMMENT,
  applyCompanionOps,
  BOOKING_ID,
  buildCastleEdit,
  DAY_IDS,
  DELETE_CASTLE,
  LATER_TIME,
  PLACE_ID,
  STATE,
} from '@daybyday/core/test/merge-fixture';
import { createFakePlatform } from '../../../test/fakes';
import { createFormatters, joinDetails } from '../../format';
import { describeChangedValues, describeRecordChange } from './describe-record-change';

const formatters = {
  ...createFormatters(createFakePlatform().device.getRegionalSettings()),
  formatMoney: (amountMinor: number, currency: string) => `${amountMinor / 100} ${currency}`,
};

function describeOps(ops: Op[], initialState = STATE) {
  const state = applyCompanionOps(ops, initialState, LATER_TIME);
  return groupChanges(listRecentChanges(state, '', Date.parse(LATER_TIME)))
    .flatMap(({ changes }) => changes)
    .map((change) =>
      joinDetails(
        describeRecordChange(state, change),
        describeChangedValues(state, change, formatters),
      ),
    );
}

describe('the wording of a change', () => {
  it.each([
    [
      'Moved “Castle” · Day: Fri 4 Jun · Start: 15:00',
      buildCastleEdit({ dayId: DAY_IDS[1], startTime: '15:00' }),
    ],
    ['Changed “Castle” · Place: none', buildCastleEdit({ placeId: null })],
    ['Reordered Day 1', buildCastleEdit({ sortOrder: 1 })],
    ['Deleted “Castle” · Day: Thu 3 Jun · Start: 10:00', [DELETE_CASTLE]],
    ['Added a comment on “Castle” · Text: “Go early”', [ADD_COMMENT]],
    [
      'Changed the booking for “Castle” · Seat: 14C',
      buildUpdateOps(STATE, 'booking', BOOKING_ID, { seat: '14C' }),
    ],
    ['Saved “Place”', buildUpdateOps(STATE, 'place', PLACE_ID, { savedByUser: true })],
    ['Voted for “Place”', [buildCreateOp(STATE, 'placeVote', createId(), { placeId: PLACE_ID })]],
    ['Added the to-do “Visa”', [buildCreateOp(STATE, 'todo', createId(), { text: 'Visa' })]],
    [
      'Added the expense “Taxi” · Amount: 9 EUR',
      [buildCreateOp(STATE, 'expense', createId(), { note: 'Taxi', amountMinor: 900 })],
    ],
  ])('%s', (expectedText, ops) => {
    expect(describeOps(ops)).toEqual([expectedText]);
  });

  it('gives a later amount only with the edit that wrote it', () => {
    const op = buildCreateOp(STATE, 'expense', createId(), { note: 'Taxi', amountMinor: 900 });
    const state = applyCompanionOps([op]);

    const texts = describeOps(
      buildUpdateOps(state, 'expense', op.id, { amountMinor: 9_000 }),
      state,
    );

    expect(texts).toEqual([
      'Changed the expense “Taxi” · Amount: 90 EUR',
      'Added the expense “Taxi”',
    ]);
  });

  it.each([
    ['Deleted a photo', buildCreateOp(STATE, 'photo', createId(), { caption: 'Private' })],
    ['Deleted a comment on “Castle”', ADD_COMMENT],
    [
      'Removed a packing item from the packing list',
      buildCreateOp(STATE, 'packingItem', createId(), { text: 'Ring' }),
    ],
  ])('quotes nothing in "%s" by its author', (expectedText, op) => {
    const state = applyCompanionOps([op]);

    expect(describeOps([buildDeleteOp(state, op.entity, op.id)], state)).toEqual([expectedText]);
  });
});
