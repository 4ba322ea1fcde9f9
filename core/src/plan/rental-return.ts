import type { TravelMode } from '../schemas/index.ts';
import {
  convertToInstant,
  convertToWallClock,
  countDaysBetween,
  MS_PER_MINUTE,
} from '../time/index.ts';
import { estimateTravelMinutes } from '../travel/index.ts';
import { getArrivalLeadMinutes } from './arrival-lead.ts';
import { isInRegion } from './long-journeys.ts';
import { memoizeByIdentity } from '../memoize-by-identity.ts';
import { isRental } from './rentals.ts';
import {
  isTimedEvent,
  type PlanDay,
  type PlanEvent,
  type TimedPlanEvent,
  type TripPlan,
} from './trip-plan.ts';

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

/** Brings a return forward to before a flight of `day` that leaves its region earlier. */
export function planReturn(
  returnEvent: TimedPlanEvent,
  day: PlanDay,
  travelMode: TravelMode,
): TimedPlanEvent {
  const { place, startInstant, startZone } = returnEvent;
  const flight = day.events
    .filter(isTimedEvent)
    .filter((event) => event.type === 'flight' && event.startInstant <= startInstant)
    .at(-1);
  if (!flight || !isInRegion(flight.place, place)) {
    return returnEvent;
  }
  const leadMinutes =
    estimateTravelMinutes(place, flight.place, travelMode) + getArrivalLeadMinutes(flight);
  const instant = Math.max(
    flight.startInstant - leadMinutes * MS_PER_MINUTE,
    convertToInstant(day.date, '00:00', startZone),
  );
  const { time } = convertToWallClock(instant, startZone);
  return { ...returnEvent, startTime: time, startInstant: instant, endInstant: instant };
}

/** Returns the result of `planReturn` for a hire car, and null for any other event. */
export function findPlannedReturn(plan: TripPlan, event: PlanEvent): TimedPlanEvent | null {
  const returnEvent = findReturnEvent(event);
  const day = returnEvent && plan.days[countDaysBetween(plan.startDate, returnEvent.date)];
  return day ? planReturn(returnEvent, day, plan.travelMode) : returnEvent;
}
