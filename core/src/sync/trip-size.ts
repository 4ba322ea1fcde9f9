import {
  EMPTY_TRIP_STATE,
  listRecordChanges,
  type PreviousRecord,
  type TripState,
} from '../change-sets/index.ts';
import { getByteLength } from '../get-byte-length.ts';
import { MAX_TRIP_BYTES } from '../limits.ts';
import { ENTITIES, type ChangeSet, type TripRecord } from '../schemas/index.ts';

/** Records and states are immutable, so each is measured once. */
const byteCounts = new WeakMap<TripRecord | TripState, number>([[EMPTY_TRIP_STATE, 0]]);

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

function measureGrowthBytes(previousState: TripState, state: TripState): number {
  const changes = ENTITIES.flatMap((entity) => listRecordChanges(previousState, state, entity));
  return (
    sumRecordBytes(changes.map(({ record }) => record)) -
    sumRecordBytes(changes.flatMap(({ previousRecord }) => previousRecord ?? []))
  );
}

/**
 * Returns the size of all records as UTF-8 JSON. Given the `previousState` that `state` was derived
 * from, it measures only the records that changed.
 */
export function measureTripBytes(state: TripState, previousState = EMPTY_TRIP_STATE): number {
  const byteCount =
    byteCounts.get(state) ??
    measureTripBytes(previousState) + measureGrowthBytes(previousState, state);
  byteCounts.set(state, byteCount);
  return byteCount;
}

/** A trip that is already too large may still shrink. */
export function growsBeyondSizeLimit(
  initialState: TripState,
  state: TripState,
  limitBytes = MAX_TRIP_BYTES,
): boolean {
  const maxByteCount = Math.max(measureTripBytes(initialState), limitBytes);
  return measureTripBytes(state, initialState) > maxByteCount;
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
