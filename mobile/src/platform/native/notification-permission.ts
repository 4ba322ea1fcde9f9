import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { PermissionStatus } from '../schedule-services';
import type { SettingsStorage } from '../storage-services';
import { REMINDER_CHANNEL } from './notification-triggers';

const WAS_REQUESTED_KEY = 'notifications.wasPermissionRequested';
const FIRST_API_LEVEL_WITH_PROMPT = 33;

export async function getPermission(settingsStorage: SettingsStorage): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    // Android also reports a denial before it has prompted.
    const hasPrompt = Platform.OS === 'android' && Platform.Version >= FIRST_API_LEVEL_WITH_PROMPT;
    const wasRequested = (await settingsStorage.getItem(WAS_REQUESTED_KEY)) !== null;
    return hasPrompt && !wasRequested ? 'undetermined' : 'denied';
  }
  return (await notifee.isChannelBlocked(REMINDER_CHANNEL.id)) ? 'denied' : 'granted';
}

export async function requestPermission(
  settingsStorage: SettingsStorage,
): Promise<PermissionStatus> {
  await notifee.requestPermission();
  await settingsStorage.setItem(WAS_REQUESTED_KEY, 'true');
  return getPermission(settingsStorage);
}
