import type { Attachment } from '../schemas/index.ts';
import { listLiveRecords, type TripState } from './trip-state.ts';

/**
 * A ticket belongs to the event of its `eventId`, and to each event whose booking was read from it,
 * such as the return flight. An attachment without an `eventId` is private and never a ticket.
 */
function listTickets(state: TripState, includesEvent: (eventId: string) => boolean): Attachment[] {
  const bookings = listLiveRecords(state.booking).filter(({ eventId }) => includesEvent(eventId));
  const sourceFileIds = new Set(bookings.map(({ sourceFileId }) => sourceFileId));
  return listLiveRecords(state.attachment).filter(
    ({ id, eventId }) => eventId !== null && (includesEvent(eventId) || sourceFileIds.has(id)),
  );
}

export function listEventTickets(state: TripState, eventId: string): Attachment[] {
  return listTickets(state, (id) => id === eventId);
}

/** Returns the attachments that every member may read. */
export function listLiveEventTickets(state: TripState): Attachment[] {
  return listTickets(state, (id) => state.event.get(id)?.isDeleted === false);
}
