import { COMPANION, OWNER } from '@daybyday/core/test/build-trip';
import { setUpScheduler, TRIP_ID } from '../../test/reminder-scheduler-fixture';
import type { TestPhone } from '../../test/sync/test-phone';

afterEach(() => jest.restoreAllMocks());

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
