import { TZDate, tzOffset, tzScan } from '@date-fns/tz';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MS_PER_MINUTE } from './clock-times.ts';
import {
  convertMinutesToInstant,
  convertToInstant,
  convertToWallClock,
  isValidTimezone,
} from './timezones.ts';

describe('isValidTimezone', () => {
  it.each(['Asia/Calcutta', 'Asia/Kolkata', 'UTC'])('accepts %s', (timezone) => {
    expect(isValidTimezone(timezone)).toBe(true);
  });

  it.each(['', 'Europe/Atlantis', '+01:00'])('rejects "%s"', (timezone) => {
    expect(isValidTimezone(timezone)).toBe(false);
  });
});

describe('convertToInstant', () => {
  it('reads the time on the wall clock of the zone', () => {
    expect(convertToInstant('2027-06-20', '21:00', 'America/Anchorage')).toBe(
      Date.parse('2027-06-21T05:00Z'),
    );
  });

  it('moves a skipped time forward', () => {
    expect(convertToInstant('2027-03-28', '02:30', 'Europe/Madrid')).toBe(
      Date.parse('2027-03-28T03:30+02:00'),
    );
  });

  it('takes the first occurrence of a repeated time', () => {
    expect(convertToInstant('2027-10-31', '02:30', 'Europe/Madrid')).toBe(
      Date.parse('2027-10-31T02:30+02:00'),
    );
  });
});

describe('convertMinutesToInstant', () => {
  it('reads minutes beyond midnight on the wall clock of the next date', () => {
    expect(convertMinutesToInstant('2027-03-27', 28 * 60, 'Europe/Madrid')).toBe(
      Date.parse('2027-03-28T04:00+02:00'),
    );
  });
});

describe('convertToWallClock', () => {
  it('ignores the zone of the device', () => {
    expect(convertToWallClock(Date.parse('2027-06-21T05:00Z'), 'America/Anchorage')).toEqual({
      date: '2027-06-20',
      time: '21:00',
    });
  });
});

describe.each([
  'Europe/Lisbon',
  'America/New_York',
  'America/Santiago',
  'America/St_Johns',
  'America/Havana',
  'Africa/Casablanca',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
])('conversion in %s', (timezone) => {
  const start = new Date('2024-01-01T00:00Z');
  const end = new Date('2031-01-01T00:00Z');
  const clockChanges = tzScan(timezone, { start, end }).map(({ date }) => date.getTime());
  const instants = fc
    .oneof(
      fc.tuple(
        fc.constant(start.getTime()),
        fc.nat((end.getTime() - start.getTime()) / MS_PER_MINUTE),
      ),
      fc.tuple(
        fc.constantFrom(start.getTime(), ...clockChanges),
        fc.integer({ min: -180, max: 180 }),
      ),
    )
    .map(([instant, minutes]) => instant + minutes * MS_PER_MINUTE);
  const getWallClockMs = (instant: number) =>
    instant + tzOffset(timezone, new Date(instant)) * MS_PER_MINUTE;

  it('gives the wall clock that @date-fns/tz gives', () => {
    const property = fc.property(instants, (instant) => {
      const { date, time } = convertToWallClock(instant, timezone);

      expect(`${date}T${time}`).toBe(new TZDate(instant, timezone).toISOString().slice(0, 16));
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('gives the first instant at which @date-fns/tz shows that wall clock', () => {
    const property = fc.property(instants, (instant) => {
      const wallClock = new Date(getWallClockMs(instant)).toISOString();
      const expectedInstant = [60, 30, 0]
        .map((minutes) => instant - minutes * MS_PER_MINUTE)
        .find((candidate) => getWallClockMs(candidate) === getWallClockMs(instant));

      expect(convertToInstant(wallClock.slice(0, 10), wallClock.slice(11, 16), timezone)).toBe(
        expectedInstant,
      );
    });

    fc.assert(property, { seed: 2, numRuns: 300 });
  });
});
