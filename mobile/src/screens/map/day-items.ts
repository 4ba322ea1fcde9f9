import {
  getEventEnd,
  isTimedEvent,
  isVisit,
  type DayRoute,
  type LocalTime,
  type Place,
  type PlanEvent,
  type RoutePoint,
} from '@daybyday/core';
import { getEventIcon } from '../../components/event';
import type { MapItem } from '../../components/map/map-item';
import { joinDetails, type Formatters } from '../../format';
import { getUncreditedDescription } from '../../format/describe-place';
import type { MapRoute } from '../../platform/platform-components';
import { getDayColor } from '../../theme';

export interface PlaceItem extends MapItem {
  place: Place;
  /** Undefined for a saved place. */
  event?: PlanEvent;
}

export function getPointTime({ entry: { event, time }, place }: RoutePoint): LocalTime | null {
  const isJourneyEnd = place !== event.place;
  return isJourneyEnd && isTimedEvent(event) ? getEventEnd(event).time : time;
}

function isStay({ entry }: RoutePoint): boolean {
  return entry.event.type === 'lodging';
}

/** Numbers the day's stops in order. Its stays follow them, once each. */
export function listDayItems(
  { day, points }: DayRoute,
  { formatTime, formatDuration }: Formatters,
): PlaceItem[] {
  const stops = points.filter((point) => !isStay(point));
  const stays = new Map(points.filter(isStay).map((point) => [point.place, point]));

  function createItem(point: RoutePoint, index: number): PlaceItem {
    const { place, isDistant, entry } = point;
    const { event } = entry;
    const time = getPointTime(point);
    const travel = entry.travel?.destination === place ? entry.travel : null;
    return {
      id: `${day.id}/${index}`,
      place,
      event,
      isDistant,
      marker: isStay(point)
        ? { icon: getEventIcon(event), tone: 'strong' }
        : { number: index + 1, color: getDayColor(day.index) },
      meta: joinDetails(
        `Day ${day.index + 1}`,
        isStay(point) ? 'Your stay' : `${index + 1} of ${stops.length}`,
        !isStay(point) && time && formatTime(time),
      ),
      description: event.title === place.name ? getUncreditedDescription(place) : event.title,
      footer: joinDetails(
        isVisit(event) && event.durationMin > 0 && formatDuration(event.durationMin),
        travel && `${formatDuration(travel.minutes)} from ${travel.origin.name}`,
      ),
    };
  }

  return [...stops, ...stays.values()].map(createItem);
}

/** A day that leaves from its stay and returns there is drawn as a loop. */
function buildPolyline({ day, points }: DayRoute): MapRoute {
  const places = points.map(({ place }) => place);
  const origin = places.find((place) => place === points[0].entry.travel?.origin);
  return {
    id: day.id,
    color: getDayColor(day.index),
    points: origin ? [origin, ...places] : places,
  };
}

export function buildPolylines(dayRoutes: DayRoute[]): MapRoute[] {
  return dayRoutes.map(buildPolyline).filter(({ points }) => points.length > 1);
}
