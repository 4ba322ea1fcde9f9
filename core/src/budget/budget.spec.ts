import { describe, expect, it } from 'vitest';
import { buildTripState, commitOps } from '../../test/build-trip.ts';
import { buildCreateOp, buildUpdateOps, listLiveRecords } from '../change-sets/index.ts';
import { createId } from '../create-id.ts';
import { getTripPlan } from '../plan/index.ts';
import {
  buildCurrencyChangeOps,
  buildExpenseAmounts,
  buildSettlementOps,
  listDebts,
  splitAmount,
  summarizeBudget,
} from './index.ts';

const [ALEX, SAM, ROBIN] = [createId(), createId(), createId()];
const SHARED_DINNER = { amountMinor: 9000, paidByMemberId: ALEX, splitMemberIds: [ALEX, SAM] };
const SAM_DEBT = { debtorId: SAM, creditorId: ALEX, amountMinor: 4500 };

function addExpenses(state, expenses) {
  return commitOps(
    state,
    expenses.map((expense) => buildCreateOp(state, 'expense', createId(), expense)),
  ).state;
}

function getSummary(state) {
  return summarizeBudget(getTripPlan(state), listLiveRecords(state.expense));
}

function getDebts(state) {
  return listDebts(listLiveRecords(state.expense), 'EUR');
}

function settleDebt(state, debt) {
  return commitOps(state, buildSettlementOps(state, debt)).state;
}

function changeCurrency(state, currency, rate) {
  return commitOps(state, buildCurrencyChangeOps(state, currency, rate)).state;
}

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
  it('splits EUR 100.00 three ways into 33.34, 33.33 and 33.33', () => {
    expect(splitAmount(10000, 3)).toEqual([3334, 3333, 3333]);
  });

  it('nets a chain of debts into one payment', () => {
    const state = addExpenses(buildTripState(), [
      { amountMinor: 500, paidByMemberId: ALEX, splitMemberIds: [SAM] },
      { amountMinor: 500, paidByMemberId: SAM, splitMemberIds: [ROBIN] },
    ]);

    expect(getDebts(state)).toEqual([{ debtorId: ROBIN, creditorId: ALEX, amountMinor: 500 }]);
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

describe("changing the trip's currency", () => {
  it('converts the limit', () => {
    const state = changeCurrency(buildTripState({ budgetLimitMinor: 50000 }), 'JPY', 160);

    expect(getTripPlan(state)).toMatchObject({ currency: 'JPY', budgetLimitMinor: 80000 });
  });

  it('converts an expense and keeps what was paid', () => {
    const state = changeCurrency(
      addExpenses(buildTripState(), [{ amountMinor: 1050 }]),
      'JPY',
      160,
    );

    expect(listLiveRecords(state.expense)).toMatchObject([
      { amountMinor: 1680, originalAmountMinor: 1050, originalCurrency: 'EUR' },
    ]);
  });

  it('uses the exact amount of an expense that was paid in the new currency', () => {
    const amounts = buildExpenseAmounts({ amountMinor: 5000, currency: 'GBP' }, 'EUR', 1.2);

    const state = changeCurrency(addExpenses(buildTripState(), [amounts]), 'GBP', 0.9);

    expect(listLiveRecords(state.expense)).toMatchObject([
      { amountMinor: 5000, exchangeRate: null },
    ]);
  });

  it('leaves a concurrently added expense out of the total until it has a rate', () => {
    const amounts = buildExpenseAmounts({ amountMinor: 5000, currency: 'EUR' }, 'EUR');

    const state = addExpenses(changeCurrency(buildTripState(), 'JPY', 160), [amounts]);

    expect(getSummary(state)).toMatchObject({ totalMinor: 0, missingRateCount: 1 });
  });

  it('never pairs a concurrently set limit with the other currency', () => {
    const state = buildTripState();
    const limitOps = buildUpdateOps(state, 'trip', getTripPlan(state).id, {
      budgetLimitMinor: 50000,
    });

    const mergedState = commitOps(changeCurrency(state, 'JPY', 160), limitOps).state;

    expect(getTripPlan(mergedState)).toMatchObject({ currency: 'JPY', budgetLimitMinor: null });
  });
});
