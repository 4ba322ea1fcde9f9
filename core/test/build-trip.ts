import {
  buildTripPlan,
  createChangeSet,
  EMPTY_TRIP_STATE,
  mergeChangeSet,
  type Op,
  type TripPlan,
  type TripState,
} from '../src/index.ts';
import { buildTripOps, type TripInput } from './build-trip-ops.ts';

export * from './build-trip-ops.ts';

export const OWNER = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'owner@example.com',
  displayName: 'Alex',
};
export const COMPANION = {
  id: '00000000-0000-4000-8000-000000000002',
  email: 'companion@example.com',
  displayName: 'Sam',
};
export const CREATION_TIME = '2027-01-01T00:00:00.000Z';

/** Merges `ops` as one change set and returns the set with its result, applied or rejected. */
export function tryOps(state: TripState, ops: Op[], { author = OWNER, time = CREATION_TIME } = {}) {
  const [tripId = ops[0].id] = state.trip.keys();
  const changeSet = createChangeSet({ tripId, appliedAt: time, ops });
  return { changeSet, ...mergeChangeSet(state, changeSet, { author, time }) };
}

/** Like `tryOps`, but throws if the set is rejected. */
export function commitOps(...parameters: Parameters<typeof tryOps>) {
  const result = tryOps(...parameters);
  if (result.status === 'rejected') {
    throw new Error(`Expected the change set to apply, received errorCode ${result.errorCode}`);
  }
  return result;
}

/** Undoes `commit`, a result of `commitOps`, on `state`. */
export function tryUndo(state: TripState, commit: ReturnType<typeof commitOps>) {
  const { id, tripId, appliedAt } = commit.changeSet;
  const changeSet = createChangeSet({ tripId, appliedAt, undoneChangeSetId: id });
  return mergeChangeSet(state, changeSet, {
    author: OWNER,
    time: appliedAt,
    undoneRecords: commit.previousRecords,
  });
}

export function buildTripState(input: TripInput = {}): TripState {
  return commitOps(EMPTY_TRIP_STATE, buildTripOps(input).ops).state;
}

export function buildTrip(input: TripInput = {}): TripPlan {
  return buildTripPlan(buildTripState(input));
}
