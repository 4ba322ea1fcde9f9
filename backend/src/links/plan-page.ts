import {
  buildDayTimelines,
  DEFAULT_TEXT_FORMATTERS,
  describeDayDestination,
  describeEntrySubtitle,
  describeEntryZones,
  formatPlace,
  formatRoute,
  formatTimezone,
  getEventEnd,
  isTimedEvent,
  isVisit,
  joinDetails,
  listRouteStops,
  type DayTimeline,
  type Place,
  type PlanDay,
  type TimelineEntry,
  type TripPlan,
} from '@daybyday/core';
import escapeHtml from 'escape-html';
import { PLAN_PAGE_STYLES } from './plan-page-styles.ts';

const { formatDate, formatDayAndDate, formatWeekday } = DEFAULT_TEXT_FORMATTERS;

/** Returns a paragraph for each text that is present, escaped. */
function renderDetails(...texts: (string | false | undefined)[]): string {
  return texts.map((text) => (text ? `<p class="detail">${escapeHtml(text)}</p>` : '')).join('');
}

/** The URL is built here, because a place's own `mapUrl` can identify whoever shared it. */
function renderMapLink(place: Place): string {
  const query = place.isApproximate ? formatPlace(place) : `${place.lat},${place.lng}`;
  const url = `https://www.google.com/maps/search/?${new URLSearchParams({ api: '1', query })}`;
  return `<a href="${escapeHtml(url)}" aria-label="Map of ${escapeHtml(place.name)}">Map</a>`;
}

function renderEntry(entry: TimelineEntry, tripTimezone: string): string {
  const { kind, event, time } = entry;
  const subtitle = describeEntrySubtitle(entry, DEFAULT_TEXT_FORMATTERS);
  const place = kind === 'event' || kind === 'return' ? event.place : null;
  const hasEnd = isVisit(event) && isTimedEvent(event) && event.durationMin > 0;
  const details = renderDetails(
    subtitle,
    place?.address !== subtitle && place?.address,
    describeEntryZones(entry, tripTimezone),
  );
  return `<li>
<div><p class="time">${escapeHtml(time ?? '')}</p>${renderDetails(hasEnd && `–${getEventEnd(event).time}`)}</div>
<div><h3>${escapeHtml(event.title)}</h3>${details}</div>
${place ? renderMapLink(place) : ''}
</li>`;
}

function renderDay({ day, entries }: DayTimeline, plan: TripPlan): string {
  return `<section id="day-${day.index + 1}">
<header>
<p class="day-number">Day ${day.index + 1}</p>
<h2>${formatWeekday(day.date)} ${formatDate(day.date)}</h2>
${renderDetails(describeDayDestination(plan, day), entries.length === 0 && 'Nothing planned')}
</header>
<ol>${entries.map((entry) => renderEntry(entry, plan.timezone)).join('\n')}</ol>
</section>`;
}

function renderDayLink({ index, date }: PlanDay): string {
  return `<a href="#day-${index + 1}">${formatDayAndDate(date)}</a>`;
}

/** "30 Jun – 2 Jul 2027". */
function formatTripDates({ startDate, endDate }: TripPlan): string {
  const dates = Array.from(new Set([startDate, endDate]), formatDate);
  return `${dates.join(' – ')} ${endDate.slice(0, 4)}`;
}

/** Returns the web page of `plan`. It has no script and loads nothing else. */
export function renderPlanPage(plan: TripPlan): string {
  const stopNames = listRouteStops(plan).map(({ place }) => place.name);
  const summary = renderDetails(
    joinDetails(plan.destination !== plan.title && plan.destination, formatTripDates(plan)),
    stopNames.length > 1 && formatRoute(stopNames),
    `Times are in ${formatTimezone(plan.timezone)} unless marked.`,
  );
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escapeHtml(plan.title)}</title>
<style>${PLAN_PAGE_STYLES}</style>
</head>
<body>
<header><h1>${escapeHtml(plan.title)}</h1>${summary}</header>
<nav aria-label="Days">${plan.days.map(renderDayLink).join('')}</nav>
<main>${buildDayTimelines(plan)
    .map((timeline) => renderDay(timeline, plan))
    .join('\n')}</main>
<footer>${renderDetails('Planned with Day By Day Trip. Reload to see the latest changes.')}</footer>
</body>
</html>`;
}
