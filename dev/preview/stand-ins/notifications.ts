import { createBufferedEmitter } from '../../../mobile/src/platform/buffered-emitter';
import type {
  NotificationService,
  NotificationTarget,
  ScheduledNotification,
} from '../../../mobile/src/platform/schedule-services';
import { addToSchedule, isDue } from '../../../mobile/test/fakes/notification-schedule';
import { createElement } from './dom';
import { getPermission, requestPermission } from './permissions';

const STORAGE_KEY = 'notifications.scheduled';
const POLL_INTERVAL_MS = 1000;

function readSchedule(): ScheduledNotification[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]');
}

function writeSchedule(schedule: ScheduledNotification[]): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(schedule));
}

function removeFromSchedule(id: string): void {
  writeSchedule(readSchedule().filter((entry) => entry.id !== id));
}

function createBanner({ title, body }: ScheduledNotification, onTap: () => void): HTMLElement {
  const banner = createElement(
    'div',
    { className: 'system-banner', role: 'alert', ariaLabel: 'Notification' },
    createElement('button', { onclick: onTap }, createElement('strong', {}, title), body),
    createElement('button', { ariaLabel: 'Dismiss notification' }, '✕'),
  );
  banner.addEventListener('click', () => banner.remove());
  return banner;
}

export function createNotificationService(): NotificationService {
  const taps = createBufferedEmitter<NotificationTarget>();
  const banners = document.body.appendChild(createElement('div', { className: 'system-banners' }));

  function deliverNotification(notification: ScheduledNotification): void {
    const { id, tripId, eventId } = notification;
    removeFromSchedule(id);
    if (getPermission('notifications') === 'granted') {
      banners.append(createBanner(notification, () => taps.emitValue({ tripId, eventId })));
    }
  }

  // Polling follows jumps of the clock, which a timer per notification would miss.
  setInterval(() => readSchedule().filter(isDue).forEach(deliverNotification), POLL_INTERVAL_MS);

  return {
    getPermission: async () => getPermission('notifications'),
    requestPermission: () => requestPermission('notifications'),
    canScheduleExactly: async () => true,
    async openExactAlarmSettings() {},
    listScheduledNotifications: async () => readSchedule().filter((entry) => !isDue(entry)),
    async scheduleNotification(notification) {
      writeSchedule(addToSchedule(readSchedule(), notification));
    },
    cancelNotification: async (id) => removeFromSchedule(id),
    subscribeToTaps: taps.addListener,
  };
}
