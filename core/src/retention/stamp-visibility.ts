import {
  collectHiddenIds,
  listRecordChanges,
  upsertRecords,
  type RecordChange,
  type TripState,
} from '../change-sets/index.ts';
import {
  ENTITIES,
  getDeclaration,
  type Entity,
  type FieldValues,
  type TripMember,
  type TripRecord,
} from '../schemas/index.ts';
import { ERASABLE_ENTITIES } from './erase-records.ts';

function listJoinedMembers(previousState: TripState, state: TripState, time: string): TripMember[] {
  return Array.from(state.tripMember.values()).flatMap((member) => {
    const previousMember = previousState.tripMember.get(member.id);
    if (member.status !== 'active' || previousMember?.status === 'active') {
      return [];
    }
    const isRecovered =
      previousMember?.awaitedUserId === member.userId ||
      (previousMember?.status === 'pending' && previousMember.userId === member.userId);
    return { ...member, joinedAt: isRecovered ? member.joinedAt : time, awaitedUserId: null };
  });
}

/** Returns the entities that `collectHiddenIds` reads for `entity`. */
function listInputEntities(entity: Entity): Entity[] {
  if (entity === 'place') {
    return [entity, 'event', 'day'];
  }
  const { parent } = getDeclaration(entity);
  return parent ? [entity, parent.entity, 'booking'] : [entity];
}

/** Whether `collectHiddenIds` can depend on the field: one of three flags, or a reference. */
function isVisibilityField(name: string): boolean {
  const isReference = /Ids?$/.test(name) && name !== 'revisionId';
  return isReference || ['isDeleted', 'hiddenAt', 'savedByUser'].includes(name);
}

function canChangeVisibility({ previousRecord, record }: RecordChange): boolean {
  const previousValues: FieldValues = previousRecord ?? {};
  return Object.entries(record).some(
    ([name, value]) => value !== previousValues[name] && isVisibilityField(name),
  );
}

function listRestampedRecords(state: TripState, entity: Entity, time: string): TripRecord[] {
  const hiddenIds = collectHiddenIds(state, entity);
  return Array.from<TripRecord>(state[entity].values())
    .filter((record) => hiddenIds.has(record.id) !== Boolean(record.hiddenAt))
    .map((record) => ({ ...record, hiddenAt: record.hiddenAt ? null : time }));
}

/**
 * Returns `state` with each record's `hiddenAt` and each member's `joinedAt` brought up to date. A
 * server calls this on every write. A child that returns with its parent is thereby written too,
 * so it reaches the members from whom it was withheld.
 */
export function stampVisibility(
  previousState: TripState,
  state: TripState,
  serverTime: string,
): TripState {
  const changedEntities = ENTITIES.filter((entity) =>
    listRecordChanges(previousState, state, entity).some(canChangeVisibility),
  );
  const recordEntries = ERASABLE_ENTITIES.filter((entity) =>
    changedEntities.some((name) => listInputEntities(entity).includes(name)),
  ).map((entity) => [entity, listRestampedRecords(state, entity, serverTime)]);
  return upsertRecords(state, {
    ...Object.fromEntries(recordEntries),
    tripMember: listJoinedMembers(previousState, state, serverTime),
  });
}
