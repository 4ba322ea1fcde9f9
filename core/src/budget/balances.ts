import { compareByCreation, listLiveRecords, type TripState } from '../change-sets/index.ts';
import { getTripPlan } from '../plan/index.ts';
import type { Expense } from '../schemas/index.ts';
import {
  getExpenseCategory,
  isExchangeDifference,
  isSettlement,
  listCategoryTotals,
  type CategoryTotal,
  type ExpenseCategory,
} from './budget-summary.ts';
import { needsExchangeRate } from './expense-amounts.ts';
import { computeShares, getSplit } from './expense-split.ts';
import { addToTotal, sumValues } from './map-totals.ts';
import { resolveParticipantId } from './participants.ts';
import { removeFloatError, roundAmounts, splitAmount } from './round-amounts.ts';

export interface Balance {
  participantId: string;
  /** What they paid for expenses, less refunds. Repayments are not included. */
  paidMinor: number;
  /** Their part of the spending. */
  shareMinor: number;
  /** `shareMinor` by category. */
  categoryTotals: CategoryTotal[];
  /** Positive if they are owed money, negative if they owe it. */
  balanceMinor: number;
}

interface Account {
  paidMinor: number;
  /** Repayments made, less those received. */
  repaidMinor: number;
  /** Unrounded. */
  shareByCategory: Map<ExpenseCategory, number>;
}

/**
 * Returns the ids of the expenses whose next repayment came from version 1. That repayment covered
 * version 1's shares, in which the first members took each expense's remainder.
 */
function collectVersion1SettledIds(expenses: readonly Expense[]): Set<string> {
  const repayments = expenses
    .filter((expense) => isSettlement(expense) && !isExchangeDifference(expense))
    .sort(compareByCreation);
  if (repayments.every(({ settlementKind }) => settlementKind !== null)) {
    return new Set();
  }
  const settledExpenses = expenses.filter(
    ({ createdAt }) =>
      repayments.find((repayment) => repayment.createdAt >= createdAt)?.settlementKind === null,
  );
  return new Set(settledExpenses.map(({ id }) => id));
}

/** An expense that is split with nobody is its payer's own. */
function getShares(
  state: TripState,
  expense: Expense,
  { payerId, hasVersion1Rounding }: { payerId: string; hasVersion1Rounding: boolean },
): Map<string, number> {
  const split = getSplit(state, expense);
  if (split.weightById.size === 0) {
    return new Map([[payerId, expense.amountMinor]]);
  }
  if (hasVersion1Rounding && split.method === 'equal') {
    const shares = splitAmount(expense.amountMinor, split.weightById.size);
    return new Map(Array.from(split.weightById.keys(), (id, index) => [id, shares[index]]));
  }
  return computeShares(expense.amountMinor, split);
}

function sumAccounts(state: TripState): Map<string, Account> {
  const { currency } = getTripPlan(state);
  const expenses = listLiveRecords(state.expense).filter(
    (expense) => !needsExchangeRate(expense, currency),
  );
  const version1SettledIds = collectVersion1SettledIds(expenses);
  const accountById = new Map<string, Account>();

  function getAccount(id: string): Account {
    const account = accountById.get(id) ?? {
      paidMinor: 0,
      repaidMinor: 0,
      shareByCategory: new Map(),
    };
    accountById.set(id, account);
    return account;
  }

  for (const expense of expenses) {
    if (expense.paidByMemberId === null) {
      continue;
    }
    const payerId = resolveParticipantId(state, expense.paidByMemberId);
    const hasVersion1Rounding = version1SettledIds.has(expense.id);
    const shareById = getShares(state, expense, { payerId, hasVersion1Rounding });
    if (isSettlement(expense)) {
      const [recipientId] = shareById.keys();
      getAccount(payerId).repaidMinor += expense.amountMinor;
      getAccount(recipientId).repaidMinor -= expense.amountMinor;
    } else {
      getAccount(payerId).paidMinor += expense.amountMinor;
      const category = getExpenseCategory(expense);
      shareById.forEach((share, id) => {
        addToTotal(getAccount(id).shareByCategory, category, share);
      });
    }
  }
  return accountById;
}

/**
 * Returns a balance for everybody whom an expense names. The balances add up to zero. Shares are
 * summed unrounded and each balance is rounded once, so rounding never accumulates.
 */
export function listBalances(state: TripState): Balance[] {
  const accountById = sumAccounts(state);
  const unroundedBalances = Array.from(accountById, ([id, account]): [string, number] => [
    id,
    removeFloatError(account.paidMinor + account.repaidMinor - sumValues(account.shareByCategory)),
  ]);
  // Less than one minor unit cannot be paid, so such a balance is settled and takes no remainder.
  const openBalances = unroundedBalances.filter(([, balance]) => Math.abs(balance) >= 1);
  const balanceById = roundAmounts(new Map(openBalances), 0);
  return Array.from(accountById, ([participantId, { paidMinor, repaidMinor, shareByCategory }]) => {
    const balanceMinor = balanceById.get(participantId) ?? 0;
    const shareMinor = paidMinor + repaidMinor - balanceMinor;
    const totalByCategory = roundAmounts(shareByCategory, shareMinor);
    const categoryTotals = listCategoryTotals((category) => totalByCategory.get(category) ?? 0);
    return { participantId, paidMinor, shareMinor, categoryTotals, balanceMinor };
  });
}
