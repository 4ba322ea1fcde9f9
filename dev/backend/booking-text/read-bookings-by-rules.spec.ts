import { readTextDocument } from '@daybyday/backend/booking-import/files/read-document';
import { TRIP_DATES } from '@daybyday/backend/test/support/booking-files';
import { describe, expect, it } from 'vitest';
import { readBookingsByRules } from './read-bookings-by-rules.ts';

const RETURN_FLIGHT = `From: Tagus Air <trips@tagus.example>
Date: Mon, 1 Mar 2027 at 09:12
Subject: Your trip

Booking reference: K7P2QX

Flight TP 1351, Thursday 3 June 2027
London (LHR) 7:25 am to Lisbon (LIS) 10:05 am
Seat 14A. Boarding at 6:55 am.

Flight TP 1366, Saturday 5 June 2027
Lisbon (LIS) 8:10 pm to London (LHR) 10:55 pm
Seat 9F

If your flight is cancelled, we will rebook you.
`;

const STAY = `Your stay at Casa da Gaivota is confirmed.
Confirmation number: 4021.558.731
Check-in: Thursday 3 June 2027 (from 15:00)
Check-out: Saturday 5 June 2027 (until 11:00)
Free cancellation until 1 June 2027 23:59
`;

async function readBookings(text: string) {
  return readBookingsByRules(readTextDocument(text, TRIP_DATES));
}

