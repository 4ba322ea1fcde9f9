import { addDaysToDate, MAX_TRIP_DAYS, MS_PER_MINUTE } from '@daybyday/core';
import ICAL from 'ical.js';
import type { TripDates } from '../../booking-reader.ts';
import { assertWithinLimit, MAX_REPETITIONS } from '../../import-limits.ts';
import { countDaysOutside } from '../../proposals/resolve-dates.ts';
import {
  readCalendarTime,
  type Component,
  type Property,
  type Time,
} from './read-calendar-time.ts';

/** A value of a property, which holds its zone. */
interface ZonedTime {
  property: Property;
  time: Time;
}

/** A start of an entry, with the component that holds its other values. */
export interface Occurrence extends ZonedTime {
  entry: Component;
}

function getDate(time: Time): string {
  return time.toString().slice(0, 'YYYY-MM-DD'.length);
}

function getInstant({ property, time }: ZonedTime): number {
  const { utcOffsetMinutes = 0 } = readCalendarTime(property, time);
  const { year, month, day, hour, minute } = time;
  return Date.UTC(year, month - 1, day, hour, minute) - utcOffsetMinutes * MS_PER_MINUTE;
}

function compareTimes(first: ZonedTime, second: ZonedTime): number {
  return first.time.isDate || second.time.isDate
    ? getDate(first.time).localeCompare(getDate(second.time))
    : getInstant(first) - getInstant(second);
}

/** A value without a zone of its own is in that of `startProperty`. */
function listTimes(entry: Component, propertyName: string, startProperty: Property): ZonedTime[] {
  return entry.getAllProperties(propertyName).flatMap((property) =>
    property.getValues().map((value) => ({
      property: property.getParameter('tzid') ? property : startProperty,
      time: value instanceof ICAL.Period ? value.start : value,
    })),
  );
}

/** Compares `UNTIL` itself, because ical.js does not know the offset of a zone without a VTIMEZONE. */
function expandRule(ruleProperty: Property, start: ZonedTime, trip: TripDates): ZonedTime[] {
  const { property } = start;
  const rule = ICAL.Recur.fromString(String(ruleProperty.getFirstValue()));
  const until = rule.until && { property, time: rule.until };
  // The other occurrences of a series with an end are counted in the reply.
  const marginDays = rule.isFinite() ? MAX_TRIP_DAYS : 0;
  const lastDate = addDaysToDate(trip.endDate, marginDays);
  rule.until = null;
  const iterator = rule.iterator(start.time);
  const times: ZonedTime[] = [];
  for (let time = iterator.next(); time && getDate(time) <= lastDate; time = iterator.next()) {
    if (until && compareTimes({ property, time }, until) > 0) {
      break;
    }
    assertWithinLimit(times.push({ property, time: time.clone() }), MAX_REPETITIONS, 'repetitions');
  }
  return times.filter(({ time }) => countDaysOutside(getDate(time), trip) <= marginDays);
}

/** An override with `RANGE=THISANDFUTURE` changes and moves every later occurrence as it does its own. */
function applyRangeOverride(occurrence: Occurrence, overrides: readonly Component[]): Occurrence {
  const latest = overrides
    .filter((override) => override.getFirstProperty('recurrence-id')?.getParameter('range'))
    .map((entry) => ({ entry, origin: listTimes(entry, 'recurrence-id', occurrence.property)[0] }))
    .sort((first, second) => compareTimes(first.origin, second.origin))
    .findLast(({ origin }) => compareTimes(origin, occurrence) < 0);
  const property = latest?.entry.getFirstProperty('dtstart');
  if (!latest || !property) {
    return occurrence;
  }
  const time = (property.getFirstValue() as Time).clone();
  time.addDuration(
    ICAL.Duration.fromSeconds((getInstant(occurrence) - getInstant(latest.origin)) / 1_000),
  );
  return { entry: latest.entry, property, time };
}

export function isRecurring(entry: Component): boolean {
  return entry.hasProperty('rrule') || entry.hasProperty('rdate');
}

/**
 * Returns the first start of a recurring entry and those around the trip, without the ones that are
 * excluded or that an entry of `overrides` replaces.
 */
export function listOccurrences(
  entry: Component,
  startProperty: Property,
  overrides: readonly Component[],
  trip: TripDates,
): Occurrence[] {
  const [start] = listTimes(entry, 'dtstart', startProperty);
  const uid = entry.getFirstPropertyValue('uid');
  const ownOverrides = overrides.filter(
    (override) => override.getFirstPropertyValue('uid') === uid,
  );
  const removedTimes = [
    ...listTimes(entry, 'exdate', startProperty),
    ...ownOverrides.flatMap((override) => listTimes(override, 'recurrence-id', startProperty)),
  ];
  const times = [
    start,
    ...entry.getAllProperties('rrule').flatMap((rule) => expandRule(rule, start, trip)),
    ...listTimes(entry, 'rdate', startProperty),
  ].filter((time) => removedTimes.every((removedTime) => compareTimes(time, removedTime) !== 0));
  return [...new Map(times.map((time) => [getInstant(time), time])).values()].map((time) =>
    applyRangeOverride({ ...time, entry }, ownOverrides),
  );
}
