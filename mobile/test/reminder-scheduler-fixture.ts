import { buildUpdateOps, createId } from '@daybyday/core';
import { COMPANION, OWNER, type TripInput } from '@daybyday/core/test/build-trip';
import { FakeBackend } from './fake-backend';
import { FakeClock } from './sync/fake-clock';
import { TestPhone } from './sync/test-phone';
import { RECONCILE_DELAY_MS } from '../src/reminders/reminder-scheduler';

export const TRIP_ID = createId();
export const EVENT_ID = createId();
export const TOUR = { id: EVENT_ID, title: 'Tour', startTime: '15:00', place: { name: 'Castle' } };

/** Launches the app with the trip `TRIP_ID` and `otherTrips`, and lets it reconcile. */
export async function setUpScheduler(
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
