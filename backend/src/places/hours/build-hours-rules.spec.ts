import { getOpeningHours, getWeekday } from '@daybyday/core';
import { describe, expect, it } from 'vitest';
import { buildHoursRules } from './build-hours-rules.ts';

function getDayHours(expression, date, countryCode = 'IT') {
  const hoursRules = buildHoursRules(expression, { year: 2027, countryCode });
  return getOpeningHours({ hoursRules }, date)[getWeekday(date)];
}

describe('buildHoursRules', () => {
  it('returns no rule for hours that are the same every week', () => {
    expect(buildHoursRules('Tu-Su 09:00-17:00', { year: 2027, countryCode: 'IT' })).toEqual([]);
  });

  it.each([
    ['Tu-Su 09:00-16:30; Apr-Sep Tu-Su 09:00-19:00', '2027-01-12', '09:00-16:30'],
    ['Tu-Su 09:00-16:30; Apr-Sep Tu-Su 09:00-19:00', '2031-09-30', '09:00-19:00'],
    ['Tu-Su 09:00-16:30; Apr-Sep Tu-Su 09:00-19:00', '2027-06-14', 'closed'],
    ['Nov-Feb 08:30-16:30; Mar,Oct 08:30-17:30', '2028-02-29', '08:30-16:30'],
    ['Nov-Feb 08:30-16:30; Mar,Oct 08:30-17:30', '2027-10-01', '08:30-17:30'],
    ['Apr 15-Nov 05 10:00-17:00', '2027-04-14', 'closed'],
    ['Apr 15-Nov 05 10:00-17:00', '2027-11-05', '10:00-17:00'],
    ['Apr 15-Nov 05 10:00-17:00', '2027-11-06', 'closed'],
    ['10:00-17:00; Dec 25 off', '2027-12-25', 'closed'],
    ['10:00-17:00; Dec 25 off', '2027-12-26', '10:00-17:00'],
    ['10:00-17:00; Dec 24-26 off', '2027-12-26', 'closed'],
    ['10:00-17:00; Dec 29-Jan 03 off', '2028-01-02', 'closed'],
    ['10:00-17:00; PH off', '2027-06-02', 'closed'],
    ['10:00-17:00; PH off', '2027-06-03', '10:00-17:00'],
    ['Mo-Sa 10:00-17:00; Su,PH 10:00-13:00', '2028-06-02', '10:00-13:00'],
    ['Mo-Sa 09:00-18:00; Su[-1] 09:00-14:00', '2027-06-27', '09:00-14:00'],
    ['Mo-Sa 09:00-18:00; Su[-1] 09:00-14:00', '2027-06-20', 'closed'],
    ['Oct-Mar Mo-Fr 09:00-16:00, Apr-Sep Mo-Fr 09:00-19:00', '2027-06-15', '09:00-19:00'],
  ])('reads "%s" on %s as %s', (expression, date, expectedHours) => {
    expect(getDayHours(expression, date)).toBe(expectedHours);
  });

  it('keeps the ordinary hours where the holidays are unknown', () => {
    expect(getDayHours('10:00-17:00; PH off', '2027-06-02', 'AQ')).toBe('10:00-17:00');
  });
});
