import { buildCreateOp, createId, type FieldsInput, type TripState } from '@daybyday/core';

export const EXPENSE_ID = createId();
export const ROBIN_ID = createId();

export function buildRobinOps(state: TripState) {
  return [buildCreateOp(state, 'namedTraveller', ROBIN_ID, { name: 'Robin' })];
}

/** Adds a €90 dinner that the owner paid for every member, unless `values` says otherwise. */
export function buildDinnerOps(state: TripState, values: Partial<FieldsInput<'expense'>> = {}) {
  const splitMemberIds = [...state.tripMember.keys()];
  return [
    buildCreateOp(state, 'expense', EXPENSE_ID, {
      note: 'Dinner',
      category: 'food',
      amountMinor: 9000,
      paidByMemberId: splitMemberIds[0],
      splitMemberIds,
      ...values,
    }),
  ];
}

/** Adds Robin by name, and the dinner split between the owner and Robin. */
export function buildRobinDinnerOps(state: TripState) {
  const [ownerMemberId] = state.tripMember.keys();
  return [
    ...buildRobinOps(state),
    ...buildDinnerOps(state, { splitMemberIds: [ownerMemberId, ROBIN_ID] }),
  ];
}
