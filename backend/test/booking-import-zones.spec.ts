import { MADRID_AIRPORT } from '@daybyday/core/test/places';
import { afterAll, describe, expect, it } from 'vitest';
import { buildCalendar, buildFlightReservation, buildHtml } from './support/booking-files.ts';
import { createImporter } from './support/test-booking-import.ts';
import { insertTestPlaces, loadTestGazetteer } from './support/test-places.ts';
import { startTestServer } from './support/test-server.ts';

const server = await startTestServer();
await loadTestGazetteer();
const { importFiles } = await createImporter(server);
afterAll(() => server.stopServer());

function buildStayHtml(checkinTime: string, checkoutTime: string) {
  return buildHtml({ '@type': 'LodgingReservation', checkinTime, checkoutTime });
}

describe("times with another zone's offset", () => {
  const reservation = buildFlightReservation({
    departureTime: '2027-06-03T07:25:00-04:00',
    arrivalTime: '2027-06-03T10:05:00-04:00',
  });

  it.each([
    ['07:25 to 10:05', '07:25'],
    ['12:25 to 15:05', '12:25'],
  ])('follow the text "%s"', async (body, startTime) => {
    expect((await importFiles(buildHtml(reservation, body))).proposalInputs).toMatchObject([
      { event: { startTime }, sourceWarnings: [] },
    ]);
  });

  it('stay as written, with a warning, in markup that no text confirms', async () => {
    expect((await importFiles(buildHtml(reservation))).proposalInputs).toMatchObject([
      {
        event: { startTime: '07:25' },
        sourceWarnings: [{ code: 'times_in_other_zone' }],
      },
    ]);
  });

  it('are converted, with a warning, in a calendar', async () => {
    const calendar = buildCalendar([
      'SUMMARY:Flight LH 1167 LIS-FRA',
      'DTSTART;TZID=Europe/Berlin:20270603T110000',
      'DTEND;TZID=Europe/Berlin:20270603T141000',
    ]);

    expect((await importFiles(calendar)).proposalInputs).toMatchObject([
      {
        event: { startTime: '10:00', durationMin: 190 },
        sourceWarnings: [{ code: 'times_in_other_zone' }],
      },
    ]);
  });
});

describe('the zones of a flight', () => {
  const unknownAirportHtml = buildHtml(
    buildFlightReservation({ arrivalAirport: { iataCode: 'QQZ' }, arrivalTime: '10:05' }),
  );

  it("come from the entry's location, not from the calendar's owner", async () => {
    const calendar = buildCalendar([
      'SUMMARY:Flight to Lisbon (TP 210)',
      'LOCATION:New York JFK',
      'DTSTART:20270604T020000Z',
    ]).replace('VERSION:2.0', 'X-WR-TIMEZONE:America/Los_Angeles');

    expect((await importFiles(calendar)).proposalInputs).toMatchObject([
      { date: '2027-06-03', event: { startTime: '22:00', startTimezone: 'America/New_York' } },
    ]);
  });

  it('get a warning if the gazetteer lacks an airport', async () => {
    expect((await importFiles(unknownAirportHtml)).proposalInputs).toMatchObject([
      { sourceWarnings: [{ code: 'unknown_airport_zone', airportName: 'QQZ' }] },
    ]);
  });

  it("keep the user's correction when the booking is imported again", async () => {
    const flight = {
      type: 'flight' as const,
      startTime: '07:25',
      durationMin: 220,
      startTimezone: 'Europe/London',
      endTimezone: 'Atlantic/Azores',
      booking: { confirmationCode: 'K7P2QX', seat: '14A', serviceNumber: 'TP 1351' },
    };
    const importer = await createImporter(server, { events: [flight] });

    expect((await importer.importFiles(unknownAirportHtml)).proposalInputs).toEqual([]);
  });

  it.each(['07:55', '22:05'])(
    'get a warning if no flight could land at %s',
    async (arrivalTime) => {
      const { proposalInputs } = await importFiles(
        buildHtml(buildFlightReservation({ arrivalTime })),
      );

      expect(proposalInputs[0].sourceWarnings).toEqual([{ code: 'implausible_flight_duration' }]);
    },
  );
});

describe('a stay', () => {
  it('keeps dates that are written as midnight UTC', async () => {
    const importer = await createImporter(server, { timezone: 'America/New_York' });

    const { proposalInputs } = await importer.importFiles(
      buildStayHtml('2027-06-04T00:00:00Z', '2027-06-05T00:00:00Z'),
    );

    expect(proposalInputs).toMatchObject([{ date: '2027-06-04', event: { startTime: null } }]);
  });

  it('is in the zone where the previous journey ends, if its own is unknown', async () => {
    const importer = await createImporter(server, {
      events: [{ type: 'flight', endPlace: MADRID_AIRPORT, endTimezone: 'Europe/Madrid' }],
    });

    const { proposalInputs } = await importer.importFiles(
      buildStayHtml('2027-06-04T15:00', '2027-06-05T11:00'),
    );

    expect(proposalInputs[0].event?.startTimezone).toBe('Europe/Madrid');
  });
});

it('ends a ferry in the namesake town that it can reach', async () => {
  await insertTestPlaces([
    { name: 'Fraserport', category: 'city', popularity: 80, lat: 49.25, lng: -123.12 },
    { name: 'Albertine', category: 'city', popularity: 65, lat: 48.44, lng: -123.35 },
    { name: 'Albertine', category: 'city', popularity: 90, lat: 22.29, lng: 114.14 },
  ]);
  const ferry = {
    type: 'transport' as const,
    start: { date: '2027-06-03', time: '09:00', locationName: 'Fraserport' },
    end: { time: '10:35', locationName: 'Albertine' },
  };
  const trip = { destinationLat: null, destinationLng: null };
  const importer = await createImporter(server, trip, [ferry]);

  const { proposalInputs } = await importer.importFiles('text');

  expect(proposalInputs).toMatchObject([
    { event: { durationMin: 95, endTimezone: 'America/Vancouver' } },
  ]);
});
