import type { EventType } from '../schemas/index.ts';

/** A hire car is stored as transport whose booking has an end. */
export function isRental(event: {
  type: EventType;
  booking?: { checkOutTime?: string | null } | null;
}): boolean {
  return event.type === 'transport' && Boolean(event.booking?.checkOutTime);
}
