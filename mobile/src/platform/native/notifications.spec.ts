import { createFakeSettingsStorage } from '../../../test/fakes/fake-storage';
import {
  buildEmitterModule,
  flushPromises,
  getReactNative,
  loadAdapter,
} from '../../../test/native/load-adapter';

const STATUSES = { notDetermined: -1, denied: 0, authorized: 1 };
const ALARM_TYPES = { inexact: 1, exact: 3 };
const EVENT_TYPES = { press: 1, delivered: 3 };
const TARGET = { tripId: 'trip', eventId: 'event' };

function buildReminder(fields) {
  const fireAt = Date.now() + 3_600_000;
  return {
    id: 'reminder',
    title: 'Tram 28',
    body: '15:00',
    fireAt,
    isExact: true,
    ...TARGET,
    ...fields,
  };
}

function createService({
  os = 'android',
  apiLevel = 34,
  status = STATUSES.authorized,
  hasAlarmAccess = true,
} = {}) {
  const triggers = new Map();
  const getSettings = async () => ({
    authorizationStatus: status,
    android: { alarm: Number(hasAlarmAccess) },
  });
  const nativeModule = buildEmitterModule({
    ANDROID_API_LEVEL: apiLevel,
    getNotificationSettings: getSettings,
    requestPermission: getSettings,
    isChannelBlocked: async () => false,
    createChannel: async () => {},
    getInitialNotification: async () => null,
    getTriggerNotifications: async () => [...triggers.values()],
    cancelTriggerNotification: async (id) => triggers.delete(id),
    createTriggerNotification: jest.fn(async (notification, trigger) =>
      triggers.set(notification.id, { notification, trigger }),
    ),
  });
  const adapter = loadAdapter('notifications', {
    os,
    apiLevel,
    nativeModules: { NotifeeApiModule: nativeModule },
  });
  const service = adapter.createNotificationService(createFakeSettingsStorage());
  return { service, nativeModule, getTrigger: () => triggers.get('reminder') };
}

function emitEvent(type, notification) {
  getReactNative().DeviceEventEmitter.emit('app.notifee.notification-event', {
    type,
    detail: { notification },
  });
}

describe('permission', () => {
  it.each([
    [{ os: 'ios', status: STATUSES.notDetermined }, 'undetermined'],
    [{ os: 'ios', status: STATUSES.denied }, 'denied'],
    [{ os: 'ios', status: STATUSES.authorized }, 'granted'],
    [{ apiLevel: 33, status: STATUSES.denied }, 'undetermined'],
    [{ apiLevel: 32, status: STATUSES.denied }, 'denied'],
  ])('before any request, %j is %s', async (device, expected) => {
    expect(await createService(device).service.getPermission()).toBe(expected);
  });

  it('is denied on Android after the user refuses the prompt', async () => {
    const { service } = createService({ status: STATUSES.denied });

    expect(await service.requestPermission()).toBe('denied');
  });

  it('is denied when the user has blocked the channel', async () => {
    const { service, nativeModule } = createService();
    nativeModule.isChannelBlocked = async () => true;

    expect(await service.getPermission()).toBe('denied');
  });
});

describe('scheduling', () => {
  it.each(['ios', 'android'])('lists a notification as it was scheduled on %s', async (os) => {
    const { service } = createService({ os });
    const reminder = buildReminder({ title: 'Fish & chips' });

    await service.scheduleNotification(reminder);

    expect(await service.listScheduledNotifications()).toEqual([reminder]);
  });

  it.each([
    [true, ALARM_TYPES.exact],
    [false, ALARM_TYPES.inexact],
  ])('with exact-alarm access %p, uses alarm type %i', async (hasAlarmAccess, type) => {
    const { service, getTrigger } = createService({ hasAlarmAccess });

    await service.scheduleNotification(buildReminder());

    expect(getTrigger().trigger.alarmManager).toEqual({ type });
  });

  it.each([
    ['android', '&lt;b&gt;Fish &amp; chips'],
    ['ios', '<b>Fish & chips'],
  ])('keeps markup in a title literal on %s', async (os, expected) => {
    const { service, getTrigger } = createService({ os });

    await service.scheduleNotification(buildReminder({ title: '<b>Fish & chips' }));

    expect(getTrigger().notification.title).toBe(expected);
  });

  it('rejects a time in the past', async () => {
    const { service } = createService();

    await expect(service.scheduleNotification(buildReminder({ fireAt: 1 }))).rejects.toThrow(
      'future',
    );
  });

  it('cancels a notification', async () => {
    const { service } = createService({ os: 'ios' });
    await service.scheduleNotification(buildReminder());

    await service.cancelNotification('reminder');

    expect(await service.listScheduledNotifications()).toEqual([]);
  });

  it('restores stored alarms once per launch on Android', async () => {
    const { service, nativeModule } = createService();
    await service.scheduleNotification(buildReminder());
    nativeModule.createTriggerNotification.mockClear();

    await service.listScheduledNotifications();
    await service.listScheduledNotifications();

    expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(1);
  });
});

describe('taps', () => {
  async function collectTaps({ eventType, isInitial }) {
    const { service, nativeModule, getTrigger } = createService();
    await service.scheduleNotification(buildReminder());
    nativeModule.getInitialNotification = async () => (isInitial ? getTrigger() : null);
    emitEvent(eventType, getTrigger().notification);
    const taps = [];
    service.subscribeToTaps((target) => taps.push(target));
    await flushPromises();
    return taps;
  }

  it('reports a tap that precedes the subscription', async () => {
    expect(await collectTaps({ eventType: EVENT_TYPES.press, isInitial: false })).toEqual([TARGET]);
  });

  it('reports the tap that launched the app', async () => {
    expect(await collectTaps({ eventType: EVENT_TYPES.delivered, isInitial: true })).toEqual([
      TARGET,
    ]);
  });

  it('reports a tap once when it arrives both ways', async () => {
    expect(await collectTaps({ eventType: EVENT_TYPES.press, isInitial: true })).toEqual([TARGET]);
  });

  it('ignores a delivery', async () => {
    expect(await collectTaps({ eventType: EVENT_TYPES.delivered, isInitial: false })).toEqual([]);
  });
});
