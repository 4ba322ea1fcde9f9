import { createId } from '@daybyday/core';
import { COMPANION } from '@daybyday/core/test/build-trip';
import { setUpMediaTrip } from '../../test/media/media-trip';
import { UserDatabase } from '../database/user-database';
import { RECONCILE_DELAY_MS } from '../reminders/reminder-scheduler';

afterEach(() => jest.restoreAllMocks());

it('reads no event at launch, while sync, reminders and media transfers run', async () => {
  const { backend, clock, phone, mediaServer, syncTrips } = await setUpMediaTrip();
  const { notifications } = phone.platform;
  jest.spyOn(Date, 'now').mockImplementation(clock.getTime);
  for (const eventId of [createId(), createId(), createId()]) {
    const tripId = backend.addTrip({ events: [{ id: eventId, startTime: '15:00' }] });
    backend.server.setMember(tripId, COMPANION, 'editor');
    mediaServer.addMedia(tripId, 'attachment', 'ticket', { eventId });
  }
  async function launchApp() {
    await phone.restartApp();
    phone.services.reminders.startScheduling();
    await clock.advanceTime(RECONCILE_DELAY_MS);
  }
  await syncTrips();
  await launchApp();
  notifications.scheduled = [];
  const queryRows = jest.spyOn(UserDatabase.prototype, 'queryRows');

  await launchApp();

  const rows = await Promise.all(queryRows.mock.results.map(({ value }) => value));
  // Only an attachment or a photo has a `storageKey`, and only an event has a `durationMin`.
  expect(JSON.stringify(rows)).toContain('storageKey');
  expect(JSON.stringify(rows)).not.toContain('durationMin');
  expect(notifications.scheduled).toHaveLength(3);
});
