import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addExpenses,
  ALEX,
  buildSplit,
  changeCurrency,
  getDebts,
  getSummary,
  getTotals,
  GROUP_STATE,
  KIM,
  putMember,
  SAM,
  settleAllDebts,
  settleDebt,
} from '../../test/budget-fixture.ts';
import { commitOps } from '../../test/build-trip.ts';
import {
  buildDeleteOp,
  buildExpenseAmounts,
  buildTravellerOps,
  buildUpdateExpenseOps,
  deriveId,
  getPaidMoney,
  getTripPlan,
  isExchangeDifference,
  listBalances,
  listLiveRecords,
  pickValues,
  resolveParticipantId,
} from '../index.ts';

const RUN_OPTIONS = { seed: 19, numRuns: 200 };
const [CLAIMED_ID, ...NAMED_IDS] = ['claimed', 'first', 'second', 'third'].map(deriveId);
const STATE = commitOps(
  GROUP_STATE,
  buildTravellerOps(GROUP_STATE, CLAIMED_ID, { name: 'Sammy', claimedByMemberId: SAM }),
).state;

const participantId = fc.constantFrom(ALEX, SAM, KIM, CLAIMED_ID, ...NAMED_IDS);
const currency = fc.constantFrom('EUR', 'GBP', 'JPY', 'KWD');
const rate = fc.integer({ min: 50, max: 20_000 }).map((thousandths) => thousandths / 1000);
const paid = fc.record({ amountMinor: fc.integer({ min: -20_000, max: 100_000 }), currency });
const weightById = fc.dictionary(participantId, fc.integer({ min: 1, max: 5000 }));
const method = fc.constantFrom('equal', 'shares', 'exact');

/** Includes refunds, other currencies, and exact amounts that do not add up to the amount. */
const expense = fc
  .record({ paid, rate, method, weightById, payerId: participantId })
  .map((input) => ({
    ...buildExpenseAmounts(input.paid, 'EUR', input.rate),
    ...buildSplit(input.method, input.weightById),
    paidByMemberId: input.payerId,
  }));

/** A trip in which the first few debts have been paid. */
const trip = fc
  .tuple(fc.array(expense, { minLength: 1, maxLength: 12 }), fc.nat(5))
  .map(([expenses, paymentCount]) => {
    const state = addExpenses(STATE, expenses);
    return getDebts(state).slice(0, paymentCount).reduce(settleDebt, state);
  });

function sumTotals(state, name) {
  return Object.values(getTotals(state, name)).reduce((total, amount) => total + amount, 0);
}

function listSettledIds(state) {
  const balances = Object.entries(getTotals(state, 'balanceMinor'));
  return balances.flatMap(([id, balanceMinor]) => (balanceMinor === 0 ? id : []));
}

function listNamedIds(state, { paidByMemberId, splitMemberIds }) {
  return [paidByMemberId, ...splitMemberIds].map((id) => resolveParticipantId(state, id));
}

function assertForEveryTrip(assertState) {
  fc.assert(fc.property(trip, assertState), RUN_OPTIONS);
}

