import { isJourney, isRental, type PlanEvent } from '@daybyday/core';

/** "Starts at 15:00", "Departs at 15:00" or "Check in from 15:00". */
export function describeStart(event: PlanEvent, timeText: string): string {
  if (event.type === 'lodging') {
    return `Check in from ${timeText}`;
  }
  if (isRental(event)) {
    return `${event.isReturn ? 'Return by' : 'Pick up at'} ${timeText}`;
  }
  return `${isJourney(event) ? 'Departs' : 'Starts'} at ${timeText}`;
}
