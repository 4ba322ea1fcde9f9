import {
  buildDayTimelines,
  getTotalMinutes,
  isRental,
  isVisit,
  listBoundaryLines,
  listPlaceLines,
  listRouteStops,
  type DayTimeline,
  type TimelineEntry,
  type TripPlan,
} from '@daybyday/core';
import escapeHtml from 'escape-html';
import { describeEntry } from '../format/describe-entry';
import { describeDayDestination, formatRoute } from '../format/describe-route';
import { formatCount, formatTimezone, joinDetails, type Formatters } from '../format';
import { listBookingLines } from './event-details';
import { PRINT_STYLES } from './print-styles';

/** A day with more entries may break across pages, so that it leaves no large gap before it. */
const MAX_UNBROKEN_ENTRY_COUNT = 5;

/** Escapes `text`. Returns no element for an absent or empty text. */
function renderLine(className: string, text: string | false | null | undefined): string {
  return text ? `<p class="${className}">${escapeHtml(text)}</p>` : '';
}

function renderRow(...cells: string[][]): string {
  return `<tr>${cells.map((lines) => `<td>${lines.join('')}</td>`).join('')}</tr>`;
}

function renderEntry(entry: TimelineEntry, tripTimezone: string, formatters: Formatters): string {
  const { kind, event, time } = entry;
  const text = describeEntry(entry, tripTimezone, formatters);
  const isOwnDay = kind === 'event';
  const isStay = event.type === 'lodging';
  const hasDuration = isOwnDay && !isStay && event.durationMin > 0;
  const endsOnLaterDay = isStay || isRental(event) || event.extraDayCount > 0;
  const code = (isOwnDay || kind === 'return') && event.booking?.confirmationCode;
  return renderRow(
    [
      renderLine('time', time && formatters.formatTime(time)),
      renderLine('detail', hasDuration && formatters.formatDuration(getTotalMinutes(event))),
    ],
    [
      renderLine('title', event.title),
      renderLine('summary', joinDetails(!isVisit(event) && text.subtitle, text.zoneLabel)),
      ...(kind === 'arrival' || kind === 'on_board' ? [] : listPlaceLines(event)).map((line) =>
        renderLine('detail', line),
      ),
      renderLine(
        'detail',
        isOwnDay && endsOnLaterDay && listBoundaryLines(event, formatters).at(-1),
      ),
      renderLine('detail', isOwnDay && joinDetails(...listBookingLines(event, formatters))),
      renderLine('warning', text.bookedDateWarning),
      renderLine('note', text.note),
    ],
    [renderLine('code', code), renderLine('detail', code && 'Confirmation code')],
  );
}

function renderDay({ day, entries }: DayTimeline, plan: TripPlan, formatters: Formatters): string {
  const noteText = day.note || (entries.length === 0 && 'Nothing planned');
  const heading = joinDetails(
    formatters.formatFullDate(day.date),
    describeDayDestination(plan, day),
  );
  return `<table class="${entries.length <= MAX_UNBROKEN_ENTRY_COUNT ? 'short' : ''}">
<colgroup><col class="when"><col><col class="reference"></colgroup>
<thead><tr><th>Day ${day.index + 1}</th><th colspan="2">${escapeHtml(heading)}</th></tr></thead>
<tbody>
${noteText ? renderRow([], [renderLine('note', noteText)], []) : ''}
${entries.map((entry) => renderEntry(entry, plan.timezone, formatters)).join('\n')}
</tbody>
</table>`;
}

/** Returns the printable document of `plan`, in the order of the itinerary. */
export function renderItineraryHtml(plan: TripPlan, formatters: Formatters): string {
  const title = escapeHtml(plan.title);
  const summary = joinDetails(
    plan.destination !== plan.title && plan.destination,
    formatters.formatDateRange(plan.startDate, plan.endDate, { hasYear: true }),
    plan.travellers > 1 && formatCount(plan.travellers, 'traveller'),
  );
  const days = buildDayTimelines(plan).map((day) => renderDay(day, plan, formatters));
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>${title}</title><style>${PRINT_STYLES}</style></head>
<body>
<h1>${title}</h1>
${renderLine('summary', summary)}
${renderLine('summary', formatRoute(listRouteStops(plan).map(({ place }) => place.name)))}
${renderLine('detail', `Times are in ${formatTimezone(plan.timezone)} unless marked.`)}
${days.join('\n')}
</body>
</html>`;
}
