import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationService } from '../schedule-services';
import type { SettingsStorage } from '../storage-services';
import { getPermission, requestPermission } from './notification-permission';
import { observeNotificationTaps } from './notification-taps';
import {
  canScheduleExactly,
  listFutureNotifications,
  scheduleNotification,
} from './notification-triggers';

export function createNotificationService(settingsStorage: SettingsStorage): NotificationService {
  // A force stop on Android deletes the app's alarms, but Notifee still lists them.
  let mustRestoreAlarms = Platform.OS === 'android';

  return {
    getPermission: () => getPermission(settingsStorage),
    requestPermission: () => requestPermission(settingsStorage),
    canScheduleExactly,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    async listScheduledNotifications() {
      if (mustRestoreAlarms) {
        mustRestoreAlarms = false;
        await Promise.allSettled((await listFutureNotifications()).map(scheduleNotification));
      }
      return listFutureNotifications();
    },
    scheduleNotification,
    cancelNotification: (id) => notifee.cancelTriggerNotification(id),
    subscribeToTaps: observeNotificationTaps(),
  };
}
