import { expect, it } from 'vitest';
import { buildDailyHours } from '../../test/places.ts';
import { getOpeningHours } from './get-opening-hours.ts';

it('returns the weekly hours of a place that has no rules', () => {
  const openingHours = buildDailyHours('09:00-17:00');

  expect(getOpeningHours({ openingHours }, '2027-06-03')).toBe(openingHours);
});

it("gives the day before a season's start its own hours", () => {
  const hoursRules = [
    { dateRanges: null, hours: buildDailyHours('18:00-02:00') },
    { dateRanges: [['06-03', '08-31']], hours: buildDailyHours('closed') },
  ];

  expect(getOpeningHours({ hoursRules }, '2027-06-03')).toMatchObject({
    wed: '18:00-02:00',
    thu: 'closed',
  });
});
