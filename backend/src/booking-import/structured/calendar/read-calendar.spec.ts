import { describe, expect, it } from 'vitest';
import {
  buildCalendar,
  buildFlightReservation,
  TRIP_DATES,
} from '../../../../test/support/booking-files.ts';
import { readCalendar } from './read-calendar.ts';

function readEvent(...lines: string[]) {
  return readCalendar(buildCalendar(lines), TRIP_DATES).bookings[0];
}

describe('readCalendar', () => {
  it('reads a flight with the zone of each end', () => {
    const booking = readEvent(
      'SUMMARY:Flight TP 208 New York (JFK) to Lisbon (LIS)',
      'DTSTART;TZID=America/New_York:20270602T220000',
      'DTEND;TZID=Europe/Lisbon:20270603T100000',
      'DESCRIPTION:Booking ref: K7P2QX\\nSeat: 14A',
    );

    expect(booking).toMatchObject({
      serviceNumber: 'TP 208',
      confirmationCode: 'K7P2QX',
      seats: ['14A'],
      start: {
        airportCode: 'JFK',
        date: '2027-06-02',
        time: '22:00',
        timezone: 'America/New_York',
      },
      end: { airportCode: 'LIS', date: '2027-06-03', time: '10:00', timezone: 'Europe/Lisbon' },
    });
  });

  it.each([
    ['TP1351 LHR-LIS', 'flight'],
    ['Lisboa Oriente → Porto Campanhã', 'transport'],
    ['Dinner at Hotel Azul', 'meal'],
    ['Stay at Casa Azul', 'lodging'],
    ['Bus tour of Sintra', 'activity'],
    ['From Fado to Jazz', 'activity'],
  ])('reads "%s" as %s', (summary, expectedType) => {
    expect(readEvent(`SUMMARY:${summary}`).type).toBe(expectedType);
  });

  it('takes the offset of a zone that only the calendar defines', () => {
    const timezone =
      'BEGIN:VTIMEZONE\nTZID:India Standard Time\nBEGIN:STANDARD\nDTSTART:16010101T000000\nTZOFFSETFROM:+0530\nTZOFFSETTO:+0530\nEND:STANDARD\nEND:VTIMEZONE\n';
    const calendar = buildCalendar(['DTSTART;TZID=India Standard Time:20270603T090000']).replace(
      'BEGIN:VEVENT',
      `${timezone}$&`,
    );

    expect(readCalendar(calendar, TRIP_DATES).bookings[0].start).toMatchObject({
      time: '09:00',
      utcOffsetMinutes: 330,
    });
  });

  it("reads an all-day stay's times from its description", () => {
    const booking = readEvent(
      'SUMMARY:Casa Azul',
      'DTSTART;VALUE=DATE:20270603',
      'DTEND;VALUE=DATE:20270605',
      'DESCRIPTION:Check-in: 3 PM\\nCheck-out: 11 AM',
    );

    expect(booking).toMatchObject({
      type: 'lodging',
      start: { time: '15:00' },
      end: { date: '2027-06-05', time: '11:00' },
    });
  });

  it('reads a lower-case UTC time and flight number', () => {
    expect(readEvent('summary:flight tp 208', 'dtstart:20270603t020000z')).toMatchObject({
      serviceNumber: 'TP 208',
      start: { isUtc: true },
    });
  });

  it('ignores trailing spaces, except before a folded line', () => {
    const calendar = buildCalendar(['SUMMARY:Fado', ' night']).replaceAll('\n', ' \n');

    expect(readCalendar(calendar, TRIP_DATES).bookings).toMatchObject([{ name: 'Fado night' }]);
  });

  it('joins separate check-in and check-out entries', () => {
    const calendar = buildCalendar(
      ['SUMMARY:Check-in: Casa Azul', 'DTSTART:20270603T150000'],
      ['SUMMARY:Check-out: Casa Azul', 'DTSTART:20270605T110000'],
    );

    expect(readCalendar(calendar, TRIP_DATES).bookings).toMatchObject([
      { name: 'Casa Azul', end: { date: '2027-06-05' } },
    ]);
  });

  it.each(['STATUS:CANCELLED', 'SUMMARY:Canceled: Fado night'])(
    'reads %s as a cancellation',
    (line) => {
      expect(readEvent(line).isCancelled).toBe(true);
    },
  );

  it('prefers a reservation that is embedded as JSON-LD', () => {
    const json = JSON.stringify(buildFlightReservation()).replaceAll(',', '\\,');

    expect(readEvent('SUMMARY:Holiday', `X-RESERVATION:${json}`)).toMatchObject({
      type: 'flight',
      seats: ['14A'],
    });
  });
});
