import { loadAdapter } from '../../../test/native/load-adapter';

const DINNER = {
  title: 'Dinner',
  location: 'Anchorage',
  notes: 'Table for two',
  period: {
    isAllDay: false,
    startInstant: Date.parse('2027-06-21T05:00Z'),
    endInstant: Date.parse('2027-06-21T06:00Z'),
    timezone: 'America/Anchorage',
  },
};
const STAY = {
  ...DINNER,
  period: { isAllDay: true, firstDate: '2027-06-03', lastDate: '2027-06-05' },
};

const HOLIDAYS = { id: '1', allowsModifications: false, isPrimary: true };
const WORK = { id: '2', allowsModifications: true, isPrimary: false };
const PERSONAL = { id: '3', allowsModifications: true, isPrimary: true };

const NATIVE_EVENT = {
  id: '7',
  title: 'Dinner',
  calendar: WORK,
  allDay: false,
  startDate: '2027-06-21T05:00:00.000Z',
};

function createCalendar({
  os = 'ios',
  calendars = [PERSONAL],
  existingEvent = null,
  status = 'authorized',
} = {}) {
  const nativeModule = {
    requestPermissions: async () => status,
    findCalendars: async () => calendars,
    findEventById: async () => existingEvent,
    fetchAllEvents: jest.fn(async () => [existingEvent]),
    saveEvent: jest.fn(async (_title, details) => details.id ?? 'new'),
    removeEvent: jest.fn(),
  };
  const nativeModules = {
    RNCalendarEvents: nativeModule,
    RNLocalize: { getTimeZone: () => 'Asia/Tokyo' },
  };
  const { calendar } = loadAdapter('calendar', { os, nativeModules });
  return { calendar, nativeModule, getSavedDetails: () => nativeModule.saveEvent.mock.lastCall[1] };
}

it.each([
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('reports the status %s as %s', async (status, expected) => {
  expect(await createCalendar({ status }).calendar.requestPermission()).toBe(expected);
});

it("saves a timed entry with its own zone and both platforms' notes fields", async () => {
  const { calendar, getSavedDetails } = createCalendar();

  await calendar.saveEntry(DINNER, null);

  expect(getSavedDetails()).toMatchObject({
    startDate: '2027-06-21T05:00:00.000Z',
    timeZone: 'America/Anchorage',
    notes: 'Table for two',
    description: 'Table for two',
  });
});

it.each([
  ['android', '2027-06-03T00:00:00.000Z', '2027-06-06T00:00:00.000Z', 'UTC'],
  ['ios', '2027-06-02T15:00:00.000Z', '2027-06-05T14:59:00.000Z', 'Asia/Tokyo'],
])('saves all-day dates in the convention of %s', async (os, startDate, endDate, timeZone) => {
  const { calendar, getSavedDetails } = createCalendar({ os });

  await calendar.saveEntry(STAY, null);

  expect(getSavedDetails()).toMatchObject({ allDay: true, startDate, endDate, timeZone });
});

it.each([
  ['the primary', [HOLIDAYS, WORK, PERSONAL], PERSONAL.id],
  ['else the first', [HOLIDAYS, WORK], WORK.id],
])('chooses %s writable calendar', async (_description, calendars, expectedId) => {
  const { calendar, getSavedDetails } = createCalendar({ calendars });

  await calendar.saveEntry(DINNER, null);

  expect(getSavedDetails().calendarId).toBe(expectedId);
});

it('rejects when no calendar is writable', async () => {
  const { calendar } = createCalendar({ calendars: [HOLIDAYS] });
  const { NoWritableCalendarError } = jest.requireActual('../schedule-services');

  await expect(calendar.saveEntry(DINNER, null)).rejects.toThrow(NoWritableCalendarError);
});

it('updates an entry that still exists', async () => {
  const { calendar } = createCalendar({ existingEvent: { id: 'old', allDay: false } });

  expect(await calendar.saveEntry(DINNER, 'old')).toBe('old');
});

it('creates an entry again after the user deleted it', async () => {
  expect(await createCalendar().calendar.saveEntry(DINNER, 'old')).toBe('new');
});

it('replaces an all-day entry that gets a time', async () => {
  const { calendar, nativeModule } = createCalendar({ existingEvent: { id: 'old', allDay: true } });

  expect(await calendar.saveEntry(DINNER, 'old')).toBe('new');
  expect(nativeModule.removeEvent).toHaveBeenCalledWith('old', expect.anything());
});

it('keeps a replaced entry in its calendar', async () => {
  const { calendar, getSavedDetails } = createCalendar({ existingEvent: NATIVE_EVENT });

  await calendar.saveEntry(STAY, NATIVE_EVENT.id);

  expect(getSavedDetails().calendarId).toBe(WORK.id);
});

it('asks for entries in the only date format that Android parses', async () => {
  const { calendar, nativeModule } = createCalendar({ existingEvent: NATIVE_EVENT });

  await calendar.listEntries(Date.parse('2027-06-01'), Date.parse('2027-07-01'));

  expect(nativeModule.fetchAllEvents).toHaveBeenCalledWith(
    '2027-06-01T00:00:00.000Z',
    '2027-07-01T00:00:00.000Z',
    [],
  );
});

it.each([
  ['ios', { notes: 'Table for two' }, 'Table for two'],
  ['android', { description: 'Table for two' }, 'Table for two'],
  ['android', { description: null }, ''],
])('reads an entry of %s with %p', async (os, fields, notes) => {
  const { calendar } = createCalendar({ os, existingEvent: { ...NATIVE_EVENT, ...fields } });

  expect(await calendar.listEntries(0, 1)).toEqual([
    { id: '7', calendarId: WORK.id, title: 'Dinner', notes, start: DINNER.period.startInstant },
  ]);
});

it.each([
  ['android', '2027-06-03T00:00:00.000Z'],
  ['ios', '2027-06-02T15:00:00.000Z'],
])("reads an all-day entry's date in the convention of %s", async (os, startDate) => {
  const existingEvent = { ...NATIVE_EVENT, allDay: true, startDate };

  const entry = await createCalendar({ os, existingEvent }).calendar.findEntry('7');

  expect(entry.start).toBe('2027-06-03');
});

it("leaves out a read-only calendar's entries", async () => {
  const { calendar } = createCalendar({ existingEvent: { ...NATIVE_EVENT, calendar: HOLIDAYS } });

  expect(await calendar.listEntries(0, 1)).toEqual([]);
});

it('does not remove an entry that no longer exists', async () => {
  const { calendar, nativeModule } = createCalendar();

  await calendar.removeEntry('old');

  expect(nativeModule.removeEvent).not.toHaveBeenCalled();
});
