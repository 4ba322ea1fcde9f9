import { describe, expect, it } from 'vitest';
import { commitOps } from '../../test/build-trip.ts';
import { STATE } from '../../test/merge-fixture.ts';
import {
  buildSettlementOps,
  createId,
  findDuplicateSettlements,
  listLiveRecords,
} from '../index.ts';

const MEMBERS = { debtorId: createId(), creditorId: createId() };
const SETTLED_STATE = commitOps(
  STATE,
  buildSettlementOps(STATE, { ...MEMBERS, amountMinor: 4500 }),
).state;

function countDuplicates(seenState) {
  const ops = buildSettlementOps(seenState, { ...MEMBERS, amountMinor: 5000 });
  return findDuplicateSettlements(listLiveRecords(commitOps(SETTLED_STATE, ops).state.expense))
    .length;
}

describe('findDuplicateSettlements', () => {
  it('finds a payment whose author had not seen the first', () => {
    expect(countDuplicates(STATE)).toBe(1);
  });

  it('ignores a payment whose author had seen the first', () => {
    expect(countDuplicates(SETTLED_STATE)).toBe(0);
  });
});
