import { afterAll, describe, expect, it } from 'vitest';
import {
  BOARDING_PASS,
  buildCalendar,
  buildEmail,
  buildFlightReservation,
  buildHtml,
} from './support/booking-files.ts';
import { createImporter } from './support/test-booking-import.ts';
import { loadTestGazetteer } from './support/test-places.ts';
import { startTestServer } from './support/test-server.ts';

const server = await startTestServer();
await loadTestGazetteer();
const { importFiles } = await createImporter(server);
afterAll(() => server.stopServer());

async function importProposal(content: string) {
  const { proposalInputs } = await importFiles(content);
  expect(proposalInputs).toHaveLength(1);
  return proposalInputs[0];
}

describe('importing structured bookings', () => {
  it('proposes a flight with its date, code and seat', async () => {
    expect(await importProposal(buildHtml(buildFlightReservation()))).toMatchObject({
      action: 'add',
      date: '2027-06-03',
      event: { type: 'flight', title: 'Flight TP 1351 from LHR to LIS', startTime: '07:25' },
      place: { id: 'airport:LHR' },
      endPlace: { id: 'airport:LIS' },
      booking: {
        provider: 'Tagus Air',
        confirmationCode: 'K7P2QX',
        seat: '14A',
        sourceFileId: expect.any(String),
      },
      sourceWarnings: [],
    });
  });

  it.each([
    ['JFK', '22:00', 'LIS', '10:00', 420],
    ['HND', '00:30', 'LAX', '18:30', 600],
    ['LAX', '22:30', 'SYD', '06:30', 900],
  ])(
    'takes the duration of %s %s to %s %s from the zones',
    async (origin, departure, destination, arrivalTime, expectedMinutes) => {
      const reservation = buildFlightReservation({
        departureAirport: { iataCode: origin },
        departureTime: `2027-06-03T${departure}`,
        arrivalAirport: { iataCode: destination },
        arrivalTime,
      });

      expect((await importProposal(buildHtml(reservation))).event?.durationMin).toBe(
        expectedMinutes,
      );
    },
  );

  it('gives two passengers one card with both seats', async () => {
    const reservations = ['14A', '14B'].map((airplaneSeat) =>
      buildFlightReservation({}, { airplaneSeat }),
    );

    expect((await importProposal(buildHtml(reservations))).booking?.seat).toBe('14A, 14B');
  });

  it("prefers the markup to a ticket's barcode for the same flight", async () => {
    const barcode = BOARDING_PASS.replace('K7P2QX', 'ZZ99ZZ').replace('154', '153');

    const { proposalInputs } = await importFiles(barcode, buildHtml(buildFlightReservation()));

    expect(proposalInputs).toMatchObject([
      { date: '2027-06-03', booking: { confirmationCode: 'K7P2QX' } },
    ]);
  });

  it('proposes a stay at an unknown hotel in the town of its day', async () => {
    const reservation = {
      '@type': 'LodgingReservation',
      reservationFor: { name: 'Casa da Gaivota Azul', address: { streetAddress: 'Rua Nova 4' } },
      checkinTime: '2027-06-03T15:00',
      checkoutTime: '2027-06-05T11:00',
    };

    expect(await importProposal(buildHtml(reservation))).toMatchObject({
      event: { type: 'lodging', title: 'Casa da Gaivota Azul', nightCount: 2 },
      place: { approximatePlace: { address: 'Rua Nova 4, Lisbon', isApproximate: true } },
      booking: {
        checkInTime: '2027-06-03T14:00:00.000Z',
        checkOutTime: '2027-06-05T10:00:00.000Z',
      },
    });
  });

  it('keeps the drop-off of a hire car that is longer than an event can be', async () => {
    const reservation = {
      '@type': 'RentalCarReservation',
      pickupTime: '2027-06-03T10:00',
      dropoffTime: '2027-06-05T18:00',
    };

    expect(await importProposal(buildHtml(reservation))).toMatchObject({
      event: { durationMin: 0 },
      booking: { checkOutTime: '2027-06-05T17:00:00.000Z' },
    });
  });

  it('warns of an arrival before the departure', async () => {
    const proposalInput = await importProposal(
      buildHtml(buildFlightReservation({ arrivalTime: '2027-06-02T10:05' })),
    );

    expect(proposalInput.sourceWarnings).toEqual([{ code: 'reversed_times' }]);
  });

  it('keeps a date outside the trip and says so', async () => {
    const { text, proposalInputs } = await importFiles(
      buildCalendar(['SUMMARY:Fado', 'DTSTART:20270607T210000']),
    );

    expect(proposalInputs).toMatchObject([{ date: '2027-06-07' }]);
    expect(text).toContain('outside your trip');
  });

  it("warns when a barcode's day is outside the trip, as its year is a guess", async () => {
    const proposalInput = await importProposal(BOARDING_PASS.replace('154', '020'));

    expect(proposalInput.sourceWarnings).toEqual([{ code: 'missing_year' }]);
  });

  it('cuts a title to the length that an event allows', async () => {
    const proposalInput = await importProposal(
      buildCalendar([`SUMMARY:${'x'.repeat(119)}🎭`, 'DTSTART:20270603T210000']),
    );

    expect(proposalInput.event?.title).toBe('x'.repeat(119));
  });

  it.each([
    ['an empty file', ''],
    ['an email without a booking', buildEmail('See you soon')],
    ['a truncated calendar', 'BEGIN:VCALENDAR\nBEGIN:VEVENT\nDTSTART:2027'],
    ['unknown bytes', Buffer.from([1, 0, 2, 0, 3])],
  ])('cannot read %s', async (_name, content) => {
    expect(await importFiles(content)).toEqual({
      text: expect.stringMatching(/^Couldn't read this booking/),
      proposalInputs: [],
    });
  });
});

describe('times that are marked as UTC', () => {
  const reservation = buildFlightReservation({
    departureTime: '2027-06-03T07:25:00Z',
    arrivalTime: '2027-06-03T10:05:00Z',
  });

  it.each([
    ['07:25 to 10:05', '07:25'],
    ['8:25 am to 11:05 am', '08:25'],
  ])('follow the text "%s"', async (body, startTime) => {
    expect(await importProposal(buildHtml(reservation, body))).toMatchObject({
      event: { startTime },
      sourceWarnings: [],
    });
  });

  it('get a warning in markup that no text confirms', async () => {
    expect(await importProposal(buildHtml(reservation))).toMatchObject({
      event: { startTime: '08:25' },
      sourceWarnings: [{ code: 'times_in_utc' }],
    });
  });

  it("move to the airport's date in a calendar", async () => {
    const calendar = buildCalendar(['SUMMARY:Flight NH 106 HND-LAX', 'DTSTART:20270603T153000Z']);

    expect(await importProposal(calendar)).toMatchObject({
      date: '2027-06-04',
      event: { startTime: '00:30' },
      sourceWarnings: [],
    });
  });

  it("take their offset from a calendar's description when the zone is unknown", async () => {
    const calendar = buildCalendar([
      'SUMMARY:Cooking class',
      'DTSTART:20270603T150000Z',
      'DTEND:20270603T174500Z',
      'DESCRIPTION:18:00 to 20:45',
    ]);

    expect(await importProposal(calendar)).toMatchObject({
      event: { startTime: '18:00', durationMin: 165 },
    });
  });
});
