import { describe, expect, it } from 'vitest';
import {
  addExpenses,
  ALEX,
  getDebts,
  getSummary,
  KIM,
  SAM,
  settleDebt,
} from '../../test/budget-fixture.ts';
import { buildTripState, commitOps } from '../../test/build-trip.ts';
import { createId } from '../create-id.ts';
import { buildExpenseAmounts, buildSettlementOps } from './index.ts';

const SHARED_DINNER = { amountMinor: 9000, paidByMemberId: ALEX, splitMemberIds: [ALEX, SAM] };
const SAM_DEBT = { debtorId: SAM, creditorId: ALEX, amountMinor: 4500 };

describe('buildExpenseAmounts', () => {
  it('counts USD 45.00 at 150 as 6,750 yen and keeps the dollars', () => {
    const amounts = buildExpenseAmounts({ amountMinor: 4500, currency: 'USD' }, 'JPY', 150);

    expect(amounts).toMatchObject({
      amountMinor: 6750,
      originalAmountMinor: 4500,
      originalCurrency: 'USD',
    });
  });

  it('rounds half a minor unit up', () => {
    expect(
      buildExpenseAmounts({ amountMinor: 100, currency: 'USD' }, 'EUR', 1.005).amountMinor,
    ).toBe(101);
  });

  it('rounds a refund to the same magnitude as its expense', () => {
    expect(
      buildExpenseAmounts({ amountMinor: -100, currency: 'USD' }, 'EUR', 1.005).amountMinor,
    ).toBe(-101);
  });
});

describe('summarizeBudget', () => {
  it('totals each category, largest first', () => {
    const state = addExpenses(buildTripState(), [
      { amountMinor: 100, category: 'Food' },
      { amountMinor: 500, category: 'gifts' },
      { amountMinor: 200, category: 'food' },
    ]);

    expect(getSummary(state).categoryTotals).toEqual([
      { category: 'other', totalMinor: 500 },
      { category: 'food', totalMinor: 300 },
    ]);
  });

  it('keeps an expense whose day no longer exists', () => {
    const state = addExpenses(buildTripState(), [{ amountMinor: 100, dayId: createId() }]);

    expect(getSummary(state).groups).toMatchObject([{ day: null, totalMinor: 100 }]);
  });

  it('does not count a repayment as spending', () => {
    const state = settleDebt(addExpenses(buildTripState(), [SHARED_DINNER]), SAM_DEBT);

    expect(getSummary(state).totalMinor).toBe(9000);
  });
});

describe('splitting and settling', () => {
  it('nets a chain of debts into one payment', () => {
    const state = addExpenses(buildTripState(), [
      { amountMinor: 500, paidByMemberId: ALEX, splitMemberIds: [SAM] },
      { amountMinor: 500, paidByMemberId: SAM, splitMemberIds: [KIM] },
    ]);

    expect(getDebts(state)).toEqual([{ debtorId: KIM, creditorId: ALEX, amountMinor: 500 }]);
  });

  it('counts a payment once when two devices record it concurrently', () => {
    const state = addExpenses(buildTripState(), [SHARED_DINNER]);

    const mergedState = commitOps(
      settleDebt(state, SAM_DEBT),
      buildSettlementOps(state, SAM_DEBT),
    ).state;

    expect(getDebts(mergedState)).toEqual([]);
  });

  it('records a later payment of the same amount', () => {
    const settledState = settleDebt(addExpenses(buildTripState(), [SHARED_DINNER]), SAM_DEBT);

    const state = settleDebt(addExpenses(settledState, [SHARED_DINNER]), SAM_DEBT);

    expect(getDebts(state)).toEqual([]);
  });
});
