import { findMemberRole, getTripPlan, listStopNames } from '@daybyday/core';
import { listAppliedChanges, listUndoableChanges } from './trip-replica';
import type { LastChange, OpenTrip, TripReplica, TripSummary } from './trip-types';

export interface TripsState {
  /** The trips that the user sees, by start date. */
  summaries: readonly TripSummary[];
  /** Also holds the trips whose deletion is still pending. */
  summariesById: ReadonlyMap<string, TripSummary>;
  openTripsById: ReadonlyMap<string, OpenTrip>;
  lastChange: LastChange | null;
}

function compareSummaries(first: TripSummary, second: TripSummary): number {
  return first.trip.startDate + first.id < second.trip.startDate + second.id ? -1 : 1;
}

export function createTripsState(summaries: readonly TripSummary[]): TripsState {
  return {
    summaries: summaries.filter(({ trip }) => !trip.isDeleted).sort(compareSummaries),
    summariesById: new Map(summaries.map((summary) => [summary.id, summary])),
    openTripsById: new Map(),
    lastChange: null,
  };
}

export function createTripSummary(replica: TripReplica, userId: string): TripSummary {
  const { tripId, state, version, databaseEpoch, pendingOps } = replica;
  const trip = state.trip.get(tripId);
  if (!trip) {
    throw new RangeError(`replica.state has no trip with id ${tripId}`);
  }
  const role = findMemberRole(state, userId) ?? 'viewer';
  return {
    id: tripId,
    trip,
    stopNames: listStopNames(state),
    role,
    version,
    databaseEpoch,
    pendingCount: pendingOps.length,
  };
}

function getAppliedIds(
  replica: TripReplica,
  previousIds?: ReadonlySet<string>,
): ReadonlySet<string> {
  const ids = listAppliedChanges(replica).map(({ id }) => id);
  const isUnchanged = previousIds?.size === ids.length && ids.every((id) => previousIds.has(id));
  return isUnchanged ? previousIds : new Set(ids);
}

/** Reuses the parts of `previousTrip` that have not changed. */
export function createOpenTrip(
  replica: TripReplica,
  { role }: TripSummary,
  previousTrip: OpenTrip | undefined,
): OpenTrip {
  const { state } = replica;
  return {
    state,
    plan: getTripPlan(state, previousTrip?.plan),
    role,
    undoableChange: listUndoableChanges(replica).at(-1) ?? null,
    appliedChangeSetIds: getAppliedIds(replica, previousTrip?.appliedChangeSetIds),
  };
}

/** Replaces what `tripsState` holds of one trip. An omitted `summary` or `openTrip` is removed. */
export function replaceTrip(
  tripsState: TripsState,
  tripId: string,
  { summary, openTrip }: { summary?: TripSummary; openTrip?: OpenTrip },
): TripsState {
  const otherSummaries = Array.from(tripsState.summariesById.values()).filter(
    ({ id }) => id !== tripId,
  );
  const { summaries, summariesById } =
    tripsState.summariesById.get(tripId) === summary
      ? tripsState
      : createTripsState(otherSummaries.concat(summary ?? []));

  const openTripsById = new Map(tripsState.openTripsById);
  if (openTrip) {
    openTripsById.set(tripId, openTrip);
  } else {
    openTripsById.delete(tripId);
  }

  // The Undo bar must never name one change while Undo would revert another.
  const { lastChange } = tripsState;
  const isOutdated =
    lastChange?.tripId === tripId && lastChange.id !== openTrip?.undoableChange?.id;
  return { summaries, summariesById, openTripsById, lastChange: isOutdated ? null : lastChange };
}
