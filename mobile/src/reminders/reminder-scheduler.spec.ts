import { buildUpdateOps, createId } from '@daybyday/core';
import { COMPANION, OWNER, type TripInput } from '@daybyday/core/test/build-trip';
import { FakeBackend } from '../../test/fake-backend';
import { FakeClock, waitUntilIdle } from '../../test/sync/fake-clock';
import { TestPhone } from '../../test/sync/test-phone';
import { RECONCILE_DELAY_MS } from './reminder-scheduler';

const TRIP_ID = createId();
const EVENT_ID = createId();
const TOUR = { id: EVENT_ID, title: 'Tour', startTime: '15:00', place: { name: 'Castle' } };
const MANY_EVENTS = Array.from({ length: 105 }, (_, index) => ({
  dayIndex: Math.floor(index / 7),
  startTime: `1${index % 7}:00`,
}));

afterEach(() => jest.restoreAllMocks());

/** Launches the app with the trip `TRIP_ID` and `otherTrips`, and lets it reconcile. */
async function setUpScheduler(
  trip: TripInput = {},
  { user = OWNER, otherTrips = [] as TripInput[] } = {},
) {
  const clock = new FakeClock();
  jest.spyOn(Date, 'now').mockImplementation(clock.getTime);
  const backend = new FakeBackend(clock.getTime);
  [{ id: TRIP_ID, events: [TOUR], ...trip }, ...otherTrips].forEach((input) =>
    backend.addTrip(input),
  );
  backend.server.setMember(TRIP_ID, COMPANION, 'editor');
  const phone = new TestPhone(backend, clock);
  const { notifications } = phone.platform;
  const waitForDelay = () => clock.advanceTime(RECONCILE_DELAY_MS);
  phone.services.reminders.startScheduling();
  await phone.signIn(user);
  await waitForDelay();
  return {
    backend,
    phone,
    notifications,
    waitForDelay,
    listFireTimes: () =>
      notifications.scheduled.map(({ fireAt }) => new Date(fireAt).toISOString().slice(5, 16)),
    moveTour: (startTime: string | null) =>
      phone.trips.commitChangeSet(TRIP_ID, {
        description: { code: 'text', text: 'Moved Tour' },
        buildOps: (state) => buildUpdateOps(state, 'event', EVENT_ID, { startTime }),
      }),
    async restartApp() {
      await phone.restartApp();
      phone.services.reminders.startScheduling();
      await waitForDelay();
    },
    async stayInBackgroundUntil(time: string) {
      await phone.setAppState('background');
      await clock.advanceTime(Date.parse(time) - clock.getTime());
    },
  };
}

describe('content', () => {
  it('names the event, its time and its place, but not its code', async () => {
    const { notifications } = await setUpScheduler({
      events: [{ ...TOUR, booking: { confirmationCode: 'K7Q2XM' } }],
    });

    expect(notifications.scheduled).toMatchObject([
      { tripId: TRIP_ID, eventId: EVENT_ID, title: 'Tour', body: 'Starts at 15:00 · Castle' },
    ]);
  });

  it('names the date when it fires on an earlier day', async () => {
    const { notifications } = await setUpScheduler({
      events: [{ ...TOUR, reminderOffsetMin: 1_440 }],
    });

    expect(notifications.scheduled[0].body).toBe('Thu 3 Jun · Starts at 15:00 · Castle');
  });
});

