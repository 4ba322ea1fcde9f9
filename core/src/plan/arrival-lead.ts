import { MS_PER_MINUTE } from '../time/index.ts';
import { AIRPORT_BUFFER_MINUTES } from '../travel/index.ts';
import type { TimedPlanEvent } from './trip-plan.ts';

/** A check-in time that is earlier than this is when online check-in opens. */
const MAX_CHECK_IN_LEAD_MINUTES = 240;

/** Returns how long before the start of `event` the traveller has to be at its place. */
export function getArrivalLeadMinutes({ type, booking, startInstant }: TimedPlanEvent): number {
  const defaultMinutes = type === 'flight' ? AIRPORT_BUFFER_MINUTES.before : 0;
  if (type === 'lodging' || !booking?.checkInTime) {
    return defaultMinutes;
  }
  const minutes = Math.ceil((startInstant - Date.parse(booking.checkInTime)) / MS_PER_MINUTE);
  return minutes > 0 && minutes <= MAX_CHECK_IN_LEAD_MINUTES ? minutes : defaultMinutes;
}
