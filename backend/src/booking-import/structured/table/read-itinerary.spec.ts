import { describe, expect, it } from 'vitest';
import { TRIP_DATES } from '../../../../test/support/booking-files.ts';
import { buildWorkbook } from '../../../../test/support/build-workbook.ts';
import type { PlanContent } from '../entries/plan-entry.ts';
import { isPastedTable, readCsvItinerary, readWorkbookItinerary } from './read-itinerary.ts';

const EXPECTED_ENTRIES = ['06-03 09:30 Castle', '06-03 14:00 Tram 28 ride', '06-04 10:00 Beach'];

function readLines(...lines: string[]) {
  return readCsvItinerary(lines.join('\n'), TRIP_DATES);
}

function listEntries(content: PlanContent | undefined) {
  return content?.bookings.map(({ start, name }) =>
    [start.date?.slice(5), start.time, name].filter(Boolean).join(' '),
  );
}

describe('the layout of a CSV itinerary', () => {
  it.each([
    [
      'semicolons',
      'Datum;Uhrzeit;Programm\n03.06.27;9.30;Castle\n03.06.27;14 Uhr;Tram 28 ride\n04.06.27;10:00;Beach',
    ],
    [
      'tabs and no header',
      '3 June\t9:30\tCastle\n3 June\t14:00\tTram 28 ride\n4 June\t10:00\tBeach',
    ],
    [
      'title and empty rows',
      'Lisbon, with Bo\n\nTime,What,Date\n9:30,Castle,6/3\n,,\n2pm,Tram 28 ride,6/3\n10am,Beach,6/4\n,Total,',
    ],
    [
      'dates carried down',
      'Date,Time,Plan\n2027-06-03,0930,Castle\n,1400,Tram 28 ride\n2027-06-04,1000,Beach',
    ],
    [
      'numbered days',
      'Day,Start,Activity\nDay 1,9h30,Castle\nDay 1,14h,Tram 28 ride\nDay 2,10h,Beach',
    ],
    ['weekdays', 'Day,Time,Activity\nThursday,9:30,Castle\n,14:00,Tram 28 ride\nFri,10:00,Beach'],
    [
      'a heading per day',
      'Day 1 – Thu 3 June\nTime,Activity\n9:30,Castle\n14:00,Tram 28 ride\nDay 2,\nTime,Activity\n10:00,Beach',
    ],
    [
      'a column per day',
      'Time,Thu 3 June,Fri 4 June\n9:30,Castle,\n10:00,,Beach\n14:00,Tram 28 ride,',
    ],
    [
      'a column per part of the day',
      'Day,Morning,Afternoon\n1,9:30 Castle,14:00 - Tram 28 ride\n2,10am Beach,-',
    ],
    ['a list in one cell', 'Date,Plan\n3 Jun,"9:30 Castle\n14:00 Tram 28 ride"\n4 Jun,10:00 Beach'],
    [
      'headers in an unknown language',
      'Päivä;Klo;Ohjelma\n3.6.2027;9:30;Castle\n3.6.2027;14:00;Tram 28 ride\n4.6.2027;10:00;Beach',
    ],
    [
      'date and time in one column',
      'Subject|Start\nCastle|2027-06-03 09:30\nTram 28 ride|2027-06-03T14:00\nBeach|06/04/2027 10:00 AM',
    ],
  ])('may have %s', (_name, text) => {
    expect(listEntries(readLines(text))).toEqual(EXPECTED_ENTRIES);
  });
});

describe('a date cell', () => {
  it.each([
    '4/6',
    '6/4/27',
    '04-06-2027',
    '4-Jun-27',
    'Fr 4.6.',
    '"Friday, June 4th, 2027"',
    '4 juin',
    '46542',
    '20270604',
    'Day 2 (4 June)',
  ])('may say %s', (cell) => {
    expect(listEntries(readLines('Date,Plan', `${cell},Beach`))).toEqual(['06-04 Beach']);
  });

  it('takes the order of day and month from the other rows', () => {
    const content = readLines('Date,Plan', '06/04/2027,Beach', '25/04/2027,Castle');

    expect(listEntries(content)).toEqual(['04-06 Beach', '04-25 Castle']);
  });

  it('is marked if nothing settles that order', () => {
    expect(readLines('Date,Plan', '09/10/2027,Beach')?.bookings[0].start.isDateOrderAmbiguous).toBe(
      true,
    );
  });

  it('that cannot be read is reported with the rows that rely on it', () => {
    const content = readLines('Date,Plan', '3 June,Castle', '31 June,Beach', ',Fado');

    expect(content?.notices).toMatchObject([{ code: 'undated_rows', rowNumbers: [3, 4] }]);
  });
});

describe('a time cell', () => {
  it.each([
    ['1-3pm', '13:00', '15:00'],
    ['11-1pm', '11:00', '13:00'],
    ['~08:30–09:00', '08:30', '09:00'],
    ['noon', '12:00', undefined],
    ['7:45:00 PM', '19:45', undefined],
    ['0.375', '09:00', undefined],
  ])('"%s" is from %s to %s', (cell, startTime, endTime) => {
    expect(readLines('Date,Time,Plan', `3 June,${cell},Beach`)?.bookings).toMatchObject([
      { start: { time: startTime }, end: { time: endTime } },
    ]);
  });

  it('in words goes into the note', () => {
    expect(readLines('Date,Time,Plan', '3 June,after lunch,Beach')?.bookings).toMatchObject([
      { start: { time: undefined }, note: 'Time: after lunch' },
    ]);
  });

  it('without pm follows the row above, with a warning', () => {
    const content = readLines('Date,Time,Plan', '3 June,11:00,Castle', ',2:30,Beach');

    expect(content?.bookings[1]).toMatchObject({
      start: { time: '14:30' },
      warnings: [{ code: 'assumed_afternoon' }],
    });
  });
});

