import { describe, expect, it } from 'vitest';
import {
  addExpenses,
  ALEX,
  buildSplit,
  DINNER,
  getDebts,
  getTotals,
  GROUP_STATE,
  KIM,
  SAM,
  settleAllDebts,
  settleDebt,
} from '../../test/budget-fixture.ts';
import { EARLIER_TIME, LATER_TIME } from '../../test/merge-fixture.ts';
import { listBalances } from './balances.ts';

const TEN_BILLS_EACH = [ALEX, SAM, KIM].flatMap((paidByMemberId) =>
  Array(10).fill({ ...DINNER, amountMinor: 1000, paidByMemberId }),
);

describe('listBalances', () => {
  it('splits EUR 100.00 three ways into 33.33, 33.33 and 33.34', () => {
    const state = addExpenses(GROUP_STATE, [{ ...DINNER, amountMinor: 10000 }]);

    expect(Object.values(getTotals(state, 'shareMinor')).sort()).toEqual([3333, 3333, 3334]);
  });

  it('splits by shares', () => {
    const split = buildSplit('shares', { [ALEX]: 2, [SAM]: 1 });

    const state = addExpenses(GROUP_STATE, [{ ...DINNER, ...split }]);

    expect(getTotals(state, 'shareMinor')).toEqual({ [ALEX]: 6000, [SAM]: 3000 });
  });

  it('splits EUR 90 into exactly 50, 30 and 10', () => {
    const amountById = { [ALEX]: 5000, [SAM]: 3000, [KIM]: 1000 };

    const state = addExpenses(GROUP_STATE, [{ ...DINNER, ...buildSplit('exact', amountById) }]);

    expect(getTotals(state, 'shareMinor')).toEqual(amountById);
  });

  it('cancels an expense with its refund', () => {
    const expenses = [10000, -10000].map((amountMinor) => ({ ...DINNER, amountMinor }));

    expect(getDebts(addExpenses(GROUP_STATE, expenses))).toEqual([]);
  });

  it("counts an expense that is split with nobody as its payer's share", () => {
    const state = addExpenses(GROUP_STATE, [{ ...DINNER, splitMemberIds: [] }]);

    expect(getTotals(state, 'shareMinor')).toEqual({ [ALEX]: 9000 });
  });

  it('leaves repayments out of what each person paid', () => {
    const state = settleAllDebts(addExpenses(GROUP_STATE, [DINNER]));

    expect(getTotals(state, 'paidMinor')).toEqual({ [ALEX]: 9000, [SAM]: 0, [KIM]: 0 });
  });

  it('leaves the rest of a debt open after a partial payment', () => {
    const payment = { debtorId: SAM, creditorId: ALEX, amountMinor: 1000 };

    const state = settleDebt(addExpenses(GROUP_STATE, [DINNER]), payment);

    expect(getTotals(state, 'balanceMinor')[SAM]).toBe(-2000);
  });

  it('keeps a settled person out of the rounding of an expense that they do not share', () => {
    const settledState = settleAllDebts(
      addExpenses(GROUP_STATE, [{ ...DINNER, amountMinor: 1000 }]),
    );

    const state = addExpenses(settledState, [
      { ...DINNER, amountMinor: 501, splitMemberIds: [ALEX, SAM] },
    ]);

    expect(getTotals(state, 'balanceMinor')[KIM]).toBe(0);
  });

  it("divides a person's share into categories, largest first", () => {
    const state = addExpenses(GROUP_STATE, [
      { ...DINNER, category: 'food' },
      { ...DINNER, category: 'stay', splitMemberIds: [SAM] },
    ]);

    const balance = listBalances(state).find(({ participantId }) => participantId === SAM);

    expect(balance.categoryTotals).toEqual([
      { category: 'stay', totalMinor: 9000 },
      { category: 'food', totalMinor: 3000 },
    ]);
  });

  it('leaves no debt when three people each pay ten bills of 10.00', () => {
    expect(getDebts(addExpenses(GROUP_STATE, TEN_BILLS_EACH))).toEqual([]);
  });
});

describe('a trip that was settled with the rounding of version 1', () => {
  const version1Payments = [SAM, KIM].map((id) => ({
    amountMinor: 10,
    category: 'settlement',
    paidByMemberId: ALEX,
    splitMemberIds: [id],
  }));
  const settledState = addExpenses(
    addExpenses(GROUP_STATE, TEN_BILLS_EACH),
    version1Payments,
    EARLIER_TIME,
  );

  it('stays settled', () => {
    expect(getDebts(settledState)).toEqual([]);
  });

  it('rounds later expenses fairly', () => {
    expect(getDebts(addExpenses(settledState, TEN_BILLS_EACH, LATER_TIME))).toEqual([]);
  });
});
