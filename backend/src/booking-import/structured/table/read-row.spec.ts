import { describe, expect, it } from 'vitest';
import { listEntries, readLines } from '../../../../test/support/read-table.ts';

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

  it('that would end lunch at night is on a 12-hour clock, even beside 24-hour times', () => {
    const content = readLines('Date,Time,Plan', '3 June,12.30-1.30,Lunch', ',19:00,Fado');

    expect(content?.bookings[0].end.time).toBe('13:30');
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
