import type { PlanEvent } from './trip-plan.ts';

/** Tells whether `event` is planned on another date than the one that its booking is for. */
export function hasBookingDateMismatch(event: PlanEvent): boolean {
  return (event.booking?.bookedDate ?? event.date) !== event.date;
}
