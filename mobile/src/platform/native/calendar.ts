import {
  addDaysToDate,
  convertToInstant,
  convertToWallClock,
  type CalendarPeriod,
  type Instant,
} from '@daybyday/core';
import { Platform } from 'react-native';
import CalendarEvents, {
  type CalendarEventReadable,
  type CalendarEventWritable,
} from 'react-native-calendar-events';
import { getTimeZone } from 'react-native-localize';
import {
  type CalendarEntry,
  type CalendarService,
  NoWritableCalendarError,
  type StoredCalendarEntry,
} from '../schedule-services';

interface ZonedInterval {
  startInstant: Instant;
  endInstant: Instant;
  timezone: string;
}

function convertToInterval(period: CalendarPeriod): ZonedInterval {
  if (!period.isAllDay) {
    return period;
  }
  if (Platform.OS === 'android') {
    // Android requires UTC midnights and an exclusive end.
    return {
      startInstant: convertToInstant(period.firstDate, '00:00', 'UTC'),
      endInstant: convertToInstant(addDaysToDate(period.lastDate, 1), '00:00', 'UTC'),
      timezone: 'UTC',
    };
  }
  // iOS takes the dates on which the two instants fall in the device's zone.
  const timezone = getTimeZone();
  return {
    startInstant: convertToInstant(period.firstDate, '00:00', timezone),
    endInstant: convertToInstant(period.lastDate, '23:59', timezone),
    timezone,
  };
}

function buildDetails(entry: CalendarEntry): CalendarEventWritable & { endTimeZone: string } {
  const { startInstant, endInstant, timezone } = convertToInterval(entry.period);
  return {
    startDate: new Date(startInstant).toISOString(),
    endDate: new Date(endInstant).toISOString(),
    timeZone: timezone,
    endTimeZone: timezone,
    allDay: entry.period.isAllDay,
    location: entry.location,
    // iOS reads `notes` and Android reads `description`.
    notes: entry.notes,
    description: entry.notes,
  };
}

function convertToStoredEntry(event: CalendarEventReadable | null): StoredCalendarEntry | null {
  if (!event?.calendar?.allowsModifications) {
    return null;
  }
  const startInstant = Date.parse(event.startDate);
  const allDayZone = Platform.OS === 'android' ? 'UTC' : getTimeZone();
  return {
    id: event.id,
    calendarId: event.calendar.id,
    title: event.title,
    notes: event.notes ?? event.description ?? '',
    start: event.allDay ? convertToWallClock(startInstant, allDayZone).date : startInstant,
  };
}

/** The library's default on Android is calendar 1, which may be read-only or absent. */
async function findWritableCalendarId(): Promise<string> {
  const calendars = await CalendarEvents.findCalendars();
  const writableCalendars = calendars.filter(({ allowsModifications }) => allowsModifications);
  if (writableCalendars.length === 0) {
    throw new NoWritableCalendarError(`None of ${calendars.length} calendars allows modifications`);
  }
  return (writableCalendars.find(({ isPrimary }) => isPrimary) ?? writableCalendars[0]).id;
}

export const calendar: CalendarService = {
  async requestPermission() {
    return (await CalendarEvents.requestPermissions()) === 'authorized' ? 'granted' : 'denied';
  },
  async listEntries(startInstant, endInstant) {
    const events = await CalendarEvents.fetchAllEvents(
      new Date(startInstant).toISOString(),
      new Date(endInstant).toISOString(),
    );
    return events.flatMap((event) => convertToStoredEntry(event) ?? []);
  },
  findEntry: async (id) => convertToStoredEntry(await CalendarEvents.findEventById(id)),
  async saveEntry(entry, existingId) {
    const details = buildDetails(entry);
    // Android reports success for an update of a deleted event.
    const existingEvent =
      existingId === null ? null : await CalendarEvents.findEventById(existingId);
    if (existingEvent && existingEvent.allDay === details.allDay) {
      return CalendarEvents.saveEvent(entry.title, { ...details, id: existingEvent.id });
    }
    if (existingEvent) {
      // iOS assigns the times before `allDay`, so an update would interpret them in the old mode.
      await CalendarEvents.removeEvent(existingEvent.id);
    }
    const calendarId = existingEvent?.calendar?.id ?? (await findWritableCalendarId());
    return CalendarEvents.saveEvent(entry.title, { ...details, calendarId });
  },
  async removeEntry(id) {
    if (await CalendarEvents.findEventById(id)) {
      await CalendarEvents.removeEvent(id);
    }
  },
};
