import { upsertRecords, type TripState } from '../change-sets/index.ts';
import { getTripPlan } from '../plan/index.ts';
import type { Op, RecordMetadata, TripRecords } from '../schemas/index.ts';

/**
 * Writes the values of `ops` into `state` without parsing or merging them, which is several times
 * faster than `previewOps`. The ops must have been built from `state`, with valid values. Stored
 * records keep their revisions, so a proposal made from the result still matches `state`.
 */
export function projectOps(state: TripState, ops: readonly Op[]): TripState {
  const { tripId, revisionId, createdAt, updatedAt, updatedBy } = getTripPlan(state);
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
  const recordsByEntity: Record<string, RecordMetadata[]> = {};
  for (const { op, entity, id, after } of ops) {
    const record = state[entity].get(id) ?? { ...metadata, id };
    recordsByEntity[entity] ??= [];
    recordsByEntity[entity].push({ ...record, ...after, isDeleted: op === 'delete' });
  }
  return upsertRecords(state, recordsByEntity as Partial<TripRecords>);
}
