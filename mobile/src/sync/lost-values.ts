import {
  buildCreateOp,
  buildUpdateOps,
  findBooking,
  type Conflict,
  type FieldsInput,
  type Op,
  type TripEvent,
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

/** Returns the ops that write the conflict's lost values, and restore what was deleted under them. */
export function buildLostValueOps(state: TripState, conflict: Conflict): Op[] {
  const { entity, lostValues } = conflict;
  const event = findConflictParent(state, conflict);
  const eventOps = event?.isDeleted ? [buildCreateOp(state, 'event', event.id, event)] : [];

  // An event has one booking at most, so the values go into the one that it has now.
  const currentBooking = entity === 'booking' && event ? findBooking(state, event.id) : undefined;
  const record = currentBooking ?? state[entity].get(conflict.id);
  if (record && !record.isDeleted) {
    return [...eventOps, ...buildUpdateOps(state, entity, record.id, lostValues)];
  }
  const fields = { ...record, ...lostValues } as FieldsInput<WritableEntity>;
  return [...eventOps, buildCreateOp(state, entity, conflict.id, fields)];
}
