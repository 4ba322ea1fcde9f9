import {
  convertToWallClock,
  DEFAULT_TEXT_FORMATTERS,
  type Instant,
  type LocalDate,
  type LocalTime,
} from '@daybyday/core';
import type { RegionalSettings } from '../platform/device-services';

/** The examples are for `en-GB` with metric units and a 24-hour clock. */
export interface Formatters {
  /** "3 Jun". */
  formatDate(date: LocalDate): string;
  /** "Thu 3 Jun". */
  formatDayAndDate(date: LocalDate): string;
  /** "Day 1 · Thu 3 Jun". */
  formatDayTitle(day: { index: number; date: LocalDate }): string;
  /** "Thursday, 3 June 2027". */
  formatFullDate(date: LocalDate): string;
  /** "Thu 3". */
  formatShortDay(date: LocalDate): string;
  /** "Thursday". */
  formatWeekday(date: LocalDate): string;
  /** "3–5 Jun", "30 Jun – 2 Jul", or with `hasYear` "3–5 Jun 2027". */
  formatDateRange(startDate: LocalDate, endDate: LocalDate, options?: { hasYear: boolean }): string;
  /** "15:00". */
  formatTime(time: LocalTime): string;
  /** "3 Jun, 15:00" on the wall clock of `timezone`, which defaults to the device's. */
  formatInstant(instant: Instant, timezone?: string): string;
  /** "30 min", "7 h", "6 h 35 min". */
  formatDuration(minutes: number): string;
  /** "370 m", "8.3 km". */
  formatDistance(meters: number): string;
  /** "26°". */
  formatTemperature(celsius: number): string;
}

type DateFormatter = (isoString: string) => string;

const METERS_PER_MILE = 1_609.344;
const METERS_PER_FOOT = 0.3048;

/** Formats in UTC, so the device's zone has no effect. Caches results: Intl is slow on Hermes. */
function createDateFormatter(locale: string, options: Intl.DateTimeFormatOptions): DateFormatter {
  const textByInput = new Map<string, string>();
  let formatter: Intl.DateTimeFormat | undefined;
  return (isoString) => {
    formatter ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    const text = textByInput.get(isoString) ?? formatter.format(Date.parse(isoString));
    textByInput.set(isoString, text);
    return text;
  };
}

/** Hermes lacks `formatRange`, so within one month the first day is put before the last one. */
function formatRange(formatDate: DateFormatter, startDate: LocalDate, endDate: LocalDate): string {
  const endText = formatDate(endDate);
  if (startDate === endDate) {
    return endText;
  }
  const [startDay, endDay] = [startDate, endDate].map((date) => String(Number(date.slice(8))));
  const endDayPattern = new RegExp(`\\b${endDay}\\b`);
  const differsInDayOnly =
    startDay !== endDay && endText.replace(endDayPattern, startDay) === formatDate(startDate);
  return differsInDayOnly
    ? endText.replace(endDayPattern, `${startDay}–${endDay}`)
    : `${formatDate(startDate)} – ${endText}`;
}

function createDistanceFormatter({
  locale,
  usesMetricSystem,
}: RegionalSettings): Formatters['formatDistance'] {
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const [smallUnit, largeUnit] = usesMetricSystem
    ? [
        { symbol: 'm', meters: 1 },
        { symbol: 'km', meters: 1_000 },
      ]
    : [
        { symbol: 'ft', meters: METERS_PER_FOOT },
        { symbol: 'mi', meters: METERS_PER_MILE },
      ];
  return (meters) => {
    const smallValue = Math.round(meters / smallUnit.meters / 10) * 10;
    if (smallValue < 1_000) {
      return `${numberFormat.format(smallValue)} ${smallUnit.symbol}`;
    }
    const largeValue = meters / largeUnit.meters;
    const roundedValue = largeValue < 100 ? largeValue : Math.round(largeValue);
    return `${numberFormat.format(roundedValue)} ${largeUnit.symbol}`;
  };
}

export function createFormatters(settings: RegionalSettings): Formatters {
  const { locale, uses24HourClock, usesCelsius } = settings;
  const dayAndMonth = { day: 'numeric', month: 'short' } as const;
  const formatDate = createDateFormatter(locale, dayAndMonth);
  const formatDateWithYear = createDateFormatter(locale, { ...dayAndMonth, year: 'numeric' });
  const formatDayAndDate = createDateFormatter(locale, { ...dayAndMonth, weekday: 'short' });
  const formatShortWeekday = createDateFormatter(locale, { weekday: 'short' });
  const formatClock = createDateFormatter(locale, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: 'h12',
  });
  const formatTime = (time: LocalTime): string =>
    uses24HourClock ? time : formatClock(`1970-01-01T${time}:00Z`);
  return {
    formatDate,
    formatDayAndDate,
    formatDayTitle: ({ index, date }) => `Day ${index + 1} · ${formatDayAndDate(date)}`,
    formatFullDate: createDateFormatter(locale, {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    }),
    formatShortDay: (date) => `${formatShortWeekday(date)} ${Number(date.slice(8))}`,
    formatWeekday: createDateFormatter(locale, { weekday: 'long' }),
    formatDateRange: (startDate, endDate, options) =>
      formatRange(options?.hasYear ? formatDateWithYear : formatDate, startDate, endDate),
    formatTime,
    formatInstant: (instant, timezone = settings.timezone) => {
      const { date, time } = convertToWallClock(instant, timezone);
      return `${formatDate(date)}, ${formatTime(time)}`;
    },
    formatDuration: DEFAULT_TEXT_FORMATTERS.formatDuration,
    formatDistance: createDistanceFormatter(settings),
    formatTemperature: (celsius) => `${Math.round(usesCelsius ? celsius : celsius * 1.8 + 32)}°`,
  };
}
