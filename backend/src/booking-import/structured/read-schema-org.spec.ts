import { describe, expect, it } from 'vitest';
import {
  BOARDING_PASS,
  buildFlightReservation,
  buildHtml,
  TRIP_DATES,
} from '../../../test/support/booking-files.ts';
import { readHtmlDocument } from '../files/read-document.ts';

function readBookings(html: string) {
  return readHtmlDocument(html, TRIP_DATES).bookings;
}

describe('schema.org reservations', () => {
  it.each([
    ['TrainReservation', 'transport'],
    ['LodgingReservation', 'lodging'],
    ['FoodEstablishmentReservation', 'meal'],
    ['https://schema.org/EventReservation', 'activity'],
  ])('reads %s as %s', (schemaType, type) => {
    expect(readBookings(buildHtml({ '@type': schemaType }))).toMatchObject([{ type }]);
  });

  it('repairs JSON with a trailing comma', () => {
    const json = JSON.stringify(buildFlightReservation()).replace(/}$/, ',}');

    expect(readBookings(buildHtml(json))).toMatchObject([{ confirmationCode: 'K7P2QX' }]);
  });

  it('follows references in a graph', () => {
    const graph = [
      { '@type': 'EventReservation', reservationFor: { '@id': '#show' } },
      { '@id': '#show', name: 'Fado night', startDate: '2027-06-04T21:00' },
    ];

    expect(readBookings(buildHtml({ '@graph': graph }))).toMatchObject([
      { name: 'Fado night', start: { time: '21:00' } },
    ]);
  });

  it("gives a package's code to its parts", () => {
    const subReservation = buildFlightReservation({}, { reservationNumber: undefined });

    const bookings = readBookings(
      buildHtml({ '@type': 'ReservationPackage', reservationId: 'PK-5512', subReservation }),
    );

    expect(bookings).toMatchObject([{ type: 'flight', confirmationCode: 'PK-5512' }]);
  });

  it('reads microdata that invalid nesting has split', () => {
    const html = `<p itemscope itemtype="http://schema.org/EventReservation">
      <b itemprop="reservationNumber">FN-2210</b>
      <div itemprop="reservationFor" itemscope>
        <a itemprop="name" href="https://example.com">Fado night</a>
        <time itemprop="startDate" datetime="2027-06-04T21:00+1:00">Friday</time>
      </div></p>`;

    expect(readBookings(html)).toMatchObject([
      {
        name: 'Fado night',
        confirmationCode: 'FN-2210',
        start: { date: '2027-06-04', time: '21:00', utcOffsetMinutes: 60 },
      },
    ]);
  });

  it('takes a missing date from the text', () => {
    const html = buildHtml(buildFlightReservation({ departureTime: '07:25' }), '3 June, 07:25');

    expect(readBookings(html)).toMatchObject([{ start: { date: '06-03' }, warnings: [] }]);
  });

  it('warns when the text has several dates for a missing one', () => {
    const html = buildHtml(
      buildFlightReservation({ departureTime: '07:25' }),
      'Paid 2 May. 3 June, 07:25',
    );

    expect(readBookings(html)[0].warnings).toHaveLength(1);
  });

  it("settles an ambiguous date with the ticket's barcode", () => {
    const reservation = buildFlightReservation(
      { departureTime: '06-03-2027 07:25' },
      { ticketToken: `qrCode:${BOARDING_PASS}` },
    );

    expect(readBookings(buildHtml(reservation))[0].start).toMatchObject({
      date: '2027-06-03',
      isDateOrderAmbiguous: false,
    });
  });

  it("finds no booking on a hotel's own page", () => {
    expect(
      readBookings(buildHtml({ '@type': 'Hotel', name: 'Casa Azul', checkinTime: '15:00' })),
    ).toEqual([]);
  });
});
