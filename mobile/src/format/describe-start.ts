import { isJourney, type EventType } from '@daybyday/core';

/** "Starts at 15:00", "Departs at 15:00" or "Check in from 15:00". */
export function describeStart(event: { type: EventType }, timeText: string): string {
  if (event.type === 'lodging') {
    return `Check in from ${timeText}`;
  }
  return `${isJourney(event) ? 'Departs' : 'Starts'} at ${timeText}`;
}
