import type { EventType } from '@daybyday/core';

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
