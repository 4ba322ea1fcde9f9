import { addDaysToDate, convertToInstant, type CalendarPeriod, type Instant } from '@daybyday/core';
import { Platform } from 'react-native';
import CalendarEvents, { type CalendarEventWritable } from 'react-native-calendar-events';
import { getTimeZone } from 'react-native-localize';
import {
  type CalendarEntry,
  type CalendarService,
  NoWritableCalendarError,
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
    const calendarId = await findWritableCalendarId();
    return CalendarEvents.saveEvent(entry.title, { ...details, calendarId });
  },
  async removeEntry(id) {
    if (await CalendarEvents.findEventById(id)) {
      await CalendarEvents.removeEvent(id);
    }
  },
};