describe('readBookingsByRules', () => {
  it('reads each leg of a return flight', async () => {
    const sharedValues = {
      type: 'flight',
      confirmationCode: 'K7P2QX',
      isCancelled: false,
      warnings: [],
    };

    expect(await readBookings(RETURN_FLIGHT)).toMatchObject([
      {
        ...sharedValues,
        serviceNumber: 'TP 1351',
        seats: ['14A'],
        start: { airportCode: 'LHR', date: '2027-06-03', time: '07:25' },
        end: { time: '10:05' },
      },
      {
        ...sharedValues,
        serviceNumber: 'TP 1366',
        seats: ['9F'],
        start: { airportCode: 'LIS', date: '2027-06-05', time: '20:10' },
        end: { time: '22:55' },
      },
    ]);
  });

  it.each([
    'Flight TP1351 LHR-LIS 3 June 07:25-10:05, booking ref K7P2QX, seat 14A',
    'Confirmation code: K7P2QX\nFlight: TP 1351\nFrom: LHR\nTo: LIS\nDate: June 3\nDeparts: 7:25 AM\nArrives: 10:05 AM\nSeat: 14A',
    'RECORD LOCATOR K7P2QX\nTP 1351  Y  03JUN  LHR  LIS  0725  1005  HK1  14A',
    'PNR K7P2QX. Flight to Lisbon (LIS) from London (LHR), 3 June 07:25-10:05, seat 14A',
    'PNR K7P2QX. Flight of 3 June arrives in Lisbon (LIS) at 10:05, departing London (LHR) at 07:25. Seat 14A',
    'PNR K7P2QX. Flight LHR-LIS, 3 June. Departure 07.25 Arrival 10.05. Seat 14A',
    'PNR K7P2QX. Flight LHR-LIS, seat 14A\nOriginal flight\n2 June 06:00-08:40\nNew flight\n3 June 07:25-10:05',
    'PNR K7P2QX. Flight LHR-LIS on 3 June has moved from 06:00 to 07:25. It lands at 10:05 instead of 08:40. Seat 14A',
  ])('reads the layout %j', async (text) => {
    expect(await readBookings(text)).toMatchObject([
      {
        seats: ['14A'],
        start: { airportCode: 'LHR', date: '06-03', time: '07:25' },
        end: { airportCode: 'LIS', time: '10:05' },
      },
    ]);
  });

  it('reads airports that are named with their terminals', async () => {
    const text = 'PNR K7P2QX\nGatwick (North Terminal) to Lisbon (Terminal 1)\nFlight on 3 June';

    expect(await readBookings(text)).toMatchObject([
      { start: { locationName: 'Gatwick' }, end: { locationName: 'Lisbon' } },
    ]);
  });

  it('gives each leg its own code', async () => {
    const bookings = await readBookings(
      RETURN_FLIGHT.replace('Seat 9F', 'Booking reference: R4TT8B'),
    );

    expect(bookings.map((booking) => booking.confirmationCode)).toEqual(['K7P2QX', 'R4TT8B']);
  });

  it("gives every leg the airline's code when an agency's number stands beside it", async () => {
    const bookings = await readBookings(
      RETURN_FLIGHT.replace('Booking reference', 'Itinerary # 72839405512\nBooking reference'),
    );

    expect(bookings.map((booking) => booking.confirmationCode)).toEqual(['K7P2QX', 'K7P2QX']);
  });

  it('shares out the seats of a passenger list, with a warning', async () => {
    const text = RETURN_FLIGHT.replace('Seat 14A.', '').replace('Seat 9F', 'Seats: 14A, 9F');
    const warnings = [{ code: 'ambiguous_seats' }];

    expect(await readBookings(text)).toMatchObject([
      { seats: ['14A'], warnings },
      { seats: ['9F'], warnings },
    ]);
  });

  it('warns of a connection that would leave before the first leg', async () => {
    const [, connection] = await readBookings(
      'PNR K7P2QX\n3 June 2027\nFlight LIS-FRA 18:15-22:25\nFlight FRA-JFK 10:50-13:35',
    );

    expect(connection.warnings).toEqual([{ code: 'several_dates' }]);
  });

  it('reads the flight and the stay of a package', async () => {
    const bookings = await readBookings(`Flight TP 1351 LHR-LIS 3 June 07:25-10:05\n${STAY}`);

    expect(bookings.map(({ type }) => type)).toEqual(['flight', 'lodging']);
  });

  it('reads each stay of an itinerary', async () => {
    const secondStay = 'Check-in: 5 June 2027\nCheck-out: 9 June 2027';

    const bookings = await readBookings(`Hotel: Casa Azul\n${STAY}Hotel: Casa Roja\n${secondStay}`);

    expect(bookings.map(({ name }) => name)).toEqual(['Casa Azul', 'Casa Roja']);
  });

  it('warns when a route is flown twice', async () => {
    const [booking] = await readBookings(
      'PNR K7P2QX\nFlight TP1940 LIS-OPO 4 June 2027 08:00\nFlight TP1948 LIS-OPO 9 June 2027 09:00',
    );

    expect(booking.warnings).toEqual([{ code: 'several_dates' }]);
  });

  it('reads the flight that replaces a cancelled one', async () => {
    const text =
      'PNR K7P2QX. Flight BA500 has been cancelled. We have rebooked you on flight BA502 LHR-LIS, 3 June 15:10.';

    expect(await readBookings(text)).toMatchObject([
      { isCancelled: false, serviceNumber: 'BA 502', start: { time: '15:10' } },
    ]);
  });

  it('does not take a bus for a flight', async () => {
    expect(
      await readBookings('PNR K7P2QX\nBus boarding pass\nFrom: Lisbon\nTo: Seville\n3 June 08:00'),
    ).toEqual([]);
  });

  it('warns when it cannot tell which date is the flight', async () => {
    const [booking] = await readBookings(
      '2 March 2027\nPNR K7P2QX\n3 June 2027\nFlight LHR-LIS 07:25-10:05',
    );

    expect(booking.warnings).toEqual([{ code: 'several_dates' }]);
  });

  it.each([
    STAY,
    `If you change your check-in after 28 May 2027 a fee applies.\n${STAY}`,
    'Your stay at Casa da Gaivota, June 3-5, 2027. Booking no. 40215. Check-in 3pm, check-out 11am.',
    'Your stay at Casa da Gaivota: 3–5 June 2027. Booking no. 40215. Check-in 3pm, check-out 11am.',
    STAY.replace('until 11:00', '07:00 - 11:00'),
    'Your room at Casa da Gaivota is booked for 3 June 2027 - 5 June 2027. Confirmation #40215. Check-in from 3 PM, check-out by 11 AM.',
    'Casa da Gaivota\nBooking no. 40215\nCheck-in\tCheck-out\nThu 3 Jun 2027\tSat 5 Jun 2027\n15:00\t11:00\n2 nights',
  ])('reads stay layout %#', async (text) => {
    expect(await readBookings(text)).toMatchObject([
      {
        type: 'lodging',
        name: 'Casa da Gaivota',
        start: { date: '2027-06-03', time: '15:00' },
        end: { date: '2027-06-05', time: '11:00' },
      },
    ]);
  });

  it('reads a cancellation that gives only the code', async () => {
    expect(await readBookings('Booking K7P2QX has been cancelled.')).toMatchObject([
      { isCancelled: true, confirmationCode: 'K7P2QX' },
    ]);
  });

  it.each([
    'A booking cancelled less than 48 hours before arrival is charged.',
    'Your room has not been cancelled.',
  ])('does not take "%s" for a cancellation', async (sentence) => {
    expect(await readBookings(STAY + sentence)).toMatchObject([{ isCancelled: false }]);
  });

  it('finds no booking in an offer', async () => {
    expect(
      await readBookings('Flights London (LGW) to Lisbon (LIS) on 3 June 2027 with code SUN27X'),
    ).toEqual([]);
  });

  describe.each([
    ['flight', RETURN_FLIGHT],
    ['stay', STAY],
  ])('for a %s', (_kind, text) => {
    it.each([
      ['CRLF', text.replaceAll('\n', '\r\n')],
      ['a byte-order mark', `\ufeff${text}`],
      ['non-breaking spaces', text.replaceAll(' ', '\u00a0')],
      ['quoting', `See below\n\n${text.replace(/^/gm, '> > ')}`],
      ['upper case', text.toUpperCase()],
      ['lower case', text.toLowerCase()],
    ])('gives the same result with %s', async (_name, variant) => {
      expect(await readBookings(variant)).toEqual(await readBookings(text));
    });
  });
});
