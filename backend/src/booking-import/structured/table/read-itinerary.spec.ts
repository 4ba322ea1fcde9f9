import { describe, expect, it } from 'vitest';
import { TRIP_DATES } from '../../../../test/support/booking-files.ts';
import { buildWorkbook } from '../../../../test/support/build-workbook.ts';
import { listEntries, readLines } from '../../../../test/support/read-table.ts';
import { isPastedTable, readWorkbookItinerary } from './read-itinerary.ts';

const EXPECTED_ENTRIES = ['06-03 09:30 Castle', '06-03 14:00 Tram 28 ride', '06-04 10:00 Beach'];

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
      'Day,Start,Activity\nDay 1,9h30,Castle\nDay 1,à 14h,Tram 28 ride\nDay 2,ore 10,Beach',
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
    [
      'Markdown',
      '| Day | Time | Plan |\n|---|---|---|\n| **Day 1** | 9:30 | Castle |\n| | 14:00 | Tram 28 ride |\n| **Day 2** | 10:00 | Beach |',
    ],
    [
      'serial numbers',
      'Start,Title\n46541.395833,Castle\n46541.583333,Tram 28 ride\n46542.416667,Beach',
    ],
  ])('may have %s', (_name, text) => {
    expect(listEntries(readLines(text))).toEqual(EXPECTED_ENTRIES);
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
