import notifee, {
  AlarmType,
  AndroidCategory,
  type AndroidChannel,
  AndroidImportance,
  AndroidNotificationSetting,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import { LIGHT_COLORS } from '../../theme/colors';
import type { ScheduledNotification } from '../schedule-services';

export const REMINDER_CHANNEL: AndroidChannel = {
  id: 'reminders',
  name: 'Event reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** On Android, Notifee parses the title and the body as HTML. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text).replaceAll('\n', '<br>') : text;
}

/** Returns what `scheduleNotification` stored in `notification`, or null if it did not create it. */
export function parseNotification(notification?: Notification): ScheduledNotification | null {
  const json = notification?.data?.scheduledNotification;
  return typeof json === 'string' ? JSON.parse(json) : null;
}

export async function canScheduleExactly(): Promise<boolean> {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

export async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  const { id, title, body, fireAt } = notification;
  // Without exact-alarm access, Notifee drops an exact alarm and reports success.
  const isExact = notification.isExact && (await canScheduleExactly());
  const alarmType = isExact
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createChannel(REMINDER_CHANNEL);
  await notifee.createTriggerNotification(
    {
      id,
      title: encodeText(title),
      body: encodeText(body),
      data: { scheduledNotification: JSON.stringify({ ...notification, isExact }) },
      android: {
        channelId: REMINDER_CHANNEL.id,
        category: AndroidCategory.REMINDER,
        smallIcon: 'ic_notification',
        color: LIGHT_COLORS.accent,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    { type: TriggerType.TIMESTAMP, timestamp: fireAt, alarmManager: { type: alarmType } },
  );
}

/** Omits an inexact alarm that is running late, so that a caller does not cancel it as obsolete. */
export async function listFutureNotifications(): Promise<ScheduledNotification[]> {
  const triggers = await notifee.getTriggerNotifications();
  return triggers
    .flatMap(({ notification }) => parseNotification(notification) ?? [])
    .filter(({ fireAt }) => fireAt > Date.now());
}
