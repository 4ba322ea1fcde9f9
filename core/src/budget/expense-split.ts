import { dequal } from 'dequal';
import type { Fields, SplitMethod } from '../schemas/index.ts';
import { addToTotal, sumValues } from './map-totals.ts';
import { resolveParticipantId, type ParticipantState } from './participants.ts';

type ExpenseFields = Fields<'expense'>;
type SplitFields = Pick<ExpenseFields, 'splitMemberIds' | 'splitMethod' | 'splitWeights'>;

export interface Split {
  method: SplitMethod;
  /** A positive weight per participant who shares the expense. See `splitWeights`. */
  weightById: ReadonlyMap<string, number>;
}

/** False for an equal split, and after version 1, which knows no weights, has changed the members. */
function hasWeights({ splitMethod, splitMemberIds, splitWeights }: SplitFields): boolean {
  return (
    splitMethod !== 'equal' &&
    splitWeights.length === splitMemberIds.length &&
    splitWeights.every(({ id }) => splitMemberIds.includes(id))
  );
}

/**
 * Returns the split that is in effect, with each claimed name replaced by its member. In an equal
 * split, somebody who is listed both as a name and as a member counts once.
 */
export function getSplit(state: ParticipantState, expense: SplitFields): Split {
  const weightById = new Map<string, number>();
  if (!hasWeights(expense)) {
    expense.splitMemberIds.forEach((id) => weightById.set(resolveParticipantId(state, id), 1));
    return { method: 'equal', weightById };
  }
  for (const { id, weight } of expense.splitWeights) {
    addToTotal(weightById, resolveParticipantId(state, id), weight);
  }
  return { method: expense.splitMethod, weightById };
}

/** Returns each participant's share of `amountMinor`, unrounded. */
export function computeShares(amountMinor: number, { weightById }: Split): Map<string, number> {
  const amountPerWeight = amountMinor / sumValues(weightById);
  const shareById = new Map<string, number>();
  weightById.forEach((weight, id) => shareById.set(id, weight * amountPerWeight));
  return shareById;
}

/** True if a merge or version 1 has changed the amount or the members that the weights were for. */
export function isSplitOutdated(expense: ExpenseFields): boolean {
  if (!hasWeights(expense)) {
    return expense.splitMethod !== 'equal';
  }
  const totalWeight = expense.splitWeights.reduce((total, { weight }) => total + weight, 0);
  const paidMinor = expense.originalAmountMinor ?? expense.amountMinor;
  return expense.splitMethod === 'exact' && totalWeight !== Math.abs(paidMinor);
}

/** Returns the first of `storedIds` that resolves to the participant `id`, or else `id` itself. */
export function findStoredId(
  state: ParticipantState,
  id: string,
  storedIds: readonly (string | null | undefined)[] = [],
): string {
  return (
    storedIds.find((storedId) => storedId && resolveParticipantId(state, storedId) === id) ?? id
  );
}

/**
 * Returns the fields that store `payerId` and `split`. Where `storedExpense` has a claimed name, it
 * keeps that name's id, so undoing the claim still returns the expense to the name.
 */
export function buildSplitFields(
  state: ParticipantState,
  { payerId, split }: { payerId: string | null; split: Split },
  storedExpense?: ExpenseFields,
): Partial<ExpenseFields> {
  const paidByMemberId = payerId && findStoredId(state, payerId, [storedExpense?.paidByMemberId]);
  const isUnchanged =
    storedExpense &&
    !isSplitOutdated(storedExpense) &&
    dequal(split, getSplit(state, storedExpense));
  if (isUnchanged) {
    return { paidByMemberId };
  }
  const weights = Array.from(split.weightById, ([id, weight]) => ({
    id: findStoredId(state, id, storedExpense?.splitMemberIds),
    weight,
  }));
  return {
    paidByMemberId,
    splitMemberIds: weights.map(({ id }) => id),
    splitMethod: split.method,
    splitWeights: split.method === 'equal' ? [] : weights,
  };
}