describe('triggers', () => {
  it('reschedules after an edit, but not as part of it', async () => {
    const { moveTour, waitForDelay, listFireTimes } = await setUpScheduler();

    await moveTour('17:00');
    await waitUntilIdle();
    expect(listFireTimes()).toEqual(['06-03T13:30']);
    await waitForDelay();

    expect(listFireTimes()).toEqual(['06-03T15:30']);
  });

  it('reschedules at once when the app leaves the foreground after an edit', async () => {
    const { phone, moveTour, listFireTimes } = await setUpScheduler();

    await moveTour(null);
    await phone.setAppState('background');

    expect(listFireTimes()).toEqual([]);
  });

  it("follows a companion's edit", async () => {
    const { backend, phone, waitForDelay, listFireTimes } = await setUpScheduler();
    backend.commitOps(
      TRIP_ID,
      (state) => buildUpdateOps(state, 'event', EVENT_ID, { startTime: '11:00' }),
      COMPANION,
    );

    await phone.sync.syncAllTrips();
    await waitForDelay();

    expect(listFireTimes()).toEqual(['06-03T09:30']);
  });

  it('follows the default offset', async () => {
    const { phone, waitForDelay, listFireTimes } = await setUpScheduler();

    phone.services.settings.getState().updateReminders(OWNER.id, { defaultReminderOffsetMin: 60 });
    await waitForDelay();

    expect(listFireTimes()).toEqual(['06-03T13:00']);
  });

  it('leaves unchanged reminders alone', async () => {
    const { phone, notifications } = await setUpScheduler();
    const scheduleNotification = jest.spyOn(notifications, 'scheduleNotification');

    await phone.setAppState('active');

    expect(scheduleNotification).not.toHaveBeenCalled();
  });
});

describe('an event that is nearer than its reminder offset', () => {
  async function moveTourTo25MinutesFromNow() {
    const scheduler = await setUpScheduler();
    await scheduler.stayInBackgroundUntil('2027-06-03T10:00+01:00');
    await scheduler.moveTour('10:25');
    await scheduler.waitForDelay();
    return scheduler;
  }

  it('reminds at once after it is moved there', async () => {
    const { listFireTimes } = await moveTourTo25MinutesFromNow();

    expect(listFireTimes()).toEqual(['06-03T09:00']);
  });

  it('reminds only once', async () => {
    const { notifications, stayInBackgroundUntil, restartApp } = await moveTourTo25MinutesFromNow();
    const scheduleNotification = jest.spyOn(notifications, 'scheduleNotification');

    await stayInBackgroundUntil('2027-06-03T10:05+01:00');
    await restartApp();

    expect(scheduleNotification).not.toHaveBeenCalled();
  });

  it('does not repeat a reminder that fired on time', async () => {
    const { phone, notifications, stayInBackgroundUntil } = await setUpScheduler();
    const scheduleNotification = jest.spyOn(notifications, 'scheduleNotification');

    await stayInBackgroundUntil('2027-06-03T14:35+01:00');
    await phone.setAppState('active');

    expect(scheduleNotification).not.toHaveBeenCalled();
  });
});

describe('cancellation', () => {
  it.each([
    ['the trip is deleted', (phone: TestPhone) => phone.trips.deleteTrip(TRIP_ID)],
    ['the user signs out', (phone: TestPhone) => phone.services.session.signOut()],
    [
      'reminders are turned off',
      (phone: TestPhone) =>
        phone.services.settings
          .getState()
          .updateReminders(OWNER.id, { areRemindersEnabled: false }),
    ],
  ])('cancels when %s', async (_, runAction) => {
    const { phone, waitForDelay, listFireTimes } = await setUpScheduler();

    await runAction(phone);
    await waitForDelay();

    expect(listFireTimes()).toEqual([]);
  });

  it('cancels when the user signs out during a reconciliation', async () => {
    const { phone, moveTour, waitForDelay, listFireTimes } = await setUpScheduler();
    await moveTour('17:00');

    await Promise.all([phone.setAppState('active'), phone.services.session.signOut()]);
    await waitForDelay();

    expect(listFireTimes()).toEqual([]);
  });

  it('cancels when the member is removed', async () => {
    const { backend, phone, waitForDelay, listFireTimes } = await setUpScheduler(
      {},
      { user: COMPANION },
    );
    expect(listFireTimes()).toHaveLength(1);

    backend.server.removeMember(TRIP_ID, COMPANION);
    await phone.sync.syncAllTrips();
    await waitForDelay();

    expect(listFireTimes()).toEqual([]);
  });

  it('keeps reminders when the session expires, also after a restart', async () => {
    const { phone, waitForDelay, restartApp, listFireTimes } = await setUpScheduler();

    await phone.services.session.endSession({ isExpired: true });
    await waitForDelay();
    await restartApp();

    expect(listFireTimes()).toEqual(['06-03T13:30']);
  });

  it('does not cancel an overdue reminder that is still pending', async () => {
    const { phone, notifications, stayInBackgroundUntil, listFireTimes } = await setUpScheduler();
    notifications.listScheduledNotifications = async () => notifications.scheduled;

    await stayInBackgroundUntil('2027-06-03T13:32Z');
    await phone.setAppState('active');

    expect(listFireTimes()).toEqual(['06-03T13:30']);
  });
});

