import pLimit from 'p-limit';
import {
  putDeviceValue,
  removeDeviceValue,
  type DeviceValueKind,
  type DeviceValueStore,
} from '../database/device-values';
import type { CalendarEntry, CalendarService } from '../platform/schedule-services';

/** The id of each exported event's calendar entry, by event id. */
export const CALENDAR_ENTRY_IDS: DeviceValueKind<string> = { name: 'calendarEntryId' };

interface CalendarDependencies {
  calendar: CalendarService;
  deviceValues: DeviceValueStore;
}

/** Two overlapping exports would each create the entries that neither has recorded yet. */
const enqueueExport = pLimit(1);

/**
 * Makes `entriesByEventId` the trip's only calendar entries, and returns how many it removed. Each
 * id is recorded as soon as its entry is saved, so an interrupted export can be repeated.
 */
export function writeCalendarEntries(
  { calendar, deviceValues }: CalendarDependencies,
  tripId: string,
  entriesByEventId: ReadonlyMap<string, CalendarEntry>,
): Promise<number> {
  return enqueueExport(async () => {
    const entryIds = await deviceValues.loadValues(tripId, CALENDAR_ENTRY_IDS);
    const obsoleteIds = Array.from(entryIds).filter(([eventId]) => !entriesByEventId.has(eventId));
    for (const [eventId, entryId] of obsoleteIds) {
      await calendar.removeEntry(entryId);
      await deviceValues.writeValues(tripId, [removeDeviceValue(CALENDAR_ENTRY_IDS, eventId)]);
    }
    for (const [eventId, entry] of entriesByEventId) {
      const existingId = entryIds.get(eventId) ?? null;
      const entryId = await calendar.saveEntry(entry, existingId);
      if (entryId !== existingId) {
        await deviceValues
          .writeValues(tripId, [putDeviceValue(CALENDAR_ENTRY_IDS, eventId, entryId)])
          .catch(async (error: unknown) => {
            await calendar.removeEntry(entryId);
            throw error;
          });
      }
    }
    return obsoleteIds.length;
  });
}
