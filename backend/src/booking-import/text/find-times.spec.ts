import { describe, expect, it } from 'vitest';
import { findTimes } from './find-times.ts';

describe('findTimes', () => {
  it.each([
    ['7:05', '07:05'],
    ['19h45', '19:45'],
    ['7.45 p.m.', '19:45'],
    ['8:30 p. m.', '20:30'],
    ['7pm', '19:00'],
    ['5:40p', '17:40'],
    ['12 noon', '12:00'],
    ['12:30 AM', '00:30'],
    ['12:15 PM', '12:15'],
    ['2027-06-03T19:45:00+02:00', '19:45'],
  ])('reads "%s" as %s', (text, time) => {
    expect(findTimes(text)).toMatchObject([{ time }]);
  });

  it.each(['€19.45', '2h15m', '25:10', '09:10 UTC', '3 American dollars'])(
    'finds no local time in "%s"',
    (text) => {
      expect(findTimes(text)).toEqual([]);
    },
  );
});
