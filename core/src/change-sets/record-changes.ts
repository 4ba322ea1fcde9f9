import type { Entity, TripRecord } from '../schemas/index.ts';
import type { TripState } from './trip-state.ts';

export interface RecordChange {
  /** Undefined if `record` is new. */
  previousRecord: TripRecord | undefined;
  record: TripRecord;
}

/**
 * Returns the records of `entity` that were written to derive `state` from `previousState`. It
 * compares by identity and index: a `TripState` is immutable, and its maps keep their order.
 */
export function listRecordChanges(
  previousState: TripState,
  state: TripState,
  entity: Entity,
): RecordChange[] {
  if (state[entity] === previousState[entity]) {
    return [];
  }
  const previousRecords = Array.from<TripRecord>(previousState[entity].values());
  return Array.from<TripRecord>(state[entity].values())
    .filter((record, index) => record !== previousRecords[index])
    .map((record) => ({ previousRecord: previousState[entity].get(record.id), record }));
}
