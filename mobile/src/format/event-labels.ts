import {
  formatCount,
  getNightCount,
  getTotalMinutes,
  isJourney,
  type EventDuration,
  type EventKind,
  type EventType,
  isRental,
  type PlanEvent,
  type TripEvent,
} from '@daybyday/core';
import type { Formatters } from './create-formatters';
import { joinDetails } from './text';

interface EventLabels {
  type: string;
  provider: string;
  seat: string;
  serviceNumber?: string;
  terminal?: string;
  coach?: string;
}

export const EVENT_LABELS: Record<EventKind, EventLabels> = {
  activity: { type: 'Activity', provider: 'Booked with', seat: 'Seat' },
  meal: { type: 'Meal', provider: 'Booked with', seat: 'Table' },
  transport: {
    type: 'Transport',
    provider: 'Operator',
    seat: 'Seat',
    serviceNumber: 'Train or bus number',
    terminal: 'Platform',
    coach: 'Coach',
  },
  rental: { type: 'Hire car', provider: 'Company', seat: 'Car' },
  flight: {
    type: 'Flight',
    provider: 'Airline',
    seat: 'Seat',
    serviceNumber: 'Flight number',
    terminal: 'Terminal',
  },
  lodging: { type: 'Stay', provider: 'Booked with', seat: 'Room' },
  other: { type: 'Other', provider: 'Booked with', seat: 'Seat' },
};

/** In the order in which they are shown. A kind has those that it has a label for. */
export const BOOKING_DETAIL_NAMES = [
  'provider',
  'serviceNumber',
  'terminal',
  'coach',
  'seat',
] as const;

export function getEventLabels(event: PlanEvent): EventLabels {
  return EVENT_LABELS[isRental(event) ? 'rental' : event.type];
}

/** A visit can take place at any time, whereas a departure or a check-out has one that is unknown. */
export function getUntimedLabel(event: { type: EventType }): string {
  return isJourney(event) || event.type === 'lodging' ? 'No time set' : 'Any time';
}

/** "2 nights" or "1 h 30 min"; null without a duration. */
export function describeLength(
  event: Pick<TripEvent, 'type' | 'nightCount'> & EventDuration,
  { formatDuration }: Formatters,
): string | null {
  if (event.type === 'lodging') {
    return formatCount(getNightCount(event), 'night');
  }
  return event.durationMin > 0 ? formatDuration(getTotalMinutes(event)) : null;
}

/** "TP 208 · Terminal 5 · Seat 14C". */
export function describeBoardingDetails(event: PlanEvent): string {
  const { booking, title } = event;
  const labels = getEventLabels(event);
  return joinDetails(
    !title.includes(booking?.serviceNumber ?? '') && booking?.serviceNumber,
    ...(['terminal', 'coach', 'seat'] as const).map(
      (name) => labels[name] && booking?.[name] && `${labels[name]} ${booking[name]}`,
    ),
  );
}
