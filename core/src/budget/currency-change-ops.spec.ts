import { describe, expect, it } from 'vitest';
import {
  addExpenses,
  ALEX,
  changeCurrency,
  DINNER,
  getDebts,
  getSummary,
  GROUP_STATE,
  KIM,
  SAM,
  settleAllDebts,
  settleDebt,
} from '../../test/budget-fixture.ts';
import { buildTripState, commitOps } from '../../test/build-trip.ts';
import { applyCompanionOps } from '../../test/merge-fixture.ts';
import { buildUpdateOps, listLiveRecords, type TripState } from '../change-sets/index.ts';
import { getTripPlan } from '../plan/index.ts';
import {
  buildCurrencyChangeOps,
  buildExpenseAmounts,
  buildSettlementOps,
  buildUpdateExpenseOps,
  isExchangeDifference,
} from './index.ts';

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

describe('a dinner of GBP 60 that counted as EUR 72, when the trip changes to GBP at another rate', () => {
  const amounts = buildExpenseAmounts({ amountMinor: 6000, currency: 'GBP' }, 'EUR', 1.2);
  const openState = addExpenses(GROUP_STATE, [{ ...DINNER, ...amounts }]);
  const settledState = settleAllDebts(openState);
  const convertedState = changeCurrency(settledState, 'GBP', 0.9);

  it('stays settled', () => {
    expect(getDebts(convertedState)).toEqual([]);
  });

  it('leaves only the debt of the person who had not paid', () => {
    const state = settleDebt(openState, { debtorId: SAM, creditorId: ALEX, amountMinor: 2400 });

    expect(getDebts(changeCurrency(state, 'GBP', 0.9))).toEqual([
      { debtorId: KIM, creditorId: ALEX, amountMinor: 2000 },
    ]);
  });

  it('has no exchange difference after changing back', () => {
    const state = changeCurrency(convertedState, 'EUR', 1.2);

    expect(listLiveRecords(state.expense).filter(isExchangeDifference)).toEqual([]);
  });

  it('stays settled when two phones make that change offline', () => {
    const ops = buildCurrencyChangeOps(settledState, 'GBP', 0.9);

    expect(getDebts(applyCompanionOps(ops, convertedState))).toEqual([]);
  });

  it('asks for no rate when a concurrent change to another currency wins', () => {
    const ops = buildCurrencyChangeOps(settledState, 'JPY', 160);

    expect(getSummary(applyCompanionOps(ops, convertedState)).missingRateCount).toBe(0);
  });
});

describe('a payment in EUR that arrives after the trip has changed to JPY', () => {
  const state = addExpenses(GROUP_STATE, [{ ...DINNER, splitMemberIds: [ALEX, SAM] }]);
  const paymentOps = buildSettlementOps(state, getDebts(state)[0]);

  function addPaymentWithRate(convertedState: TripState, exchangeRate: number) {
    const mergedState = applyCompanionOps(paymentOps, convertedState);
    const payment = mergedState.expense.get(paymentOps[0].id);
    const amounts = buildExpenseAmounts(
      { amountMinor: 4500, currency: 'EUR' },
      'JPY',
      exchangeRate,
    );
    return applyCompanionOps(buildUpdateExpenseOps(mergedState, payment, amounts), mergedState);
  }

  it('settles its debt once it has a rate, even another than that of the change', () => {
    expect(getDebts(addPaymentWithRate(changeCurrency(state, 'JPY', 163.7), 160))).toEqual([]);
  });

  it('gives no exchange difference to a third person who was repaid in JPY', () => {
    const lunch = { ...DINNER, paidByMemberId: KIM, splitMemberIds: [ALEX, KIM] };
    const convertedState = changeCurrency(addExpenses(state, [lunch]), 'JPY', 160);
    const repayment = { debtorId: ALEX, creditorId: KIM, amountMinor: 7200 };

    expect(getDebts(addPaymentWithRate(settleDebt(convertedState, repayment), 180))).toEqual([]);
  });
});

describe('a dinner in EUR that arrives after the trip has changed to JPY', () => {
  it('is owed once the trip changes back to EUR', () => {
    const dinner = { ...DINNER, amountCurrency: 'EUR' };
    const state = addExpenses(changeCurrency(GROUP_STATE, 'JPY', 160), [dinner]);

    const debts = getDebts(changeCurrency(state, 'EUR', 1 / 160));

    expect(debts).toMatchObject([{ amountMinor: 3000 }, { amountMinor: 3000 }]);
  });
});
