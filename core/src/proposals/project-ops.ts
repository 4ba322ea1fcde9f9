import { listDateHolds } from '../change-sets/date-holds.ts';
import { buildUpdateOps, upsertRecords, type TripState } from '../change-sets/index.ts';
import { getTripPlan } from '../plan/index.ts';
import type { Op, RecordMetadata, Trip } from '../schemas/index.ts';

function writeOps(state: TripState, trip: Trip, ops: readonly Op[]): TripState {
  const { tripId, revisionId, createdAt, updatedAt, updatedBy } = trip;
  const metadata = {
    tripId,
    revisionId,
    createdAt,
    updatedAt,
    updatedBy,
    fieldUpdatedAt: {},
    hiddenAt: null,
    isErased: false,
  };
  const recordsByEntity: Record<string, Map<string, RecordMetadata>> = {};
  for (const { op, entity, id, after } of ops) {
    const recordsById = (recordsByEntity[entity] ??= new Map());
    const record = recordsById.get(id) ?? state[entity].get(id) ?? { ...metadata, id };
    recordsById.set(id, { ...record, ...after, isDeleted: op === 'delete' });
  }
  const entries = Object.entries(recordsByEntity).map(([entity, recordsById]) => [
    entity,
    Array.from(recordsById.values()),
  ]);
  return upsertRecords(state, Object.fromEntries(entries));
}

/**
 * Writes the values of `ops` into `state` without parsing or merging them, which is several times
 * faster than `previewOps`. The ops must have been built from `state`, with valid values. Stored
 * records keep their revisions, so a proposal made from the result still matches `state`.
 */
export function projectOps(state: TripState, ops: readonly Op[]): TripState {
  const trip = getTripPlan(state);
  const nextState = writeOps(state, trip, ops);
  const holdOps = listDateHolds(state, nextState, ops).flatMap(({ entity, record, day }) =>
    buildUpdateOps(nextState, entity, record.id, { dayId: day.id }),
  );
  return holdOps.length === 0 ? nextState : writeOps(nextState, trip, holdOps);
}
