import {
  convertToWallClock,
  getLateFireAt,
  hasCertainlyEnded,
  limitReminders,
  listReminders,
  type Instant,
  type Reminder,
  type ReminderPriority,
  UnknownTimezoneError,
} from '@daybyday/core';
import { dequal } from 'dequal';
import { putDeviceValue, type DeviceValueKind } from '../database/device-values';
import type { TripSummary } from '../database/trip-types';
import { createFormatters, type Formatters } from '../format/create-formatters';
import { describeStart } from '../format/describe-start';
import { joinDetails } from '../format/text';
import type { RegionalSettings } from '../platform/device-services';
import type { ScheduledNotification } from '../platform/schedule-services';
import type { UserData } from '../session/user-data';

interface ReminderOptions {
  now: Instant;
  defaultOffsetMin: number;
  regionalSettings: RegionalSettings;
  isExact: boolean;
}

interface FormattedReminder extends ReminderPriority {
  content: Omit<ScheduledNotification, 'fireAt' | 'isExact'>;
  /** Replaces `fireAt` if that had passed when this phone first saw the reminder. */
  lateFireAt?: Instant;
}

const RENEWAL_CONTENT = {
  id: 'renewal',
  title: 'Keep your reminders coming',
  body: 'Open Day By Day to set the reminders for your next events.',
};

/** Spares a launch from reading unchanged trips, and tells a fired reminder from a missed one. */
const REMINDER_CACHE: DeviceValueKind<{ key: string; reminders: FormattedReminder[] }> = {
  name: 'reminderCache',
};

/** The summaries whose reminders are in `REMINDER_CACHE`. Each change of a trip has a new one. */
const cachedSummaries = new WeakSet<TripSummary>();

/** Leaves out the confirmation code, because a notification shows on the lock screen. */
function formatReminder(
  tripId: string,
  { event, fireAt, isBooked }: Reminder,
  formatters: Formatters,
): FormattedReminder {
  const { id: eventId, title, date, place } = event;
  const body = joinDetails(
    convertToWallClock(fireAt, event.startZone).date !== date && formatters.formatDayAndDate(date),
    describeStart(event, formatters.formatTime(event.startTime)),
    place?.name !== title && place?.name,
  );
  return {
    fireAt,
    isBooked,
    content: {
      id: `${tripId}:${eventId}${event.isReturn ? ':return' : ''}`,
      tripId,
      eventId,
      title,
      body,
    },
  };
}

/** A trip whose times this phone cannot convert must not stop the reminders of the others. */
function ignoreUnknownTimezone(error: unknown): undefined {
  if (!(error instanceof UnknownTimezoneError)) {
    throw error;
  }
}

/** An overdue reminder that is in `cachedReminders` has been scheduled, and must not fire again. */
function addLateFireAt(
  reminder: FormattedReminder,
  lateFireAt: Instant,
  cachedReminders: readonly FormattedReminder[] = [],
): FormattedReminder {
  const cached = cachedReminders.find(
    ({ content, fireAt }) => content.id === reminder.content.id && fireAt === reminder.fireAt,
  );
  return { ...(cached ?? { lateFireAt }), ...reminder };
}

async function readTripReminders(
  { trips, deviceValues }: UserData,
  summary: TripSummary,
  { now, defaultOffsetMin, regionalSettings }: ReminderOptions,
): Promise<FormattedReminder[]> {
  const { id: tripId, version, pendingCount } = summary;
  const { locale, uses24HourClock } = regionalSettings;
  const key = [version, pendingCount, defaultOffsetMin, locale, uses24HourClock].join();
  const cached = (await deviceValues.loadValues(tripId, REMINDER_CACHE)).get(tripId);
  const isLoaded = trips.store.getState().openTripsById.has(tripId);
  const isCurrent = cached?.key === key && (!isLoaded || cachedSummaries.has(summary));
  // A reminder that has fired makes room for one that the limit kept out of the cache.
  if (isCurrent && cached.reminders.every(({ fireAt }) => fireAt > now)) {
    return cached.reminders;
  }

  const trip = await trips.loadTrip(tripId).catch(ignoreUnknownTimezone);
  if (!trip) {
    return [];
  }
  const formatters = createFormatters(regionalSettings);
  const reminders = listReminders(trip.plan, defaultOffsetMin, now).map((reminder) => {
    const formatted = formatReminder(tripId, reminder, formatters);
    return reminder.fireAt > now
      ? formatted
      : addLateFireAt(formatted, getLateFireAt(reminder, now), cached?.reminders);
  });
  const entry = { key, reminders };
  try {
    if (!dequal(cached, entry)) {
      await deviceValues.writeValues(tripId, [putDeviceValue(REMINDER_CACHE, tripId, entry)]);
    }
    cachedSummaries.add(summary);
  } catch {
    // A full disk must not stop reminders. Without the cache, the next launch reads the trip.
  }
  return reminders;
}

/** Derives the notifications that should be pending from the trips on this device. */
export async function listExpectedNotifications(
  userData: UserData,
  options: ReminderOptions,
): Promise<ScheduledNotification[]> {
  const { now, isExact } = options;
  const { summaries } = userData.trips.store.getState();
  const reminders: FormattedReminder[] = [];
  // One trip at a time, so that an edit never waits in the database queue behind all of them.
  for (const summary of summaries.filter(({ trip }) => !hasCertainlyEnded(trip, now))) {
    reminders.push(...(await readTripReminders(userData, summary, options)));
  }
  const { kept, renewal } = limitReminders(
    reminders
      .map((reminder) => ({ ...reminder, fireAt: reminder.lateFireAt ?? reminder.fireAt }))
      .filter(({ fireAt }) => fireAt > now),
  );
  const notifications = kept.map(({ content, fireAt }) => ({ ...content, fireAt, isExact }));
  if (renewal) {
    const { firstOmitted, fireAt } = renewal;
    notifications.push({ ...firstOmitted.content, ...RENEWAL_CONTENT, fireAt, isExact });
  }
  return notifications;
}
