import { setUpScheduler } from '../../test/reminder-scheduler-fixture';

afterEach(() => jest.restoreAllMocks());

const MANY_EVENTS = Array.from({ length: 105 }, (_, index) => ({
  dayIndex: Math.floor(index / 7),
  startTime: `1${index % 7}:00`,
}));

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
