import { capitalizeText, formatCount, formatTimezone, joinDetails } from '../format-text.ts';
import {
  getEventEnd,
  getNightCount,
  isRental,
  isTimedEvent,
  type PlanEvent,
  type TimelineEntry,
} from '../plan/index.ts';
import type { Place } from '../schemas/index.ts';
import { convertToInstant } from '../time/index.ts';
import { isJourney } from '../travel/index.ts';
import type { TextFormatters } from './text-formatters.ts';

const AIRPORT_ID_PREFIX = 'airport:';

function getShortPlaceName({ providerPlaceId, name }: Place): string {
  return providerPlaceId?.startsWith(AIRPORT_ID_PREFIX)
    ? providerPlaceId.slice(AIRPORT_ID_PREFIX.length)
    : name;
}

/** "LHR → LIS". Null if the title already says it. */
function describeRoute({ title, place, endPlace }: PlanEvent): string | null {
  if (place && endPlace) {
    const names = [place, endPlace].map(getShortPlaceName);
    return names.every((name) => title.includes(name)) ? null : names.join(' → ');
  }
  return place ? `From ${place.name}` : endPlace && `To ${endPlace.name}`;
}

function getArrivalVerb(journey: PlanEvent): string {
  return journey.type === 'flight' ? 'lands' : 'arrives';
}

/** "lands 10:00 +1". */
function describeArrival(journey: PlanEvent, { formatTime }: TextFormatters): string | null {
  if (!isTimedEvent(journey) || journey.durationMin === 0) {
    return null;
  }
  const { time, dayOffset } = getEventEnd(journey);
  const arrival = `${getArrivalVerb(journey)} ${formatTime(time)}`;
  const sign = dayOffset > 0 ? '+' : '−';
  return dayOffset === 0 ? arrival : `${arrival}\u00a0${sign}${Math.abs(dayOffset)}`;
}

/** Returns the place's name, or its address if the title already names it. */
function describePlace({ place, title }: PlanEvent): string {
  if (!place) {
    return '';
  }
  return title.toLowerCase().includes(place.name.toLowerCase()) ? place.address : place.name;
}

function describeEvent(event: PlanEvent, formatters: TextFormatters): string {
  if (isRental(event)) {
    return joinDetails(event.isReturn ? 'Return' : 'Pick up', event.place?.name);
  }
  if (isJourney(event)) {
    return capitalizeText(joinDetails(describeRoute(event), describeArrival(event, formatters)));
  }
  if (event.type === 'lodging') {
    const placeName = event.place?.name ?? '';
    const nights = formatCount(getNightCount(event), 'night');
    return joinDetails('Check in', nights, !event.title.includes(placeName) && placeName);
  }
  return describePlace(event);
}

export function describeEntrySubtitle(entry: TimelineEntry, formatters: TextFormatters): string {
  switch (entry.kind) {
    case 'event':
    case 'return':
      return describeEvent(entry.event, formatters);
    case 'arrival':
      return joinDetails(capitalizeText(getArrivalVerb(entry.event)), entry.event.endPlace?.name);
    case 'on_board':
      return `On board until ${formatters.formatDayAndDate(getEventEnd(entry.event).date)}`;
    case 'stay':
      return `Night ${entry.nightNumber} of ${getNightCount(entry.event)}`;
    case 'check_out':
      return 'Check out';
  }
}

/** Names the zones whose clock differs from the trip's. London in a Lisbon trip needs no label. */
export function describeEntryZones(
  { kind, event, time }: TimelineEntry,
  tripTimezone: string,
): string {
  if (time === null) {
    return '';
  }
  const getInstant = (timezone: string): number => convertToInstant(event.date, time, timezone);
  const zone = kind === 'arrival' ? event.endZone : event.startZone;
  if (kind === 'event' && isJourney(event) && getInstant(zone) !== getInstant(event.endZone)) {
    return `${formatTimezone(zone)} → ${formatTimezone(event.endZone)}`;
  }
  return getInstant(zone) === getInstant(tripTimezone) ? '' : formatTimezone(zone);
}
