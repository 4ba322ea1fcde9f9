import {
  getDeclaration,
  listChildEntities,
  type Entity,
  type FieldValues,
  type TripRecord,
  type WritableEntity,
} from '../schemas/index.ts';
import type { TripState } from './trip-state.ts';

export interface RecordReference {
  entity: WritableEntity;
  id: string;
}

export interface EntityRecord {
  entity: WritableEntity;
  record: TripRecord;
}

/** Returns undefined if `entity` declares no parent, or `values` name none. */
export function getParentReference(
  entity: Entity,
  values: FieldValues,
): RecordReference | undefined {
  const { parent } = getDeclaration(entity);
  const id = parent && values[parent.idField];
  return parent && typeof id === 'string' ? { entity: parent.entity, id } : undefined;
}

/** Returns the parent that `values` name, live or deleted. */
export function findParent(
  state: TripState,
  entity: Entity,
  values: FieldValues,
): EntityRecord | undefined {
  const reference = getParentReference(entity, values);
  const record = reference && state[reference.entity].get(reference.id);
  return reference && record && { entity: reference.entity, record };
}

type RecordMap = ReadonlyMap<string, TripRecord>;

/** Per record map, the live ids that have or had each parent id. Built on first use. */
const childIndexes = new WeakMap<RecordMap, Map<string, Set<string>>>();

/** Call this after setting `record` in a map that is modified in place. */
export function updateChildIndex(recordsById: RecordMap, entity: Entity, record: TripRecord): void {
  const index = childIndexes.get(recordsById);
  const parentId = index && getParentReference(entity, record)?.id;
  if (!index || !parentId) {
    return;
  }
  if (record.isDeleted) {
    index.get(parentId)?.delete(record.id);
  } else {
    index.set(parentId, (index.get(parentId) ?? new Set<string>()).add(record.id));
  }
}

function listIndexedChildren(state: TripState, entity: Entity, parentId: string): TripRecord[] {
  const recordsById: RecordMap = state[entity];
  if (!childIndexes.has(recordsById)) {
    childIndexes.set(recordsById, new Map());
    recordsById.forEach((record) => updateChildIndex(recordsById, entity, record));
  }
  const ids = childIndexes.get(recordsById)?.get(parentId) ?? [];
  return Array.from(ids).flatMap((id) => recordsById.get(id) ?? []);
}

/** Returns the live records that have `parent` as their parent, in `relation`. */
export function listChildren(
  state: TripState,
  parent: { entity: Entity; id: string },
  relation: 'part' | 'child' = 'child',
): EntityRecord[] {
  return listChildEntities(parent.entity, relation).flatMap((entity) =>
    listIndexedChildren(state, entity, parent.id)
      .filter((record) => !record.isDeleted && getParentReference(entity, record)?.id === parent.id)
      .map((record) => ({ entity, record })),
  );
}