describe('any budget', () => {
  it('has shares that add up to the amount, whichever fields of two versions a merge combines', () => {
    const fieldNames = fc.subarray([
      'amountMinor',
      'splitMemberIds',
      'splitMethod',
      'splitWeights',
    ]);
    const property = fc.property(expense, expense, fieldNames, (first, second, names) => {
      const mergedExpense = { ...first, ...pickValues(second, names) };

      const state = addExpenses(STATE, [mergedExpense]);

      expect(sumTotals(state, 'shareMinor')).toBe(mergedExpense.amountMinor);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('has totals per person that add up to the spending', () => {
    assertForEveryTrip((state) => {
      expect(sumTotals(state, 'shareMinor')).toBe(getSummary(state).totalMinor);
    });
  });

  it('has balances that add up to zero', () => {
    assertForEveryTrip((state) => {
      expect(sumTotals(state, 'balanceMinor')).toBe(0);
    });
  });

  it('has the same debts in whichever order a phone received the expenses', () => {
    assertForEveryTrip((state) => {
      const reversedState = { ...state, expense: new Map([...state.expense].reverse()) };

      expect(getDebts(reversedState)).toEqual(getDebts(state));
    });
  });

  it('leaves the other debts as they are when one is paid', () => {
    const property = fc.property(trip, fc.nat(), (state, selector) => {
      const debts = getDebts(state);
      fc.pre(debts.length > 0);
      const [paidDebt] = debts.splice(selector % debts.length, 1);

      expect(getDebts(settleDebt(state, paidDebt))).toEqual(debts);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('is settled by paying its debts', () => {
    assertForEveryTrip((state) => {
      expect(getDebts(settleAllDebts(state))).toEqual([]);
    });
  });

  it('keeps the balance of everybody whom a new expense does not name', () => {
    const property = fc.property(trip, expense, (state, newExpense) => {
      const namedIds = listNamedIds(state, newExpense);
      const listOtherBalances = (currentState) =>
        listBalances(currentState).filter((balance) => !namedIds.includes(balance.participantId));

      const nextState = addExpenses(state, [newExpense]);

      expect(listOtherBalances(nextState)).toEqual(listOtherBalances(state));
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('stays settled when somebody joins and takes over a name', () => {
    const memberId = deriveId('newcomer');
    assertForEveryTrip((state) => {
      const joinedState = putMember(settleAllDebts(state), { id: memberId });
      const claimOps = buildTravellerOps(joinedState, NAMED_IDS[0], {
        claimedByMemberId: memberId,
      });

      expect(getDebts(commitOps(joinedState, claimOps).state)).toEqual([]);
    });
  });

  it('keeps each settled balance settled through currency changes', () => {
    const changes = fc.array(fc.tuple(currency, rate), { minLength: 1, maxLength: 2 });
    const property = fc.property(trip, changes, (state, currencyChanges) => {
      const convertedState = currencyChanges.reduce(
        (currentState, [code, exchangeRate]) => changeCurrency(currentState, code, exchangeRate),
        state,
      );

      expect(listSettledIds(convertedState)).toEqual(expect.arrayContaining(listSettledIds(state)));
    });

    fc.assert(property, RUN_OPTIONS);
  });
});

describe('a settled balance', () => {
  /** Commits `buildOps` for one of the expenses that do not name Kim. */
  function editOtherExpense(state, selector, buildOps) {
    const expenses = listLiveRecords(state.expense).filter(
      (stored) => !isExchangeDifference(stored) && !listNamedIds(state, stored).includes(KIM),
    );
    const stored = expenses.at(-1 - (selector % expenses.length));
    return stored ? commitOps(state, buildOps(stored)).state : state;
  }

  // Repeated larger rates would exceed `MAX_AMOUNT_MINOR`.
  const stepRate = fc.integer({ min: 500, max: 2000 }).map((thousandths) => thousandths / 1000);
  const otherExpense = expense.filter((fields) => !listNamedIds(STATE, fields).includes(KIM));
  /** An added expense is in EUR, so after a currency change it is one that was added offline. */
  const step = fc.oneof(
    otherExpense.map((fields) => (state) => addExpenses(state, [fields])),
    fc.tuple(currency, stepRate).map((change) => (state) => changeCurrency(state, ...change)),
    fc
      .nat(3)
      .map(
        (selector) => (state) =>
          editOtherExpense(state, selector, ({ id }) => [buildDeleteOp(state, 'expense', id)]),
      ),
    fc.tuple(fc.nat(1), stepRate).map(
      ([selector, exchangeRate]) =>
        (state) =>
          editOtherExpense(state, selector, (stored) => {
            const tripCurrency = getTripPlan(state).currency;
            const paidMoney = getPaidMoney(stored, tripCurrency);
            const amounts = buildExpenseAmounts(paidMoney, tripCurrency, exchangeRate);
            return buildUpdateExpenseOps(state, stored, amounts);
          }),
    ),
    fc.constant((state) => getDebts(state).slice(0, 1).reduce(settleDebt, state)),
  );

  it("stays settled through any sequence of currency changes and other people's expenses", () => {
    const steps = fc.array(step, { minLength: 5 });
    const property = fc.property(trip, step, steps, (tripState, applyFirstStep, laterSteps) => {
      const openState = applyFirstStep(tripState);
      const ownDebts = getDebts(openState).filter((debt) => Object.values(debt).includes(KIM));
      let state = ownDebts.reduce(settleDebt, openState);

      for (const applyStep of laterSteps) {
        state = applyStep(state);

        expect(getTotals(state, 'balanceMinor')[KIM] ?? 0).toBe(0);
      }
    });

    fc.assert(property, RUN_OPTIONS);
  });
});
