import {
  getLateFireAt,
  hasCertainlyEnded,
  limitReminders,
  listReminders,
  listTodoReminders,
  type Instant,
  UnknownTimezoneError,
} from '@daybyday/core';
import { dequal } from 'dequal';
import { putDeviceValue, type DeviceValueKind } from '../database/device-values';
import type { TripSummary } from '../database/trip-types';
import { createFormatters } from '../format/create-formatters';
import type { RegionalSettings } from '../platform/device-services';
import type { ScheduledNotification } from '../platform/schedule-services';
import type { UserData } from '../session/user-data';
import {
  formatEventReminder,
  formatTodoReminder,
  type FormattedReminder,
} from './format-reminders';

interface ReminderOptions {
  now: Instant;
  defaultOffsetMin: number;
  regionalSettings: RegionalSettings;
  isExact: boolean;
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
  { userId, trips, deviceValues }: UserData,
  summary: TripSummary,
  { now, defaultOffsetMin, regionalSettings }: ReminderOptions,
): Promise<FormattedReminder[]> {
  const { id: tripId, version, pendingCount } = summary;
  const { locale, timezone, uses24HourClock } = regionalSettings;
  const key = [version, pendingCount, defaultOffsetMin, locale, timezone, uses24HourClock].join();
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
  const candidates = [
    ...listReminders(trip.plan, defaultOffsetMin, now).map((reminder) => ({
      reminder: formatEventReminder(tripId, reminder, formatters),
      lateFireAt: getLateFireAt(reminder, now),
    })),
    ...listTodoReminders(trip.state, { userId, timezone, now }).map((reminder) => ({
      reminder: formatTodoReminder(trip.plan, reminder),
      lateFireAt: reminder.lateFireAt,
    })),
  ];
  const reminders = candidates.map(({ reminder, lateFireAt }) =>
    reminder.fireAt > now ? reminder : addLateFireAt(reminder, lateFireAt, cached?.reminders),
  );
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
