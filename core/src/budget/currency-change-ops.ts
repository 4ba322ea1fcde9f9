import {
  buildCreateOp,
  buildDeleteOp,
  buildUpdateOps,
  listLiveRecords,
  previewOps,
  upsertRecords,
  type TripState,
} from '../change-sets/index.ts';
import { getTripPlan } from '../plan/index.ts';
import type { Expense, Fields, Op } from '../schemas/index.ts';
import { listBalances, type Balance } from './balances.ts';
import { isExchangeDifference } from './budget-summary.ts';
import { listDebts, type Debt } from './debts.ts';
import {
  buildExpenseAmounts,
  convertMoney,
  getPaidMoney,
  needsExchangeRate,
} from './expense-amounts.ts';
import { resolveParticipantId } from './participants.ts';
import { buildSettlementFields, deriveExpenseId } from './settlement-ops.ts';

/** Also deletes the exchange differences, which hold for one currency only. */
function buildConversionOps(state: TripState, currency: string, exchangeRate: number): Op[] {
  const trip = getTripPlan(state);
  const budgetLimitMinor =
    trip.budgetLimitMinor === null
      ? null
      : convertMoney(
          { amountMinor: trip.budgetLimitMinor, currency: trip.currency },
          currency,
          exchangeRate,
        );
  const expenseOps = listLiveRecords(state.expense).flatMap((expense) => {
    if (isExchangeDifference(expense)) {
      return buildDeleteOp(state, 'expense', expense.id);
    }
    if (needsExchangeRate(expense, trip.currency)) {
      return [];
    }
    const combinedRate = Number(((expense.exchangeRate ?? 1) * exchangeRate).toPrecision(10));
    const paid = getPaidMoney(expense, trip.currency);
    const amounts = buildExpenseAmounts(paid, currency, combinedRate);
    return buildUpdateOps(state, 'expense', expense.id, amounts);
  });
  return [...buildUpdateOps(state, 'trip', trip.id, { currency, budgetLimitMinor }), ...expenseOps];
}

/**
 * Converts the balances of `state`, so an expense that needs a rate there is left out here too. Avoids
 * `previewOps`, which would validate and merge one op per expense.
 */
function listConvertedBalances(state: TripState, conversionOps: Op[]): readonly Balance[] {
  const { currency } = getTripPlan(state);
  const valuesByKey = new Map(conversionOps.map((op) => [`${op.entity}/${op.id}`, op.after]));
  const trips = listLiveRecords(state.trip).map((trip) => ({
    ...trip,
    ...valuesByKey.get(`trip/${trip.id}`),
  }));
  const expenses = listLiveRecords(state.expense).map((expense) => ({
    ...expense,
    ...valuesByKey.get(`expense/${expense.id}`),
    isDeleted: isExchangeDifference(expense) || needsExchangeRate(expense, currency),
  }));
  return listBalances(upsertRecords(state, { trip: trips, expense: expenses }));
}

/**
 * Returns the transfers that bring each balance that was settled back to zero. What they do not
 * cancel among themselves goes to the largest creditor.
 */
function listExchangeDifferences(
  earlierBalances: readonly Balance[],
  convertedBalances: readonly Balance[],
): Debt[] {
  const openIds = earlierBalances
    .filter(({ balanceMinor }) => balanceMinor !== 0)
    .sort((first, second) => second.balanceMinor - first.balanceMinor)
    .map(({ participantId }) => participantId);
  const reopenedBalances = convertedBalances.filter(
    ({ participantId }) => !openIds.includes(participantId),
  );
  const netMinor = reopenedBalances.reduce((total, { balanceMinor }) => total + balanceMinor, 0);
  const counterparts = convertedBalances
    .filter(({ participantId }) => participantId === openIds[0])
    .map((balance) => ({ ...balance, balanceMinor: -netMinor }));
  return listDebts([...reopenedBalances, ...counterparts]);
}

function buildExchangeDifferenceOps(state: TripState, transfers: Debt[], currency: string): Op[] {
  return transfers.map((transfer) => {
    const id = deriveExpenseId(state, `${transfer.debtorId}/${transfer.creditorId}/${currency}`);
    return buildCreateOp(state, 'expense', id, {
      ...buildSettlementFields(transfer, currency),
      settlementKind: 'exchange_difference',
    });
  });
}

/**
 * Converts the limit and every expense, each of which keeps the amount that was paid, and keeps
 * settled balances settled. `exchangeRate` is in major units of `currency` per major unit of the
 * trip's current currency.
 */
export function buildCurrencyChangeOps(
  state: TripState,
  currency: string,
  exchangeRate: number,
): Op[] {
  const trip = getTripPlan(state);
  if (currency === trip.currency) {
    return [];
  }
  const conversionOps = buildConversionOps(state, currency, exchangeRate);
  const convertedBalances = listConvertedBalances(state, conversionOps);
  const differences = listExchangeDifferences(listBalances(state), convertedBalances);
  return [...conversionOps, ...buildExchangeDifferenceOps(state, differences, currency)];
}

/**
 * Writes `values` to `expense`. If they give a rate to an expense that a concurrent currency change
 * missed, somebody whom it names and who is settled in the earlier currency is settled in the new one.
 */
export function buildUpdateExpenseOps(
  state: TripState,
  expense: Expense,
  values: Partial<Fields<'expense'>>,
): Op[] {
  const trip = getTripPlan(state);
  const { originalCurrency, exchangeRate } = values;
  const updateOps = buildUpdateOps(state, 'expense', expense.id, values);
  const isMissedRate =
    needsExchangeRate(expense, trip.currency) && originalCurrency === expense.amountCurrency;
  if (!isMissedRate || !originalCurrency || !exchangeRate) {
    return updateOps;
  }
  const updatedState = previewOps(state, trip, updateOps);
  const reversionOps = buildConversionOps(updatedState, originalCurrency, 1 / exchangeRate);
  const { paidByMemberId, splitMemberIds } = { ...expense, ...values };
  const isNamed = ({ participantId }: Balance): boolean =>
    [paidByMemberId, ...splitMemberIds].some(
      (id) => id !== null && resolveParticipantId(state, id) === participantId,
    );
  const earlierBalances = [
    ...listConvertedBalances(updatedState, reversionOps).filter(isNamed),
    ...listBalances(state).filter((balance) => !isNamed(balance)),
  ];
  const differences = listExchangeDifferences(earlierBalances, listBalances(updatedState));
  return [...updateOps, ...buildExchangeDifferenceOps(state, differences, trip.currency)];
}
