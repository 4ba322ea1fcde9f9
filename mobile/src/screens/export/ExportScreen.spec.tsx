import { buildCreateOp, buildDeleteEventOps, buildUpdateOps, createId } from '@daybyday/core';
import { act, screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

const LUNCH = { id: createId(), title: 'Lunch', startTime: '12:00' };
const TOUR = { id: createId(), title: 'Tour', startTime: '15:00' };

async function renderExport(role = 'owner') {
  const app = await renderScreen('Export', { trip: { events: [LUNCH, TOUR] }, role });
  await app.setOnline(false);
  const { calendar } = app.platform;
  const listEntryTitles = () => Array.from(calendar.entriesById.values(), ({ title }) => title);
  return { ...app, calendar, listEntryTitles };
}

it("adds a viewer's trip to the calendar", async () => {
  const { listEntryTitles } = await renderExport('viewer');

  await pressControl('Add to calendar');

  expect(listEntryTitles()).toEqual(['Lunch', 'Tour']);
  expect(screen.getByText('2 events are in your calendar.')).toBeOnTheScreen();
});

it('updates edited events and removes deleted ones on a repeat', async () => {
  const { getUserData, tripId, listEntryTitles } = await renderExport();
  await pressControl('Add to calendar');
  await act(() =>
    getUserData().trips.commitChangeSet(tripId, {
      description: { code: 'text', text: 'Edited' },
      isSilent: true,
      buildOps: (state) => [
        ...buildUpdateOps(state, 'event', LUNCH.id, { title: 'Brunch' }),
        ...buildDeleteEventOps(state, TOUR.id),
      ],
    }),
  );

  await pressControl('Add to calendar');

  expect(listEntryTitles()).toEqual(['Brunch']);
});

it('makes no duplicate after an export that could not record an entry', async () => {
  const { platform, listEntryTitles } = await renderExport();
  platform.database.failNextWrite();
  await pressControl('Add to calendar');

  await pressControl('Add to calendar');

  expect(listEntryTitles()).toEqual(['Lunch', 'Tour']);
});

it("removes the trip's entries and no others", async () => {
  const { calendar, listEntryTitles } = await renderExport();
  const period = { isAllDay: true, firstDate: '2027-06-03', lastDate: '2027-06-03' };
  calendar.entriesById.set('other', { title: 'Dentist', notes: '', period });
  await pressControl('Add to calendar');

  await pressControl('Remove from calendar');

  expect(listEntryTitles()).toEqual(['Dentist']);
});

it('explains a denied permission and links to the system settings', async () => {
  const { platform, calendar } = await renderExport();
  calendar.promptAnswer = 'denied';

  await pressControl('Add to calendar');
  await pressControl('Open settings');

  expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();
  expect(platform.device.appSettingsOpenCount).toBe(1);
});

it('explains that the phone has no writable calendar', async () => {
  const { calendar } = await renderExport();
  calendar.hasWritableCalendar = false;

  await pressControl('Add to calendar');

  expect(screen.getByText(/^This phone has no calendar/)).toBeOnTheScreen();
});

it('leaves personal packing items out of the PDF', async () => {
  const { platform } = await renderScreen('Export', {
    buildOps: (state) => [
      buildCreateOp(state, 'personalPackingItem', createId(), { text: 'Insulin' }),
    ],
  });

  await pressControl('Export PDF');

  expect(platform.shares.sharedFiles[0].content).not.toContain('Insulin');
});

it('offers the PDF to the share sheet', async () => {
  const { platform } = await renderExport();

  await pressControl('Export PDF');

  expect(platform.shares.sharedFiles).toMatchObject([
    { mime: 'application/pdf', content: expect.stringContaining('Lunch') },
  ]);
});
