import { createBufferedEmitter } from '../../src/platform/buffered-emitter';
import type {
  NotificationService,
  NotificationTarget,
  PermissionStatus,
  ScheduledNotification,
} from '../../src/platform/schedule-services';
import { addToSchedule, isDue } from './notification-schedule';

export interface FakeNotifications extends NotificationService {
  permission: PermissionStatus;
  /** The user's answer to the prompt, which appears only while `permission` is undetermined. */
  promptAnswer: 'granted' | 'denied';
  hasExactAlarmAccess: boolean;
  exactAlarmSettingsOpenCount: number;
  /** Includes those whose time has passed, which `listScheduledNotifications` omits. */
  scheduled: ScheduledNotification[];
  tapNotification(target: NotificationTarget): void;
}

export function createFakeNotifications(): FakeNotifications {
  const taps = createBufferedEmitter<NotificationTarget>();
  const fake: FakeNotifications = {
    permission: 'granted',
    promptAnswer: 'granted',
    hasExactAlarmAccess: true,
    exactAlarmSettingsOpenCount: 0,
    scheduled: [],
    tapNotification: taps.emitValue,
    subscribeToTaps: taps.addListener,
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') {
        fake.permission = fake.promptAnswer;
      }
      return fake.permission;
    },
    canScheduleExactly: async () => fake.hasExactAlarmAccess,
    async openExactAlarmSettings() {
      fake.exactAlarmSettingsOpenCount += 1;
    },
    listScheduledNotifications: async () => fake.scheduled.filter((entry) => !isDue(entry)),
    async scheduleNotification(notification) {
      const isExact = notification.isExact && fake.hasExactAlarmAccess;
      fake.scheduled = addToSchedule(fake.scheduled, { ...notification, isExact });
    },
    async cancelNotification(id) {
      fake.scheduled = fake.scheduled.filter((entry) => entry.id !== id);
    },
  };
  return fake;
}
