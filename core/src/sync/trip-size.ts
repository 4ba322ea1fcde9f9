import type { PreviousRecord, TripState } from '../change-sets/index.ts';
import { getByteLength } from '../get-byte-length.ts';
import { MAX_TRIP_BYTES } from '../limits.ts';
import { ENTITIES, type ChangeSet, type TripRecord } from '../schemas/index.ts';

/** By record and by map of records. Both are immutable, so an edit measures only what it wrote. */
const byteCounts = new WeakMap<object, number>();

function measureRecordBytes(record: TripRecord): number {
  let byteCount = byteCounts.get(record);
  if (byteCount === undefined) {
    byteCount = getByteLength(JSON.stringify(record));
    byteCounts.set(record, byteCount);
  }
  return byteCount;
}

function sumRecordBytes(records: readonly TripRecord[]): number {
  return records.reduce((sum, record) => sum + measureRecordBytes(record), 0);
}

function measureEntityBytes(recordsById: ReadonlyMap<string, TripRecord>): number {
  const byteCount = byteCounts.get(recordsById) ?? sumRecordBytes(Array.from(recordsById.values()));
  byteCounts.set(recordsById, byteCount);
  return byteCount;
}

/** Returns the size of all records as UTF-8 JSON. */
export function measureTripBytes(state: TripState): number {
  return ENTITIES.reduce((sum, entity) => sum + measureEntityBytes(state[entity]), 0);
}

/** A trip that is already too large may still shrink. */
export function growsBeyondSizeLimit(initialState: TripState, state: TripState): boolean {
  return measureTripBytes(state) > Math.max(measureTripBytes(initialState), MAX_TRIP_BYTES);
}

function isDeletionOnly({ undoneChangeSetId, ops }: ChangeSet): boolean {
  return undoneChangeSetId === null && ops.every(({ op }) => op === 'delete');
}

type SizeLimiter = (
  initialState: TripState,
  changeSet: ChangeSet,
  result: { state: TripState; previousRecords: readonly PreviousRecord[] },
) => boolean;

/**
 * Returns a function that tells whether each merged set of one request may be stored. A set keeps a
 * copy of every record that it changes, for Undo, so the request's copies are limited too.
 */
export function createSizeLimiter(): SizeLimiter {
  let copiedBytes = 0;
  return (initialState, changeSet, { state, previousRecords }) => {
    const isTooLarge = !isDeletionOnly(changeSet) && growsBeyondSizeLimit(initialState, state);
    if (isTooLarge || copiedBytes > MAX_TRIP_BYTES) {
      return false;
    }
    copiedBytes += sumRecordBytes(previousRecords.flatMap(({ record }) => record ?? []));
    return true;
  };
}
