import { afterAll, describe, expect, it } from 'vitest';
import { buildCalendar } from './support/booking-files.ts';
import { createImporter } from './support/test-booking-import.ts';
import { loadTestGazetteer } from './support/test-places.ts';
import { startTestServer } from './support/test-server.ts';

const server = await startTestServer();
await loadTestGazetteer();
const { importFiles, importMessage } = await createImporter(server);
afterAll(() => server.stopServer());

/** Imports the calendar of an owner in Los Angeles into a trip to Lisbon. */
async function importEvents(...events: string[][]) {
  const calendar = buildCalendar(...events).replace(
    'VERSION:2.0',
    'X-WR-TIMEZONE:America/Los_Angeles',
  );
  return (await importFiles(calendar)).proposalInputs;
}

describe('calendar entries with one start time', () => {
  const surfLesson = ['SUMMARY:Surf lesson', 'DTSTART:20270604T150000', 'DESCRIPTION:PNR: K7P2QX'];
  const yogaLesson = ['SUMMARY:Yoga lesson', 'DTSTART:20270604T150000'];

  it.each([
    ['one file', [buildCalendar(surfLesson, yogaLesson)]],
    ['two files', [buildCalendar(surfLesson), buildCalendar(yogaLesson)]],
  ])('in %s each keep their own code', async (_name, files) => {
    expect((await importFiles(...files)).proposalInputs).toMatchObject([
      { event: { title: 'Surf lesson' }, booking: { confirmationCode: 'K7P2QX' } },
      { event: { title: 'Yoga lesson' }, booking: undefined },
    ]);
  });
});

describe("a calendar's UTC time", () => {
  it("is put on the trip's clock, not its owner's", async () => {
    expect(await importEvents(['SUMMARY:Sunrise', 'DTSTART:20270604T051000Z'])).toMatchObject([
      { date: '2027-06-04', event: { startTime: '06:10' }, sourceWarnings: [] },
    ]);
  });

  it('is put on the clocks of the cities that a flight names', async () => {
    const flight = [
      'SUMMARY:TP 218 Boston → Lisbon',
      'DTSTART:20270604T020000Z',
      'DTEND:20270604T083000Z',
    ];

    expect(await importEvents(flight)).toMatchObject([
      {
        date: '2027-06-03',
        event: { type: 'flight', startTime: '22:00', endTimezone: 'Europe/Lisbon' },
        sourceWarnings: [],
      },
    ]);
  });

  it("is put on the clocks of a train's stations, far from the trip", async () => {
    const train = [
      'SUMMARY:Train London to Paris',
      'DTSTART:20270604T080000Z',
      'DTEND:20270604T102000Z',
    ];

    expect(await importEvents(train)).toMatchObject([
      {
        event: { startTimezone: 'Europe/London', endTimezone: 'Europe/Paris', durationMin: 140 },
        sourceWarnings: [],
      },
    ]);
  });

  it('gets a warning on a long journey to an unknown station', async () => {
    const train = [
      'SUMMARY:Train Lisbon to Qqzville',
      'DTSTART:20270604T080000Z',
      'DTEND:20270604T130000Z',
    ];

    expect(await importEvents(train)).toMatchObject([
      { sourceWarnings: [{ code: 'times_in_utc' }] },
    ]);
  });

  it("follows the calendar's own journeys", async () => {
    const inputs = await importEvents(
      ['SUMMARY:Tapas crawl', 'DTSTART:20270604T180000Z'],
      ['SUMMARY:IB 3107 LIS-MAD', 'DTSTART:20270604T080000Z', 'DTEND:20270604T092000Z'],
    );

    expect(inputs[1]).toMatchObject({ event: { startTime: '20:00' }, sourceWarnings: [] });
  });
});

it.each(['Pacific Standard Time', 'America/Los_Angeles'])(
  "converts a time in the owner's zone %s, with a warning",
  async (zoneId) => {
    expect(
      await importEvents(['SUMMARY:Fado', `DTSTART;TZID=${zoneId}:20270604T130000`]),
    ).toMatchObject([
      { event: { startTime: '21:00' }, sourceWarnings: [{ code: 'times_in_other_zone' }] },
    ]);
  },
);

it.each([
  ['Alsa Lisbon to Seville', '150000', 'transport'],
  ['Lisbon → Rome', '110000', 'flight'],
  ['From Fado to Jazz', '110000', 'activity'],
])('tells the type of "%s" by its towns and its duration', async (title, endTime, type) => {
  const entry = [`SUMMARY:${title}`, 'DTSTART:20270604T080000Z', `DTEND:20270604T${endTime}Z`];

  expect(await importEvents(entry)).toMatchObject([{ event: { type } }]);
});

it('does not choose among the airports of a city', async () => {
  const inputs = await importEvents(['SUMMARY:Flight Lisbon to London', 'DTSTART:20270605T100000']);

  expect(inputs).toMatchObject([
    { place: { id: 'airport:LIS' }, endPlace: { approximatePlace: { name: 'London' } } },
  ]);
});

it('makes one stay of an all-day entry and its check-in', async () => {
  const inputs = await importEvents(
    ['SUMMARY:Stay at Casa Azul', 'DTSTART:20270603', 'DTEND:20270605'],
    ['SUMMARY:Hotel check-in', 'DTSTART:20270603T150000'],
  );

  expect(inputs).toMatchObject([
    { event: { title: 'Stay at Casa Azul', startTime: '15:00', nightCount: 2 } },
  ]);
});

it("keeps the meeting point beside a gazetteer's place", async () => {
  const location = 'Jerónimos Monastery (south door)';

  expect(
    await importEvents(['SUMMARY:Tour', 'DTSTART:20270604T100000', `LOCATION:${location}`]),
  ).toMatchObject([{ place: { id: expect.any(String) }, event: { note: location } }]);
});

describe('a table', () => {
  const table = 'Date\tTime\tPlan\n4 June\t10:00\tVisit Jerónimos Monastery\n4 June\t11:00\tPicnic';

  it('gives plain events with their places, which end before the next row', async () => {
    expect((await importFiles(table)).proposalInputs[0]).toMatchObject({
      event: { title: 'Visit Jerónimos Monastery', durationMin: 60 },
      place: { id: expect.any(String) },
      booking: undefined,
    });
  });

  it('is read when it is pasted as a message', async () => {
    expect((await importMessage(table))?.text).toBe('I found 2 events.');
  });
});
