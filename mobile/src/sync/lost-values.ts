import {
  buildCreateOp,
  buildUpdateOps,
  findParent,
  findTrip,
  getDeclaration,
  listChildren,
  type Conflict,
  type EntityRecord,
  type FieldsInput,
  type FieldValues,
  type Op,
  type TripRecord,
  type TripState,
  type WritableEntity,
} from '@daybyday/core';

/** The free texts of which both versions can be kept, and what separates the two. */
const TEXT_SEPARATORS: Record<string, string | undefined> = {
  'trip.description': '\n\n',
  'day.note': '\n\n',
  'event.note': '\n\n',
  'photo.caption': '\n',
  'event.title': ' / ',
  'expense.note': ' / ',
  'booking.confirmationCode': ' / ',
  'booking.seat': ', ',
};

export function findConflictParent(
  state: TripState,
  { entity, id, lostValues }: Conflict,
): EntityRecord | undefined {
  return findParent(state, entity, { ...state[entity].get(id), ...lostValues });
}

/** Days and dates change only together, and a currency changes only with its amounts. */
export function canApplyLostValues(state: TripState, conflict: Conflict): boolean {
  const { kind, entity, id, lostValues } = conflict;
  if (entity === 'trip') {
    const { startDate, endDate, currency } = lostValues;
    return !startDate && !endDate && (!currency || currency === findTrip(state)?.currency);
  }
  const isErased =
    state[entity].get(id)?.isErased || findConflictParent(state, conflict)?.record.isErased;
  return !isErased && kind !== 'moved' && !(entity === 'day' && state.day.get(id)?.isDeleted);
}

/** Returns the current text followed by the lost one; undefined if that is not a valid value. */
export function combineTexts(state: TripState, conflict: Conflict): FieldValues | undefined {
  const { kind, entity, id, lostValues } = conflict;
  const [fieldName] = Object.keys(lostValues);
  const separator = TEXT_SEPARATORS[`${entity}.${fieldName}`];
  const record: FieldValues | undefined = state[entity].get(id);
  const currentText = String(record?.[fieldName] ?? '');
  const lostText = String(lostValues[fieldName] ?? '');
  if (kind !== 'overwritten' || !separator || !currentText || currentText.endsWith(lostText)) {
    return undefined;
  }
  const text = currentText + separator + lostText;
  const isValid = getDeclaration(entity).fields.shape[fieldName].validate(text);
  return isValid ? { [fieldName]: text } : undefined;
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
