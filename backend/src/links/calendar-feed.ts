import {
  addDaysToDate,
  DEFAULT_TEXT_FORMATTERS,
  describeEndPlace,
  formatPlace,
  formatTimezone,
  getCalendarPeriod,
  isTimedEvent,
  isVisit,
  listBoundaryLines,
  listPlanEvents,
  type CalendarPeriod,
  type Instant,
  type PlanEvent,
  type TripPlan,
} from '@daybyday/core';
import ICAL from 'ical.js';

/** A property in jCal (RFC 7265). */
type Property = [name: string, parameters: object, type: string, value: unknown];

const REFRESH_INTERVAL = 'PT1H';

// ical.js does not count a folded line's leading space against the limit of 75 bytes.
ICAL.foldLength = 74;

/** ical.js escapes no control character but LF, and a CR would start a new property. */
function buildTextProperty(name: string, ...lines: string[]): Property {
  const text = lines.map((line) => line.replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ')).join('\n');
  return [name, {}, 'text', text];
}

/** UTC needs no zone definitions, and is right for a journey that ends in another zone. */
function buildInstantProperty(name: string, instant: Instant): Property {
  return [name, {}, 'date-time', `${new Date(instant).toISOString().slice(0, 19)}Z`];
}

function buildPeriodProperties(period: CalendarPeriod): Property[] {
  if (period.isAllDay) {
    return [
      ['dtstart', {}, 'date', period.firstDate],
      ['dtend', {}, 'date', addDaysToDate(period.lastDate, 1)],
      buildTextProperty('transp', 'TRANSPARENT'),
    ];
  }
  const { startInstant, endInstant } = period;
  const start = buildInstantProperty('dtstart', startInstant);
  return endInstant > startInstant ? [start, buildInstantProperty('dtend', endInstant)] : [start];
}

/** Gives the local times, because a calendar shows those of its own zone. */
function listDescriptionLines(event: PlanEvent): string[] {
  const hasTimes = isTimedEvent(event) || !isVisit(event);
  const hasOneZone = isTimedEvent(event) && event.startZone === event.endZone;
  const lines = [
    ...(hasTimes ? listBoundaryLines(event, DEFAULT_TEXT_FORMATTERS) : []),
    hasOneZone ? formatTimezone(event.startZone) : '',
    // Google Calendar reads a description as HTML.
    describeEndPlace(event).replaceAll('<', '‹').replaceAll('>', '›'),
  ];
  return lines.filter((line) => line !== '');
}

function buildEventComponent(event: PlanEvent, now: Instant): unknown[] {
  const { place } = event;
  const properties: Property[] = [
    buildTextProperty('uid', `${event.id}@daybydaytrip`),
    buildInstantProperty('dtstamp', now),
    ...buildPeriodProperties(getCalendarPeriod(event)),
    buildTextProperty('summary', event.title),
    buildTextProperty('location', formatPlace(place)),
    buildTextProperty('description', ...listDescriptionLines(event)),
  ];
  if (place && !place.isApproximate) {
    properties.push(['geo', {}, 'float', [place.lat, place.lng]]);
  }
  return ['vevent', properties.filter(([, , , value]) => value !== ''), []];
}

/** Returns `plan` as an iCalendar file. An event keeps its UID through every edit. */
export function renderCalendarFeed(plan: TripPlan, now: Instant): string {
  const properties: Property[] = [
    buildTextProperty('version', '2.0'),
    buildTextProperty('prodid', '-//Day By Day Trip//EN'),
    buildTextProperty('name', plan.title),
    buildTextProperty('x-wr-calname', plan.title),
    ['refresh-interval', {}, 'duration', REFRESH_INTERVAL],
    ['x-published-ttl', {}, 'unknown', REFRESH_INTERVAL],
  ];
  const events = listPlanEvents(plan).map((event) => buildEventComponent(event, now));
  return ICAL.stringify(['vcalendar', properties, events]);
}
