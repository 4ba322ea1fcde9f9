import type { Expense } from '../schemas/index.ts';
import { needsExchangeRate } from './expense-amounts.ts';

export interface Debt {
  debtorId: string;
  creditorId: string;
  amountMinor: number;
}

/** Returns shares that add up to `amountMinor`. The first shares take the remainder. */
export function splitAmount(amountMinor: number, shareCount: number): number[] {
  const baseShare = Math.floor(amountMinor / shareCount);
  const remainder = amountMinor - baseShare * shareCount;
  return Array.from({ length: shareCount }, (_, index) => baseShare + (index < remainder ? 1 : 0));
}

/** Returns what each member has paid minus their shares. */
function computeBalances(expenses: readonly Expense[]): Map<string, number> {
  const balanceByMemberId = new Map<string, number>();
  const addToBalance = (memberId: string, amountMinor: number): void => {
    balanceByMemberId.set(memberId, (balanceByMemberId.get(memberId) ?? 0) + amountMinor);
  };
  for (const { amountMinor, paidByMemberId, splitMemberIds } of expenses) {
    if (paidByMemberId !== null && splitMemberIds.length > 0) {
      addToBalance(paidByMemberId, amountMinor);
      splitAmount(amountMinor, splitMemberIds.length).forEach((share, index) =>
        addToBalance(splitMemberIds[index], -share),
      );
    }
  }
  return balanceByMemberId;
}

/** Returns payments that settle every balance: fewer than the number of members involved. */
export function listDebts(expenses: readonly Expense[], tripCurrency: string): Debt[] {
  const countedExpenses = expenses.filter((expense) => !needsExchangeRate(expense, tripCurrency));
  const balances = Array.from(computeBalances(countedExpenses), ([memberId, balance]) => ({
    memberId,
    balance,
  })).sort((first, second) => Math.abs(second.balance) - Math.abs(first.balance));
  const debts: Debt[] = [];
  for (const debtor of balances) {
    for (const creditor of balances) {
      const amountMinor = Math.min(-debtor.balance, creditor.balance);
      if (amountMinor > 0) {
        debts.push({ debtorId: debtor.memberId, creditorId: creditor.memberId, amountMinor });
        debtor.balance += amountMinor;
        creditor.balance -= amountMinor;
      }
    }
  }
  return debts;
}
