import {
  applyDefaults,
  ENTITIES,
  type Booking,
  type Entity,
  type MemberRole,
  type RecordByEntity,
  type Trip,
  type TripRecord,
  type TripRecords,
} from '../schemas/index.ts';

/**
 * Every record of one trip by entity and id, tombstones included. It is immutable: a change
 * replaces only the maps and records that it touches, so identity tells what changed.
 */
export type TripState = { readonly [E in Entity]: ReadonlyMap<string, RecordByEntity[E]> };

export const EMPTY_TRIP_STATE: TripState = Object.fromEntries(
  ENTITIES.map((entity) => [entity, new Map()]),
) as Record<Entity, Map<string, never>>;

/** Returns `state` with `records` added, each replacing the stored record with its id. See `applyDefaults`. */
export function upsertRecords(state: TripState, records: Partial<TripRecords>): TripState {
  let nextState = state;
  for (const entity of ENTITIES) {
    const entityRecords = records[entity] ?? [];
    if (entityRecords.length > 0) {
      const recordsById = new Map<string, TripRecord>(state[entity]);
      entityRecords.forEach((record) => recordsById.set(record.id, applyDefaults(entity, record)));
      nextState = { ...nextState, [entity]: recordsById };
    }
  }
  return nextState;
}

export function listLiveRecords<R extends TripRecord>(recordsById: ReadonlyMap<string, R>): R[] {
  return Array.from(recordsById.values()).filter((record) => !record.isDeleted);
}

export function compareByCreation(first: TripRecord, second: TripRecord): number {
  return first.createdAt + first.id < second.createdAt + second.id ? -1 : 1;
}

/** Returns the trip record, or undefined before the trip is created and after it is deleted. */
export function findTrip(state: Pick<TripState, 'trip'>): Trip | undefined {
  return listLiveRecords(state.trip)[0];
}

/** Also finds the booking of a deleted event, which is hidden and not deleted. */
export function findBooking(state: TripState, eventId: string): Booking | undefined {
  return listLiveRecords(state.booking).find((booking) => booking.eventId === eventId);
}

/** Returns the role of `userId`, or undefined unless that user is an active member. */
export function findMemberRole(state: TripState, userId: string): MemberRole | undefined {
  return listLiveRecords(state.tripMember).find(
    (member) => member.userId === userId && member.status === 'active',
  )?.role;
}

/** Whether anybody but the owner has joined the trip or is invited to it. */
export function hasCompanions(state: TripState): boolean {
  return listLiveRecords(state.tripMember).filter(({ status }) => status !== 'removed').length > 1;
}

export function countRecords(state: TripState): number {
  return ENTITIES.reduce((recordCount, entity) => recordCount + state[entity].size, 0);
}

/** Returns the live days in order. */
export function listLiveDays(state: Pick<TripState, 'day'>): RecordByEntity['day'][] {
  return listLiveRecords(state.day).sort((first, second) => first.index - second.index);
}
