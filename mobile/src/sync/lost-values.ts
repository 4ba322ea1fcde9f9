import {
  buildCreateOp,
  buildUpdateOps,
  findBooking,
  type Conflict,
  type FieldsInput,
  type Op,
  type TripEvent,
  type TripRecord,
  type TripState,
  type WritableEntity,
} from '@daybyday/core';

/** Returns the event that the conflict's booking, comment or ticket belongs to. */
export function findConflictParent(state: TripState, conflict: Conflict): TripEvent | undefined {
  const values = {
    eventId: null,
    ...state[conflict.entity].get(conflict.id),
    ...conflict.lostValues,
  };
  return state.event.get(values.eventId ?? '');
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
  const event = findConflictParent(state, conflict);
  // An event has one booking at most, so the values go into the one that it has now.
  const currentBooking = entity === 'booking' && event ? findBooking(state, event.id) : undefined;
  const record = currentBooking ?? state[entity].get(conflict.id);
  // The values need their own op: a restoring create does nothing if a companion's arrives first.
  const valueOps = record
    ? buildUpdateOps(state, entity, record.id, lostValues)
    : [buildCreateOpFromValues(state, entity, conflict.id, lostValues)];
  return [
    ...buildRestoreOps(state, 'event', event),
    ...buildRestoreOps(state, entity, record),
    ...valueOps,
  ];
}
