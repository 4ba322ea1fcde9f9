import { buildCreateOp, listLiveRecords, type TripState } from '../change-sets/index.ts';
import { deriveUnusedId } from '../create-id.ts';
import { getTripPlan } from '../plan/index.ts';
import type { FieldsInput, Op } from '../schemas/index.ts';
import { SETTLEMENT_CATEGORY } from './budget-summary.ts';
import type { Debt } from './debts.ts';
import { buildExpenseAmounts } from './expense-amounts.ts';

/** Every phone that has seen the same expenses derives the same id from `key`. */
export function deriveExpenseId(state: TripState, key: string): string {
  return deriveUnusedId(key, (id) => state.expense.get(id)?.isDeleted === false);
}

export function buildSettlementFields(payment: Debt, currency: string): FieldsInput<'expense'> {
  return {
    ...buildExpenseAmounts({ amountMinor: payment.amountMinor, currency }, currency),
    category: SETTLEMENT_CATEGORY,
    paidByMemberId: payment.debtorId,
    splitMemberIds: [payment.creditorId],
  };
}

/**
 * Records `payment`, which may be all or part of a debt. The id is derived from the payment, so it
 * counts once when the debtor and the creditor both record it offline. If their amounts differ,
 * `settlementIndex` lets `findDuplicateSettlements` find the pair.
 */
export function buildSettlementOps(state: TripState, payment: Debt): Op[] {
  const { debtorId, creditorId, amountMinor } = payment;
  const id = deriveExpenseId(state, `${debtorId}/${creditorId}/${amountMinor}`);
  const earlierIndexes = listLiveRecords(state.expense)
    .filter(
      (expense) => expense.paidByMemberId === debtorId && expense.splitMemberIds[0] === creditorId,
    )
    .flatMap(({ settlementIndex }) => settlementIndex ?? []);
  return [
    buildCreateOp(state, 'expense', id, {
      ...buildSettlementFields(payment, getTripPlan(state).currency),
      settlementKind: 'repayment',
      settlementIndex: Math.max(-1, ...earlierIndexes) + 1,
    }),
  ];
}
