import { buildDeleteOp, type TripState } from '../change-sets/index.ts';
import type { Op } from '../schemas/index.ts';
import { EventBatch } from './event-batch.ts';
import type { EventChanges, NewEvent } from './event-input.ts';

export function buildAddEventOps(state: TripState, event: NewEvent): Op[] {
  return new EventBatch(state).addEvent(event).buildOps();
}

/** Writes only the fields that differ. Returns no op if none does. */
export function buildUpdateEventOps(
  state: TripState,
  eventId: string,
  changes: EventChanges,
): Op[] {
  return new EventBatch(state).updateEvent(eventId, changes).buildOps();
}

export function buildDeleteEventOps(state: TripState, eventId: string): Op[] {
  return [buildDeleteOp(state, 'event', eventId)];
}
