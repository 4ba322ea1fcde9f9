import {
  getDeclaration,
  listChildEntities,
  type Entity,
  type FieldValues,
  type TripRecord,
  type WritableEntity,
} from '../schemas/index.ts';
import { listLiveRecords, type TripState } from './trip-state.ts';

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

/** Returns the live records that have `parent` as their parent, in `relation`. */
export function listChildren(
  state: TripState,
  parent: { entity: Entity; id: string },
  relation: 'part' | 'child' = 'child',
): EntityRecord[] {
  return listChildEntities(parent.entity, relation).flatMap((entity) =>
    listLiveRecords<TripRecord>(state[entity])
      .filter((record) => getParentReference(entity, record)?.id === parent.id)
      .map((record) => ({ entity, record })),
  );
}
