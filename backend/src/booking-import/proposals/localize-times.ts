import {
  convertTimeToMinutes,
  convertToInstant,
  convertToWallClock,
  isJourney,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  type LocalDate,
  type LocalTime,
} from '@daybyday/core';
import type { BookingEndpoint } from '../booking-reader.ts';
import type { ResolvedBooking, ResolvedEndpoint } from './resolved-booking.ts';

/** The zone for a time whose own location is unknown. */
export interface AssumedZone {
  timezone: string;
  /** False if the traveller may be in another zone at that time. */
  isCertain: boolean;
}

const MAX_OFFSET_MINUTES = 13 * 60;

/** To name a zone for a bare offset. The well-known zones come first. */
const OFFSET_TIMEZONES = [
  ...['London', 'Paris', 'Athens', 'Istanbul'].map((city) => `Europe/${city}`),
  ...['New_York', 'Chicago', 'Denver', 'Los_Angeles', 'Sao_Paulo'].map((city) => `America/${city}`),
  ...['Dubai', 'Kolkata', 'Bangkok', 'Singapore', 'Tokyo'].map((city) => `Asia/${city}`),
  'Australia/Sydney',
  'UTC',
  ...Intl.supportedValuesOf('timeZone'),
];

export function getOffsetMinutes(date: LocalDate, time: LocalTime, timezone: string): number {
  return (
    (convertToInstant(date, time, 'UTC') - convertToInstant(date, time, timezone)) / MS_PER_MINUTE
  );
}

function findZoneForOffset(
  { date, time, utcOffsetMinutes }: BookingEndpoint,
  tripZone: string,
): string | undefined {
  if (!date || !time || utcOffsetMinutes === undefined) {
    return undefined;
  }

  return [tripZone, ...OFFSET_TIMEZONES].find(
    (zone) => getOffsetMinutes(date, time, zone) === utcOffsetMinutes,
  );
}

/** Returns the one offset at which the text prints both the start and the end, if there is one. */
function inferOffsetMinutes(
  utcTimes: readonly LocalTime[],
  printedTimes: ReadonlySet<LocalTime>,
): number | undefined {
  const [startOffsets, endOffsets = []] = utcTimes.map((utcTime) =>
    [...printedTimes].map((time) => {
      const minutes =
        (convertTimeToMinutes(time) - convertTimeToMinutes(utcTime) + MINUTES_PER_DAY) %
        MINUTES_PER_DAY;
      return minutes > MAX_OFFSET_MINUTES ? minutes - MINUTES_PER_DAY : minutes;
    }),
  );
  const offsets = startOffsets.filter((offset) => offset % 30 === 0 && endOffsets.includes(offset));
  return offsets.length === 1 ? offsets[0] : undefined;
}

function convertFromUtc<Endpoint extends ResolvedEndpoint>(
  endpoint: Endpoint,
  fallbackZone: string,
): Endpoint {
  const { date, time, isUtc, timezone = fallbackZone } = endpoint;
  return isUtc && date && time
    ? {
        ...endpoint,
        timezone,
        ...convertToWallClock(convertToInstant(date, time, 'UTC'), timezone),
      }
    : endpoint;
}

function listTimes({ start, end }: ResolvedBooking): LocalTime[] {
  return [start.time, end.time].filter((time) => time !== undefined);
}

function countPrintedTimes(reading: ResolvedBooking): number {
  const printedTimes = new Set(reading.printedTimes);
  return listTimes(reading).filter((time) => printedTimes.has(time)).length;
}

/** Many senders put a "Z" after a local time, so the times that the source prints decide. */
function isPrintedAsLocal(booking: ResolvedBooking, convertedBooking: ResolvedBooking): boolean {
  const times = listTimes(booking);
  const [writtenCount, convertedCount] = [booking, convertedBooking].map(countPrintedTimes);
  // A person's own notes mention other times too, so one of two is no evidence.
  const minCount = booking.isPlanEntry && !booking.confirmationCode ? times.length : 1;
  return (
    Boolean(booking.printedTimes?.includes(times[0])) &&
    writtenCount >= minCount &&
    writtenCount > convertedCount
  );
}

