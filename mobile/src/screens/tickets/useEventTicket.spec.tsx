import { createId } from '@daybyday/core';
import { renderMediaScreen } from '../../../test/media/render-media';
import { pressControl } from '../../../test/render-actions';

const eventId = createId();

async function renderTodayWithTicket() {
  const app = await renderMediaScreen('Today', {
    trip: { events: [{ id: eventId, startTime: '15:00' }] },
    now: '2027-06-03T14:00+01:00',
  });
  await app.receiveMedia('attachment', 'pass', { eventId });
  return app;
}

it("opens an event's only ticket while offline", async () => {
  const { platform, setOnline } = await renderTodayWithTicket();
  const { viewedPaths, storedFiles } = platform.files;
  await setOnline(false);

  await pressControl('Ticket');

  expect(viewedPaths.map((path) => storedFiles.get(path))).toEqual(['pass']);
});

it('opens the event if it has several tickets', async () => {
  const { navigation, receiveMedia } = await renderTodayWithTicket();
  await receiveMedia('attachment', 'second pass', { eventId });

  await pressControl('Tickets');

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'EventDetail', params: { eventId } });
});
