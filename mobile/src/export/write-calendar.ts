import pLimit from 'p-limit';
import {
  putDeviceValue,
  removeDeviceValue,
  type DeviceValueKind,
  type DeviceValueStore,
} from '../database/device-values';
import type { CalendarService } from '../platform/schedule-services';
import { addMark } from './calendar-mark';
import {
  findExportedEntries,
  type CalendarTrip,
  type ExportedEntry,
} from './find-exported-entries';

/** The id of each exported event's calendar entry, by event id. See `findExportedEntries`. */
export const CALENDAR_ENTRY_IDS: DeviceValueKind<string> = { name: 'calendarEntryId' };

export type CalendarAction = 'add' | 'remove';

interface CalendarDependencies {
  calendar: CalendarService;
  deviceValues: DeviceValueStore;
}

export interface CalendarChanges {
  savedCount: number;
  removedCount: number;
}

/** Two overlapping exports would each create the entries that neither has found. */
const enqueueExport = pLimit(1);

/** Two phones can export before their calendar syncs. A copy in another calendar is deliberate. */
function isDuplicate(entry: ExportedEntry, entries: ExportedEntry[]): boolean {
  const firstEntry = entries.find(
    ({ eventId, calendarId }) => eventId === entry.eventId && calendarId === entry.calendarId,
  );
  return entry !== firstEntry;
}

/** `add` makes the calendar match the trip, and `remove` removes the trip's entries. */
export function writeCalendarEntries(
  { calendar, deviceValues }: CalendarDependencies,
  trip: CalendarTrip,
  action: CalendarAction,
): Promise<CalendarChanges> {
  const { tripId } = trip;
  const expectedEntries = new Map(action === 'add' ? trip.entriesByEventId : []);
  return enqueueExport(async () => {
    const recordedIds = await deviceValues.loadValues(tripId, CALENDAR_ENTRY_IDS);
    const exportedEntries = await findExportedEntries(calendar, trip, recordedIds);

    const keptEntries: ExportedEntry[] = [];
    for (const entry of exportedEntries) {
      if (expectedEntries.has(entry.eventId) && !isDuplicate(entry, exportedEntries)) {
        keptEntries.push(entry);
      } else {
        await calendar.removeEntry(entry.id);
      }
    }
    for (const eventId of recordedIds.keys()) {
      if (!expectedEntries.has(eventId)) {
        await deviceValues.writeValues(tripId, [removeDeviceValue(CALENDAR_ENTRY_IDS, eventId)]);
      }
    }

    for (const [eventId, entry] of expectedEntries) {
      const existingIds = keptEntries
        .filter((kept) => kept.eventId === eventId)
        .map(({ id }) => id);
      for (const existingId of existingIds.length > 0 ? existingIds : [null]) {
        const id = await calendar.saveEntry(addMark(entry, trip, eventId), existingId);
        if (id !== recordedIds.get(eventId)) {
          await deviceValues.writeValues(tripId, [putDeviceValue(CALENDAR_ENTRY_IDS, eventId, id)]);
        }
      }
    }
    return {
      savedCount: expectedEntries.size,
      removedCount: exportedEntries.length - keptEntries.length,
    };
  });
}
