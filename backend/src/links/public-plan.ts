import {
  bookingFieldsSchema,
  getTripPlan,
  type PlanEvent,
  type TripPlan,
  type TripState,
} from '@daybyday/core';

/** A shorter code, such as a table number, could be part of any word or number. */
const MIN_REDACTED_CODE_LENGTH = 4;

/** A typed or imported title can repeat the booking's code, with other spaces or hyphens. */
function redactTitle({ title, booking }: PlanEvent): string {
  const characters = booking?.confirmationCode.match(/[^\s.-]/g) ?? [];
  const escapedCharacters = characters.map((character) => character.replace(/\W/, '\\$&'));
  const pattern = new RegExp(escapedCharacters.join('[\\s.-]*'), 'gi');
  return characters.length < MIN_REDACTED_CODE_LENGTH ? title : title.replace(pattern, '…');
}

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