function resolveUtcTimes(booking: ResolvedBooking, assumedZone: AssumedZone): ResolvedBooking {
  const { start, end } = booking;
  const printedTimes = new Set(booking.printedTimes);
  const utcOffsetMinutes = inferOffsetMinutes(listTimes(booking), printedTimes);
  const startZone =
    start.timezone ??
    findZoneForOffset({ ...start, utcOffsetMinutes }, assumedZone.timezone) ??
    assumedZone.timezone;
  const convertedBooking = {
    ...booking,
    start: convertFromUtc(start, startZone),
    end: convertFromUtc(end, startZone),
  };
  if (isPrintedAsLocal(booking, convertedBooking) || utcOffsetMinutes === 0) {
    return booking;
  }
  const isZoneKnown = (side: 'start' | 'end'): boolean =>
    !booking[side].isUtc ||
    Boolean(booking[side].timezone) ||
    printedTimes.has(convertedBooking[side].time ?? '');
  const isConfirmed = booking.isOffsetUnreliable
    ? countPrintedTimes(convertedBooking) > 0
    : assumedZone.isCertain ||
      (isZoneKnown('start') && (!isJourney(booking) || booking.isRental || isZoneKnown('end')));
  return isConfirmed
    ? convertedBooking
    : { ...convertedBooking, warnings: [...booking.warnings, { code: 'times_in_utc' }] };
}

function convertFromOffset(endpoint: ResolvedEndpoint): ResolvedEndpoint {
  const { date, time, timezone, utcOffsetMinutes } = endpoint;
  if (!date || !time || !timezone || utcOffsetMinutes === undefined) {
    return endpoint;
  }
  const instant = convertToInstant(date, time, 'UTC') - utcOffsetMinutes * MS_PER_MINUTE;
  return { ...endpoint, ...convertToWallClock(instant, timezone) };
}

/** An offset that is not the location's marks either another clock or a mislabelled local time. */
function resolveOffsetTimes(booking: ResolvedBooking): ResolvedBooking {
  const [start, end] = [booking.start, booking.end].map(convertFromOffset);
  if (start.time === booking.start.time && end.time === booking.end.time) {
    return booking;
  }
  const convertedBooking = { ...booking, start, end };
  const [writtenCount, convertedCount] = [booking, convertedBooking].map(countPrintedTimes);
  if (writtenCount !== convertedCount) {
    return writtenCount > convertedCount ? booking : convertedBooking;
  }
  return {
    ...(booking.isOffsetUnreliable ? booking : convertedBooking),
    warnings: [...booking.warnings, { code: 'times_in_other_zone' }],
  };
}

/** Cities share names, so a city's zone counts only if it is within an hour of a stated offset. */
function chooseZone(
  endpoint: ResolvedEndpoint,
  nearbyZone: string,
  isNearby: boolean,
): string | undefined {
  const { date, time, utcOffsetMinutes, timezone, city } = endpoint;
  if (timezone || !date || !time || utcOffsetMinutes === undefined) {
    return timezone ?? city?.timezone;
  }
  if (city && Math.abs(getOffsetMinutes(date, time, city.timezone) - utcOffsetMinutes) <= 60) {
    return city.timezone;
  }
  return isNearby ? nearbyZone : findZoneForOffset(endpoint, nearbyZone);
}

/** Puts both ends on their local clocks. */
export function localizeTimes(booking: ResolvedBooking, assumedZone: AssumedZone): ResolvedBooking {
  const { start, end } = booking;
  // The offset in a calendar is its owner's, so it does not move an entry out of the trip's zone.
  const isNearby = assumedZone.isCertain && Boolean(booking.isPlanEntry);
  const startZone = chooseZone(start, assumedZone.timezone, isNearby);
  const endZone = isJourney(booking)
    ? chooseZone(end, startZone ?? assumedZone.timezone, isNearby)
    : startZone;
  const zonedBooking = {
    ...booking,
    start: { ...start, timezone: startZone },
    end: { ...end, timezone: endZone },
  };
  const hasUtcTime = [start, end].some(({ isUtc, time }) => isUtc && time);
  return hasUtcTime ? resolveUtcTimes(zonedBooking, assumedZone) : resolveOffsetTimes(zonedBooking);
}
