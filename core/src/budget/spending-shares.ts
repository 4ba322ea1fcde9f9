import { compareByCreation, type TripState } from '../change-sets/index.ts';
import type { Expense } from '../schemas/index.ts';
import { getExpenseCategory, isExchangeDifference, isSettlement } from './budget-summary.ts';
import { computeShares, findStoredId, getSplit } from './expense-split.ts';
import { addToTotal, sumValues } from './map-totals.ts';
import { resolveParticipantId } from './participants.ts';
import { roundAmounts, splitAmount } from './round-amounts.ts';

export type PaidExpense = Expense & { paidByMemberId: string };

/** One participant's part of some expenses, in whole minor units. */
interface SpendingShare {
  participantId: string;
  amountByCategory: Map<string, number>;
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
  expense: PaidExpense,
  version1SettledIds: ReadonlySet<string>,
): Map<string, number> {
  const split = getSplit(state, expense);
  if (split.weightById.size === 0) {
    return new Map([[resolveParticipantId(state, expense.paidByMemberId), expense.amountMinor]]);
  }
  if (version1SettledIds.has(expense.id) && split.method === 'equal') {
    const shares = splitAmount(expense.amountMinor, split.weightById.size);
    return new Map(Array.from(split.weightById.keys(), (id, index) => [id, shares[index]]));
  }
  return computeShares(expense.amountMinor, split);
}

function groupBySplitMembers(expenses: readonly PaidExpense[]): PaidExpense[][] {
  const groupsByKey = new Map<string, PaidExpense[]>();
  for (const expense of expenses) {
    const key = [...expense.splitMemberIds].sort().join();
    const group = groupsByKey.get(key) ?? [];
    group.push(expense);
    groupsByKey.set(key, group);
  }
  return Array.from(groupsByKey.values());
}

/** Sums the unrounded shares of `expenses`, which the same people share, and rounds them once. */
function listGroupShares(
  state: TripState,
  expenses: readonly PaidExpense[],
  version1SettledIds: ReadonlySet<string>,
): SpendingShare[] {
  const categoryAmountsById = new Map<string, Map<string, number>>();
  for (const expense of expenses) {
    const category = getExpenseCategory(expense);
    getShares(state, expense, version1SettledIds).forEach((share, id) => {
      const amountByCategory = categoryAmountsById.get(id) ?? new Map<string, number>();
      addToTotal(amountByCategory, category, share);
      categoryAmountsById.set(id, amountByCategory);
    });
  }
  // Ids break ties, so rounding by the stored ids keeps a claim from moving a remainder.
  const storedIds = [...expenses[0].splitMemberIds].sort();
  const getStoredId = (id: string): string => findStoredId(state, id, storedIds);
  const totalByStoredId = roundAmounts(
    new Map(
      Array.from(categoryAmountsById, ([id, amounts]) => [getStoredId(id), sumValues(amounts)]),
    ),
    expenses.reduce((total, { amountMinor }) => total + amountMinor, 0),
  );
  return Array.from(categoryAmountsById, ([id, amounts]) => ({
    participantId: id,
    amountByCategory: roundAmounts(amounts, totalByStoredId.get(getStoredId(id)) ?? 0),
  }));
}

/**
 * Returns shares that add up to the spending in `expenses`. The expenses that the same people share
 * are rounded together. So rounding does not accumulate over them, and no expense changes the share
 * of somebody whom it does not name.
 */
export function listSpendingShares(
  state: TripState,
  expenses: readonly PaidExpense[],
): SpendingShare[] {
  const version1SettledIds = collectVersion1SettledIds(expenses);
  return groupBySplitMembers(expenses.filter((expense) => !isSettlement(expense))).flatMap(
    (group) => listGroupShares(state, group, version1SettledIds),
  );
}
