import type { CalendarEntry } from '../platform/schedule-services';

/** `userId` tells a user's entries from a companion's in a calendar that both can edit. */
export interface MarkScope {
  tripId: string;
  userId: string;
}

const MARK_PATTERN = /daybyday:\/\/trips\/[\w-]+\/events\/([\w-]+)\?user=[\w-]{8}/g;

function formatMark({ tripId, userId }: MarkScope, eventId: string): string {
  return `daybyday://trips/${tripId}/events/${eventId}?user=${userId.slice(-8)}`;
}

/** Ends the notes with a link to the event. Notes are the only free field on both platforms. */
export function addMark(entry: CalendarEntry, scope: MarkScope, eventId: string): CalendarEntry {
  const markLine = `Added by Day By Day: ${formatMark(scope, eventId)}`;
  return { ...entry, notes: [entry.notes, markLine].filter(Boolean).join('\n\n') };
}

export function hasAnyMark(notes: string): boolean {
  return notes.search(MARK_PATTERN) !== -1;
}

/** Reads the last mark, because the event's own note may quote another one. */
export function findMarkedEventId(notes: string, scope: MarkScope): string | undefined {
  const [mark, eventId] = Array.from(notes.matchAll(MARK_PATTERN)).at(-1) ?? [];
  return eventId && mark === formatMark(scope, eventId) ? eventId : undefined;
}