describe('the other columns', () => {
  it('give the duration, the place and the note', () => {
    const content = readLines(
      'Date,Time,Duration,Plan,Where,Cost,Notes',
      '3 June,9:00,1h30,Tour,Castle,€15,Go early',
    );

    expect(content?.bookings).toMatchObject([
      { end: { time: '10:30' }, venueName: 'Castle', note: 'Cost: €15\nGo early' },
    ]);
  });

  it('give a flight', () => {
    const content = readLines(
      'Date,Flight,From,To,Departure,Arrival,Seat,PNR',
      '3 June,TP 1351,LHR,LIS,07:25,10:05,14A & 14B,K7P2QX',
    );

    expect(content?.bookings).toMatchObject([
      {
        type: 'flight',
        serviceNumber: 'TP 1351',
        confirmationCode: 'K7P2QX',
        seats: ['14A', '14B'],
        start: { airportCode: 'LHR', time: '07:25' },
        end: { airportCode: 'LIS', time: '10:05' },
      },
    ]);
  });

  it.each([
    ['a list of hotels', 'Hotel,Check-in,Check-out\nCasa Azul,3 June,5 June'],
    ['a number of nights', 'Name,Check in,Nights\nCasa Azul,3–5 June,2'],
    ['a hotel on each night', 'Date,Plan,Hotel\n3 June,,Casa Azul\n4 June,,Casa Azul\n5 June,,'],
    ['a merged hotel cell', 'Date,Plan,Hotel\n3 June,,Casa Azul\n4 June,,\n5 June,,'],
    ['a range of dates', 'Dates,Type,Name\n3–5 June,Hotel,Casa Azul'],
  ])('give one stay from %s', (_name, text) => {
    expect(readLines(text)?.bookings).toMatchObject([
      {
        type: 'lodging',
        name: 'Casa Azul',
        start: { date: '2027-06-03' },
        end: { date: '2027-06-05' },
      },
    ]);
  });

  it('get a warning if an unquoted comma has moved them', () => {
    expect(readLines('Date,Time,Plan', 'June 3, 2027,9:00,Castle')?.bookings).toMatchObject([
      { warnings: [{ code: 'extra_cells' }] },
    ]);
  });
});

describe('text that is no itinerary', () => {
  it.each([
    [
      'a confirmation with a table',
      'Booking reference: K7P2QX\n\nDate\tFlight\tFrom\tTo\n3 June\tTP 1351\tLHR\tLIS',
    ],
    ['labels and values', 'Hotel\tCasa Azul\nCheck-in\t3 June\nCheck-out\t5 June\nGuests\t2'],
    ['a sentence', 'Friday, 4 June, 20:00, table for two'],
  ])('is left to the reader if it is %s', (_name, text) => {
    expect(readLines(text)).toBeUndefined();
  });

  it.each([
    ['place_list', 'Title,Note,URL\nCastle,,https://www.google.com/maps/place/Castle'],
    ['table_without_dates', 'Time,Activity\n9:00,Castle'],
  ])('is refused as %s', (code, text) => {
    expect(() => readLines(text)).toThrow(code);
  });
});

describe('a workbook', () => {
  it('is read with its date cells, time cells and merged dates', async () => {
    const workbook = buildWorkbook({
      Plan: [
        ['Date', 'Time', 'Plan'],
        [new Date('2027-06-03'), 9.5 / 24, 'Castle'],
        [null, 14 / 24, 'Tram 28 ride'],
        [new Date('2027-06-04'), 10 / 24, 'Beach'],
      ],
    });

    expect(listEntries(await readWorkbookItinerary(workbook, TRIP_DATES))).toEqual(
      EXPECTED_ENTRIES,
    );
  });

  it('may have a sheet per day', async () => {
    const workbook = buildWorkbook({
      'Day 1': [
        ['9:30', 'Castle'],
        ['14:00', 'Tram 28 ride'],
      ],
      '4 June': [
        ['Time', 'Plan'],
        ['10:00', 'Beach'],
      ],
    });

    expect(listEntries(await readWorkbookItinerary(workbook, TRIP_DATES))).toEqual(
      EXPECTED_ENTRIES,
    );
  });

  it('names the sheets that it skips', async () => {
    const workbook = buildWorkbook({
      Budget: [
        ['Date', 'Item', 'Amount'],
        ['3 June', 'Tickets', 30],
      ],
      Plan: [
        ['Date', 'Plan'],
        ['4 June', 'Beach'],
      ],
    });

    expect(await readWorkbookItinerary(workbook, TRIP_DATES)).toMatchObject({
      bookings: [{ name: 'Beach' }],
      notices: [{ code: 'skipped_sheets', sheetNames: ['Budget'] }],
    });
  });
});

it.each([
  ['Date\tPlan\n4 June\tBeach', true],
  ['When, and where, is lunch?\nOn 4 June, I mean', false],
])('tells whether the message "%s" is a table', (text, isTable) => {
  expect(isPastedTable(text)).toBe(isTable);
});
