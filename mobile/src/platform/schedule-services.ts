import type { CalendarPeriod, Instant, LocalDate } from '@daybyday/core';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface NotificationTarget {
  tripId: string;
  /** Null for a reminder of the trip's to-dos. */
  eventId: string | null;
}

export interface ScheduledNotification extends NotificationTarget {
  id: string;
  title: string;
  body: string;
  fireAt: Instant;
  /** Whether it uses an exact alarm. See `NotificationService.canScheduleExactly`. */
  isExact: boolean;
}

export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** False on Android while exact-alarm access is denied; reminders may then be minutes late. */
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  listScheduledNotifications(): Promise<ScheduledNotification[]>;
  /** Replaces a scheduled notification with the same id. Rejects if `fireAt` has passed. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Reports taps on notifications, including the tap that launched the app. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}

export interface CalendarEntry {
  title: string;
  location: string;
  notes: string;
  period: CalendarPeriod;
}

/** An entry of a writable calendar, whoever created it. */
export interface StoredCalendarEntry {
  /** Valid only on this phone. On Android it is a row number. */
  id: string;
  calendarId: string;
  title: string;
  notes: string;
  /** The first date of an all-day entry. */
  start: Instant | LocalDate;
}

export function getPeriodStart(period: CalendarPeriod): StoredCalendarEntry['start'] {
  return period.isAllDay ? period.firstDate : period.startInstant;
}

/** Thrown by `CalendarService.saveEntry` when the device has no calendar that accepts entries. */
export class NoWritableCalendarError extends Error {}

export interface CalendarService {
  requestPermission(): Promise<PermissionStatus>;
  /** Returns the entries that overlap the interval. Android leaves out hidden calendars. */
  listEntries(startInstant: Instant, endInstant: Instant): Promise<StoredCalendarEntry[]>;
  findEntry(id: string): Promise<StoredCalendarEntry | null>;
  /** Updates the entry `existingId` if it still exists, else creates one. Returns the entry's id. */
  saveEntry(entry: CalendarEntry, existingId: string | null): Promise<string>;
  /** Does nothing if the entry no longer exists. */
  removeEntry(id: string): Promise<void>;
}
