import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import { createBufferedEmitter } from '../buffered-emitter';
import type { NotificationService, NotificationTarget } from '../schedule-services';
import { parseNotification } from './notification-triggers';

/** Registers Notifee's event handlers, so it must run while the bundle loads. */
export function observeNotificationTaps(): NotificationService['subscribeToTaps'] {
  const taps = createBufferedEmitter<NotificationTarget>();
  const reportedKeys = new Set<string>();

  /** The tap that launches the app can arrive both as an event and as the initial notification. */
  function reportTapOnce(nativeNotification?: Notification): void {
    const notification = parseNotification(nativeNotification);
    if (!notification) {
      return;
    }
    const key = `${notification.id}@${notification.fireAt}`;
    if (!reportedKeys.has(key)) {
      reportedKeys.add(key);
      taps.emitValue({ tripId: notification.tripId, eventId: notification.eventId });
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportTapOnce(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return (listener) => {
    notifee.getInitialNotification().then((initial) => reportTapOnce(initial?.notification));
    return taps.addListener(listener);
  };
}
