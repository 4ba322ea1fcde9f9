import { describe, expect, it } from 'vitest';
import { convertMinutesToTime, convertTimeToMinutes, shiftTime } from './clock-times.ts';

describe('convertTimeToMinutes', () => {
  it('counts the minutes from midnight', () => {
    expect(convertTimeToMinutes('23:59')).toBe(1_439);
  });
});

describe('convertMinutesToTime', () => {
  it('pads the hour and the minute', () => {
    expect(convertMinutesToTime(65)).toBe('01:05');
  });

  it.each([-1, 1_440, 1.5])('rejects minuteOfDay %d', (minuteOfDay) => {
    expect(() => convertMinutesToTime(minuteOfDay)).toThrow(RangeError);
  });
});

describe('shiftTime', () => {
  it('adds the offset', () => {
    expect(shiftTime('10:30', 45)).toBe('11:15');
  });

  it.each([
    ['00:10', -45, '00:00'],
    ['23:30', 45, '23:59'],
  ])('clamps %s plus %d minutes to %s', (time, offsetMinutes, expectedTime) => {
    expect(shiftTime(time, offsetMinutes)).toBe(expectedTime);
  });
});
