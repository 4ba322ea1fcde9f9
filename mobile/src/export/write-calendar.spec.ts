import { createId } from '@daybyday/core';
import { setUpSharedTrip, TRIP_ID } from '../../test/sync/shared-trip';
import { putDeviceValue } from '../database/device-values';
import { addMark } from './calendar-mark';
import { CALENDAR_ENTRY_IDS, writeCalendarEntries } from './write-calendar';

const SCOPE = { tripId: TRIP_ID, userId: createId() };
const DATE = '2027-06-03';
const OTHER_DATE = '2027-06-20';

function buildEntry(title, date = DATE) {
  const period = { isAllDay: true, firstDate: date, lastDate: date };
  return { title, location: '', notes: '', period };
}

/** Here an event's id is its title. */
function buildMarkedEntry(title, date = DATE, scope = SCOPE) {
  return addMark(buildEntry(title, date), scope, title);
}

async function setUpCalendar(entriesById = {}, recordedIdsByEventId = {}) {
  const { phone } = await setUpSharedTrip();
  const { calendar } = phone.platform;
  const { deviceValues } = phone.userData;
  calendar.permission = 'granted';
  calendar.entriesById = new Map(Object.entries(entriesById));
  for (const [eventId, id] of Object.entries(recordedIdsByEventId)) {
    await deviceValues.writeValues(TRIP_ID, [putDeviceValue(CALENDAR_ENTRY_IDS, eventId, id)]);
  }

  function exportTrip(titles, { date = DATE, action = 'add' } = {}) {
    const entriesByEventId = new Map(titles.map((title) => [title, buildEntry(title, date)]));
    const trip = { ...SCOPE, startDate: date, endDate: date, entriesByEventId };
    return writeCalendarEntries({ calendar, deviceValues }, trip, action);
  }
  return { exportTrip, listEntries: () => [...calendar.entriesById.values()] };
}

describe('ids that were transferred from another phone', () => {
  it.each([
    ['an unrelated entry', buildEntry('Dentist')],
    ['an entry with the same title on another date', buildEntry('Lunch', OTHER_DATE)],
    ["another trip's entry", buildMarkedEntry('Lunch', DATE, { ...SCOPE, tripId: createId() })],
  ])('do not edit %s', async (_description, entry) => {
    const { exportTrip, listEntries } = await setUpCalendar({ 7: entry }, { Lunch: '7' });

    await exportTrip(['Lunch']);

    expect(listEntries()).toEqual([entry, buildMarkedEntry('Lunch')]);
  });

  it('do not remove an unrelated entry', async () => {
    const entry = buildEntry('Dentist');
    const { exportTrip, listEntries } = await setUpCalendar({ 7: entry }, { Lunch: '7' });

    await exportTrip(['Lunch'], { action: 'remove' });

    expect(listEntries()).toEqual([entry]);
  });
});

describe('a marked entry', () => {
  it('is updated by a second phone', async () => {
    const { exportTrip, listEntries } = await setUpCalendar({ 7: buildMarkedEntry('Lunch') });

    await exportTrip(['Lunch'], { date: OTHER_DATE });

    expect(listEntries()).toEqual([buildMarkedEntry('Lunch', OTHER_DATE)]);
  });

  it('is removed by a second phone once its event is deleted', async () => {
    const { exportTrip, listEntries } = await setUpCalendar({ 7: buildMarkedEntry('Lunch') });

    await exportTrip(['Tour']);

    expect(listEntries()).toEqual([buildMarkedEntry('Tour')]);
  });

  it('follows a trip that is postponed by a year', async () => {
    const { exportTrip, listEntries } = await setUpCalendar();
    await exportTrip(['Lunch']);

    await exportTrip(['Lunch'], { date: '2028-06-03' });

    expect(listEntries()).toEqual([buildMarkedEntry('Lunch', '2028-06-03')]);
  });

  it('loses its duplicate in the same calendar', async () => {
    const entry = buildMarkedEntry('Lunch');
    const { exportTrip, listEntries } = await setUpCalendar({ 7: entry, 8: entry });

    await exportTrip(['Lunch']);

    expect(listEntries()).toEqual([entry]);
  });

  it('is updated together with its copy in another calendar', async () => {
    const entry = buildMarkedEntry('Lunch');
    const copy = { ...entry, calendarId: 'family' };
    const { exportTrip, listEntries } = await setUpCalendar({ 7: entry, 8: copy });

    await exportTrip(['Lunch'], { date: OTHER_DATE });

    expect(listEntries().map(({ period }) => period.firstDate)).toEqual([OTHER_DATE, OTHER_DATE]);
  });

  it('is left alone if a companion exported it to a shared calendar', async () => {
    const entry = buildMarkedEntry('Lunch', DATE, { ...SCOPE, userId: createId() });
    const { exportTrip, listEntries } = await setUpCalendar({ 7: entry });

    await exportTrip(['Lunch'], { action: 'remove' });

    expect(listEntries()).toEqual([entry]);
  });

  it("belongs to its own event if its notes quote another event's mark", async () => {
    const entry = addMark(buildMarkedEntry('Tour'), SCOPE, 'Lunch');
    const { exportTrip } = await setUpCalendar({ 7: entry });

    expect(await exportTrip(['Lunch'])).toEqual({ savedCount: 1, removedCount: 0 });
  });
});

describe('an unmarked entry', () => {
  it("is adopted if it has its event's recorded id, title and start", async () => {
    const entriesById = { 7: buildEntry('Lunch') };
    const { exportTrip, listEntries } = await setUpCalendar(entriesById, { Lunch: '7' });

    await exportTrip(['Lunch']);

    expect(listEntries()).toEqual([buildMarkedEntry('Lunch')]);
  });

  it('is not adopted without a recorded id', async () => {
    const { exportTrip, listEntries } = await setUpCalendar({ 7: buildEntry('Lunch') });

    await exportTrip(['Lunch'], { action: 'remove' });

    expect(listEntries()).toEqual([buildEntry('Lunch')]);
  });

  it('is adopted for a moved or deleted event if most recorded ids have their titles', async () => {
    const liveTitles = ['Castle', 'Lunch', 'Tour'];
    const titles = [...liveTitles, 'Zoo'];
    const { exportTrip, listEntries } = await setUpCalendar(
      Object.fromEntries(titles.map((title, index) => [index, buildEntry(title)])),
      Object.fromEntries(titles.map((title, index) => [title, String(index)])),
    );

    await exportTrip(liveTitles, { date: OTHER_DATE });

    expect(listEntries()).toEqual(liveTitles.map((title) => buildMarkedEntry(title, OTHER_DATE)));
  });
});