describe('the limit', () => {
  it("applies across trips, with a later trip's booked event first", async () => {
    const flight = { title: 'Flight', startTime: '09:00', booking: {} };
    const otherTrips = [{ startDate: '2027-12-01', events: [flight] }];

    const { notifications } = await setUpScheduler(
      { dayCount: 15, events: MANY_EVENTS },
      { otherTrips },
    );

    const reminders = notifications.scheduled.filter(({ id }) => id !== 'renewal');
    expect(reminders).toHaveLength(48);
    expect(reminders.map(({ title }) => title)).toContain('Flight');
  });

  it('asks to open the app after the last reminder that it could schedule', async () => {
    const { notifications, listFireTimes } = await setUpScheduler({
      dayCount: 15,
      events: MANY_EVENTS,
    });

    expect(notifications.scheduled.at(-1)?.title).toBe('Keep your reminders coming');
    expect(listFireTimes().slice(-2)).toEqual(['06-09T13:30', '06-09T13:31']);
  });

  it.each(['launch', 'foreground'])(
    'lets further reminders follow at the next %s',
    async (trigger) => {
      const app = await setUpScheduler({ dayCount: 15, events: MANY_EVENTS });

      await app.stayInBackgroundUntil('2027-06-06T00:00Z');
      await (trigger === 'launch' ? app.restartApp() : app.phone.setAppState('active'));

      expect(await app.notifications.listScheduledNotifications()).toHaveLength(49);
    },
  );
});

describe('launch', () => {
  it('restores reminders without loading past or unchanged trips', async () => {
    const otherTrips = [{ startDate: '2026-06-01', events: [{ startTime: '09:00' }] }];
    const { phone, notifications, restartApp, listFireTimes } = await setUpScheduler(
      {},
      { otherTrips },
    );
    notifications.scheduled = [];

    await restartApp();

    expect(listFireTimes()).toEqual(['06-03T13:30']);
    expect(phone.trips.store.getState().openTripsById.size).toBe(0);
  });

  it('recomputes only the edited trip', async () => {
    const { phone, moveTour, waitForDelay } = await setUpScheduler(
      {},
      { otherTrips: [{ title: 'Porto' }] },
    );
    const loadTrip = jest.spyOn(phone.trips, 'loadTrip');

    await moveTour('17:00');
    await waitForDelay();

    expect(loadTrip.mock.calls).toEqual([[TRIP_ID]]);
  });

  it('picks up an offline edit that was made just before the app was ended', async () => {
    const { phone, moveTour, restartApp, listFireTimes } = await setUpScheduler();
    await phone.setOnline(false);

    await moveTour('17:00');
    await restartApp();

    expect(listFireTimes()).toEqual(['06-03T15:30']);
  });
});

describe('system access', () => {
  it('asks for permission only once an edit by the user sets a reminder', async () => {
    const { notifications, moveTour, waitForDelay, restartApp } = await setUpScheduler();
    Object.assign(notifications, { permission: 'undetermined', scheduled: [] });
    await restartApp();
    expect(notifications.permission).toBe('undetermined');

    await moveTour('17:00');
    await waitForDelay();

    expect(notifications.permission).toBe('granted');
  });

  it('uses an inexact alarm while exact alarms are denied', async () => {
    const { phone, notifications } = await setUpScheduler();

    for (const isExact of [false, true]) {
      notifications.hasExactAlarmAccess = isExact;
      await phone.setAppState('active');

      expect(notifications.scheduled).toMatchObject([{ isExact }]);
    }
  });

  it('schedules although the cache cannot be written', async () => {
    const { phone, moveTour, waitForDelay, listFireTimes } = await setUpScheduler();
    await phone.setOnline(false);
    await moveTour('17:00');

    phone.platform.database.failNextWrite();
    await waitForDelay();

    expect(listFireTimes()).toEqual(['06-03T15:30']);
  });
});
