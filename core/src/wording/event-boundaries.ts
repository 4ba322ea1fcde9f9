import { formatTimezone } from '../format-text.ts';
import {
  findReturnEvent,
  getCheckOutDate,
  getEventEnd,
  isTimedEvent,
  type PlanEvent,
} from '../plan/index.ts';
import { convertToWallClock, type LocalDate, type LocalTime } from '../time/index.ts';
import { isJourney } from '../travel/index.ts';
import type { TextFormatters } from './text-formatters.ts';

/** The start or the end of an event. */
export interface EventBoundary {
  label: string;
  date: LocalDate;
  time: LocalTime | null;
  timezone: string;
}

function listStayBoundaries(stay: PlanEvent): EventBoundary[] {
  const { date, startTime, startZone: timezone, booking } = stay;
  const checkOutTime = booking?.checkOutTime
    ? convertToWallClock(Date.parse(booking.checkOutTime), timezone).time
    : null;
  return [
    { label: 'Check in', date, time: startTime, timezone },
    { label: 'Check out', date: getCheckOutDate(stay), time: checkOutTime, timezone },
  ];
}

function getStart(label: string, { date, startTime, startZone }: PlanEvent): EventBoundary {
  return { label, date, time: startTime, timezone: startZone };
}

export function listEventBoundaries(event: PlanEvent): EventBoundary[] {
  if (event.type === 'lodging') {
    return listStayBoundaries(event);
  }
  const returnEvent = findReturnEvent(event);
  if (returnEvent) {
    return [getStart('Pick up', event), getStart('Return', returnEvent)];
  }
  const [label, endLabel] = isJourney(event) ? ['Departs', 'Arrives'] : ['Starts', 'Ends'];
  const start = getStart(label, event);
  return isTimedEvent(event) && event.durationMin > 0
    ? [start, { ...getEventEnd(event), label: endLabel, timezone: event.endZone }]
    : [start];
}

/** "Check in: Thu 3 Jun, 15:00", "Check out: Sat 5 Jun". Names the zones if there are two. */
export function listBoundaryLines(event: PlanEvent, formatters: TextFormatters): string[] {
  return listEventBoundaries(event).map(({ label, date, time, timezone }) => {
    const parts = [
      formatters.formatDayAndDate(date),
      time && formatters.formatTime(time),
      event.startZone !== event.endZone && formatTimezone(timezone),
    ];
    return `${label}: ${parts.filter(Boolean).join(', ')}`;
  });
}
