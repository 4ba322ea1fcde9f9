import { describe, expect, it } from 'vitest';
import type { OpeningHours } from '../schemas/index.ts';
import { findClosure } from './find-closure.ts';

function findThursdayClosure(hours: OpeningHours, startTime: string | null, durationMin = 60) {
  return findClosure(hours, {
    date: '2027-06-03',
    startTime,
    durationMin,
    timezone: 'Europe/Lisbon',
  });
}

describe('findClosure', () => {
  it.each([
    ['from opening to closing time', { thu: '10:00-11:00' }, '10:00'],
    ['in the second range of a day', { thu: '10:00-13:00,15:00-19:00' }, '15:00'],
    ['that ends with the hours at midnight', { thu: '10:00-00:00', fri: 'closed' }, '23:00'],
    ['in hours that run past midnight', { thu: '20:00-02:00', fri: 'closed' }, '23:45'],
    ["in the previous day's hours past midnight", { wed: '20:00-02:00', thu: 'closed' }, '00:30'],
    [
      'across midnight at a place that never closes',
      { thu: '00:00-24:00', fri: '00:00-00:00' },
      '23:30',
    ],
    ['on a day with unknown hours', { mon: 'closed' }, '04:00'],
    ['without a time on an open day', { thu: '10:00-10:30' }, null],
  ])('accepts a visit %s', (_, hours, startTime) => {
    expect(findThursdayClosure(hours, startTime)).toBeNull();
  });

  it.each(['12:00', null])('reports a closed day for start time %s', (startTime) => {
    expect(findThursdayClosure({ wed: '20:00-02:00', thu: 'closed' }, startTime)?.reason).toBe(
      'closed_all_day',
    );
  });

  it.each([
    ['09:30', { reason: 'opens_later', time: '10:00', excessMinutes: 30 }],
    ['12:15', { reason: 'closes_earlier', time: '13:00', excessMinutes: 15 }],
    ['13:30', { reason: 'opens_later', time: '15:00', excessMinutes: 90 }],
    ['20:00', { reason: 'closes_earlier', time: '19:00', excessMinutes: 120 }],
  ])('names the limit that a visit at %s breaks', (startTime, expectedClosure) => {
    expect(findThursdayClosure({ thu: '10:00-13:00,15:00-19:00' }, startTime)).toEqual(
      expectedClosure,
    );
  });

  it('names a closing time after midnight', () => {
    expect(findThursdayClosure({ thu: '20:00-01:00', fri: 'closed' }, '23:00', 180)).toMatchObject({
      time: '01:00',
    });
  });

  it('counts elapsed minutes on the night that the clocks go forward', () => {
    const visit = {
      date: '2027-03-27',
      startTime: '23:00',
      durationMin: 300,
      timezone: 'Europe/Madrid',
    };

    expect(findClosure({ sat: '22:00-04:00', sun: 'closed' }, visit)?.excessMinutes).toBe(60);
  });
});
