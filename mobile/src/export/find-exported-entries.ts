import { MS_PER_DAY, type LocalDate } from '@daybyday/core';
import {
  getPeriodStart,
  type CalendarEntry,
  type CalendarService,
  type StoredCalendarEntry,
} from '../platform/schedule-services';
import { findMarkedEventId, hasAnyMark, type MarkScope } from './calendar-mark';

/** Another phone may have exported the trip before its dates changed. */
const SEARCH_MARGIN_MS = 90 * MS_PER_DAY;
const MIN_TITLE_MATCH_COUNT = 3;

export interface CalendarTrip extends MarkScope {
  startDate: LocalDate;
  endDate: LocalDate;
  /** One entry for each live event, without its mark. */
  entriesByEventId: ReadonlyMap<string, CalendarEntry>;
}

export interface ExportedEntry extends StoredCalendarEntry {
  eventId: string;
}

/**
 * Version 1 wrote no mark, and its recorded ids name unrelated entries after a transfer to a new
 * phone. The ids count as this phone's if most of their entries have their events' titles.
 * Otherwise an entry must have both its event's title and its start.
 */
function selectOwnUnmarkedEntries(entries: ExportedEntry[], trip: CalendarTrip): ExportedEntry[] {
  const titleMatches = entries.filter(
    ({ eventId, title }) => trip.entriesByEventId.get(eventId)?.title === title,
  );
  if (titleMatches.length >= MIN_TITLE_MATCH_COUNT && titleMatches.length > entries.length / 2) {
    return entries;
  }
  return titleMatches.filter(({ eventId, start }) => {
    const period = trip.entriesByEventId.get(eventId)?.period;
    return period && getPeriodStart(period) === start;
  });
}

/**
 * Returns the entries that this user exported from the trip, on any phone. `recordedIdsByEventId`
 * only says where else to look; an id never proves that an entry is ours.
 */
export async function findExportedEntries(
  calendar: CalendarService,
  trip: CalendarTrip,
  recordedIdsByEventId: ReadonlyMap<string, string>,
): Promise<ExportedEntry[]> {
  const nearbyEntries = await calendar.listEntries(
    Date.parse(trip.startDate) - SEARCH_MARGIN_MS,
    Date.parse(trip.endDate) + SEARCH_MARGIN_MS,
  );
  const entriesById = new Map(nearbyEntries.map((entry) => [entry.id, entry]));
  const unmarkedEntries: ExportedEntry[] = [];
  for (const [eventId, id] of recordedIdsByEventId) {
    const entry = entriesById.get(id) ?? (await calendar.findEntry(id));
    if (entry && hasAnyMark(entry.notes)) {
      entriesById.set(id, entry);
    } else if (entry) {
      unmarkedEntries.push({ ...entry, eventId });
    }
  }
  const markedEntries = Array.from(entriesById.values()).flatMap((entry) => {
    const eventId = findMarkedEventId(entry.notes, trip);
    return eventId ? [{ ...entry, eventId }] : [];
  });
  return [...markedEntries, ...selectOwnUnmarkedEntries(unmarkedEntries, trip)];
}
