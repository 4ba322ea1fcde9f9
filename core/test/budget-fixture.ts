import {
  buildCreateOp,
  buildCurrencyChangeOps,
  buildSettlementOps,
  createId,
  deriveId,
  getTripPlan,
  listBalances,
  listDebts,
  listLiveRecords,
  summarizeBudget,
  upsertRecords,
  type Debt,
  type FieldsInput,
  type SplitMethod,
  type TripMember,
  type TripState,
} from '../src/index.ts';
import { buildTripState, commitOps, COMPANION } from './build-trip.ts';

/** Ids break ties in rounding, so they are the same in every run. The owner's is the trip's id. */
export const [ALEX, SAM, KIM] = ['Alex', 'Sam', 'Kim'].map(deriveId).sort();
const SOLO_STATE = buildTripState({ id: ALEX });

/** Stores an active editor, unless `values` says otherwise. */
export function putMember(state: TripState, values: Partial<TripMember>): TripState {
  const member = { ...state.tripMember.get(ALEX)!, userId: createId(), role: 'editor' as const };
  return upsertRecords(state, { tripMember: [{ ...member, ...values }] });
}

/** A trip in EUR with the members Alex, Sam and Kim, and no expenses. */
export const GROUP_STATE = [
  { id: SAM, displayName: 'Sam', userId: COMPANION.id },
  { id: KIM, displayName: 'Kim' },
].reduce(putMember, SOLO_STATE);

/** EUR 90, which Alex paid for all three. */
export const DINNER = { amountMinor: 9000, paidByMemberId: ALEX, splitMemberIds: [ALEX, SAM, KIM] };

export function buildSplit(splitMethod: SplitMethod, weightById: Record<string, number>) {
  const splitWeights = Object.entries(weightById).map(([id, weight]) => ({ id, weight }));
  return { splitMethod, splitMemberIds: Object.keys(weightById), splitWeights };
}

export function addExpenses(state: TripState, expenses: FieldsInput<'expense'>[], time?: string) {
  const ops = expenses.map((expense) => buildCreateOp(state, 'expense', createId(), expense));
  return commitOps(state, ops, { time }).state;
}

export function settleDebt(state: TripState, debt: Debt) {
  return commitOps(state, buildSettlementOps(state, debt)).state;
}

export function changeCurrency(state: TripState, currency: string, rate: number) {
  return commitOps(state, buildCurrencyChangeOps(state, currency, rate)).state;
}

export function getSummary(state: TripState) {
  return summarizeBudget(getTripPlan(state), listLiveRecords(state.expense));
}

export function getDebts(state: TripState) {
  return listDebts(listBalances(state));
}

export function settleAllDebts(state: TripState) {
  return getDebts(state).reduce(settleDebt, state);
}

/** Returns one figure of each balance, by participant id. */
export function getTotals(state: TripState, name: 'paidMinor' | 'shareMinor' | 'balanceMinor') {
  return Object.fromEntries(
    listBalances(state).map((balance) => [balance.participantId, balance[name]]),
  );
}
