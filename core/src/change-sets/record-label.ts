import { getDeclaration, type Entity } from '../schemas/index.ts';
import { getParentReference } from './relations.ts';
import type { TripState } from './trip-state.ts';

/** What the phone needs to name a record in a sentence. */
export interface RecordLabel {
  entity: Entity;
  /** '' if the record has no name or is unknown. */
  name: string;
  parent?: RecordLabel;
}

export function getRecordLabel(state: TripState, entity: Entity, id: string): RecordLabel {
  const record = state[entity].get(id);
  if (!record) {
    return { entity, name: '' };
  }
  const parent = getParentReference(entity, record);
  return {
    entity,
    name: getDeclaration(entity).getName?.(record) ?? '',
    parent: parent && getRecordLabel(state, parent.entity, parent.id),
  };
}
