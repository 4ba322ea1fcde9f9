import { buildUpdateOps } from '@daybyday/core';
import { COMPANION, OWNER } from '@daybyday/core/test/build-trip';
import { EVENT_ID, setUpScheduler, TOUR, TRIP_ID } from '../../test/reminder-scheduler-fixture';
import { waitUntilIdle } from '../../test/sync/fake-clock';

afterEach(() => jest.restoreAllMocks());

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
