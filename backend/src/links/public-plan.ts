import {
  bookingFieldsSchema,
  getTripPlan,
  redactTitle,
  type PlanEvent,
  type TripPlan,
  type TripState,
} from '@daybyday/core';

/** Of a booking, only the time of a check-out or of a hire car's return is part of the plan. */
function redactEvent(event: PlanEvent): PlanEvent {
  const { id: eventId, booking } = event;
  return {
    ...event,
    title: redactTitle(event),
    note: '',
    booking: booking && {
      ...booking,
      ...bookingFieldsSchema.parse({ eventId }),
      checkOutTime: booking.checkOutTime,
    },
  };
}

/** Returns the plan without notes and booking details, so that no shared wording can reveal them. */
export function buildPublicPlan(state: TripState): TripPlan {
  const plan = getTripPlan(state);
  const days = plan.days.map((day) => ({ ...day, note: '', events: day.events.map(redactEvent) }));
  return { ...plan, description: '', budgetLimitMinor: null, days };
}
