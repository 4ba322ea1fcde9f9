import { v5 } from 'uuid';
import {
  buildCreateOp,
  buildUpdateOps,
  listLiveRecords,
  type TripState,
} from '../change-sets/index.ts';
import { getTripPlan } from '../plan/index.ts';
import type { Op } from '../schemas/index.ts';
import { SETTLEMENT_CATEGORY } from './budget-summary.ts';
import type { Debt } from './debts.ts';
import {
  buildExpenseAmounts,
  convertMoney,
  getPaidMoney,
  needsExchangeRate,
} from './expense-amounts.ts';

/**
 * Records that `debt` was paid. The id is derived from the payment, so it counts once when the
 * debtor and the creditor both record it offline. If their amounts differ, `settlementIndex` lets
 * `findDuplicateSettlements` find the pair.
 */
export function buildSettlementOps(state: TripState, debt: Debt): Op[] {
  const { debtorId, creditorId, amountMinor } = debt;
  const { currency } = getTripPlan(state);
  const derivePaymentId = (sequence: number): string =>
    v5(`${debtorId}/${creditorId}/${amountMinor}/${sequence}`, v5.URL);
  let sequence = 0;
  while (state.expense.get(derivePaymentId(sequence))?.isDeleted === false) {
    sequence++;
  }
  const earlierIndexes = listLiveRecords(state.expense)
    .filter(
      (expense) => expense.paidByMemberId === debtorId && expense.splitMemberIds[0] === creditorId,
    )
    .flatMap(({ settlementIndex }) => settlementIndex ?? []);
  return [
    buildCreateOp(state, 'expense', derivePaymentId(sequence), {
      ...buildExpenseAmounts({ amountMinor, currency }, currency),
      category: SETTLEMENT_CATEGORY,
      paidByMemberId: debtorId,
      splitMemberIds: [creditorId],
      settlementIndex: Math.max(-1, ...earlierIndexes) + 1,
    }),
  ];
}

/**
 * Converts the limit and every expense, each of which keeps the amount that was paid.
 * `exchangeRate` is in major units of `currency` per major unit of the trip's current currency.
 */
export function buildCurrencyChangeOps(
  state: TripState,
  currency: string,
  exchangeRate: number,
): Op[] {
  const trip = getTripPlan(state);
  const budgetLimitMinor =
    trip.budgetLimitMinor === null
      ? null
      : convertMoney(
          { amountMinor: trip.budgetLimitMinor, currency: trip.currency },
          currency,
          exchangeRate,
        );
  const expenseOps = listLiveRecords(state.expense)
    .filter((expense) => !needsExchangeRate(expense, trip.currency))
    .flatMap((expense) => {
      const combinedRate = Number(((expense.exchangeRate ?? 1) * exchangeRate).toPrecision(10));
      const amounts = buildExpenseAmounts(
        getPaidMoney(expense, trip.currency),
        currency,
        combinedRate,
      );
      return buildUpdateOps(state, 'expense', expense.id, amounts);
    });
  return [...buildUpdateOps(state, 'trip', trip.id, { currency, budgetLimitMinor }), ...expenseOps];
}
