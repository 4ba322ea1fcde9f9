import {
  formatCount,
  getNightCount,
  isJourney,
  type EventType,
  type TripEvent,
} from '@daybyday/core';
import type { Formatters } from './create-formatters';

interface EventLabels {
  type: string;
  provider: string;
  seat: string;
}

export const EVENT_LABELS: Record<EventType, EventLabels> = {
  activity: { type: 'Activity', provider: 'Booked with', seat: 'Seat' },
  meal: { type: 'Meal', provider: 'Booked with', seat: 'Table' },
  transport: { type: 'Transport', provider: 'Operator', seat: 'Seat' },
  flight: { type: 'Flight', provider: 'Airline', seat: 'Seat' },
  lodging: { type: 'Stay', provider: 'Booked with', seat: 'Room' },
  other: { type: 'Other', provider: 'Booked with', seat: 'Seat' },
};

/** A visit can take place at any time, whereas a departure or a check-out has one that is unknown. */
export function getUntimedLabel(event: { type: EventType }): string {
  return isJourney(event) || event.type === 'lodging' ? 'No time set' : 'Any time';
}

/** "2 nights" or "1 h 30 min"; null without a duration. */
export function describeLength(
  event: Pick<TripEvent, 'type' | 'nightCount' | 'durationMin'>,
  { formatDuration }: Formatters,
): string | null {
  if (event.type === 'lodging') {
    return formatCount(getNightCount(event), 'night');
  }
  return event.durationMin > 0 ? formatDuration(event.durationMin) : null;
}
