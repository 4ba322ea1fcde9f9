import {
  getByteLength,
  ENTITIES,
  FIRST_BATCH_ENTITIES,
  findParent,
  type Entity,
  type FieldValues,
  type RecoveryResponse,
  type TripRecord,
  type TripState,
} from '@daybyday/core';
import { RequestError } from '../api/errors';
import type { TripsApi } from '../api/trips';
import type { StoredTrip } from '../database/trip-types';
import { MAX_BATCH_BYTES } from './push-batch';

type RecordBatch = Record<string, TripRecord[]>;

/** A child that was withheld looks like a tombstone, though only its parent was deleted. */
function listOfferedRecords(state: TripState, entity: Entity): TripRecord[] {
  return Array.from<TripRecord>(state[entity].values())
    .filter((record) => !(record.isErased && findParent(state, entity, record)?.record.isDeleted))
    .sort((first, second) => Number(second.isDeleted) - Number(first.isDeleted));
}

function buildFirstBatch(state: TripState): RecordBatch {
  const destinationIds = new Set(Array.from(state.day.values(), (day) => day.destinationPlaceId));
  return {
    ...Object.fromEntries(
      FIRST_BATCH_ENTITIES.map((entity) => [entity, listOfferedRecords(state, entity)]),
    ),
    place: listOfferedRecords(state, 'place').filter(({ id }) => destinationIds.has(id)),
  };
}

/** A record follows those that it refers to, and a booking the tombstone of the one it replaced. */
function splitIntoBatches(state: TripState): RecordBatch[] {
  const batches = [buildFirstBatch(state)];
  let byteCount = Infinity;
  for (const entity of ENTITIES.filter((name) => !FIRST_BATCH_ENTITIES.includes(name))) {
    for (const record of listOfferedRecords(state, entity)) {
      if (byteCount > MAX_BATCH_BYTES) {
        batches.push({});
        byteCount = 0;
      }
      const batch = batches[batches.length - 1];
      batch[entity] ??= [];
      batch[entity].push(record);
      byteCount += getByteLength(JSON.stringify(record));
    }
  }
  return batches;
}

/** Sends the pulled records of `trip` to a restored server. Repeating it changes nothing. */
export async function offerCopy(api: TripsApi, trip: StoredTrip): Promise<RecoveryResponse> {
  const { tripId, databaseEpoch, pulledState } = trip;
  const tripRecord: FieldValues | undefined = pulledState.trip.get(tripId);
  // A migration can reset `version`, but the pulled trip record holds it too.
  const version = trip.version || Number(tripRecord?.version ?? 0);
  const batches = splitIntoBatches(pulledState);
  let isSuperseded = false;
  for (const [index, records] of batches.entries()) {
    const isLastBatch = index === batches.length - 1;
    ({ isSuperseded } = await api.offerRecords({
      tripId,
      databaseEpoch,
      version,
      isLastBatch,
      records,
    }));
    // A Wi-Fi login page can answer with status 200.
    if (typeof isSuperseded !== 'boolean') {
      throw new RequestError('POST /sync/recovery returned no isSuperseded');
    }
  }
  return { isSuperseded };
}
