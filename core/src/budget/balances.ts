import { listLiveRecords, type TripState } from '../change-sets/index.ts';
import { memoizeByIdentity } from '../memoize-by-identity.ts';
import { getTripPlan } from '../plan/index.ts';
import { isSettlement, listCategoryTotals, type CategoryTotal } from './budget-summary.ts';
import { needsExchangeRate } from './expense-amounts.ts';
import { addToTotal, sumValues } from './map-totals.ts';
import { resolveParticipantId } from './participants.ts';
import { listSpendingShares, type PaidExpense } from './spending-shares.ts';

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
  shareByCategory: Map<string, number>;
}

function sumAccounts(state: TripState): Map<string, Account> {
  const { currency } = getTripPlan(state);
  const expenses = listLiveRecords(state.expense)
    .filter((expense): expense is PaidExpense => expense.paidByMemberId !== null)
    .filter((expense) => !needsExchangeRate(expense, currency));
  const accountById = new Map<string, Account>();

  function getAccount(id: string): Account {
    const participantId = resolveParticipantId(state, id);
    const account = accountById.get(participantId) ?? {
      paidMinor: 0,
      repaidMinor: 0,
      shareByCategory: new Map(),
    };
    accountById.set(participantId, account);
    return account;
  }

  for (const expense of expenses) {
    const { amountMinor, paidByMemberId, splitMemberIds } = expense;
    if (isSettlement(expense)) {
      getAccount(paidByMemberId).repaidMinor += amountMinor;
      getAccount(splitMemberIds.at(0) ?? paidByMemberId).repaidMinor -= amountMinor;
    } else {
      getAccount(paidByMemberId).paidMinor += amountMinor;
    }
  }
  for (const { participantId, amountByCategory } of listSpendingShares(state, expenses)) {
    const { shareByCategory } = getAccount(participantId);
    amountByCategory.forEach((amount, category) => addToTotal(shareByCategory, category, amount));
  }
  return accountById;
}

function computeBalances(state: TripState): Balance[] {
  return Array.from(sumAccounts(state), ([participantId, account]) => {
    const { paidMinor, repaidMinor, shareByCategory } = account;
    const shareMinor = sumValues(shareByCategory);
    return {
      participantId,
      paidMinor,
      shareMinor,
      categoryTotals: listCategoryTotals((category) => shareByCategory.get(category) ?? 0),
      balanceMinor: paidMinor + repaidMinor - shareMinor,
    };
  });
}

/** Returns a balance for everybody whom an expense names. The balances add up to zero. */
export const listBalances: (state: TripState) => readonly Balance[] =
  memoizeByIdentity(computeBalances);
