import type { Entity, TripRecord } from '../schemas/index.ts';
import { findParent } from './relations.ts';
import { listLiveEventTickets } from './tickets.ts';
import type { TripState } from './trip-state.ts';

/** Returns the ids of the unsaved places that only deleted events and days use. */
function listHiddenPlaceIds(state: TripState): string[] {
  const liveUseIds = new Set<string | null>();
  const deletedUseIds = new Set<string | null>();
  for (const { isDeleted, placeId, endPlaceId } of state.event.values()) {
    (isDeleted ? deletedUseIds : liveUseIds).add(placeId).add(endPlaceId);
  }
  for (const { isDeleted, destinationPlaceId } of state.day.values()) {
    (isDeleted ? deletedUseIds : liveUseIds).add(destinationPlaceId);
  }
  return (
    Array.from(state.place.values())
      .filter(({ id, savedByUser }) => !savedByUser && !liveUseIds.has(id))
      // An erased event no longer names its place.
      .filter(({ id, hiddenAt }) => deletedUseIds.has(id) || hiddenAt)
      .map(({ id }) => id)
  );
}

/** Returns the ids of the records of `entity` that are deleted, or hidden by a deletion. */
export function collectHiddenIds(state: TripState, entity: Entity): Set<string> {
  const tickets = new Set<TripRecord>(entity === 'attachment' ? listLiveEventTickets(state) : []);
  const hiddenRecords = Array.from<TripRecord>(state[entity].values()).filter(
    (record) =>
      record.isDeleted ||
      (findParent(state, entity, record)?.record.isDeleted === true && !tickets.has(record)),
  );
  return new Set([
    ...hiddenRecords.map(({ id }) => id),
    ...(entity === 'place' ? listHiddenPlaceIds(state) : []),
  ]);
}
