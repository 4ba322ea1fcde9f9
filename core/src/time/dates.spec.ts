import { describe, expect, it } from 'vitest';
import { addDaysToDate, countDaysBetween, getWeekday, listDates } from './dates.ts';

describe('addDaysToDate', () => {
  it.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-03-01', -1, '2027-02-28'],
  ])('moves %s by %i to %s', (date, dayCount, expectedDate) => {
    expect(addDaysToDate(date, dayCount)).toBe(expectedDate);
  });
});

describe('countDaysBetween', () => {
  it('counts calendar days across a clock change', () => {
    expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
  });

  it('is negative when the end date is earlier', () => {
    expect(countDaysBetween('2027-06-05', '2027-06-03')).toBe(-2);
  });
});

describe('listDates', () => {
  it('includes both ends', () => {
    expect(listDates('2027-06-30', '2027-07-02')).toEqual([
      '2027-06-30',
      '2027-07-01',
      '2027-07-02',
    ]);
  });
});

describe('getWeekday', () => {
  it.each([
    ['2027-06-06', 'sun'],
    ['2027-06-07', 'mon'],
  ])('maps %s to %s', (date, expectedWeekday) => {
    expect(getWeekday(date)).toBe(expectedWeekday);
  });
});
