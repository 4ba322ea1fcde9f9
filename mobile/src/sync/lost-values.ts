import {
  buildCreateOp,
  buildUpdateOps,
  findParent,
  listChildren,
  type Conflict,
  type EntityRecord,
  type FieldsInput,
  type Op,
  type TripRecord,
  type TripState,
  type WritableEntity,
} from '@daybyday/core';

export function findConflictParent(
  state: TripState,
  { entity, id, lostValues }: Conflict,
): EntityRecord | undefined {
  return findParent(state, entity, { ...state[entity].get(id), ...lostValues });
}

/** A day comes back only with the trip's dates, and a currency changes only with its amounts. */
export function canApplyLostValues({ kind, entity, lostValues }: Conflict): boolean {
  const isDeletedDay = kind === 'deleted' && entity === 'day';
  const isCurrencyChange = entity === 'trip' && 'currency' in lostValues;
  return !isDeletedDay && !isCurrencyChange;
}

function buildCreateOpFromValues(
  state: TripState,
  entity: WritableEntity,
  id: string,
  values: object,
): Op {
  return buildCreateOp(state, entity, id, values as FieldsInput<WritableEntity>);
}

function buildRestoreOps(state: TripState, entity: WritableEntity, record?: TripRecord): Op[] {
  return record?.isDeleted ? [buildCreateOpFromValues(state, entity, record.id, record)] : [];
}

/** Returns the ops that write the conflict's lost values, and restore what was deleted under them. */
export function buildLostValueOps(state: TripState, conflict: Conflict): Op[] {
  const { entity, lostValues } = conflict;
  const parent = findConflictParent(state, conflict);
  // A parent has one part of an entity at most, so the values go into the one that it has now.
  const parts = parent
    ? listChildren(state, { entity: parent.entity, id: parent.record.id }, 'part')
    : [];
  const record =
    parts.find((part) => part.entity === entity)?.record ?? state[entity].get(conflict.id);
  // The values need their own op: a restoring create does nothing if a companion's arrives first.
  const valueOps = record
    ? buildUpdateOps(state, entity, record.id, lostValues)
    : [buildCreateOpFromValues(state, entity, conflict.id, lostValues)];
  return [
    ...(parent ? buildRestoreOps(state, parent.entity, parent.record) : []),
    ...buildRestoreOps(state, entity, record),
    ...valueOps,
  ];
}
