import { afterEach, describe, expect, it, vi } from 'vitest';
import { EQUIVALENT_TIMEZONES } from './equivalent-timezones.ts';
import { convertToWallClock } from './timezones.ts';

const INSTANTS = [Date.parse('2027-01-15T12:00Z'), Date.parse('2027-07-15T12:00Z')];

/** Returns the module, with an empty cache, on a runtime that lacks every recent zone. */
async function importOnOldRuntime() {
  const { DateTimeFormat } = Intl;
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    if (EQUIVALENT_TIMEZONES.has(options.timeZone)) {
      throw new RangeError('Invalid timezone name');
    }
    return new DateTimeFormat(locale, options);
  });
  vi.resetModules();
  return import('./timezones.ts');
}

afterEach(() => vi.restoreAllMocks());

describe('a zone that the runtime lacks', () => {
  it.each([...EQUIVALENT_TIMEZONES.keys()])('%s keeps its times', async (timezone) => {
    const expectedClocks = INSTANTS.map((instant) => convertToWallClock(instant, timezone));
    const oldRuntime = await importOnOldRuntime();

    const clocks = INSTANTS.map((instant) => oldRuntime.convertToWallClock(instant, timezone));

    expect(clocks).toEqual(expectedClocks);
  });
});
