import { describe, expect, it } from 'vitest';
import { buildCalendar, TRIP_DATES } from '../../../../test/support/booking-files.ts';
import { readCalendar } from './read-calendar.ts';

function readEvents(...events: string[][]) {
  return readCalendar(buildCalendar(...events), TRIP_DATES);
}

function listStarts(...events: string[][]) {
  return readEvents(...events)
    .bookings.filter(({ isCancelled }) => !isCancelled)
    .map(({ start }) => `${start.date?.slice(5)} ${start.time}`)
    .sort();
}

describe('a zone without a VTIMEZONE', () => {
  it.each([
    ['W. Europe Standard Time', 120],
    ['GMT Standard Time', 60],
    ['Pacific Daylight Time', -420],
    ['"(UTC+01:00) Amsterdam, Berlin, Bern, Rome"', 120],
    ['"(GMT-05:00) Eastern Time (US & Canada)"', -240],
    ['/mozilla.org/20050126_1/Asia/Tokyo', 540],
    ['GMT+0530', 330],
  ])('named %s has the offset %i in June', (zoneId, utcOffsetMinutes) => {
    expect(readEvents([`DTSTART;TZID=${zoneId}:20270603T090000`]).bookings).toMatchObject([
      { start: { time: '09:00', utcOffsetMinutes }, warnings: [] },
    ]);
  });

  it('gets a warning if it is unknown', () => {
    expect(readEvents(['DTSTART;TZID=Ship Time:20270603T090000']).bookings[0].warnings).toEqual([
      { code: 'unknown_timezone', zoneName: 'Ship Time' },
    ]);
  });
});

describe('a recurring entry', () => {
  const series = ['UID:yoga', 'SUMMARY:Yoga', 'DTSTART;TZID=Europe/Lisbon:20270603T080000'];
  const daily = [...series, 'RRULE:FREQ=DAILY;UNTIL=20270605T070000Z'];

  it('includes the occurrence at its UNTIL', () => {
    expect(listStarts(daily)).toEqual(['06-03 08:00', '06-04 08:00', '06-05 08:00']);
  });

  it.each([
    'EXDATE;TZID=Europe/Lisbon:20270604T080000',
    'EXDATE:20270604T070000Z',
    'EXDATE;VALUE=DATE:20270604',
  ])('omits %s', (exclusion) => {
    expect(listStarts([...daily, exclusion])).toEqual(['06-03 08:00', '06-05 08:00']);
  });

  it('takes a moved occurrence at its new time only', () => {
    const override = ['UID:yoga', 'RECURRENCE-ID:20270604T070000Z', 'DTSTART:20270604T180000'];

    expect(listStarts(override, daily)).toEqual(['06-03 08:00', '06-04 18:00', '06-05 08:00']);
  });

  it('moves the later occurrences with a THISANDFUTURE override', () => {
    const recurrenceId = 'RECURRENCE-ID;RANGE=THISANDFUTURE:20270604T070000Z';
    const override = ['UID:yoga', recurrenceId, 'DTSTART:20270604T180000'];

    expect(listStarts(daily, override)).toEqual(['06-03 08:00', '06-04 18:00', '06-05 18:00']);
  });

  it('includes its extra dates', () => {
    expect(listStarts([...series, 'RDATE;TZID=Europe/Lisbon:20270605T100000'])).toEqual([
      '06-03 08:00',
      '06-05 10:00',
    ]);
  });

  it('gives each occurrence its own end', () => {
    const { bookings } = readEvents([...daily, 'DTEND;TZID=Europe/Lisbon:20270603T093000']);

    expect(bookings[2].end).toMatchObject({ date: '2027-06-05', time: '09:30' });
  });

  it("is read for the trip's dates if it began years ago and never ends", () => {
    expect(listStarts(['DTSTART:20200103T190000', 'RRULE:FREQ=WEEKLY'])).toEqual(['06-04 19:00']);
  });

  it('is refused if it repeats every second', () => {
    expect(() => readEvents([...series, 'RRULE:FREQ=SECONDLY'])).toThrow('repetitions');
  });
});

describe('a feed with several trips', () => {
  function buildTripEvents(city: string, month: string, code: string) {
    return [
      [`SUMMARY:Trip to ${city}`, `DTSTART:2027${month}03`, `DTEND:2027${month}06`],
      [`SUMMARY:Flight to ${city}`, `DTSTART:2027${month}03T090000`, `DESCRIPTION:PNR: ${code}`],
      ['SUMMARY:Flight home', `DTSTART:2027${month}09T090000`, `DESCRIPTION:PNR: ${code}`],
    ];
  }

  const { bookings, notices } = readEvents(
    ...buildTripEvents('Oslo', '04', 'AA11AA'),
    ...buildTripEvents('Lisbon', '06', 'BB22BB'),
  );

  it("gives this trip's entries and the other legs of their bookings", () => {
    expect(bookings.map(({ name }) => name)).toEqual(['Flight to Lisbon', 'Flight home']);
  });

  it('counts the entries that it leaves out', () => {
    expect(notices).toEqual([{ code: 'entries_on_other_dates', count: 2 }]);
  });
});
