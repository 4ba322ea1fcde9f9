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

/** A description that needs a credit shows only in the place's sheet, which has room for it. */
export function getUncreditedDescription({ description, descriptionCredit }: Place): string {
  return descriptionCredit ? '' : (description ?? '');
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

export function buildPolylines(dayRoutes: DayRoute[]): MapRoute[] {
  return dayRoutes
    .filter(({ points }) => points.length > 1)
    .map(({ day, points }) => ({
      id: day.id,
      color: getDayColor(day.index),
      points: points.map(({ place }) => place),
    }));
}
