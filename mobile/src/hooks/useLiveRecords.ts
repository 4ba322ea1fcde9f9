import { listLiveRecords, type Entity, type RecordByEntity, type TripRecord } from '@daybyday/core';
import { useMemo } from 'react';
import { useOpenTrip } from './useOpenTrip';

function compareByCreation(first: TripRecord, second: TripRecord): number {
  return first.createdAt + first.id < second.createdAt + second.id ? -1 : 1;
}

/** Returns the live records of `entity`, oldest first. The trip must be loaded. */
export function useLiveRecords<E extends Entity>(
  tripId: string,
  entity: E,
): readonly RecordByEntity[E][] {
  const recordsById = useOpenTrip(tripId, (trip) => trip.state[entity]);
  return useMemo(
    () => listLiveRecords<RecordByEntity[E]>(recordsById).sort(compareByCreation),
    [recordsById],
  );
}
