import { convertToWallClock } from '../time/index.ts';
import { memoizeByIdentity } from './memoize-by-identity.ts';
import { isRental } from './rentals.ts';
import type { PlanEvent, TimedPlanEvent } from './trip-plan.ts';

/** Leaves time to refuel and drive there. */
const RETURN_REMINDER_MINUTES = 120;

const getReturnEvent = memoizeByIdentity((rental: PlanEvent): TimedPlanEvent => {
  const { booking, returnPlace, endTimezone, startZone } = rental;
  const instant = Date.parse(booking?.checkOutTime ?? '');
  const zone = endTimezone ?? returnPlace?.timezone ?? startZone;
  const { date, time } = convertToWallClock(instant, zone);
  const place = returnPlace ?? rental.place;
  return {
    ...rental,
    date,
    startTime: time,
    durationMin: 0,
    place,
    endPlace: place,
    startZone: zone,
    endZone: zone,
    startInstant: instant,
    endInstant: instant,
    reminderOffsetMin: Math.max(rental.reminderOffsetMin ?? 0, RETURN_REMINDER_MINUTES),
    isReturn: true,
  };
});

/** Returns a hire car's return as an event of its own, which shares the pick-up's id. */
export function findReturnEvent(event: PlanEvent): TimedPlanEvent | null {
  return isRental(event) ? getReturnEvent(event) : null;
}
