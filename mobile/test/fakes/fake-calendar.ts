import {
  type CalendarEntry,
  type CalendarService,
  getPeriodStart,
  NoWritableCalendarError,
  type PermissionStatus,
  type StoredCalendarEntry,
} from '../../src/platform/schedule-services';

type FakeEntry = CalendarEntry & { calendarId?: string };

export interface FakeCalendar extends CalendarService {
  permission: PermissionStatus;
  /** The user's answer to the prompt, which appears only while `permission` is undetermined. */
  promptAnswer: 'granted' | 'denied';
  hasWritableCalendar: boolean;
  entriesById: Map<string, FakeEntry>;
}

export function assertCalendarAccess(permission: PermissionStatus): void {
  if (permission !== 'granted') {
    throw new Error(`Calendar permission must be granted, but is ${permission}`);
  }
}

/** Implements the queries on `readEntries`, which returns every entry with its id. */
export function createCalendarQueries(
  readEntries: () => [string, FakeEntry][],
): Pick<CalendarService, 'listEntries' | 'findEntry'> {
  function listStoredEntries(): StoredCalendarEntry[] {
    return readEntries().map(([id, { calendarId = 'primary', title, notes, period }]) => ({
      id,
      calendarId,
      title,
      notes,
      start: getPeriodStart(period),
    }));
  }
  return {
    findEntry: async (id) => listStoredEntries().find((entry) => entry.id === id) ?? null,
    listEntries: async (startInstant, endInstant) =>
      listStoredEntries().filter(({ start }) => {
        const instant = new Date(start).getTime();
        return startInstant <= instant && instant < endInstant;
      }),
  };
}

export function createFakeCalendar(): FakeCalendar {
  let createdCount = 0;
  const fake: FakeCalendar = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    hasWritableCalendar: true,
    entriesById: new Map(),
    ...createCalendarQueries(() => {
      assertCalendarAccess(fake.permission);
      return [...fake.entriesById];
    }),
    async requestPermission() {
      if (fake.permission === 'undetermined') {
        fake.permission = fake.promptAnswer;
      }
      return fake.permission;
    },
    async saveEntry(entry, existingId) {
      assertCalendarAccess(fake.permission);
      if (!fake.hasWritableCalendar) {
        throw new NoWritableCalendarError('No calendar allows modifications');
      }
      const isUpdate = existingId !== null && fake.entriesById.has(existingId);
      const id = isUpdate ? existingId : `entry-${++createdCount}`;
      fake.entriesById.set(id, entry);
      return id;
    },
    async removeEntry(id) {
      assertCalendarAccess(fake.permission);
      fake.entriesById.delete(id);
    },
  };
  return fake;
}
