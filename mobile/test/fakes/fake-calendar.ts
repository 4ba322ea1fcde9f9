import {
  type CalendarEntry,
  type CalendarService,
  NoWritableCalendarError,
  type PermissionStatus,
} from '../../src/platform/schedule-services';

export interface FakeCalendar extends CalendarService {
  permission: PermissionStatus;
  /** The user's answer to the prompt, which appears only while `permission` is undetermined. */
  promptAnswer: 'granted' | 'denied';
  hasWritableCalendar: boolean;
  entriesById: Map<string, CalendarEntry>;
}

export function assertCalendarAccess(permission: PermissionStatus): void {
  if (permission !== 'granted') {
    throw new Error(`Calendar permission must be granted, but is ${permission}`);
  }
}

export function createFakeCalendar(): FakeCalendar {
  let createdCount = 0;
  const fake: FakeCalendar = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    hasWritableCalendar: true,
    entriesById: new Map(),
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
