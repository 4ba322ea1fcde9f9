import { describe, expect, it } from 'vitest';
import { BOARDING_PASS, TRIP_DATES } from '../../../test/support/booking-files.ts';
import { readPass } from './read-pass.ts';

function buildFields(valueByKey: Record<string, string>) {
  return Object.entries(valueByKey).map(([key, value]) => ({ key, value }));
}

function readBooking(pass: object) {
  return readPass(JSON.stringify(pass), TRIP_DATES, new Map())[0];
}

function readFlight(valueByKey: Record<string, string>, pass = {}) {
  const primaryFields = buildFields({ origin: 'LHR', destination: 'LIS' });
  return readBooking({
    ...pass,
    boardingPass: {
      transitType: 'PKTransitTypeAir',
      primaryFields,
      auxiliaryFields: buildFields(valueByKey),
    },
  });
}

describe('readPass', () => {
  it("takes the date from the barcode and not from relevantDate in the issuer's zone", () => {
    const booking = readFlight(
      {},
      { barcode: { message: BOARDING_PASS }, relevantDate: '2027-06-04T00:20+09:00' },
    );

    expect(booking).toMatchObject({
      confirmationCode: 'K7P2QX',
      seats: ['14A'],
      start: { date: '2027-06-03' },
    });
  });

  it('does not take the boarding time for the departure', () => {
    expect(
      readFlight({ boardingTime: '06:55' }, { relevantDate: '2027-06-03T06:55+01:00' }).start.time,
    ).toBeUndefined();
  });

  it('reads a flight from the fields alone', () => {
    const booking = readFlight({
      date: '3 Jun 2027',
      dep_time: '07:25',
      arrivalTime: '10:05',
      flight: 'TP1351',
      pnr: 'K7P2QX',
      seat: '14A',
    });

    expect(booking).toMatchObject({
      serviceNumber: 'TP1351',
      confirmationCode: 'K7P2QX',
      seats: ['14A'],
      start: { airportCode: 'LHR', date: '2027-06-03', time: '07:25' },
      end: { airportCode: 'LIS', time: '10:05' },
    });
  });

  it('warns when the tags and the barcode disagree on the date', () => {
    const booking = readFlight(
      {},
      {
        barcodes: [{ message: BOARDING_PASS }],
        semantics: { currentDepartureDate: '2027-06-04T07:25+01:00' },
      },
    );

    expect(booking).toMatchObject({
      start: { date: '2027-06-04' },
      warnings: [{ code: 'barcode_date_conflict' }],
    });
  });

  it('reads an event from its semantic tags', () => {
    const semantics = {
      eventName: 'Fado night',
      eventStartDate: '2027-06-04T21:00+01:00',
      seats: [{ seatRow: 'F', seatNumber: '12' }],
    };

    expect(readBooking({ eventTicket: {}, semantics })).toMatchObject({
      name: 'Fado night',
      seats: ['Row F, Seat 12'],
      start: { time: '21:00' },
    });
  });

  it('reads a stay from a range of dates', () => {
    const generic = {
      primaryFields: buildFields({ hotel: 'Casa Azul', dates: '03.06.27 - 05.06.27' }),
    };

    expect(readBooking({ generic })).toMatchObject({
      type: 'lodging',
      start: { date: '2027-06-03' },
      end: { date: '2027-06-05' },
    });
  });

  it.each([
    [{ date: '2027-06-04T21:00+01:00' }],
    [{ startDate: '2027-06-04T21:00+01:00', endDate: '2027-06-04T23:30+01:00' }],
  ])('takes the start from the relevantDates item %o', (item) => {
    expect(readBooking({ eventTicket: {}, relevantDates: [item] }).start).toMatchObject({
      date: '2027-06-04',
      time: '21:00',
    });
  });

  it('keeps the section and the row of a printed seat', () => {
    const auxiliaryFields = buildFields({ section: '114', seatRow: '7', seat: '12' });

    expect(readBooking({ eventTicket: { auxiliaryFields } }).seats).toEqual([
      'Section 114, Row 7, Seat 12',
    ]);
  });

  it("keeps a train's coach", () => {
    const auxiliaryFields = buildFields({ coach: '5', seat: '11D' });

    expect(readBooking({ boardingPass: { auxiliaryFields } })).toMatchObject({
      coach: '5',
      seats: ['11D'],
    });
  });

  it('keeps the address and the meeting point', () => {
    const backFields = [
      { key: 'address', value: 'Rua Nova 4\nLisbon' },
      { key: 'info', label: 'Meeting point', value: 'At the fountain' },
    ];

    expect(readBooking({ eventTicket: { backFields } })).toMatchObject({
      address: 'Rua Nova 4, Lisbon',
      note: 'Meeting point: At the fountain',
    });
  });

  it('finds no booking in a store card', () => {
    expect(readBooking({ storeCard: {}, relevantDate: '2027-06-04T10:00+01:00' })).toBeUndefined();
  });
});
