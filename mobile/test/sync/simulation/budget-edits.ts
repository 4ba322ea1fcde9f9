import {
  buildAddTravellerOps,
  buildCreateOp,
  buildExpenseAmounts,
  buildSettlementOps,
  buildSplitFields,
  buildTravellerOps,
  buildUpdateOps,
  createId,
  getTripPlan,
  isSettlement,
  listBalances,
  listDebts,
  listParticipants,
  SPLIT_METHODS,
  type Op,
  type TripState,
} from '@daybyday/core';
import { pickRecordId } from './declared-edits';
import type { SeededRandom } from './seeded-random';

/** A fifth of the amounts are refunds. */
function createAmounts(state: TripState, random: SeededRandom) {
  const { currency } = getTripPlan(state);
  return buildExpenseAmounts(
    { amountMinor: random.getInteger(50_000) - 10_000, currency },
    currency,
  );
}

function createSharing(state: TripState, random: SeededRandom) {
  const ids = listParticipants(state).map(({ id }) => id);
  const sharerIds = ids.filter(() => random.getInteger(4) > 0);
  const weightById = new Map(sharerIds.map((id) => [id, 1 + random.getInteger(5_000)]));
  return {
    payerId: random.pickItem(ids),
    split: { method: random.pickItem(SPLIT_METHODS), weightById },
  };
}

function addExpense(state: TripState, random: SeededRandom): Op[] {
  const fields = {
    ...createAmounts(state, random),
    ...buildSplitFields(state, createSharing(state, random)),
  };
  return [buildCreateOp(state, 'expense', createId(), fields)];
}

function editExpense(state: TripState, random: SeededRandom): Op[] {
  const expense = state.expense.get(pickRecordId(state, 'expense', random));
  if (!expense || isSettlement(expense)) {
    return addExpense(state, random);
  }
  const values = random.pickItem([
    createAmounts(state, random),
    buildSplitFields(state, createSharing(state, random), expense),
  ]);
  return buildUpdateOps(state, 'expense', expense.id, values);
}

function editTraveller(state: TripState, random: SeededRandom): Op[] {
  const id = pickRecordId(state, 'namedTraveller', random);
  if (!id) {
    return buildAddTravellerOps(state, random.createText());
  }
  const claimedByMemberId = random.pickItem([null, ...state.tripMember.keys()]);
  return buildTravellerOps(state, id, { claimedByMemberId });
}

function settleDebt(state: TripState, random: SeededRandom): Op[] {
  const debt = random.pickItem(listDebts(listBalances(state)));
  return debt
    ? buildSettlementOps(state, { ...debt, amountMinor: 1 + random.getInteger(debt.amountMinor) })
    : addExpense(state, random);
}

/** Adds or edits a split expense, adds, claims or releases a name, or pays part of a debt. */
export function buildBudgetOps(state: TripState, random: SeededRandom): Op[] {
  return random.pickItem([editExpense, editExpense, editTraveller, settleDebt])(state, random);
}
