import { createFormatters } from './create-formatters';
import { formatCompactDuration, formatTimezone } from './text';

const BRITISH_SETTINGS = {
  locale: 'en-GB',
  timezone: 'Pacific/Auckland',
  currency: 'GBP',
  uses24HourClock: true,
  usesMetricSystem: true,
  usesCelsius: true,
};
const british = createFormatters(BRITISH_SETTINGS);
const american = createFormatters({
  locale: 'en-US',
  timezone: 'America/Chicago',
  currency: 'USD',
  uses24HourClock: false,
  usesMetricSystem: false,
  usesCelsius: false,
});

describe('createFormatters', () => {
  it("shows the same date in every device zone, in the locale's order", () => {
    expect(british.formatDate('2027-06-20')).toBe('20 Jun');
    expect(american.formatDate('2027-06-20')).toBe('Jun 20');
  });

  it.each([
    ['en-GB', '2027-06-03', '2027-06-05', '3–5 Jun'],
    ['en-US', '2027-06-03', '2027-06-05', 'Jun 3–5'],
    ['ja-JP', '2027-06-03', '2027-06-05', '6月3–5日'],
    ['ja-JP', '2027-06-03', '2027-06-06', '6月3日 – 6月6日'],
    ['en-GB', '2027-06-30', '2027-07-02', '30 Jun – 2 Jul'],
    ['en-GB', '2027-06-03', '2027-06-03', '3 Jun'],
  ])('formats a range in %s from %s to %s as %s', (locale, startDate, endDate, expectedText) => {
    const { formatDateRange } = createFormatters({ ...BRITISH_SETTINGS, locale });

    expect(formatDateRange(startDate, endDate)).toBe(expectedText);
  });

  it('gives both years of a range across New Year', () => {
    expect(british.formatDateRange('2027-12-30', '2028-01-02', { hasYear: true })).toBe(
      '30 Dec 2027 – 2 Jan 2028',
    );
  });

  it("follows the device's clock format", () => {
    expect(british.formatTime('00:05')).toBe('00:05');
    expect(american.formatTime('00:05')).toMatch(/^12:05\sAM$/);
  });

  it('shows noon as 12 on a 12-hour clock in a 24-hour locale', () => {
    const { formatTime } = createFormatters({ ...BRITISH_SETTINGS, uses24HourClock: false });

    expect(formatTime('12:30')).toMatch(/^12:30\spm$/i);
  });

  it('shows an instant on the wall clock of the given zone', () => {
    expect(british.formatInstant(Date.parse('2027-06-21T05:00:00Z'), 'America/Anchorage')).toBe(
      '20 Jun, 21:00',
    );
  });

  it.each([
    [120, '120 m', '390 ft'],
    [996, '1 km', '0.6 mi'],
    [8_340, '8.3 km', '5.2 mi'],
    [1_585_400, '1,585 km', '985 mi'],
  ])('formats %d metres as %s or %s', (meters, metricText, imperialText) => {
    expect(british.formatDistance(meters)).toBe(metricText);
    expect(american.formatDistance(meters)).toBe(imperialText);
  });

  it("formats a temperature on the device's scale", () => {
    expect(british.formatTemperature(-0.4)).toBe('0°');
    expect(american.formatTemperature(26)).toBe('79°');
  });
});

describe('formatCompactDuration', () => {
  it.each([
    [45, '45m'],
    [120, '2h'],
    [125, '2h05'],
  ])('formats %d minutes as %s', (minutes, expectedText) => {
    expect(formatCompactDuration(minutes)).toBe(expectedText);
  });
});

describe('formatTimezone', () => {
  it('names a zone after its city', () => {
    expect(formatTimezone('America/Argentina/Buenos_Aires')).toBe('Buenos Aires time');
  });
});
