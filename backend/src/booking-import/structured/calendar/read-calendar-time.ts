import { isValidTimezone } from '@daybyday/core';
import type ICAL from 'ical.js';
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';
import type { BookingEndpoint } from '../../booking-reader.ts';
import { getOffsetMinutes } from '../../proposals/localize-times.ts';
import { createComparisonKey } from '../../text/normalize-text.ts';
import { parseDateTime } from '../../text/parse-date-time.ts';

export type Component = InstanceType<typeof ICAL.Component>;
export type Property = InstanceType<typeof ICAL.Property>;
export type Time = InstanceType<typeof ICAL.Time>;

/** Some programs put a path before the name: `/mozilla.org/20050126_1/Europe/Berlin`. */
const IANA_SUFFIX = /(?:Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/.+$/;
/** The runtime accepts some of these, but takes "BST" for Bangladesh. */
const AMBIGUOUS_ABBREVIATION = /^(?![CEW]ET)[A-Z]{3}$/i;
const FIXED_OFFSET = /^(?:UTC|GMT) ?([+-][\d:]+)$/i;

/** Gives "Eastern Standard Time", "Eastern Daylight Time" and "(UTC-05:00) Eastern Time" one key. */
function createWindowsKey(name: string): string {
  return createComparisonKey(
    name.replace(/\(UTC[^)]*\)|\(GMT[^)]*\)|\(US & Canada\)|standard|daylight|summer/gi, ''),
  );
}

const ZONE_BY_WINDOWS_KEY = new Map<string, string>(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === '001').map(
    ({ windowsName, iana }) => [createWindowsKey(windowsName), iana[0]],
  ),
);

/** Finds the zone of a Windows name, or of its label "(UTC+01:00) Amsterdam, Berlin, Bern". */
function findWindowsZone(zoneId: string): string | undefined {
  const cityKeys = zoneId.split(/[,)]/).map(createComparisonKey);
  return (
    ZONE_BY_WINDOWS_KEY.get(createWindowsKey(zoneId)) ??
    Intl.supportedValuesOf('timeZone').find((zone) =>
      cityKeys.includes(createComparisonKey(zone.split('/').at(-1))),
    )
  );
}

/** ical.js treats a TZID without a VTIMEZONE as floating time, so the parameter is read here. */
export function getZoneId(property: Property): string {
  return String(property.getParameter('tzid') ?? '').trim();
}

/**
 * Reads `time`, a value of `property`. The owner's zone and a Windows zone give only an offset,
 * because they say on which clock the entry was written and not where it happens. An unknown zone
 * gives neither.
 */
export function readCalendarTime(property: Property, time: Time): BookingEndpoint {
  const endpoint = parseDateTime(time.toString());
  const zoneId = getZoneId(property);
  if (!endpoint.date || !endpoint.time || endpoint.isUtc || !zoneId) {
    return endpoint;
  }
  if (/(?:^|\/)(?:UTC|GMT|Z)$/i.test(zoneId)) {
    return { ...endpoint, isUtc: true };
  }
  const timezone = IANA_SUFFIX.exec(zoneId)?.[0] ?? zoneId;
  if (isValidTimezone(timezone) && !AMBIGUOUS_ABBREVIATION.test(timezone)) {
    const ownerZone = property.parent.parent.getFirstPropertyValue('x-wr-timezone');
    return {
      ...endpoint,
      timezone: timezone === ownerZone || timezone.startsWith('Etc/') ? undefined : timezone,
      utcOffsetMinutes: getOffsetMinutes(endpoint.date, endpoint.time, timezone),
    };
  }
  if (time.zone.component) {
    return { ...endpoint, utcOffsetMinutes: time.utcOffset() / 60 };
  }
  const fixedOffset = FIXED_OFFSET.exec(zoneId)?.[1];
  if (fixedOffset) {
    return parseDateTime(time.toString() + fixedOffset);
  }
  const windowsZone = findWindowsZone(zoneId);
  return windowsZone
    ? { ...endpoint, utcOffsetMinutes: getOffsetMinutes(endpoint.date, endpoint.time, windowsZone) }
    : endpoint;
}
